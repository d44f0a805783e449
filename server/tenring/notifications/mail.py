from collections.abc import Collection
from datetime import UTC, datetime

from sqlalchemy import insert

from tenring.core.events import queue_task
from tenring.core.i18n import Locale, translate_text
from tenring.extensions import db
from tenring.notifications.models import OutboxMail
from tenring.notifications.tasks import deliver_mail


def queue_mail(address: str, locale: Locale, kind: str, *, link: str, **parameters: object) -> None:
    """Add a mail to the outbox in the current transaction.

    `kind` names the catalog entries `<kind>.title` (the subject) and `<kind>.body`. `link` is a
    deep link path such as `invitations/<token>`, which the mail's button opens.
    """
    queue_bulk_mail([address], locale, kind, link=link, **parameters)


def queue_bulk_mail(
    addresses: Collection[str], locale: Locale, kind: str, *, link: str, **parameters: object
) -> None:
    """Queue a separate copy of one mail for each of `addresses`."""
    if not addresses:
        return
    values = {
        "locale": locale,
        "kind": kind,
        # A parameter can contain a line break, which a mail header cannot.
        "subject": " ".join(translate_text(f"{kind}.title", locale, **parameters).split()),
        "body": translate_text(f"{kind}.body", locale, **parameters),
        "link": link,
        "next_attempt_at": datetime.now(UTC),
    }
    db.session.execute(
        insert(OutboxMail), [{**values, "address": address} for address in addresses]
    )
    queue_task(deliver_mail)
