from typing import Any

import flask_socketio
from flask import session

from tenring.auth.sessions import find_user_by_access_token
from tenring.core.events import get_user_room


class LiveNamespace(flask_socketio.Namespace):  # type: ignore[misc]
    """The Socket.IO endpoint at `/live`. A client connects with `auth={token}`."""

    def on_connect(self, auth: Any = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        user = find_user_by_access_token(token) if isinstance(token, str) else None
        if user is None:
            raise flask_socketio.ConnectionRefusedError("unauthorized")
        session["user_id"] = user.id
        flask_socketio.join_room(get_user_room(user.id))
