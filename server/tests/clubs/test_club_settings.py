import pytest

from tests.support.factories import (
    AthleteFactory,
    ClubFactory,
    CoachFactory,
    OrganizerFactory,
    UserFactory,
)

CLUB_BODY = {"name": "Harbour", "timezone": "Asia/Tokyo", "currency": "JPY"}
ORGANIZER_ROUTES = [("GET", ""), ("PATCH", ""), ("POST", "/invite-code"), ("POST", "/archive")]


def test_create_club_makes_founder_organizer(client):
    user = UserFactory()

    client.post("/clubs", json=CLUB_BODY, user=user)

    [item] = client.get("/memberships", user=user).json
    assert item["membership"]["roles"] == ["organizer", "athlete"]


@pytest.mark.parametrize(("field", "value"), [("timezone", "Mars/Olympus"), ("currency", "EURO")])
def test_create_club_names_invalid_field(client, field, value):
    response = client.post("/clubs", json={**CLUB_BODY, field: value}, user=UserFactory())

    assert list(response.json["details"]["fields"]) == [field]


def test_update_club_changes_everything_but_currency(client):
    club = ClubFactory(currency="EUR")

    client.patch(f"/clubs/{club.id}", json=CLUB_BODY, user=OrganizerFactory(club=club))

    assert (club.name, club.timezone, club.currency) == ("Harbour", "Asia/Tokyo", "EUR")


def test_get_club_returns_invite_url(client):
    club = ClubFactory(invite_code="K7M2PQ9X")

    response = client.get(f"/clubs/{club.id}", user=OrganizerFactory(club=club))

    assert response.json["inviteUrl"] == "http://localhost/open/join/K7M2PQ9X"


def test_rotate_invite_code_invalidates_previous_code(client):
    club = ClubFactory(invite_code="K7M2PQ9X")

    client.post(f"/clubs/{club.id}/invite-code", user=OrganizerFactory(club=club))

    response = client.post("/memberships", json={"inviteCode": "K7M2PQ9X"}, user=UserFactory())
    assert response.status_code == 404


def test_archive_club_hides_it_from_members(client):
    club = ClubFactory()
    athlete = AthleteFactory(club=club)

    client.post(f"/clubs/{club.id}/archive", user=OrganizerFactory(club=club))

    assert client.get("/memberships", user=athlete).json == []


@pytest.mark.parametrize(("method", "suffix"), ORGANIZER_ROUTES)
def test_organizer_route_returns_403_for_coach(client, method, suffix):
    club = ClubFactory()

    response = client.open(f"/clubs/{club.id}{suffix}", method=method, user=CoachFactory(club=club))

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "suffix"), ORGANIZER_ROUTES)
def test_organizer_route_returns_404_for_another_club(client, method, suffix):
    response = client.open(
        f"/clubs/{ClubFactory().id}{suffix}", method=method, user=OrganizerFactory()
    )

    assert response.status_code == 404
