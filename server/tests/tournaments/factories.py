from datetime import UTC, datetime, time, timedelta

import factory

from tenring.disciplines.catalog import DisciplineKey
from tenring.payments.models import PaymentPurpose
from tenring.tournaments.models import (
    Registration,
    RegistrationStatus,
    Relay,
    RelayAssignment,
    Tournament,
    TournamentFormat,
    TournamentStatus,
)
from tests.lanes.factories import LaneFactory
from tests.payments.factories import PaymentFactory
from tests.support.factories import AthleteFactory, BaseFactory, ClubFactory


class TournamentFactory(BaseFactory):
    """An open, free ranking tournament in 30 days. `officers` takes a list of users."""

    class Meta:
        model = Tournament

    club = factory.SubFactory(ClubFactory)
    name = "Winter Open"
    venue = "Northgate Range"
    start_date = factory.LazyFunction(lambda: datetime.now(UTC).date() + timedelta(days=30))
    end_date = factory.SelfAttribute("start_date")
    discipline = DisciplineKey.AIR_RIFLE_10M
    format = TournamentFormat.RANKING
    fee_cents = 0
    capacity = 300
    registration_deadline = factory.LazyAttribute(
        lambda tournament: datetime.combine(tournament.start_date, time.min, UTC)
    )
    status = TournamentStatus.OPEN


class RegistrationFactory(BaseFactory):
    """A confirmed entry, unless `is_waitlisted` or `is_pending` is set."""

    class Meta:
        model = Registration

    class Params:
        is_waitlisted = factory.Trait(status=RegistrationStatus.WAITLIST, start_number=None)
        is_pending = factory.Trait(
            status=RegistrationStatus.PENDING_PAYMENT,
            start_number=None,
            expires_at=factory.LazyFunction(lambda: datetime.now(UTC) + timedelta(minutes=30)),
        )

    tournament = factory.SubFactory(TournamentFactory)
    user = factory.SubFactory(AthleteFactory, club=factory.SelfAttribute("..tournament.club"))
    created_by_id = factory.SelfAttribute("user.id")
    status = RegistrationStatus.CONFIRMED
    home_club = factory.SelfAttribute("tournament.club.name")
    start_number = factory.Sequence(lambda index: 1000 + index)
    fee_cents = factory.SelfAttribute("tournament.fee_cents")


class RelayFactory(BaseFactory):
    """A 90-minute relay at 09:00Z on the first day."""

    class Meta:
        model = Relay

    tournament = factory.SubFactory(TournamentFactory)
    number = 1
    start = factory.LazyAttribute(
        lambda relay: datetime.combine(relay.tournament.start_date, time(9), UTC)
    )
    end = factory.LazyAttribute(lambda relay: relay.start + timedelta(minutes=90))


class RelayAssignmentFactory(BaseFactory):
    class Meta:
        model = RelayAssignment

    relay = factory.SubFactory(RelayFactory)
    lane = factory.SubFactory(LaneFactory, club=factory.SelfAttribute("..relay.tournament.club"))
    lane_index = factory.Sequence(int)
    registration = factory.SubFactory(
        RegistrationFactory, tournament=factory.SelfAttribute("..relay.tournament")
    )


def create_paid_registration(tournament, payment_factory=PaymentFactory, **values):
    registration = RegistrationFactory(tournament=tournament, **values)
    registration.payment = payment_factory(
        club=tournament.club,
        payer=registration.user,
        purpose=PaymentPurpose.REGISTRATION,
        reference_id=registration.id,
        amount_cents=tournament.fee_cents,
    )
    return registration
