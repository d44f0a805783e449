from datetime import UTC, datetime

from celery import shared_task
from sqlalchemy import delete

from tenring.auth.federated.models import SignInCode
from tenring.auth.models import DeviceSession, PasswordResetToken
from tenring.auth.sockets import disconnect_revoked_sockets
from tenring.core.events import commit_and_publish
from tenring.extensions import db


@shared_task
def purge_expired_credentials() -> None:
    now = datetime.now(UTC)
    db.session.execute(delete(DeviceSession).where(DeviceSession.expires_at <= now))
    db.session.execute(delete(PasswordResetToken).where(PasswordResetToken.expires_at <= now))
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    commit_and_publish()
    disconnect_revoked_sockets()
