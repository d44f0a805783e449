"""Who has and who has not signed a waiver, among the club's active athletes."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Exists, Select, exists, func, or_, select

from tenring.clubs.models import Club, Membership, MembershipStatus, Role
from tenring.core.pagination import Page, fetch_page
from tenring.eligibility.models import WaiverSignature, WaiverTemplate
from tenring.eligibility.waivers.status import get_waivers_by_athlete
from tenring.extensions import db
from tenring.users.models import User


@dataclass(frozen=True)
class WaiverCoverage:
    template: WaiverTemplate
    athlete_count: int
    signed_count: int


def select_athlete_ids(club_id: UUID) -> Select[UUID]:
    return select(Membership.user_id).where(_build_athlete_filter(club_id))


def list_coverages(club: Club, *conditions: ColumnElement[bool]) -> list[WaiverCoverage]:
    athlete_count = select(func.count(Membership.id)).where(_build_athlete_filter(club.id))
    signed_count = athlete_count.where(_build_signed_filter(club.today))
    rows = db.session.execute(
        select(WaiverTemplate, athlete_count.scalar_subquery(), signed_count.scalar_subquery())
        .where(WaiverTemplate.club_id == club.id, *conditions)
        .order_by(WaiverTemplate.archived_at.nulls_first(), WaiverTemplate.created_at)
    )
    return [WaiverCoverage(*row) for row in rows]


def get_coverage(template: WaiverTemplate) -> WaiverCoverage:
    [coverage] = list_coverages(template.club, WaiverTemplate.id == template.id)
    return coverage


def fetch_athlete_page(
    template: WaiverTemplate, is_signed: bool, search: str, cursor: str | None, limit: int
) -> Page:
    signed_filter = _build_signed_filter(template.club.today)
    statement = (
        select(User)
        .join(Membership)
        .join(WaiverTemplate, WaiverTemplate.club_id == Membership.club_id)
        .where(
            WaiverTemplate.id == template.id,
            _build_athlete_filter(template.club_id),
            signed_filter if is_signed else ~signed_filter,
            User.name.icontains(search, autoescape=True),
        )
    )
    page = fetch_page(statement, [User.name, User.id], cursor=cursor, limit=limit)
    athlete_ids = [athlete.id for athlete in page.items]
    waivers = get_waivers_by_athlete(template.club_id, athlete_ids, template.id)
    items = [{"athlete": athlete, "waiver": waivers[athlete.id][0]} for athlete in page.items]
    return Page(items, page.next_cursor)


def _build_athlete_filter(club_id: UUID) -> ColumnElement[bool]:
    return (
        (Membership.club_id == club_id)
        & (Membership.status == MembershipStatus.ACTIVE)
        & Membership.roles.contains([Role.ATHLETE])
    )


def _build_signed_filter(day: date) -> Exists:
    """The SQL form of `WaiverStatus.SIGNED`, correlated to `Membership` and `WaiverTemplate`."""
    valid_until = WaiverSignature.signed_on + func.make_interval(0, WaiverTemplate.valid_months)
    return (
        exists()
        .where(
            WaiverSignature.user_id == Membership.user_id,
            WaiverSignature.template_id == WaiverTemplate.id,
            WaiverSignature.version == WaiverTemplate.version,
            or_(WaiverTemplate.valid_months.is_(None), valid_until >= day),
        )
        .correlate(Membership, WaiverTemplate)
    )
