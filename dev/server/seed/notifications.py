from seed.club import DemoClub


def seed_notifications(demo: DemoClub) -> None:
    pass
