import pytest

from tests.auth.factories import PASSWORD_HASH, AccountFactory, sign_in, sign_up

MAX_FAILURE_COUNT = 10


def exhaust_sign_in_attempts(client, email):
    for _ in range(MAX_FAILURE_COUNT):
        assert sign_in(client, email, "wrong password").status_code == 401


def test_ten_failures_block_sign_in_for_any_spelling_of_email(client):
    user = AccountFactory()
    exhaust_sign_in_attempts(client, user.email)

    response = sign_in(client, f" {user.email.upper()}")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_failures_do_not_block_another_account_on_same_address(client):
    exhaust_sign_in_attempts(client, AccountFactory().email)

    assert sign_in(client, AccountFactory().email).status_code == 200


def test_failures_do_not_block_owner_on_another_address(client):
    user = AccountFactory()
    exhaust_sign_in_attempts(client, user.email)

    response = sign_in(client, user.email, environ_base={"REMOTE_ADDR": "192.0.2.1"})

    assert response.status_code == 200


def test_successful_sign_ins_are_not_counted(client):
    user = AccountFactory()

    responses = [sign_in(client, user.email) for _ in range(MAX_FAILURE_COUNT + 1)]

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize("body", [[1], "text", {"email": 5}, {"email": "\ud800@example.org"}])
def test_sign_in_with_malformed_body_returns_422(client, body):
    assert client.post("/auth/login", json=body).status_code == 422


def test_100_people_sign_up_from_one_address(client, monkeypatch):
    monkeypatch.setattr("tenring.auth.service.hash_password", lambda _: PASSWORD_HASH)

    responses = [sign_up(client, email=f"member{index}@example.org") for index in range(100)]

    assert {response.status_code for response in responses} == {201}


def test_sign_up_is_refused_beyond_configured_limit(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "SIGN_UP_RATE_LIMIT", "1 per hour")
    sign_up(client)

    assert sign_up(client, email="second@example.org").status_code == 429


def test_fourth_reset_request_for_one_email_is_refused(client):
    body = {"email": AccountFactory().email}

    responses = [client.post("/auth/password-reset-requests", json=body) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


def test_ten_wrong_current_passwords_block_password_change(client):
    user = AccountFactory()
    body = {"password": "wrong password", "newPassword": "battery staple"}

    responses = [
        client.put("/auth/password", json=body, user=user) for _ in range(MAX_FAILURE_COUNT + 1)
    ]

    assert [response.status_code for response in responses[-2:]] == [422, 429]
