"""Keyset pagination: a page costs the same at any depth, and inserts do not shift it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from marshmallow import fields
from sqlalchemy import Select, SQLColumnExpression, Text, cast, literal, tuple_

from tenring.core.errors import InvalidInputError
from tenring.core.schemas import BaseSchema, BoundedInteger
from tenring.core.schemas import Text as TextField
from tenring.extensions import db

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100


class PageQuerySchema(BaseSchema):
    cursor = TextField(2000, load_default=None)
    limit = BoundedInteger(1, MAX_PAGE_SIZE, strict=False, load_default=DEFAULT_PAGE_SIZE)


class PageSchema(BaseSchema):
    """Subclasses add `items`."""

    next_cursor = fields.String(required=True, allow_none=True)


@dataclass
class Page:
    items: list[Any]
    next_cursor: str | None


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: Sequence[SQLColumnExpression[Any]],
    *,
    cursor: str | None,
    limit: int,
    descending: bool = False,
) -> Page:
    """Return one page of entities, or of rows when `statement` selects several columns.

    `sort_columns` must be non-null and unique together, so the last one is usually the id.
    """
    sort_key = tuple_(*sort_columns)
    columns = list(sort_key.clauses)
    serializer = URLSafeSerializer(current_app.config["SECRET_KEY"], salt=str(sort_key))
    is_single_column = len(statement.column_descriptions) == 1

    if cursor:
        try:
            values = serializer.loads(cursor)
        except BadData:
            raise InvalidInputError("bad_request", "cursor was not issued for this list") from None
        pairs = zip(values, columns, strict=True)
        boundary = tuple_(*(cast(literal(value, Text), column.type) for value, column in pairs))
        statement = statement.where(sort_key < boundary if descending else sort_key > boundary)

    rows = db.session.execute(
        statement.add_columns(*(cast(column, Text).label(None) for column in columns))
        .order_by(*(column.desc() if descending else column for column in columns))
        .limit(limit + 1)
    ).all()
    has_next_page = len(rows) > limit
    return Page(
        items=[row[0] if is_single_column else row for row in rows[:limit]],
        next_cursor=serializer.dumps(rows[limit - 1][-len(columns) :]) if has_next_page else None,
    )
