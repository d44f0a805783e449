"""The list of today's athletes, and checking them in."""

from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, union
from sqlalchemy.dialects.postgresql import insert

from tenring.bookings.models import Booking, CheckIn
from tenring.check_in.clearance import Clearance, get_clearance, list_clearances
from tenring.check_in.scope import DeskScope
from tenring.clubs.guardians import include_guardian_ids
from tenring.core.errors import ForbiddenError
from tenring.core.events import queue_user_event
from tenring.core.pagination import Page, fetch_page
from tenring.eligibility.gate import IneligibilityReasonSchema
from tenring.extensions import db
from tenring.tournaments.models import Registration
from tenring.users.models import User


class ArrivalFilter(StrEnum):
    ALL = "all"
    EXPECTED = "expected"
    CHECKED_IN = "checked_in"


@dataclass
class DeskPage(Page):
    """The counts ignore the search and the filter."""

    athlete_count: int
    checked_in_count: int


def fetch_desk_page(
    scope: DeskScope, search: str, arrival: ArrivalFilter, cursor: str | None, limit: int
) -> DeskPage:
    is_listed = _build_listed_filter(scope)
    is_checked_in = User.id.in_(select(CheckIn.user_id).where(scope.build_check_in_filter()))
    athlete_count, checked_in_count = db.session.execute(
        select(func.count(User.id), func.count().filter(is_checked_in)).where(is_listed)
    ).one()

    statement = select(User).where(is_listed)
    if search:
        statement = statement.where(User.name.icontains(search, autoescape=True))
    if arrival is ArrivalFilter.CHECKED_IN:
        statement = statement.where(is_checked_in)
    elif arrival is ArrivalFilter.EXPECTED:
        statement = statement.where(~is_checked_in)
    page = fetch_page(statement, [User.name, User.id], cursor=cursor, limit=limit)
    clearances = list_clearances(scope, page.items)
    return DeskPage(clearances, page.next_cursor, athlete_count, checked_in_count)


def record_check_in(scope: DeskScope, person: User, actor_id: UUID, is_override: bool) -> Clearance:
    """A repeated check-in changes nothing. A payment that is due does not prevent one."""
    clearance = get_clearance(scope, person)
    if clearance.check_in:
        return clearance
    if clearance.reasons and not is_override:
        raise ForbiddenError(
            "not_eligible",
            f"user_id={person.id} is not eligible; an organizer can send isOverride=true",
            {"reasons": IneligibilityReasonSchema(many=True).dump(clearance.reasons)},
        )

    db.session.execute(
        insert(CheckIn)
        .values(
            club_id=scope.club.id,
            day=scope.club.today,
            user_id=person.id,
            created_by_id=actor_id,
            lane_names=_list_lane_names(clearance),
            tournament_names=[entry.tournament.name for entry in clearance.entries],
            is_override=bool(clearance.reasons),
        )
        .on_conflict_do_nothing()
    )
    for entry in clearance.entries:
        entry.checked_in_at = datetime.now(UTC)
    _queue_change_event(scope, person)
    return get_clearance(scope, person)


def undo_check_in(scope: DeskScope, person: User) -> Clearance:
    """Only today's check-in can be undone."""
    clearance = get_clearance(scope, person)
    if clearance.check_in:
        db.session.delete(clearance.check_in)
        clearance.check_in = None
        for entry in clearance.entries:
            entry.checked_in_at = None
        _queue_change_event(scope, person)
    return clearance


def _build_listed_filter(scope: DeskScope) -> ColumnElement[bool]:
    entrant_ids = select(Registration.user_id).where(scope.build_entry_filter())
    if not scope.is_whole_range:
        return User.id.in_(entrant_ids)
    booker_ids = select(Booking.user_id).where(scope.build_booking_filter())
    walk_in_ids = select(CheckIn.user_id).where(scope.build_check_in_filter())
    return User.id.in_(union(entrant_ids, booker_ids, walk_in_ids))


def _list_lane_names(clearance: Clearance) -> list[str]:
    lanes = [booking.lane for booking in clearance.bookings]
    lanes += [entry.assignment.lane for entry in clearance.entries if entry.assignment]
    return list(dict.fromkeys(lane.name for lane in lanes))


def _queue_change_event(scope: DeskScope, person: User) -> None:
    recipient_ids = include_guardian_ids(scope.club.id, [person.id])
    queue_user_event("check_in.changed", {"clubId": str(scope.club.id)}, recipient_ids)
