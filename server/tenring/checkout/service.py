"""Paying for a booking, a registration or an order."""

from dataclasses import dataclass
from uuid import UUID

from tenring.bookings import purchase as booking_purchase
from tenring.clubs.models import Membership
from tenring.clubs.permissions import require_acting_for, require_membership
from tenring.core.errors import ConflictError
from tenring.core.queries import get_entity
from tenring.marketplace import purchase as order_purchase
from tenring.payments.ledger import get_balance_cents
from tenring.payments.models import Payment, PaymentMethod, PaymentPurpose, can_hold_balance
from tenring.payments.purchase import Purchase, PurchaseModule, PurchaseState
from tenring.payments.service import approve_manual_payment, pay_from_balance
from tenring.payments.settings import get_settings
from tenring.tournaments import purchase as registration_purchase
from tenring.users.models import User

MODULE_BY_PURPOSE: dict[PaymentPurpose, PurchaseModule] = {
    PaymentPurpose.BOOKING: booking_purchase,
    PaymentPurpose.REGISTRATION: registration_purchase,
    PaymentPurpose.ORDER: order_purchase,
}


@dataclass(frozen=True)
class Checkout:
    purchase: Purchase
    payer: User
    balance_cents: int
    methods: list[PaymentMethod]
    payment: Payment | None


def get_checkout(actor_id: UUID, purpose: PaymentPurpose, reference_id: UUID) -> Checkout:
    purchase = MODULE_BY_PURPOSE[purpose].describe_purchase(reference_id)
    payer = _require_payer(actor_id, purchase)
    return Checkout(
        purchase=purchase,
        payer=payer.user,
        balance_cents=get_balance_cents(payer.club_id, payer.user_id),
        methods=_list_methods(payer),
        payment=get_entity(Payment, purchase.payment_id) if purchase.payment_id else None,
    )


def pay_purchase(
    payment_id: UUID,
    actor_id: UUID,
    purpose: PaymentPurpose,
    reference_id: UUID,
    method: PaymentMethod,
) -> Payment:
    module = MODULE_BY_PURPOSE[purpose]
    payer = _require_payer(actor_id, module.describe_purchase(reference_id))
    purchase = module.lock_purchase(reference_id)
    _require_payable(purchase)
    if method not in _list_methods(payer):
        raise ConflictError(
            "payment_method_unavailable", f"method={method} is not offered to this payer"
        )

    if method is PaymentMethod.BALANCE:
        payment = pay_from_balance(purchase, actor_id, payment_id)
    else:
        payment = approve_manual_payment(purchase, actor_id, payment_id)
    module.confirm_purchase(payment)
    return payment


def _require_payer(actor_id: UUID, purchase: Purchase) -> Membership:
    actor = require_membership(actor_id, purchase.club.id, allow_guest=True)
    return require_acting_for(actor, purchase.payer_id, allow_guest=True)


def _list_methods(payer: Membership) -> list[PaymentMethod]:
    """A guest has no balance, so they pay manually even where members cannot."""
    if not can_hold_balance(payer):
        return [PaymentMethod.MANUAL]
    if get_settings(payer.club_id).is_manual_enabled:
        return [PaymentMethod.BALANCE, PaymentMethod.MANUAL]
    return [PaymentMethod.BALANCE]


def _require_payable(purchase: Purchase) -> None:
    message = f"reference_id={purchase.reference_id} has state={purchase.state}"
    if purchase.state is PurchaseState.EXPIRED:
        raise ConflictError("purchase_expired", message)
    if purchase.state is PurchaseState.UNAVAILABLE:
        raise ConflictError("purchase_unavailable", message)
    if purchase.state is PurchaseState.CONFIRMED or purchase.amount_cents == 0:
        raise ConflictError("nothing_to_pay", message)
