import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from tenring.auth.models import PasswordResetToken
from tenring.auth.passwords import hash_password, verify_password
from tenring.auth.sessions import hash_token, revoke_user_sessions
from tenring.core.errors import InvalidInputError
from tenring.core.queries import get_entity
from tenring.extensions import db
from tenring.notifications.mail import queue_mail
from tenring.users.models import User

RESET_TOKEN_LIFETIME = timedelta(hours=1)


def request_password_reset(email: str) -> None:
    user = db.session.scalar(select(User).where(User.email == email))
    if user is None:
        return
    token = secrets.token_urlsafe(32)
    expires_at = datetime.now(UTC) + RESET_TOKEN_LIFETIME
    db.session.add(
        PasswordResetToken(user_id=user.id, token_hash=hash_token(token), expires_at=expires_at)
    )
    queue_mail(
        email, user.locale, "auth.password_reset", link=f"reset-password/{token}", name=user.name
    )


def reset_password(token: str, new_password: str) -> None:
    user_id = db.session.scalar(
        delete(PasswordResetToken)
        .where(PasswordResetToken.token_hash == hash_token(token))
        .where(PasswordResetToken.expires_at > datetime.now(UTC))
        .returning(PasswordResetToken.user_id)
    )
    if user_id is None:
        raise InvalidInputError("invalid_reset_token", "token is unknown, used or expired")
    replace_password(get_entity(User, user_id), new_password)


def require_password(user: User, password: str) -> None:
    if not verify_password(user.password_hash, password):
        raise InvalidInputError(
            "wrong_password", f"password is not that of user_id={user.id}", {"field": "password"}
        )


def replace_password(
    user: User, new_password: str, *, except_session_id: UUID | None = None
) -> None:
    """Set the password, and revoke the user's sessions and outstanding reset links."""
    user.password_hash = hash_password(new_password)
    db.session.execute(delete(PasswordResetToken).where(PasswordResetToken.user_id == user.id))
    revoke_user_sessions(user.id, except_session_id=except_session_id)
