"""The table reader of every import, for CSV and XLSX files.

`read_rows` decodes the file. `find_table` locates its header, and `build_positional_table` serves
formats without one. `Table.parse_cell` collects the row errors that `ImportResultSchema` reports.
"""

from tenring.core.tables.cells import parse_decimal, parse_email, parse_integer, parse_text
from tenring.core.tables.dates import DateOrder, infer_date_order, parse_date
from tenring.core.tables.errors import CellError, ImportResultSchema, RowError, RowErrorSchema
from tenring.core.tables.headers import find_table, list_translations, normalize_label
from tenring.core.tables.rows import Row, read_rows
from tenring.core.tables.table import Table, build_positional_table

__all__ = [
    "CellError",
    "DateOrder",
    "ImportResultSchema",
    "Row",
    "RowError",
    "RowErrorSchema",
    "Table",
    "build_positional_table",
    "find_table",
    "infer_date_order",
    "list_translations",
    "normalize_label",
    "parse_date",
    "parse_decimal",
    "parse_email",
    "parse_integer",
    "parse_text",
    "read_rows",
]
