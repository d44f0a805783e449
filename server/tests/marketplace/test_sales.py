from datetime import date

import pytest
import time_machine

from tenring.marketplace.sales import SalesPeriod, list_period_days
from tests.marketplace.factories import ProductFactory, create_due_order, create_paid_order
from tests.support.factories import OrganizerFactory


def get_sales(client, product, query=""):
    return client.get(f"/clubs/{product.club_id}/seller/sales?{query}", user=product.seller).json


@pytest.mark.parametrize(
    ("period", "day", "expected_first_day", "expected_last_day"),
    [
        (SalesPeriod.WEEK, date(2027, 1, 3), date(2026, 12, 28), date(2027, 1, 3)),
        (SalesPeriod.MONTH, date(2028, 2, 10), date(2028, 2, 1), date(2028, 2, 29)),
        (SalesPeriod.MONTH, date(2027, 12, 31), date(2027, 12, 1), date(2027, 12, 31)),
        (SalesPeriod.YEAR, date(2027, 6, 1), date(2027, 1, 1), date(2027, 12, 31)),
    ],
)
def test_period_spans_calendar_unit(period, day, expected_first_day, expected_last_day):
    days = list_period_days(period, day)

    assert (days[0], days[-1]) == (expected_first_day, expected_last_day)


@time_machine.travel("2027-03-10T12:00Z")
def test_sales_are_split_by_method_and_holder(client):
    product = ProductFactory(price_cents=1000, stock=20)
    create_paid_order(product, quantity=1)
    desk_order = create_due_order(product, quantity=2)
    direct_order = create_due_order(product, quantity=4)
    create_due_order(product, quantity=8)
    organizer = OrganizerFactory(club=product.club)
    client.post(f"/payments/{desk_order.payment_id}/capture", user=organizer)
    client.post(f"/payments/{direct_order.payment_id}/capture", user=product.seller)

    report = get_sales(client, product, "period=year")

    assert (report["heldByClubCents"], report["heldBySellerCents"]) == (3000, 4000)
    assert report["buckets"][2] == {
        "startDate": "2027-03-01",
        "balanceCents": 1000,
        "manualCents": 6000,
    }


@pytest.mark.parametrize(("day", "expected_count"), [("2027-02-28", 0), ("2027-03-01", 1)])
@time_machine.travel("2027-02-28T23:30Z")
def test_sale_belongs_to_month_of_club_time_zone(client, day, expected_count):
    product = ProductFactory(club__timezone="Europe/Berlin")
    create_paid_order(product)

    report = get_sales(client, product, f"date={day}")

    assert report["orderCount"] == expected_count


def test_refund_reduces_its_own_month_and_not_that_of_sale(client):
    product = ProductFactory(price_cents=1000)
    with time_machine.travel("2027-02-20T12:00Z"):
        order = create_paid_order(product)

    with time_machine.travel("2027-03-02T12:00Z"):
        client.post(f"/orders/{order.id}/cancel", user=order.buyer)

    assert get_sales(client, product, "date=2027-02-01")["heldByClubCents"] == 1000
    assert get_sales(client, product, "date=2027-03-01")["heldByClubCents"] == -1000


@time_machine.travel("2027-03-10T12:00Z")
def test_best_sellers_are_ordered_by_revenue(client):
    cap = ProductFactory(title="Cap", price_cents=1000)
    bag = ProductFactory(club=cap.club, seller=cap.seller, title="Bag", price_cents=5000)
    create_paid_order(cap, quantity=3)
    create_paid_order(bag)
    create_paid_order(ProductFactory(club=cap.club, title="Of another seller"))

    report = get_sales(client, cap)

    totals = [(row["title"], row["quantity"], row["totalCents"]) for row in report["bestSellers"]]
    assert totals == [("Bag", 1, 5000), ("Cap", 3, 3000)]
