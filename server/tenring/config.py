"""Flask configuration, read from environment variables."""

import hashlib
from collections.abc import Iterable, Mapping
from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import orjson
from sqlalchemy import make_url

REQUIRED_VARIABLES = ("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "PUBLIC_URL", "UPLOAD_DIRECTORY")
OIDC_VARIABLES = ("OIDC_ISSUER", "OIDC_CLIENT_ID", "OIDC_CLIENT_SECRET", "OIDC_PROVIDER_NAME")
MAX_REQUEST_BYTES = 21 * 1024 * 1024
REDIS_TIMEOUT_SECONDS = 1
MAIL_PORT_BY_SECURITY = {"starttls": 587, "tls": 465, "none": 25}


class ConfigurationError(Exception):
    pass


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    _require_variables(environment, REQUIRED_VARIABLES)
    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "PUBLIC_URL": environment["PUBLIC_URL"].rstrip("/"),
        "UPLOAD_DIRECTORY": Path(environment["UPLOAD_DIRECTORY"]).resolve(),
        "TRUSTED_PROXY_COUNT": int(environment.get("TRUSTED_PROXY_COUNT", "0")),
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        # Only federated sign-in sets a cookie.
        "SESSION_COOKIE_SAMESITE": "Lax",
        "SESSION_COOKIE_SECURE": environment["PUBLIC_URL"].startswith("https://"),
        "API_TITLE": "Tenring",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.0.3",
        **_load_database_config(environment["DATABASE_URL"]),
        **_load_redis_config(environment["REDIS_URL"]),
        **_load_rate_limit_config(environment),
        **_load_mail_config(environment),
        **_load_oidc_config(environment),
    }


def _require_variables(environment: Mapping[str, str], names: Iterable[str]) -> None:
    missing_names = [name for name in names if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(f"missing environment variables: {', '.join(missing_names)}")


def _load_database_config(database_url: str) -> dict[str, Any]:
    return {
        "SQLALCHEMY_DATABASE_URI": make_url(database_url).set(drivername="postgresql+psycopg"),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "hide_parameters": True,
            "json_deserializer": orjson.loads,
            # JIT compilation takes longer than any query that this server runs. The default
            # random_page_cost assumes a spinning disk and prefers scanning whole tables.
            "connect_args": {"options": "-c timezone=UTC -c jit=off -c random_page_cost=1.1"},
        },
    }


def _load_redis_config(redis_url: str) -> dict[str, Any]:
    timeouts = {
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }
    return {
        "SOCKETIO": {
            "async_mode": "gevent",
            "message_queue": redis_url,
            # Redis channels ignore the database number, so the channel name includes it.
            "channel": f"tenring{urlsplit(redis_url).path}",
        },
        "CELERY": {
            "broker_url": redis_url,
            "broker_connection_max_retries": None,
            "broker_transport_options": {"max_retries": 0, **timeouts},
            "task_ignore_result": True,
        },
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": timeouts,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    }


def _load_rate_limit_config(environment: Mapping[str, str]) -> dict[str, Any]:
    return {
        "SIGN_UP_RATE_LIMIT": f"{int(environment.get('SIGN_UPS_PER_HOUR', '300'))} per hour",
        # Deployments that use the same Redis database keep separate counters.
        "RATELIMIT_KEY_PREFIX": hashlib.sha256(environment["SECRET_KEY"].encode()).hexdigest()[:8],
    }


def _load_mail_config(environment: Mapping[str, str]) -> dict[str, Any]:
    if not environment.get("MAIL_SERVER"):
        return {"MAIL_SERVER": None}
    _require_variables(environment, ["MAIL_SENDER"])
    security = environment.get("MAIL_SECURITY", "starttls")
    if security not in MAIL_PORT_BY_SECURITY:
        raise ConfigurationError(
            f"MAIL_SECURITY={security} is not one of {', '.join(MAIL_PORT_BY_SECURITY)}"
        )
    return {
        "MAIL_SERVER": environment["MAIL_SERVER"],
        "MAIL_PORT": int(environment.get("MAIL_PORT", MAIL_PORT_BY_SECURITY[security])),
        "MAIL_USE_TLS": security == "starttls",
        "MAIL_USE_SSL": security == "tls",
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environment["MAIL_SENDER"],
    }


def _load_oidc_config(environment: Mapping[str, str]) -> dict[str, Any]:
    if not environment.get("OIDC_ISSUER"):
        return {"OIDC_ISSUER": None}
    _require_variables(environment, OIDC_VARIABLES)
    return {
        **{name: environment[name] for name in OIDC_VARIABLES},
        "OIDC_APP_REDIRECT_URL": environment.get("OIDC_APP_REDIRECT_URL", "tenring://oidc-result"),
    }
