from datetime import UTC, datetime, timedelta
from uuid import UUID

from tenring.bookings import rules
from tenring.bookings.cancellation import lock_booking
from tenring.bookings.models import Booking, BookingStatus
from tenring.bookings.notifications import notify_booking_created, queue_change_event
from tenring.clubs.models import Membership
from tenring.clubs.permissions import can_act_for, find_membership, require_membership
from tenring.core.errors import ConflictError, InvalidInputError, NotFoundError
from tenring.core.queries import lock_entity
from tenring.core.schemas import MAX_AMOUNT_CENTS
from tenring.eligibility.gate import Activity, require_eligibility
from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.lanes.periods import SLOT_DURATION, Period
from tenring.lanes.policy import get_booking_policy

HOLD_DURATION_MINUTES = 10


def require_booking_access(user_id: UUID, booking: Booking) -> Membership:
    """Return the membership of the athlete, a guardian or an organizer. Others get 404."""
    actor = require_membership(user_id, booking.club_id)
    if actor.user_id != booking.user_id and not can_act_for(actor, booking.user_id):
        raise NotFoundError("not_found", f"resource does not exist for user_id={user_id}")
    return actor


def create_booking(
    booking_id: UUID, lane: Lane, athlete: Membership, period: Period, actor_id: UUID
) -> Booking:
    """A free booking is confirmed at once; any other is held until it is paid."""
    club = athlete.club
    policy = get_booking_policy(club.id)
    rules.require_bookable_period(club, policy, period)
    day = period.start.astimezone(club.zone).date()
    require_eligibility(club.id, Activity(athlete.user_id, day, lane))

    _require_bookable_lane(lock_entity(Lane, lane.id))
    rules.require_free_lane(lane.id, period)
    lock_entity(Membership, athlete.id)
    rules.require_available_athlete(club.id, athlete.user_id, period, policy.max_upcoming_bookings)

    booking = Booking(
        id=booking_id,
        club_id=club.id,
        lane=lane,
        user_id=athlete.user_id,
        created_by_id=actor_id,
        start=period.start,
        end=period.end,
        status=BookingStatus.CONFIRMED,
        price_cents=_calculate_price_cents(lane, period),
        refund_deadline=period.start - timedelta(hours=policy.refund_cutoff_hours),
    )
    if booking.price_cents:
        booking.status = BookingStatus.HELD
        booking.hold_expires_at = datetime.now(UTC) + timedelta(minutes=HOLD_DURATION_MINUTES)
    booking.reservation = booking.build_reservation()
    db.session.add(booking)
    db.session.flush()

    queue_change_event(club.id, [booking.user_id])
    if booking.status is BookingStatus.CONFIRMED:
        notify_booking_created(booking)
    return booking


def set_no_show(booking: Booking, is_no_show: bool) -> None:
    """A no-show frees the rest of the period for others and keeps the payment."""
    lock_booking(booking.id)
    if is_no_show == (booking.status is BookingStatus.NO_SHOW):
        return
    if is_no_show:
        _mark_no_show(booking)
    else:
        _restore_booking(booking)
    queue_change_event(booking.club_id, [booking.user_id])


def _mark_no_show(booking: Booking) -> None:
    if booking.status is not BookingStatus.CONFIRMED or datetime.now(UTC) < booking.start:
        raise ConflictError(
            "booking_not_started",
            f"booking_id={booking.id} has status={booking.status} and start={booking.start}",
        )
    booking.status = BookingStatus.NO_SHOW
    booking.reservation = None


def _restore_booking(booking: Booking) -> None:
    period = Period(booking.start, booking.end)
    rules.require_free_lane(booking.lane_id, period)
    if athlete := find_membership(booking.user_id, booking.club_id):
        lock_entity(Membership, athlete.id)
    rules.require_available_athlete(booking.club_id, booking.user_id, period, None)
    booking.status = BookingStatus.CONFIRMED
    booking.reservation = booking.build_reservation()


def _require_bookable_lane(lane: Lane) -> None:
    if not lane.is_bookable:
        raise ConflictError("lane_inactive", f"lane_id={lane.id} is inactive or archived")


def _calculate_price_cents(lane: Lane, period: Period) -> int:
    price_cents = lane.fee_cents * ((period.end - period.start) // SLOT_DURATION)
    if price_cents > MAX_AMOUNT_CENTS:
        raise InvalidInputError(
            "booking_price_too_high", f"price_cents={price_cents} exceeds {MAX_AMOUNT_CENTS}"
        )
    return price_cents
