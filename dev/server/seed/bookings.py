from seed.club import DemoClub


def seed_bookings(demo: DemoClub) -> None:
    pass
