"""What an organizer or a seller does with a payment after checkout."""

from uuid import UUID

from tenring.checkout.service import MODULE_BY_PURPOSE
from tenring.core.queries import get_entity, lock_entity
from tenring.marketplace.fulfilment import cancel_locked_orders, mark_order_paid
from tenring.marketplace.models import Order
from tenring.payments import service as payments
from tenring.payments.ledger import lock_accounts
from tenring.payments.models import Payment, PaymentPurpose, PaymentStatus
from tenring.payments.notifications import notify_payer


def record_payment(payment: Payment, actor_id: UUID) -> None:
    MODULE_BY_PURPOSE[payment.purpose].lock_purchase(payment.reference_id)
    if not payments.capture_payment(payment, actor_id):
        return
    if payment.purpose is PaymentPurpose.ORDER:
        mark_order_paid(get_entity(Order, payment.reference_id))
    notify_payer(payment, "payments.recorded")


def refund_payment(payment: Payment, actor_id: UUID) -> None:
    """Refund a payment, or waive it while it is due.

    A booking or registration stays as it is. An order is cancelled, so that its stock returns.
    """
    MODULE_BY_PURPOSE[payment.purpose].lock_purchase(payment.reference_id)
    if payment.purpose is PaymentPurpose.ORDER:
        cancel_locked_orders([get_entity(Order, payment.reference_id)], actor_id)
        return

    lock_accounts([(payment.club_id, payment.payer_id)])
    if lock_entity(Payment, payment.id).is_active:
        payments.refund_payment(payment, actor_id)
        notify_payer(payment, _get_refund_notification_kind(payment))


def record_repayment(payment: Payment, actor_id: UUID) -> None:
    if payments.record_repayment(payment, actor_id):
        notify_payer(payment, "payments.repaid")


def _get_refund_notification_kind(payment: Payment) -> str:
    if payment.status is PaymentStatus.VOIDED:
        return "payments.waived"
    return "payments.refundDue" if payment.is_refund_due else "payments.refunded"
