from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import Any, TypeVar

from openpyxl.utils import get_column_letter

from tenring.core.errors import InvalidInputError
from tenring.core.tables.errors import CellError, ImportResultSchema, RowError
from tenring.core.tables.rows import Row, require_row_limit

MAX_REPORTED_ERROR_COUNT = 100
MAX_REPORTED_VALUE_LENGTH = 60

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class Column:
    index: int
    # The header as the file spells it, or the column letter.
    label: str


@dataclass
class Table:
    """Data rows, the columns that were found by key, and the errors collected so far."""

    rows: list[Row]
    columns: dict[str, Column]
    ignored_columns: list[str] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)

    def get_text(self, row: Row, key: str) -> str:
        """Return an empty string when the file has no column for `key`."""
        column = self.columns.get(key)
        return row.get_cell(column.index) if column else ""

    def parse_cell(
        self, row: Row, key: str, parser: Callable[[str], ValueT], *, is_required: bool = False
    ) -> ValueT | None:
        """Return None for an empty cell, and after recording an `InvalidInputError` of `parser`."""
        text = self.get_text(row, key)
        if not text:
            if is_required:
                self.add_error(row, key, CellError("cell_required", f"{key} is empty"))
            return None
        try:
            return parser(text)
        except InvalidInputError as error:
            self.add_error(row, key, error)
            return None

    def add_error(self, row: Row, key: str | None, error: InvalidInputError) -> None:
        """Record an error of one cell, or of the whole row when `key` is None."""
        column = self.columns.get(key) if key else None
        self.errors.append(
            RowError(
                row=row.number,
                column=column.label if column else None,
                value=row.get_cell(column.index)[:MAX_REPORTED_VALUE_LENGTH] if column else "",
                code=error.code,
                message=error.message,
                details=error.details,
            )
        )

    def summarize_rows(self) -> dict[str, Any]:
        """Return the values of `ImportResultSchema`."""
        return {
            "row_count": len(self.rows),
            "error_count": len(self.errors),
            "errors": sorted(self.errors, key=lambda error: error.row)[:MAX_REPORTED_ERROR_COUNT],
            "ignored_columns": self.ignored_columns,
        }

    def require_no_errors(self) -> None:
        """Call before the first write, so that an import is all or nothing."""
        if self.errors:
            raise InvalidInputError(
                "import_has_errors",
                f"nothing was imported: error_count={len(self.errors)}",
                ImportResultSchema().dump(self.summarize_rows()),
            )


def build_positional_table(rows: list[Row], indexes_by_key: Mapping[str, int]) -> Table:
    """Return the table of a format without a header, from zero-based column indexes."""
    require_row_limit(len(rows))
    return Table(
        rows,
        {key: Column(index, get_column_letter(index + 1)) for key, index in indexes_by_key.items()},
    )
