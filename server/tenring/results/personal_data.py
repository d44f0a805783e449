from typing import Any
from uuid import UUID

from sqlalchemy import select

from tenring.extensions import db
from tenring.results.brackets.models import MatchResult
from tenring.results.scores.models import Penalty, ScoreEntry, ScoreState
from tenring.results.scores.schemas import PenaltySchema, SeriesScoreSchema
from tenring.tournaments.models import Tournament

DELETION_POLICIES = {
    "score_entries": "Kept as results; the athlete and the official are shown without a name.",
    "penalties": "Kept as results; the reason, which is free text about the athlete, is removed.",
    "matches": "Kept as results; the athlete is shown without a name.",
    "match_results": "Kept as results; the athlete and the official are shown without a name.",
}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    scores = db.session.execute(
        select(Tournament.name, ScoreEntry)
        .join(ScoreEntry, ScoreEntry.tournament_id == Tournament.id)
        .where(ScoreEntry.user_id == user_id, ScoreEntry.state == ScoreState.CURRENT)
        .order_by(Tournament.start_date, Tournament.id, ScoreEntry.series)
    )
    penalties = db.session.execute(
        select(Tournament.name, Penalty)
        .join(Penalty, Penalty.tournament_id == Tournament.id)
        .where(Penalty.user_id == user_id)
    )
    match_results = db.session.execute(
        select(Tournament.name, MatchResult)
        .join(MatchResult, MatchResult.tournament_id == Tournament.id)
        .where((MatchResult.athlete_a_id == user_id) | (MatchResult.athlete_b_id == user_id))
        .where(MatchResult.state == ScoreState.CURRENT)
    )
    score_schema, penalty_schema = SeriesScoreSchema(), PenaltySchema()
    return {
        "scores": [{"tournament": name, **score_schema.dump(score)} for name, score in scores],
        "penalties": [
            {"tournament": name, **penalty_schema.dump(penalty)} for name, penalty in penalties
        ],
        "matches": [
            {"tournament": name, **_describe_match(result, user_id)}
            for name, result in match_results
        ],
    }


def delete_personal_data(user_id: UUID) -> None:
    for penalty in db.session.scalars(select(Penalty).where(Penalty.user_id == user_id)):
        penalty.reason = ""


def _describe_match(result: MatchResult, user_id: UUID) -> dict[str, Any]:
    tenths = result.score_a_tenths if result.athlete_a_id == user_id else result.score_b_tenths
    return {
        "score": None if tenths is None else tenths / 10,
        "isWinner": result.winner_id == user_id,
    }
