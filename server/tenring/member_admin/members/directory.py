"""The searchable member list."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, func, literal_column, select
from sqlalchemy.orm import contains_eager, lazyload

from tenring.clubs.models import Membership, MembershipStatus, ProfileInvitation, Role
from tenring.core.errors import ForbiddenError
from tenring.core.pagination import Page, fetch_page
from tenring.users.models import User, build_is_minor_condition

EXPIRY_WARNING_PERIOD = timedelta(days=30)
COMBINING_MARKS = "[\u0300-\u036f]"


class MemberSegment(StrEnum):
    """The filters that only organizers may apply."""

    JUNIORS = "juniors"
    WITHOUT_LOGIN = "without_login"
    EXPIRING = "expiring"
    SUSPENDED = "suspended"
    GUESTS = "guests"
    ALL = "all"


@dataclass(frozen=True)
class MemberStanding:
    status: MembershipStatus
    expires_on: date | None
    has_login: bool
    is_invited: bool


@dataclass(frozen=True)
class MemberListItem:
    id: UUID
    person: User
    roles: list[Role]
    standing: MemberStanding | None


def list_members(
    actor: Membership,
    *,
    search: str,
    roles: list[Role],
    segment: MemberSegment | None,
    cursor: str | None,
    limit: int,
) -> Page:
    """List active members by name, or those of `segment`. Only organizers get `standing`."""
    is_organizer = actor.has_role(Role.ORGANIZER)
    if segment and not is_organizer:
        raise ForbiddenError("role_required", f"segment={segment} requires the organizer role")

    folded_name = _fold_text(User.name)
    statement = (
        select(Membership, build_is_invited_condition())
        .join(Membership.user)
        .options(contains_eager(Membership.user), lazyload(Membership.club))
        .where(Membership.club_id == actor.club_id)
        .where(build_segment_condition(segment, actor.club.today))
        .where(*(func.strpos(folded_name, _fold_text(word)) > 0 for word in search.split()))
    )
    if roles:
        statement = statement.where(Membership.roles.overlap(roles))

    page = fetch_page(statement, [folded_name, Membership.id], cursor=cursor, limit=limit)
    page.items = [
        MemberListItem(
            membership.id,
            membership.user,
            membership.roles,
            build_standing(membership, is_invited) if is_organizer else None,
        )
        for membership, is_invited, *_ in page.items
    ]
    return page


def build_standing(membership: Membership, is_invited: bool) -> MemberStanding:
    return MemberStanding(
        membership.status, membership.expires_on, membership.user.has_login, is_invited
    )


def build_is_invited_condition() -> ColumnElement[bool]:
    return exists().where(
        ProfileInvitation.membership_id == Membership.id,
        ProfileInvitation.expires_at > datetime.now(UTC),
    )


def build_segment_condition(segment: MemberSegment | None, today: date) -> ColumnElement[bool]:
    is_active = Membership.status == MembershipStatus.ACTIVE
    conditions: dict[MemberSegment | None, ColumnElement[bool]] = {
        None: is_active,
        MemberSegment.JUNIORS: is_active & build_is_minor_condition(today),
        MemberSegment.WITHOUT_LOGIN: is_active & User.email.is_(None),
        MemberSegment.EXPIRING: is_active
        & (Membership.expires_on <= today + EXPIRY_WARNING_PERIOD),
        MemberSegment.SUSPENDED: Membership.status == MembershipStatus.SUSPENDED,
        MemberSegment.GUESTS: Membership.status == MembershipStatus.GUEST,
        MemberSegment.ALL: Membership.status != MembershipStatus.GUEST,
    }
    return conditions[segment]


def _fold_text(text: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    """Remove case and accents, so that "muller" finds "Müller" and "Éva" sorts under E."""
    decomposed_text = func.normalize(text, literal_column("NFD"))
    return func.lower(
        func.regexp_replace(decomposed_text, COMBINING_MARKS, "", "g"), type_=User.name.type
    )
