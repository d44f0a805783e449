"""The base schema, and input fields whose limits are part of the OpenAPI file."""

import re
from collections.abc import Callable
from datetime import UTC, date, datetime
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate
from marshmallow.utils import get_value
from sqlalchemy import Row

MAX_NAME_LENGTH = 100
MAX_AMOUNT_CENTS = 100_000_000
MIN_YEAR = 1900
MAX_YEAR = 2200
# PostgreSQL text holds neither NUL nor an unpaired surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class BaseSchema(Schema):
    """snake_case in Python, camelCase in JSON."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = to_camel_case(field_obj.data_key or field_name)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        # `get_value` first tries `obj[attr]`, which costs an exception per field of a row.
        if "." not in attr and (type(obj) is Row or not hasattr(obj, "__getitem__")):
            return getattr(obj, attr, default)
        return get_value(obj, attr, default)


class Text(fields.String):
    """Trimmed user text. `min_length=0` accepts an empty string."""

    def __init__(
        self, max_length: int = MAX_NAME_LENGTH, min_length: int = 1, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.validators.append(validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        validate_storable_text(text)
        return text.strip()


class EmailAddress(Text):
    """A trimmed, lower-case email address."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(254, validate=validate.Email(), metadata={"format": "email"}, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, *args, **kwargs).lower()


class BoundedInteger(fields.Integer):
    """A JSON integer. Query parameters pass `strict=False`, because they arrive as strings."""

    def __init__(self, minimum: int, maximum: int, strict: bool = True, **kwargs: Any) -> None:
        super().__init__(strict=strict, validate=validate.Range(minimum, maximum), **kwargs)


class Cents(BoundedInteger):
    """An amount in the minor unit of the club's currency."""

    def __init__(self, minimum: int = 0, **kwargs: Any) -> None:
        super().__init__(minimum, MAX_AMOUNT_CENTS, **kwargs)


class CalendarDate(fields.Date):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(_validate_year)


class Instant(fields.AwareDateTime):
    """Accepts ISO 8601 with any offset and writes UTC."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(value, *args, **kwargs)
        _validate_year(instant)
        return instant.astimezone(UTC)

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return format_instant(value) if value else None


class BulkList(fields.List[Any]):
    """A list that `schema` loads and documents, and that `dump_item` dumps item by item.

    For thousands of small items, this is many times faster than dumping each field.
    """

    def __init__(
        self, schema: type[Schema], dump_item: Callable[[Any], dict[str, Any]], **kwargs: Any
    ) -> None:
        super().__init__(fields.Nested(schema), **kwargs)
        self._dump_item = dump_item

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        return list(map(self._dump_item, value))


def format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat().replace("+00:00", "Z")


def validate_storable_text(text: str) -> None:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValidationError("Must not contain NUL characters or unpaired surrogates.")


def _validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValidationError(f"year={value.year} must be between {MIN_YEAR} and {MAX_YEAR}.")
