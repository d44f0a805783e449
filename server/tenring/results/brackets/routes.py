from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_login import login_required
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.extensions import db
from tenring.results.brackets import generation, match_results, scheduling
from tenring.results.brackets.models import Match, MatchResult
from tenring.results.brackets.queries import build_bracket
from tenring.results.brackets.schemas import (
    BracketCreateSchema,
    BracketSchema,
    MatchHistoryItemSchema,
    MatchResultCreateSchema,
    MatchScheduleSchema,
)
from tenring.results.scores.routes import build_receipt
from tenring.results.scores.schemas import ScoreReceiptSchema
from tenring.tournaments.locking import lock_tournament
from tenring.tournaments.permissions import require_official, require_organizer, require_viewer
from tenring.users.current import current_user

blueprint = ApiBlueprint("brackets", __name__)


@blueprint.route("/tournaments/<uuid:tournament_id>/bracket")
@login_required
@blueprint.response(200, BracketSchema)
def get_bracket(tournament_id: UUID) -> dict[str, Any]:
    """Return the matches, which are empty until the bracket is generated."""
    return build_bracket(require_viewer(current_user.id, tournament_id).tournament)


@blueprint.route("/tournaments/<uuid:tournament_id>/bracket", methods=["POST"])
@login_required
@blueprint.arguments(BracketCreateSchema)
@blueprint.response(201, BracketSchema)
def generate_bracket(values: dict[str, Any], tournament_id: UUID) -> dict[str, Any]:
    """Seed the best `qualifierCount` athletes, overall or of each division."""
    require_organizer(current_user.id, tournament_id)
    tournament = lock_tournament(tournament_id)
    generation.generate_bracket(tournament, **values)
    commit_and_publish()
    return build_bracket(tournament)


@blueprint.route("/tournaments/<uuid:tournament_id>/bracket/schedule", methods=["PUT"])
@login_required
@blueprint.arguments(MatchScheduleSchema)
@blueprint.response(200, BracketSchema)
def schedule_matches(values: dict[str, Any], tournament_id: UUID) -> dict[str, Any]:
    """Give every undecided match a time and two lanes, and reserve those against bookings."""
    require_organizer(current_user.id, tournament_id)
    tournament = lock_tournament(tournament_id)
    scheduling.schedule_matches(tournament, **values, actor_id=current_user.id)
    commit_and_publish()
    return build_bracket(tournament)


# No read has this tag: the app refetches on `standings.changed`, at a limited rate.
@blueprint.route("/match-results", methods=["POST"], tags=["score_sync"])
@login_required
@blueprint.arguments(MatchResultCreateSchema)
@blueprint.idempotent_response(ScoreReceiptSchema)
def save_match_result(values: dict[str, Any]) -> tuple[dict[str, Any], int]:
    """Log a match result and advance its winner. Only organizers may reset dependent matches."""
    reset_dependent_matches = values.pop("reset_dependent_matches")
    require_access = require_organizer if reset_dependent_matches else require_official
    require_access(current_user.id, values["tournament_id"])
    result = find_replayed_entity(
        MatchResult, values["id"], MatchResult.entered_by_id, current_user.id
    )
    tournament = lock_tournament(values["tournament_id"])
    if result:
        return build_receipt(tournament, result), 200

    result = MatchResult(**values, entered_by_id=current_user.id)
    match_results.save_match_result(
        tournament, result, reset_dependent_matches=reset_dependent_matches
    )
    commit_and_publish()
    return build_receipt(tournament, result), 201


@blueprint.route("/matches/<uuid:match_id>/history")
@login_required
@blueprint.response(200, MatchHistoryItemSchema(many=True))
def list_match_history(match_id: UUID) -> Sequence[MatchResult]:
    """List the results that were entered for a match, the most recently received first."""
    require_official(current_user.id, get_entity(Match, match_id).tournament_id)
    return db.session.scalars(
        select(MatchResult)
        .options(joinedload(MatchResult.winner), joinedload(MatchResult.entered_by))
        .where(MatchResult.match_id == match_id)
        .order_by(MatchResult.created_at.desc())
    ).all()
