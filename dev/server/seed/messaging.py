from seed.club import DemoClub


def seed_messaging(demo: DemoClub) -> None:
    pass
