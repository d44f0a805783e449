"""A demo club in mid-season, dated relative to today."""

from seed.bookings import seed_bookings
from seed.club import seed_club
from seed.eligibility import seed_eligibility
from seed.lanes import seed_lanes
from seed.marketplace import seed_marketplace
from seed.members import seed_members
from seed.messaging import seed_messaging
from seed.notifications import seed_notifications
from seed.payments import seed_payments
from seed.results import seed_results
from seed.tournaments import seed_tournaments
from seed.training import seed_training


def seed_database() -> None:
    demo = seed_club()
    seed_members(demo)
    seed_eligibility(demo)
    seed_payments(demo)
    seed_lanes(demo)
    seed_tournaments(demo)
    seed_results(demo)
    seed_bookings(demo)
    seed_training(demo)
    seed_marketplace(demo)
    seed_messaging(demo)
    seed_notifications(demo)
