from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, func, select, update

from tenring.core.errors import NotFoundError
from tenring.core.i18n import Locale
from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db
from tenring.notifications.models import InboxEntry, Notification
from tenring.users.models import User

NOTIFICATION_LIFETIME = timedelta(days=90)


def build_inbox_query(user: User, locale: Locale) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Notification.id,
            Notification.club_id,
            Notification.category,
            Notification.link,
            Notification.titles[locale.value].astext.label("title"),
            Notification.bodies[locale.value].astext.label("body"),
            InboxEntry.created_at,
            InboxEntry.is_read,
        )
        .join_from(InboxEntry, Notification)
        .where(InboxEntry.user_id == user.id)
    )


def list_notifications(user: User, locale: Locale, cursor: str | None, limit: int) -> Page:
    sort_columns = [InboxEntry.created_at, InboxEntry.notification_id]
    return fetch_page(
        build_inbox_query(user, locale), sort_columns, cursor=cursor, limit=limit, descending=True
    )


def count_unread_notifications(user_id: UUID) -> int:
    statement = select(func.count()).where(InboxEntry.user_id == user_id, ~InboxEntry.is_read)
    return db.session.scalars(statement).one()


def mark_notification_read(user_id: UUID, notification_id: UUID) -> None:
    entry = db.session.get(InboxEntry, {"notification_id": notification_id, "user_id": user_id})
    if entry is None:
        raise NotFoundError(
            "not_found", f"user_id={user_id} has no notification_id={notification_id}"
        )
    entry.is_read = True


def mark_all_notifications_read(user_id: UUID) -> None:
    db.session.execute(
        update(InboxEntry)
        .where(InboxEntry.user_id == user_id, ~InboxEntry.is_read)
        .values(is_read=True)
    )


def delete_expired_notifications() -> None:
    cutoff = datetime.now(UTC) - NOTIFICATION_LIFETIME
    db.session.execute(delete(Notification).where(Notification.created_at < cutoff))
