from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Select, tuple_
from sqlalchemy.orm import joinedload

from tenring.bookings.models import Booking, BookingStatus
from tenring.bookings.queries import build_upcoming_filter, select_bookings
from tenring.clubs.guardians import list_dependent_ids, list_dependent_links
from tenring.clubs.models import Membership
from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db

# iOS keeps at most 64 scheduled notifications per app, and Android 50.
MAX_REMINDER_COUNT = 30


class BookingScope(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


def list_upcoming_bookings(
    club_id: UUID, athlete_ids: Collection[UUID], limit: int
) -> list[Booking]:
    """List the confirmed and held bookings that have not ended, the earliest first."""
    statement = _select_athlete_bookings(club_id, athlete_ids).where(build_upcoming_filter())
    return list(db.session.scalars(statement.order_by(Booking.start, Booking.id).limit(limit)))


def fetch_own_bookings(
    actor: Membership, scope: BookingScope, cursor: str | None, limit: int
) -> Page:
    """Page the bookings of `actor` and their children. The past includes cancelled bookings."""
    athlete_ids = {actor.user_id, *list_dependent_ids(actor.club_id, actor.user_id)}
    statement = _select_athlete_bookings(actor.club_id, athlete_ids)
    if scope is BookingScope.UPCOMING:
        statement = statement.where(build_upcoming_filter())
    else:
        # Confirming clears `hold_expires_at`, so this omits the holds that were never paid.
        statement = statement.where(~build_upcoming_filter(), Booking.hold_expires_at.is_(None))
    return fetch_page(
        statement,
        [Booking.start, Booking.id],
        cursor=cursor,
        limit=limit,
        descending=scope is BookingScope.PAST,
    )


def list_reminder_bookings(user_id: UUID) -> list[Booking]:
    """List the next confirmed bookings of the person and their children, in all clubs."""
    dependent_keys = [(link.club_id, link.athlete_id) for link in list_dependent_links(user_id)]
    statement = (
        select_bookings()
        .options(joinedload(Booking.club, innerjoin=True))
        .where(
            Booking.user_id.in_([user_id, *(athlete_id for _, athlete_id in dependent_keys)]),
            (Booking.user_id == user_id)
            | tuple_(Booking.club_id, Booking.user_id).in_(dependent_keys),
            Booking.status == BookingStatus.CONFIRMED,
            build_upcoming_filter(),
        )
        .order_by(Booking.start, Booking.id)
        .limit(MAX_REMINDER_COUNT)
    )
    return list(db.session.scalars(statement))


def _select_athlete_bookings(club_id: UUID, athlete_ids: Collection[UUID]) -> Select[Booking]:
    return select_bookings().where(Booking.club_id == club_id, Booking.user_id.in_(athlete_ids))
