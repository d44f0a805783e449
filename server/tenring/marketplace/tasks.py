from celery import shared_task

from tenring.core.events import commit_and_publish
from tenring.marketplace.fulfilment import cancel_expired_orders


@shared_task
def expire_orders() -> None:
    cancel_expired_orders()
    commit_and_publish()
