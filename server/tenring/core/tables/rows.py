"""Decodes a CSV or XLSX file to rows of text cells."""

import csv
import io
import unicodedata
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from zipfile import ZipFile

import openpyxl

from tenring.core.csv_export import FORMULA_PREFIXES
from tenring.core.errors import InvalidInputError

MAX_FILE_MEGABYTES = 5
MAX_ROW_COUNT = 50_000
# Title and header rows do not count towards `MAX_ROW_COUNT`.
MAX_LEADING_ROW_COUNT = 30
MAX_COLUMN_COUNT = 200
MAX_UNCOMPRESSED_BYTES = 80 * 1024 * 1024
MAX_SHEET_ROW_NUMBER = 1_048_576
ZIP_SIGNATURE = b"PK\x03\x04"
# In order of preference: a comma also occurs inside cells, as a decimal separator.
DELIMITERS = ("\t", ";", ",")
DELIMITER_SAMPLE_ROW_COUNT = 200


@dataclass(frozen=True, slots=True)
class Row:
    # Starts at 1 and counts empty rows, as a spreadsheet does.
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


def read_rows(content: bytes) -> list[Row]:
    """Return the non-empty rows, at least one. Cells are trimmed; XLSX dates become ISO 8601."""
    if len(content) > MAX_FILE_MEGABYTES * 1024 * 1024:
        raise InvalidInputError(
            "file_too_large",
            f"size_bytes={len(content)} exceeds {MAX_FILE_MEGABYTES} MB",
            {"maxMegabytes": MAX_FILE_MEGABYTES},
        )
    rows = _read_xlsx(content) if content.startswith(ZIP_SIGNATURE) else _read_csv(content)
    if not rows:
        raise InvalidInputError("table_empty", "file has no rows")
    return rows


def require_row_limit(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise InvalidInputError(
            "table_too_many_rows",
            f"file has more than {MAX_ROW_COUNT} rows",
            {"max": MAX_ROW_COUNT},
        )


def _read_csv(content: bytes) -> list[Row]:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidInputError(
            "table_not_utf8", f"byte {error.start} is not UTF-8; save the file as CSV UTF-8 or XLSX"
        ) from None
    if "\x00" in text:
        raise InvalidInputError(
            "table_not_utf8", "file contains NUL characters; save it as CSV UTF-8 or XLSX"
        )
    try:
        delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(text, candidate))
        return _collect_rows(_split_csv(text, delimiter, strict=True))
    except csv.Error as error:
        raise InvalidInputError("table_invalid_quotes", f"invalid CSV quoting: {error}") from None


def _split_csv(text: str, delimiter: str, *, strict: bool = False) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline="")
    return csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)


def _score_delimiter(text: str, delimiter: str) -> int:
    """Count the rows that `delimiter` splits, and again those with the most common width.

    `csv.Sniffer` fails on title rows and takes decimal commas for delimiters.
    """
    sample = islice(_split_csv(text, delimiter), DELIMITER_SAMPLE_ROW_COUNT)
    row_counts_by_width = Counter(len(cells) for cells in sample if len(cells) > 1)
    return row_counts_by_width.total() + max(row_counts_by_width.values(), default=0)


def _read_xlsx(content: bytes) -> list[Row]:
    rows = _collect_rows(_iterate_first_sheet(content))
    width = max((len(row.cells) for row in rows), default=0)
    return [Row(row.number, row.cells + [""] * (width - len(row.cells))) for row in rows]


def _iterate_first_sheet(content: bytes) -> Iterator[list[str]]:
    try:
        size_bytes = sum(entry.file_size for entry in ZipFile(io.BytesIO(content)).infolist())
        if size_bytes > MAX_UNCOMPRESSED_BYTES:
            raise ValueError(f"uncompressed size_bytes={size_bytes} is too large")
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        sheet = next(sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible")
        # Some writers declare a wrong range, which would truncate the rows.
        sheet.reset_dimensions()
        for values in islice(sheet.iter_rows(values_only=True), MAX_SHEET_ROW_NUMBER):
            yield [_format_xlsx_value(value) for value in values[:MAX_COLUMN_COUNT]]
    # openpyxl has no common base class for the errors of a damaged file.
    except Exception as error:
        raise InvalidInputError("table_unreadable", f"invalid XLSX file: {error!r}") from None


def _format_xlsx_value(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float):
        # Spreadsheets show 15 significant digits; the rest is binary rounding error.
        return f"{value:.15g}"
    return str(value)


def _collect_rows(records: Iterable[Sequence[str]]) -> list[Row]:
    rows = []
    for number, record in enumerate(records, start=1):
        cells = [_normalize_cell(text) for text in record[:MAX_COLUMN_COUNT]]
        if any(cells):
            rows.append(Row(number, cells))
            require_row_limit(len(rows) - MAX_LEADING_ROW_COUNT)
    return rows


def _normalize_cell(text: str) -> str:
    """Collapse whitespace, and remove the apostrophe with which exports escape a formula."""
    if text.startswith("'") and text[1:].startswith(FORMULA_PREFIXES):
        text = text[1:]
    return unicodedata.normalize("NFC", " ".join(text.split()))
