import factory

from tenring.disciplines.catalog import DisciplineKey
from tenring.lanes.models import (
    MINUTES_PER_DAY,
    BookingPolicy,
    Lane,
    LaneRule,
    LaneRuleKind,
)
from tenring.lanes.opening_hours import replace_opening_periods
from tenring.lanes.policy import DEFAULT_HORIZON_DAYS, DEFAULT_REFUND_CUTOFF_HOURS
from tests.support.factories import BaseFactory, ClubFactory


class LaneFactory(BaseFactory):
    class Meta:
        model = Lane

    club = factory.SubFactory(ClubFactory)
    name = factory.Sequence(lambda index: f"Lane {index + 1}")
    discipline = DisciplineKey.AIR_RIFLE_10M


class LaneRuleFactory(factory.Factory):
    """Builds an unsaved rule for `LaneFactory(rules=[...])`."""

    class Meta:
        model = LaneRule

    kind = LaneRuleKind.LICENSED


class BookingPolicyFactory(BaseFactory):
    class Meta:
        model = BookingPolicy

    horizon_days = DEFAULT_HORIZON_DAYS
    refund_cutoff_hours = DEFAULT_REFUND_CUTOFF_HOURS


def set_daily_opening_hours(club, opens_at=0, closes_at=MINUTES_PER_DAY):
    periods = [
        {"weekday": weekday, "opens_at": opens_at, "closes_at": closes_at}
        for weekday in range(1, 8)
    ]
    replace_opening_periods(club.id, periods)


def create_open_lane(**values):
    """Return a lane whose club is open at all times."""
    lane = LaneFactory(**values)
    set_daily_opening_hours(lane.club)
    return lane
