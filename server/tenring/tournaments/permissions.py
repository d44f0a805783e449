"""Who may see, officiate and manage a tournament."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select, true, union_all

from tenring.clubs.models import PARTICIPANT_ROLES, AthleteLink, Membership, MembershipStatus, Role
from tenring.clubs.permissions import can_act_for, require_membership
from tenring.core.errors import ForbiddenError, NotFoundError
from tenring.core.queries import get_entity
from tenring.extensions import db
from tenring.tournaments.models import (
    Registration,
    Tournament,
    TournamentGuest,
    TournamentOfficer,
    TournamentStatus,
)


@dataclass(frozen=True)
class TournamentAccess:
    tournament: Tournament
    membership: Membership

    @property
    def is_organizer(self) -> bool:
        return is_club_organizer(self.membership)

    @property
    def is_official(self) -> bool:
        """Officials are the club's organizers and the range officers of this tournament."""
        if self.is_organizer:
            return True
        officer = db.session.get(TournamentOfficer, (self.tournament.id, self.membership.user_id))
        return officer is not None and is_active_participant(self.membership)


def require_viewer(user_id: UUID, tournament_id: UUID) -> TournamentAccess:
    tournament = get_entity(Tournament, tournament_id)
    membership = require_membership(user_id, tournament.club_id, allow_guest=True)
    if not can_view_tournament(membership, tournament):
        raise NotFoundError("not_found", f"resource does not exist for user_id={user_id}")
    return TournamentAccess(tournament, membership)


def require_official(user_id: UUID, tournament_id: UUID) -> TournamentAccess:
    access = require_viewer(user_id, tournament_id)
    if not access.is_official:
        raise ForbiddenError(
            "role_required", f"user_id={user_id} is no official of tournament_id={tournament_id}"
        )
    return access


def require_organizer(user_id: UUID, tournament_id: UUID) -> TournamentAccess:
    access = require_viewer(user_id, tournament_id)
    if not access.is_organizer:
        raise ForbiddenError("role_required", f"requires one of roles={Role.ORGANIZER}")
    return access


def require_entry_holder(user_id: UUID, registration: Registration) -> Membership:
    """Allow the athlete, their guardians and the club's organizers."""
    membership = require_membership(user_id, registration.tournament.club_id, allow_guest=True)
    if user_id != registration.user_id and not can_act_for(membership, registration.user_id):
        raise ForbiddenError(
            "cannot_act_for_athlete",
            f"user_id={user_id} cannot act for athlete_id={registration.user_id}",
        )
    return membership


def is_club_organizer(membership: Membership) -> bool:
    return membership.status is MembershipStatus.ACTIVE and membership.has_role(Role.ORGANIZER)


def is_active_participant(membership: Membership) -> bool:
    """Return whether the member may be a range officer or own a logistics item."""
    return membership.status is MembershipStatus.ACTIVE and membership.has_role(*PARTICIPANT_ROLES)


def build_visibility_filter(membership: Membership) -> ColumnElement[bool]:
    """Return the condition on `Tournament` that matches what `require_viewer` allows."""
    is_published = Tournament.status != TournamentStatus.DRAFT
    is_guest = membership.status is MembershipStatus.GUEST
    return (
        (Tournament.club_id == membership.club_id)
        & (true() if is_club_organizer(membership) else is_published)
        & (_build_guest_filter(membership.user_id) if is_guest else true())
    )


def list_followed_ids(membership: Membership) -> set[UUID]:
    """Return the athletes whom the member follows in the club, their children included."""
    statement = select(AthleteLink.athlete_id).where(
        AthleteLink.follower_id == membership.user_id,
        AthleteLink.club_id == membership.club_id,
        AthleteLink.approved_at.is_not(None),
    )
    return set(db.session.scalars(statement))


def can_view_tournament(membership: Membership, tournament: Tournament) -> bool:
    if tournament.status is TournamentStatus.DRAFT:
        return is_club_organizer(membership)
    if membership.status is not MembershipStatus.GUEST:
        return True
    statement = select(Tournament.id).where(
        Tournament.id == tournament.id, _build_guest_filter(membership.user_id)
    )
    return db.session.scalar(statement) is not None


def _build_guest_filter(user_id: UUID) -> ColumnElement[bool]:
    return Tournament.id.in_(
        union_all(
            select(TournamentGuest.tournament_id).where(TournamentGuest.user_id == user_id),
            select(Registration.tournament_id)
            .where(Registration.user_id == user_id)
            .correlate(None),
        )
    )
