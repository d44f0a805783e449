import pytest

from tests.messaging.factories import GroupThreadFactory
from tests.support.factories import AthleteFactory, ClubFactory, CoachFactory


@pytest.fixture
def club(database):
    return ClubFactory()


@pytest.fixture
def athlete(club):
    return AthleteFactory(club=club)


@pytest.fixture
def coach(club):
    return CoachFactory(club=club)


@pytest.fixture
def group_thread(club, coach, athlete):
    return GroupThreadFactory(club=club, group__coach=coach, group__members=[athlete])
