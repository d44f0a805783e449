import pytest
import time_machine
from sqlalchemy import select

from tenring.users.models import User
from tests.auth.factories import AccountFactory, is_token_accepted, sign_in, sign_up
from tests.support.factories import UserFactory


def test_sign_up_starts_session(client):
    response = sign_up(client, locale="fr")

    assert response.status_code == 201
    assert response.json["user"]["locale"] == "fr"
    assert is_token_accepted(client, response.json["accessToken"])


def test_sign_up_stores_scrypt_hash(client, database):
    sign_up(client)

    assert database.scalar(select(User.password_hash)).startswith("scrypt:")


def test_sign_up_returns_409_for_taken_email_in_another_case(client):
    UserFactory(email="elena@example.org")

    response = sign_up(client, email=" Elena@Example.ORG ")

    assert response.status_code == 409
    assert response.json["code"] == "email_taken"


@pytest.mark.parametrize(
    ("date_of_birth", "expected_status"),
    [("2014-03-01", 201), ("2014-03-02", 422), ("2030-01-01", 422)],
)
@time_machine.travel("2027-03-01T12:00Z")
def test_sign_up_requires_age_of_13(client, date_of_birth, expected_status):
    assert sign_up(client, dateOfBirth=date_of_birth).status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [("email", "elena"), ("password", "short"), ("password", "x" * 201), ("locale", "xx")],
)
def test_sign_up_names_invalid_field(client, field, value):
    response = sign_up(client, **{field: value})

    assert list(response.json["details"]["fields"]) == [field]


def test_sign_in_ignores_case_and_spaces_of_email(client):
    user = AccountFactory()

    response = sign_in(client, f" {user.email.upper()} ")

    assert response.json["user"]["id"] == str(user.id)


def test_wrong_password_and_unknown_email_get_same_response(client):
    wrong_password_response = sign_in(client, AccountFactory().email, "wrong password")
    unknown_email_response = sign_in(client, "nobody@example.org")

    assert wrong_password_response.status_code == 401
    assert wrong_password_response.json == unknown_email_response.json


def test_account_without_password_cannot_sign_in_with_one(client):
    user = UserFactory(password_hash=None)

    assert sign_in(client, user.email).json["code"] == "invalid_credentials"
