"""Removes a person who leaves a club, or deletes their account, from future tournaments."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, true

from tenring.extensions import db
from tenring.payments.service import refund_payments
from tenring.tournaments.locking import lock_entered_tournaments
from tenring.tournaments.models import (
    Registration,
    RegistrationStatus,
    Tournament,
    TournamentGuest,
    TournamentOfficer,
    TournamentStatus,
)
from tenring.tournaments.registrations import release_registration


def remove_from_tournaments(club_id: UUID, user_id: UUID) -> None:
    _remove_user(user_id, Tournament.club_id == club_id)


def remove_from_all_tournaments(user_id: UUID) -> None:
    _remove_user(user_id, true())


def _remove_user(user_id: UUID, tournament_filter: ColumnElement[bool]) -> None:
    tournaments = lock_entered_tournaments(user_id, tournament_filter)
    entries = db.session.scalars(
        select(Registration).where(
            Registration.user_id == user_id,
            Registration.tournament_id.in_([tournament.id for tournament in tournaments]),
            Registration.status != RegistrationStatus.WITHDRAWN,
        )
    ).all()
    future_entries = [entry for entry in entries if not _is_result(entry)]
    for entry in future_entries:
        release_registration(entry)
    refundable_entries = [entry for entry in future_entries if entry.tournament.is_before_deadline]
    refund_payments([entry.payment for entry in refundable_entries if entry.payment])

    tournament_ids = select(Tournament.id).where(tournament_filter)
    for model in (TournamentOfficer, TournamentGuest):
        db.session.execute(
            delete(model).where(model.user_id == user_id, model.tournament_id.in_(tournament_ids))
        )


def _is_result(entry: Registration) -> bool:
    is_upcoming = entry.tournament.status in (TournamentStatus.OPEN, TournamentStatus.CLOSED)
    has_started = entry.tournament.has_scores or not is_upcoming
    return has_started and entry.status is RegistrationStatus.CONFIRMED
