import pytest
from sqlalchemy import select

from tenring.bookings.models import LaneReservation
from tenring.payments.models import BalanceEntry, PaymentStatus
from tenring.tournaments.models import RegistrationStatus, TournamentStatus
from tests.lanes.factories import LaneFactory
from tests.notifications.queries import list_notification_kinds
from tests.payments.factories import DuePaymentFactory
from tests.support.factories import AthleteFactory, ClubFactory, OrganizerFactory
from tests.tournaments.factories import (
    RegistrationFactory,
    TournamentFactory,
    create_paid_registration,
)
from tests.tournaments.requests import post_as_organizer, post_schedule

ACTIONS = ["publish", "close", "reopen-registration", "start", "finish", "reopen", "cancel"]


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        ("draft", "publish", "open"),
        ("open", "publish", "open"),
        ("open", "close", "closed"),
        ("closed", "reopen-registration", "open"),
        ("closed", "start", "running"),
        ("running", "finish", "finished"),
        ("finished", "reopen", "running"),
        ("running", "cancel", "cancelled"),
    ],
)
def test_transition_sets_status(client, status, action, expected_status):
    tournament = TournamentFactory(status=TournamentStatus(status))

    response = post_as_organizer(client, tournament, action)

    assert response.json["status"] == expected_status


@pytest.mark.parametrize(
    ("status", "action"),
    [("draft", "start"), ("running", "publish"), ("finished", "cancel"), ("cancelled", "reopen")],
)
def test_invalid_transition_returns_409(client, status, action):
    tournament = TournamentFactory(status=TournamentStatus(status))

    response = post_as_organizer(client, tournament, action)

    assert response.json["code"] == "wrong_tournament_status"


@pytest.mark.parametrize("action", [*ACTIONS, "duplicate", "entry-link", "schedule/publish"])
def test_organizer_action_returns_403_for_range_officer(client, action):
    club = ClubFactory()
    officer = AthleteFactory(club=club)
    tournament = TournamentFactory(club=club, officers=[officer])

    response = client.post(f"/tournaments/{tournament.id}/{action}", user=officer)

    assert response.status_code == 403


@pytest.mark.parametrize("action", ACTIONS)
def test_organizer_action_returns_404_for_organizer_of_another_club(client, action):
    tournament = TournamentFactory()

    response = client.post(f"/tournaments/{tournament.id}/{action}", user=OrganizerFactory())

    assert response.status_code == 404


def test_cancelling_twice_refunds_three_athletes_once_each(client, database):
    tournament = TournamentFactory(fee_cents=2500)
    for _ in range(3):
        create_paid_registration(tournament)
    request = (f"/tournaments/{tournament.id}/cancel", None, OrganizerFactory(club=tournament.club))

    responses = client.post_concurrently([request, request])

    assert [response.status_code for response in responses] == [200, 200]
    assert database.scalars(select(BalanceEntry.amount_cents)).all() == [2500, 2500, 2500]


def test_cancelling_refunds_athlete_who_withdrew_after_deadline(client):
    tournament = TournamentFactory(fee_cents=2500)
    registration = create_paid_registration(tournament, status=RegistrationStatus.WITHDRAWN)

    post_as_organizer(client, tournament, "cancel")

    assert registration.payment.status is PaymentStatus.REFUNDED


def test_cancelling_voids_payment_that_is_due(client):
    registration = create_paid_registration(TournamentFactory(fee_cents=2500), DuePaymentFactory)

    post_as_organizer(client, registration.tournament, "cancel")

    assert registration.payment.status is PaymentStatus.VOIDED


def test_cancelling_releases_lanes(client, database):
    tournament = RegistrationFactory().tournament
    post_schedule(client, tournament, [LaneFactory(club=tournament.club)])

    post_as_organizer(client, tournament, "cancel")

    assert database.scalars(select(LaneReservation)).all() == []


def test_cancelling_notifies_waitlisted_athlete(client):
    registration = RegistrationFactory(is_waitlisted=True)

    post_as_organizer(client, registration.tournament, "cancel")

    assert list_notification_kinds(registration.user) == ["tournaments.cancelled"]


@pytest.mark.parametrize(("status", "expected_status_code"), [("draft", 204), ("open", 409)])
def test_only_draft_can_be_deleted(client, status, expected_status_code):
    tournament = TournamentFactory(status=TournamentStatus(status))
    organizer = OrganizerFactory(club=tournament.club)

    response = client.delete(f"/tournaments/{tournament.id}", user=organizer)

    assert response.status_code == expected_status_code
