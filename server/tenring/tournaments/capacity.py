"""Capacity counts confirmed entries and `pending_payment` entries that have not expired."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from tenring.core.errors import ConflictError
from tenring.extensions import db
from tenring.tournaments.models import MAX_CAPACITY, Registration, RegistrationStatus, Tournament


def build_occupying_filter() -> ColumnElement[bool]:
    is_pending = Registration.status == RegistrationStatus.PENDING_PAYMENT
    is_confirmed = Registration.status == RegistrationStatus.CONFIRMED
    return is_confirmed | (is_pending & (Registration.expires_at > datetime.now(UTC)))


def count_occupying_entries(tournament_id: UUID) -> int:
    statement = select(func.count()).where(
        Registration.tournament_id == tournament_id, build_occupying_filter()
    )
    return db.session.scalars(statement).one()


def extend_capacity(tournament: Tournament, new_entry_count: int) -> None:
    """Raise the capacity of a locked tournament as far as `new_entry_count` more entries need."""
    required_capacity = count_occupying_entries(tournament.id) + new_entry_count
    if required_capacity > MAX_CAPACITY:
        raise ConflictError(
            "too_many_entries",
            f"required_capacity={required_capacity} exceeds the maximum of {MAX_CAPACITY}",
            {"maxCapacity": MAX_CAPACITY},
        )
    tournament.capacity = max(tournament.capacity, required_capacity)
