from collections import defaultdict
from collections.abc import Iterable
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select

from tenring.core.events import queue_user_event
from tenring.core.i18n import Locale, translate_text
from tenring.core.queries import bulk_insert_rows
from tenring.extensions import db
from tenring.notifications.mail import queue_bulk_mail
from tenring.notifications.models import (
    InboxEntry,
    Notification,
    NotificationCategory,
    NotificationPreference,
)
from tenring.users.models import User


class Recipient(NamedTuple):
    user_id: UUID
    email: str
    locale: Locale
    is_push_enabled: bool
    is_mail_enabled: bool


def send_notification(
    user_ids: Iterable[UUID],
    kind: str,
    *,
    category: NotificationCategory,
    link: str,
    club_id: UUID | None = None,
    is_time_critical: bool = False,
    **parameters: object,
) -> None:
    """Write the inbox entries and queue their socket events and, if time-critical, their mail.

    `kind` names the catalog entries `<kind>.title` and `<kind>.body`, which `parameters` fill.
    `link` is a deep link path such as `bookings/<id>`. People without a login are skipped.
    """
    recipients = _list_recipients(user_ids, category)
    if not recipients:
        return
    notification = Notification(
        id=uuid4(),
        created_at=datetime.now(UTC),
        club_id=club_id,
        kind=kind,
        category=category,
        link=link,
        titles={locale: translate_text(f"{kind}.title", locale, **parameters) for locale in Locale},
        bodies={locale: translate_text(f"{kind}.body", locale, **parameters) for locale in Locale},
    )
    _write_inbox_entries(notification, recipients)
    _queue_created_events(notification, recipients)
    if is_time_critical:
        for locale in Locale:
            addresses = [
                recipient.email
                for recipient in recipients
                if recipient.is_mail_enabled and recipient.locale is locale
            ]
            queue_bulk_mail(addresses, locale, kind, link=link, **parameters)


def _list_recipients(user_ids: Iterable[UUID], category: NotificationCategory) -> list[Recipient]:
    rows = db.session.execute(
        select(
            User.id,
            User.email,
            User.locale,
            NotificationPreference.is_push_enabled.is_not(False),
            NotificationPreference.is_mail_enabled.is_not(False),
        )
        .outerjoin(
            NotificationPreference,
            (NotificationPreference.user_id == User.id)
            & (NotificationPreference.category == category),
        )
        .where(User.id.in_(set(user_ids)), User.email.is_not(None))
    )
    return [Recipient._make(row) for row in rows]


def _write_inbox_entries(notification: Notification, recipients: list[Recipient]) -> None:
    db.session.add(notification)
    db.session.flush()
    values = {"notification_id": notification.id, "created_at": notification.created_at}
    bulk_insert_rows(
        InboxEntry, [{**values, "user_id": recipient.user_id} for recipient in recipients]
    )


def _queue_created_events(notification: Notification, recipients: list[Recipient]) -> None:
    user_ids_by_variant = defaultdict(list)
    for recipient in recipients:
        user_ids_by_variant[recipient.locale, recipient.is_push_enabled].append(recipient.user_id)

    for (locale, is_push_enabled), user_ids in user_ids_by_variant.items():
        payload = {
            "id": str(notification.id),
            "clubId": str(notification.club_id) if notification.club_id else None,
            "category": notification.category.value,
            "title": notification.titles[locale],
            "body": notification.bodies[locale],
            "link": notification.link,
            "isSilent": not is_push_enabled,
        }
        queue_user_event("notification.created", payload, user_ids)
