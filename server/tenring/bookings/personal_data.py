from typing import Any
from uuid import UUID

from sqlalchemy import select

from tenring.bookings.cancellation import cancel_future_bookings
from tenring.bookings.models import Booking, CheckIn
from tenring.bookings.queries import build_upcoming_filter, select_bookings
from tenring.core.schemas import format_instant
from tenring.extensions import db

DELETION_POLICIES = {
    "bookings": "Future bookings are cancelled and refunded; all refer to the anonymized person.",
    "check_ins": "Kept as the club's range log; they refer to the anonymized person.",
}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    bookings = db.session.scalars(
        select_bookings().where(Booking.user_id == user_id).order_by(Booking.start)
    )
    check_ins = db.session.scalars(
        select(CheckIn).where(CheckIn.user_id == user_id).order_by(CheckIn.created_at)
    )
    return {
        "bookings": [_export_booking(booking) for booking in bookings],
        "checkIns": [_export_check_in(check_in) for check_in in check_ins],
    }


def delete_personal_data(user_id: UUID) -> None:
    statement = select(Booking.club_id).where(Booking.user_id == user_id, build_upcoming_filter())
    for club_id in sorted(set(db.session.scalars(statement))):
        cancel_future_bookings(club_id, user_id)


def _export_booking(booking: Booking) -> dict[str, Any]:
    return {
        "club": booking.club.name,
        "lane": booking.lane.name,
        "start": format_instant(booking.start),
        "end": format_instant(booking.end),
        "status": booking.current_status.value,
        "priceCents": booking.price_cents,
    }


def _export_check_in(check_in: CheckIn) -> dict[str, Any]:
    return {
        "club": check_in.club.name,
        "createdAt": format_instant(check_in.created_at),
        "lanes": check_in.lane_names,
        "tournaments": check_in.tournament_names,
    }
