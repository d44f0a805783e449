"""Text that the server shows to people: mail, notifications, public pages and CSV headers."""

import json
from datetime import date, datetime
from enum import StrEnum
from functools import cache
from pathlib import Path

from babel.dates import format_date, format_time
from babel.numbers import format_currency
from flask import request

from tenring.core.money import Money

CATALOG_DIRECTORY = Path(__file__).parent.parent / "locales"


class Locale(StrEnum):
    ENGLISH = "en"
    GERMAN = "de"
    FRENCH = "fr"
    SPANISH = "es"


def get_request_locale(default: Locale = Locale.ENGLISH) -> Locale:
    return Locale(request.accept_languages.best_match(list(Locale), default=default))


def translate_text(key: str, locale: Locale, **parameters: object) -> str:
    """Fill the `{placeholders}` of a catalog entry. A `datetime` is shown in its own time zone."""
    values = {name: _format_value(value, locale) for name, value in parameters.items()}
    return load_catalog(locale)[key].format_map(values)


@cache
def load_catalog(locale: Locale) -> dict[str, str]:
    """Merge `locales/<locale>/<feature>.json` into one mapping with `<feature>.<key>` keys."""
    return {
        f"{path.stem}.{key}": text
        for path in (CATALOG_DIRECTORY / locale).glob("*.json")
        for key, text in json.loads(path.read_bytes()).items()
    }


def _format_value(value: object, locale: Locale) -> object:
    if isinstance(value, datetime):
        return f"{format_date(value, locale=locale)}, {format_time(value, 'short', locale=locale)}"
    if isinstance(value, date):
        return format_date(value, locale=locale)
    if isinstance(value, Money):
        return format_currency(value.to_decimal(), value.currency, locale=locale)
    return value
