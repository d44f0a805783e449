from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tenring.marketplace.fulfilment import cancel_expired_orders
from tenring.marketplace.models import OrderStatus
from tenring.payments.ledger import get_balance_cents
from tenring.payments.models import PaymentStatus
from tests.marketplace.factories import (
    ProductFactory,
    create_due_order,
    create_paid_order,
    create_unpaid_order,
)
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import AthleteFactory, SellerFactory


@pytest.fixture
def product(client):
    return ProductFactory(stock=5, price_cents=1500)


def set_order_status(client, order, status):
    return client.patch(f"/orders/{order.id}", json={"status": status}, user=order.seller)


def test_recording_manual_payment_makes_order_paid(client, product):
    order = create_due_order(product)

    client.post(f"/payments/{order.payment_id}/capture", user=product.seller)

    assert (order.status, product.stock) == (OrderStatus.PAID, 4)


def test_concurrent_recordings_decrement_stock_once(client, product):
    order = create_due_order(product)

    client.post_concurrently([(f"/payments/{order.payment_id}/capture", None, product.seller)] * 2)

    assert product.stock == 4


def test_another_seller_cannot_record_payment(client, product):
    path = f"/payments/{create_due_order(product).payment_id}/capture"

    response = client.post(path, user=SellerFactory(club=product.club))

    assert response.status_code == 403


def test_recording_payment_of_expired_order_returns_409(client, product):
    order = create_due_order(product)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=8)):
        response = client.post(f"/payments/{order.payment_id}/capture", user=product.seller)

    assert response.json["code"] == "order_expired"
    assert order.payment.status is PaymentStatus.APPROVED


@pytest.mark.parametrize(
    ("current_status", "new_status", "expected_status_code"),
    [
        (OrderStatus.PAID, "shipped", 200),
        (OrderStatus.PAID, "delivered", 200),
        (OrderStatus.SHIPPED, "shipped", 200),
        (OrderStatus.SHIPPED, "delivered", 200),
        (OrderStatus.PENDING_PAYMENT, "shipped", 409),
        (OrderStatus.DELIVERED, "shipped", 409),
        (OrderStatus.CANCELLED, "delivered", 409),
        (OrderStatus.PENDING_PAYMENT, "paid", 422),
    ],
)
def test_status_change_is_validated(
    client, product, current_status, new_status, expected_status_code
):
    order = create_unpaid_order(product)
    order.status = current_status

    response = set_order_status(client, order, new_status)

    assert response.status_code == expected_status_code


def test_buyer_cannot_change_status(client, product):
    order = create_paid_order(product)

    response = client.patch(f"/orders/{order.id}", json={"status": "shipped"}, user=order.buyer)

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("address", "expected_kind"), [("", "marketplace.ready"), ("Bonn", "marketplace.shipped")]
)
def test_dispatch_notifies_buyer(client, product, address, expected_kind):
    order = create_paid_order(product, shipping_address=address)

    set_order_status(client, order, "shipped")

    assert list_notification_kinds(order.buyer) == [expected_kind]


@pytest.mark.parametrize("create_order", [create_unpaid_order, create_due_order, create_paid_order])
def test_cancellation_restores_only_what_was_decremented(client, product, create_order):
    order = create_order(product, quantity=2)

    client.post(f"/orders/{order.id}/cancel", user=order.buyer)

    assert (product.stock, product.available_stock) == (5, 5)


def test_concurrent_cancellations_restore_stock_and_refund_once(client, product):
    order = create_paid_order(product)
    path = f"/orders/{order.id}/cancel"

    responses = client.post_concurrently([(path, None, order.buyer), (path, None, order.seller)])

    assert [response.status_code for response in responses] == [200, 200]
    assert product.stock == 5
    assert get_balance_cents(order.club_id, order.buyer_id) == 1500


def test_seller_repays_money_that_they_took(client, product):
    order = create_due_order(product)
    client.post(f"/payments/{order.payment_id}/capture", user=product.seller)
    client.post(f"/orders/{order.id}/cancel", user=order.buyer)

    response = client.post(f"/payments/{order.payment_id}/repayment", user=product.seller)

    assert response.json["repaidBy"]["id"] == str(product.seller_id)
    assert get_balance_cents(order.club_id, order.buyer_id) == 0


def test_buyer_cannot_cancel_dispatched_order(client, product):
    order = create_paid_order(product)
    set_order_status(client, order, "shipped")

    response = client.post(f"/orders/{order.id}/cancel", user=order.buyer)

    assert response.json["code"] == "order_dispatched"


def test_seller_takes_back_delivered_order(client, product):
    order = create_paid_order(product)
    set_order_status(client, order, "delivered")

    response = client.post(f"/orders/{order.id}/cancel", user=order.seller)

    assert (response.json["payment"]["status"], product.stock) == ("refunded", 5)


def test_cancel_order_of_another_member_returns_404(client, product):
    order = create_paid_order(product)

    response = client.post(f"/orders/{order.id}/cancel", user=AthleteFactory(club=product.club))

    assert response.status_code == 404


def test_expired_order_reads_as_cancelled_before_task_runs(client, product):
    order = create_unpaid_order(product)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=11)):
        response = client.get(f"/orders/{order.id}", user=order.buyer)

    assert (response.json["status"], response.json["isExpired"]) == ("cancelled", True)


def test_expiry_voids_payment_of_expired_order(product):
    order = create_due_order(product)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=8)):
        cancel_expired_orders()

    assert (order.status, order.payment.status) == (OrderStatus.CANCELLED, PaymentStatus.VOIDED)
    assert list_notification_kinds(order.buyer) == ["marketplace.expired"]


def test_expiry_keeps_unexpired_order(product):
    order = create_due_order(product)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=6)):
        cancel_expired_orders()

    assert order.status is OrderStatus.PENDING_PAYMENT
