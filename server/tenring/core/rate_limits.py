from typing import Any

from flask_limiter import RouteLimit
from flask_login import current_user

from tenring.extensions import limiter


def limit_per_user(limit: str, **options: Any) -> RouteLimit:
    """Return a rate-limit decorator for use below `login_required`."""
    return limiter.limit(limit, key_func=lambda: str(current_user.id), **options)
