"""Sets one field of a valid request at a time to a value at or past its limit."""

from typing import NamedTuple

import pytest

from tenring.core.schemas import MAX_YEAR, MIN_YEAR
from tests.access.rule import Rule
from tests.contract.valid_requests import RULES_WITH_INPUT, ValidRequest
from tests.support.openapi import find_operation, list_inputs

EMOJI = "\N{DIRECT HIT}"
# These must match a stored value or a syntax, so arbitrary text is refused.
STRUCTURED_TEXT_NAMES = {
    "code",
    "codeVerifier",
    "contactEmail",
    "currency",
    "cursor",
    "division",
    "email",
    "inviteCode",
    "password",
    "refreshToken",
    "streamUrl",
    "timezone",
    "token",
    "videoUrl",
}


class Field(NamedTuple):
    rule: Rule
    location: str
    name: str
    schema: dict

    def __str__(self):
        return f"{self.rule.method} {self.rule.path} {self.name}"


def list_fields():
    """List each query parameter and top-level body field once, with a rule that sets it if any."""
    fields = [
        Field(rule, *keys, schema)
        for rule in reversed(RULES_WITH_INPUT)
        for keys, schema in list_inputs(find_operation(rule))
        if len(keys) == 2
    ]
    fields.sort(key=lambda field: field.name in (field.rule.body or {}))
    return list({str(field): field for field in fields}.values())


def list_extreme_values(schema):
    if schema.get("format") == "date":
        return [f"{MIN_YEAR}-01-01", f"{MAX_YEAR}-12-31", "9999-12-31"]
    if schema.get("format") == "date-time":
        return [f"{MIN_YEAR}-01-01T00:00Z", f"{MAX_YEAR}-12-31T23:59Z", "0001-01-01T00:00+14:00"]
    return [schema[keyword] for keyword in ("minimum", "maximum") if keyword in schema]


def send_value(sandbox, field, value):
    request = ValidRequest(sandbox, field.rule)
    values = request.query if field.location == "query" else request.body
    values[field.name] = value
    return request.send_variant()


def list_refused_names(response):
    return list(response.json["details"]["fields"]) if response.status_code == 422 else []


FIELDS = list_fields()
TEXT_FIELDS = [field for field in FIELDS if "maxLength" in field.schema]
FREE_TEXT_FIELDS = [field for field in TEXT_FIELDS if field.name not in STRUCTURED_TEXT_NAMES]
NUMBER_FIELDS = [field for field in FIELDS if "maximum" in field.schema]
EXTREME_CASES = [(field, value) for field in FIELDS for value in list_extreme_values(field.schema)]


@pytest.mark.parametrize("field", TEXT_FIELDS, ids=str)
def test_nul_character_is_refused(sandbox, field):
    response = send_value(sandbox, field, "a\0b")

    assert list_refused_names(response) == [field.name]


@pytest.mark.parametrize("field", TEXT_FIELDS, ids=str)
def test_text_past_limit_is_refused(sandbox, field):
    response = send_value(sandbox, field, "a" * (field.schema["maxLength"] + 1))

    assert list_refused_names(response) == [field.name]


@pytest.mark.parametrize("field", FREE_TEXT_FIELDS, ids=str)
def test_emoji_up_to_limit_are_accepted(sandbox, field):
    response = send_value(sandbox, field, EMOJI * field.schema["maxLength"])

    assert response.status_code in (200, 201, 204)


@pytest.mark.parametrize("field", NUMBER_FIELDS, ids=str)
def test_number_past_limit_is_refused(sandbox, field):
    response = send_value(sandbox, field, field.schema["maximum"] + 1)

    assert list_refused_names(response) == [field.name]


@pytest.mark.parametrize(("field", "value"), EXTREME_CASES, ids=str)
def test_extreme_value_causes_no_server_error(sandbox, field, value):
    response = send_value(sandbox, field, value)

    assert response.status_code < 500
