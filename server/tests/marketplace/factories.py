from uuid import uuid4

import factory

from tenring.checkout.service import pay_purchase
from tenring.clubs.permissions import find_membership
from tenring.marketplace.inventory import adjust_stock
from tenring.marketplace.models import AdjustmentReason, Product, ProductCategory
from tenring.marketplace.ordering import create_order
from tenring.payments.models import PaymentMethod, PaymentPurpose
from tests.payments.factories import top_up_balance
from tests.support.factories import AthleteFactory, BaseFactory, ClubFactory, SellerFactory


class ProductFactory(BaseFactory):
    """A product whose `stock` comes from one restock adjustment."""

    class Meta:
        model = Product

    club = factory.SubFactory(ClubFactory)
    seller = factory.SubFactory(SellerFactory, club=factory.SelfAttribute("..club"))
    title = factory.Sequence(lambda index: f"Product {index:04}")
    category = ProductCategory.CLOTHING
    price_cents = 1500
    stock = 10

    @classmethod
    def _create(cls, model_class, stock, **values):
        product = super()._create(model_class, **values)
        if stock:
            adjust_stock(product, stock, AdjustmentReason.RESTOCK)
        return product


def build_order_body(*products, quantity=1, **overrides):
    lines = [{"productId": product.id, "quantity": quantity} for product in products]
    return {"id": uuid4(), "lines": lines, **overrides}


def create_unpaid_order(product, buyer=None, quantity=1, **values):
    buyer = buyer or AthleteFactory(club=product.club)
    membership = find_membership(buyer.id, product.club_id)
    return create_order(uuid4(), membership, buyer.id, {product.id: quantity}, **values)


def create_paid_order(product, **values):
    """The buyer's balance is topped up by exactly the total and then pays it."""
    order = create_unpaid_order(product, **values)
    top_up_balance(order.club, order.buyer, order.total_cents)
    pay_purchase(uuid4(), order.buyer_id, PaymentPurpose.ORDER, order.id, PaymentMethod.BALANCE)
    return order


def create_due_order(product, **values):
    """An order whose manual payment is approved but not recorded."""
    order = create_unpaid_order(product, **values)
    pay_purchase(uuid4(), order.buyer_id, PaymentPurpose.ORDER, order.id, PaymentMethod.MANUAL)
    return order
