"""Issues, verifies and revokes the tokens of a device session."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, select

from tenring.auth.models import DeviceSession
from tenring.core.errors import UnauthorizedError
from tenring.extensions import db
from tenring.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(days=90)


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    user: User


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_session(user: User) -> SessionTokens:
    refresh_token = secrets.token_urlsafe(32)
    session = DeviceSession(
        id=uuid4(),
        user_id=user.id,
        refresh_token_hash=hash_token(refresh_token),
        expires_at=datetime.now(UTC) + SESSION_IDLE_TIMEOUT,
    )
    db.session.add(session)
    return SessionTokens(_issue_access_token(session), refresh_token, user)


def refresh_session(refresh_token: str) -> str:
    """Extend the session and return a new access token.

    The refresh token is not rotated, so a lost response cannot sign the device out.
    """
    now = datetime.now(UTC)
    session = db.session.scalar(
        select(DeviceSession)
        .where(DeviceSession.refresh_token_hash == hash_token(refresh_token))
        .where(DeviceSession.expires_at > now)
        .with_for_update()
    )
    if session is None:
        raise UnauthorizedError("unauthorized", "refreshToken is unknown, revoked or expired")
    session.expires_at = now + SESSION_IDLE_TIMEOUT
    return _issue_access_token(session)


def revoke_session(refresh_token: str) -> None:
    db.session.execute(
        delete(DeviceSession).where(DeviceSession.refresh_token_hash == hash_token(refresh_token))
    )


def revoke_user_sessions(user_id: UUID, *, except_session_id: UUID | None = None) -> None:
    db.session.execute(
        delete(DeviceSession).where(
            DeviceSession.user_id == user_id, DeviceSession.id.is_distinct_from(except_session_id)
        )
    )


def decode_session_id(access_token: str) -> UUID | None:
    """Return None for a malformed, forged or expired token."""
    try:
        return UUID(decode_token(access_token)["sid"])
    except (JWTExtendedException, PyJWTError):
        return None


def find_user_by_access_token(access_token: str) -> User | None:
    session_id = decode_session_id(access_token)
    if session_id is None:
        return None
    return db.session.scalar(select(User).join(DeviceSession).where(DeviceSession.id == session_id))


def _issue_access_token(session: DeviceSession) -> str:
    return str(
        create_access_token(str(session.user_id), additional_claims={"sid": str(session.id)})
    )
