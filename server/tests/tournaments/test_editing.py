from datetime import date, timedelta

import pytest
import time_machine

from tenring.tournaments.models import TournamentStatus
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import (
    AthleteFactory,
    ClubFactory,
    CoachFactory,
    FollowerFactory,
    GuestFactory,
    OrganizerFactory,
    SellerFactory,
)
from tests.tournaments.factories import RegistrationFactory, RelayFactory, TournamentFactory
from tests.tournaments.requests import patch_tournament, post_as_organizer


def post_tournament(client, user_factory=OrganizerFactory, **overrides):
    club = ClubFactory()
    body = {
        "clubId": club.id,
        "name": "Spring Cup",
        "venue": "Northgate Range",
        "startDate": "2027-03-06",
        "endDate": "2027-03-07",
        "discipline": "air_rifle_10m",
        "format": "ranking",
        "feeCents": 2500,
        "capacity": 48,
        "registrationDeadline": "2027-03-01T22:00:00Z",
        **overrides,
    }
    return client.post("/tournaments", json=body, user=user_factory(club=club))


def put_as_organizer(client, tournament, path, body):
    organizer = OrganizerFactory(club=tournament.club)
    return client.put(f"/tournaments/{tournament.id}/{path}", json=body, user=organizer)


def test_create_tournament_returns_draft_with_defaults(client):
    expected = {"status": "draft", "seriesCount": 6, "tieBreak": "inner_tens", "divisions": []}

    response = post_tournament(client)

    assert response.status_code == 201
    assert {key: response.json[key] for key in expected} == expected


@pytest.mark.parametrize(
    "user_factory", [AthleteFactory, CoachFactory, FollowerFactory, SellerFactory, GuestFactory]
)
def test_create_tournament_returns_403_without_organizer_role(client, user_factory):
    assert post_tournament(client, user_factory).status_code == 403


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("capacity", 0),
        ("seriesCount", 13),
        ("divisions", ["Women", "women"]),
        ("streamUrl", "javascript:alert(1)"),
    ],
)
def test_create_tournament_names_invalid_field(client, field, value):
    response = post_tournament(client, **{field: value})

    assert list(response.json["details"]["fields"]) == [field]


@pytest.mark.parametrize(
    ("field", "value"), [("endDate", "2027-03-05"), ("registrationDeadline", "2027-03-08T00:01Z")]
)
def test_create_tournament_rejects_dates_out_of_order(client, field, value):
    response = post_tournament(client, **{field: value})

    assert response.status_code == 422
    assert response.json["details"]["field"] == field


def test_update_tournament_increments_standings_version(client):
    tournament = TournamentFactory()

    patch_tournament(client, tournament, tieBreak="countback")

    assert tournament.standings_version == 1


def test_update_tournament_rejects_capacity_below_entry_count(client):
    tournament = TournamentFactory()
    RegistrationFactory.create_batch(2, tournament=tournament)

    response = patch_tournament(client, tournament, capacity=1)

    assert response.json["details"] == {"field": "capacity", "entryCount": 2}


def test_update_tournament_rejects_removing_division_with_entries(client):
    tournament = TournamentFactory(divisions=["Women", "Men"])
    RegistrationFactory(tournament=tournament, division="Men")

    response = patch_tournament(client, tournament, divisions=["Women"])

    assert response.json["code"] == "division_in_use"


@pytest.mark.parametrize(
    ("body", "expected_status_code"),
    [
        ({"discipline": "air_pistol_10m"}, 409),
        ({"format": "bracket"}, 409),
        ({"seriesCount": 4}, 409),
        ({"seriesCount": 8, "discipline": "air_rifle_10m"}, 200),
    ],
)
def test_scores_limit_changes_to_course(client, body, expected_status_code):
    tournament = TournamentFactory(has_scores=True)

    response = patch_tournament(client, tournament, **body)

    assert response.status_code == expected_status_code


def test_update_tournament_rejects_dates_that_exclude_relay(client):
    tournament = RelayFactory().tournament
    next_day = (tournament.start_date + timedelta(days=1)).isoformat()

    response = patch_tournament(client, tournament, startDate=next_day, endDate=next_day)

    assert response.json["code"] == "fixed_by_schedule"


def test_update_tournament_returns_409_when_finished(client):
    tournament = TournamentFactory(status=TournamentStatus.FINISHED)

    assert patch_tournament(client, tournament, tieBreak="countback").status_code == 409


def test_changing_venue_notifies_entrants(client):
    registration = RegistrationFactory()

    patch_tournament(client, registration.tournament, venue="Lakeside Hall")

    assert list_notification_kinds(registration.user) == ["tournaments.moved"]


@time_machine.travel("2027-01-09T12:00Z")
def test_duplicate_moves_past_tournament_to_same_weekday_of_next_season(client):
    source = TournamentFactory(start_date=date(2026, 3, 7), status=TournamentStatus.FINISHED)

    response = post_as_organizer(client, source, "duplicate")

    assert (response.json["status"], response.json["startDate"]) == ("draft", "2027-03-06")


def test_duplicate_copies_neither_entries_nor_public_address(client):
    source = RegistrationFactory(tournament__public_token="shared").tournament

    response = post_as_organizer(client, source, "duplicate")

    assert (response.json["confirmedCount"], response.json["publicUrl"]) == (0, None)


def test_set_officers_replaces_previous_officers(client):
    club = ClubFactory()
    tournament = TournamentFactory(club=club, officers=[AthleteFactory(club=club)])
    officer = CoachFactory(club=club)

    put_as_organizer(client, tournament, "officers", {"userIds": [officer.id]})

    assert tournament.officers == [officer]
    assert list_notification_kinds(officer) == ["tournaments.officer_named"]


@pytest.mark.parametrize("user_factory", [FollowerFactory, GuestFactory])
def test_set_officers_rejects_followers_and_guests(client, user_factory):
    tournament = TournamentFactory()
    body = {"userIds": [user_factory(club=tournament.club).id]}

    response = put_as_organizer(client, tournament, "officers", body)

    assert response.json["code"] == "invalid_range_officer"


def test_sharing_returns_public_url(client):
    tournament = TournamentFactory()

    response = put_as_organizer(client, tournament, "sharing", {"isPublic": True})

    assert response.json["publicUrl"] == f"http://localhost/public/{tournament.public_token}"


@pytest.mark.parametrize(("is_public", "expected_token"), [(True, "shared"), (False, None)])
def test_public_token_lasts_until_sharing_stops(client, is_public, expected_token):
    tournament = TournamentFactory(public_token="shared")

    put_as_organizer(client, tournament, "sharing", {"isPublic": is_public})

    assert tournament.public_token == expected_token
