from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.core.i18n import Locale
from tenring.core.models import Base, Entity


class NotificationCategory(StrEnum):
    BOOKINGS = "bookings"
    TOURNAMENTS = "tournaments"
    TRAINING = "training"
    MESSAGES = "messages"
    PAYMENTS = "payments"
    ORDERS = "orders"
    CLUB = "club"


class Notification(Entity):
    """The content that all recipients share. Each recipient has an `InboxEntry`."""

    __tablename__ = "notifications"

    club_id: Mapped[UUID | None] = mapped_column(ForeignKey("clubs.id"), index=True)
    kind: Mapped[str]
    category: Mapped[NotificationCategory]
    # A deep link path of the app, such as `bookings/<id>`.
    link: Mapped[str]
    # Keyed by locale, so that the inbox follows the reader's current language.
    titles: Mapped[dict[str, Any]]
    bodies: Mapped[dict[str, Any]]


class InboxEntry(Base):
    __tablename__ = "inbox_entries"
    __table_args__ = (Index(None, "user_id", "created_at", "notification_id"),)

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]
    is_read: Mapped[bool] = mapped_column(default=False)

    notification: Mapped[Notification] = relationship()


class NotificationPreference(Base):
    """A category without a row has both channels enabled. The inbox cannot be disabled."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
    is_push_enabled: Mapped[bool] = mapped_column(default=True)
    is_mail_enabled: Mapped[bool] = mapped_column(default=True)


class OutboxMail(Entity):
    """An undelivered mail. Delivery deletes the row, because `link` can hold a secret token."""

    __tablename__ = "mail_outbox"

    address: Mapped[str]
    locale: Mapped[Locale]
    kind: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    link: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
