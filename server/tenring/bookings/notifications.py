from collections.abc import Collection
from uuid import UUID

from tenring.bookings.models import Booking
from tenring.clubs.guardians import include_guardian_ids
from tenring.core.events import queue_user_event
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.payments.models import PaymentStatus


def queue_change_event(club_id: UUID, athlete_ids: Collection[UUID]) -> None:
    """Make the athletes' and their guardians' phones refetch bookings and reschedule reminders."""
    recipient_ids = include_guardian_ids(club_id, athlete_ids)
    queue_user_event("booking.changed", {"clubId": str(club_id)}, recipient_ids)


def notify_booking_created(booking: Booking) -> None:
    """Notify an athlete for whom someone else booked."""
    if booking.created_by_id != booking.user_id:
        _send_booking_notification(booking, "bookings.created", booking.created_by_id)


def notify_booking_cancelled(booking: Booking, actor_id: UUID | None) -> None:
    is_refunded = booking.payment and booking.payment.status is PaymentStatus.REFUNDED
    kind = "bookings.refunded" if is_refunded else "bookings.cancelled"
    _send_booking_notification(booking, kind, actor_id, is_time_critical=True)


def _send_booking_notification(
    booking: Booking, kind: str, actor_id: UUID | None, *, is_time_critical: bool = False
) -> None:
    send_notification(
        include_guardian_ids(booking.club_id, [booking.user_id]) - {actor_id},
        kind,
        category=NotificationCategory.BOOKINGS,
        link=f"bookings/{booking.id}",
        club_id=booking.club_id,
        is_time_critical=is_time_critical,
        athlete=booking.user.name,
        lane=booking.lane.name,
        start=booking.start.astimezone(booking.club.zone),
    )
