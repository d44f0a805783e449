from uuid import UUID

from tenring.core.errors import ConflictError
from tenring.core.queries import lock_entity
from tenring.tournaments.models import Tournament, TournamentStatus


def lock_tournament(tournament_id: UUID) -> Tournament:
    """Take the lock that guards the status, capacity, entries and schedule.

    It precedes the locks on lanes and memberships.
    """
    return lock_entity(Tournament, tournament_id)


def require_status(tournament: Tournament, *statuses: TournamentStatus) -> None:
    if tournament.status not in statuses:
        raise ConflictError(
            "wrong_tournament_status",
            f"status={tournament.status} is not one of {', '.join(statuses)}",
            {"status": tournament.status},
        )
