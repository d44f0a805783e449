from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from tenring.tournaments.tasks import expire_registrations
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import AthleteFactory, GuardianLinkFactory
from tests.tournaments.factories import RegistrationFactory, RelayFactory, TournamentFactory
from tests.tournaments.requests import (
    build_registration_body,
    patch_tournament,
    post_registration,
    post_withdrawal,
)

NOW = datetime(2027, 3, 1, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel(NOW, tick=False):
        yield


def create_full_tournament(**values):
    """Return the one confirmed entry and the waitlisted entry of a tournament with capacity 1."""
    tournament = TournamentFactory(capacity=1, **values)
    confirmed = RegistrationFactory(tournament=tournament)
    return confirmed, RegistrationFactory(tournament=tournament, is_waitlisted=True)


def test_entry_beyond_capacity_joins_end_of_waitlist(client):
    tournament = create_full_tournament()[0].tournament

    entry = post_registration(client, tournament, AthleteFactory(club=tournament.club)).json

    assert (entry["status"], entry["waitlistPosition"]) == ("waitlist", 2)


@pytest.mark.parametrize(("hold_minutes", "expected_status"), [(1, "waitlist"), (0, "confirmed")])
def test_hold_occupies_capacity_until_it_expires(client, hold_minutes, expected_status):
    tournament = TournamentFactory(capacity=1)
    expires_at = NOW + timedelta(minutes=hold_minutes)
    RegistrationFactory(tournament=tournament, is_pending=True, expires_at=expires_at)

    response = post_registration(client, tournament, AthleteFactory(club=tournament.club))

    assert response.json["status"] == expected_status


def test_withdrawal_offers_vacancy_for_48_hours(client):
    confirmed, waitlisted = create_full_tournament()

    post_withdrawal(client, confirmed)

    assert waitlisted.status == "pending_payment"
    assert waitlisted.expires_at == NOW + timedelta(hours=48)


def test_new_entry_does_not_pass_promoted_athlete(client):
    tournament = TournamentFactory(capacity=2)
    confirmed, _ = RegistrationFactory.create_batch(2, tournament=tournament)
    waitlisted = RegistrationFactory(tournament=tournament, is_waitlisted=True)

    post_withdrawal(client, confirmed)
    response = post_registration(client, tournament, AthleteFactory(club=tournament.club))

    assert (waitlisted.status, response.json["status"]) == ("pending_payment", "waitlist")


def test_registration_concurrent_with_withdrawal_joins_waitlist(client):
    confirmed, _ = create_full_tournament()
    tournament = confirmed.tournament
    athlete = AthleteFactory(club=tournament.club)

    _, response = client.post_concurrently(
        [
            (f"/registrations/{confirmed.id}/withdraw", None, confirmed.user),
            ("/registrations", build_registration_body(tournament), athlete),
        ]
    )

    assert response.json["status"] == "waitlist"


def test_offer_ends_at_beginning_of_start_date_in_club_time_zone(client):
    confirmed, waitlisted = create_full_tournament(
        start_date=date(2027, 3, 2), club__timezone="America/New_York"
    )

    post_withdrawal(client, confirmed)

    assert waitlisted.expires_at == datetime(2027, 3, 2, 5, tzinfo=UTC)


def test_offer_ends_at_first_relay(client):
    confirmed, waitlisted = create_full_tournament(start_date=NOW.date())
    relay = RelayFactory(tournament=confirmed.tournament, start=NOW + timedelta(hours=3))

    post_withdrawal(client, confirmed)

    assert waitlisted.expires_at == relay.start


def test_earlier_start_date_shortens_open_offer(client):
    offer = RegistrationFactory(is_pending=True, offered_at=NOW, expires_at=NOW + timedelta(days=2))

    patch_tournament(client, offer.tournament, startDate="2027-03-02")

    assert offer.expires_at == datetime(2027, 3, 2, tzinfo=UTC)


def test_nobody_is_promoted_after_start(client):
    confirmed, waitlisted = create_full_tournament(start_date=NOW.date())

    post_withdrawal(client, confirmed)

    assert waitlisted.status == "waitlist"


def test_raised_capacity_promotes_in_order(client):
    confirmed, first = create_full_tournament()
    others = RegistrationFactory.create_batch(
        2, tournament=confirmed.tournament, is_waitlisted=True
    )

    patch_tournament(client, confirmed.tournament, capacity=3)

    statuses = [entry.status for entry in (first, *others)]
    assert statuses == ["pending_payment", "pending_payment", "waitlist"]


def test_expired_offer_passes_to_next_athlete(database):
    offer = RegistrationFactory(tournament__capacity=1, is_pending=True, expires_at=NOW)
    waitlisted = RegistrationFactory(tournament=offer.tournament, is_waitlisted=True)

    expire_registrations.run()

    assert (offer.status, waitlisted.status) == ("withdrawn", "pending_payment")


def test_expired_offer_reads_as_withdrawn_before_task_runs(client):
    offer = RegistrationFactory(is_pending=True, expires_at=NOW)

    response = client.get(f"/registrations/{offer.id}", user=offer.user)

    assert response.json["status"] == "withdrawn"


@pytest.mark.parametrize(
    ("fee_cents", "expected_kind"),
    [(0, "tournaments.free_offer"), (2500, "tournaments.paid_offer")],
)
def test_offer_notifies_guardian(client, fee_cents, expected_kind):
    link = GuardianLinkFactory()
    tournament = TournamentFactory(club=link.club, capacity=1, fee_cents=fee_cents)
    confirmed = RegistrationFactory(tournament=tournament)
    RegistrationFactory(tournament=tournament, user=link.athlete, is_waitlisted=True)

    post_withdrawal(client, confirmed)

    assert list_notification_kinds(link.follower) == [expected_kind]


def test_accepting_free_offer_confirms_entry(client):
    offer = RegistrationFactory(is_pending=True)

    response = client.post(f"/registrations/{offer.id}/accept", user=offer.user)

    assert (response.json["status"], response.json["expiresAt"]) == ("confirmed", None)


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"is_pending": True, "fee_cents": 2500}, "entry_fee_unpaid"),
        ({"is_pending": True, "expires_at": NOW}, "no_open_offer"),
        ({"is_waitlisted": True}, "no_open_offer"),
    ],
)
def test_accepting_returns_409_without_free_open_offer(client, values, expected_code):
    entry = RegistrationFactory(**values)

    response = client.post(f"/registrations/{entry.id}/accept", user=entry.user)

    assert response.json["code"] == expected_code
