from datetime import UTC, date, datetime

import pytest

from tenring.clubs.permissions import find_membership
from tenring.tournaments.models import TournamentStatus
from tenring.tournaments.schemas.registrations import UpcomingEntrySchema
from tenring.tournaments.summary import list_running_tournaments, list_upcoming_entries
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    ClubFactory,
    FollowerFactory,
    GuardianLinkFactory,
    GuestFactory,
    OrganizerFactory,
)
from tests.tournaments.factories import (
    RegistrationFactory,
    RelayAssignmentFactory,
    TournamentFactory,
    create_paid_registration,
)


def list_tournament_names(client, club, user, **query):
    response = client.get(f"/clubs/{club.id}/tournaments", query_string=query, user=user)
    return [tournament["name"] for tournament in response.json["items"]]


@pytest.fixture
def club(database):
    club = ClubFactory()
    for name, status, start_date in [
        ("Older", "finished", date(2020, 1, 1)),
        ("Later", "open", date(2101, 1, 1)),
        ("Draft", "draft", date(2099, 1, 1)),
        ("Recent", "finished", date(2021, 1, 1)),
        ("Sooner 100%", "closed", date(2100, 1, 1)),
        ("Running", "running", date(2022, 1, 1)),
    ]:
        TournamentFactory(
            club=club, name=name, status=TournamentStatus(status), start_date=start_date
        )
    return club


def test_list_orders_running_upcoming_draft_then_past(client, club):
    names = list_tournament_names(client, club, OrganizerFactory(club=club))

    assert names == ["Running", "Sooner 100%", "Later", "Draft", "Recent", "Older"]


def test_list_continues_after_cursor(client, club):
    organizer = OrganizerFactory(club=club)
    first_page = client.get(f"/clubs/{club.id}/tournaments?limit=5", user=organizer).json

    names = list_tournament_names(client, club, organizer, cursor=first_page["nextCursor"])

    assert names == ["Older"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"filter": "open"}, ["Later"]),
        ({"filter": "current"}, ["Running", "Sooner 100%", "Later"]),
        ({"filter": "finished"}, ["Recent", "Older"]),
        ({"filter": "draft"}, []),
        ({"search": "LATER"}, ["Later"]),
        ({"search": "%"}, ["Sooner 100%"]),
    ],
)
def test_list_applies_query_of_athlete(client, club, query, expected_names):
    assert list_tournament_names(client, club, AthleteFactory(club=club), **query) == expected_names


def test_entered_filter_includes_entries_of_followed_athletes(client, club):
    link = AthleteLinkFactory(club=club)
    RegistrationFactory(tournament__club=club, tournament__name="Entered", user=link.athlete)

    assert list_tournament_names(client, club, link.follower, filter="entered") == ["Entered"]


def test_list_shows_guest_only_their_tournament(client, club):
    guest = GuestFactory(club=club)
    RegistrationFactory(tournament__club=club, tournament__name="Entered", user=guest)

    assert list_tournament_names(client, club, guest) == ["Entered"]


def test_list_statement_count_is_independent_of_tournament_count(client, club):
    athlete = AthleteFactory(club=club)
    initial_count = client.count_statements(f"/clubs/{club.id}/tournaments", athlete)

    RegistrationFactory.create_batch(3, tournament__club=club, user=athlete)

    assert client.count_statements(f"/clubs/{club.id}/tournaments", athlete) == initial_count


@pytest.mark.parametrize(
    ("status", "user_factory"), [("draft", AthleteFactory), ("open", GuestFactory)]
)
def test_get_tournament_returns_404_when_invisible(client, status, user_factory):
    tournament = TournamentFactory(status=TournamentStatus(status))

    response = client.get(f"/tournaments/{tournament.id}", user=user_factory(club=tournament.club))

    assert response.status_code == 404


def test_get_tournament_returns_404_for_member_of_another_club(client):
    response = client.get(f"/tournaments/{TournamentFactory().id}", user=AthleteFactory())

    assert response.status_code == 404


def test_range_officer_is_official_without_entry_url(client):
    tournament = TournamentFactory()
    tournament.officers = [AthleteFactory(club=tournament.club)]

    detail = client.get(f"/tournaments/{tournament.id}", user=tournament.officers[0]).json

    assert (detail["isOfficial"], detail["isOrganizer"], detail["entryUrl"]) == (True, False, None)


@pytest.mark.parametrize(
    ("link_factory", "expected_relation"),
    [(AthleteLinkFactory, "followed"), (GuardianLinkFactory, "child")],
)
def test_viewer_entries_hold_linked_athletes_only(client, link_factory, expected_relation):
    link = link_factory()
    tournament = RegistrationFactory(tournament__club=link.club).tournament
    RegistrationFactory(tournament=tournament, user=link.athlete)

    detail = client.get(f"/tournaments/{tournament.id}", user=link.follower).json

    assert [entry["relation"] for entry in detail["viewerEntries"]] == [expected_relation]


@pytest.mark.parametrize("published_at", [None, datetime(2027, 1, 1, tzinfo=UTC)])
def test_viewer_entry_has_lane_once_schedule_is_published(client, published_at):
    entry = RelayAssignmentFactory(
        relay__tournament__schedule_published_at=published_at
    ).registration

    detail = client.get(f"/tournaments/{entry.tournament_id}", user=entry.user).json

    assert bool(detail["viewerEntries"][0]["assignment"]) == bool(published_at)


@pytest.mark.parametrize(
    ("user_factory", "expected_names"), [(AthleteFactory, ["Running"]), (GuestFactory, [])]
)
def test_running_tournaments_follow_visibility(club, user_factory, expected_names):
    membership = find_membership(user_factory(club=club).id, club.id)

    tournaments = list_running_tournaments(membership, limit=5)

    assert [tournament.name for tournament in tournaments] == expected_names


def test_upcoming_entries_omit_finished_tournaments(database):
    entry = RegistrationFactory(tournament__name="Upcoming")
    club = entry.tournament.club
    RegistrationFactory(
        tournament__club=club, tournament__status=TournamentStatus.FINISHED, user=entry.user
    )

    entries = UpcomingEntrySchema(many=True).dump(list_upcoming_entries(club, [entry.user_id], 5))

    assert [entry["tournamentName"] for entry in entries] == ["Upcoming"]


def test_upcoming_entries_omit_payment(database):
    entry = create_paid_registration(TournamentFactory(fee_cents=2500))

    [view] = list_upcoming_entries(entry.tournament.club, [entry.user_id], 5)

    assert "payment" not in UpcomingEntrySchema().dump(view)


@pytest.mark.parametrize(
    ("link_factory", "expected_has_payment"),
    [(AthleteLinkFactory, False), (GuardianLinkFactory, True)],
)
def test_only_guardian_sees_payment_of_linked_athlete(client, link_factory, expected_has_payment):
    link = link_factory()
    tournament = TournamentFactory(club=link.club, fee_cents=2500)
    create_paid_registration(tournament, user=link.athlete)

    detail = client.get(f"/tournaments/{tournament.id}", user=link.follower).json

    assert bool(detail["viewerEntries"][0]["payment"]) is expected_has_payment


@pytest.mark.parametrize("user_factory", [FollowerFactory, GuestFactory])
def test_officer_who_became_follower_or_guest_is_no_official(client, user_factory):
    tournament = TournamentFactory()
    officer = RegistrationFactory(
        tournament=tournament, user=user_factory(club=tournament.club)
    ).user
    tournament.officers = [officer]

    assert client.get(f"/tournaments/{tournament.id}", user=officer).json["isOfficial"] is False
