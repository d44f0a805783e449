from seed.club import DemoClub


def seed_eligibility(demo: DemoClub) -> None:
    pass
