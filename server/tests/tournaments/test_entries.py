from uuid import uuid4

import pytest

from tenring.tournaments.guest_entries import GuestEntry, add_guest_entries
from tenring.tournaments.models import RegistrationStatus, TournamentStatus
from tests.payments.factories import DuePaymentFactory
from tests.support.factories import AthleteFactory, OrganizerFactory
from tests.tournaments.factories import (
    RegistrationFactory,
    RelayAssignmentFactory,
    RelayFactory,
    TournamentFactory,
    create_paid_registration,
)
from tests.tournaments.requests import get_as_organizer, post_as_organizer


def post_late_entry(client, tournament, **body):
    return post_as_organizer(client, tournament, "entries", {"id": uuid4(), **body})


def patch_entry(client, entry, **body):
    organizer = OrganizerFactory(club=entry.tournament.club)
    return client.patch(f"/registrations/{entry.id}", json=body, user=organizer)


def test_late_entry_is_confirmed_with_fee_due(client):
    tournament = TournamentFactory(fee_cents=2500, status=TournamentStatus.RUNNING)
    athlete = AthleteFactory(club=tournament.club)

    entry = post_late_entry(client, tournament, userId=athlete.id).json

    assert (entry["status"], entry["payment"]["status"]) == ("confirmed", "approved")


def test_complimentary_guest_entry_has_no_payment(client):
    tournament = TournamentFactory(fee_cents=2500)

    entry = post_late_entry(client, tournament, guestName="Ana Silva", isComplimentary=True).json

    assert (entry["user"]["name"], entry["feeCents"], entry["payment"]) == ("Ana Silva", 0, None)


def test_late_entry_raises_exhausted_capacity(client):
    tournament = RegistrationFactory(tournament__capacity=1).tournament

    post_late_entry(client, tournament, guestName="Ana Silva")

    assert tournament.capacity == 2


def test_replayed_late_entry_adds_one_guest(client):
    tournament = TournamentFactory()
    body = {"id": uuid4(), "guestName": "Ana Silva"}
    request = (
        f"/tournaments/{tournament.id}/entries",
        body,
        OrganizerFactory(club=tournament.club),
    )

    responses = client.post_concurrently([request, request])

    assert sorted(response.status_code for response in responses) == [200, 201]


@pytest.mark.parametrize("body", [{}, {"userId": str(uuid4()), "guestName": "Ana Silva"}])
def test_late_entry_requires_either_member_or_guest(client, body):
    assert post_late_entry(client, TournamentFactory(), **body).status_code == 422


def test_late_entry_returns_404_for_athlete_of_another_club(client):
    response = post_late_entry(client, TournamentFactory(), userId=AthleteFactory().id)

    assert response.status_code == 404


def test_admitting_waitlisted_entry_raises_capacity(client):
    tournament = RegistrationFactory(tournament__capacity=1).tournament
    entry = RegistrationFactory(tournament=tournament, is_waitlisted=True)
    organizer = OrganizerFactory(club=tournament.club)

    client.post(f"/registrations/{entry.id}/admit", json={}, user=organizer)

    assert (entry.status, tournament.capacity) == ("confirmed", 2)


def test_athlete_cannot_admit_own_entry(client):
    entry = RegistrationFactory(is_waitlisted=True)

    response = client.post(f"/registrations/{entry.id}/admit", json={}, user=entry.user)

    assert response.status_code == 403


def test_guest_entries_skip_used_and_chosen_start_numbers(database):
    entry = RegistrationFactory(start_number=1)
    guests = [GuestEntry("Ana"), GuestEntry("Ben", start_number=2)]

    entries = add_guest_entries(entry.tournament, guests, entry.user_id)

    assert [entry.start_number for entry in entries] == [3, 2]


def test_update_entry_changes_start_number(client):
    assert patch_entry(client, RegistrationFactory(), startNumber=114).json["startNumber"] == 114


def test_update_entry_rejects_used_start_number(client):
    tournament = RegistrationFactory(start_number=114).tournament

    response = patch_entry(client, RegistrationFactory(tournament=tournament), startNumber=114)

    assert response.json["code"] == "start_number_taken"


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("filter=entered", ["Paid", "Due", "Held"]),
        ("filter=unpaid", ["Due", "Held"]),
        ("filter=waitlist", ["Waiting"]),
        ("filter=withdrawn", ["Gone"]),
        ("search=hel", ["Held"]),
        ("search=7", ["Paid"]),
    ],
)
def test_list_registrations_applies_query(client, query, expected_names):
    tournament = TournamentFactory(fee_cents=2500)
    create_paid_registration(tournament, user__name="Paid", start_number=7)
    create_paid_registration(tournament, DuePaymentFactory, user__name="Due")
    RegistrationFactory(tournament=tournament, user__name="Held", is_pending=True)
    RegistrationFactory(tournament=tournament, user__name="Waiting", is_waitlisted=True)
    RegistrationFactory(
        tournament=tournament, user__name="Gone", status=RegistrationStatus.WITHDRAWN
    )

    response = get_as_organizer(client, tournament, f"registrations?{query}")

    assert [entry["user"]["name"] for entry in response.json["items"]] == expected_names


def test_start_list_is_ordered_by_relay_and_lane(client):
    tournament = RegistrationFactory(user__name="Unassigned").tournament
    first_relay, second_relay = (
        RelayFactory(tournament=tournament, number=number) for number in (1, 2)
    )
    RelayAssignmentFactory(relay=second_relay, lane_index=0, registration__user__name="Third")
    RelayAssignmentFactory(relay=first_relay, lane_index=1, registration__user__name="Second")
    RelayAssignmentFactory(relay=first_relay, lane_index=0, registration__user__name="First")

    response = get_as_organizer(client, tournament, "entries.csv")

    names = [line.split(",")[1] for line in response.text.splitlines()[1:]]
    assert names == ["First", "Second", "Third", "Unassigned"]


def test_start_list_export_escapes_formulas(client):
    entry = RegistrationFactory(user__name="=1+1", start_number=7, home_club="Harbour")

    response = get_as_organizer(client, entry.tournament, "entries.csv")

    assert response.text.splitlines()[1] == "7,'=1+1,Harbour,,,"


@pytest.mark.parametrize(
    ("path", "expected_status_code"), [("entries.csv", 200), ("registrations", 403)]
)
def test_range_officer_reads_start_list_but_not_payments(client, path, expected_status_code):
    tournament = TournamentFactory()
    tournament.officers = [AthleteFactory(club=tournament.club)]

    response = client.get(f"/tournaments/{tournament.id}/{path}", user=tournament.officers[0])

    assert response.status_code == expected_status_code


def test_start_list_returns_403_for_officer_of_another_tournament(client):
    tournament = TournamentFactory()
    officer = AthleteFactory(club=tournament.club)
    TournamentFactory(club=tournament.club, officers=[officer])

    assert client.get(f"/tournaments/{tournament.id}/entries.csv", user=officer).status_code == 403


@pytest.mark.parametrize("path", ["", "/entries.csv", "/registrations", "/schedule"])
def test_statement_count_is_independent_of_entry_count(client, path):
    relay = RelayAssignmentFactory().relay
    relay.tournament.schedule_published_at = relay.start
    organizer = OrganizerFactory(club=relay.tournament.club)
    url = f"/tournaments/{relay.tournament_id}{path}"
    initial_count = client.count_statements(url, organizer)

    RelayAssignmentFactory.create_batch(
        4, relay=RelayFactory(tournament=relay.tournament, number=2)
    )

    assert client.count_statements(url, organizer) == initial_count
