import pytest

from tests.support.factories import AthleteFactory, ClubFactory, GroupFactory


@pytest.fixture
def club(database):
    return ClubFactory()


@pytest.fixture
def athlete(club):
    return AthleteFactory(club=club)


@pytest.fixture
def group(club, athlete):
    return GroupFactory(club=club, members=[athlete])
