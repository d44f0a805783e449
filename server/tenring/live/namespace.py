from typing import Any

import flask_socketio
from flask import request, session
from marshmallow import ValidationError, fields

from tenring.auth.sockets import register_socket, unregister_socket
from tenring.core.errors import ApiError
from tenring.core.events import get_user_room
from tenring.core.schemas import BaseSchema
from tenring.extensions import db
from tenring.tournaments.permissions import require_viewer
from tenring.tournaments.standings_version import get_tournament_room


class SubscriptionSchema(BaseSchema):
    tournament_id = fields.UUID(required=True)


class LiveNamespace(flask_socketio.Namespace):  # type: ignore[misc]
    """The Socket.IO endpoint at `/live`. A client connects with `auth={token}`."""

    def on_connect(self, auth: Any = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        user = register_socket(token, _get_socket_id()) if isinstance(token, str) else None
        if user is None:
            raise flask_socketio.ConnectionRefusedError("unauthorized")
        session["user_id"] = user.id
        flask_socketio.join_room(get_user_room(user.id))

    def on_disconnect(self, reason: str | None = None) -> None:
        unregister_socket(_get_socket_id())

    def on_subscribe(self, payload: Any = None) -> dict[str, Any]:
        """Join the room of `{tournamentId}` and answer `{error}` or `{standingsVersion}`.

        The version tells the client whether it missed a change before it joined.
        """
        try:
            tournament_id = SubscriptionSchema().load(payload)["tournament_id"]
            tournament = require_viewer(session["user_id"], tournament_id).tournament
        except ValidationError:
            return {"error": "validation_failed"}
        except ApiError as error:
            return {"error": error.code}
        flask_socketio.join_room(get_tournament_room(tournament_id))
        db.session.refresh(tournament, ["standings_version"])
        return {"standingsVersion": tournament.standings_version}

    def on_unsubscribe(self, payload: Any = None) -> dict[str, Any]:
        """Leave the room of `{tournamentId}`."""
        try:
            tournament_id = SubscriptionSchema().load(payload)["tournament_id"]
        except ValidationError:
            return {"error": "validation_failed"}
        flask_socketio.leave_room(get_tournament_room(tournament_id))
        return {}


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]
