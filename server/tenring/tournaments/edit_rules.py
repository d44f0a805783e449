"""Refuses settings that contradict one another, the entries, the schedule or the scores."""

from typing import Any

from sqlalchemy import func, select

from tenring.core.errors import ConflictError, InvalidInputError
from tenring.core.schemas import to_camel_case
from tenring.extensions import db
from tenring.tournaments.capacity import count_occupying_entries
from tenring.tournaments.models import Registration, RegistrationStatus, Relay, Tournament

MAX_DURATION_DAYS = 366


def require_valid_dates(tournament: Tournament) -> None:
    if not 0 <= (tournament.end_date - tournament.start_date).days < MAX_DURATION_DAYS:
        raise InvalidInputError(
            "invalid_tournament_dates",
            f"end_date={tournament.end_date} must be within {MAX_DURATION_DAYS} days "
            f"from start_date={tournament.start_date}",
            {"field": "endDate"},
        )
    if tournament.registration_deadline > tournament.last_day_end:
        raise InvalidInputError(
            "deadline_after_tournament",
            f"registration_deadline={tournament.registration_deadline} "
            f"is after end_date={tournament.end_date}",
            {"field": "registrationDeadline"},
        )


def require_consistent_changes(tournament: Tournament, changes: dict[str, Any]) -> None:
    """`changes` holds the values that differ from those of the locked `tournament`."""
    if "capacity" in changes:
        _require_capacity_for_entries(tournament, changes["capacity"])
    if "divisions" in changes:
        _require_entered_divisions(tournament, changes["divisions"])
    if name := _find_conflict_with_scores(tournament, changes):
        raise ConflictError(
            "fixed_by_scores",
            f"{name}={changes[name]} conflicts with recorded scores",
            {"field": to_camel_case(name)},
        )
    if name := _find_conflict_with_schedule(tournament, changes):
        raise ConflictError(
            "fixed_by_schedule",
            f"{name}={changes[name]} conflicts with scheduled relays",
            {"field": to_camel_case(name)},
        )


def _require_capacity_for_entries(tournament: Tournament, capacity: int) -> None:
    entry_count = count_occupying_entries(tournament.id)
    if capacity < entry_count:
        raise ConflictError(
            "capacity_below_entries",
            f"capacity={capacity} is below entry_count={entry_count}",
            {"field": "capacity", "entryCount": entry_count},
        )


def _require_entered_divisions(tournament: Tournament, divisions: list[str]) -> None:
    removed_division = db.session.scalar(
        select(Registration.division)
        .where(
            Registration.tournament_id == tournament.id,
            Registration.status != RegistrationStatus.WITHDRAWN,
            Registration.division.in_(set(tournament.divisions) - set(divisions)),
        )
        .limit(1)
    )
    if removed_division:
        raise ConflictError(
            "division_in_use",
            f"division={removed_division!r} has entries",
            {"field": "divisions", "division": removed_division},
        )


def _find_conflict_with_scores(tournament: Tournament, changes: dict[str, Any]) -> str | None:
    if not tournament.has_scores:
        return None
    if changes.get("series_count", tournament.series_count) < tournament.series_count:
        return "series_count"
    return next((name for name in ("discipline", "format") if name in changes), None)


def _find_conflict_with_schedule(tournament: Tournament, changes: dict[str, Any]) -> str | None:
    first_start, last_start = db.session.execute(
        select(func.min(Relay.start), func.max(Relay.start)).where(
            Relay.tournament_id == tournament.id
        )
    ).one()
    if first_start is None:
        return None
    first_day = first_start.astimezone(tournament.club.zone).date()
    last_day = last_start.astimezone(tournament.club.zone).date()
    if changes.get("start_date", first_day) > first_day:
        return "start_date"
    if changes.get("end_date", last_day) < last_day:
        return "end_date"
    return "discipline" if "discipline" in changes else None
