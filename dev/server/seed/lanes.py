from seed.club import DemoClub
from tenring.disciplines.catalog import DisciplineKey
from tenring.lanes.service import create_lane

LANE_BANKS = (
    (range(1, 13), DisciplineKey.AIR_RIFLE_10M, 400),
    (range(13, 17), DisciplineKey.PISTOL_25M, 600),
    (range(17, 21), DisciplineKey.RIFLE_PRONE_50M, 700),
)


def seed_lanes(demo: DemoClub) -> None:
    for numbers, discipline, fee_cents in LANE_BANKS:
        for number in numbers:
            create_lane(demo.club.id, f"Lane {number}", discipline, fee_cents)
