from collections import Counter
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from tenring.payments.ledger import get_balance_cents
from tenring.tournaments.models import TournamentStatus
from tests.eligibility.factories import WaiverTemplateFactory
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    FollowerFactory,
    GuardianLinkFactory,
    OrganizerFactory,
)
from tests.tournaments.factories import (
    RegistrationFactory,
    RelayAssignmentFactory,
    TournamentFactory,
    create_paid_registration,
)
from tests.tournaments.requests import build_registration_body, post_registration, post_withdrawal

PAST_INSTANT = datetime(2020, 1, 1, tzinfo=UTC)


def test_free_entry_is_confirmed_with_start_number(client):
    tournament = TournamentFactory()

    response = post_registration(client, tournament, AthleteFactory(club=tournament.club))

    assert response.status_code == 201
    assert (response.json["status"], response.json["startNumber"]) == ("confirmed", 1)


@time_machine.travel("2027-03-01T12:00Z", tick=False)
def test_paid_entry_is_held_for_30_minutes(client):
    tournament = TournamentFactory(fee_cents=2500)

    entry = post_registration(client, tournament, AthleteFactory(club=tournament.club)).json

    assert (entry["status"], entry["expiresAt"]) == ("pending_payment", "2027-03-01T12:30:00Z")


def test_replayed_request_returns_existing_entry(client):
    entry = RegistrationFactory()

    response = post_registration(client, entry.tournament, entry.user, id=entry.id)

    assert (response.status_code, response.json["id"]) == (200, str(entry.id))


def test_id_of_another_user_returns_409(client):
    entry = RegistrationFactory()
    athlete = AthleteFactory(club=entry.tournament.club)

    response = post_registration(client, entry.tournament, athlete, id=entry.id)

    assert response.json["code"] == "id_conflict"


def test_second_entry_of_one_athlete_returns_409(client):
    entry = RegistrationFactory()

    response = post_registration(client, entry.tournament, entry.user)

    assert response.json["code"] == "already_registered"


def test_athlete_registers_again_after_hold_expired(client):
    entry = RegistrationFactory(is_pending=True, expires_at=PAST_INSTANT)

    assert post_registration(client, entry.tournament, entry.user).status_code == 201


@pytest.mark.parametrize(
    "values", [{"registration_deadline": PAST_INSTANT}, {"status": TournamentStatus.CLOSED}]
)
def test_registration_returns_409_when_closed(client, values):
    tournament = TournamentFactory(**values)

    response = post_registration(client, tournament, AthleteFactory(club=tournament.club))

    assert response.json["code"] == "registration_closed"


def test_unknown_division_returns_422(client):
    tournament = TournamentFactory(divisions=["Women"])
    athlete = AthleteFactory(club=tournament.club)

    response = post_registration(client, tournament, athlete, division="Men")

    assert response.json["code"] == "division_not_offered"


def test_unsigned_waiver_blocks_registration(client):
    tournament = TournamentFactory()
    WaiverTemplateFactory(club=tournament.club)

    response = post_registration(client, tournament, AthleteFactory(club=tournament.club))

    assert response.json["code"] == "not_eligible"


def test_preview_lists_unsigned_waiver(client):
    tournament = TournamentFactory()
    WaiverTemplateFactory(club=tournament.club)
    athlete = AthleteFactory(club=tournament.club)

    preview = client.get(f"/tournaments/{tournament.id}/registration-preview", user=athlete).json

    assert [reason["code"] for reason in preview["ineligibilityReasons"]] == ["waiver_unsigned"]


@pytest.mark.parametrize(
    ("link_factory", "expected_status_code"),
    [(GuardianLinkFactory, 201), (AthleteLinkFactory, 403)],
)
def test_only_guardian_registers_linked_athlete(client, link_factory, expected_status_code):
    link = link_factory()
    tournament = TournamentFactory(club=link.club)

    response = post_registration(client, tournament, link.follower, userId=link.athlete_id)

    assert response.status_code == expected_status_code


def test_follower_cannot_register(client):
    tournament = TournamentFactory()

    response = post_registration(client, tournament, FollowerFactory(club=tournament.club))

    assert response.status_code == 403


def test_organizer_cannot_register_unknown_user(client):
    tournament = TournamentFactory()
    organizer = OrganizerFactory(club=tournament.club)

    assert post_registration(client, tournament, organizer, userId=uuid4()).status_code == 404


@pytest.mark.parametrize(
    ("fee_cents", "admitted_status"), [(0, "confirmed"), (2500, "pending_payment")]
)
def test_concurrent_registrations_never_exceed_capacity(client, fee_cents, admitted_status):
    tournament = TournamentFactory(capacity=3, fee_cents=fee_cents)
    athletes = AthleteFactory.create_batch(12, club=tournament.club)

    responses = client.post_concurrently(
        [("/registrations", build_registration_body(tournament), athlete) for athlete in athletes]
    )

    statuses = Counter(response.json["status"] for response in responses)
    assert statuses == {admitted_status: 3, "waitlist": 9}


@pytest.mark.parametrize(("deadline_hours", "expected_balance_cents"), [(1, 2500), (-1, 0)])
def test_withdrawal_refunds_only_before_deadline(client, deadline_hours, expected_balance_cents):
    deadline = datetime.now(UTC) + timedelta(hours=deadline_hours)
    tournament = TournamentFactory(fee_cents=2500, registration_deadline=deadline)
    entry = create_paid_registration(tournament)

    response = post_withdrawal(client, entry)

    assert response.json["status"] == "withdrawn"
    assert get_balance_cents(tournament.club_id, entry.user_id) == expected_balance_cents


def test_concurrent_withdrawals_refund_yen_fee_once(client):
    tournament = TournamentFactory(fee_cents=1050, club__currency="JPY")
    entry = create_paid_registration(tournament)

    client.post_concurrently([(f"/registrations/{entry.id}/withdraw", None, entry.user)] * 3)

    assert get_balance_cents(tournament.club_id, entry.user_id) == 1050


def test_withdrawal_vacates_lane(client):
    assignment = RelayAssignmentFactory()

    post_withdrawal(client, assignment.registration)

    assert assignment.registration_id is None


def test_withdrawal_increments_standings_version(client):
    entry = RegistrationFactory()

    post_withdrawal(client, entry)

    assert entry.tournament.standings_version == 1


def test_withdrawal_by_organizer_notifies_athlete(client):
    entry = RegistrationFactory()

    post_withdrawal(client, entry, OrganizerFactory(club=entry.tournament.club))

    assert list_notification_kinds(entry.user) == ["tournaments.entry_removed"]


def test_withdrawal_returns_409_when_finished(client):
    entry = RegistrationFactory(tournament__status=TournamentStatus.FINISHED)

    assert post_withdrawal(client, entry).status_code == 409


def test_withdrawal_returns_403_for_another_athlete(client):
    entry = RegistrationFactory()

    response = post_withdrawal(client, entry, AthleteFactory(club=entry.tournament.club))

    assert response.status_code == 403


def test_get_registration_returns_404_for_member_of_another_club(client):
    response = client.get(f"/registrations/{RegistrationFactory().id}", user=OrganizerFactory())

    assert response.status_code == 404
