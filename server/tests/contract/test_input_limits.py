from tests.contract.valid_requests import RULES_WITH_INPUT
from tests.support.openapi import find_operation, list_inputs

BOUNDED_FORMATS = ("date", "date-time", "uuid")
LIMIT_KEYWORDS_BY_TYPE = {
    "array": {"maxItems"},
    "boolean": set(),
    "integer": {"minimum", "maximum"},
    "number": {"minimum", "maximum"},
    "object": {"properties"},
    "string": {"maxLength"},
}


def has_limit(schema):
    if "enum" in schema or "pattern" in schema or schema.get("format") in BOUNDED_FORMATS:
        return True
    return LIMIT_KEYWORDS_BY_TYPE[schema["type"]] <= schema.keys()


def test_every_input_has_a_stated_limit():
    unlimited_inputs = {
        (rule.path, *keys)
        for rule in RULES_WITH_INPUT
        for keys, schema in list_inputs(find_operation(rule))
        if not has_limit(schema)
    }

    assert unlimited_inputs == set()
