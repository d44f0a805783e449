"""Parses calendar dates as spreadsheets write them, and never guesses an ambiguous one."""

import re
from collections.abc import Iterable
from datetime import date
from enum import StrEnum

from babel.dates import get_month_names

from tenring.core.i18n import Locale
from tenring.core.schemas import MAX_YEAR, MIN_YEAR
from tenring.core.tables.errors import CellError
from tenring.core.tables.headers import normalize_label

TIME_SUFFIX = re.compile(r"(T|,? )\d{1,2}:\d\d.*")
YEAR_FIRST_DATE = re.compile(r"(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})")
COMPACT_DATE = re.compile(r"(\d{4})(\d\d)(\d\d)")
DOTTED_DATE = re.compile(r"(\d{1,2})\. ?(\d{1,2})\. ?(\d{4})\.?")
UNORDERED_DATE = re.compile(r"(\d{1,2})[-/](\d{1,2})[-/](\d{4})")
SHORT_YEAR_DATE = re.compile(r"\d{1,2}[-/. ]\w{1,9}[-/. ]\d\d")
MONTH_NUMBERS_BY_NAME = {
    normalize_label(name): number
    for locale in Locale
    for names in (
        get_month_names("wide", locale=locale),
        get_month_names("abbreviated", locale=locale),
    )
    for number, name in names.items()
}


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that values such as 31/12/2009 prove, unless others contradict it."""
    matches = [match for text in texts if (match := UNORDERED_DATE.match(text))]
    is_day_first = any(int(match[1]) > 12 for match in matches)
    is_month_first = any(int(match[2]) > 12 for match in matches)
    if is_day_first == is_month_first:
        return None
    return DateOrder.DAY_FIRST if is_day_first else DateOrder.MONTH_FIRST


def parse_date(text: str, date_order: DateOrder | None = None) -> date:
    """`date_order` applies to 03/04/2009 and 03-04-2009; 03.04.2009 is always day first."""
    date_text = TIME_SUFFIX.sub("", text)
    if SHORT_YEAR_DATE.fullmatch(date_text):
        raise CellError("cell_short_year", "year has two digits; write it with four")
    try:
        year, month, day = _split_date(date_text, date_order)
        if not MIN_YEAR <= year <= MAX_YEAR:
            raise ValueError(f"year={year} must be between {MIN_YEAR} and {MAX_YEAR}")
        return date(year, month, day)
    except ValueError as error:
        raise CellError("cell_not_date", f"value is not a date: {error}") from None


def _split_date(text: str, date_order: DateOrder | None) -> tuple[int, int, int]:
    """Return the year, month and day."""
    if match := YEAR_FIRST_DATE.fullmatch(text) or COMPACT_DATE.fullmatch(text):
        return int(match[1]), int(match[2]), int(match[3])
    if match := DOTTED_DATE.fullmatch(text):
        return int(match[3]), int(match[2]), int(match[1])
    if match := UNORDERED_DATE.fullmatch(text):
        first, second, year = map(int, match.groups())
        date_order = date_order or infer_date_order([text])
        if date_order is None and first != second and max(first, second) <= 12:
            raise CellError("cell_ambiguous_date", "day and month are ambiguous; use YYYY-MM-DD")
        return (
            (year, first, second) if date_order is DateOrder.MONTH_FIRST else (year, second, first)
        )
    return _split_date_with_month_name(text)


def _split_date_with_month_name(text: str) -> tuple[int, int, int]:
    words = map(normalize_label, re.findall(r"[^\W\d]+", text))
    months = [MONTH_NUMBERS_BY_NAME[word] for word in words if word in MONTH_NUMBERS_BY_NAME]
    numbers = sorted(re.findall(r"\d+", text), key=len)
    if len(months) != 1 or len(numbers) != 2 or len(numbers[1]) != 4:
        raise ValueError("expected a day, a month and a four-digit year")
    return int(numbers[1]), months[0], int(numbers[0])
