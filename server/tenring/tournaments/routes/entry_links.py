from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.tournaments import entry_links
from tenring.tournaments.capacity import count_entries
from tenring.tournaments.permissions import require_organizer
from tenring.tournaments.routes.tags import TOURNAMENT_TAGS
from tenring.tournaments.schemas.tournaments import (
    EntryLinkSchema,
    EntryLinkTokenSchema,
    TournamentSchema,
)
from tenring.tournaments.tournament_views import (
    TournamentDetail,
    TournamentView,
    build_tournament_detail,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("entry_links", __name__)


@blueprint.route("/entry-link", tags=TOURNAMENT_TAGS)
@login_required
@blueprint.arguments(EntryLinkTokenSchema, location="query", as_kwargs=True)
@blueprint.response(200, EntryLinkSchema)
def get_entry_link(token: str) -> dict[str, Any]:
    """Describe the tournament that an entry link leads to."""
    tournament = entry_links.get_linked_tournament(token)
    return {
        "tournament": TournamentView(tournament, count_entries(tournament.id)),
        "club": tournament.club,
        "has_access": entry_links.has_access(tournament, current_user.id),
    }


@blueprint.route("/entry-link/accept", methods=["POST"], tags=TOURNAMENT_TAGS)
@login_required
@blueprint.arguments(EntryLinkTokenSchema, as_kwargs=True)
@blueprint.response(204)
def accept_entry_link(token: str) -> None:
    """Become a guest who can see this tournament, sign its waivers and register."""
    entry_links.grant_guest_access(entry_links.get_linked_tournament(token), current_user.id)
    commit_and_publish()


@blueprint.route(
    "/tournaments/<uuid:tournament_id>/entry-link", methods=["POST"], tags=TOURNAMENT_TAGS
)
@login_required
@blueprint.response(200, TournamentSchema)
def rotate_entry_link(tournament_id: UUID) -> TournamentDetail:
    """Replace the entry link. Guests who opened the previous one keep their access."""
    access = require_organizer(current_user.id, tournament_id)
    entry_links.rotate_entry_token(tournament_id)
    commit_and_publish()
    return build_tournament_detail(access)
