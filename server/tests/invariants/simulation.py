"""A small, contended club whose members send random requests."""

from datetime import timedelta

from sqlalchemy import select

from tenring.extensions import db
from tests.lanes.factories import LaneFactory, set_daily_opening_hours
from tests.marketplace.factories import ProductFactory
from tests.support.factories import AthleteFactory, ClubFactory, OrganizerFactory, SellerFactory

REPLAY_PROBABILITY = 0.2
UNEXPECTED_ERROR_CODES = ("bad_request", "server_error", "validation_failed")


class NotApplicableError(Exception):
    """A business rule refused the operation, or there is no record to apply it to."""


class Simulation:
    def __init__(self, client, clock, random):
        self.clock = clock
        self.random = random
        self._client = client
        self.club = ClubFactory()
        self.organizer = OrganizerFactory(club=self.club)
        self.seller = SellerFactory(club=self.club)
        self.athletes = AthleteFactory.create_batch(4, club=self.club)
        self.lanes = [LaneFactory(club=self.club, fee_cents=fee) for fee in (0, 400, 700)]
        self.products = ProductFactory.create_batch(2, club=self.club, seller=self.seller, stock=4)
        set_daily_opening_hours(self.club)
        # Money handed to the club or its seller, less money handed back, by acknowledged request.
        self.cash_cents_by_event = {}

    def send_request(self, method, path, user, body=None):
        """Send a request, and sometimes repeat it as a client does after a lost response."""
        response = self._client.open(path, method=method, user=user, json=body)
        if response.status_code >= 400:
            assert response.json["code"] not in UNEXPECTED_ERROR_CODES, response.json
            raise NotApplicableError(response.json["message"])
        if self.random.random() < REPLAY_PROBABILITY:
            self._client.open(path, method=method, user=user, json=body)

    def choose_record(self, model, *conditions):
        """Return one of the latest rows, which are the most likely to be active."""
        statement = select(model).where(*conditions).order_by(model.created_at.desc()).limit(3)
        records = db.session.scalars(statement).all()
        if not records:
            raise NotApplicableError(f"no {model.__name__} matches the conditions")
        return self.random.choice(records)

    def choose_athlete(self):
        return self.random.choice(self.athletes)

    def choose_actor(self, *users):
        """Return the organizer or one of `users`."""
        return self.random.choice([self.organizer, *users])

    def choose_day(self):
        return self.club.today + timedelta(days=self.random.randint(1, 2))

    def choose_period(self, day):
        """Return one to three slots from 10:00 to 13:00, so that periods often collide."""
        start = self.club.get_day_start(day) + timedelta(
            minutes=self.random.randrange(600, 720, 30)
        )
        return start, start + timedelta(minutes=self.random.choice([30, 60, 90]))
