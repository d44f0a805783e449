from uuid import uuid4

import pytest

from tenring.marketplace.inventory import MAX_STOCK
from tenring.payments.ledger import get_balance_cents
from tests.marketplace.factories import ProductFactory, create_paid_order, create_unpaid_order
from tests.notifications.queries import list_notification_kinds
from tests.payments.factories import build_payment_body, top_up_balance
from tests.support.factories import SellerFactory


def post_adjustment(client, product, user=None, **values):
    body = {"id": uuid4(), "reason": "correction", **values}
    path = f"/products/{product.id}/stock-adjustments"
    return client.post(path, json=body, user=user or product.seller)


@pytest.mark.parametrize(
    ("reason", "delta", "expected_stock"), [("restock", 7, 12), ("correction", -5, 0)]
)
def test_adjustment_changes_stock(client, reason, delta, expected_stock):
    product = ProductFactory(stock=5)

    response = post_adjustment(client, product, reason=reason, delta=delta)

    assert response.json["resultingStock"] == product.stock == expected_stock


def test_correction_below_zero_returns_409(client):
    response = post_adjustment(client, ProductFactory(stock=5), delta=-6)

    assert response.json["code"] == "stock_out_of_range"


@pytest.mark.parametrize(("reason", "delta"), [("restock", -1), ("correction", 0), ("sale", -1)])
def test_invalid_adjustment_returns_422(client, reason, delta):
    response = post_adjustment(client, ProductFactory(), reason=reason, delta=delta)

    assert response.status_code == 422


def test_replayed_adjustment_applies_once(client):
    product, adjustment_id = ProductFactory(stock=5), uuid4()
    post_adjustment(client, product, id=adjustment_id, delta=3)

    response = post_adjustment(client, product, id=adjustment_id, delta=3)

    assert (response.status_code, product.stock) == (200, 8)


def test_adjustment_by_another_seller_returns_403(client):
    product = ProductFactory()

    response = post_adjustment(client, product, SellerFactory(club=product.club), delta=1)

    assert response.status_code == 403


def test_history_sums_to_stock(client):
    product = ProductFactory(stock=5)
    order = create_paid_order(product, quantity=2)
    post_adjustment(client, product, delta=-1)
    client.post(f"/orders/{order.id}/cancel", user=order.buyer)

    response = client.get(f"/products/{product.id}/stock-adjustments", user=product.seller)

    history = [(item["delta"], item["orderNumber"]) for item in response.json["items"]]
    assert history == [(2, order.number), (-1, None), (-2, order.number), (5, None)]
    assert product.stock == 4


@pytest.mark.parametrize("method", ["balance", "manual"])
def test_payment_fails_when_correction_removed_reserved_stock(client, method):
    product = ProductFactory(stock=1)
    order = create_unpaid_order(product)
    top_up_balance(order.club, order.buyer, 5000)
    post_adjustment(client, product, delta=-1)
    body = build_payment_body("order", order, method)

    response = client.post("/payments", json=body, user=order.buyer)

    assert response.json["code"] == "out_of_stock"
    assert get_balance_cents(order.club_id, order.buyer_id) == 5000


def test_low_stock_filter_counts_reservations(client):
    product = ProductFactory(stock=5, low_stock_threshold=3)
    ProductFactory(club=product.club, seller=product.seller, stock=5, low_stock_threshold=3)
    create_unpaid_order(product, quantity=2)
    path = f"/clubs/{product.club_id}/seller/products?state=low_stock"

    response = client.get(path, user=product.seller)

    counts = [(item["stock"], item["reservedQuantity"]) for item in response.json["items"]]
    assert counts == [(5, 2)]


def test_seller_is_notified_once_when_sales_reach_threshold(client):
    product = ProductFactory(stock=4, low_stock_threshold=3)

    create_paid_order(product)
    create_paid_order(product)

    assert list_notification_kinds(product.seller).count("marketplace.lowStock") == 1


def test_restock_above_maximum_returns_409(client):
    response = post_adjustment(client, ProductFactory(stock=1), reason="restock", delta=MAX_STOCK)

    assert response.json["code"] == "stock_out_of_range"


def test_cancellation_restores_stock_above_maximum(client):
    product = ProductFactory(stock=1)
    order = create_paid_order(product)
    post_adjustment(client, product, reason="restock", delta=MAX_STOCK)

    client.post(f"/orders/{order.id}/cancel", user=order.buyer)

    assert product.stock == MAX_STOCK + 1
