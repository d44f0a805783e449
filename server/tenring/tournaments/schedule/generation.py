"""Generates the relays of a tournament and reserves their lanes."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import islice, zip_longest
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import func, insert, select

from tenring.bookings.models import ReservationKind
from tenring.bookings.reservations import LanePeriod, reserve_lanes
from tenring.core.errors import ConflictError, InvalidInputError
from tenring.disciplines.catalog import DISCIPLINES
from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.lanes.periods import Period
from tenring.lanes.service import lock_lanes, sort_lanes
from tenring.tournaments.models import (
    Registration,
    RegistrationStatus,
    Relay,
    RelayAssignment,
    Tournament,
)
from tenring.tournaments.schedule.conflicts import (
    get_athlete_conflicts,
    get_lane_conflicts,
    lock_schedule,
)
from tenring.tournaments.schedule.planning import (
    RelayTime,
    distribute_athletes,
    generate_relay_times,
)
from tenring.tournaments.schedule.service import delete_relays, notify_assigned_athletes
from tenring.tournaments.standings_version import invalidate_standings
from tenring.tournaments.waitlist import update_offer_deadlines

# Bounds the work of one request, and the recursion depth of the matching.
MAX_RELAY_COUNT = 500


@dataclass(frozen=True, kw_only=True)
class ScheduleRequest:
    lane_ids: list[UUID]
    windows: list[Period]
    duration_minutes: int
    changeover_minutes: int
    # Adds relays for the athletes without a lane instead of replacing the schedule.
    keep_existing: bool = False
    cancel_bookings: bool = False


class Entrant(NamedTuple):
    registration_id: UUID
    user_id: UUID


@dataclass(frozen=True)
class PlannedRelay:
    time: RelayTime
    lane_ids: list[UUID]
    entrants: list[Entrant]


def generate_schedule(tournament_id: UUID, request: ScheduleRequest, actor_id: UUID) -> None:
    tournament = lock_schedule(tournament_id)
    _require_windows_within_dates(tournament, request.windows)
    lanes = sort_lanes(lock_lanes(tournament.club_id, request.lane_ids))
    _require_matching_distance(tournament, lanes)
    if not request.keep_existing:
        delete_relays(tournament)

    entrants = _list_unassigned_entrants(tournament)
    relays = _plan_relays(tournament, request, [lane.id for lane in lanes], entrants)
    _require_complete_plan(relays, len(entrants))
    used_relays = [relay for relay in relays if relay.entrants]
    reserve_lanes(
        tournament.club_id,
        [
            LanePeriod(lane_id, relay.time.reserved.start, relay.time.reserved.end)
            for relay in used_relays
            for lane_id in relay.lane_ids
        ],
        kind=ReservationKind.RELAY,
        owner_id=tournament.id,
        title=tournament.name,
        cancel_bookings=request.cancel_bookings,
        actor_id=actor_id,
    )
    _insert_relays(tournament, used_relays)

    invalidate_standings(tournament)
    update_offer_deadlines(tournament)
    notify_assigned_athletes(tournament, [entrant.user_id for entrant in entrants])


def _list_unassigned_entrants(tournament: Tournament) -> list[Entrant]:
    """The order keeps each division together, in the same or in consecutive relays."""
    rows = db.session.execute(
        select(Registration.id, Registration.user_id)
        .join(Registration.tournament)
        .where(
            Registration.tournament_id == tournament.id,
            Registration.status == RegistrationStatus.CONFIRMED,
            ~Registration.assignment.has(),
        )
        .order_by(
            func.array_position(Tournament.divisions, Registration.division),
            Registration.start_number,
        )
    ).all()
    if not rows:
        raise ConflictError(
            "no_entries_to_schedule",
            f"tournament_id={tournament.id} has no confirmed entry without a lane",
        )
    return [Entrant._make(row) for row in rows]


def _plan_relays(
    tournament: Tournament, request: ScheduleRequest, lane_ids: list[UUID], entrants: list[Entrant]
) -> list[PlannedRelay]:
    duration = timedelta(minutes=request.duration_minutes)
    changeover = timedelta(minutes=request.changeover_minutes)
    times = list(
        islice(generate_relay_times(request.windows, duration, changeover), MAX_RELAY_COUNT)
    )

    lane_conflicts = get_lane_conflicts(tournament, lane_ids)
    available_lane_ids = [
        [lane_id for lane_id in lane_ids if not time.reserved.overlaps_any(lane_conflicts[lane_id])]
        for time in times
    ]
    conflicts = get_athlete_conflicts(tournament, [entrant.user_id for entrant in entrants])
    blocked_relays = {
        user_id: {index for index, time in enumerate(times) if time.shooting.overlaps_any(periods)}
        for user_id, periods in conflicts.items()
    }
    distribution = distribute_athletes(
        [len(relay_lane_ids) for relay_lane_ids in available_lane_ids],
        [blocked_relays.get(entrant.user_id, set()) for entrant in entrants],
    )
    return [
        PlannedRelay(time, relay_lane_ids, [entrants[index] for index in indexes])
        for time, relay_lane_ids, indexes in zip(
            times, available_lane_ids, distribution, strict=True
        )
    ]


def _insert_relays(tournament: Tournament, planned_relays: list[PlannedRelay]) -> None:
    last_number = db.session.scalar(
        select(func.max(Relay.number)).where(Relay.tournament_id == tournament.id)
    )
    assignment_rows = []
    for number, planned in enumerate(planned_relays, start=(last_number or 0) + 1):
        relay = Relay(
            id=uuid4(),
            tournament_id=tournament.id,
            number=number,
            start=planned.time.shooting.start,
            end=planned.time.shooting.end,
        )
        db.session.add(relay)
        assignment_rows += [
            {
                "relay_id": relay.id,
                "lane_id": lane_id,
                "lane_index": index,
                "registration_id": entrant.registration_id if entrant else None,
            }
            for index, (lane_id, entrant) in enumerate(
                zip_longest(planned.lane_ids, planned.entrants)
            )
        ]
    db.session.flush()
    db.session.execute(
        insert(RelayAssignment).execution_options(render_nulls=True), assignment_rows
    )


def _require_complete_plan(relays: list[PlannedRelay], athlete_count: int) -> None:
    missing_count = athlete_count - sum(len(relay.entrants) for relay in relays)
    if not missing_count:
        return
    capacity = sum(len(relay.lane_ids) for relay in relays)
    message = f"missing_count={missing_count} of athlete_count={athlete_count} have no lane"
    if missing_count > athlete_count - capacity:
        raise ConflictError(
            "schedule_has_clashes",
            f"{message}, because athletes have relays in other tournaments",
            {"count": missing_count},
        )
    raise ConflictError("schedule_too_small", message, {"count": missing_count})


def _require_windows_within_dates(tournament: Tournament, windows: list[Period]) -> None:
    for window in windows:
        if window.start < tournament.first_day_start or window.end > tournament.last_day_end:
            raise InvalidInputError(
                "window_outside_tournament",
                f"start={window.start} to end={window.end} is outside the tournament's dates",
            )


def _require_matching_distance(tournament: Tournament, lanes: list[Lane]) -> None:
    distance_meters = DISCIPLINES[tournament.discipline].distance_meters
    for lane in lanes:
        if distance_meters and lane.distance_meters not in (distance_meters, None):
            raise InvalidInputError(
                "relay_lane_distance_differs",
                f"lane_id={lane.id} does not serve distance_meters={distance_meters}",
                {"field": "laneIds", "laneName": lane.name},
            )
