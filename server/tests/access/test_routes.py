"""Sends every request of the access table as every caller."""

import pytest

from tests.access.callers import (
    ATHLETE,
    COACH,
    FOLLOWER,
    GUARDIAN,
    GUEST,
    MEMBERS,
    OFFICER,
    ORGANIZER,
    OUTSIDER,
    SELLER,
    Caller,
)
from tests.access.rules import RULES
from tests.support.openapi import find_operation

PERSONAL_DATA_READERS = ATHLETE | COACH | ORGANIZER
# The only callers to whom any response may show the value of each placeholder.
READERS_BY_PLACEHOLDER = {
    "birth_date": PERSONAL_DATA_READERS,
    "email": PERSONAL_DATA_READERS,
    "phone": PERSONAL_DATA_READERS,
    "emergency_phone": PERSONAL_DATA_READERS,
    "license_number": PERSONAL_DATA_READERS,
    "license_file": PERSONAL_DATA_READERS,
    "certification": PERSONAL_DATA_READERS,
    "signature": PERSONAL_DATA_READERS,
    "junior_birth_date": GUARDIAN | COACH | ORGANIZER,
    "practice_notes": ATHLETE | COACH | FOLLOWER,
    "message_body": ATHLETE | COACH,
    "booking": ATHLETE | ORGANIZER,
    "balance_cents": ATHLETE | ORGANIZER,
    "payment": ATHLETE | ORGANIZER,
    "entry_payment": ATHLETE | ORGANIZER,
    "guest_payment": GUEST | ORGANIZER,
    "order": ATHLETE | SELLER | ORGANIZER,
    "shipping_address": ATHLETE | SELLER | ORGANIZER,
    "logistics_item": OFFICER | ORGANIZER,
    "invite_code": ORGANIZER,
    "entry_token": ORGANIZER,
    "signed_export_path": ORGANIZER,
    "draft": ORGANIZER,
    "content_report": ORGANIZER,
    "other_tournament": MEMBERS,
    "running_tournament": MEMBERS,
    "finished_tournament": MEMBERS,
    "club_thread": MEMBERS,
    "product": MEMBERS,
    "peer": MEMBERS,
}


@pytest.fixture(scope="module", params=RULES, ids=str)
def rule(request):
    return request.param


@pytest.fixture(scope="module")
def responses(sandbox, rule):
    return {caller: sandbox.send_rule(rule, caller) for caller in Caller}


def list_expected_statuses(rule, caller):
    if caller in rule.allowed:
        return [200, 201, 202, 204]
    if caller is OUTSIDER:
        return [404]
    if caller in MEMBERS and not rule.is_hidden:
        return [403]
    return [403, 404]


def test_only_allowed_callers_succeed(rule, responses):
    unexpected_responses = {
        caller.name: (response.status_code, response.text)
        for caller, response in responses.items()
        if response.status_code not in list_expected_statuses(rule, caller)
    }

    assert unexpected_responses == {}


def test_private_values_reach_only_their_readers(sandbox, rule, responses):
    # An error message may repeat an id that the caller sent.
    placeholders = READERS_BY_PLACEHOLDER.keys() - rule.list_placeholders()

    leaks = [
        (caller.name, placeholder)
        for caller, response in responses.items()
        for placeholder in placeholders
        if caller not in READERS_BY_PLACEHOLDER[placeholder]
        and sandbox.values_by_caller[caller][placeholder] in response.text
    ]

    assert leaks == []


def test_responses_match_openapi_file(rule, responses):
    operation = find_operation(rule)

    for response in responses.values() if operation else ():
        operation.validate_response(response)


def test_every_route_has_a_rule(app, sandbox):
    routes = {
        (method, route.endpoint)
        for route in app.url_map.iter_rules()
        for method in route.methods - {"HEAD", "OPTIONS"}
    }

    covered_routes = {(rule.method, sandbox.find_endpoint(rule)) for rule in RULES}

    assert routes - covered_routes == set()
