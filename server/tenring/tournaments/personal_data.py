from typing import Any
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from tenring.core.schemas import format_instant
from tenring.extensions import db
from tenring.tournaments.departure import remove_from_all_tournaments
from tenring.tournaments.models import (
    Registration,
)
from tenring.tournaments.standings_version import invalidate_user_standings

DELETION_POLICIES = {
    "registrations": "Future entries are withdrawn; results stay without name and home club.",
    "tournament_officers": "Deleted.",
    "tournament_guests": "Deleted.",
}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    return {"tournamentEntries": [_export_entry(entry) for entry in _list_entries(user_id)]}


def delete_personal_data(user_id: UUID) -> None:
    invalidate_user_standings(user_id)
    remove_from_all_tournaments(user_id)
    db.session.execute(
        update(Registration).where(Registration.user_id == user_id).values(home_club="")
    )


def _list_entries(user_id: UUID) -> list[Registration]:
    statement = (
        select(Registration)
        .options(joinedload(Registration.tournament))
        .where(Registration.user_id == user_id)
        .order_by(Registration.sequence_number)
    )
    return list(db.session.scalars(statement))


def _export_entry(entry: Registration) -> dict[str, Any]:
    return {
        "tournament": entry.tournament.name,
        "startDate": entry.tournament.start_date.isoformat(),
        "registeredAt": format_instant(entry.created_at),
        "status": entry.current_status.value,
        "division": entry.division,
        "homeClub": entry.home_club,
        "startNumber": entry.start_number,
        "feeCents": entry.fee_cents,
    }
