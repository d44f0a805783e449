from typing import Any
from uuid import UUID

from flask_login import login_required
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page, fetch_page
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.results.brackets.models import MatchResult
from tenring.results.scores import service
from tenring.results.scores.models import Penalty, ScoreEntry, ScoreState
from tenring.results.scores.schemas import (
    PenaltyCreateSchema,
    PenaltySchema,
    ResultUpdateSchema,
    ScoreCreateSchema,
    ScoreHistoryPageSchema,
    ScoreHistoryQuerySchema,
    ScoreReceiptSchema,
    ScoreSheetSchema,
)
from tenring.results.scores.sheet import build_score_sheet
from tenring.results.standings.ticker import queue_score_event
from tenring.tournaments.locking import lock_tournament
from tenring.tournaments.models import Tournament
from tenring.tournaments.permissions import require_official, require_organizer
from tenring.users.current import current_user

RESULT_TAGS = ["scores", "standings", "brackets"]

blueprint = ApiBlueprint("scores", __name__)


# No read has this tag: the app refetches on `score.saved`, at a limited rate.
@blueprint.route("/scores", methods=["POST"], tags=["score_sync"])
@login_required
@blueprint.arguments(ScoreCreateSchema)
@blueprint.idempotent_response(ScoreReceiptSchema)
def save_score(values: dict[str, Any]) -> tuple[dict[str, Any], int]:
    """Log a series score. It counts unless a later one exists or the tournament is finished."""
    tournament = require_official(current_user.id, values["tournament_id"]).tournament
    entry = find_replayed_entity(
        ScoreEntry, values["id"], ScoreEntry.entered_by_id, current_user.id
    )
    if entry:
        return build_receipt(lock_tournament(tournament.id), entry), 200

    entry = ScoreEntry(**values, entered_by_id=current_user.id)
    service.save_score(lock_tournament(tournament.id), entry)
    _commit_score(tournament, entry)
    return build_receipt(tournament, entry), 201


@blueprint.route("/scores/<uuid:score_id>/restore", methods=["POST"], tags=RESULT_TAGS)
@login_required
@blueprint.response(200, ScoreReceiptSchema)
def restore_score(score_id: UUID) -> dict[str, Any]:
    """Make a replaced, superseded or late value the current one."""
    logged_entry = get_entity(ScoreEntry, score_id)
    require_organizer(current_user.id, logged_entry.tournament_id)
    tournament = lock_tournament(logged_entry.tournament_id)
    entry = service.restore_score(tournament, logged_entry, current_user.id)
    _commit_score(tournament, entry)
    return build_receipt(tournament, entry)


@blueprint.route("/tournaments/<uuid:tournament_id>/score-sheet")
@login_required
@blueprint.response(200, ScoreSheetSchema)
def get_score_sheet(tournament_id: UUID) -> dict[str, Any]:
    """Return the confirmed entries by relay and lane, with their scores and penalties."""
    return build_score_sheet(require_official(current_user.id, tournament_id))


@blueprint.route("/tournaments/<uuid:tournament_id>/score-history")
@login_required
@blueprint.arguments(ScoreHistoryQuerySchema, location="query")
@blueprint.response(200, ScoreHistoryPageSchema)
def list_score_history(query: dict[str, Any], tournament_id: UUID) -> Page:
    """List the entered values, the most recently received first."""
    require_official(current_user.id, tournament_id)
    statement = (
        select(ScoreEntry)
        .options(joinedload(ScoreEntry.user), joinedload(ScoreEntry.entered_by))
        .where(ScoreEntry.tournament_id == tournament_id)
    )
    if query["user_id"]:
        statement = statement.where(ScoreEntry.user_id == query["user_id"])
    if query["exclude_current"]:
        statement = statement.where(ScoreEntry.state != ScoreState.CURRENT)
    sort_columns = (ScoreEntry.created_at, ScoreEntry.id)
    return fetch_page(
        statement, sort_columns, cursor=query["cursor"], limit=query["limit"], descending=True
    )


@blueprint.route("/penalties", methods=["POST"], tags=RESULT_TAGS)
@login_required
@blueprint.arguments(PenaltyCreateSchema)
@blueprint.idempotent_response(PenaltySchema)
def create_penalty(values: dict[str, Any]) -> tuple[Penalty, int]:
    """Deduct points from one series."""
    require_official(current_user.id, values["tournament_id"])
    penalty = find_replayed_entity(Penalty, values["id"], Penalty.created_by_id, current_user.id)
    if penalty:
        return penalty, 200

    penalty = Penalty(**values, created_by_id=current_user.id)
    service.add_penalty(lock_tournament(penalty.tournament_id), penalty)
    commit_and_publish()
    return penalty, 201


@blueprint.route("/penalties/<uuid:penalty_id>", methods=["DELETE"], tags=RESULT_TAGS)
@login_required
@blueprint.response(204)
def delete_penalty(penalty_id: UUID) -> None:
    """Revoke a penalty."""
    penalty = get_entity(Penalty, penalty_id)
    require_official(current_user.id, penalty.tournament_id)
    service.delete_penalty(lock_tournament(penalty.tournament_id), penalty)
    commit_and_publish()


@blueprint.route(
    "/tournaments/<uuid:tournament_id>/results/<uuid:user_id>", methods=["PATCH"], tags=RESULT_TAGS
)
@login_required
@blueprint.arguments(ResultUpdateSchema)
@blueprint.response(204)
def update_result(values: dict[str, Any], tournament_id: UUID, user_id: UUID) -> None:
    """Set or clear an athlete's DNS, DNF or DSQ, out-of-competition flag or shoot-off score."""
    require_official(current_user.id, tournament_id)
    service.update_result(lock_tournament(tournament_id), user_id, values)
    commit_and_publish()


def build_receipt(tournament: Tournament, entry: ScoreEntry | MatchResult) -> dict[str, Any]:
    return {
        "id": entry.id,
        "state": entry.state,
        "entered_at": entry.entered_at,
        "standings_version": tournament.standings_version,
    }


def _commit_score(tournament: Tournament, entry: ScoreEntry) -> None:
    # Ranking after the commit keeps the lock short and uncommitted scores out of the cache.
    commit_and_publish()
    if entry.state is ScoreState.CURRENT:
        queue_score_event(tournament)
        commit_and_publish()
