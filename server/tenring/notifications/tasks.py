import logging

from celery import shared_task

from tenring.core.events import commit_and_publish, queue_task
from tenring.notifications import inbox, mail_delivery

MAIL_BATCH_SIZE = 10
# Below `FIRST_RETRY_DELAY`, so that two workers never send the same mail at once.
MAIL_TIME_LIMIT_SECONDS = 50

logger = logging.getLogger(__name__)


@shared_task(time_limit=MAIL_TIME_LIMIT_SECONDS)
def deliver_mail() -> None:
    """Send the mails that are due. It runs when a mail is queued, and periodically for retries."""
    if not mail_delivery.is_mail_configured():
        return
    for _ in range(MAIL_BATCH_SIZE):
        outbox_mail = mail_delivery.claim_due_mail()
        commit_and_publish()
        if outbox_mail is None:
            return
        try:
            mail_delivery.send_mail(outbox_mail)
        except OSError as error:
            # The text of an SMTP error can contain the recipient's address.
            logger.warning("mail_id=%s was not sent: %s", outbox_mail.id, type(error).__name__)
    queue_task(deliver_mail)
    commit_and_publish()


@shared_task
def purge_notifications() -> None:
    """Delete old inbox entries and mail that could not be delivered."""
    inbox.delete_expired_notifications()
    mail_delivery.delete_expired_mail()
    commit_and_publish()
