"""Parsers for `Table.parse_cell`. Each takes the text of a non-empty cell."""

import re
from decimal import Decimal

from marshmallow import ValidationError

from tenring.core.schemas import MAX_NAME_LENGTH, EmailAddress
from tenring.core.tables.errors import CellError

DECIMAL_NUMBER = re.compile(r"[+-]?(\d{1,9}(\.\d{0,18})?|\.\d{1,18})", re.ASCII)
EMAIL_FIELD = EmailAddress()


def parse_text(text: str, max_length: int = MAX_NAME_LENGTH) -> str:
    if len(text) > max_length:
        raise CellError(
            "cell_too_long", f"length={len(text)} exceeds {max_length}", {"max": max_length}
        )
    return text


def parse_decimal(text: str) -> Decimal:
    """Accept a decimal comma or point. No imported value needs a thousands separator."""
    normalized_text = text.replace(",", ".").replace("\N{MINUS SIGN}", "-")
    if not DECIMAL_NUMBER.fullmatch(normalized_text):
        raise CellError("cell_not_number", "value is not a decimal number")
    return Decimal(normalized_text)


def parse_integer(text: str) -> int:
    number = parse_decimal(text)
    if number != int(number):
        raise CellError("cell_not_integer", f"value={number} is not an integer")
    return int(number)


def parse_email(text: str) -> str:
    try:
        return EMAIL_FIELD.deserialize(text)
    except ValidationError:
        raise CellError("cell_not_email", "value is not an email address") from None
