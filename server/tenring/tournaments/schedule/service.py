"""Changes, publishes and clears an existing schedule."""

from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete

from tenring.bookings.models import ReservationKind
from tenring.bookings.reservations import release_reservations
from tenring.core.errors import ConflictError, NotFoundError
from tenring.core.queries import get_entity
from tenring.extensions import db
from tenring.lanes.periods import Period
from tenring.tournaments.entry_management import require_confirmed
from tenring.tournaments.models import Registration, Relay, RelayAssignment, Tournament
from tenring.tournaments.notifications import notify_users
from tenring.tournaments.schedule.conflicts import get_athlete_conflicts, lock_schedule
from tenring.tournaments.schedule.views import get_start_list
from tenring.tournaments.standings_version import invalidate_standings
from tenring.tournaments.waitlist import update_offer_deadlines


def move_athlete(tournament_id: UUID, registration_id: UUID, assignment_id: UUID) -> None:
    """Give the athlete the lane `assignment_id`. An athlete who holds it gets the vacated one."""
    tournament = lock_schedule(tournament_id)
    registration = get_entity(Registration, registration_id)
    target = get_entity(RelayAssignment, assignment_id)
    if {registration.tournament_id, target.relay.tournament_id} != {tournament.id}:
        raise NotFoundError("not_found", f"resource is not in tournament_id={tournament.id}")
    require_confirmed(registration)
    source, displaced = registration.assignment, target.registration
    if source is target:
        return

    _require_no_conflict(tournament, registration, target.relay)
    if source and displaced:
        _require_no_conflict(tournament, displaced, source.relay)
    if source:
        source.registration_id = target.registration_id
    target.registration_id = registration.id

    invalidate_standings(tournament)
    moved_ids = [entry.user_id for entry in (registration, displaced) if entry]
    notify_assigned_athletes(tournament, moved_ids)


def publish_schedule(tournament_id: UUID) -> None:
    tournament = lock_schedule(tournament_id)
    if tournament.schedule_published_at:
        return
    athlete_ids = [entry.user_id for entry in get_start_list(tournament.id) if entry.relay_number]
    if not athlete_ids:
        raise ConflictError("schedule_empty", f"tournament_id={tournament.id} has no assignments")
    tournament.schedule_published_at = datetime.now(UTC)
    invalidate_standings(tournament)
    notify_users(tournament, athlete_ids, "tournaments.schedule_published", is_time_critical=True)


def clear_schedule(tournament_id: UUID) -> None:
    tournament = lock_schedule(tournament_id)
    delete_relays(tournament)
    invalidate_standings(tournament)
    update_offer_deadlines(tournament)


def delete_relays(tournament: Tournament) -> None:
    db.session.execute(delete(Relay).where(Relay.tournament_id == tournament.id))
    release_reservations(tournament.id, kind=ReservationKind.RELAY)
    tournament.schedule_published_at = None


def notify_assigned_athletes(tournament: Tournament, athlete_ids: Collection[UUID]) -> None:
    """Report a change to a published schedule. A draft changes silently."""
    if tournament.schedule_published_at:
        notify_users(tournament, athlete_ids, "tournaments.lane_changed", is_time_critical=True)


def _require_no_conflict(tournament: Tournament, registration: Registration, relay: Relay) -> None:
    conflicts = get_athlete_conflicts(tournament, [registration.user_id])[registration.user_id]
    if Period(relay.start, relay.end).overlaps_any(conflicts):
        raise ConflictError(
            "athlete_in_other_relay",
            f"user_id={registration.user_id} has another relay during relay_id={relay.id}",
            {"name": registration.user.name},
        )
