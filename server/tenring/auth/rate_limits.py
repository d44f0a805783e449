"""Route decorators. Each route has its own counters.

A whole club shares the address of its Wi-Fi, so limits per address are generous and the strict
ones are per account.
"""

from flask import current_app, request
from flask_limiter.util import get_remote_address
from marshmallow import ValidationError
from werkzeug import Response

from tenring.auth.schemas import AccountEmailSchema
from tenring.auth.sessions import hash_token
from tenring.core.rate_limits import limit_per_user
from tenring.extensions import limiter


def _is_failure(response: Response) -> bool:
    return response.status_code in (401, 422)


def _get_email_key() -> str:
    """Hash the normalized email of the request, so that Redis holds no addresses."""
    try:
        values = AccountEmailSchema().load(request.get_json(silent=True) or {})
    except ValidationError:
        return get_remote_address()
    return hash_token(values["email"])


limit_sign_ups = limiter.limit(lambda: current_app.config["SIGN_UP_RATE_LIMIT"])

limit_failures_per_address = limiter.limit("300 per 15 minutes", deduct_when=_is_failure)
limit_failures_per_email = limiter.limit(
    "100 per hour", key_func=_get_email_key, deduct_when=_is_failure
)
# The address is part of the key, so that a stranger's guesses do not lock the owner out.
limit_failures_per_email_and_address = limiter.limit(
    "10 per 15 minutes",
    key_func=lambda: f"{_get_email_key()}:{get_remote_address()}",
    deduct_when=_is_failure,
)
limit_failures_per_user = limit_per_user("10 per 15 minutes", deduct_when=_is_failure)

limit_mails_per_address = limiter.limit("100 per hour")
limit_mails_per_email = limiter.limit("3 per 15 minutes", key_func=_get_email_key)
