from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page
from tenring.core.queries import get_entity
from tenring.core.rate_limits import limit_per_user
from tenring.marketplace.models import Product
from tenring.messaging.models import ContentReport, Message, ReportResolution
from tenring.messaging.participants import require_participant
from tenring.moderation import service
from tenring.moderation.schemas import (
    ContentReportCreateSchema,
    ContentReportPageSchema,
    ContentReportQuerySchema,
    ContentReportResolutionSchema,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("moderation", __name__)
blueprints = [blueprint]


@blueprint.route("/content-reports", methods=["POST"])
@login_required
@limit_per_user("30 per hour")
@blueprint.arguments(ContentReportCreateSchema)
@blueprint.response(204)
def report_content(values: dict[str, Any]) -> None:
    """Report a message or a listing to the club's organizers."""
    if values["message_id"]:
        message = get_entity(Message, values["message_id"])
        actor = require_participant(current_user.id, message.thread)
        service.report_message(actor, message, values["reason"], values["note"])
    else:
        product = get_entity(Product, values["product_id"])
        actor = require_membership(current_user.id, product.club_id)
        service.report_product(actor, product, values["reason"], values["note"])
    commit_and_publish()


@blueprint.route("/clubs/<uuid:club_id>/content-reports")
@login_required
@blueprint.arguments(ContentReportQuerySchema, location="query")
@blueprint.response(200, ContentReportPageSchema)
def list_content_reports(query: dict[str, Any], club_id: UUID) -> Page:
    """List the moderation queue."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    return service.fetch_report_page(club_id, **query)


@blueprint.route("/content-reports/<uuid:report_id>/resolve", methods=["POST"])
@login_required
@blueprint.arguments(ContentReportResolutionSchema, as_kwargs=True)
@blueprint.response(204)
def resolve_content_report(report_id: UUID, resolution: ReportResolution) -> None:
    """Dismiss a report, or delete the message or archive the listing that it names."""
    report = get_entity(ContentReport, report_id)
    organizer = require_membership(current_user.id, report.club_id, Role.ORGANIZER)
    service.resolve_report(organizer, report, resolution)
    commit_and_publish()
