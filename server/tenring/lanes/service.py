import re
from uuid import UUID

from sqlalchemy import select

from tenring.disciplines.catalog import DisciplineKey
from tenring.extensions import db
from tenring.lanes.models import Lane


def list_lanes(club_id: UUID) -> list[Lane]:
    """List the lanes that are not archived, with "Lane 2" before "Lane 10"."""
    lanes = db.session.scalars(
        select(Lane).where(Lane.club_id == club_id, Lane.archived_at.is_(None))
    )
    return sorted(lanes, key=_get_natural_sort_key)


def create_lane(club_id: UUID, name: str, discipline: DisciplineKey, fee_cents: int) -> Lane:
    lane = Lane(club_id=club_id, name=name, discipline=discipline, fee_cents=fee_cents)
    db.session.add(lane)
    return lane


def _get_natural_sort_key(lane: Lane) -> str:
    return re.sub(r"\d+", lambda number: number[0].zfill(8), lane.name.casefold())
