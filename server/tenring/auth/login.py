"""Connects Flask-Login to the bearer token of the request."""

from flask import Flask, Request

from tenring.auth.sessions import find_user_by_access_token
from tenring.extensions import login_manager
from tenring.users.models import User


def init_login(app: Flask) -> None:
    login_manager.session_protection = None
    login_manager.request_loader(_load_user)
    login_manager.init_app(app, add_context_processor=False)


def _load_user(request: Request) -> User | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return find_user_by_access_token(authorization.token)
