import pytest

from tests.results.factories import TournamentClient, create_scored_entry
from tests.tournaments.factories import TournamentFactory


@pytest.fixture
def tournament(database):
    return TournamentFactory()


@pytest.fixture
def entry(tournament):
    return create_scored_entry(tournament, "Elena Costa", start_number=114)


@pytest.fixture
def api(client, tournament):
    return TournamentClient(client, tournament)
