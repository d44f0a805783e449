from seed.club import DemoClub


def seed_results(demo: DemoClub) -> None:
    pass
