"""Everything that score entry needs, in one response that the app keeps for offline use."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, RowMapping, Select, select

from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.results.scores.models import Penalty, ScoreEntry, ScoreState
from tenring.tournaments.models import Registration, RegistrationStatus, Relay, RelayAssignment
from tenring.tournaments.permissions import TournamentAccess
from tenring.users.models import User


def build_score_sheet(access: TournamentAccess) -> dict[str, Any]:
    tournament = access.tournament
    scores = _group_by_user(
        select(
            ScoreEntry.user_id, ScoreEntry.series, ScoreEntry.score_tenths, ScoreEntry.inner_tens
        )
        .where(ScoreEntry.tournament_id == tournament.id, ScoreEntry.state == ScoreState.CURRENT)
        .order_by(ScoreEntry.series)
    )
    penalties = _group_by_user(
        select(
            Penalty.user_id, Penalty.id, Penalty.series, Penalty.deduction_tenths, Penalty.reason
        )
        .where(Penalty.tournament_id == tournament.id)
        .order_by(Penalty.series, Penalty.created_at)
    )
    return {
        "tournament": tournament,
        "standings_version": tournament.standings_version,
        "is_organizer": access.is_organizer,
        "athletes": [
            {**row, "scores": scores[row["user_id"]], "penalties": penalties[row["user_id"]]}
            for row in list_starters(tournament.id)
        ],
    }


def list_starters(tournament_id: UUID) -> Sequence[RowMapping]:
    """List the confirmed entries by relay and lane, then the unscheduled ones by start number."""
    statement = (
        select(
            Registration.user_id,
            User.name,
            Registration.start_number,
            Registration.division,
            Registration.home_club,
            Registration.result_status,
            Registration.is_out_of_competition,
            Registration.shoot_off_tenths,
            Relay.number.label("relay_number"),
            Relay.start.label("relay_start"),
            Lane.name.label("lane_name"),
        )
        .join(User, User.id == Registration.user_id)
        .outerjoin(RelayAssignment, RelayAssignment.registration_id == Registration.id)
        .outerjoin(Relay, Relay.id == RelayAssignment.relay_id)
        .outerjoin(Lane, Lane.id == RelayAssignment.lane_id)
        .where(
            Registration.tournament_id == tournament_id,
            Registration.status == RegistrationStatus.CONFIRMED,
        )
        .order_by(Relay.number, RelayAssignment.lane_index, Registration.start_number)
    )
    return db.session.execute(statement).mappings().all()


def _group_by_user(
    statement: Select[*tuple[Any, ...]],
) -> defaultdict[UUID, list[Row[*tuple[Any, ...]]]]:
    rows_by_user_id = defaultdict(list)
    for row in db.session.execute(statement).all():
        rows_by_user_id[row.user_id].append(row)
    return rows_by_user_id
