from seed.club import DemoClub


def seed_members(demo: DemoClub) -> None:
    pass
