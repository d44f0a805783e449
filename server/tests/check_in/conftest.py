from datetime import date

import pytest

from tests.support.factories import ClubFactory, OrganizerFactory
from tests.tournaments.factories import TournamentFactory


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-03-01T09:00Z", tick=False)


@pytest.fixture
def club(database):
    return ClubFactory(timezone="Europe/Berlin")


@pytest.fixture
def organizer(club):
    return OrganizerFactory(club=club, name="Marta Keller")


@pytest.fixture
def tournament(club):
    """A tournament of today."""
    return TournamentFactory(club=club, start_date=date(2027, 3, 1))
