from enum import StrEnum
from uuid import UUID

from sqlalchemy import SQLColumnExpression, exists, select
from sqlalchemy.orm import selectinload

from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db
from tenring.payments.models import Payment, PaymentPurpose, PaymentStatus
from tenring.payments.service import format_transfer_reference
from tenring.users.models import User


class PaymentFilter(StrEnum):
    DUE = "due"
    REFUND_DUE = "refund_due"
    PAID = "paid"
    REFUNDED = "refunded"


CONDITION_BY_FILTER: dict[PaymentFilter, SQLColumnExpression[bool]] = {
    PaymentFilter.DUE: Payment.status == PaymentStatus.APPROVED,
    PaymentFilter.REFUND_DUE: Payment.is_refund_due,
    PaymentFilter.PAID: Payment.status == PaymentStatus.CAPTURED,
    PaymentFilter.REFUNDED: Payment.status == PaymentStatus.REFUNDED,
}


def list_payments(
    club_id: UUID,
    user_id: UUID | None,
    state: PaymentFilter | None,
    purpose: PaymentPurpose | None,
    search: str,
    cursor: str | None,
    limit: int,
) -> Page:
    """`search` is a part of the payer's name or a whole transfer reference."""
    statement = (
        select(Payment).options(selectinload(Payment.payer)).where(Payment.club_id == club_id)
    )
    if user_id:
        statement = statement.where(Payment.payer_id == user_id)
    if state:
        statement = statement.where(CONDITION_BY_FILTER[state])
    if purpose:
        statement = statement.where(Payment.purpose == purpose)
    if search:
        statement = statement.where(_build_search_condition(club_id, search))
    sort_columns = (Payment.created_at, Payment.id)
    return fetch_page(statement, sort_columns, cursor=cursor, limit=limit, descending=True)


def _build_search_condition(club_id: UUID, search: str) -> SQLColumnExpression[bool]:
    """Return one of two conditions, because their disjunction could use neither index."""
    has_reference = Payment.provider_ref == format_transfer_reference(search)
    if db.session.scalar(select(exists().where(Payment.club_id == club_id, has_reference))):
        return has_reference
    return Payment.payer_id.in_(select(User.id).where(User.name.icontains(search, autoescape=True)))
