"""Ties each live socket to its device session, so that revoking the session closes it."""

from uuid import UUID

from sqlalchemy import delete, select

from tenring.auth.models import DeviceSession, SocketConnection
from tenring.auth.sessions import decode_session_id
from tenring.extensions import db, socketio
from tenring.users.models import User


def register_socket(access_token: str, socket_id: str) -> User | None:
    """Record and commit the connection. Return its user, or None if the token is not valid."""
    session_id = decode_session_id(access_token)
    user = db.session.scalar(
        select(User)
        .join(DeviceSession)
        .where(DeviceSession.id == session_id)
        # Waits for a revocation that is in progress.
        .with_for_update(read=True, key_share=True, of=DeviceSession)
    )
    if user:
        db.session.add(SocketConnection(socket_id=socket_id, session_id=session_id))
        db.session.commit()
    return user


def unregister_socket(socket_id: str) -> None:
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))
    db.session.commit()


def disconnect_revoked_sockets() -> None:
    """Call it after a revocation has committed. Redis relays it to the other processes."""
    socket_ids = db.session.scalars(
        delete(SocketConnection)
        .where(SocketConnection.session_id.is_(None))
        .returning(SocketConnection.socket_id)
    ).all()
    db.session.commit()
    for socket_id in socket_ids:
        socketio.server.disconnect(socket_id)


def disconnect_user_sockets(user_id: UUID) -> None:
    """Call it after a loss of access has committed: the app must reconnect and subscribe again."""
    socket_ids = db.session.scalars(
        select(SocketConnection.socket_id)
        .join(DeviceSession)
        .where(DeviceSession.user_id == user_id)
    ).all()
    for socket_id in socket_ids:
        socketio.server.disconnect(socket_id)
