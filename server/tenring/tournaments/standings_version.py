"""The version that keys the standings cache. Every change that standings show increments it."""

from uuid import UUID

from sqlalchemy import select

from tenring.core.events import queue_event
from tenring.extensions import db
from tenring.tournaments.models import Registration, Tournament


def get_tournament_room(tournament_id: UUID) -> str:
    return f"tournament:{tournament_id}"


def increment_standings_version(tournament: Tournament) -> None:
    """Increment the version of a locked tournament without an event; the caller queues its own."""
    tournament.standings_version += 1


def invalidate_standings(tournament: Tournament) -> None:
    """Increment the version of a locked tournament and queue `standings.changed`."""
    increment_standings_version(tournament)
    queue_event(
        "standings.changed",
        {"tournamentId": str(tournament.id), "standingsVersion": tournament.standings_version},
        [get_tournament_room(tournament.id)],
    )


def invalidate_user_standings(user_id: UUID) -> None:
    """Lock and invalidate every tournament that the user entered, after a rename or deletion."""
    entered_ids = select(Registration.tournament_id).where(Registration.user_id == user_id)
    tournaments = db.session.scalars(
        select(Tournament)
        .where(Tournament.id.in_(entered_ids))
        .order_by(Tournament.id)
        .with_for_update(key_share=True, of=Tournament)
        .execution_options(populate_existing=True)
    )
    for tournament in tournaments:
        invalidate_standings(tournament)
