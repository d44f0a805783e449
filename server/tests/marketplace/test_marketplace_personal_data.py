import pytest

from tenring.marketplace.departure import remove_from_marketplace
from tenring.marketplace.models import OrderStatus, ProductStatus
from tenring.marketplace.personal_data import delete_personal_data, export_personal_data
from tenring.payments.ledger import get_balance_cents
from tests.marketplace.factories import ProductFactory, create_paid_order

pytestmark = pytest.mark.usefixtures("database")


def test_deleting_buyer_cancels_open_order():
    product = ProductFactory(stock=5)
    order = create_paid_order(product)

    delete_personal_data(order.buyer_id)

    assert (order.status, product.stock) == (OrderStatus.CANCELLED, 5)


def test_deleting_buyer_keeps_shipped_order_without_address():
    order = create_paid_order(ProductFactory(), shipping_address="Lindenweg 4, Bonn")
    order.status = OrderStatus.SHIPPED

    delete_personal_data(order.buyer_id)

    assert (order.status, order.shipping_address) == (OrderStatus.SHIPPED, "")


def test_deleting_seller_archives_listings_and_refunds_buyers():
    product = ProductFactory(price_cents=1500)
    order = create_paid_order(product)

    delete_personal_data(product.seller_id)

    assert product.status is ProductStatus.ARCHIVED
    assert get_balance_cents(order.club_id, order.buyer_id) == 1500


def test_export_of_seller_omits_orders_of_buyers():
    product = ProductFactory(title="Cap")
    create_paid_order(product)

    data = export_personal_data(product.seller_id)

    assert [item["title"] for item in data["products"]] == ["Cap"]
    assert data["orders"] == []


def test_leaving_one_club_keeps_listings_in_another():
    product = ProductFactory()
    other_product = ProductFactory(seller=product.seller)

    remove_from_marketplace(product.club_id, product.seller_id)

    assert (product.status, other_product.status) == (ProductStatus.ARCHIVED, ProductStatus.ACTIVE)
