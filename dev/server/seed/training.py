from seed.club import DemoClub


def seed_training(demo: DemoClub) -> None:
    pass
