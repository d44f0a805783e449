from datetime import timedelta

import pytest
from sqlalchemy import select

from tenring.auth.models import DeviceSession
from tenring.auth.tasks import purge_expired_credentials
from tests.auth.factories import is_token_accepted, start_session
from tests.support.factories import UserFactory


def refresh_session(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens.refresh_token})


def sign_out(client, tokens):
    return client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer ä", "Basic YTpi", "a=b"])
def test_malformed_authorization_returns_401(client, header):
    response = client.get("/users/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_access_token_expires_after_15_minutes(client, time_machine):
    tokens = start_session(UserFactory())

    time_machine.move_to(timedelta(minutes=16))

    assert not is_token_accepted(client, tokens.access_token)


def test_refresh_extends_session(client, time_machine):
    tokens = start_session(UserFactory())
    time_machine.move_to(timedelta(days=80))
    refresh_session(client, tokens)
    time_machine.shift(timedelta(days=80))

    response = refresh_session(client, tokens)

    assert is_token_accepted(client, response.json["accessToken"])


def test_idle_session_expires_after_90_days(client, time_machine):
    tokens = start_session(UserFactory())

    time_machine.move_to(timedelta(days=91))

    assert refresh_session(client, tokens).status_code == 401


def test_sign_out_revokes_both_tokens(client):
    tokens = start_session(UserFactory())

    sign_out(client, tokens)

    assert refresh_session(client, tokens).status_code == 401
    assert not is_token_accepted(client, tokens.access_token)


def test_sign_out_keeps_other_device_signed_in(client):
    user = UserFactory()
    other_tokens = start_session(user)

    sign_out(client, start_session(user))

    assert is_token_accepted(client, other_tokens.access_token)


def test_purge_deletes_only_expired_sessions(database, time_machine):
    start_session(UserFactory())
    time_machine.move_to(timedelta(days=91))
    active_user = start_session(UserFactory()).user

    purge_expired_credentials()

    assert database.scalars(select(DeviceSession.user_id)).all() == [active_user.id]
