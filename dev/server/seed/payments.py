from seed.club import DemoClub


def seed_payments(demo: DemoClub) -> None:
    pass
