from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page
from tenring.tournaments import editing, lifecycle, tournament_views
from tenring.tournaments.permissions import TournamentAccess, require_organizer, require_viewer
from tenring.tournaments.schemas.tournaments import (
    TournamentCreateSchema,
    TournamentOfficersSchema,
    TournamentPageSchema,
    TournamentQuerySchema,
    TournamentSchema,
    TournamentSettingsSchema,
    TournamentSharingSchema,
)
from tenring.tournaments.tournament_views import TournamentDetail, build_tournament_detail
from tenring.users.current import current_user

blueprint = ApiBlueprint("tournaments", __name__)


@blueprint.route("/clubs/<uuid:club_id>/tournaments")
@login_required
@blueprint.arguments(TournamentQuerySchema, location="query")
@blueprint.response(200, TournamentPageSchema)
def list_tournaments(query: dict[str, Any], club_id: UUID) -> Page:
    """List the tournaments that the caller may see: running, upcoming, drafts, then past."""
    membership = require_membership(current_user.id, club_id, allow_guest=True)
    return tournament_views.list_tournaments(membership, **query)


@blueprint.route("/tournaments", methods=["POST"])
@login_required
@blueprint.arguments(TournamentCreateSchema)
@blueprint.response(201, TournamentSchema)
def create_tournament(values: dict[str, Any]) -> TournamentDetail:
    """Create a draft."""
    membership = require_membership(current_user.id, values.pop("club_id"), Role.ORGANIZER)
    tournament = editing.create_tournament(membership.club, **values)
    commit_and_publish()
    return build_tournament_detail(TournamentAccess(tournament, membership))


@blueprint.route("/tournaments/<uuid:tournament_id>")
@login_required
@blueprint.response(200, TournamentSchema)
def get_tournament(tournament_id: UUID) -> TournamentDetail:
    """Get a tournament with the caller's rights and their own, children's and followed entries."""
    return build_tournament_detail(require_viewer(current_user.id, tournament_id))


@blueprint.route("/tournaments/<uuid:tournament_id>", methods=["PATCH"])
@login_required
@blueprint.arguments(TournamentSettingsSchema(partial=True))
@blueprint.response(200, TournamentSchema)
def update_tournament(values: dict[str, Any], tournament_id: UUID) -> TournamentDetail:
    """Change the settings. A raised capacity promotes waitlisted athletes."""
    access = require_organizer(current_user.id, tournament_id)
    editing.update_tournament(tournament_id, values)
    commit_and_publish()
    return build_tournament_detail(access)


@blueprint.route("/tournaments/<uuid:tournament_id>", methods=["DELETE"])
@login_required
@blueprint.response(204)
def delete_tournament(tournament_id: UUID) -> None:
    """Delete a draft."""
    require_organizer(current_user.id, tournament_id)
    lifecycle.delete_draft(tournament_id)
    commit_and_publish()


@blueprint.route("/tournaments/<uuid:tournament_id>/officers", methods=["PUT"])
@login_required
@blueprint.arguments(TournamentOfficersSchema, as_kwargs=True)
@blueprint.response(200, TournamentSchema)
def set_tournament_officers(tournament_id: UUID, user_ids: list[UUID]) -> TournamentDetail:
    """Replace the range officers."""
    access = require_organizer(current_user.id, tournament_id)
    editing.set_officers(tournament_id, set(user_ids))
    commit_and_publish()
    return build_tournament_detail(access)


@blueprint.route("/tournaments/<uuid:tournament_id>/sharing", methods=["PUT"])
@login_required
@blueprint.arguments(TournamentSharingSchema, as_kwargs=True)
@blueprint.response(200, TournamentSchema)
def set_tournament_sharing(tournament_id: UUID, is_public: bool) -> TournamentDetail:
    """Turn the public start list and results on or off."""
    access = require_organizer(current_user.id, tournament_id)
    editing.set_public_sharing(tournament_id, is_public=is_public)
    commit_and_publish()
    return build_tournament_detail(access)
