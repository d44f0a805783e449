"""Reads the start list and the schedule as plain rows, which is several times faster than ORM."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.tournaments.models import (
    Registration,
    RegistrationStatus,
    Relay,
    RelayAssignment,
)
from tenring.tournaments.permissions import TournamentAccess
from tenring.users.models import User


@dataclass(frozen=True)
class StartListEntry:
    id: UUID
    user_id: UUID
    name: str
    start_number: int
    division: str | None
    home_club: str
    relay_number: int | None
    lane_name: str | None


@dataclass(frozen=True)
class AssignmentView:
    id: UUID
    lane_id: UUID
    lane_name: str
    entry: StartListEntry | None


@dataclass(frozen=True)
class RelayView:
    id: UUID
    number: int
    start: datetime
    end: datetime
    assignments: list[AssignmentView] = field(default_factory=list)


@dataclass(frozen=True)
class ScheduleView:
    is_published: bool
    relays: list[RelayView]
    unassigned_entries: list[StartListEntry]


def get_start_list(tournament_id: UUID) -> list[StartListEntry]:
    """List the confirmed entries by relay and lane, then those without a lane."""
    rows = db.session.execute(
        select(
            Registration.id,
            Registration.user_id,
            User.name,
            Registration.start_number,
            Registration.division,
            Registration.home_club,
            Relay.number.label("relay_number"),
            Lane.name.label("lane_name"),
        )
        .join(Registration.user)
        .outerjoin(Registration.assignment)
        .outerjoin(RelayAssignment.relay)
        .outerjoin(RelayAssignment.lane)
        .where(
            Registration.tournament_id == tournament_id,
            Registration.status == RegistrationStatus.CONFIRMED,
        )
        .order_by(Relay.number, RelayAssignment.lane_index, Registration.start_number)
    )
    return [StartListEntry(**row) for row in rows.mappings()]


def build_schedule_view(access: TournamentAccess) -> ScheduleView:
    """Only officials see a draft; to everyone else all entries are unassigned until then."""
    tournament = access.tournament
    is_published = tournament.schedule_published_at is not None
    entries = get_start_list(tournament.id)
    if not is_published and not access.is_official:
        return ScheduleView(is_published, [], entries)
    unassigned_entries = [entry for entry in entries if entry.relay_number is None]
    return ScheduleView(is_published, _list_relays(tournament.id, entries), unassigned_entries)


def _list_relays(tournament_id: UUID, entries: list[StartListEntry]) -> list[RelayView]:
    relay_rows = db.session.execute(
        select(Relay.id, Relay.number, Relay.start, Relay.end)
        .where(Relay.tournament_id == tournament_id)
        .order_by(Relay.number)
    )
    relays = {row.number: RelayView(*row) for row in relay_rows}
    assignment_rows = db.session.execute(
        select(
            Relay.number,
            RelayAssignment.id,
            RelayAssignment.lane_id,
            Lane.name,
            RelayAssignment.registration_id,
        )
        .join(RelayAssignment.relay)
        .join(RelayAssignment.lane)
        .where(Relay.id.in_([relay.id for relay in relays.values()]))
        .order_by(RelayAssignment.lane_index)
    )
    entries_by_id = {entry.id: entry for entry in entries}
    for number, assignment_id, lane_id, lane_name, registration_id in assignment_rows:
        entry = entries_by_id.get(registration_id) if registration_id else None
        relays[number].assignments.append(AssignmentView(assignment_id, lane_id, lane_name, entry))
    return list(relays.values())
