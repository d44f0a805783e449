import csv
import io
from collections.abc import Iterable, Sequence
from typing import IO

from flask import Response, send_file

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def write_csv(file: IO[bytes], header: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    """Write UTF-8 with a BOM. Pass numbers as numbers: only `str` cells are escaped."""
    text_file = io.TextIOWrapper(file, encoding="utf-8-sig", newline="")
    writer = csv.writer(text_file)
    writer.writerow(map(_escape_cell, header))
    writer.writerows(map(_escape_cell, row) for row in rows)
    text_file.detach()


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    file = io.BytesIO()
    write_csv(file, header, rows)
    return file.getvalue()


def send_csv(file_name: str, header: Sequence[str], rows: Iterable[Sequence[object]]) -> Response:
    content = io.BytesIO(encode_csv(header, rows))
    return send_file(content, mimetype="text/csv", as_attachment=True, download_name=file_name)


def _escape_cell(value: object) -> object:
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
