from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page
from tenring.core.queries import get_entity
from tenring.eligibility.models import WaiverTemplate
from tenring.eligibility.waivers import coverage, templates
from tenring.eligibility.waivers.coverage import WaiverCoverage
from tenring.eligibility.waivers.schemas import (
    WaiverAthletePageSchema,
    WaiverAthleteQuerySchema,
    WaiverCoverageSchema,
    WaiverTemplateCreateSchema,
    WaiverTemplateDetailSchema,
    WaiverTemplateSchema,
    WaiverTemplateUpdateSchema,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("waiver_templates", __name__)


@blueprint.route("/clubs/<uuid:club_id>/waiver-templates")
@login_required
@blueprint.response(200, WaiverCoverageSchema(many=True))
def list_waiver_templates(club_id: UUID) -> list[WaiverCoverage]:
    """List the club's waivers with the number of athletes who have signed each."""
    organizer = require_membership(current_user.id, club_id, Role.ORGANIZER)
    return coverage.list_coverages(organizer.club)


@blueprint.route("/waiver-templates", methods=["POST"])
@login_required
@blueprint.arguments(WaiverTemplateCreateSchema, as_kwargs=True)
@blueprint.response(201, WaiverTemplateSchema)
def create_waiver_template(club_id: UUID, **values: Any) -> WaiverTemplate:
    """Publish version 1 of a waiver."""
    organizer = require_membership(current_user.id, club_id, Role.ORGANIZER)
    template = templates.create_template(organizer, **values)
    commit_and_publish()
    return template


@blueprint.route("/waiver-templates/<uuid:template_id>")
@login_required
@blueprint.response(200, WaiverTemplateDetailSchema)
def get_waiver_template(template_id: UUID) -> WaiverCoverage:
    """Get a waiver with its versions."""
    return coverage.get_coverage(_get_managed_template(template_id))


@blueprint.route("/waiver-templates/<uuid:template_id>", methods=["PATCH"])
@login_required
@blueprint.arguments(WaiverTemplateUpdateSchema)
@blueprint.response(200, WaiverTemplateSchema)
def update_waiver_template(values: dict[str, Any], template_id: UUID) -> WaiverTemplate:
    """Change a waiver's settings, archive or restore it, or publish its next version."""
    club_id = get_entity(WaiverTemplate, template_id).club_id
    organizer = require_membership(current_user.id, club_id, Role.ORGANIZER)
    template = templates.update_template(organizer, template_id, **values)
    commit_and_publish()
    return template


@blueprint.route("/waiver-templates/<uuid:template_id>/athletes")
@login_required
@blueprint.arguments(WaiverAthleteQuerySchema, location="query")
@blueprint.response(200, WaiverAthletePageSchema)
def list_waiver_athletes(query: dict[str, Any], template_id: UUID) -> Page:
    """List the active athletes who have, or do not have, a valid signature."""
    return coverage.fetch_athlete_page(_get_managed_template(template_id), **query)


def _get_managed_template(template_id: UUID) -> WaiverTemplate:
    template = get_entity(WaiverTemplate, template_id)
    require_membership(current_user.id, template.club_id, Role.ORGANIZER)
    return template
