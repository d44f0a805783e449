from collections import Counter
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from tenring.clubs.models import Club, Group, GroupMember, Membership, Role
from tenring.clubs.service import queue_membership_changed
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
    group_names_by_user_id = {}
    for row in plan:
        membership = row.membership or _add_member(actor, row.record)
        assign_values(membership, row.membership_changes)
        assign_values(membership.user, row.profile_changes)
        if row.group_to_join:
            group_names_by_user_id[membership.user.id] = row.group_to_join
    db.session.flush()
    _add_to_groups(actor.club_id, group_names_by_user_id)

    changes = [(row.membership, row.membership_changes) for row in plan if row.membership]
    revoke_invitations(
        [membership.id for membership, values in changes if "contact_email" in values]
    )
    queue_membership_changed(
        actor.club_id, [membership.user_id for membership, values in changes if values]
    )


def _add_member(actor: Membership, record: MemberRecord) -> Membership:
    person = User(
        id=uuid4(),
        name=record.name,
        locale=actor.user.locale,
        date_of_birth=record.date_of_birth,
        phone=record.phone or "",
        emergency_contact_name=record.emergency_contact_name or "",
        emergency_contact_phone=record.emergency_contact_phone or "",
    )
    membership = Membership(
        club_id=actor.club_id,
        user=person,
        roles=record.roles or [Role.ATHLETE],
        contact_email=record.contact_email,
        member_since=record.member_since or actor.club.today,
        expires_on=record.expires_on,
    )
    db.session.add(membership)
    return membership


def _add_to_groups(club_id: UUID, group_names_by_user_id: dict[UUID, str]) -> None:
    """A name that matches no group of the club creates one, without a coach."""
    groups = db.session.scalars(select(Group).where(Group.club_id == club_id))
    groups_by_name = {group.name.casefold(): group for group in groups}
    for name in group_names_by_user_id.values():
        if name.casefold() not in groups_by_name:
            groups_by_name[name.casefold()] = Group(club_id=club_id, name=name)
    db.session.add_all(groups_by_name.values())
    db.session.flush()
    db.session.add_all(
        GroupMember(group_id=groups_by_name[name.casefold()].id, user_id=user_id)
        for user_id, name in group_names_by_user_id.items()
    )
