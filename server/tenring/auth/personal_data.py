from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from tenring.auth.federated.models import FederatedIdentity
from tenring.auth.models import DeviceSession, PasswordResetToken
from tenring.auth.sessions import revoke_user_sessions
from tenring.core.schemas import format_instant
from tenring.extensions import db

DELETION_POLICIES = {
    "device_sessions": "Deleted, which signs out every device.",
    "federated_identities": "Deleted.",
    "password_reset_tokens": "Deleted.",
}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    sessions = db.session.scalars(select(DeviceSession).where(DeviceSession.user_id == user_id))
    identities = db.session.scalars(
        select(FederatedIdentity).where(FederatedIdentity.user_id == user_id)
    )
    return {
        "devices": [{"signedInAt": format_instant(session.created_at)} for session in sessions],
        "federatedIdentities": [
            {"issuer": identity.issuer, "subject": identity.subject} for identity in identities
        ],
    }


def delete_personal_data(user_id: UUID) -> None:
    revoke_user_sessions(user_id)
    db.session.execute(delete(FederatedIdentity).where(FederatedIdentity.user_id == user_id))
    db.session.execute(delete(PasswordResetToken).where(PasswordResetToken.user_id == user_id))
