from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import get_entity
from tenring.logistics import service, templates
from tenring.logistics.models import LogisticsItem
from tenring.logistics.permissions import require_item_editor
from tenring.logistics.schemas import (
    LogisticsChecklistSchema,
    LogisticsItemCreateSchema,
    LogisticsItemSchema,
    LogisticsItemValuesSchema,
)
from tenring.tournaments import editing
from tenring.tournaments.models import Tournament
from tenring.tournaments.permissions import TournamentAccess, require_organizer
from tenring.tournaments.routes.tags import TOURNAMENT_TAGS
from tenring.tournaments.schemas.tournaments import TournamentSchema
from tenring.tournaments.tournament_views import TournamentDetail, build_tournament_detail
from tenring.users.current import current_user

blueprint = ApiBlueprint("logistics", __name__)
blueprints = [blueprint]


@blueprint.route("/tournaments/<uuid:tournament_id>/logistics")
@login_required
@blueprint.response(200, LogisticsChecklistSchema)
def get_logistics_checklist(tournament_id: UUID) -> service.Checklist:
    """Get the whole checklist as an organizer, or the own items as their owner."""
    tournament = get_entity(Tournament, tournament_id)
    membership = require_membership(current_user.id, tournament.club_id)
    checklist = service.get_checklist(tournament, membership)
    if not checklist.items:
        require_organizer(current_user.id, tournament_id)
    return checklist


@blueprint.route("/tournaments/<uuid:tournament_id>/logistics/starter", methods=["POST"])
@login_required
@blueprint.response(204)
def add_starter_checklist(tournament_id: UUID) -> None:
    """Fill an empty checklist with the usual items, in the caller's language."""
    require_organizer(current_user.id, tournament_id)
    templates.add_starter_items(tournament_id, current_user.locale)
    commit_and_publish()


@blueprint.route("/logistics-items", methods=["POST"])
@login_required
@blueprint.arguments(LogisticsItemCreateSchema)
@blueprint.response(201, LogisticsItemSchema)
def create_logistics_item(values: dict[str, Any]) -> LogisticsItem:
    """Add an item and notify its owner."""
    access = require_organizer(current_user.id, values.pop("tournament_id"))
    item = service.create_item(access.tournament.id, values, current_user.id)
    commit_and_publish()
    return item


@blueprint.route("/logistics-items/<uuid:item_id>", methods=["PATCH"])
@login_required
@blueprint.arguments(LogisticsItemValuesSchema(partial=True))
@blueprint.response(200, LogisticsItemSchema)
def update_logistics_item(values: dict[str, Any], item_id: UUID) -> LogisticsItem:
    """Change an item. Its owner may change the status, notes and attachments."""
    item = get_entity(LogisticsItem, item_id)
    require_item_editor(current_user.id, item, values.keys())
    service.update_item(item_id, values, current_user.id)
    commit_and_publish()
    return item


@blueprint.route("/logistics-items/<uuid:item_id>", methods=["DELETE"])
@login_required
@blueprint.response(204)
def delete_logistics_item(item_id: UUID) -> None:
    """Delete an item."""
    require_organizer(current_user.id, get_entity(LogisticsItem, item_id).tournament_id)
    service.delete_item(item_id)
    commit_and_publish()


@blueprint.route(
    "/tournaments/<uuid:tournament_id>/duplicate", methods=["POST"], tags=TOURNAMENT_TAGS
)
@login_required
@blueprint.response(201, TournamentSchema)
def duplicate_tournament(tournament_id: UUID) -> TournamentDetail:
    """Copy the settings and the logistics checklist into a new draft."""
    access = require_organizer(current_user.id, tournament_id)
    draft = editing.duplicate_tournament(access.tournament)
    templates.copy_items(access.tournament, draft)
    commit_and_publish()
    return build_tournament_detail(TournamentAccess(draft, access.membership))
