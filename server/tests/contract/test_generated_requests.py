"""Mixes generated values into valid requests, so that they reach the services with real ids."""

import os
from io import BytesIO

import pytest
from hypothesis import HealthCheck, Phase, given, note, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.access.rules import RULES
from tests.contract.valid_requests import RULES_WITH_INPUT, ValidRequest
from tests.support.openapi import find_operation

FUZZING_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZING_EXAMPLE_COUNT", "5")),
    derandomize=True,
    deadline=None,
    # Shrinking one failure takes about a minute, and the request is small already.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
JSON_RULES = [rule for rule in RULES_WITH_INPUT if not rule.file_content]
FILE_RULES = [rule for rule in RULES if rule.file_content]


def mix_fields(valid_fields, generated_fields, random):
    """Overwrite `valid_fields` with one, two or all of `generated_fields`."""
    items = list(generated_fields.items())
    item_count = min(random.choice([1, 2, len(items)]), len(items))
    return valid_fields | dict(random.sample(items, item_count))


def build_overrides(request, case, random):
    overrides = {"query_string": mix_fields(request.query, case.query or {}, random)}
    if isinstance(case.body, dict):
        overrides["json"] = mix_fields(request.body, case.body, random)
    elif isinstance(case.body, bytes):
        overrides |= {"json": None, "data": case.body, "content_type": "application/json"}
    elif request.body is not None:
        overrides["json"] = case.body
    return overrides


def check_response(rule, response):
    assert response.status_code < 500
    find_operation(rule).validate_response(response)


@pytest.mark.parametrize("rule", JSON_RULES, ids=str)
@FUZZING_SETTINGS
@given(
    data=st.data(), mode=st.sampled_from(GenerationMode), random=st.randoms(use_true_random=True)
)
def test_generated_values_get_documented_response(sandbox, rule, data, mode, random):
    request = ValidRequest(sandbox, rule)
    overrides = build_overrides(request, data.draw(find_operation(rule).as_strategy(mode)), random)
    note(overrides)

    response = request.send_variant(**overrides)

    check_response(rule, response)


@pytest.mark.parametrize("rule", FILE_RULES, ids=str)
@FUZZING_SETTINGS
@given(insertion=st.binary() | st.text().map(str.encode), index=st.integers(0, 40))
def test_corrupted_file_gets_documented_response(sandbox, rule, insertion, index):
    content = rule.file_content[:index] + insertion + rule.file_content[index:]

    response = ValidRequest(sandbox, rule).send_variant(data={"file": (BytesIO(content), "file")})

    check_response(rule, response)
