from uuid import UUID

from sqlalchemy import ColumnElement, select

from tenring.core.errors import ConflictError
from tenring.core.queries import lock_entity
from tenring.extensions import db
from tenring.tournaments.models import Registration, Tournament, TournamentStatus


def lock_tournament(tournament_id: UUID) -> Tournament:
    """Take the lock that guards the status, capacity, entries and schedule.

    It precedes the locks on lanes and memberships.
    """
    return lock_entity(Tournament, tournament_id)


def lock_entered_tournaments(user_id: UUID, *conditions: ColumnElement[bool]) -> list[Tournament]:
    """Lock, in id order, the tournaments in which the user has an entry of any status."""
    entered_ids = select(Registration.tournament_id).where(Registration.user_id == user_id)
    statement = (
        select(Tournament)
        .where(Tournament.id.in_(entered_ids), *conditions)
        .order_by(Tournament.id)
        .with_for_update(key_share=True, of=Tournament)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


def require_status(tournament: Tournament, *statuses: TournamentStatus) -> None:
    if tournament.status not in statuses:
        raise ConflictError(
            "wrong_tournament_status",
            f"status={tournament.status} is not one of {', '.join(statuses)}",
            {"status": tournament.status},
        )
