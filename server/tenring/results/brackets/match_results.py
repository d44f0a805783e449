from collections.abc import Sequence

from sqlalchemy import select, update

from tenring.core.clock import clamp_to_now
from tenring.core.errors import ConflictError, InvalidInputError
from tenring.extensions import db
from tenring.results.brackets.models import Match, MatchResult
from tenring.results.brackets.tree import BracketTree
from tenring.results.scores.conflicts import notify_of_late_entry, resolve_state
from tenring.results.scores.models import ScoreState
from tenring.results.scores.service import mark_as_scored
from tenring.tournaments.models import Tournament
from tenring.tournaments.standings_version import invalidate_standings


def save_match_result(
    tournament: Tournament, result: MatchResult, *, reset_dependent_matches: bool = False
) -> None:
    """Log a new `result` of a locked tournament, set its `state` and advance its winner."""
    match = _get_match(tournament, result)
    _resolve_winner(result)
    current_result = db.session.scalar(
        select(MatchResult).where(
            MatchResult.match_id == match.id, MatchResult.state == ScoreState.CURRENT
        )
    )
    result.entered_at = clamp_to_now(result.entered_at)
    result.state = resolve_state(tournament, result.entered_at, current_result)
    if result.state is ScoreState.LATE:
        link = f"tournaments/{tournament.id}/matches/{match.id}"
        notify_of_late_entry(tournament, MatchResult, link)
    if result.state is ScoreState.CURRENT:
        _apply_result(match, result, reset_dependent_matches)
        mark_as_scored(tournament)
        invalidate_standings(tournament)
    db.session.add(result)


def _get_match(tournament: Tournament, result: MatchResult) -> Match:
    """A result that was entered offline can arrive after a correction or a new draw."""
    match = db.session.scalar(
        select(Match).where(
            Match.id == result.match_id,
            Match.tournament_id == tournament.id,
            Match.athlete_a_id == result.athlete_a_id,
            Match.athlete_b_id == result.athlete_b_id,
        )
    )
    if match is None:
        raise ConflictError(
            "match_pairing_changed",
            f"match_id={result.match_id} is not between athlete_a_id={result.athlete_a_id} "
            f"and athlete_b_id={result.athlete_b_id}",
        )
    return match


def _resolve_winner(result: MatchResult) -> None:
    """The higher score wins. A walkover and level scores need a named winner."""
    score_a, score_b = result.score_a_tenths or 0, result.score_b_tenths or 0
    possible_ids = [result.athlete_a_id, result.athlete_b_id]
    if score_a != score_b:
        possible_ids = [result.athlete_a_id if score_a > score_b else result.athlete_b_id]
        result.winner_id = result.winner_id or possible_ids[0]
    if result.winner_id not in possible_ids:
        raise InvalidInputError(
            "invalid_match_winner",
            f"winnerId={result.winner_id} must be one of {', '.join(map(str, possible_ids))}",
            {"field": "winnerId"},
        )


def _apply_result(match: Match, result: MatchResult, reset_dependent_matches: bool) -> None:
    tree = BracketTree(_list_later_matches(match))
    is_same_winner = match.winner_id == result.winner_id
    dependent_matches = [] if is_same_winner else tree.list_dependent_matches(match)
    dependent_ids = [dependent_match.id for dependent_match in dependent_matches]
    if dependent_ids and not reset_dependent_matches:
        raise ConflictError(
            "dependent_matches_decided",
            f"another winner of match_id={match.id} resets {len(dependent_ids)} decided matches",
            {"count": len(dependent_ids), "matchIds": list(map(str, dependent_ids))},
        )
    db.session.execute(
        update(MatchResult)
        .where(
            MatchResult.match_id.in_([match.id, *dependent_ids]),
            MatchResult.state == ScoreState.CURRENT,
        )
        .values(state=ScoreState.REPLACED)
    )
    tree.set_winner(match, result.winner_id)


def _list_later_matches(match: Match) -> Sequence[Match]:
    statement = select(Match).where(
        Match.tournament_id == match.tournament_id,
        Match.bracket_index == match.bracket_index,
        Match.round > match.round,
    )
    return db.session.scalars(statement).all()
