from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import RowMapping, Select, bindparam, func, select

from tenring.core.events import queue_event
from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.results.scores.models import ScoreEntry, ScoreState
from tenring.results.standings.schemas import TickerSchema
from tenring.results.standings.service import get_standings
from tenring.tournaments.models import (
    Registration,
    RegistrationStatus,
    Relay,
    RelayAssignment,
    Tournament,
)
from tenring.tournaments.permissions import TournamentAccess, list_followed_ids
from tenring.tournaments.standings_version import get_tournament_room
from tenring.users.models import User

LEADER_COUNT = 8
LATEST_SCORE_COUNT = 8

_ticker_schema = TickerSchema()


def build_ticker(tournament: Tournament) -> dict[str, Any]:
    standings = get_standings(tournament)
    latest_scores = _list_latest_scores(tournament)
    return {
        "tournament_id": tournament.id,
        "standings_version": standings.version,
        "status": tournament.status,
        "discipline": tournament.discipline,
        "relay": next((score for score in latest_scores if score["relay_number"]), None),
        "leaders": [row for row in standings.rows[:LEADER_COUNT] if row.is_ranked],
        "latest_scores": latest_scores,
    }


def queue_score_event(tournament: Tournament) -> None:
    payload = _ticker_schema.dump(build_ticker(tournament))
    queue_event("score.saved", payload, [get_tournament_room(tournament.id)])


def list_followed_athletes(access: TournamentAccess) -> list[dict[str, Any]]:
    """List the standings and lanes of the athletes whom the viewer follows, and their own."""
    tournament = access.tournament
    user_ids = {access.membership.user_id, *list_followed_ids(access.membership)}
    rows = [row for row in get_standings(tournament).rows if row.user_id in user_ids]
    lane_names = {}
    if rows and tournament.schedule_published_at:
        statement = (
            select(Registration.user_id, Lane.name)
            .join(Registration.assignment)
            .join(RelayAssignment.lane)
            .where(Registration.tournament_id == tournament.id, Registration.user_id.in_(user_ids))
        )
        lane_names = dict(db.session.execute(statement).all())
    return [{"standing": row, "lane_name": lane_names.get(row.user_id)} for row in rows]


def _list_latest_scores(tournament: Tournament) -> Sequence[RowMapping]:
    parameters = {"tournament_id": tournament.id}
    return db.session.execute(_build_latest_scores_statement(), parameters).mappings().all()


@cache
def _build_latest_scores_statement() -> Select[*tuple[Any, ...]]:
    tournament_id = bindparam("tournament_id", type_=Tournament.id.type)
    relay_count = select(func.count()).where(Relay.tournament_id == tournament_id).correlate(None)
    scores = (
        select(ScoreEntry)
        .where(ScoreEntry.tournament_id == tournament_id, ScoreEntry.state == ScoreState.CURRENT)
        .order_by(ScoreEntry.created_at.desc(), ScoreEntry.id.desc())
        .limit(LATEST_SCORE_COUNT)
        .subquery()
    )
    return (
        select(
            scores.c.id,
            scores.c.user_id,
            User.name,
            scores.c.series,
            scores.c.score_tenths,
            Relay.number.label("relay_number"),
            relay_count.scalar_subquery().label("relay_count"),
        )
        .select_from(scores)
        .join(User, User.id == scores.c.user_id)
        .join(
            Registration,
            (Registration.tournament_id == tournament_id)
            & (Registration.user_id == scores.c.user_id)
            & (Registration.status == RegistrationStatus.CONFIRMED),
        )
        .outerjoin(RelayAssignment, RelayAssignment.registration_id == Registration.id)
        .outerjoin(Relay, Relay.id == RelayAssignment.relay_id)
        .order_by(scores.c.created_at.desc(), scores.c.id.desc())
    )
