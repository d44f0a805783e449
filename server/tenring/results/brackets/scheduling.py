"""Gives the undecided matches their times and lanes, one round after the other."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import groupby
from uuid import UUID

from sqlalchemy import select

from tenring.bookings.models import ReservationKind
from tenring.bookings.reservations import LanePeriod, release_reservations, reserve_lanes
from tenring.clubs.guardians import include_guardian_ids
from tenring.core.errors import ConflictError, InvalidInputError
from tenring.extensions import db
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.results.brackets.models import Match
from tenring.tournaments.links import get_app_path
from tenring.tournaments.locking import require_status
from tenring.tournaments.models import (
    ACTIVE_STATUSES,
    Registration,
    Relay,
    RelayAssignment,
    Tournament,
)
from tenring.tournaments.standings_version import invalidate_standings
from tenring.users.models import User

LANES_PER_MATCH = 2


def schedule_matches(
    tournament: Tournament,
    *,
    start: datetime,
    duration_minutes: int,
    lane_ids: Sequence[UUID],
    cancel_bookings: bool = False,
    actor_id: UUID | None = None,
) -> None:
    """Replace the times of a locked tournament. Consecutive `lane_ids` form one match's pair."""
    require_status(tournament, *ACTIVE_STATUSES)
    matches = _list_undecided_matches(tournament)
    periods_by_match = _plan_periods(matches, start, timedelta(minutes=duration_minutes), lane_ids)
    periods = [period for pair in periods_by_match.values() for period in pair]
    _require_no_relay(matches, start, periods[-1].end)

    match_ids = [match.id for match in matches]
    release_reservations(tournament.id, kind=ReservationKind.MATCH, reference_ids=match_ids)
    reserve_lanes(
        tournament.club_id,
        periods,
        kind=ReservationKind.MATCH,
        owner_id=tournament.id,
        title=tournament.name,
        cancel_bookings=cancel_bookings,
        actor_id=actor_id,
    )
    for match, (period_a, period_b) in periods_by_match.items():
        match.scheduled_at = period_a.start
        match.lane_a_id, match.lane_b_id = period_a.lane_id, period_b.lane_id
    invalidate_standings(tournament)
    _notify_athletes(tournament, matches, start)


def release_match_lanes(tournament: Tournament) -> None:
    release_reservations(tournament.id, kind=ReservationKind.MATCH)


def _list_undecided_matches(tournament: Tournament) -> Sequence[Match]:
    matches = db.session.scalars(
        select(Match)
        .where(Match.tournament_id == tournament.id, Match.winner_id.is_(None))
        .order_by(Match.bracket_index, Match.slot)
    ).all()
    if not matches:
        raise ConflictError(
            "no_undecided_matches", f"tournament_id={tournament.id} has no match to schedule"
        )
    return matches


def _plan_periods(
    matches: Sequence[Match], start: datetime, duration: timedelta, lane_ids: Sequence[UUID]
) -> dict[Match, list[LanePeriod]]:
    lane_pairs = list(zip(lane_ids[::2], lane_ids[1::2], strict=False))
    periods_by_match = {}
    end = start
    for _, round_matches in groupby(sorted(matches, key=_get_stage), key=_get_stage):
        for index, match in enumerate(round_matches):
            pair_index = index % len(lane_pairs)
            if pair_index == 0:
                start, end = end, end + duration
            periods_by_match[match] = [
                LanePeriod(lane_id, start, end, match.id) for lane_id in lane_pairs[pair_index]
            ]
    return periods_by_match


def _get_stage(match: Match) -> tuple[int, bool]:
    """Order by distance from the final, so that all divisions end together, bronze first."""
    return match.round - match.round_count, not match.is_bronze


def _list_athlete_ids(matches: Sequence[Match]) -> set[UUID]:
    pairs = [(match.athlete_a_id, match.athlete_b_id) for match in matches]
    return {athlete_id for pair in pairs for athlete_id in pair if athlete_id}


def _require_no_relay(matches: Sequence[Match], start: datetime, end: datetime) -> None:
    conflict = db.session.execute(
        select(User.id, User.name)
        .select_from(RelayAssignment)
        .join(RelayAssignment.relay)
        .join(Relay.tournament)
        .join(RelayAssignment.registration)
        .join(Registration.user)
        .where(User.id.in_(_list_athlete_ids(matches)), Tournament.status.in_(ACTIVE_STATUSES))
        .where(Relay.start < end, Relay.end > start)
        .limit(1)
    ).first()
    if conflict:
        raise InvalidInputError(
            "match_overlaps_relay",
            f"user_id={conflict.id} has a relay between start={start} and end={end}",
            {"name": conflict.name},
        )


def _notify_athletes(tournament: Tournament, matches: Sequence[Match], start: datetime) -> None:
    send_notification(
        include_guardian_ids(tournament.club_id, _list_athlete_ids(matches)),
        "results.matches_scheduled",
        category=NotificationCategory.TOURNAMENTS,
        link=f"{get_app_path(tournament)}?tab=bracket",
        club_id=tournament.club_id,
        tournament=tournament.name,
        start=start.astimezone(tournament.club.zone),
    )
