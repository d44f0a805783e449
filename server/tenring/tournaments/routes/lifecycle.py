from uuid import UUID

from flask_login import login_required

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.tournaments import lifecycle
from tenring.tournaments.permissions import require_organizer
from tenring.tournaments.routes.tags import RESERVATION_TAGS, TOURNAMENT_TAGS
from tenring.tournaments.schemas.tournaments import TournamentSchema
from tenring.tournaments.tournament_views import TournamentDetail, build_tournament_detail
from tenring.users.current import current_user

blueprint = ApiBlueprint("tournament_lifecycle", __name__)


@blueprint.route(
    "/tournaments/<uuid:tournament_id>/publish", methods=["POST"], tags=TOURNAMENT_TAGS
)
@login_required
@blueprint.response(200, TournamentSchema)
def publish_tournament(tournament_id: UUID) -> TournamentDetail:
    """Show a draft to the club and open its registration."""
    access = require_organizer(current_user.id, tournament_id)
    lifecycle.publish_tournament(tournament_id)
    commit_and_publish()
    return build_tournament_detail(access)


@blueprint.route("/tournaments/<uuid:tournament_id>/close", methods=["POST"], tags=TOURNAMENT_TAGS)
@login_required
@blueprint.response(200, TournamentSchema)
def close_tournament(tournament_id: UUID) -> TournamentDetail:
    """Close the registration."""
    access = require_organizer(current_user.id, tournament_id)
    lifecycle.close_tournament(tournament_id)
    commit_and_publish()
    return build_tournament_detail(access)


@blueprint.route(
    "/tournaments/<uuid:tournament_id>/reopen-registration", methods=["POST"], tags=TOURNAMENT_TAGS
)
@login_required
@blueprint.response(200, TournamentSchema)
def reopen_registration(tournament_id: UUID) -> TournamentDetail:
    """Open the registration of a closed or running tournament again, until its deadline."""
    access = require_organizer(current_user.id, tournament_id)
    lifecycle.reopen_registration(tournament_id)
    commit_and_publish()
    return build_tournament_detail(access)


@blueprint.route("/tournaments/<uuid:tournament_id>/start", methods=["POST"], tags=TOURNAMENT_TAGS)
@login_required
@blueprint.response(200, TournamentSchema)
def start_tournament(tournament_id: UUID) -> TournamentDetail:
    """Set the tournament running."""
    access = require_organizer(current_user.id, tournament_id)
    lifecycle.start_tournament(tournament_id)
    commit_and_publish()
    return build_tournament_detail(access)


@blueprint.route("/tournaments/<uuid:tournament_id>/finish", methods=["POST"], tags=TOURNAMENT_TAGS)
@login_required
@blueprint.response(200, TournamentSchema)
def finish_tournament(tournament_id: UUID) -> TournamentDetail:
    """Approve and lock the results."""
    access = require_organizer(current_user.id, tournament_id)
    lifecycle.finish_tournament(tournament_id)
    commit_and_publish()
    return build_tournament_detail(access)


@blueprint.route("/tournaments/<uuid:tournament_id>/reopen", methods=["POST"], tags=TOURNAMENT_TAGS)
@login_required
@blueprint.response(200, TournamentSchema)
def reopen_tournament(tournament_id: UUID) -> TournamentDetail:
    """Set a finished tournament running, so that its results can be corrected."""
    access = require_organizer(current_user.id, tournament_id)
    lifecycle.reopen_tournament(tournament_id)
    commit_and_publish()
    return build_tournament_detail(access)


@blueprint.route(
    "/tournaments/<uuid:tournament_id>/cancel", methods=["POST"], tags=RESERVATION_TAGS
)
@login_required
@blueprint.response(200, TournamentSchema)
def cancel_tournament(tournament_id: UUID) -> TournamentDetail:
    """Cancel the tournament, refund every entry once and release its lanes."""
    access = require_organizer(current_user.id, tournament_id)
    lifecycle.cancel_tournament(tournament_id, current_user.id)
    commit_and_publish()
    return build_tournament_detail(access)
