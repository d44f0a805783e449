from dataclasses import dataclass
from datetime import date
from uuid import UUID

from tenring.clubs.models import PARTICIPANT_ROLES, Membership
from tenring.clubs.permissions import is_guardian_of
from tenring.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from tenring.core.queries import lock_entity
from tenring.eligibility.models import SignatureMethod, WaiverSignature, WaiverTemplate
from tenring.eligibility.waivers.status import AthleteWaiver, get_waivers_by_athlete
from tenring.extensions import db
from tenring.uploads.content import IMAGE_TYPES
from tenring.uploads.service import get_own_upload
from tenring.users.models import User


@dataclass(frozen=True)
class SignatureInput:
    id: UUID
    template_id: UUID
    # The version that the signer read.
    version: int
    signed_name: str
    file_id: UUID | None


def get_athlete_waiver(template: WaiverTemplate, athlete_id: UUID) -> AthleteWaiver:
    require_not_archived(template)
    return get_waivers_by_athlete(template.club_id, [athlete_id], template.id)[athlete_id][0]


def require_not_archived(template: WaiverTemplate) -> None:
    if template.is_archived:
        raise NotFoundError("not_found", f"template_id={template.id} is archived")


def can_sign_for(actor: Membership, athlete: User) -> bool:
    """Adults sign for themselves and guardians for their children; organizers record paper."""
    if actor.user_id == athlete.id:
        return actor.has_role(*PARTICIPANT_ROLES) and not athlete.is_minor_on(actor.club.today)
    return is_guardian_of(actor, athlete.id)


def sign_waiver(actor: Membership, athlete: User, values: SignatureInput) -> WaiverSignature:
    if not can_sign_for(actor, athlete):
        message = f"user_id={actor.user_id} cannot sign for athlete_id={athlete.id}"
        if athlete.is_minor_on(actor.club.today):
            raise ForbiddenError("guardian_signature_required", message)
        raise ForbiddenError("cannot_act_for_athlete", message)
    if values.file_id:
        get_own_upload(values.file_id, actor.user_id, IMAGE_TYPES)
    return _create_signature(actor, athlete, values, SignatureMethod.DIGITAL, actor.club.today)


def record_paper_signature(
    organizer: Membership, athlete: User, values: SignatureInput, signed_on: date
) -> WaiverSignature:
    if signed_on > organizer.club.today:
        raise InvalidInputError(
            "document_date_in_future",
            f"signed_on={signed_on} is after today={organizer.club.today}",
            {"field": "signedOn"},
        )
    if values.file_id:
        get_own_upload(values.file_id, organizer.user_id)
    return _create_signature(organizer, athlete, values, SignatureMethod.PAPER, signed_on)


def _create_signature(
    actor: Membership,
    athlete: User,
    values: SignatureInput,
    method: SignatureMethod,
    signed_on: date,
) -> WaiverSignature:
    template = lock_entity(WaiverTemplate, values.template_id)
    require_not_archived(template)
    if values.version != template.version:
        raise ConflictError(
            "waiver_superseded",
            f"version={values.version} is not the current version={template.version}",
        )
    signature = WaiverSignature(
        id=values.id,
        template=template,
        version=template.version,
        user=athlete,
        signer_id=actor.user_id,
        method=method,
        signed_name=values.signed_name,
        signed_on=signed_on,
        pdf_sha256=template.current_file.sha256,
        file_id=values.file_id,
    )
    db.session.add(signature)
    return signature
