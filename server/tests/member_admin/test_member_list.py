from datetime import date

import pytest
import time_machine

from tenring.clubs.models import MembershipStatus
from tests.support.factories import (
    AthleteFactory,
    ClubFactory,
    CoachFactory,
    GuestFactory,
    MembershipFactory,
    OrganizerFactory,
    SellerFactory,
)


def list_names(client, club, user, **query):
    response = client.get(f"/clubs/{club.id}/members", query_string=query, user=user)
    return [member["person"]["name"] for member in response.json["items"]]


def test_list_members_sorts_without_case_or_accents(client):
    club = ClubFactory()
    users = [AthleteFactory(club=club, name=name) for name in ("Zoe", "Éva", "de Vries", "Finn")]

    assert list_names(client, club, users[0]) == ["de Vries", "Éva", "Finn", "Zoe"]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("muller", ["Lukas Müller"]),
        ("MÜLLER luk", ["Lukas Müller"]),
        ("田中", ["田中 ゆき"]),
        ("%", []),
        ("_", []),
    ],
)
def test_list_members_searches_names(client, search, expected_names):
    club = ClubFactory()
    AthleteFactory(club=club, name="田中 ゆき")
    athlete = AthleteFactory(club=club, name="Lukas Müller")

    assert list_names(client, club, athlete, search=search) == expected_names


def test_list_members_continues_after_cursor(client):
    club = ClubFactory()
    users = [AthleteFactory(club=club, name=name) for name in ("Ana", "Éva", "Finn")]
    first_page = client.get(f"/clubs/{club.id}/members?limit=2", user=users[0]).json

    assert list_names(client, club, users[0], cursor=first_page["nextCursor"]) == ["Finn"]


def test_list_members_filters_by_any_of_roles(client):
    club = ClubFactory()
    CoachFactory(club=club, name="Coach")
    SellerFactory(club=club, name="Seller")

    names = list_names(client, club, AthleteFactory(club=club), roles=["coach", "seller"])

    assert names == ["Coach", "Seller"]


def test_list_members_omits_guests_and_suspended_members(client):
    club = ClubFactory()
    GuestFactory(club=club)
    AthleteFactory(club=club, status=MembershipStatus.SUSPENDED)

    assert list_names(client, club, AthleteFactory(club=club, name="Ana")) == ["Ana"]


@time_machine.travel("2027-03-01T12:00Z")
@pytest.mark.parametrize(
    ("segment", "expected_names"),
    [
        ("juniors", ["Seventeen"]),
        ("without_login", ["Imported"]),
        ("expiring", ["Expiring"]),
        ("suspended", ["Suspended"]),
        ("guests", ["Guest"]),
    ],
)
def test_list_members_filters_by_segment(client, segment, expected_names):
    club = ClubFactory()
    AthleteFactory(club=club, name="Seventeen", date_of_birth=date(2009, 3, 2))
    AthleteFactory(club=club, name="Eighteen", date_of_birth=date(2009, 3, 1))
    AthleteFactory(club=club, name="Imported", email=None)
    AthleteFactory(club=club, name="Suspended", status=MembershipStatus.SUSPENDED)
    MembershipFactory(club=club, user__name="Expiring", expires_on=date(2027, 3, 31))
    MembershipFactory(club=club, user__name="Renewed", expires_on=date(2027, 4, 1))
    GuestFactory(club=club, name="Guest")

    assert list_names(client, club, OrganizerFactory(club=club), segment=segment) == expected_names


def test_list_members_returns_403_for_segment_of_athlete(client):
    club = ClubFactory()

    response = client.get(
        f"/clubs/{club.id}/members?segment=juniors", user=AthleteFactory(club=club)
    )

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("factory", "has_standing"),
    [(AthleteFactory, False), (CoachFactory, False), (OrganizerFactory, True)],
)
def test_list_members_shows_standing_to_organizers_only(client, factory, has_standing):
    club = ClubFactory()

    response = client.get(f"/clubs/{club.id}/members", user=factory(club=club))

    assert (response.json["items"][0]["standing"] is not None) is has_standing


def test_list_members_statement_count_is_independent_of_member_count(client):
    club = ClubFactory()
    organizer = OrganizerFactory(club=club)
    initial_count = client.count_statements(f"/clubs/{club.id}/members", organizer)

    AthleteFactory.create_batch(5, club=club)

    assert client.count_statements(f"/clubs/{club.id}/members", organizer) == initial_count
