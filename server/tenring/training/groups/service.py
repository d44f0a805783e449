from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import aliased

from tenring.clubs.models import Group, GroupMember, Membership, MembershipStatus, Role
from tenring.core.errors import ForbiddenError, InvalidInputError
from tenring.extensions import db
from tenring.users.models import User


def list_managed_groups(manager: Membership) -> Sequence[Group]:
    """List a coach's own groups, or all groups for an organizer, with their own first."""
    is_own_group = Group.coach_id.is_not_distinct_from(manager.user_id)
    statement = select(Group).where(Group.club_id == manager.club_id)
    if not manager.has_role(Role.ORGANIZER):
        statement = statement.where(is_own_group)
    return db.session.scalars(statement.order_by(is_own_group.desc(), Group.created_at)).all()


def list_athlete_coaches(athlete_id: UUID, *, viewer_id: UUID) -> Sequence[Row[*tuple[Any, ...]]]:
    """List the coaches of the athlete's groups in the viewer's clubs."""
    viewer_membership = aliased(Membership)
    return db.session.execute(
        select(User.id, User.name, User.photo_id, Group.club_id)
        .distinct()
        .select_from(GroupMember)
        .join(Group)
        .join(Group.coach)
        .join(Membership, (Membership.club_id == Group.club_id) & (Membership.user_id == User.id))
        .join(viewer_membership, viewer_membership.club_id == Group.club_id)
        .where(
            GroupMember.user_id == athlete_id,
            User.id != athlete_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.roles.contains([Role.COACH]),
            viewer_membership.user_id == viewer_id,
        )
        .order_by(User.name)
    ).all()


def create_group(manager: Membership, values: dict[str, Any]) -> Group:
    coach = manager.user if manager.has_role(Role.COACH) else None
    group = Group(club_id=manager.club_id, name=values["name"], coach=coach)
    db.session.add(group)
    update_group(group, manager, values)
    return group


def update_group(group: Group, manager: Membership, values: dict[str, Any]) -> None:
    group.name = values.get("name", group.name)
    if "member_ids" in values:
        _set_members(group, set(values["member_ids"]))
    if "coach_id" in values:
        _set_coach(group, manager, values["coach_id"])


def delete_group(group: Group) -> None:
    db.session.delete(group)


def get_members_with_role(club_id: UUID, user_ids: Collection[UUID], role: Role) -> Sequence[User]:
    users = db.session.scalars(
        select(User)
        .join(Membership)
        .where(
            User.id.in_(user_ids),
            Membership.club_id == club_id,
            Membership.status != MembershipStatus.GUEST,
            Membership.roles.contains([role]),
        )
    ).all()
    if missing_ids := set(user_ids) - {user.id for user in users}:
        raise InvalidInputError(
            "member_lacks_role",
            f"user_id={missing_ids.pop()} does not have role={role} in club_id={club_id}",
        )
    return users


def _set_members(group: Group, member_ids: set[UUID]) -> None:
    kept_members = [member for member in group.members if member.id in member_ids]
    added_ids = member_ids - {member.id for member in kept_members}
    added_members = get_members_with_role(group.club_id, added_ids, Role.ATHLETE)
    group.members = sorted([*kept_members, *added_members], key=lambda member: member.name)


def _set_coach(group: Group, manager: Membership, coach_id: UUID | None) -> None:
    if group.coach and group.coach.id == coach_id:
        return
    if not manager.has_role(Role.ORGANIZER):
        raise ForbiddenError("role_required", "changing coachId requires role=organizer")
    if coach_id is None:
        group.coach = None
    else:
        [group.coach] = get_members_with_role(group.club_id, [coach_id], Role.COACH)
