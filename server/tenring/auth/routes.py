from typing import Any

from flask_login import login_required

from tenring.auth import password_changes, rate_limits, service, sessions
from tenring.auth.federated import routes as federated_routes
from tenring.auth.login import get_current_session_id
from tenring.auth.schemas import (
    AccessTokenSchema,
    AccountEmailSchema,
    PasswordChangeSchema,
    PasswordResetSchema,
    RefreshTokenSchema,
    SessionSchema,
    SignInSchema,
    SignUpSchema,
)
from tenring.auth.sessions import SessionTokens
from tenring.auth.sockets import disconnect_revoked_sockets
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.users.current import current_user

blueprint = ApiBlueprint("auth", __name__, url_prefix="/auth")
blueprints = [blueprint, federated_routes.blueprint]


@blueprint.route("/signup", methods=["POST"])
@rate_limits.limit_sign_ups
@blueprint.arguments(SignUpSchema)
@blueprint.response(201, SessionSchema)
def sign_up(values: dict[str, Any]) -> SessionTokens:
    """Create an account and sign it in."""
    tokens = sessions.create_session(service.create_account(**values))
    commit_and_publish()
    return tokens


@blueprint.route("/login", methods=["POST"])
@rate_limits.limit_failures_per_address
@rate_limits.limit_failures_per_email
@rate_limits.limit_failures_per_email_and_address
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
    disconnect_revoked_sockets()


@blueprint.route("/password-reset-requests", methods=["POST"])
@rate_limits.limit_mails_per_address
@rate_limits.limit_mails_per_email
@blueprint.arguments(AccountEmailSchema, as_kwargs=True)
@blueprint.response(204)
def request_password_reset(email: str) -> None:
    """Mail a reset link. The response is the same whether or not the account exists."""
    password_changes.request_password_reset(email)
    commit_and_publish()


@blueprint.route("/password-resets", methods=["POST"])
@rate_limits.limit_failures_per_address
@blueprint.arguments(PasswordResetSchema, as_kwargs=True)
@blueprint.response(204)
def reset_password(token: str, new_password: str) -> None:
    """Set a password with a mailed token, and sign out every device."""
    password_changes.reset_password(token, new_password)
    commit_and_publish()
    disconnect_revoked_sockets()


@blueprint.route("/password", methods=["PUT"])
@login_required
@rate_limits.limit_failures_per_user
@blueprint.arguments(PasswordChangeSchema, as_kwargs=True)
@blueprint.response(204)
def change_password(password: str, new_password: str) -> None:
    """Change the caller's password, and sign out their other devices."""
    password_changes.require_password(current_user, password)
    password_changes.replace_password(
        current_user, new_password, except_session_id=get_current_session_id()
    )
    commit_and_publish()
    disconnect_revoked_sockets()
