"""The version that keys the standings cache. Every change that standings show increments it."""

from uuid import UUID

from tenring.core.events import queue_event
from tenring.tournaments.locking import lock_entered_tournaments
from tenring.tournaments.models import Tournament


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
    for tournament in lock_entered_tournaments(user_id):
        invalidate_standings(tournament)
