from seed.club import DemoClub


def seed_marketplace(demo: DemoClub) -> None:
    pass
