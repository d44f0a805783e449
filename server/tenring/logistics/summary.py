"""What the Club tab shows of logistics."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from tenring.clubs.models import Membership
from tenring.extensions import db
from tenring.logistics.models import LogisticsItem, LogisticsStatus
from tenring.logistics.permissions import build_item_filter
from tenring.tournaments.models import ACTIVE_STATUSES, Tournament, TournamentStatus


@dataclass(frozen=True)
class LogisticsProgress:
    tournament_id: UUID
    tournament_name: str
    item_count: int
    done_count: int
    overdue_count: int


def list_open_checklists(membership: Membership, limit: int) -> list[LogisticsProgress]:
    """List upcoming tournaments with open items, counting those that the member may see."""
    today = membership.club.today
    is_done = LogisticsItem.status == LogisticsStatus.DONE
    rows = db.session.execute(
        select(
            Tournament.id,
            Tournament.name,
            func.count(),
            func.count().filter(is_done),
            func.count().filter(~is_done, LogisticsItem.due_on < today),
        )
        .join(LogisticsItem)
        .where(
            Tournament.club_id == membership.club_id,
            Tournament.status.in_([TournamentStatus.DRAFT, *ACTIVE_STATUSES]),
            Tournament.end_date >= today,
            build_item_filter(membership),
        )
        .group_by(Tournament.id)
        .having(func.bool_or(~is_done))
        .order_by(Tournament.start_date, Tournament.id)
        .limit(limit)
    )
    return [LogisticsProgress(*row) for row in rows]
