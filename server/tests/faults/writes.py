"""The writes that must survive every fault."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tenring.bookings.models import Booking
from tenring.core.models import Entity
from tenring.extensions import db
from tenring.payments.models import BalanceEntry
from tenring.results.scores.models import ScoreEntry
from tenring.users.models import User
from tests.bookings.factories import HeldBookingFactory, build_booking_body
from tests.lanes.factories import create_open_lane
from tests.payments.factories import build_payment_body, top_up_balance
from tests.support.factories import AthleteFactory, OrganizerFactory
from tests.tournaments.factories import RegistrationFactory


@dataclass
class Write:
    path: str
    body: dict
    user: User
    # The request waits while another transaction holds this row.
    locked_entity: Entity
    # Has one non-null value for each time that the write was applied.
    result_column: object

    def send_request(self, stack):
        return stack.post_json(self.path, self.body, self.user)

    def count_results(self):
        return db.session.scalar(select(func.count(self.result_column)))


def build_booking_write():
    lane = create_open_lane()
    day = lane.club.today + timedelta(days=2)
    body = build_booking_body(lane, f"{day}T10:00Z", f"{day}T10:30Z")
    return Write("/bookings", body, AthleteFactory(club=lane.club), lane, Booking.id)


def build_payment_write():
    booking = HeldBookingFactory()
    top_up_balance(booking.club, booking.user, booking.price_cents * 2)
    body = build_payment_body("booking", booking)
    return Write("/payments", body, booking.user, booking.lane, BalanceEntry.payment_id)


def build_score_write():
    registration = RegistrationFactory()
    tournament = registration.tournament
    body = {
        "id": uuid4(),
        "tournamentId": tournament.id,
        "userId": registration.user_id,
        "series": 1,
        "score": 104.1,
        "enteredAt": datetime.now(UTC).isoformat(),
    }
    return Write("/scores", body, OrganizerFactory(club=tournament.club), tournament, ScoreEntry.id)


parametrize_writes = pytest.mark.parametrize(
    "build_write", [build_booking_write, build_payment_write, build_score_write]
)
