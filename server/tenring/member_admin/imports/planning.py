"""Decides what an import would change, without writing."""

from collections import Counter
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, lazyload

from tenring.clubs.models import Group, GroupMember, Membership, MembershipStatus
from tenring.core.errors import InvalidInputError
from tenring.core.tables import CellError, Table
from tenring.extensions import db
from tenring.member_admin.imports.matching import Identity, match_identities
from tenring.member_admin.imports.parsing import MemberRecord
from tenring.member_admin.people import build_is_managed_condition, require_assignable_roles
from tenring.training.groups.schemas import MAX_GROUP_SIZE

MEMBERSHIP_FIELDS = ("member_since", "expires_on")
PROFILE_FIELDS = ("date_of_birth", "phone", "emergency_contact_name", "emergency_contact_phone")


class ImportAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"


@dataclass
class PlannedRow:
    record: MemberRecord
    # None for a new member.
    membership: Membership | None = None
    membership_changes: dict[str, object] = field(default_factory=dict)
    profile_changes: dict[str, object] = field(default_factory=dict)
    group_to_join: str | None = None

    @property
    def action(self) -> ImportAction:
        if self.membership is None:
            return ImportAction.CREATE
        has_changes = self.membership_changes or self.profile_changes or self.group_to_join
        return ImportAction.UPDATE if has_changes else ImportAction.UNCHANGED


def plan_import(club_id: UUID, table: Table, records: list[MemberRecord]) -> list[PlannedRow]:
    """An empty cell never clears a value, and an import never changes a member's roles."""
    identities = [Identity(item.name, item.date_of_birth, item.contact_email) for item in records]
    _check_duplicates(table, records, identities)
    members = _list_members(club_id)
    matches = match_identities(identities, [_get_identity(membership) for membership, _ in members])
    group_rows = _list_group_rows(club_id)

    plan = []
    for record, index in zip(records, matches, strict=True):
        if index is None:
            _check_roles(table, record)
            plan.append(PlannedRow(record, group_to_join=record.group_name))
        else:
            plan.append(_plan_update(record, *members[index], group_rows))
    _check_group_sizes(table, plan, group_rows)
    return plan


def _plan_update(
    record: MemberRecord,
    membership: Membership,
    is_managed: bool,
    group_rows: set[tuple[UUID, str]],
) -> PlannedRow:
    row = PlannedRow(record, membership, _list_changes(record, membership, *MEMBERSHIP_FIELDS))
    if is_managed:
        row.membership_changes |= _list_changes(record, membership, "contact_email")
        row.profile_changes = _list_changes(record, membership.user, *PROFILE_FIELDS)
    if record.group_name and (membership.user_id, record.group_name.casefold()) not in group_rows:
        row.group_to_join = record.group_name
    return row


def _list_changes(record: MemberRecord, entity: object, *names: str) -> dict[str, object]:
    values = {name: getattr(record, name) for name in names}
    return {
        name: value for name, value in values.items() if value not in (None, getattr(entity, name))
    }


def _list_members(club_id: UUID) -> list[tuple[Membership, bool]]:
    rows = db.session.execute(
        select(Membership, build_is_managed_condition())
        .join(Membership.user)
        .options(contains_eager(Membership.user), lazyload(Membership.club))
        .where(Membership.club_id == club_id, Membership.status != MembershipStatus.GUEST)
        .order_by(Membership.id)
    )
    return [(membership, is_managed) for membership, is_managed in rows]


def _list_group_rows(club_id: UUID) -> set[tuple[UUID, str]]:
    statement = select(GroupMember.user_id, Group.name).join(Group).where(Group.club_id == club_id)
    return {(user_id, name.casefold()) for user_id, name in db.session.execute(statement)}


def _get_identity(membership: Membership) -> Identity:
    person = membership.user
    # A sign-in address often differs from the one in the club's list, so it is not compared.
    return Identity(person.name, person.date_of_birth, membership.contact_email)


def _check_duplicates(
    table: Table, records: list[MemberRecord], identities: list[Identity]
) -> None:
    row_numbers_by_key: dict[object, int] = {}
    for record, identity in zip(records, identities, strict=True):
        first_row_number = row_numbers_by_key.setdefault(identity.key, record.row.number)
        if first_row_number != record.row.number:
            details = {"firstRow": first_row_number, "name": record.name}
            error = CellError("member_row_duplicate", f"repeats row={first_row_number}", details)
            table.add_error(record.row, None, error)


def _check_roles(table: Table, record: MemberRecord) -> None:
    try:
        require_assignable_roles(record.roles, has_login=False)
    except InvalidInputError as error:
        table.add_error(record.row, "roles", error)


def _check_group_sizes(
    table: Table, plan: list[PlannedRow], group_rows: set[tuple[UUID, str]]
) -> None:
    sizes = Counter(name for _, name in group_rows)
    for row in plan:
        if row.group_to_join is None:
            continue
        name = row.group_to_join.casefold()
        sizes[name] += 1
        if sizes[name] > MAX_GROUP_SIZE:
            message = f"group has more than {MAX_GROUP_SIZE} members"
            table.add_error(
                row.record.row,
                "group",
                CellError("member_group_full", message, {"max": MAX_GROUP_SIZE}),
            )
