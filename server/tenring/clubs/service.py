from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, or_, select, update

from tenring.clubs.guardians import list_dependent_links
from tenring.clubs.invite_codes import normalize_invite_code
from tenring.clubs.models import (
    AthleteLink,
    Club,
    Group,
    GroupMember,
    Membership,
    MembershipStatus,
    Role,
)
from tenring.clubs.permissions import find_membership
from tenring.core.errors import NotFoundError
from tenring.core.events import queue_user_event
from tenring.core.queries import lock_entity
from tenring.extensions import db
from tenring.users.models import User


@dataclass(frozen=True)
class OwnMembership:
    membership: Membership
    dependents: list[User]


def create_club(founder_id: UUID, name: str, timezone: str, currency: str) -> Club:
    club = Club(name=name, timezone=timezone, currency=currency)
    add_membership(club, founder_id, [Role.ORGANIZER, Role.ATHLETE])
    return club


def add_membership(
    club: Club, user_id: UUID, roles: list[Role], status: MembershipStatus = MembershipStatus.ACTIVE
) -> Membership:
    membership = Membership(
        club=club, user_id=user_id, roles=roles, status=status, member_since=club.today
    )
    db.session.add(membership)
    db.session.flush()
    return membership


def delete_membership(membership: Membership) -> None:
    """Delete the membership with the person's athlete links and group rows in that club."""
    club_id, user_id = membership.club_id, membership.user_id
    follower_ids = db.session.scalars(
        delete(AthleteLink)
        .where(AthleteLink.club_id == club_id)
        .where(or_(AthleteLink.follower_id == user_id, AthleteLink.athlete_id == user_id))
        .returning(AthleteLink.follower_id)
    ).all()
    group_ids = select(Group.id).where(Group.club_id == club_id)
    db.session.execute(
        delete(GroupMember).where(
            GroupMember.user_id == user_id, GroupMember.group_id.in_(group_ids)
        )
    )
    unassign_coach(membership)
    db.session.delete(membership)
    db.session.flush()
    queue_membership_changed(club_id, {user_id, *follower_ids})


def unassign_coach(membership: Membership) -> None:
    db.session.execute(
        update(Group)
        .where(Group.club_id == membership.club_id, Group.coach_id == membership.user_id)
        .values(coach_id=None)
    )


def queue_membership_changed(club_id: UUID, user_ids: Iterable[UUID]) -> None:
    """Make the users' apps refetch their roles, status and children."""
    queue_user_event("membership.changed", {"clubId": str(club_id)}, user_ids)


def join_club(user_id: UUID, invite_code: str, role: Role) -> Membership:
    club = db.session.scalar(
        select(Club).where(Club.invite_code == normalize_invite_code(invite_code))
    )
    if club is None or club.archived_at:
        raise NotFoundError(
            "invalid_invite_code", "inviteCode matches no club", {"field": "inviteCode"}
        )
    return admit_member(club, user_id, role)


def admit_member(club: Club, user_id: UUID, role: Role) -> Membership:
    """A guest becomes a member; any other existing membership stays as it is."""
    lock_entity(User, user_id)
    membership = find_membership(user_id, club.id)
    if membership is None:
        return add_membership(club, user_id, [role])
    if membership.status is MembershipStatus.GUEST:
        membership.status = MembershipStatus.ACTIVE
    return membership


def list_own_memberships(user_id: UUID) -> list[OwnMembership]:
    memberships = db.session.scalars(
        select(Membership).where(Membership.user_id == user_id).order_by(Membership.created_at)
    ).all()
    links = list_dependent_links(user_id)
    return [
        OwnMembership(membership, [link.athlete for link in links if link.club is membership.club])
        for membership in memberships
        if not membership.club.archived_at
    ]


def list_organizer_ids(club_id: UUID) -> list[UUID]:
    statement = select(Membership.user_id).where(
        Membership.club_id == club_id,
        Membership.status == MembershipStatus.ACTIVE,
        Membership.roles.contains([Role.ORGANIZER]),
    )
    return list(db.session.scalars(statement))
