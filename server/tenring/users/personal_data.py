from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tenring.core.i18n import Locale
from tenring.core.queries import get_entity
from tenring.extensions import db
from tenring.uploads.models import Upload
from tenring.uploads.schemas import UploadSchema
from tenring.users.models import User
from tenring.users.schemas import UserSchema

DELETION_POLICIES = {
    "users": 'The row stays without name, credentials or details, shown as "Former athlete".',
    "uploads": (
        "Deleted from disk, except files that a remaining club record references. "
        "Files that others uploaded for the person are removed by the periodic purge."
    ),
}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    uploads = db.session.scalars(
        select(Upload).where(Upload.owner_id == user_id).order_by(Upload.created_at)
    )
    return {
        "profile": UserSchema().dump(get_entity(User, user_id)),
        "files": UploadSchema(many=True).dump(uploads),
    }


def delete_personal_data(user_id: UUID) -> None:
    user = get_entity(User, user_id)
    user.name = ""
    user.email = None
    user.password_hash = None
    user.locale = Locale.ENGLISH
    user.date_of_birth = None
    user.photo_id = None
    user.phone = ""
    user.emergency_contact_name = ""
    user.emergency_contact_phone = ""
    user.deleted_at = datetime.now(UTC)
