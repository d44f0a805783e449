from tenring.clubs.guardians import include_guardian_ids
from tenring.core.money import Money
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.payments.models import BalanceEntry, Payment


def notify_payer(payment: Payment, kind: str) -> None:
    send_notification(
        include_guardian_ids(payment.club_id, [payment.payer_id]),
        kind,
        category=NotificationCategory.PAYMENTS,
        link=f"payments/{payment.id}",
        club_id=payment.club_id,
        amount=Money(payment.amount_cents, payment.currency),
        purchase=payment.title,
    )


def notify_account_holder(entry: BalanceEntry, kind: str) -> None:
    send_notification(
        include_guardian_ids(entry.club_id, [entry.user_id]),
        kind,
        category=NotificationCategory.PAYMENTS,
        link=f"balances/{entry.user_id}",
        club_id=entry.club_id,
        amount=Money(abs(entry.amount_cents), entry.club.currency),
        balance=Money(entry.balance_cents, entry.club.currency),
    )
