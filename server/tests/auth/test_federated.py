"""Runs the whole OIDC flow against the local provider of the development stack."""

import subprocess
from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests

from tenring.auth.federated.provider import IdentityClaims, init_provider
from tenring.auth.federated.service import issue_code
from tests.auth.factories import is_token_accepted
from tests.support.factories import UserFactory
from tests.support.processes import SERVER_DIRECTORY, find_free_port

PROVIDER_SCRIPT = SERVER_DIRECTORY.parent / "dev/oidc/server.mjs"
APP_REDIRECT_URL = "tenring://oidc-result"
EMAIL = "robin@example.org"
# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
START_PATH = f"/auth/oidc/start?codeChallenge={CODE_CHALLENGE}"


@pytest.fixture(scope="module")
def issuer():
    port = find_free_port()
    with subprocess.Popen(["node", PROVIDER_SCRIPT, str(port)], stdout=subprocess.PIPE) as process:
        assert process.stdout.readline().startswith(b"Listening")
        yield f"http://127.0.0.1:{port}"
        process.terminate()


@pytest.fixture(autouse=True)
def configure_provider(app, issuer, monkeypatch):
    monkeypatch.setitem(app.config, "OIDC_ISSUER", issuer)
    monkeypatch.setitem(app.config, "OIDC_CLIENT_ID", "tenring")
    monkeypatch.setitem(app.config, "OIDC_CLIENT_SECRET", "secret")
    monkeypatch.setitem(app.config, "OIDC_PROVIDER_NAME", "Local ID")
    monkeypatch.setitem(app.config, "OIDC_APP_REDIRECT_URL", APP_REDIRECT_URL)
    init_provider(app)


def fetch_callback_url(client, email=EMAIL):
    authorization_url = client.get(START_PATH).location
    claims = {"name": "Robin Adler", "email": email}
    response = requests.get(authorization_url, claims, allow_redirects=False, timeout=10)
    return response.headers["Location"]


def fetch_code(client, email=EMAIL):
    app_url = client.get(fetch_callback_url(client, email)).location
    return dict(parse_qsl(urlsplit(app_url).query))["code"]


def exchange_code(client, code, code_verifier=CODE_VERIFIER):
    return client.post("/auth/oidc/login", json={"code": code, "codeVerifier": code_verifier})


def sign_up_with_code(client, code, date_of_birth="1995-06-20"):
    profile = {"name": "Robin A.", "dateOfBirth": date_of_birth}
    return client.post(
        "/auth/oidc/signup", json={"code": code, "codeVerifier": CODE_VERIFIER, **profile}
    )


def test_options_describe_configured_provider(client):
    assert client.get("/auth/options").json["provider"] == {
        "name": "Local ID",
        "startUrl": "http://localhost/auth/oidc/start",
        "redirectUrl": APP_REDIRECT_URL,
    }


def test_server_without_provider_offers_no_federated_sign_in(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "OIDC_ISSUER", None)

    assert client.get("/auth/options").json == {"provider": None}
    assert client.get(START_PATH).status_code == 404


def test_start_requires_code_challenge(client):
    assert client.get("/auth/oidc/start").status_code == 422


def test_new_identity_gets_no_session_before_sign_up(client):
    response = exchange_code(client, fetch_code(client))

    assert response.json == {"session": None, "suggestedName": "Robin Adler"}


def test_sign_up_creates_account_without_password(client):
    response = sign_up_with_code(client, fetch_code(client, "Robin@Example.org"))

    assert is_token_accepted(client, response.json["accessToken"])
    assert response.json["user"]["email"] == EMAIL
    assert response.json["user"]["hasPassword"] is False


def test_sign_up_requires_age_of_13(client):
    response = sign_up_with_code(client, fetch_code(client), date_of_birth="2100-01-01")

    assert response.json["code"] == "below_minimum_age"


def test_known_identity_signs_in(client):
    user = sign_up_with_code(client, fetch_code(client)).json["user"]

    response = exchange_code(client, fetch_code(client))

    assert response.json["session"]["user"]["id"] == user["id"]


def test_same_subject_of_another_issuer_is_another_identity(client):
    sign_up_with_code(client, fetch_code(client))
    claims = IdentityClaims("another-issuer", f"local:{EMAIL}", "Robin", "other@example.org")
    code = issue_code(claims, CODE_CHALLENGE)

    assert exchange_code(client, code).json["session"] is None


@pytest.mark.parametrize("redeem_code", [exchange_code, sign_up_with_code])
def test_matching_email_never_links_accounts(client, redeem_code):
    UserFactory(email=EMAIL)

    response = redeem_code(client, fetch_code(client))

    assert (response.status_code, response.json["code"]) == (409, "federated_email_taken")


def test_identity_without_usable_email_is_refused(client):
    response = exchange_code(client, fetch_code(client, "not an address"))

    assert response.json["code"] == "federated_email_missing"


def test_code_is_bound_to_challenge(client):
    response = exchange_code(client, fetch_code(client), code_verifier="x" * 43)

    assert response.json["code"] == "invalid_sign_in_code"


def test_non_ascii_verifier_is_refused(client):
    response = exchange_code(client, "code", code_verifier="é" * 43)

    assert response.json["code"] == "validation_failed"


def test_sign_up_consumes_code(client):
    code = fetch_code(client)

    sign_up_with_code(client, code)

    assert exchange_code(client, code).json["code"] == "invalid_sign_in_code"


def test_code_signs_in_once_under_concurrency(client):
    sign_up_with_code(client, fetch_code(client))
    body = {"code": fetch_code(client), "codeVerifier": CODE_VERIFIER}

    responses = client.post_concurrently([("/auth/oidc/login", body, UserFactory())] * 3)

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


def test_code_expires_after_10_minutes(client, time_machine):
    code = fetch_code(client)

    time_machine.move_to(timedelta(minutes=11))

    assert exchange_code(client, code).json["code"] == "invalid_sign_in_code"


def test_callback_in_another_browser_returns_to_app_with_error(app, client):
    callback_url = fetch_callback_url(client)

    response = app.test_client().get(callback_url)

    assert response.location == f"{APP_REDIRECT_URL}?error=provider_error"


def test_refusal_at_provider_returns_to_app_with_error(client):
    response = client.get("/auth/oidc/callback?error=access_denied")

    assert response.location == f"{APP_REDIRECT_URL}?error=provider_error"


def test_failed_discovery_returns_to_app_with_error(app, client, issuer, monkeypatch):
    monkeypatch.setitem(app.config, "OIDC_ISSUER", f"{issuer}/missing")
    init_provider(app)

    assert client.get(START_PATH).location == f"{APP_REDIRECT_URL}?error=provider_error"
