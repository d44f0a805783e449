from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.checkout import service, settlement
from tenring.checkout.schemas import CheckoutSchema, PaymentCreateSchema, PurchaseReferenceSchema
from tenring.clubs.models import Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.payments.models import Payment
from tenring.payments.permissions import require_payee
from tenring.payments.schemas import PaymentDetailSchema
from tenring.users.current import current_user

# The reads that show a payment or its purchase.
PAYMENT_TAGS = ["checkout", "payments", "bookings", "check_in", "tournaments", "orders", "seller"]

blueprint = ApiBlueprint("checkout", __name__)
blueprints = [blueprint]


@blueprint.route("/checkout")
@login_required
@blueprint.arguments(PurchaseReferenceSchema, location="query")
@blueprint.response(200, CheckoutSchema)
def get_checkout(query: dict[str, Any]) -> service.Checkout:
    """Describe a purchase, the payer's methods and, once it exists, the payment."""
    return service.get_checkout(current_user.id, **query)


@blueprint.route("/payments", methods=["POST"], tags=PAYMENT_TAGS)
@login_required
@blueprint.arguments(PaymentCreateSchema)
@blueprint.idempotent_response(PaymentDetailSchema)
def create_payment(values: dict[str, Any]) -> tuple[Payment, int]:
    """Pay for a purchase and confirm it. The balance is that of the athlete or buyer."""
    payment_id = values.pop("id")
    if payment := find_replayed_entity(Payment, payment_id, Payment.created_by_id, current_user.id):
        return payment, 200
    payment = service.pay_purchase(payment_id, current_user.id, **values)
    commit_and_publish()
    return payment, 201


@blueprint.route("/payments/<uuid:payment_id>/capture", methods=["POST"], tags=PAYMENT_TAGS)
@login_required
@blueprint.response(200, PaymentDetailSchema)
def record_payment(payment_id: UUID) -> Payment:
    """Record the receipt of a manual payment, as an organizer or the order's seller."""
    payment = get_entity(Payment, payment_id)
    require_payee(current_user.id, payment.club_id, payment.seller_id)
    settlement.record_payment(payment, current_user.id)
    commit_and_publish()
    return payment


@blueprint.route("/payments/<uuid:payment_id>/refund", methods=["POST"], tags=PAYMENT_TAGS)
@login_required
@blueprint.response(200, PaymentDetailSchema)
def refund_payment(payment_id: UUID) -> Payment:
    """Refund or waive a payment. This cancels an order, but no booking or registration."""
    payment = get_entity(Payment, payment_id)
    require_membership(current_user.id, payment.club_id, Role.ORGANIZER)
    settlement.refund_payment(payment, current_user.id)
    commit_and_publish()
    return payment


@blueprint.route("/payments/<uuid:payment_id>/repayment", methods=["POST"], tags=PAYMENT_TAGS)
@login_required
@blueprint.response(200, PaymentDetailSchema)
def record_repayment(payment_id: UUID) -> Payment:
    """Record that a refund due was repaid, as an organizer or the seller who took the money."""
    payment = get_entity(Payment, payment_id)
    seller_id = payment.seller_id if payment.is_held_by_seller else None
    require_payee(current_user.id, payment.club_id, seller_id)
    settlement.record_repayment(payment, current_user.id)
    commit_and_publish()
    return payment
