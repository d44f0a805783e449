from sqlalchemy import exists, or_, select

from tenring.core.errors import ConflictError
from tenring.extensions import db
from tenring.results.brackets.models import MatchResult
from tenring.results.scores.models import ScoreEntry
from tenring.tournaments.models import Registration, RegistrationStatus
from tenring.tournaments.registrations import lock_registration


def require_no_results(registration: Registration) -> None:
    """A withdrawn entry leaves the standings, which must not erase a poor result."""
    lock_registration(registration)
    if registration.status is not RegistrationStatus.CONFIRMED:
        return
    if registration.result_status or _has_scores(registration):
        raise ConflictError("fixed_by_scores", f"registration_id={registration.id} has results")


def _has_scores(registration: Registration) -> bool:
    tournament_id, user_id = registration.tournament_id, registration.user_id
    has_series = exists().where(
        ScoreEntry.tournament_id == tournament_id, ScoreEntry.user_id == user_id
    )
    has_match = exists().where(
        MatchResult.tournament_id == tournament_id,
        or_(MatchResult.athlete_a_id == user_id, MatchResult.athlete_b_id == user_id),
    )
    return bool(db.session.scalar(select(has_series | has_match)))
