"""Entries with their waitlist position, payment and lane, as the API returns them."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, func, select
from sqlalchemy.orm import joinedload

from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db
from tenring.payments.models import Payment, PaymentStatus
from tenring.tournaments.capacity import build_occupying_filter
from tenring.tournaments.models import Registration, RegistrationStatus, RelayAssignment
from tenring.users.models import User


class RegistrationFilter(StrEnum):
    ENTERED = "entered"
    UNPAID = "unpaid"
    WAITLIST = "waitlist"
    WITHDRAWN = "withdrawn"


@dataclass(frozen=True)
class RegistrationView:
    entity: Registration
    waitlist_position: int | None

    @property
    def assignment(self) -> RelayAssignment | None:
        return self.entity.assignment if self.entity.tournament.schedule_published_at else None


def select_registrations() -> Select[Registration]:
    return select(Registration).options(
        joinedload(Registration.user, innerjoin=True),
        joinedload(Registration.payment),
        joinedload(Registration.assignment),
    )


def build_active_filter() -> ColumnElement[bool]:
    """Match the entries that are neither withdrawn nor expired."""
    return build_occupying_filter() | (Registration.status == RegistrationStatus.WAITLIST)


def build_registration_view(registration: Registration) -> RegistrationView:
    return build_registration_views([registration])[0]


def build_registration_views(registrations: Sequence[Registration]) -> list[RegistrationView]:
    positions = _get_waitlist_positions(registrations)
    return [RegistrationView(entry, positions.get(entry.id)) for entry in registrations]


def list_registrations(
    tournament_id: UUID, filter: RegistrationFilter, search: str, cursor: str | None, limit: int
) -> Page:
    """List entries in the order of registering. `search` matches name, club or start number."""
    statement = select_registrations().where(
        Registration.tournament_id == tournament_id, _build_filter(filter)
    )
    if search:
        statement = statement.where(
            Registration.user.has(User.name.icontains(search, autoescape=True))
            | Registration.home_club.icontains(search, autoescape=True)
            | (cast(Registration.start_number, Text) == search)
        )
    page = fetch_page(statement, [Registration.sequence_number], cursor=cursor, limit=limit)
    return Page(build_registration_views(page.items), page.next_cursor)


def _build_filter(filter: RegistrationFilter) -> ColumnElement[bool]:
    match filter:
        case RegistrationFilter.ENTERED:
            return build_occupying_filter()
        case RegistrationFilter.UNPAID:
            is_paid = Registration.payment.has(Payment.status == PaymentStatus.CAPTURED)
            return build_occupying_filter() & (Registration.fee_cents > 0) & ~is_paid
        case RegistrationFilter.WAITLIST:
            return Registration.status == RegistrationStatus.WAITLIST
        case RegistrationFilter.WITHDRAWN:
            return ~build_active_filter()


def _get_waitlist_positions(registrations: Sequence[Registration]) -> dict[UUID, int]:
    waitlisted = [entry for entry in registrations if entry.status is RegistrationStatus.WAITLIST]
    if not waitlisted:
        return {}
    position = func.row_number().over(
        partition_by=Registration.tournament_id, order_by=Registration.sequence_number
    )
    rows = db.session.execute(
        select(Registration.id, position.label("position")).where(
            Registration.tournament_id.in_({entry.tournament_id for entry in waitlisted}),
            Registration.status == RegistrationStatus.WAITLIST,
        )
    )
    return {row.id: row.position for row in rows}
