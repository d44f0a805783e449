from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import CertificationType, Role
from tenring.clubs.permissions import require_membership
from tenring.clubs.schemas import CertificationTypeNameSchema, CertificationTypeSchema
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import get_entity
from tenring.member_admin.certification_types import service
from tenring.users.current import current_user

blueprint = ApiBlueprint("certification_types", __name__)


@blueprint.route("/clubs/<uuid:club_id>/certification-types")
@login_required
@blueprint.response(200, CertificationTypeSchema(many=True))
def list_certification_types(club_id: UUID) -> list[CertificationType]:
    """List the certifications that the club recognizes."""
    require_membership(current_user.id, club_id, allow_guest=True)
    return service.list_certification_types(club_id)


@blueprint.route("/clubs/<uuid:club_id>/certification-types", methods=["POST"])
@login_required
@blueprint.arguments(CertificationTypeNameSchema, as_kwargs=True)
@blueprint.response(201, CertificationTypeSchema)
def create_certification_type(club_id: UUID, name: str) -> CertificationType:
    """Add a certification type."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    certification_type = service.create_certification_type(club_id, name)
    commit_and_publish()
    return certification_type


@blueprint.route("/certification-types/<uuid:certification_type_id>", methods=["PATCH"])
@login_required
@blueprint.arguments(CertificationTypeNameSchema, as_kwargs=True)
@blueprint.response(200, CertificationTypeSchema)
def rename_certification_type(certification_type_id: UUID, name: str) -> CertificationType:
    """Rename a certification type."""
    certification_type = _get_managed_type(certification_type_id)
    service.rename_certification_type(certification_type, name)
    commit_and_publish()
    return certification_type


@blueprint.route("/certification-types/<uuid:certification_type_id>", methods=["DELETE"])
@login_required
@blueprint.response(204)
def delete_certification_type(certification_type_id: UUID) -> None:
    """Delete a certification type that no rule or certification uses."""
    service.delete_certification_type(_get_managed_type(certification_type_id))
    commit_and_publish()


def _get_managed_type(certification_type_id: UUID) -> CertificationType:
    certification_type = get_entity(CertificationType, certification_type_id)
    require_membership(current_user.id, certification_type.club_id, Role.ORGANIZER)
    return certification_type
