"""Reads the rows of a member spreadsheet."""

import re
from dataclasses import dataclass
from datetime import date
from functools import cache, partial

from tenring.clubs.models import Role
from tenring.core.tables import (
    CellError,
    DateOrder,
    Row,
    Table,
    find_table,
    infer_date_order,
    list_translations,
    normalize_label,
    parse_date,
    parse_email,
    parse_text,
    read_rows,
)
from tenring.member_admin.people import require_past_birth_date
from tenring.users.schemas import MAX_PHONE_LENGTH

TEMPLATE_COLUMN_KEYS = (
    "first_name",
    "last_name",
    "date_of_birth",
    "email",
    "phone",
    "emergency_contact_name",
    "emergency_contact_phone",
    "roles",
    "group",
    "member_since",
    "expires_on",
)
COLUMN_KEYS = ("name", *TEMPLATE_COLUMN_KEYS, "guardian_email", "mobile")
DATE_COLUMN_KEYS = ("date_of_birth", "member_since", "expires_on")
LIST_SEPARATOR = re.compile(r"[,;/+&|]")
TOTAL_ROW_NAME = re.compile(r"(grand )?(totals?|sum|summe|gesamt|anzahl)\b[\W\d]*", re.IGNORECASE)
# What people type into a cell that does not apply.
EMPTY_MARKERS = {"-", "–", "—", "n/a", "#n/a", "?"}


@dataclass(frozen=True)
class MemberRecord:
    """One row. None and an empty list stand for an empty cell."""

    row: Row
    name: str
    date_of_birth: date | None
    contact_email: str | None
    phone: str | None
    emergency_contact_name: str | None
    emergency_contact_phone: str | None
    roles: list[Role]
    group_name: str | None
    member_since: date | None
    expires_on: date | None


def read_member_table(content: bytes) -> Table:
    rows = [
        Row(row.number, ["" if cell.lower() in EMPTY_MARKERS else cell for cell in row.cells])
        for row in read_rows(content)
    ]
    aliases = {key: _list_aliases(f"column.{key}") for key in COLUMN_KEYS}
    return find_table(rows, aliases, required_keys=["name", "last_name"])


def parse_records(table: Table, today: date, date_order: DateOrder | None) -> list[MemberRecord]:
    """Return the valid rows. The errors of the others are in `table.errors`."""
    date_order = date_order or infer_date_order(
        table.get_text(row, key) for row in table.rows for key in DATE_COLUMN_KEYS
    )
    records = [_parse_record(table, row, today, date_order) for row in table.rows]
    invalid_row_numbers = {error.row for error in table.errors}
    return [record for record in records if record.row.number not in invalid_row_numbers]


def _parse_record(
    table: Table, row: Row, today: date, date_order: DateOrder | None
) -> MemberRecord:
    parse_ordered_date = partial(parse_date, date_order=date_order)

    def parse_birth_date(text: str) -> date:
        date_of_birth = parse_ordered_date(text)
        require_past_birth_date(date_of_birth, today)
        return date_of_birth

    return MemberRecord(
        row=row,
        name=_parse_name(table, row),
        date_of_birth=table.parse_cell(row, "date_of_birth", parse_birth_date),
        contact_email=table.parse_cell(row, "guardian_email", parse_email)
        or table.parse_cell(row, "email", parse_email),
        phone=table.parse_cell(row, "mobile", _parse_phone)
        or table.parse_cell(row, "phone", _parse_phone),
        emergency_contact_name=table.parse_cell(row, "emergency_contact_name", parse_text),
        emergency_contact_phone=table.parse_cell(row, "emergency_contact_phone", _parse_phone),
        roles=table.parse_cell(row, "roles", _parse_roles) or [],
        group_name=table.parse_cell(row, "group", parse_text),
        member_since=table.parse_cell(row, "member_since", parse_ordered_date),
        expires_on=table.parse_cell(row, "expires_on", parse_ordered_date),
    )


def _parse_name(table: Table, row: Row) -> str:
    """Beside a first name, "Name" and "Nom" hold the last name, unless they repeat the first."""
    first_name = table.get_text(row, "first_name")

    def parse_full_name(text: str) -> str:
        name = text if text.startswith(f"{first_name} ") else f"{first_name} {text}".strip()
        if TOTAL_ROW_NAME.fullmatch(name):
            raise CellError("member_row_is_total", "the row is a total, not a member")
        return parse_text(name)

    key = "last_name" if "last_name" in table.columns else "name"
    if "first_name" not in table.columns and key == "last_name":
        # "Name" or "Nombre" beside a last name holds the first name, or the full name.
        first_name = table.get_text(row, "name").removesuffix(f" {table.get_text(row, key)}")
    return table.parse_cell(row, key, parse_full_name, is_required=True) or ""


def _parse_phone(text: str) -> str:
    return parse_text(text, MAX_PHONE_LENGTH)


def _parse_roles(text: str) -> list[Role]:
    labels = [label for label in map(normalize_label, LIST_SEPARATOR.split(text)) if label]
    if not set(labels) <= _map_roles_by_label().keys():
        raise CellError("member_role_unknown", f"roles must be among {', '.join(Role)}")
    return list(dict.fromkeys(_map_roles_by_label()[label] for label in labels))


@cache
def _map_roles_by_label() -> dict[str, Role]:
    return {
        normalize_label(alias): role for role in Role for alias in _list_aliases(f"role.{role}")
    }


def _list_aliases(key: str) -> list[str]:
    """A catalog entry lists its spellings separated by commas, the preferred one first."""
    return [alias for text in list_translations(f"member_admin.{key}") for alias in text.split(",")]
