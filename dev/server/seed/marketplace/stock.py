from tenring.marketplace.inventory import adjust_stock
from tenring.marketplace.models import AdjustmentReason, Order, Product


def seed_stock_history(products: list[Product], orders: list[Order]) -> None:
    """Write the adjustments that lead from 0, through `orders`, to each product's stock."""
    for product in products:
        changes = sorted(
            (instant, sign * line.quantity, order.id)
            for order in orders
            for line in order.lines
            for instant, sign in ((order.paid_at, -1), (order.cancelled_at, 1))
            if instant and line.product_id == product.id
        )
        initial_stock = product.stock - sum(delta for _, delta, _ in changes)
        product.stock = 0
        for instant, delta, order_id in [(product.created_at, initial_stock, None), *changes]:
            reason = AdjustmentReason.RESTOCK if delta > 0 else AdjustmentReason.SALE
            adjust_stock(product, delta, reason, order_id=order_id, created_at=instant)
