from collections.abc import Iterable
from uuid import UUID

from tenring.clubs.guardians import include_guardian_ids
from tenring.marketplace.models import Order, Product
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification


def notify_order_parties(order: Order, kind: str, actor_id: UUID | None) -> None:
    """Notify the buyer, their guardians and the seller, except the person who acted."""
    user_ids = {order.seller_id, *include_guardian_ids(order.club_id, [order.buyer_id])}
    send_order_notification(user_ids - {actor_id}, order, kind)


def send_order_notification(user_ids: Iterable[UUID], order: Order, kind: str) -> None:
    send_notification(
        user_ids,
        kind,
        category=NotificationCategory.ORDERS,
        link=f"orders/{order.id}",
        club_id=order.club_id,
        number=order.number,
        products=order.title,
    )


def notify_product_seller(product: Product, kind: str, link: str) -> None:
    send_notification(
        [product.seller_id],
        kind,
        category=NotificationCategory.ORDERS,
        link=link,
        club_id=product.club_id,
        product=product.title,
        stock=product.stock,
    )
