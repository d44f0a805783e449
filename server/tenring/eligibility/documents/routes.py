from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import STAFF_ROLES, CertificationType, Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page, PageQuerySchema
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.eligibility.documents import certifications, licenses
from tenring.eligibility.documents.certifications import CertificationInput
from tenring.eligibility.documents.licenses import ClubLicense
from tenring.eligibility.documents.overview import build_overview
from tenring.eligibility.documents.schemas import (
    CertificationCreateSchema,
    CertificationSchema,
    DocumentDecisionSchema,
    DocumentHolderSchema,
    DocumentOverviewSchema,
    LicenseDecisionSchema,
    LicenseSaveSchema,
    LicenseSchema,
    PendingDocumentPageSchema,
    SignOffCreateSchema,
)
from tenring.eligibility.documents.verification_queue import fetch_pending_page
from tenring.eligibility.models import Certification, DocumentStatus, License
from tenring.eligibility.permissions import get_document_holder
from tenring.users.current import current_user

blueprint = ApiBlueprint("documents", __name__)


@blueprint.route("/clubs/<uuid:club_id>/documents")
@login_required
@blueprint.arguments(DocumentHolderSchema, location="query", as_kwargs=True)
@blueprint.response(200, DocumentOverviewSchema)
def get_documents(club_id: UUID, user_id: UUID | None) -> dict[str, Any]:
    """Get a person's license, certifications and waiver status; by default, the caller's."""
    actor = require_membership(current_user.id, club_id, allow_guest=True)
    return build_overview(actor, get_document_holder(actor, user_id))


@blueprint.route("/clubs/<uuid:club_id>/pending-documents")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PendingDocumentPageSchema)
def list_pending_documents(query: dict[str, Any], club_id: UUID) -> Page:
    """List the documents to verify, oldest first."""
    organizer = require_membership(current_user.id, club_id, Role.ORGANIZER)
    return fetch_pending_page(organizer.club, **query)


@blueprint.route("/clubs/<uuid:club_id>/license", methods=["PUT"])
@login_required
@blueprint.arguments(LicenseSaveSchema, as_kwargs=True)
@blueprint.response(200, LicenseSchema)
def save_license(club_id: UUID, user_id: UUID | None, **values: Any) -> ClubLicense:
    """Enter or edit a person's license. An edit makes it pending in all of their clubs."""
    actor = require_membership(current_user.id, club_id, allow_guest=True)
    license = licenses.save_license(actor, get_document_holder(actor, user_id), **values)
    commit_and_publish()
    return ClubLicense(license, actor.club)


@blueprint.route("/clubs/<uuid:club_id>/license", methods=["DELETE"])
@login_required
@blueprint.arguments(DocumentHolderSchema, location="query", as_kwargs=True)
@blueprint.response(204)
def delete_license(club_id: UUID, user_id: UUID | None) -> None:
    """Delete a person's license."""
    actor = require_membership(current_user.id, club_id, allow_guest=True)
    licenses.delete_license(actor, get_document_holder(actor, user_id))
    commit_and_publish()


@blueprint.route("/licenses/<uuid:license_id>/review", methods=["POST"])
@login_required
@blueprint.arguments(LicenseDecisionSchema, as_kwargs=True)
@blueprint.response(204)
def review_license(
    license_id: UUID, club_id: UUID, revision: int, is_verified: bool, note: str
) -> None:
    """Verify or reject one revision of a license for one club."""
    organizer = require_membership(current_user.id, club_id, Role.ORGANIZER)
    license = get_entity(License, license_id)
    get_document_holder(organizer, license.user_id)
    licenses.review_license(organizer, license, revision, _to_status(is_verified), note)
    commit_and_publish()


@blueprint.route("/certifications", methods=["POST"])
@login_required
@blueprint.arguments(CertificationCreateSchema, as_kwargs=True)
@blueprint.idempotent_response(CertificationSchema)
def submit_certification(user_id: UUID | None, **values: Any) -> tuple[Certification, int]:
    """Hand in a certification for the club to verify."""
    club_id = get_entity(CertificationType, values["certification_type_id"]).club_id
    actor = require_membership(current_user.id, club_id, allow_guest=True)
    holder = get_document_holder(actor, user_id)
    if replayed_certification := _find_replayed_certification(values["id"], holder.id):
        return replayed_certification, 200
    certification = certifications.submit_certification(actor, holder, CertificationInput(**values))
    commit_and_publish()
    return certification, 201


@blueprint.route("/sign-offs", methods=["POST"])
@login_required
@blueprint.arguments(SignOffCreateSchema, as_kwargs=True)
@blueprint.idempotent_response(CertificationSchema)
def issue_sign_off(user_id: UUID | None, **values: Any) -> tuple[Certification, int]:
    """Issue a safety sign-off: a certification that is verified from the start."""
    club_id = get_entity(CertificationType, values["certification_type_id"]).club_id
    actor = require_membership(current_user.id, club_id, *STAFF_ROLES)
    holder = get_document_holder(actor, user_id)
    if replayed_sign_off := _find_replayed_certification(values["id"], holder.id):
        return replayed_sign_off, 200
    sign_off = certifications.issue_sign_off(actor, holder, CertificationInput(**values))
    commit_and_publish()
    return sign_off, 201


@blueprint.route("/certifications/<uuid:certification_id>/review", methods=["POST"])
@login_required
@blueprint.arguments(DocumentDecisionSchema, as_kwargs=True)
@blueprint.response(204)
def review_certification(certification_id: UUID, is_verified: bool, note: str) -> None:
    """Verify or reject a certification."""
    club_id = get_entity(Certification, certification_id).certification_type.club_id
    organizer = require_membership(current_user.id, club_id, Role.ORGANIZER)
    certifications.review_certification(organizer, certification_id, _to_status(is_verified), note)
    commit_and_publish()


@blueprint.route("/certifications/<uuid:certification_id>", methods=["DELETE"])
@login_required
@blueprint.response(204)
def delete_certification(certification_id: UUID) -> None:
    """Delete a certification or revoke a sign-off."""
    certification = get_entity(Certification, certification_id)
    club_id = certification.certification_type.club_id
    actor = require_membership(current_user.id, club_id, allow_guest=True)
    get_document_holder(actor, certification.user_id)
    certifications.delete_certification(actor, certification)
    commit_and_publish()


def _to_status(is_verified: bool) -> DocumentStatus:
    return DocumentStatus.VERIFIED if is_verified else DocumentStatus.REJECTED


def _find_replayed_certification(certification_id: UUID, holder_id: UUID) -> Certification | None:
    return find_replayed_entity(Certification, certification_id, Certification.user_id, holder_id)
