from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from tenring.bookings.cancellation import (
    cancel_bookings_for_club,
    release_expired_holds,
    reload_bookings,
)
from tenring.bookings.models import (
    BlockedLane,
    Booking,
    CancellationReason,
    LaneReservation,
    ReservationKind,
)
from tenring.bookings.queries import build_upcoming_filter
from tenring.bookings.reservations import raise_lane_reserved, require_cancellation_consent
from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.lanes.service import lock_lanes


def remove_lane(lane: Lane, cancel_bookings: bool, actor_id: UUID) -> None:
    """Delete the lane, or archive it if it has history. A future relay or match prevents both."""
    lock_lanes(lane.club_id, [lane.id])
    release_expired_holds([lane.id])
    is_future = (LaneReservation.lane_id == lane.id) & (LaneReservation.end > datetime.now(UTC))
    is_tournament = LaneReservation.kind.in_([ReservationKind.RELAY, ReservationKind.MATCH])
    if reservation := db.session.scalar(select(LaneReservation).where(is_future, is_tournament)):
        raise_lane_reserved(reservation)

    bookings = reload_bookings(Booking.lane_id == lane.id, build_upcoming_filter())
    require_cancellation_consent(bookings, cancel_bookings)
    cancel_bookings_for_club(bookings, CancellationReason.LANE_REMOVED, actor_id)
    db.session.execute(delete(LaneReservation).where(is_future))
    db.session.execute(delete(BlockedLane).where(BlockedLane.lane_id == lane.id))
    _delete_or_archive_lane(lane)


def _delete_or_archive_lane(lane: Lane) -> None:
    # Higher packages refer to lanes too, so the foreign keys decide what counts as history.
    try:
        with db.session.begin_nested():
            db.session.execute(delete(Lane).where(Lane.id == lane.id))
    except IntegrityError:
        lane.archived_at = datetime.now(UTC)
        lane.rules = []
