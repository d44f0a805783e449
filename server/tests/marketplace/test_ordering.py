from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tenring.marketplace.models import OrderStatus, ProductStatus
from tests.marketplace.factories import (
    ProductFactory,
    build_order_body,
    create_due_order,
    create_paid_order,
    create_unpaid_order,
)
from tests.notifications.queries import list_notification_kinds
from tests.payments.factories import build_payment_body, top_up_balance
from tests.support.factories import (
    AthleteFactory,
    FollowerFactory,
    GuardianLinkFactory,
    GuestFactory,
)


def post_order(client, product, *other_products, **overrides):
    body = build_order_body(product, *other_products, **overrides)
    return client.post("/orders", json=body, user=AthleteFactory(club=product.club))


def test_order_reserves_stock_without_decrementing_it(client):
    product = ProductFactory(stock=5, price_cents=1500)

    response = post_order(client, product, quantity=2)

    assert (response.json["status"], response.json["totalCents"]) == ("pending_payment", 3000)
    assert (product.stock, product.available_stock) == (5, 3)


def test_paying_from_balance_decrements_stock(client):
    product = ProductFactory(stock=1)
    order = create_unpaid_order(product)
    top_up_balance(order.club, order.buyer, order.total_cents)

    client.post("/payments", json=build_payment_body("order", order), user=order.buyer)

    assert (order.status, product.stock, product.reserved_quantity) == (OrderStatus.PAID, 0, 0)


def test_seller_is_notified_only_of_orders_that_were_checked_out(client):
    product = ProductFactory()

    create_unpaid_order(product)
    create_due_order(product)

    assert list_notification_kinds(product.seller) == ["marketplace.ordered"]


@pytest.mark.parametrize(
    ("create_first_order", "elapsed_time", "expected_status_code"),
    [
        (create_unpaid_order, timedelta(minutes=9), 409),
        (create_unpaid_order, timedelta(minutes=11), 201),
        (create_due_order, timedelta(days=6), 409),
        (create_due_order, timedelta(days=8), 201),
        (create_paid_order, timedelta(days=8), 409),
    ],
)
def test_last_item_is_available_only_after_reservation_ends(
    client, create_first_order, elapsed_time, expected_status_code
):
    product = ProductFactory(stock=1)
    create_first_order(product)

    with time_machine.travel(datetime.now(UTC) + elapsed_time):
        response = post_order(client, product)

    assert response.status_code == expected_status_code


def test_repeated_lines_of_one_product_count_together(client):
    product = ProductFactory(stock=1)

    response = post_order(client, product, product)

    assert response.json["code"] == "out_of_stock"


def test_replayed_order_reserves_once(client):
    product = ProductFactory()
    buyer, body = AthleteFactory(club=product.club), build_order_body(product)
    client.post("/orders", json=body, user=buyer)

    response = client.post("/orders", json=body, user=buyer)

    assert (response.status_code, product.reserved_quantity) == (200, 1)


def test_twenty_concurrent_buyers_of_last_item_give_one_order(client):
    product = ProductFactory(stock=1)
    buyers = AthleteFactory.create_batch(20, club=product.club)

    responses = client.post_concurrently(
        [("/orders", build_order_body(product), buyer) for buyer in buyers]
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert product.reserved_quantity == 1


def test_order_keeps_its_price_when_product_changes(client):
    product = ProductFactory(price_cents=1500)
    order = create_unpaid_order(product)
    client.patch(f"/products/{product.id}", json={"priceCents": 9900}, user=product.seller)
    body = build_payment_body("order", order, "manual")

    response = client.post("/payments", json=body, user=order.buyer)

    assert response.json["amountCents"] == 1500


def test_order_with_two_sellers_returns_422(client):
    product = ProductFactory()

    response = post_order(client, product, ProductFactory(club=product.club))

    assert response.json["code"] == "multiple_sellers"


def test_order_of_archived_product_returns_409(client):
    response = post_order(client, ProductFactory(status=ProductStatus.ARCHIVED))

    assert response.json["code"] == "product_unavailable"


def test_order_above_maximum_amount_returns_422(client):
    product = ProductFactory(price_cents=100_000_000, stock=99)

    response = post_order(client, product, quantity=99)

    assert response.json["code"] == "amount_too_large"


@pytest.mark.parametrize(
    ("address", "expected_method"), [("", "collection"), ("Lindenweg 4, Bonn", "shipping")]
)
def test_shipping_address_decides_delivery_method(client, address, expected_method):
    response = post_order(client, ProductFactory(), shippingAddress=address)

    assert response.json["deliveryMethod"] == expected_method


@pytest.mark.parametrize("user_factory", [FollowerFactory, GuestFactory])
def test_order_returns_403_for_follower_or_guest(client, user_factory):
    product = ProductFactory()
    user = user_factory(club=product.club)

    response = client.post("/orders", json=build_order_body(product), user=user)

    assert response.status_code == 403


def test_order_returns_404_for_member_of_another_club(client):
    body = build_order_body(ProductFactory())

    response = client.post("/orders", json=body, user=AthleteFactory())

    assert response.status_code == 404


def test_guardian_orders_for_child(client):
    link = GuardianLinkFactory()
    body = build_order_body(ProductFactory(club=link.club), userId=link.athlete_id)

    response = client.post("/orders", json=body, user=link.follower)

    assert response.json["buyer"]["id"] == str(link.athlete_id)
