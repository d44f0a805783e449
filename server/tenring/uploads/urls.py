"""Signed, expiring download URLs."""

import time
from uuid import UUID

from flask import current_app
from itsdangerous import Signer

from tenring.core.errors import NotFoundError

URL_PERIOD_SECONDS = 3600


def build_upload_url(upload_id: UUID) -> str:
    """The URL is constant within an hour, so phones cache the file, and valid for one more."""
    expires = (int(time.time()) // URL_PERIOD_SECONDS + 2) * URL_PERIOD_SECONDS
    signature = _get_signer().get_signature(f"{upload_id}:{expires}").decode()
    public_url = current_app.config["PUBLIC_URL"]
    return f"{public_url}/uploads/{upload_id}?expires={expires}&signature={signature}"


def verify_upload_url(upload_id: UUID, expires: int, signature: str) -> None:
    is_signed = _get_signer().verify_signature(f"{upload_id}:{expires}", signature)
    if not is_signed or expires < time.time():
        raise NotFoundError("not_found", f"URL of upload_id={upload_id} is invalid or expired")


def _get_signer() -> Signer:
    return Signer(current_app.config["SECRET_KEY"], salt="upload-url")
