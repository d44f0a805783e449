from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tenring.extensions import db
from tenring.notifications.models import NotificationCategory, NotificationPreference


def list_preferences(user_id: UUID) -> list[NotificationPreference]:
    """Return one preference per category, with the default for those that were never saved."""
    preferences = {
        category: NotificationPreference(
            category=category, is_push_enabled=True, is_mail_enabled=True
        )
        for category in NotificationCategory
    }
    for preference in db.session.scalars(
        select(NotificationPreference).where(NotificationPreference.user_id == user_id)
    ):
        preferences[preference.category] = preference
    return list(preferences.values())


def save_preference(
    user_id: UUID, category: NotificationCategory, *, is_push_enabled: bool, is_mail_enabled: bool
) -> None:
    channels = {"is_push_enabled": is_push_enabled, "is_mail_enabled": is_mail_enabled}
    db.session.execute(
        insert(NotificationPreference)
        .values(user_id=user_id, category=category, **channels)
        .on_conflict_do_update(index_elements=["user_id", "category"], set_=channels)
    )
