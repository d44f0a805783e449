"""Half-open periods of time, and the conversion of a club's wall-clock times to them."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from tenring.lanes.models import MINUTES_PER_DAY, SLOT_MINUTES

SLOT_DURATION = timedelta(minutes=SLOT_MINUTES)


@dataclass(frozen=True, order=True)
class Period:
    """Includes `start` and excludes `end`."""

    start: datetime
    end: datetime

    def overlaps(self, other: "Period") -> bool:
        return self.start < other.end and other.start < self.end

    def overlaps_any(self, others: Iterable["Period"]) -> bool:
        return any(map(self.overlaps, others))


def build_local_period(day: date, start_minute: int, end_minute: int, zone: ZoneInfo) -> Period:
    """Convert wall-clock minutes after the midnight of `day` to UTC instants."""
    midnight = datetime.combine(day, time.min, zone)
    return Period(
        (midnight + timedelta(minutes=start_minute)).astimezone(UTC),
        (midnight + timedelta(minutes=end_minute)).astimezone(UTC),
    )


def build_day_period(day: date, zone: ZoneInfo) -> Period:
    return build_local_period(day, 0, MINUTES_PER_DAY, zone)


def split_into_slots(period: Period) -> list[Period]:
    """A remainder shorter than one slot is omitted."""
    slot_count = (period.end - period.start) // SLOT_DURATION
    starts = (period.start + index * SLOT_DURATION for index in range(slot_count))
    return [Period(start, start + SLOT_DURATION) for start in starts]


def consists_of_slots(period: Period, slots: Iterable[Period]) -> bool:
    """Return whether consecutive members of the disjoint `slots` cover exactly `period`."""
    slot_count = sum(period.start <= slot.start and slot.end <= period.end for slot in slots)
    return slot_count > 0 and slot_count * SLOT_DURATION == period.end - period.start
