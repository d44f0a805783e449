import pytest

from tenring.clubs.models import MembershipStatus
from tenring.clubs.permissions import find_membership
from tenring.tournaments.models import TournamentStatus
from tests.support.factories import AthleteFactory, UserFactory
from tests.tournaments.factories import TournamentFactory
from tests.tournaments.requests import post_as_organizer, post_registration


def accept_link(client, token, user):
    return client.post("/entry-link/accept", json={"token": token}, user=user)


def test_link_describes_tournament_to_user_without_club(client):
    tournament = TournamentFactory()

    link = client.get(f"/entry-link?token={tournament.entry_token}", user=UserFactory()).json

    assert (link["tournament"]["name"], link["hasAccess"]) == (tournament.name, False)


def test_guest_entry_records_home_club(client):
    tournament = TournamentFactory()
    athlete = AthleteFactory(club__name="Lakeside")
    accept_link(client, tournament.entry_token, athlete)

    entry = post_registration(client, tournament, athlete).json

    assert (entry["status"], entry["homeClub"]) == ("confirmed", "Lakeside")


def test_guest_sees_only_linked_tournament(client):
    tournament = TournamentFactory()
    TournamentFactory(club=tournament.club)
    guest = UserFactory()
    accept_link(client, tournament.entry_token, guest)

    response = client.get(f"/clubs/{tournament.club_id}/tournaments", user=guest)

    assert [item["id"] for item in response.json["items"]] == [str(tournament.id)]


def test_concurrent_acceptances_both_succeed(client):
    request = ("/entry-link/accept", {"token": TournamentFactory().entry_token}, UserFactory())

    responses = client.post_concurrently([request, request])

    assert [response.status_code for response in responses] == [204, 204]


@pytest.mark.parametrize("status", [MembershipStatus.ACTIVE, MembershipStatus.SUSPENDED])
def test_link_keeps_status_of_existing_membership(client, status):
    tournament = TournamentFactory()
    member = AthleteFactory(club=tournament.club, status=status)

    accept_link(client, tournament.entry_token, member)

    assert find_membership(member.id, tournament.club_id).status is status


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [("draft", "invalid_entry_link"), ("closed", "registration_closed")],
)
def test_link_adds_no_guest_unless_registration_is_open(client, status, expected_code):
    tournament = TournamentFactory(status=TournamentStatus(status))
    user = UserFactory()

    response = accept_link(client, tournament.entry_token, user)

    assert response.json["code"] == expected_code
    assert find_membership(user.id, tournament.club_id) is None


def test_rotation_invalidates_previous_link(client):
    tournament = TournamentFactory(entry_token="previous")

    post_as_organizer(client, tournament, "entry-link")

    assert accept_link(client, "previous", UserFactory()).status_code == 404
