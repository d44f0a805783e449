"""Changes to an athlete's result. Every function takes a locked tournament."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tenring.core.clock import clamp_to_now
from tenring.core.errors import ConflictError, InvalidInputError
from tenring.core.queries import assign_values
from tenring.disciplines.catalog import DISCIPLINES
from tenring.disciplines.scoring import validate_series
from tenring.extensions import db
from tenring.results.scores.conflicts import notify_of_late_entry, resolve_state
from tenring.results.scores.models import Penalty, ScoreEntry, ScoreSource, ScoreState
from tenring.tournaments.locking import require_status
from tenring.tournaments.models import (
    ACTIVE_STATUSES,
    Registration,
    RegistrationStatus,
    Tournament,
    TournamentStatus,
)
from tenring.tournaments.standings_version import increment_standings_version, invalidate_standings


def save_score(tournament: Tournament, entry: ScoreEntry) -> None:
    """Add a new `entry` to the log and set its `state`."""
    _validate_series_number(tournament, entry.series)
    validate_series(DISCIPLINES[tournament.discipline], entry.score_tenths, entry.inner_tens)
    _get_confirmed_registration(tournament, entry.user_id)

    current_entry = _find_current_entry(tournament, entry.user_id, entry.series)
    entry.entered_at = clamp_to_now(entry.entered_at)
    entry.state = resolve_state(tournament, entry.entered_at, current_entry)
    if entry.state is ScoreState.LATE:
        notify_of_late_entry(tournament, ScoreEntry, f"tournaments/{tournament.id}/score-history")
    if entry.state is ScoreState.CURRENT:
        if current_entry:
            current_entry.state = ScoreState.REPLACED
        mark_as_scored(tournament)
        increment_standings_version(tournament)
    db.session.add(entry)


def restore_score(tournament: Tournament, entry: ScoreEntry, actor_id: UUID) -> ScoreEntry:
    """Enter a logged value again, unless it equals the current one. Return the current entry."""
    require_status(tournament, *ACTIVE_STATUSES)
    current = _find_current_entry(tournament, entry.user_id, entry.series)
    values = (entry.score_tenths, entry.inner_tens)
    if current and (current.score_tenths, current.inner_tens) == values:
        return current

    restored_entry = ScoreEntry(
        tournament_id=tournament.id,
        user_id=entry.user_id,
        series=entry.series,
        score_tenths=entry.score_tenths,
        inner_tens=entry.inner_tens,
        source=ScoreSource.RESTORE,
        entered_by_id=actor_id,
        entered_at=datetime.now(UTC),
    )
    save_score(tournament, restored_entry)
    return restored_entry


def mark_as_scored(tournament: Tournament) -> None:
    tournament.has_scores = True
    if tournament.club.today >= tournament.start_date:
        tournament.status = TournamentStatus.RUNNING


def add_penalty(tournament: Tournament, penalty: Penalty) -> None:
    require_status(tournament, *ACTIVE_STATUSES)
    _validate_series_number(tournament, penalty.series)
    if penalty.deduction_tenths % 10 and not DISCIPLINES[tournament.discipline].is_decimal:
        raise InvalidInputError(
            "fractional_penalty",
            f"points={penalty.deduction_tenths / 10} must be whole in {tournament.discipline}",
            {"field": "points"},
        )
    _get_confirmed_registration(tournament, penalty.user_id)
    db.session.add(penalty)
    tournament.has_scores = True
    invalidate_standings(tournament)


def delete_penalty(tournament: Tournament, penalty: Penalty) -> None:
    require_status(tournament, *ACTIVE_STATUSES)
    db.session.delete(penalty)
    invalidate_standings(tournament)


def update_result(tournament: Tournament, user_id: UUID, values: dict[str, Any]) -> None:
    """Set the result status, out-of-competition flag or shoot-off score. The scores stay."""
    require_status(tournament, *ACTIVE_STATUSES)
    assign_values(_get_confirmed_registration(tournament, user_id), values)
    invalidate_standings(tournament)


def _validate_series_number(tournament: Tournament, series: int) -> None:
    if series > tournament.series_count:
        raise InvalidInputError(
            "invalid_series_number",
            f"series={series} must be between 1 and series_count={tournament.series_count}",
            {"field": "series", "max": tournament.series_count},
        )


def _get_confirmed_registration(tournament: Tournament, user_id: UUID) -> Registration:
    registration = db.session.scalar(
        select(Registration).where(
            Registration.tournament_id == tournament.id,
            Registration.user_id == user_id,
            Registration.status == RegistrationStatus.CONFIRMED,
        )
    )
    if registration is None:
        raise ConflictError(
            "athlete_not_entered",
            f"user_id={user_id} has no confirmed entry in tournament_id={tournament.id}",
        )
    return registration


def _find_current_entry(tournament: Tournament, user_id: UUID, series: int) -> ScoreEntry | None:
    return db.session.scalar(
        select(ScoreEntry).where(
            ScoreEntry.tournament_id == tournament.id,
            ScoreEntry.user_id == user_id,
            ScoreEntry.series == series,
            ScoreEntry.state == ScoreState.CURRENT,
        )
    )
