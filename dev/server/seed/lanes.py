from seed.club import DemoClub
from tenring.disciplines.catalog import DisciplineKey
from tenring.lanes.models import LaneRuleKind
from tenring.lanes.opening_hours import replace_opening_periods
from tenring.lanes.service import create_lanes

# ISO weekday, opening hour, closing hour.
OPENING_HOURS = (
    (1, 17, 22),
    (2, 17, 22),
    (3, 10, 12),
    (3, 17, 22),
    (4, 17, 22),
    (5, 16, 22),
    (6, 9, 21),
    (7, 9, 13),
    (7, 16, 21),
)


def seed_lanes(demo: DemoClub) -> None:
    member = {"kind": LaneRuleKind.MEMBER}
    licensed = {"kind": LaneRuleKind.LICENSED}
    smallbore = {
        "kind": LaneRuleKind.CERTIFICATION,
        "certification_type_id": demo.smallbore_certification.id,
    }
    for numbers, discipline, fee_cents, rules in (
        ([1, 2, 3, *range(5, 17)], DisciplineKey.AIR_RIFLE_10M, 400, []),
        ([4], DisciplineKey.AIR_RIFLE_10M, 400, [licensed]),
        (range(17, 21), DisciplineKey.PISTOL_25M, 600, [member, licensed]),
        (range(21, 25), DisciplineKey.RIFLE_PRONE_50M, 700, [member, smallbore]),
    ):
        names = [f"Lane {number}" for number in numbers]
        create_lanes(demo.club.id, names, rules, discipline=discipline, fee_cents=fee_cents)

    periods = [
        {"weekday": weekday, "opens_at": opening_hour * 60, "closes_at": closing_hour * 60}
        for weekday, opening_hour, closing_hour in OPENING_HOURS
    ]
    replace_opening_periods(demo.club.id, periods)
