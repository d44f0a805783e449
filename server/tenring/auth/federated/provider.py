"""The browser's round trip to the OIDC provider, through Authlib."""

from dataclasses import dataclass
from typing import Any

from authlib.integrations.flask_client import FlaskOAuth2App, OAuth, OAuthError
from flask import Flask, current_app
from marshmallow import ValidationError
from werkzeug import Response

from tenring.core.errors import NotFoundError
from tenring.core.schemas import EmailAddress, Text

PROVIDER_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class IdentityClaims:
    issuer: str
    subject: str
    name: str
    email: str | None


def init_provider(app: Flask) -> None:
    issuer = app.config["OIDC_ISSUER"]
    if not issuer:
        return
    app.extensions["oidc_client"] = OAuth(app).register(
        "oidc",
        client_id=app.config["OIDC_CLIENT_ID"],
        client_secret=app.config["OIDC_CLIENT_SECRET"],
        server_metadata_url=f"{issuer.rstrip('/')}/.well-known/openid-configuration",
        client_kwargs={
            "scope": "openid email profile",
            "code_challenge_method": "S256",
            "default_timeout": PROVIDER_TIMEOUT_SECONDS,
        },
    )


def redirect_to_provider(callback_url: str) -> Response:
    # Without `prompt`, the provider's cookie would sign in the previous user of a shared phone.
    return _get_client().authorize_redirect(callback_url, prompt="login")


def fetch_identity_claims() -> IdentityClaims:
    """Redeem the provider's code. Authlib verifies the state, the nonce and the ID token."""
    client = _get_client()
    id_claims = client.authorize_access_token().get("userinfo")
    if not id_claims:
        raise OAuthError(description="token response has no id_token")
    # Some providers serve the profile claims only at their UserInfo endpoint.
    profile = id_claims if "email" in id_claims else client.userinfo()
    is_email_unverified = profile.get("email_verified") in (False, "false")
    return IdentityClaims(
        issuer=id_claims["iss"],
        subject=id_claims["sub"],
        name=_parse_claim(Text(), profile.get("name")) or "",
        email=None if is_email_unverified else _parse_claim(EmailAddress(), profile.get("email")),
    )


def _parse_claim(field: Text, value: Any) -> str | None:
    try:
        text: str | None = field.deserialize(value)
    except ValidationError:
        return None
    return text


def _get_client() -> FlaskOAuth2App:
    if not current_app.config["OIDC_ISSUER"]:
        raise NotFoundError("not_found", "OIDC_ISSUER is not configured")
    client: FlaskOAuth2App = current_app.extensions["oidc_client"]
    return client
