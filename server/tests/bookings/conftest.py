import pytest

from tests.lanes.factories import create_open_lane
from tests.support.factories import AthleteFactory, OrganizerFactory


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    """A Monday. Tests move on with `time_machine.move_to`."""
    time_machine.move_to("2027-03-01T09:00Z", tick=False)


@pytest.fixture
def lane(database):
    return create_open_lane(name="Lane 1")


@pytest.fixture
def athlete(lane):
    return AthleteFactory(club=lane.club)


@pytest.fixture
def organizer(lane):
    return OrganizerFactory(club=lane.club)
