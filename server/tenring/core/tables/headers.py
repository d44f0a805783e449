"""Locates the header row and maps its labels to column keys."""

import unicodedata
from collections.abc import Iterable, Mapping, Sequence

from tenring.core.errors import InvalidInputError
from tenring.core.i18n import Locale, load_catalog
from tenring.core.tables.errors import CellError
from tenring.core.tables.rows import MAX_LEADING_ROW_COUNT, Row, require_row_limit
from tenring.core.tables.table import Column, Table


def normalize_label(label: str) -> str:
    """Remove case, accents, spacing and punctuation: "Série_1" becomes "serie1"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", label).casefold()))


def list_translations(catalog_key: str) -> list[str]:
    """Return a catalog entry in every app language, for use as header aliases."""
    return [load_catalog(locale)[catalog_key] for locale in Locale]


def find_table(
    rows: list[Row], aliases_by_key: Mapping[str, Iterable[str]], required_keys: Sequence[str]
) -> Table:
    """Return the rows under the header, which has a column for at least one of `required_keys`.

    A label matches its key or an alias after `normalize_label`. The header is the leading row with
    the most matches, so title rows are skipped.
    """
    keys_by_label = {
        normalize_label(alias) or alias: key
        for key, aliases in aliases_by_key.items()
        for alias in (key, *aliases)
    }

    def list_keys(row: Row) -> list[str | None]:
        return [keys_by_label.get(normalize_label(cell) or cell) for cell in row.cells]

    candidates = [
        row for row in rows[:MAX_LEADING_ROW_COUNT] if set(list_keys(row)) & set(required_keys)
    ]
    if not candidates:
        raise InvalidInputError(
            "table_header_not_found", f"no header row has one of columns={', '.join(required_keys)}"
        )
    header = max(candidates, key=lambda row: len(set(list_keys(row)) - {None}))
    table = Table(_list_data_rows(rows, header), columns={})
    _assign_columns(table, header, list_keys(header))
    _check_row_widths(table, len(header.cells))
    return table


def _list_data_rows(rows: list[Row], header: Row) -> list[Row]:
    # A printed list repeats its header on each page.
    data_rows = [row for row in rows if row.number > header.number and row.cells != header.cells]
    if not data_rows:
        raise InvalidInputError("table_empty", f"no rows follow the header in row {header.number}")
    require_row_limit(len(data_rows))
    return data_rows


def _assign_columns(table: Table, header: Row, keys: list[str | None]) -> None:
    for index, (label, key) in enumerate(zip(header.cells, keys, strict=True)):
        if key in table.columns:
            first_label = table.columns[key].label
            raise InvalidInputError(
                "table_duplicate_column",
                f"headers {first_label!r} and {label!r} both name column={key}",
                {"firstColumn": first_label, "secondColumn": label},
            )
        if key:
            table.columns[key] = Column(index, label)
        elif label:
            table.ignored_columns.append(label)


def _check_row_widths(table: Table, column_count: int) -> None:
    """An unquoted delimiter inside a value shifts every later cell into the wrong column."""
    for row in table.rows:
        if any(row.cells[column_count:]):
            message = f"row has {len(row.cells)} cells, but the header has {column_count}"
            table.add_error(row, None, CellError("row_too_wide", message))
