from dataclasses import dataclass
from typing import Any

from marshmallow import fields

from tenring.core.errors import InvalidInputError
from tenring.core.schemas import BaseSchema


class CellError(InvalidInputError):
    """An invalid cell. The app's translation of `code` may interpolate the cell as `value`."""


@dataclass(frozen=True)
class RowError:
    row: int
    column: str | None
    value: str
    code: str
    message: str
    details: dict[str, Any]


class RowErrorSchema(BaseSchema):
    row = fields.Integer(required=True, metadata={"description": "As a spreadsheet numbers it."})
    column = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "The header or column letter; null for the whole row."},
    )
    value = fields.String(required=True)
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)


class ImportResultSchema(BaseSchema):
    """The keys of `Table.summarize_rows`. Subclasses add their own counts and preview."""

    row_count = fields.Integer(required=True)
    error_count = fields.Integer(required=True)
    errors = fields.List(fields.Nested(RowErrorSchema), required=True)
    ignored_columns = fields.List(fields.String(), required=True)
