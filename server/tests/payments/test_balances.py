from uuid import uuid4

import pytest

from tenring.clubs.permissions import find_membership
from tenring.extensions import db
from tenring.payments.ledger import get_balance_cents
from tenring.payments.service import refund_payments
from tests.notifications.queries import list_notification_kinds
from tests.payments.factories import (
    DuePaymentFactory,
    PaymentFactory,
    RefundDueFactory,
    top_up_balance,
)
from tests.support.factories import (
    AthleteFactory,
    ClubFactory,
    CoachFactory,
    FollowerFactory,
    GuardianLinkFactory,
    GuestFactory,
    OrganizerFactory,
    SellerFactory,
)


@pytest.fixture
def club(client):
    return ClubFactory()


@pytest.fixture
def organizer(club):
    return OrganizerFactory(club=club, name="Marta Keller")


@pytest.fixture
def athlete(club):
    return AthleteFactory(club=club, name="Elena Costa")


def build_entries_path(club, user):
    return f"/clubs/{club.id}/balances/{user.id}/entries"


def build_entry_body(**overrides):
    return {"id": uuid4(), "kind": "top_up", "amountCents": 2000, **overrides}


def test_top_up_credits_balance_and_names_organizer(client, club, organizer, athlete):
    path = build_entries_path(club, athlete)

    response = client.post(path, json=build_entry_body(amountCents=2000), user=organizer)

    assert response.json["balanceCents"] == 2000
    assert response.json["createdBy"]["name"] == "Marta Keller"


def test_top_up_of_child_notifies_guardian(client, club, organizer):
    link = GuardianLinkFactory(club=club)

    client.post(build_entries_path(club, link.athlete), json=build_entry_body(), user=organizer)

    assert list_notification_kinds(link.follower) == ["payments.topUp"]


def test_replayed_top_up_credits_once(client, club, organizer, athlete):
    body = build_entry_body(amountCents=2000)
    client.post(build_entries_path(club, athlete), json=body, user=organizer)

    response = client.post(build_entries_path(club, athlete), json=body, user=organizer)

    assert response.status_code == 200
    assert get_balance_cents(club.id, athlete.id) == 2000


def test_payout_above_balance_returns_409(client, club, organizer, athlete):
    top_up_balance(club, athlete, 1999)
    body = build_entry_body(kind="payout", amountCents=2000)

    response = client.post(build_entries_path(club, athlete), json=body, user=organizer)

    assert response.json["code"] == "insufficient_balance"


def test_balance_of_former_member_can_be_paid_out(client, club, organizer, athlete):
    top_up_balance(club, athlete, 2000)
    db.session.delete(find_membership(athlete.id, club.id))
    body = build_entry_body(kind="payout", amountCents=2000)

    response = client.post(build_entries_path(club, athlete), json=body, user=organizer)

    assert response.json["balanceCents"] == 0


def test_top_up_of_guest_returns_409(client, club, organizer):
    path = build_entries_path(club, GuestFactory(club=club))

    response = client.post(path, json=build_entry_body(), user=organizer)

    assert response.json["code"] == "balance_members_only"


def test_top_up_beyond_maximum_balance_returns_422(client, club, organizer, athlete):
    top_up_balance(club, athlete, 100_000_000)
    path = build_entries_path(club, athlete)

    response = client.post(path, json=build_entry_body(), user=organizer)

    assert response.json["code"] == "amount_too_large"


@pytest.mark.parametrize(
    ("field", "value"), [("amountCents", 0), ("amountCents", -500), ("kind", "refund")]
)
def test_balance_entry_names_invalid_field(client, club, organizer, athlete, field, value):
    body = build_entry_body(**{field: value})

    response = client.post(build_entries_path(club, athlete), json=body, user=organizer)

    assert list(response.json["details"]["fields"]) == [field]


@pytest.mark.parametrize("user_factory", [AthleteFactory, CoachFactory, SellerFactory])
def test_member_cannot_top_up_own_balance(client, club, user_factory):
    user = user_factory(club=club)

    response = client.post(build_entries_path(club, user), json=build_entry_body(), user=user)

    assert response.status_code == 403


def test_balance_lists_only_open_payments(client, club, athlete):
    due_payment = DuePaymentFactory(club=club, payer=athlete)
    due_refund = RefundDueFactory(club=club, payer=athlete)
    PaymentFactory(club=club, payer=athlete)

    response = client.get(f"/clubs/{club.id}/balances/{athlete.id}", user=athlete)

    payment_ids = [payment["id"] for payment in response.json["openPayments"]]
    assert payment_ids == [str(due_payment.id), str(due_refund.id)]


def test_guardian_reads_balance_of_child(client, club):
    link = GuardianLinkFactory(club=club)
    top_up_balance(club, link.athlete, 700)

    response = client.get(f"/clubs/{club.id}/balances/{link.athlete_id}", user=link.follower)

    assert response.json["balanceCents"] == 700


@pytest.mark.parametrize("user_factory", [CoachFactory, FollowerFactory, GuestFactory])
def test_balance_of_another_person_returns_403(client, club, athlete, user_factory):
    response = client.get(f"/clubs/{club.id}/balances/{athlete.id}", user=user_factory(club=club))

    assert response.status_code == 403


def test_balance_of_member_of_another_club_returns_404(client, club, organizer):
    response = client.get(f"/clubs/{club.id}/balances/{AthleteFactory().id}", user=organizer)

    assert response.status_code == 404


def test_ledger_is_newest_first_with_running_balance(client, club, athlete):
    top_up_balance(club, athlete, 1000)
    top_up_balance(club, athlete, 500)

    response = client.get(build_entries_path(club, athlete), user=athlete)

    assert [entry["balanceCents"] for entry in response.json["items"]] == [1500, 1000]


def test_ledger_statement_count_is_constant(client, club, organizer, athlete):
    path = build_entries_path(club, athlete)
    refund_payments([PaymentFactory(club=club, payer=athlete)], organizer.id)
    expected_count = client.count_statements(path, athlete)

    refund_payments(PaymentFactory.create_batch(5, club=club, payer=athlete), organizer.id)

    assert client.count_statements(path, athlete) == expected_count


def test_balance_list_includes_former_member_with_money(client, club, organizer, athlete):
    top_up_balance(club, athlete, 900)
    db.session.delete(find_membership(athlete.id, club.id))
    GuestFactory(club=club)

    response = client.get(f"/clubs/{club.id}/balances", user=organizer)

    balances = [(row["name"], row["balanceCents"]) for row in response.json["items"]]
    assert balances == [("Elena Costa", 900), ("Marta Keller", 0)]
