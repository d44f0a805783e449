from dataclasses import dataclass

from sqlalchemy import func, select

from tenring.clubs.models import Membership, MembershipStatus, Role
from tenring.extensions import db
from tenring.reports.lane_use import get_lane_use_rate
from tenring.reports.revenue import get_net_revenue_cents


@dataclass(frozen=True)
class ReportSummary:
    lane_use_rate: float | None
    member_count: int
    month_revenue_cents: int | None


def build_summary(actor: Membership) -> ReportSummary:
    club, today = actor.club, actor.club.today
    member_count = select(func.count()).where(
        Membership.club_id == club.id, Membership.status == MembershipStatus.ACTIVE
    )
    revenue_cents = None
    if actor.has_role(Role.ORGANIZER):
        revenue_cents = get_net_revenue_cents(club, today.replace(day=1), today)
    return ReportSummary(
        get_lane_use_rate(club, today), db.session.scalars(member_count).one(), revenue_cents
    )
