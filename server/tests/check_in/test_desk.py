import pytest

from tenring.bookings.models import BookingStatus
from tests.bookings.factories import BookingFactory, create_booking_with_due_payment
from tests.eligibility.factories import WaiverTemplateFactory
from tests.lanes.factories import LaneFactory, LaneRuleFactory
from tests.support.factories import (
    AthleteFactory,
    CoachFactory,
    FollowerFactory,
    GuardianLinkFactory,
    GuestFactory,
    OrganizerFactory,
)
from tests.tournaments.factories import (
    RegistrationFactory,
    RelayAssignmentFactory,
    RelayFactory,
    TournamentFactory,
)

TODAY = "2027-03-01T17:00Z"


def list_names(response):
    return [row["person"]["name"] for row in response.json["items"]]


def build_check_in_path(club, athlete):
    return f"/clubs/{club.id}/desk/{athlete.id}/check-in"


@pytest.fixture
def officer(tournament):
    tournament.officers = [AthleteFactory(club=tournament.club)]
    return tournament.officers[0]


def test_athlete_with_booking_and_entry_has_one_row(client, club, organizer, tournament):
    booking = BookingFactory(lane__club=club, start=TODAY)
    RegistrationFactory(tournament=tournament, user=booking.user)

    [row] = client.get(f"/clubs/{club.id}/desk", user=organizer).json["items"]

    assert (len(row["bookings"]), len(row["entries"]), row["isCleared"]) == (1, 1, True)


def test_desk_omits_people_who_do_not_shoot_today(client, club, organizer, tournament):
    BookingFactory(lane__club=club, start="2027-03-01T23:00Z")
    BookingFactory(lane__club=club, start=TODAY, status=BookingStatus.CANCELLED)
    RegistrationFactory(tournament=tournament, is_waitlisted=True)
    RegistrationFactory(tournament__club=club)

    response = client.get(f"/clubs/{club.id}/desk", user=organizer)

    assert (response.json["items"], response.json["athleteCount"]) == ([], 0)


def test_row_names_each_missing_document_once(client, club, organizer):
    BookingFactory(lane=LaneFactory(club=club, rules=[LaneRuleFactory()]), start=TODAY)
    WaiverTemplateFactory(club=club)

    [row] = client.get(f"/clubs/{club.id}/desk", user=organizer).json["items"]

    assert [reason["code"] for reason in row["reasons"]] == ["waiver_unsigned", "license_missing"]


def test_row_names_due_payment(client, club, organizer):
    create_booking_with_due_payment(lane__club=club, start=TODAY, price_cents=800)

    [row] = client.get(f"/clubs/{club.id}/desk", user=organizer).json["items"]

    assert (row["duePayments"][0]["amountCents"], row["isCleared"]) == (800, False)


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("search=ann", ["Anna"]),
        ("search=%25", []),
        ("arrival=expected", ["Anna"]),
        ("arrival=checked_in", ["Walk-in"]),
    ],
)
def test_desk_filters_rows(client, club, organizer, query, expected_names):
    BookingFactory(lane__club=club, start=TODAY, user__name="Anna")
    walk_in = AthleteFactory(club=club, name="Walk-in")
    client.put(build_check_in_path(club, walk_in), json={}, user=organizer)

    response = client.get(f"/clubs/{club.id}/desk?{query}", user=organizer)

    assert list_names(response) == expected_names
    assert (response.json["athleteCount"], response.json["checkedInCount"]) == (2, 1)


def test_officer_sees_only_entrants_of_own_tournament(client, club, tournament, officer):
    entry = RegistrationFactory(tournament=tournament)
    BookingFactory(lane__club=club, start=TODAY, user=entry.user)
    BookingFactory(lane__club=club, start=TODAY)
    RegistrationFactory(tournament__club=club, tournament__start_date=tournament.start_date)

    [row] = client.get(f"/clubs/{club.id}/desk", user=officer).json["items"]

    assert (row["person"]["name"], row["bookings"]) == (entry.user.name, [])


def test_officer_is_forbidden_in_another_tournament(client, club, officer):
    path = f"/clubs/{club.id}/desk?tournamentId={TournamentFactory(club=club).id}"

    assert client.get(path, user=officer).status_code == 403


@pytest.mark.parametrize("user_factory", [FollowerFactory, GuestFactory])
def test_demoted_officer_loses_the_desk(client, club, tournament, user_factory):
    tournament.officers = [user_factory(club=club)]

    assert client.get(f"/clubs/{club.id}/desk", user=tournament.officers[0]).status_code == 403


def test_officer_cannot_check_in_member_without_entry(client, club, officer):
    path = build_check_in_path(club, AthleteFactory(club=club))

    assert client.put(path, json={}, user=officer).status_code == 404


def test_officer_checks_in_entrant(client, club, tournament, officer):
    entry = RegistrationFactory(tournament=tournament)

    response = client.put(build_check_in_path(club, entry.user), json={}, user=officer)

    assert response.json["checkedInAt"] == "2027-03-01T09:00:00Z"
    assert entry.checked_in_at is not None


@pytest.mark.parametrize(
    "user_factory", [AthleteFactory, CoachFactory, FollowerFactory, GuestFactory]
)
def test_desk_is_forbidden_to_other_roles(client, club, user_factory):
    assert client.get(f"/clubs/{club.id}/desk", user=user_factory(club=club)).status_code == 403


def test_desk_of_another_club_returns_404(client, club):
    assert client.get(f"/clubs/{club.id}/desk", user=OrganizerFactory()).status_code == 404


def test_row_of_non_member_returns_404(client, club, organizer):
    path = f"/clubs/{club.id}/desk/{AthleteFactory().id}"

    assert client.get(path, user=organizer).status_code == 404


@pytest.mark.parametrize(("is_override", "expected_code"), [(False, "not_eligible"), (True, None)])
def test_ineligible_athlete_needs_override(client, club, organizer, is_override, expected_code):
    WaiverTemplateFactory(club=club)
    path = build_check_in_path(club, AthleteFactory(club=club))

    response = client.put(path, json={"isOverride": is_override}, user=organizer)

    assert response.json.get("code") == expected_code


def test_officer_cannot_override(client, club, tournament, officer):
    path = build_check_in_path(club, RegistrationFactory(tournament=tournament).user)

    response = client.put(path, json={"isOverride": True}, user=officer)

    assert response.json["code"] == "role_required"


def test_repeated_check_in_keeps_first_time(client, club, organizer, time_machine):
    path = build_check_in_path(club, AthleteFactory(club=club))
    client.put(path, json={}, user=organizer)
    time_machine.move_to("2027-03-01T10:00Z")

    response = client.put(path, json={}, user=organizer)

    assert response.json["checkedInAt"] == "2027-03-01T09:00:00Z"


def test_undo_removes_check_in(client, club, organizer, tournament):
    entry = RegistrationFactory(tournament=tournament)
    client.put(build_check_in_path(club, entry.user), json={}, user=organizer)

    client.delete(build_check_in_path(club, entry.user), user=organizer)

    assert client.get(f"/clubs/{club.id}/check-ins", user=organizer).json["items"] == []
    assert entry.checked_in_at is None


def test_statement_count_is_independent_of_row_count(client, club, organizer, tournament):
    relay = RelayFactory(tournament=tournament)

    def add_athletes():
        RelayAssignmentFactory(relay=relay)
        lane = LaneFactory(club=club, rules=[LaneRuleFactory()])
        create_booking_with_due_payment(lane=lane, start=TODAY)

    add_athletes()
    initial_count = client.count_statements(f"/clubs/{club.id}/desk", organizer)

    for _ in range(3):
        add_athletes()

    assert client.count_statements(f"/clubs/{club.id}/desk", organizer) == initial_count


def test_range_pass_links_to_row_of_child(client, club):
    link = GuardianLinkFactory(club=club)
    path = f"/clubs/{club.id}/range-pass?userId={link.athlete_id}"

    response = client.get(path, user=link.follower)

    assert response.json["url"] == f"http://localhost/open/check-in/{link.athlete_id}"


def test_range_pass_of_guest_lists_missing_waiver(client, club):
    WaiverTemplateFactory(club=club)

    response = client.get(f"/clubs/{club.id}/range-pass", user=GuestFactory(club=club))

    assert response.json["clearance"]["reasons"][0]["code"] == "waiver_unsigned"


def test_range_pass_hides_unpublished_relay(client, club, tournament):
    athlete = RelayAssignmentFactory(relay__tournament=tournament).registration.user

    response = client.get(f"/clubs/{club.id}/range-pass", user=athlete)

    assert response.json["clearance"]["entries"][0]["assignment"] is None


def test_range_pass_of_another_member_is_forbidden(client, club, organizer):
    path = f"/clubs/{club.id}/range-pass?userId={organizer.id}"

    assert client.get(path, user=AthleteFactory(club=club)).status_code == 403
