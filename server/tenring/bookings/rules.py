"""The conditions that a new booking must meet."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select

from tenring.bookings.cancellation import release_expired_holds
from tenring.bookings.models import Booking, LaneReservation
from tenring.bookings.queries import build_overlap_filter, build_upcoming_filter
from tenring.clubs.models import Club
from tenring.core.errors import ConflictError, InvalidInputError
from tenring.extensions import db
from tenring.lanes.models import BookingPolicy
from tenring.lanes.opening_hours import list_opening_periods, list_slots
from tenring.lanes.periods import SLOT_DURATION, Period, consists_of_slots


def get_booking_deadline(period: Period) -> datetime:
    """A slot can be booked until half of it has passed."""
    return period.start + SLOT_DURATION / 2


def get_last_bookable_date(club: Club, policy: BookingPolicy) -> date:
    return club.today + timedelta(days=policy.horizon_days)


def require_bookable_period(club: Club, policy: BookingPolicy, period: Period) -> None:
    first_day = period.start.astimezone(club.zone).date()
    if get_booking_deadline(period) <= datetime.now(UTC):
        raise InvalidInputError("booking_in_past", f"the slot at start={period.start} has passed")
    if first_day > get_last_bookable_date(club, policy):
        raise InvalidInputError(
            "beyond_booking_horizon",
            f"start={period.start} is more than horizon_days={policy.horizon_days} ahead",
            {"count": policy.horizon_days},
        )

    # A range that closes at 24:00 and opens at 00:00 has consecutive slots across midnight.
    days = {first_day, period.end.astimezone(club.zone).date()}
    opening_periods = list_opening_periods(club.id)
    slots = [slot for day in days for slot in list_slots(opening_periods, day, club.zone)]
    if not consists_of_slots(period, slots):
        raise InvalidInputError(
            "outside_opening_hours",
            f"start={period.start} to end={period.end} is not a run of slots within opening hours",
        )


def require_free_lane(lane_id: UUID, period: Period) -> None:
    """The caller holds the lock of the lane."""
    is_reserved = exists().where(
        LaneReservation.lane_id == lane_id, build_overlap_filter(period.start, period.end)
    )
    if not db.session.scalar(select(is_reserved)):
        return
    release_expired_holds([lane_id])
    if db.session.scalar(select(is_reserved)):
        raise ConflictError(
            "booking_conflict",
            f"lane_id={lane_id} is reserved between start={period.start} and end={period.end}",
        )


def require_available_athlete(
    club_id: UUID, user_id: UUID, period: Period, max_upcoming_bookings: int | None
) -> None:
    """The caller holds the lock of the athlete's membership."""
    is_overlapping = (Booking.start < period.end) & (Booking.end > period.start)
    upcoming_count, overlap_count = db.session.execute(
        select(func.count(), func.count().filter(is_overlapping)).where(
            Booking.club_id == club_id, Booking.user_id == user_id, build_upcoming_filter()
        )
    ).one()
    if overlap_count:
        raise ConflictError(
            "athlete_already_booked",
            f"user_id={user_id} has another lane between start={period.start} and end={period.end}",
        )
    if max_upcoming_bookings and upcoming_count >= max_upcoming_bookings:
        raise ConflictError(
            "booking_limit_reached",
            f"user_id={user_id} has reached max_upcoming_bookings={max_upcoming_bookings}",
            {"count": max_upcoming_bookings},
        )
