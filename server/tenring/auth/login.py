"""Connects Flask-Login to the bearer token of the request."""

from uuid import UUID

import flask
from flask import Flask, Request

from tenring.auth.sessions import decode_session_id, find_user_by_access_token
from tenring.extensions import login_manager
from tenring.users.models import User


def init_login(app: Flask) -> None:
    login_manager.session_protection = None
    login_manager.request_loader(_load_user)
    login_manager.init_app(app, add_context_processor=False)


def get_current_session_id() -> UUID | None:
    return decode_session_id(_get_bearer_token(flask.request))


def _load_user(request: Request) -> User | None:
    return find_user_by_access_token(_get_bearer_token(request))


def _get_bearer_token(request: Request) -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer":
        return ""
    return authorization.token or ""
