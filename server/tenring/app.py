import os
from collections.abc import Mapping
from typing import Any

from flask import Flask
from flask_smorest import Api
from werkzeug.middleware.proxy_fix import ProxyFix

from tenring.auth.federated.provider import init_provider
from tenring.auth.login import init_login
from tenring.blueprints import BLUEPRINTS
from tenring.config import load_config
from tenring.core import health, links
from tenring.core.error_handlers import ErrorSchema, init_error_handlers
from tenring.core.request_logging import init_request_logging
from tenring.core.task_queue import init_celery
from tenring.extensions import db, jwt, limiter, mail, socketio
from tenring.live.compression import disable_websocket_compression
from tenring.live.namespace import LiveNamespace


class TenringApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def create_app(config: Mapping[str, Any] | None = None) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.config.update(config or load_config(os.environ))
    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    init_request_logging(app)
    db.init_app(app)
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    init_login(app)
    init_provider(app)
    init_celery(app)
    _init_api(app)
    _init_socket(app)
    init_error_handlers(app)
    return app


def _init_api(app: Flask) -> None:
    api = TenringApi(app, spec_kwargs={"security": [{"bearer": []}]})
    api.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    for blueprint in (health.blueprint, *BLUEPRINTS):
        api.register_blueprint(blueprint)
    app.register_blueprint(links.blueprint)


def _init_socket(app: Flask) -> None:
    # The socket authenticates with a token and never with a cookie, so any origin is safe.
    socketio.init_app(app, path="live", cors_allowed_origins="*", **app.config["SOCKETIO"])
    socketio.on_namespace(LiveNamespace("/"))
    app.wsgi_app = disable_websocket_compression(app.wsgi_app)  # type: ignore[assignment]
