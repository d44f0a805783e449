"""Who may do what in a club. Roles are read from the database on every request."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select

from tenring.clubs.guardians import list_dependent_ids
from tenring.clubs.models import (
    PARTICIPANT_ROLES,
    Group,
    GroupMember,
    Membership,
    MembershipStatus,
    Role,
)
from tenring.core.errors import ForbiddenError, NotFoundError
from tenring.extensions import db

# Nearly every request executes it, so it is built once.
_MEMBERSHIP_STATEMENT = select(Membership).where(
    Membership.club_id == bindparam("club_id"), Membership.user_id == bindparam("user_id")
)


def find_membership(user_id: UUID, club_id: UUID) -> Membership | None:
    return db.session.scalar(_MEMBERSHIP_STATEMENT, {"club_id": club_id, "user_id": user_id})


def require_membership(
    user_id: UUID, club_id: UUID, *roles: Role, allow_guest: bool = False
) -> Membership:
    """Return the membership if it has one of `roles`; with no `roles`, any role is sufficient.

    A non-member gets 404, so that another club's resources cannot be discovered.
    """
    membership = find_membership(user_id, club_id)
    if membership is None or membership.club.archived_at:
        raise NotFoundError("not_found", f"resource does not exist for user_id={user_id}")
    if membership.status is MembershipStatus.SUSPENDED:
        raise ForbiddenError("membership_suspended", f"membership_id={membership.id} is suspended")
    if membership.status is MembershipStatus.GUEST and not allow_guest:
        raise ForbiddenError("members_only", f"membership_id={membership.id} is a guest")
    if roles and not membership.has_role(*roles):
        raise ForbiddenError("role_required", f"requires one of roles={', '.join(roles)}")
    return membership


def can_act_for(actor: Membership, athlete_id: UUID) -> bool:
    """Return whether `actor` may book, register and pay for the athlete."""
    if actor.user_id == athlete_id:
        return actor.has_role(*PARTICIPANT_ROLES)
    return actor.has_role(Role.ORGANIZER) or is_guardian_of(actor, athlete_id)


def require_acting_for(
    actor: Membership, athlete_id: UUID | None, *, allow_guest: bool = False
) -> Membership:
    """Return the membership of the athlete, who is `actor` when `athlete_id` is None."""
    athlete_id = athlete_id or actor.user_id
    if not can_act_for(actor, athlete_id):
        raise ForbiddenError(
            "cannot_act_for_athlete",
            f"user_id={actor.user_id} cannot act for athlete_id={athlete_id}",
        )
    if athlete_id == actor.user_id:
        return actor
    return require_membership(athlete_id, actor.club_id, allow_guest=allow_guest)


def can_view_personal_data(actor: Membership, user_id: UUID) -> bool:
    """Return whether `actor` may see the person's birth date, contact details and documents."""
    return (
        actor.user_id == user_id
        or (actor.has_role(Role.ORGANIZER) and find_membership(user_id, actor.club_id) is not None)
        or is_guardian_of(actor, user_id)
        or is_coach_of(actor, user_id)
    )


def is_guardian_of(actor: Membership, athlete_id: UUID) -> bool:
    return athlete_id in list_dependent_ids(actor.club_id, actor.user_id)


def is_coach_of(actor: Membership, athlete_id: UUID) -> bool:
    is_in_own_group = exists().where(
        Group.club_id == actor.club_id,
        Group.coach_id == actor.user_id,
        GroupMember.group_id == Group.id,
        GroupMember.user_id == athlete_id,
    )
    return actor.has_role(Role.COACH) and bool(db.session.scalar(select(is_in_own_group)))
