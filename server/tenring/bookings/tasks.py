from celery import shared_task
from sqlalchemy import select

from tenring.bookings.blocks import extend_block
from tenring.bookings.cancellation import release_expired_holds
from tenring.bookings.models import Booking, LaneBlock
from tenring.bookings.queries import build_expired_hold_filter
from tenring.core.events import commit_and_publish
from tenring.core.queries import lock_entity
from tenring.extensions import db
from tenring.lanes.models import Lane


@shared_task
def expire_booking_holds() -> None:
    """Requests already ignore expired holds; this records the expiry and updates open screens."""
    statement = select(Booking.lane_id).where(build_expired_hold_filter()).distinct()
    for lane_id in db.session.scalars(statement).all():
        lock_entity(Lane, lane_id)
        release_expired_holds([lane_id])
        commit_and_publish()


@shared_task
def extend_weekly_blocks() -> None:
    statement = select(LaneBlock.id).where(
        LaneBlock.reserved_through.is_distinct_from(LaneBlock.last_date)
    )
    for block_id in db.session.scalars(statement).all():
        extend_block(block_id)
        commit_and_publish()
