"""Whom a person at the desk may see and check in."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, false, select

from tenring.bookings.models import Booking, BookingStatus, CheckIn
from tenring.bookings.queries import build_day_filter
from tenring.clubs.models import Club
from tenring.clubs.permissions import find_membership, require_membership
from tenring.core.errors import ForbiddenError, NotFoundError
from tenring.extensions import db
from tenring.lanes.periods import build_day_period
from tenring.tournaments.models import ACTIVE_STATUSES, Registration, RegistrationStatus, Tournament
from tenring.tournaments.permissions import (
    is_active_participant,
    is_club_organizer,
    require_official,
)
from tenring.users.models import User


@dataclass(frozen=True)
class DeskScope:
    club: Club
    tournament_ids: list[UUID]
    # Whether bookings and walk-ins are included, besides the tournaments' entrants.
    is_whole_range: bool

    def build_booking_filter(self) -> ColumnElement[bool]:
        if not self.is_whole_range:
            return false()
        today = build_day_period(self.club.today, self.club.zone)
        return build_day_filter(self.club.id, today) & (Booking.status == BookingStatus.CONFIRMED)

    def build_entry_filter(self) -> ColumnElement[bool]:
        return Registration.tournament_id.in_(self.tournament_ids) & (
            Registration.status == RegistrationStatus.CONFIRMED
        )

    def build_check_in_filter(self) -> ColumnElement[bool]:
        return (CheckIn.club_id == self.club.id) & (CheckIn.day == self.club.today)


def build_range_scope(club: Club) -> DeskScope:
    tournament_ids = list(db.session.scalars(_select_todays_tournament_ids(club)))
    return DeskScope(club, tournament_ids, is_whole_range=True)


def require_desk_scope(user_id: UUID, club_id: UUID, tournament_id: UUID | None) -> DeskScope:
    """Without `tournament_id`, a range officer gets their tournaments of today."""
    actor = require_membership(user_id, club_id, allow_guest=True)
    if tournament_id:
        if require_official(user_id, tournament_id).tournament.club_id != club_id:
            raise NotFoundError("not_found", f"Tournament id={tournament_id} is in another club")
        return DeskScope(actor.club, [tournament_id], is_whole_range=False)
    if is_club_organizer(actor):
        return build_range_scope(actor.club)

    statement = _select_todays_tournament_ids(actor.club).where(
        Tournament.officers.any(User.id == user_id)
    )
    tournament_ids = list(db.session.scalars(statement))
    if tournament_ids and is_active_participant(actor):
        return DeskScope(actor.club, tournament_ids, is_whole_range=False)
    raise ForbiddenError("role_required", f"user_id={user_id} is no organizer or range officer")


def require_person_in_scope(scope: DeskScope, user_id: UUID) -> User:
    if scope.is_whole_range and (membership := find_membership(user_id, scope.club.id)):
        return membership.user
    statement = select(Registration).where(
        scope.build_entry_filter(), Registration.user_id == user_id
    )
    if registration := db.session.scalar(statement):
        return registration.user
    raise NotFoundError("not_found", f"user_id={user_id} is unknown at this desk")


def _select_todays_tournament_ids(club: Club) -> Select[UUID]:
    return select(Tournament.id).where(
        Tournament.club_id == club.id,
        Tournament.status.in_(ACTIVE_STATUSES),
        Tournament.start_date <= club.today,
        Tournament.end_date >= club.today,
    )
