"""Replaces one id of an otherwise allowed request with its counterpart from another club."""

import pytest

from tests.access.rules import RULES

# A secret authorizes whoever presents it, and a new id belongs to no club.
UNSCOPED_PLACEHOLDERS = {
    "code_verifier",
    "entry_token",
    "invite_code",
    "new_id",
    "own_email",
    "own_refresh_token",
    "profile_token",
    "public_token",
    "reset_token",
    "sign_in_code",
    "signed_export_path",
    "signed_upload_path",
}
STRICT_CASES = [
    (rule, placeholder)
    for rule in RULES
    for placeholder in rule.list_placeholders()
    if placeholder not in {*UNSCOPED_PLACEHOLDERS, *rule.lenient_placeholders}
]
LENIENT_CASES = [(rule, placeholder) for rule in RULES for placeholder in rule.lenient_placeholders]


@pytest.mark.parametrize(("rule", "placeholder"), STRICT_CASES, ids=str)
def test_foreign_id_is_refused(sandbox, rule, placeholder):
    foreign_id = sandbox.foreign_values_by_caller[rule.first_caller][placeholder]

    response = sandbox.send_rule(rule, rule.first_caller, **{placeholder: foreign_id})

    assert response.status_code in (403, 404, 409, 422)


@pytest.mark.parametrize(("rule", "placeholder"), LENIENT_CASES, ids=str)
def test_foreign_id_is_skipped_by_lenient_route(sandbox, rule, placeholder):
    foreign_id = sandbox.foreign_values_by_caller[rule.first_caller][placeholder]

    response = sandbox.send_rule(rule, rule.first_caller, **{placeholder: foreign_id})

    assert response.status_code in (200, 204)
    assert foreign_id not in response.text
