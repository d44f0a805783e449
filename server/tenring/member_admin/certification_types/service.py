from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from tenring.clubs.models import CertificationType
from tenring.core.errors import ConflictError
from tenring.extensions import db


def list_certification_types(club_id: UUID) -> list[CertificationType]:
    statement = select(CertificationType).where(CertificationType.club_id == club_id)
    return list(db.session.scalars(statement.order_by(CertificationType.name)))


def create_certification_type(club_id: UUID, name: str) -> CertificationType:
    certification_type = CertificationType(club_id=club_id, name=name)
    db.session.add(certification_type)
    _flush_unique_name(name)
    return certification_type


def rename_certification_type(certification_type: CertificationType, name: str) -> None:
    certification_type.name = name
    _flush_unique_name(name)


def delete_certification_type(certification_type: CertificationType) -> None:
    type_id = certification_type.id
    try:
        db.session.execute(delete(CertificationType).where(CertificationType.id == type_id))
    except IntegrityError:
        raise ConflictError(
            "certification_type_in_use",
            f"a rule or certification references certification_type_id={type_id}",
        ) from None


def _flush_unique_name(name: str) -> None:
    try:
        db.session.flush()
    except IntegrityError:
        raise ConflictError(
            "certification_type_exists", f"name={name!r} is already in use", {"field": "name"}
        ) from None
