import pytest

from tenring.marketplace.models import OrderStatus
from tests.marketplace.factories import (
    ProductFactory,
    create_due_order,
    create_paid_order,
    create_unpaid_order,
)
from tests.support.factories import GuardianLinkFactory


def create_order_in_each_state(product):
    create_unpaid_order(product)
    create_due_order(product)
    create_paid_order(product)
    create_paid_order(product).status = OrderStatus.DELIVERED


def test_guardian_lists_only_orders_of_child(client):
    link = GuardianLinkFactory()
    product = ProductFactory(club=link.club)
    order = create_paid_order(product, buyer=link.athlete)
    create_paid_order(product)

    response = client.get(f"/clubs/{link.club_id}/orders", user=link.follower)

    assert [item["id"] for item in response.json["items"]] == [str(order.id)]


@pytest.mark.parametrize(
    ("state", "expected_statuses"),
    [
        ("open", ["paid", "pending_payment"]),
        ("delivered", ["delivered"]),
        ("all", ["delivered", "paid", "pending_payment"]),
    ],
)
def test_seller_order_list_applies_filter(client, state, expected_statuses):
    product = ProductFactory()
    create_order_in_each_state(product)
    create_paid_order(ProductFactory(club=product.club))
    path = f"/clubs/{product.club_id}/seller/orders?state={state}"

    response = client.get(path, user=product.seller)

    assert [item["status"] for item in response.json["items"]] == expected_statuses


def test_seller_summary_counts_pending_orders_and_low_stock(client):
    product = ProductFactory(stock=5)
    create_order_in_each_state(product)

    response = client.get(f"/clubs/{product.club_id}/seller/summary", user=product.seller)

    assert response.json == {"pendingOrderCount": 2, "lowStockCount": 1}


def test_order_list_statement_count_is_constant(client):
    order = create_paid_order(ProductFactory())
    path = f"/clubs/{order.club_id}/seller/orders"
    expected_count = client.count_statements(path, order.seller)

    for product in ProductFactory.create_batch(4, club=order.club, seller=order.seller):
        create_paid_order(product)

    assert client.count_statements(path, order.seller) == expected_count


def test_cancelled_order_stays_open_while_its_refund_is_due(client):
    order = create_due_order(ProductFactory())
    client.post(f"/payments/{order.payment_id}/capture", user=order.seller)
    client.post(f"/orders/{order.id}/cancel", user=order.buyer)

    response = client.get(f"/clubs/{order.club_id}/seller/orders?state=open", user=order.seller)

    assert [item["isRefundDue"] for item in response.json["items"]] == [True]
