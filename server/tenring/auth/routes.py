from typing import Any

from tenring.auth import service, sessions
from tenring.auth.schemas import (
    AccessTokenSchema,
    RefreshTokenSchema,
    SessionSchema,
    SignInSchema,
    SignUpSchema,
)
from tenring.auth.sessions import SessionTokens
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish

blueprint = ApiBlueprint("auth", __name__, url_prefix="/auth")
blueprints = [blueprint]


@blueprint.route("/signup", methods=["POST"])
@blueprint.arguments(SignUpSchema)
@blueprint.response(201, SessionSchema)
def sign_up(values: dict[str, Any]) -> SessionTokens:
    """Create an account and sign it in."""
    tokens = sessions.create_session(service.create_account(**values))
    commit_and_publish()
    return tokens


@blueprint.route("/login", methods=["POST"])
@blueprint.arguments(SignInSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def sign_in(email: str, password: str) -> SessionTokens:
    """Start a device session."""
    tokens = sessions.create_session(service.authenticate_user(email, password))
    commit_and_publish()
    return tokens


@blueprint.route("/refresh", methods=["POST"])
@blueprint.arguments(RefreshTokenSchema, as_kwargs=True)
@blueprint.response(200, AccessTokenSchema)
def refresh_session(refresh_token: str) -> dict[str, str]:
    """Extend a device session and issue an access token."""
    access_token = sessions.refresh_session(refresh_token)
    commit_and_publish()
    return {"access_token": access_token}


@blueprint.route("/logout", methods=["POST"])
@blueprint.arguments(RefreshTokenSchema, as_kwargs=True)
@blueprint.response(204)
def revoke_session(refresh_token: str) -> None:
    """End a device session."""
    sessions.revoke_session(refresh_token)
    commit_and_publish()
