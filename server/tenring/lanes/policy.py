from typing import Any
from uuid import UUID

from sqlalchemy import select

from tenring.clubs.models import Club
from tenring.core.queries import assign_values, lock_entity
from tenring.extensions import db
from tenring.lanes.models import BookingPolicy

DEFAULT_HORIZON_DAYS = 30
MAX_HORIZON_DAYS = 180
DEFAULT_REFUND_CUTOFF_HOURS = 24


def get_booking_policy(club_id: UUID) -> BookingPolicy:
    policy = db.session.scalar(select(BookingPolicy).where(BookingPolicy.club_id == club_id))
    return policy or BookingPolicy(
        club_id=club_id,
        horizon_days=DEFAULT_HORIZON_DAYS,
        refund_cutoff_hours=DEFAULT_REFUND_CUTOFF_HOURS,
    )


def update_booking_policy(club_id: UUID, values: dict[str, Any]) -> BookingPolicy:
    lock_entity(Club, club_id)
    policy = get_booking_policy(club_id)
    assign_values(policy, values)
    db.session.add(policy)
    return policy
