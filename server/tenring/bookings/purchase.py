"""Implements `PurchaseModule` for bookings."""

from uuid import UUID

from tenring.bookings.cancellation import lock_booking
from tenring.bookings.models import Booking, BookingStatus
from tenring.bookings.notifications import notify_booking_created, queue_change_event
from tenring.core.queries import get_entity
from tenring.payments.models import Payment, PaymentPurpose
from tenring.payments.purchase import Purchase, PurchaseState

STATE_BY_STATUS = {
    BookingStatus.HELD: PurchaseState.PAYABLE,
    BookingStatus.CONFIRMED: PurchaseState.CONFIRMED,
    BookingStatus.NO_SHOW: PurchaseState.CONFIRMED,
    BookingStatus.CANCELLED: PurchaseState.UNAVAILABLE,
}


def describe_purchase(booking_id: UUID) -> Purchase:
    return _build_purchase(get_entity(Booking, booking_id))


def lock_purchase(booking_id: UUID) -> Purchase:
    return _build_purchase(lock_booking(booking_id))


def confirm_purchase(payment: Payment) -> None:
    booking = get_entity(Booking, payment.reference_id)
    booking.payment = payment
    booking.payment_id = payment.id
    booking.status = BookingStatus.CONFIRMED
    booking.hold_expires_at = None
    queue_change_event(booking.club_id, [booking.user_id])
    notify_booking_created(booking)


def _build_purchase(booking: Booking) -> Purchase:
    return Purchase(
        purpose=PaymentPurpose.BOOKING,
        reference_id=booking.id,
        club=booking.club,
        payer_id=booking.user_id,
        title=booking.lane.name,
        amount_cents=booking.price_cents,
        state=PurchaseState.EXPIRED if booking.is_hold_expired else STATE_BY_STATUS[booking.status],
        expires_at=booking.hold_expires_at,
        payment_id=booking.payment_id,
        starts_at=booking.start,
        ends_at=booking.end,
    )
