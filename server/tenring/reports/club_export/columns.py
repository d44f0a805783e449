"""What the statements of the export share. `write_archive` binds their two parameters."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Numeric,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    select,
)
from sqlalchemy.orm import aliased

from tenring.users.models import User

StatementsByFileName = dict[str, Select[*tuple[Any, ...]]]

CLUB_ID = bindparam("club_id", type_=Uuid)
FORMER_ATHLETE = bindparam("former_athlete", type_=Text)


def build_name_column(
    user_id: SQLColumnExpression[UUID | None], label: str = "name"
) -> ColumnElement[Any]:
    person = aliased(User)
    name = func.coalesce(func.nullif(person.name, ""), FORMER_ATHLETE)
    return select(name).where(person.id == user_id).correlate_except(person).label(label)


def build_points_column(tenths: SQLColumnExpression[Any], label: str) -> ColumnElement[Any]:
    return func.round(cast(tenths, Numeric) / 10, 1).label(label)
