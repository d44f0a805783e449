"""SQL conditions and loader options that the modules of this package share."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import joinedload

from tenring.bookings.models import Booking, BookingStatus, LaneReservation
from tenring.lanes.periods import Period

# A booking lies within two dates. The bound lets a day query use the index on `start`.
MAX_BOOKING_DURATION = timedelta(days=2)

InstantOperand = datetime | ColumnElement[datetime]


def select_bookings() -> Select[Booking]:
    """Select bookings with the rows that `BookingSchema` shows."""
    return select(Booking).options(
        joinedload(Booking.lane, innerjoin=True),
        joinedload(Booking.user, innerjoin=True),
        joinedload(Booking.payment),
    )


def build_active_filter() -> ColumnElement[bool]:
    """Match the bookings that take their lane: confirmed, or held and not expired."""
    return (Booking.status == BookingStatus.CONFIRMED) | (
        (Booking.status == BookingStatus.HELD) & (Booking.hold_expires_at > datetime.now(UTC))
    )


def build_upcoming_filter() -> ColumnElement[bool]:
    return build_active_filter() & (Booking.end > datetime.now(UTC))


def build_day_filter(club_id: UUID, day: Period) -> ColumnElement[bool]:
    """Match the active and no-show bookings that overlap `day`."""
    return (
        (Booking.club_id == club_id)
        & (Booking.start > day.start - MAX_BOOKING_DURATION)
        & (Booking.end > day.start)
        & (Booking.start < day.end)
        & (build_active_filter() | (Booking.status == BookingStatus.NO_SHOW))
    )


def build_expired_hold_filter() -> ColumnElement[bool]:
    return (Booking.status == BookingStatus.HELD) & (Booking.hold_expires_at <= datetime.now(UTC))


def build_overlap_filter(start: InstantOperand, end: InstantOperand) -> ColumnElement[bool]:
    """The range expression equals that of the exclusion constraint, so its index applies."""
    reserved_period = func.tstzrange(LaneReservation.start, LaneReservation.end)
    return reserved_period.bool_op("&&")(func.tstzrange(start, end))
