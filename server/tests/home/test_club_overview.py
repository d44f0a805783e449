import pytest

from tests.eligibility.factories import LicenseFactory
from tests.marketplace.factories import ProductFactory, create_paid_order
from tests.payments.factories import DuePaymentFactory, top_up_balance
from tests.support.factories import AthleteFactory, ClubFactory, CoachFactory, OrganizerFactory


def fetch_overview(client, club, user):
    return client.get(f"/clubs/{club.id}/overview", user=user).json


@pytest.mark.parametrize(
    ("user_factory", "expected_counts"), [(OrganizerFactory, (1, 2)), (CoachFactory, (0, 0))]
)
def test_only_organizers_see_open_documents_and_payments(client, user_factory, expected_counts):
    club = ClubFactory()
    LicenseFactory(user=AthleteFactory(club=club))
    DuePaymentFactory.create_batch(2, club=club)

    open_work = fetch_overview(client, club, user_factory(club=club))["openWork"]

    assert (open_work["documentCount"], open_work["paymentCount"]) == expected_counts


def test_seller_sees_orders_to_fulfil(client):
    product = ProductFactory()
    create_paid_order(product)

    overview = fetch_overview(client, product.club, product.seller)

    assert overview["openWork"]["orderCount"] == 1


def test_overview_has_own_balance_and_amount_due(client):
    payment = DuePaymentFactory(amount_cents=400)
    top_up_balance(payment.club, payment.payer, 2500)

    overview = fetch_overview(client, payment.club, payment.payer)

    assert (overview["balanceCents"], overview["dueCents"]) == (2500, 400)
