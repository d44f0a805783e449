import pytest

from tenring.payments.models import PaymentPurpose
from tests.payments.factories import (
    DuePaymentFactory,
    PaymentFactory,
    RefundDueFactory,
    build_settings_body,
    top_up_balance,
)
from tests.support.factories import AthleteFactory, ClubFactory, GuestFactory, OrganizerFactory


@pytest.fixture
def club(client):
    return ClubFactory()


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("", ["Refund", "Due", "Paid"]),
        ("state=due", ["Due"]),
        ("state=paid", ["Paid"]),
        ("state=refund_due", ["Refund"]),
        ("purpose=order", ["Paid"]),
        ("search=costa", ["Paid"]),
        ("search=k7m2 pq9x", ["Due"]),
        ("search=%25", []),
    ],
)
def test_payment_list_applies_filter(client, club, query, expected_titles):
    payer = AthleteFactory(club=club, name="Elena Costa")
    PaymentFactory(club=club, title="Paid", payer=payer, purpose=PaymentPurpose.ORDER)
    DuePaymentFactory(club=club, title="Due", provider_ref="K7M2-PQ9X")
    RefundDueFactory(club=club, title="Refund")
    PaymentFactory(title="Another club")

    response = client.get(f"/clubs/{club.id}/payments?{query}", user=OrganizerFactory(club=club))

    assert [payment["title"] for payment in response.json["items"]] == expected_titles


def test_guest_lists_own_payments(client, club):
    guest = GuestFactory(club=club)
    payment = DuePaymentFactory(club=club, payer=guest)
    PaymentFactory(club=club)

    response = client.get(f"/clubs/{club.id}/payments?userId={guest.id}", user=guest)

    assert [item["id"] for item in response.json["items"]] == [str(payment.id)]


@pytest.mark.parametrize("resource", ["payments", "payment-totals", "balances", "payment-settings"])
def test_organizer_resource_returns_403_for_athlete(client, club, resource):
    response = client.get(f"/clubs/{club.id}/{resource}", user=AthleteFactory(club=club))

    assert response.status_code == 403


@pytest.mark.parametrize("resource", ["payments", "balances"])
def test_list_statement_count_is_constant(client, club, resource):
    organizer = OrganizerFactory(club=club)
    PaymentFactory(club=club)
    expected_count = client.count_statements(f"/clubs/{club.id}/{resource}", organizer)

    PaymentFactory.create_batch(5, club=club)

    assert client.count_statements(f"/clubs/{club.id}/{resource}", organizer) == expected_count


def test_payment_of_another_member_returns_404(client, club):
    payment = PaymentFactory(club=club)

    response = client.get(f"/payments/{payment.id}", user=AthleteFactory(club=club))

    assert response.status_code == 404


def test_totals_sum_open_payments_and_balances(client, club):
    DuePaymentFactory.create_batch(2, club=club, amount_cents=400)
    RefundDueFactory(club=club, amount_cents=2500)
    top_up_balance(club, PaymentFactory(club=club).payer, 3000)

    response = client.get(f"/clubs/{club.id}/payment-totals", user=OrganizerFactory(club=club))

    assert response.json == {
        "dueCount": 2,
        "dueCents": 800,
        "refundDueCount": 1,
        "refundDueCents": 2500,
        "balanceCents": 3000,
    }


def test_payment_shows_latest_bank_details(client, club):
    organizer = OrganizerFactory(club=club)
    payment = DuePaymentFactory(club=club)
    for bank_name in ("Old Bank", "New Bank"):
        body = build_settings_body(bankName=bank_name)
        client.put(f"/clubs/{club.id}/payment-settings", json=body, user=organizer)

    response = client.get(f"/payments/{payment.id}", user=payment.payer)

    assert response.json["settings"]["bankName"] == "New Bank"


def test_save_settings_returns_403_for_athlete(client, club):
    path = f"/clubs/{club.id}/payment-settings"

    response = client.put(path, json=build_settings_body(), user=AthleteFactory(club=club))

    assert response.status_code == 403
