from collections import Counter
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert, select

from tenring.clubs.models import Club, Group, GroupMember, Membership, Role
from tenring.clubs.service import queue_membership_changed
from tenring.core.models import Base
from tenring.core.queries import assign_values, lock_entity
from tenring.core.tables import DateOrder
from tenring.extensions import db
from tenring.member_admin.imports.parsing import MemberRecord, parse_records, read_member_table
from tenring.member_admin.imports.planning import ImportAction, PlannedRow, plan_import
from tenring.member_admin.people import revoke_invitations
from tenring.users.models import User

PREVIEW_ROW_COUNT = 20


def import_members(
    actor: Membership, content: bytes, *, dry_run: bool, date_order: DateOrder | None
) -> dict[str, Any]:
    table = read_member_table(content)
    records = parse_records(table, actor.club.today, date_order)
    # Two simultaneous imports of one file would both find every row to be new.
    lock_entity(Club, actor.club_id)
    plan = plan_import(actor.club_id, table, records)
    if not dry_run:
        table.require_no_errors()
        _apply_plan(actor, plan)
    return {**table.summarize_rows(), **_summarize_plan(plan)}


def _summarize_plan(plan: list[PlannedRow]) -> dict[str, Any]:
    counts = Counter(row.action for row in plan)
    changed_rows = [row for row in plan if row.action is not ImportAction.UNCHANGED]
    return {
        "created_count": counts[ImportAction.CREATE],
        "updated_count": counts[ImportAction.UPDATE],
        "unchanged_count": counts[ImportAction.UNCHANGED],
        "without_birth_date_count": sum(
            row.membership is None and row.record.date_of_birth is None for row in plan
        ),
        "preview": [
            {**vars(row.record), "row": row.record.row.number, "action": row.action}
            for row in changed_rows[:PREVIEW_ROW_COUNT]
        ],
    }


def _apply_plan(actor: Membership, plan: list[PlannedRow]) -> None:
    rows_by_user_id = {row.membership.user_id if row.membership else uuid4(): row for row in plan}
    _insert_members(
        actor,
        {user_id: row.record for user_id, row in rows_by_user_id.items() if not row.membership},
    )
    _update_members(actor.club_id, plan)
    _add_to_groups(
        actor.club_id,
        {
            user_id: row.group_to_join
            for user_id, row in rows_by_user_id.items()
            if row.group_to_join
        },
    )


def _insert_members(actor: Membership, records_by_user_id: dict[UUID, MemberRecord]) -> None:
    people = [
        {
            "id": user_id,
            "name": record.name,
            "locale": actor.user.locale,
            "date_of_birth": record.date_of_birth,
            "phone": record.phone or "",
            "emergency_contact_name": record.emergency_contact_name or "",
            "emergency_contact_phone": record.emergency_contact_phone or "",
        }
        for user_id, record in records_by_user_id.items()
    ]
    memberships = [
        {
            "club_id": actor.club_id,
            "user_id": user_id,
            "roles": record.roles or [Role.ATHLETE],
            "contact_email": record.contact_email,
            "member_since": record.member_since or actor.club.today,
            "expires_on": record.expires_on,
        }
        for user_id, record in records_by_user_id.items()
    ]
    _insert_rows(User, people)
    _insert_rows(Membership, memberships)


def _update_members(club_id: UUID, plan: list[PlannedRow]) -> None:
    updates = [(row.membership, row) for row in plan if row.membership]
    for membership, row in updates:
        assign_values(membership, row.membership_changes)
        assign_values(membership.user, row.profile_changes)
    revoke_invitations(
        [membership.id for membership, row in updates if "contact_email" in row.membership_changes]
    )
    queue_membership_changed(
        club_id, [membership.user_id for membership, row in updates if row.membership_changes]
    )


def _add_to_groups(club_id: UUID, group_names_by_user_id: dict[UUID, str]) -> None:
    """A name that matches no group of the club creates one, without a coach."""
    groups = db.session.scalars(select(Group).where(Group.club_id == club_id))
    groups_by_name = {group.name.casefold(): group for group in groups}
    for name in group_names_by_user_id.values():
        if name.casefold() not in groups_by_name:
            groups_by_name[name.casefold()] = Group(club_id=club_id, name=name)
    db.session.add_all(groups_by_name.values())
    db.session.flush()
    group_rows = [
        {"group_id": groups_by_name[name.casefold()].id, "user_id": user_id}
        for user_id, name in group_names_by_user_id.items()
    ]
    _insert_rows(GroupMember, group_rows)


def _insert_rows(model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    if rows:
        # Without `render_nulls`, each change in the set of null columns starts a new statement.
        db.session.execute(insert(model).execution_options(render_nulls=True), rows)
