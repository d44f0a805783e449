"""Reads `openapi.json`, the file from which the app's client is generated."""

import json
import re
from functools import cache
from pathlib import Path

import schemathesis

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
# Matches `{club_id}` in the document and `$club` in the access table.
PATH_VARIABLE = re.compile(r"\{\w+\}|\$\w+")
PATHS_BY_PATTERN = {PATH_VARIABLE.sub("*", path): path for path in DOCUMENT["paths"]}


def find_operation(rule):
    """Return the Schemathesis operation of an access rule, or None for a browser route."""
    path = PATHS_BY_PATTERN.get(PATH_VARIABLE.sub("*", rule.path))
    return _load_schema()[path][rule.method] if path else None


def list_inputs(operation):
    """Return `(keys, schema)` for each query parameter and each JSON value at any depth.

    `keys` starts with "query" or "body" and continues with property names and list indexes.
    """
    definition = operation.definition.raw
    inputs = []
    for parameter in definition.get("parameters", []):
        inputs += _walk_schema((parameter["in"], parameter["name"]), parameter["schema"])
    if content := definition.get("requestBody", {}).get("content", {}).get("application/json"):
        inputs += _walk_schema(("body",), content["schema"])
    return inputs


@cache
def _load_schema():
    return schemathesis.openapi.from_dict(DOCUMENT)


def _walk_schema(keys, schema):
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    yield keys, schema
    for name, property_schema in schema.get("properties", {}).items():
        yield from _walk_schema((*keys, name), property_schema)
    if "items" in schema:
        yield from _walk_schema((*keys, 0), schema["items"])
