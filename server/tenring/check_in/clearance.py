"""What a person shoots today, and what they lack for it."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tenring.bookings.models import Booking, CheckIn
from tenring.check_in.scope import DeskScope
from tenring.eligibility.gate import Activity, IneligibilityReason, list_ineligibility_reasons
from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.payments.models import Payment, PaymentStatus
from tenring.tournaments.models import Registration, RelayAssignment
from tenring.users.models import User


@dataclass(frozen=True)
class PublishedEntry:
    """An entry as its athlete may see it: without the relay until the schedule is published."""

    registration: Registration

    @property
    def assignment(self) -> RelayAssignment | None:
        is_published = self.registration.tournament.schedule_published_at is not None
        return self.registration.assignment if is_published else None


@dataclass
class Clearance:
    person: User
    bookings: list[Booking] = field(default_factory=list)
    entries: list[Registration] = field(default_factory=list)
    reasons: list[IneligibilityReason] = field(default_factory=list)
    check_in: CheckIn | None = None

    @property
    def published_entries(self) -> list[PublishedEntry]:
        return [PublishedEntry(entry) for entry in self.entries]

    @property
    def due_payments(self) -> list[Payment]:
        payments = [booking.payment for booking in self.bookings]
        payments += [entry.payment for entry in self.entries]
        return [
            payment for payment in payments if payment and payment.status is PaymentStatus.APPROVED
        ]

    @property
    def is_cleared(self) -> bool:
        return not self.reasons and not self.due_payments


def list_clearances(scope: DeskScope, people: Sequence[User]) -> list[Clearance]:
    """The statement count does not depend on the number of `people`."""
    clearances = {person.id: Clearance(person) for person in people}
    user_ids = list(clearances)
    for booking in _list_bookings(scope, user_ids):
        clearances[booking.user_id].bookings.append(booking)
    for entry in _list_entries(scope, user_ids):
        clearances[entry.user_id].entries.append(entry)
    for check_in in _list_check_ins(scope, user_ids):
        clearances[check_in.user_id].check_in = check_in

    activities = [
        activity
        for clearance in clearances.values()
        for activity in _list_activities(clearance, scope.club.today)
    ]
    reason_lists = list_ineligibility_reasons(scope.club.id, activities)
    for activity, reasons in zip(activities, reason_lists, strict=True):
        clearance = clearances[activity.athlete_id]
        clearance.reasons += [reason for reason in reasons if reason not in clearance.reasons]
    return list(clearances.values())


def get_clearance(scope: DeskScope, person: User) -> Clearance:
    return list_clearances(scope, [person])[0]


def _list_activities(clearance: Clearance, today: date) -> list[Activity]:
    """Waivers apply to everyone, and lane rules to those who booked the lane."""
    lanes = [None, *(booking.lane for booking in clearance.bookings)]
    return [Activity(clearance.person.id, today, lane) for lane in lanes]


def _list_bookings(scope: DeskScope, user_ids: list[UUID]) -> Sequence[Booking]:
    statement = (
        select(Booking)
        .options(joinedload(Booking.lane).joinedload(Lane.rules), joinedload(Booking.payment))
        .where(scope.build_booking_filter(), Booking.user_id.in_(user_ids))
        .order_by(Booking.start)
    )
    return db.session.scalars(statement).unique().all()


def _list_entries(scope: DeskScope, user_ids: list[UUID]) -> Sequence[Registration]:
    statement = (
        select(Registration)
        .options(
            joinedload(Registration.tournament),
            joinedload(Registration.assignment),
            joinedload(Registration.payment),
        )
        .where(scope.build_entry_filter(), Registration.user_id.in_(user_ids))
        .order_by(Registration.created_at)
    )
    return db.session.scalars(statement).all()


def _list_check_ins(scope: DeskScope, user_ids: list[UUID]) -> Sequence[CheckIn]:
    statement = select(CheckIn).where(scope.build_check_in_filter(), CheckIn.user_id.in_(user_ids))
    return db.session.scalars(statement).all()
