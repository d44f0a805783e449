from datetime import timedelta

from sqlalchemy import select

from tenring.auth.models import PasswordResetToken
from tenring.core.i18n import Locale
from tests.auth.factories import (
    PASSWORD,
    AccountFactory,
    build_bearer_headers,
    is_token_accepted,
    sign_in,
    start_session,
)
from tests.notifications.queries import list_queued_mails

NEW_PASSWORD = "battery staple"


def request_reset(client, email):
    return client.post("/auth/password-reset-requests", json={"email": email})


def request_reset_token(client, user):
    request_reset(client, user.email)
    return list_queued_mails()[-1].link.removeprefix("reset-password/")


def reset_password(client, token):
    return client.post("/auth/password-resets", json={"token": token, "newPassword": NEW_PASSWORD})


def change_password(client, tokens, password=PASSWORD):
    return client.put(
        "/auth/password",
        json={"password": password, "newPassword": NEW_PASSWORD},
        headers=build_bearer_headers(tokens.access_token),
    )


def test_reset_request_queues_mail_in_language_of_account(client):
    user = AccountFactory(locale=Locale.SPANISH)

    request_reset(client, user.email)

    [mail] = list_queued_mails()
    assert (mail.address, mail.subject) == (user.email, "Restablece tu contraseña de Tenring")


def test_reset_request_for_unknown_email_succeeds_without_mail(client):
    response = request_reset(client, "nobody@example.org")

    assert response.status_code == 204
    assert list_queued_mails() == []


def test_reset_token_is_stored_as_hash(client, database):
    token = request_reset_token(client, AccountFactory())

    assert token not in database.scalar(select(PasswordResetToken.token_hash))


def test_reset_replaces_password(client):
    user = AccountFactory()

    reset_password(client, request_reset_token(client, user))

    assert sign_in(client, user.email, NEW_PASSWORD).status_code == 200
    assert sign_in(client, user.email, PASSWORD).status_code == 401


def test_reset_signs_out_every_device(client):
    tokens = start_session(AccountFactory())

    reset_password(client, request_reset_token(client, tokens.user))

    assert not is_token_accepted(client, tokens.access_token)


def test_reset_token_works_once_under_concurrency(client):
    user = AccountFactory()
    body = {"token": request_reset_token(client, user), "newPassword": NEW_PASSWORD}

    responses = client.post_concurrently([("/auth/password-resets", body, user)] * 3)

    assert sorted(response.status_code for response in responses) == [204, 422, 422]


def test_reset_token_expires_after_one_hour(client, time_machine):
    token = request_reset_token(client, AccountFactory())

    time_machine.move_to(timedelta(minutes=61))

    assert reset_password(client, token).json["code"] == "invalid_reset_token"


def test_change_replaces_password(client):
    user = AccountFactory()

    change_password(client, start_session(user))

    assert sign_in(client, user.email, NEW_PASSWORD).status_code == 200


def test_change_requires_current_password(client):
    response = change_password(client, start_session(AccountFactory()), "wrong password")

    assert (response.status_code, response.json["code"]) == (422, "wrong_password")


def test_change_signs_out_only_other_devices(client):
    user = AccountFactory()
    own_tokens, other_tokens = start_session(user), start_session(user)

    change_password(client, own_tokens)

    assert is_token_accepted(client, own_tokens.access_token)
    assert not is_token_accepted(client, other_tokens.access_token)


def test_change_invalidates_outstanding_reset_token(client):
    user = AccountFactory()
    token = request_reset_token(client, user)

    change_password(client, start_session(user))

    assert reset_password(client, token).json["code"] == "invalid_reset_token"
