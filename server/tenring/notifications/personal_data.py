import re
from typing import Any
from uuid import UUID

from sqlalchemy import delete, exists, func

from tenring.core.i18n import Locale
from tenring.core.queries import get_entity
from tenring.extensions import db
from tenring.notifications.inbox import build_inbox_query
from tenring.notifications.models import (
    InboxEntry,
    Notification,
    NotificationPreference,
    OutboxMail,
)
from tenring.notifications.preferences import list_preferences
from tenring.notifications.schemas import NotificationPreferenceSchema, NotificationSchema
from tenring.users.models import User

DELETION_POLICIES = {
    "inbox_entries": "Deleted, with notifications in the person's clubs that mention their name.",
    "notification_preferences": "Deleted.",
    "mail_outbox": "Undelivered mail to the person is deleted.",
}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    user = get_entity(User, user_id)
    inbox_query = build_inbox_query(user, user.locale).order_by(InboxEntry.created_at)
    return {
        "inbox": NotificationSchema(many=True).dump(db.session.execute(inbox_query)),
        "preferences": NotificationPreferenceSchema(many=True).dump(list_preferences(user_id)),
    }


def delete_personal_data(user_id: UUID) -> None:
    email = get_entity(User, user_id).email
    db.session.execute(delete(OutboxMail).where(OutboxMail.address == email))
    db.session.execute(
        delete(NotificationPreference).where(NotificationPreference.user_id == user_id)
    )
    notification_ids = db.session.scalars(
        delete(InboxEntry)
        .where(InboxEntry.user_id == user_id)
        .returning(InboxEntry.notification_id)
    ).all()
    has_recipient = exists().where(InboxEntry.notification_id == Notification.id)
    db.session.execute(
        delete(Notification).where(Notification.id.in_(notification_ids), ~has_recipient)
    )


def delete_name_mentions(name: str, club_ids: list[UUID]) -> None:
    """A notification is stored as finished text, which cannot be anonymized afterwards."""
    text = func.concat_ws(
        " ",
        Notification.titles[Locale.ENGLISH.value].astext,
        Notification.bodies[Locale.ENGLISH.value].astext,
    )
    has_name = text.regexp_match(rf"(?<!\w){re.escape(name)}(?!\w)")
    db.session.execute(delete(Notification).where(Notification.club_id.in_(club_ids), has_name))
