"""Implements `payments.purchase.PurchaseModule` for tournament entries."""

from uuid import UUID

from tenring.core.queries import get_entity
from tenring.payments.models import Payment, PaymentPurpose
from tenring.payments.purchase import Purchase, PurchaseState
from tenring.tournaments.models import ACTIVE_STATUSES, Registration, RegistrationStatus
from tenring.tournaments.registrations import confirm_registration, lock_registration


def describe_purchase(registration_id: UUID) -> Purchase:
    registration = get_entity(Registration, registration_id)
    tournament = registration.tournament
    return Purchase(
        purpose=PaymentPurpose.REGISTRATION,
        reference_id=registration.id,
        club=tournament.club,
        payer_id=registration.user_id,
        title=tournament.name,
        amount_cents=registration.fee_cents,
        state=_get_state(registration),
        expires_at=registration.expires_at,
        payment_id=registration.payment_id,
        start_date=tournament.start_date,
        tournament_id=tournament.id,
    )


def lock_purchase(registration_id: UUID) -> Purchase:
    registration = get_entity(Registration, registration_id)
    lock_registration(registration)
    return describe_purchase(registration.id)


def confirm_purchase(payment: Payment) -> None:
    registration = get_entity(Registration, payment.reference_id)
    registration.payment = payment
    confirm_registration(registration.tournament, registration)


def _get_state(registration: Registration) -> PurchaseState:
    if registration.status is RegistrationStatus.CONFIRMED:
        return PurchaseState.CONFIRMED
    if registration.is_expired:
        return PurchaseState.EXPIRED
    is_payable = (
        registration.status is RegistrationStatus.PENDING_PAYMENT
        and registration.fee_cents > 0
        and registration.tournament.status in ACTIVE_STATUSES
    )
    return PurchaseState.PAYABLE if is_payable else PurchaseState.UNAVAILABLE
