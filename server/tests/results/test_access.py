import pytest

from tests.results.factories import (
    PenaltyFactory,
    ScoreEntryFactory,
    TournamentClient,
    create_qualification,
)
from tests.support.factories import (
    AthleteFactory,
    CoachFactory,
    FollowerFactory,
    GuestFactory,
    OrganizerFactory,
    SellerFactory,
)
from tests.tournaments.factories import RegistrationFactory, TournamentFactory

VIEWER_RESOURCES = ["standings", "standings.csv", "ticker", "bracket"]
OFFICIAL_RESOURCES = ["score-sheet", "score-history"]


@pytest.fixture
def officer(tournament):
    user = AthleteFactory(club=tournament.club)
    tournament.officers.append(user)
    return user


@pytest.mark.parametrize("resource", VIEWER_RESOURCES)
def test_follower_reads_results(api, tournament, resource):
    follower = FollowerFactory(club=tournament.club)

    assert api.send_request("GET", f"{api.path}/{resource}", follower).status_code == 200


@pytest.mark.parametrize("resource", VIEWER_RESOURCES + OFFICIAL_RESOURCES)
def test_organizer_of_another_club_gets_404(api, resource):
    assert api.send_request("GET", f"{api.path}/{resource}", OrganizerFactory()).status_code == 404


@pytest.mark.parametrize("resource", OFFICIAL_RESOURCES)
def test_athlete_cannot_read_official_resources(api, entry, resource):
    assert api.send_request("GET", f"{api.path}/{resource}", entry.user).status_code == 403


@pytest.mark.parametrize(("entry_count", "expected_status"), [(0, 404), (1, 200)])
def test_guest_reads_standings_of_own_tournament_only(
    api, tournament, entry_count, expected_status
):
    guest = GuestFactory(club=tournament.club)
    RegistrationFactory.create_batch(entry_count, tournament=tournament, user=guest)

    assert api.send_request("GET", f"{api.path}/standings", guest).status_code == expected_status


def test_guest_cannot_read_results_of_another_athlete(api, entry):
    club = entry.tournament.club
    path = f"/clubs/{club.id}/athletes/{entry.user_id}/results"

    assert api.send_request("GET", path, GuestFactory(club=club)).status_code == 403


@pytest.mark.parametrize("factory", [AthleteFactory, CoachFactory, FollowerFactory, SellerFactory])
def test_member_cannot_save_score(api, entry, factory):
    assert api.save_score(entry, factory(club=entry.tournament.club)).status_code == 403


def test_organizer_of_another_club_cannot_save_score(api, entry):
    assert api.save_score(entry, OrganizerFactory()).status_code == 404


def test_range_officer_saves_score(api, entry, officer):
    assert api.save_score(entry, officer).status_code == 201


def test_range_officer_cannot_score_another_tournament(api, tournament, officer):
    other_entry = RegistrationFactory(tournament=TournamentFactory(club=tournament.club))

    assert api.save_score(other_entry, officer).status_code == 403


def test_range_officer_cannot_restore_score(api, entry, officer):
    path = f"/scores/{ScoreEntryFactory(entry=entry).id}/restore"

    assert api.send_request("POST", path, officer).status_code == 403


def test_range_officer_cannot_generate_bracket(api, officer):
    assert api.generate_bracket(officer).status_code == 403


@pytest.mark.parametrize(("create_guests", "expected_status"), [(False, 200), (True, 403)])
def test_range_officer_imports_without_guests(api, entry, officer, create_guests, expected_status):
    response = api.import_file("Name,S1\nElena Costa,99", officer, createGuests=create_guests)

    assert response.status_code == expected_status


def test_athlete_cannot_revoke_own_penalty(api, entry):
    path = f"/penalties/{PenaltyFactory(entry=entry).id}"

    assert api.send_request("DELETE", path, entry.user).status_code == 403


def test_athlete_cannot_change_own_status(api, entry):
    path = f"{api.path}/results/{entry.user_id}"

    assert api.send_request("PATCH", path, entry.user, json={"status": None}).status_code == 403


@pytest.mark.parametrize("resource", VIEWER_RESOURCES + OFFICIAL_RESOURCES)
def test_statement_count_does_not_grow_with_athletes(client, resource):
    statement_counts = []
    for athlete_count in (2, 9):
        api = TournamentClient(client, create_qualification(athlete_count)[0])
        api.generate_bracket()
        statement_counts.append(client.count_statements(f"{api.path}/{resource}", api.organizer))

    assert statement_counts[0] == statement_counts[1]
