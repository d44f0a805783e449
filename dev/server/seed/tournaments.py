from seed.club import DemoClub


def seed_tournaments(demo: DemoClub) -> None:
    pass
