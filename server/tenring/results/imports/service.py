from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import update

from tenring.core.i18n import translate_text
from tenring.core.queries import bulk_insert_rows
from tenring.extensions import db
from tenring.results.imports.plan import AthletePlan, ImportPlan
from tenring.results.imports.records import AthleteRecord
from tenring.results.scores.models import ScoreEntry, ScoreSource, ScoreState
from tenring.results.scores.service import mark_as_scored
from tenring.tournaments.guest_entries import GuestEntry, add_guest_entries
from tenring.tournaments.models import Registration, Tournament
from tenring.tournaments.standings_version import invalidate_standings
from tenring.users.models import User

MAX_PREVIEW_ATHLETE_COUNT = 20


def summarize_plan(plan: ImportPlan) -> dict[str, Any]:
    athletes = plan.athletes
    score_count = sum(len(athlete.record.values_by_series) for athlete in athletes)
    changed_count = sum(len(athlete.changed_values) for athlete in athletes)
    replaced_count = sum(len(athlete.replaced_score_ids) for athlete in athletes)
    return {
        **plan.table.summarize_rows(),
        "athlete_count": len(athletes),
        "unknown_athlete_count": sum(athlete.registration is None for athlete in athletes),
        "new_score_count": changed_count - replaced_count,
        "replaced_score_count": replaced_count,
        "unchanged_score_count": score_count - changed_count,
        "athletes": list(map(_describe_athlete, athletes[:MAX_PREVIEW_ATHLETE_COUNT])),
    }


def apply_plan(tournament: Tournament, plan: ImportPlan, actor: User) -> None:
    """`tournament` must have been locked before `plan` was made."""
    plan.table.require_no_errors()
    _add_guests(tournament, plan, actor)
    athletes = {athlete.registration: athlete for athlete in plan.athletes if athlete.registration}
    for registration, athlete in athletes.items():
        _update_registration(registration, athlete.record)
    has_changed_entries = any(map(db.session.is_modified, athletes))
    has_changed_scores = any(athlete.changed_values for athlete in plan.athletes)

    if has_changed_scores:
        _write_scores(tournament, athletes, actor.id)
        mark_as_scored(tournament)
    if has_changed_entries or has_changed_scores:
        invalidate_standings(tournament)


def _describe_athlete(athlete: AthletePlan) -> dict[str, Any]:
    record, registration = athlete.record, athlete.registration
    scores = [value.score_tenths for value in record.values_by_series.values()]
    return {
        "name": registration.user.name if registration else record.name,
        "start_number": registration.start_number if registration else record.start_number,
        "is_new_guest": registration is None,
        "series_count": len(scores),
        "total_tenths": sum(scores) if scores else None,
        "status": record.status,
    }


def _add_guests(tournament: Tournament, plan: ImportPlan, actor: User) -> None:
    athletes = [athlete for athlete in plan.athletes if athlete.registration is None]
    if not athletes:
        return
    guests = [
        GuestEntry(
            name=record.name
            or translate_text("results.unnamed_guest", actor.locale, number=record.start_number),
            home_club=record.home_club,
            division=record.division,
            start_number=record.start_number,
        )
        for record in (athlete.record for athlete in athletes)
    ]
    registrations = add_guest_entries(tournament, guests, actor.id)
    for athlete, registration in zip(athletes, registrations, strict=True):
        athlete.registration = registration


def _update_registration(registration: Registration, record: AthleteRecord) -> None:
    if record.status:
        registration.result_status = record.status
    if record.is_out_of_competition:
        registration.is_out_of_competition = True
    if record.total_inner_tens is not None:
        registration.imported_inner_ten_count = record.total_inner_tens


def _write_scores(
    tournament: Tournament, athletes: dict[Registration, AthletePlan], actor_id: UUID
) -> None:
    replaced_ids = [
        score_id for athlete in athletes.values() for score_id in athlete.replaced_score_ids
    ]
    db.session.execute(
        update(ScoreEntry).where(ScoreEntry.id.in_(replaced_ids)).values(state=ScoreState.REPLACED)
    )
    entered_at = datetime.now(UTC)
    rows = [
        {
            "tournament_id": tournament.id,
            "user_id": registration.user_id,
            "series": series,
            "score_tenths": value.score_tenths,
            "inner_tens": value.inner_tens,
            "source": ScoreSource.IMPORT,
            "entered_by_id": actor_id,
            "entered_at": entered_at,
        }
        for registration, athlete in athletes.items()
        for series, value in athlete.changed_values.items()
    ]
    bulk_insert_rows(ScoreEntry, rows)
