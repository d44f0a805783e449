"""Ends bookings. The lock of a lane guards the status of all its bookings."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from tenring.bookings.models import Booking, BookingStatus, CancellationReason, LaneReservation
from tenring.bookings.notifications import notify_booking_cancelled, queue_change_event
from tenring.bookings.queries import (
    build_expired_hold_filter,
    build_upcoming_filter,
    select_bookings,
)
from tenring.clubs.models import Membership, Role
from tenring.core.errors import ConflictError
from tenring.core.queries import get_entity, lock_entity
from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.lanes.service import lock_lanes
from tenring.payments.models import PaymentStatus
from tenring.payments.service import refund_payments


class CancellationOutcome(StrEnum):
    """What cancelling now would do to the booking's payment."""

    NO_PAYMENT = "no_payment"
    REFUNDED = "refunded"
    VOIDED = "voided"
    NOT_REFUNDED = "not_refunded"
    STILL_DUE = "still_due"


def lock_booking(booking_id: UUID) -> Booking:
    """Lock the booking's lane, and re-read the booking and its payment."""
    lock_entity(Lane, get_entity(Booking, booking_id).lane_id)
    [booking] = reload_bookings(Booking.id == booking_id)
    return booking


def reload_bookings(*conditions: ColumnElement[bool]) -> list[Booking]:
    statement = select_bookings().where(*conditions).order_by(Booking.start, Booking.id)
    return list(db.session.scalars(statement.execution_options(populate_existing=True)))


def get_cancellation_outcome(booking: Booking, actor: Membership) -> CancellationOutcome | None:
    """Return None if `actor` can no longer cancel the booking."""
    if not _is_cancellable(booking, actor):
        return None
    if booking.payment is None or not booking.payment.is_active:
        return CancellationOutcome.NO_PAYMENT
    is_captured = booking.payment.status is PaymentStatus.CAPTURED
    if _is_acting_for_club(booking, actor) or datetime.now(UTC) <= booking.refund_deadline:
        return CancellationOutcome.REFUNDED if is_captured else CancellationOutcome.VOIDED
    return CancellationOutcome.NOT_REFUNDED if is_captured else CancellationOutcome.STILL_DUE


def cancel_booking(booking: Booking, actor: Membership) -> None:
    """Cancelling a cancelled booking changes nothing."""
    lock_booking(booking.id)
    if booking.current_status is BookingStatus.CANCELLED:
        return
    outcome = get_cancellation_outcome(booking, actor)
    if outcome is None:
        raise ConflictError(
            "booking_not_cancellable", f"booking_id={booking.id} began at start={booking.start}"
        )

    if _is_acting_for_club(booking, actor):
        cancel_bookings_for_club([booking], CancellationReason.ORGANIZER, actor.user_id)
        return
    _mark_cancelled([booking], CancellationReason.ATHLETE)
    if outcome in (CancellationOutcome.REFUNDED, CancellationOutcome.VOIDED):
        _refund_bookings([booking], actor.user_id)


def cancel_bookings_for_club(
    bookings: Sequence[Booking], reason: CancellationReason, actor_id: UUID | None
) -> None:
    """Cancel, refund in full and notify. The caller holds the locks of the lanes."""
    _mark_cancelled(bookings, reason)
    _refund_bookings(bookings, actor_id)
    for booking in bookings:
        notify_booking_cancelled(booking, actor_id)


def cancel_future_bookings(club_id: UUID, user_id: UUID) -> None:
    """Cancel and refund the bookings of a person who leaves the club."""
    conditions = (
        Booking.club_id == club_id,
        Booking.user_id == user_id,
        Booking.start > datetime.now(UTC),
        build_upcoming_filter(),
    )
    lane_ids = set(db.session.scalars(select(Booking.lane_id).where(*conditions)))
    lock_lanes(club_id, lane_ids)
    bookings = reload_bookings(Booking.lane_id.in_(lane_ids), *conditions)
    _mark_cancelled(bookings, CancellationReason.ATHLETE)
    _refund_bookings(bookings, None)


def release_expired_holds(lane_ids: Collection[UUID]) -> None:
    """The caller holds the locks of the lanes. A hold has no payment yet, so none is voided."""
    statement = select(Booking).where(Booking.lane_id.in_(lane_ids), build_expired_hold_filter())
    _mark_cancelled(db.session.scalars(statement).all(), CancellationReason.HOLD_EXPIRED)


def _is_cancellable(booking: Booking, actor: Membership) -> bool:
    if booking.current_status is BookingStatus.CONFIRMED:
        deadline = booking.end if actor.has_role(Role.ORGANIZER) else booking.start
        return datetime.now(UTC) < deadline
    return booking.current_status is BookingStatus.HELD


def _is_acting_for_club(booking: Booking, actor: Membership) -> bool:
    return actor.has_role(Role.ORGANIZER) and actor.user_id != booking.user_id


def _mark_cancelled(bookings: Sequence[Booking], reason: CancellationReason) -> None:
    """`bookings` belong to one club."""
    if not bookings:
        return
    for booking in bookings:
        booking.status = BookingStatus.CANCELLED
        booking.cancellation_reason = reason
    booking_ids = [booking.id for booking in bookings]
    db.session.execute(delete(LaneReservation).where(LaneReservation.booking_id.in_(booking_ids)))
    queue_change_event(bookings[0].club_id, {booking.user_id for booking in bookings})


def _refund_bookings(bookings: Sequence[Booking], actor_id: UUID | None) -> None:
    refund_payments([booking.payment for booking in bookings if booking.payment], actor_id)
