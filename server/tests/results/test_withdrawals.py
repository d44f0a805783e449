import pytest

from tenring.tournaments.models import ResultStatus, TournamentFormat
from tests.results.factories import TournamentClient, create_scored_entry
from tests.support.factories import OrganizerFactory
from tests.tournaments.factories import RegistrationFactory, TournamentFactory


@pytest.fixture
def tournament(database):
    return TournamentFactory(format=TournamentFormat.BRACKET)


def withdraw_entry(client, entry, user=None):
    return client.post(f"/registrations/{entry.id}/withdraw", user=user or entry.user)


@pytest.mark.parametrize("values", [{"scores": [61.5]}, {"result_status": ResultStatus.DSQ}])
def test_athlete_cannot_withdraw_result(client, tournament, values):
    entry = create_scored_entry(tournament, "Elena Costa", **values)

    assert withdraw_entry(client, entry).json["code"] == "fixed_by_scores"


def test_athlete_cannot_withdraw_after_match(client, tournament):
    _, loser = RegistrationFactory.create_batch(2, tournament=tournament)
    api = TournamentClient(client, tournament)
    api.generate_bracket()
    api.save_match((1, 1))

    assert withdraw_entry(client, loser).json["code"] == "fixed_by_scores"


def test_athlete_without_result_withdraws_while_others_have_scores(client, tournament):
    create_scored_entry(tournament, "Elena Costa", [101.5])

    response = withdraw_entry(client, RegistrationFactory(tournament=tournament))

    assert response.json["status"] == "withdrawn"


def test_organizer_withdraws_entry_with_result(client, tournament):
    entry = create_scored_entry(tournament, "Elena Costa", [61.5])

    response = withdraw_entry(client, entry, OrganizerFactory(club=tournament.club))

    assert response.json["status"] == "withdrawn"
