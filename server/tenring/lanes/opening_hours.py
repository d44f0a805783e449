from collections.abc import Iterable
from datetime import date
from itertools import pairwise
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select

from tenring.clubs.models import Club
from tenring.core.errors import InvalidInputError
from tenring.core.queries import lock_entity
from tenring.extensions import db
from tenring.lanes.models import SLOT_MINUTES, OpeningPeriod
from tenring.lanes.periods import Period, build_local_period, split_into_slots


def list_opening_periods(club_id: UUID) -> list[OpeningPeriod]:
    statement = (
        select(OpeningPeriod)
        .where(OpeningPeriod.club_id == club_id)
        .order_by(OpeningPeriod.weekday, OpeningPeriod.opens_at)
    )
    return list(db.session.scalars(statement))


def replace_opening_periods(club_id: UUID, values: list[dict[str, int]]) -> list[OpeningPeriod]:
    """Existing bookings outside the new periods stay."""
    periods = [OpeningPeriod(club_id=club_id, **period_values) for period_values in values]
    periods.sort(key=lambda period: (period.weekday, period.opens_at))
    _validate_opening_periods(periods)

    lock_entity(Club, club_id)
    db.session.execute(delete(OpeningPeriod).where(OpeningPeriod.club_id == club_id))
    db.session.add_all(periods)
    return periods


def list_slots(opening_periods: Iterable[OpeningPeriod], day: date, zone: ZoneInfo) -> list[Period]:
    # A set, because two periods can share slots on the day that skips an hour.
    slots = {
        slot
        for period in opening_periods
        if period.weekday == day.isoweekday()
        for slot in split_into_slots(
            build_local_period(day, period.opens_at, period.closes_at, zone)
        )
    }
    return sorted(slots)


def _validate_opening_periods(sorted_periods: list[OpeningPeriod]) -> None:
    for period in sorted_periods:
        if period.closes_at - period.opens_at < SLOT_MINUTES:
            raise InvalidInputError(
                "opening_period_too_short",
                f"closesAt must be at least {SLOT_MINUTES} minutes after opensAt "
                f"on weekday={period.weekday}",
                {"weekday": period.weekday},
            )
    for earlier, later in pairwise(sorted_periods):
        if earlier.weekday == later.weekday and later.opens_at < earlier.closes_at:
            raise InvalidInputError(
                "opening_periods_overlap",
                f"two periods overlap on weekday={later.weekday}",
                {"weekday": later.weekday},
            )
