import logging
from typing import Any
from urllib.parse import urlencode

from authlib.integrations.flask_client import OAuthError
from flask import current_app, redirect, session
from requests import RequestException
from werkzeug import Response

from tenring.auth import rate_limits
from tenring.auth.federated import provider, service
from tenring.auth.federated.schemas import (
    CodeChallengeSchema,
    CodeExchangeSchema,
    FederatedSignUpSchema,
    SignInCodeSchema,
    SignInOptionsSchema,
)
from tenring.auth.schemas import SessionSchema
from tenring.auth.sessions import SessionTokens
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish

logger = logging.getLogger(__name__)

blueprint = ApiBlueprint("federated_auth", __name__)


@blueprint.route("/auth/options", tags=["sign_in_options"])
@blueprint.response(200, SignInOptionsSchema)
def get_sign_in_options() -> dict[str, Any]:
    """Describe the OIDC provider, if one is configured."""
    config = current_app.config
    if not config["OIDC_ISSUER"]:
        return {"provider": None}
    return {
        "provider": {
            "name": config["OIDC_PROVIDER_NAME"],
            "start_url": f"{config['PUBLIC_URL']}/auth/oidc/start",
            "redirect_url": config["OIDC_APP_REDIRECT_URL"],
        }
    }


@blueprint.browser_route("/auth/oidc/start")
@blueprint.arguments(CodeChallengeSchema, location="query", as_kwargs=True)
def start_federated_sign_in(code_challenge: str) -> Response:
    callback_url = f"{current_app.config['PUBLIC_URL']}/auth/oidc/callback"
    session["code_challenge"] = code_challenge
    return provider.redirect_to_provider(callback_url)


@blueprint.browser_route("/auth/oidc/callback")
def finish_federated_sign_in() -> Response:
    claims = provider.fetch_identity_claims()
    code = service.issue_code(claims, session["code_challenge"])
    commit_and_publish()
    return _redirect_to_app(code=code)


@blueprint.route("/auth/oidc/login", methods=["POST"])
@rate_limits.limit_failures_per_address
@blueprint.arguments(SignInCodeSchema, as_kwargs=True)
@blueprint.response(200, CodeExchangeSchema)
def exchange_sign_in_code(code: str, code_verifier: str) -> service.CodeExchange:
    """Start a device session for the identity that the provider confirmed."""
    exchange = service.exchange_code(code, code_verifier)
    commit_and_publish()
    return exchange


@blueprint.route("/auth/oidc/signup", methods=["POST"])
@rate_limits.limit_sign_ups
@blueprint.arguments(FederatedSignUpSchema)
@blueprint.response(201, SessionSchema)
def sign_up_with_code(values: dict[str, Any]) -> SessionTokens:
    """Create an account for the identity that the provider confirmed, and sign it in."""
    tokens = service.sign_up_with_code(**values)
    commit_and_publish()
    return tokens


@blueprint.errorhandler(OAuthError)
@blueprint.errorhandler(RequestException)
def _handle_provider_error(error: Exception) -> Response:
    logger.warning("federated sign-in failed: %r", str(error))
    return _redirect_to_app(error="provider_error")


def _redirect_to_app(**parameters: str) -> Response:
    return redirect(f"{current_app.config['OIDC_APP_REDIRECT_URL']}?{urlencode(parameters)}")
