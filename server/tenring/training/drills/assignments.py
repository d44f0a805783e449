from collections.abc import Collection, Sequence
from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, Select, case, cast, extract, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from tenring.clubs.guardians import include_guardian_ids, list_dependent_ids
from tenring.clubs.models import GroupMember, Membership, Role
from tenring.core.errors import ForbiddenError, InvalidInputError
from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.training.groups.service import get_members_with_role, list_managed_groups
from tenring.training.models import Drill, DrillAssignment
from tenring.users.models import User

IS_DONE = DrillAssignment.done_at.is_not(None)


def list_open_assignments(club_id: UUID, user_ids: Collection[UUID]) -> Sequence[DrillAssignment]:
    """List assignments that are not done by due date, with `drill`, `user` and `coach` loaded."""
    return db.session.scalars(
        _select_club_assignments(club_id, user_ids)
        .where(~IS_DONE)
        .order_by(DrillAssignment.due_on.nulls_last(), DrillAssignment.created_at)
    ).all()


def list_athlete_assignments(
    club_id: UUID, user_id: UUID, *, cursor: str | None, limit: int
) -> Page:
    """List open assignments by due date, then completed ones from the most recent."""
    due_seconds = extract("epoch", func.coalesce(DrillAssignment.due_on, date.max))
    sort_seconds = case((IS_DONE, -extract("epoch", DrillAssignment.done_at)), else_=due_seconds)
    return fetch_page(
        _select_club_assignments(club_id, [user_id]),
        [IS_DONE, cast(sort_seconds, BigInteger), DrillAssignment.id],
        cursor=cursor,
        limit=limit,
    )


def list_drill_assignments(drill_id: UUID, *, cursor: str | None, limit: int) -> Page:
    return fetch_page(
        _select_assignments()
        .where(DrillAssignment.drill_id == drill_id)
        .join(DrillAssignment.user),
        [IS_DONE, User.name, DrillAssignment.id],
        cursor=cursor,
        limit=limit,
    )


def list_own_assignments(drill_id: UUID, member: Membership) -> Sequence[DrillAssignment]:
    user_ids = {member.user_id, *list_dependent_ids(member.club_id, member.user_id)}
    return db.session.scalars(
        _select_assignments()
        .where(DrillAssignment.drill_id == drill_id, DrillAssignment.user_id.in_(user_ids))
        .order_by(DrillAssignment.id)
    ).all()


def assign_drill(
    drill: Drill,
    coach: Membership,
    *,
    user_ids: list[UUID],
    group_ids: list[UUID],
    due_on: date | None,
) -> int:
    """Return the number of athletes. A new due date reopens an existing assignment."""
    if due_on and due_on < coach.club.today:
        raise InvalidInputError(
            "past_drill_due_date",
            f"dueOn={due_on} is before the club's date={coach.club.today}",
            {"field": "dueOn"},
        )
    athlete_ids = _resolve_athlete_ids(coach, user_ids, group_ids)
    rows = [
        {"drill_id": drill.id, "user_id": user_id, "coach_id": coach.user_id, "due_on": due_on}
        for user_id in athlete_ids
    ]
    changed_ids = db.session.scalars(
        insert(DrillAssignment)
        .values(rows)
        .on_conflict_do_update(
            index_elements=["drill_id", "user_id"],
            set_={"coach_id": coach.user_id, "due_on": due_on, "done_at": None},
            where=DrillAssignment.due_on.is_distinct_from(due_on),
        )
        .returning(DrillAssignment.user_id)
    ).all()
    send_notification(
        include_guardian_ids(drill.club_id, changed_ids),
        "training.drill_assigned",
        category=NotificationCategory.TRAINING,
        link=f"drills/{drill.id}",
        club_id=drill.club_id,
        coach=coach.user.name,
        drill=drill.title,
    )
    return len(athlete_ids)


def set_assignment_done(assignment: DrillAssignment, is_done: bool) -> None:
    assignment.done_at = (assignment.done_at or datetime.now(UTC)) if is_done else None


def delete_assignment(assignment: DrillAssignment) -> None:
    db.session.delete(assignment)


def _resolve_athlete_ids(
    coach: Membership, user_ids: list[UUID], group_ids: list[UUID]
) -> set[UUID]:
    if other_group_ids := set(group_ids) - {group.id for group in list_managed_groups(coach)}:
        raise ForbiddenError(
            "not_coach_of_group",
            f"user_id={coach.user_id} does not coach group_id={other_group_ids.pop()}",
        )
    athletes = get_members_with_role(coach.club_id, user_ids, Role.ATHLETE)
    member_ids = db.session.scalars(
        select(GroupMember.user_id).where(GroupMember.group_id.in_(group_ids))
    )
    athlete_ids = {*member_ids, *(athlete.id for athlete in athletes)}
    if not athlete_ids:
        raise InvalidInputError("no_drill_assignees", "userIds and groupIds name no athlete")
    return athlete_ids


def _select_assignments() -> Select[DrillAssignment]:
    return select(DrillAssignment).options(
        joinedload(DrillAssignment.drill, innerjoin=True),
        joinedload(DrillAssignment.user, innerjoin=True),
        joinedload(DrillAssignment.coach, innerjoin=True),
    )


def _select_club_assignments(club_id: UUID, user_ids: Collection[UUID]) -> Select[DrillAssignment]:
    return _select_assignments().where(
        DrillAssignment.user_id.in_(user_ids), DrillAssignment.drill.has(club_id=club_id)
    )
