from dataclasses import asdict, dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager, joinedload

from tenring.clubs.models import CertificationType, Membership
from tenring.clubs.permissions import can_act_for
from tenring.core.errors import ForbiddenError, InvalidInputError
from tenring.core.queries import lock_entity
from tenring.eligibility.documents.notifications import notify_holder
from tenring.eligibility.models import Certification, DocumentStatus
from tenring.eligibility.permissions import can_sign_off
from tenring.extensions import db
from tenring.uploads.service import get_own_upload
from tenring.users.models import User


@dataclass(frozen=True)
class CertificationInput:
    id: UUID
    certification_type_id: UUID
    issued_on: date
    expires_on: date | None
    file_id: UUID | None = None


def select_certifications(club_id: UUID) -> Select[Certification]:
    """Select the club's certifications with everything that their schema shows."""
    return (
        select(Certification)
        .join(CertificationType)
        .options(
            contains_eager(Certification.certification_type),
            joinedload(Certification.file),
            joinedload(Certification.reviewer),
        )
        .where(CertificationType.club_id == club_id)
    )


def list_certifications(club_id: UUID, user_id: UUID) -> list[Certification]:
    statement = select_certifications(club_id).where(Certification.user_id == user_id)
    return list(db.session.scalars(statement.order_by(Certification.created_at.desc())))


def submit_certification(
    actor: Membership, holder: User, values: CertificationInput
) -> Certification:
    _require_permission(actor, holder.id, is_sign_off=False)
    if values.file_id:
        get_own_upload(values.file_id, actor.user_id)
    return _create_certification(actor, holder, values)


def issue_sign_off(actor: Membership, holder: User, values: CertificationInput) -> Certification:
    _require_permission(actor, holder.id, is_sign_off=True)
    sign_off = _create_certification(actor, holder, values)
    sign_off.is_sign_off = True
    review_certification(actor, sign_off.id, DocumentStatus.VERIFIED, note="")
    return sign_off


def review_certification(
    reviewer: Membership, certification_id: UUID, status: DocumentStatus, note: str
) -> None:
    certification = lock_entity(Certification, certification_id)
    if (certification.review_status, certification.review_note) == (status, note):
        return
    certification.review_status = status
    certification.review_note = note
    certification.reviewer = reviewer.user
    notify_holder(
        reviewer.club_id,
        certification.user,
        f"eligibility.certification_{status}",
        certification=certification.certification_type.name,
    )


def delete_certification(actor: Membership, certification: Certification) -> None:
    """Whoever may create this kind of record for the holder may also delete it."""
    _require_permission(actor, certification.user_id, is_sign_off=certification.is_sign_off)
    db.session.delete(certification)


def _require_permission(actor: Membership, holder_id: UUID, *, is_sign_off: bool) -> None:
    if is_sign_off and not can_sign_off(actor, holder_id):
        raise ForbiddenError(
            "role_required", f"user_id={actor.user_id} cannot sign off user_id={holder_id}"
        )
    if not is_sign_off and not can_act_for(actor, holder_id):
        raise ForbiddenError(
            "cannot_act_for_athlete", f"user_id={actor.user_id} cannot act for user_id={holder_id}"
        )


def _create_certification(
    actor: Membership, holder: User, values: CertificationInput
) -> Certification:
    if values.issued_on > actor.club.today:
        raise InvalidInputError(
            "document_date_in_future",
            f"issued_on={values.issued_on} is after today={actor.club.today}",
            {"field": "issuedOn"},
        )
    if values.expires_on and values.expires_on < values.issued_on:
        raise InvalidInputError(
            "expiry_before_issue",
            f"expires_on={values.expires_on} is before issued_on={values.issued_on}",
            {"field": "expiresOn"},
        )
    certification = Certification(user=holder, **asdict(values))
    db.session.add(certification)
    return certification
