import csv
import io
from collections.abc import Iterable, Sequence

from flask import Response, send_file

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    """Return UTF-8 with a BOM. Pass numbers as numbers: only `str` cells are escaped."""
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(map(_escape_cell, header))
    writer.writerows(map(_escape_cell, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")


def send_csv(file_name: str, header: Sequence[str], rows: Iterable[Sequence[object]]) -> Response:
    content = io.BytesIO(encode_csv(header, rows))
    return send_file(content, mimetype="text/csv", as_attachment=True, download_name=file_name)


def _escape_cell(value: object) -> object:
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
