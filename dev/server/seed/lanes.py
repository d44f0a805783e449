from seed.club import DemoClub


def seed_lanes(demo: DemoClub) -> None:
    pass
