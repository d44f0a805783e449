"""Status transitions. Repeating a transition changes nothing."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tenring.bookings.reservations import release_reservations
from tenring.extensions import db
from tenring.payments.service import refund_payments
from tenring.tournaments.locking import lock_tournament, require_status
from tenring.tournaments.models import (
    ACTIVE_STATUSES,
    Registration,
    RegistrationStatus,
    Tournament,
    TournamentStatus,
)
from tenring.tournaments.notifications import list_entrant_ids, notify_users
from tenring.tournaments.registrations import mark_withdrawn
from tenring.tournaments.schedule.service import delete_relays
from tenring.tournaments.standings_version import invalidate_standings


def publish_tournament(tournament_id: UUID) -> None:
    tournament = lock_tournament(tournament_id)
    if _change_status(tournament, [TournamentStatus.DRAFT], TournamentStatus.OPEN):
        officer_ids = [officer.id for officer in tournament.officers]
        notify_users(tournament, officer_ids, "tournaments.officer_named")


def close_tournament(tournament_id: UUID) -> None:
    _change_status(lock_tournament(tournament_id), [TournamentStatus.OPEN], TournamentStatus.CLOSED)


def start_tournament(tournament_id: UUID) -> None:
    _change_status(lock_tournament(tournament_id), ACTIVE_STATUSES, TournamentStatus.RUNNING)


def finish_tournament(tournament_id: UUID) -> None:
    tournament = lock_tournament(tournament_id)
    if _change_status(tournament, ACTIVE_STATUSES, TournamentStatus.FINISHED):
        athlete_ids = list_entrant_ids(tournament, RegistrationStatus.CONFIRMED)
        notify_users(tournament, athlete_ids, "tournaments.finished")


def reopen_registration(tournament_id: UUID) -> None:
    _change_status(lock_tournament(tournament_id), ACTIVE_STATUSES, TournamentStatus.OPEN)


def reopen_tournament(tournament_id: UUID) -> None:
    tournament = lock_tournament(tournament_id)
    _change_status(tournament, [TournamentStatus.FINISHED], TournamentStatus.RUNNING)


def cancel_tournament(tournament_id: UUID, actor_id: UUID) -> None:
    """Withdraw and refund everyone, late withdrawals included, and release the lanes."""
    tournament = lock_tournament(tournament_id)
    if not _change_status(tournament, ACTIVE_STATUSES, TournamentStatus.CANCELLED):
        return
    athlete_ids = list_entrant_ids(tournament)
    registrations = db.session.scalars(
        select(Registration)
        .options(joinedload(Registration.payment))
        .where(Registration.tournament_id == tournament.id)
    ).all()
    for registration in registrations:
        mark_withdrawn(registration)
    delete_relays(tournament)
    release_reservations(tournament.id)
    refund_payments([entry.payment for entry in registrations if entry.payment], actor_id)
    notify_users(tournament, athlete_ids, "tournaments.cancelled", is_time_critical=True)


def delete_draft(tournament_id: UUID) -> None:
    tournament = lock_tournament(tournament_id)
    require_status(tournament, TournamentStatus.DRAFT)
    db.session.delete(tournament)


def _change_status(
    tournament: Tournament, source_statuses: Collection[TournamentStatus], status: TournamentStatus
) -> bool:
    """Returns False if the tournament has `status` already."""
    if tournament.status is status:
        return False
    require_status(tournament, *source_statuses)
    tournament.status = status
    invalidate_standings(tournament)
    return True
