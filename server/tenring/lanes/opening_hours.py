from collections.abc import Iterable
from datetime import date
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
    _validate_opening_periods(periods)

    lock_entity(Club, club_id)
    db.session.execute(delete(OpeningPeriod).where(OpeningPeriod.club_id == club_id))
    db.session.add_all(periods)
    return list_opening_periods(club_id)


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


def _validate_opening_periods(periods: list[OpeningPeriod]) -> None:
    for index, period in enumerate(periods):
        if period.closes_at - period.opens_at < SLOT_MINUTES:
            raise InvalidInputError(
                "opening_period_too_short",
                f"periods[{index}].closesAt must be at least {SLOT_MINUTES} minutes after opensAt",
                {"field": f"periods.{index}.closesAt"},
            )
        if any(map(period.overlaps, periods[:index])):
            raise InvalidInputError(
                "opening_periods_overlap",
                f"periods[{index}] overlaps another period of weekday={period.weekday}",
                {"field": f"periods.{index}.opensAt"},
            )
