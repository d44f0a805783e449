from datetime import date
from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.eligibility.models import WaiverSignature, WaiverTemplate
from tenring.eligibility.permissions import get_document_holder
from tenring.eligibility.waivers import signatures
from tenring.eligibility.waivers.schemas import (
    AthleteWaiverQuerySchema,
    AthleteWaiverSchema,
    PaperSignatureCreateSchema,
    WaiverDocumentSchema,
    WaiverRecordSchema,
    WaiverSignatureCreateSchema,
    WaiverSignatureSchema,
)
from tenring.eligibility.waivers.signatures import SignatureInput
from tenring.eligibility.waivers.status import AthleteWaiver, get_waivers_by_athlete
from tenring.users.current import current_user

blueprint = ApiBlueprint("waivers", __name__)


@blueprint.route("/clubs/<uuid:club_id>/waivers")
@login_required
@blueprint.arguments(AthleteWaiverQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, AthleteWaiverSchema(many=True))
def list_athlete_waivers(club_id: UUID, user_id: UUID | None) -> list[AthleteWaiver]:
    """List the club's waivers with one athlete's status; by default, the caller's."""
    actor = require_membership(current_user.id, club_id, allow_guest=True)
    athlete = get_document_holder(actor, user_id)
    return get_waivers_by_athlete(club_id, [athlete.id])[athlete.id]


@blueprint.route("/waiver-templates/<uuid:template_id>/document")
@login_required
@blueprint.arguments(AthleteWaiverQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, WaiverDocumentSchema)
def get_waiver_document(template_id: UUID, user_id: UUID | None) -> dict[str, Any]:
    """Get the current PDF, one athlete's status, and whether the caller may sign for them."""
    template = get_entity(WaiverTemplate, template_id)
    actor = require_membership(current_user.id, template.club_id, allow_guest=True)
    athlete = get_document_holder(actor, user_id)
    return {
        "athlete": athlete,
        "waiver": signatures.get_athlete_waiver(template, athlete.id),
        "file": template.current_file,
        "is_minor": athlete.is_minor_on(actor.club.today),
        "can_sign": signatures.can_sign_for(actor, athlete),
    }


@blueprint.route("/waiver-signatures", methods=["POST"])
@login_required
@blueprint.arguments(WaiverSignatureCreateSchema, as_kwargs=True)
@blueprint.idempotent_response(WaiverSignatureSchema)
def sign_waiver(
    user_id: UUID | None, has_agreed: bool, **values: Any
) -> tuple[WaiverSignature, int]:
    """Sign the current version for oneself or, as a guardian, for a child."""
    template = get_entity(WaiverTemplate, values["template_id"])
    actor = require_membership(current_user.id, template.club_id, allow_guest=True)
    athlete = get_document_holder(actor, user_id)
    if replayed_signature := _find_replayed_signature(values["id"]):
        return replayed_signature, 200
    signature = signatures.sign_waiver(actor, athlete, SignatureInput(**values))
    commit_and_publish()
    return signature, 201


@blueprint.route("/waiver-signatures/paper", methods=["POST"])
@login_required
@blueprint.arguments(PaperSignatureCreateSchema, as_kwargs=True)
@blueprint.idempotent_response(WaiverSignatureSchema)
def record_paper_waiver(
    user_id: UUID, signed_on: date, **values: Any
) -> tuple[WaiverSignature, int]:
    """Record that an athlete or their guardian signed the current version on paper."""
    template = get_entity(WaiverTemplate, values["template_id"])
    organizer = require_membership(current_user.id, template.club_id, Role.ORGANIZER)
    athlete = get_document_holder(organizer, user_id)
    if replayed_signature := _find_replayed_signature(values["id"]):
        return replayed_signature, 200
    signature = signatures.record_paper_signature(
        organizer, athlete, SignatureInput(**values), signed_on
    )
    commit_and_publish()
    return signature, 201


@blueprint.route("/waiver-signatures/<uuid:signature_id>")
@login_required
@blueprint.response(200, WaiverRecordSchema)
def get_waiver_record(signature_id: UUID) -> AthleteWaiver:
    """Get a signature with the PDF that was signed."""
    signature = get_entity(WaiverSignature, signature_id)
    actor = require_membership(current_user.id, signature.template.club_id, allow_guest=True)
    athlete = get_document_holder(actor, signature.user_id)
    return AthleteWaiver(athlete.id, signature.template, signature)


def _find_replayed_signature(signature_id: UUID) -> WaiverSignature | None:
    return find_replayed_entity(
        WaiverSignature, signature_id, WaiverSignature.signer_id, current_user.id
    )
