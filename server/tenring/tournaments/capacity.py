"""Capacity counts confirmed entries and `pending_payment` entries that have not expired."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from tenring.core.errors import ConflictError
from tenring.extensions import db
from tenring.tournaments.models import MAX_CAPACITY, Registration, RegistrationStatus, Tournament


@dataclass(frozen=True)
class EntryCounts:
    confirmed_count: int = 0
    occupying_count: int = 0
    waitlist_count: int = 0

    def get_vacancy_count(self, capacity: int) -> int:
        """Return how many new entries fit. Nobody passes an athlete on the waitlist."""
        return 0 if self.waitlist_count else max(0, capacity - self.occupying_count)


def build_occupying_filter() -> ColumnElement[bool]:
    is_pending = Registration.status == RegistrationStatus.PENDING_PAYMENT
    is_confirmed = Registration.status == RegistrationStatus.CONFIRMED
    return is_confirmed | (is_pending & (Registration.expires_at > datetime.now(UTC)))


def count_entries(tournament_id: UUID) -> EntryCounts:
    return count_entries_by_tournament([tournament_id])[tournament_id]


def count_entries_by_tournament(tournament_ids: Collection[UUID]) -> dict[UUID, EntryCounts]:
    rows = db.session.execute(
        select(
            Registration.tournament_id,
            func.count().filter(Registration.status == RegistrationStatus.CONFIRMED),
            func.count().filter(build_occupying_filter()),
            func.count().filter(Registration.status == RegistrationStatus.WAITLIST),
        )
        .where(Registration.tournament_id.in_(tournament_ids))
        .group_by(Registration.tournament_id)
    )
    counts = {tournament_id: EntryCounts(*values) for tournament_id, *values in rows}
    return dict.fromkeys(tournament_ids, EntryCounts()) | counts


def count_occupying_entries(tournament_id: UUID) -> int:
    return count_entries(tournament_id).occupying_count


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
