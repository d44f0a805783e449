from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.i18n import get_request_locale
from tenring.core.pagination import Page, PageQuerySchema
from tenring.notifications import inbox, preferences
from tenring.notifications.models import NotificationPreference
from tenring.notifications.schemas import (
    NotificationPageSchema,
    NotificationPreferenceSchema,
    NotificationSummarySchema,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("notifications", __name__)
blueprints = [blueprint]


@blueprint.route("/notifications")
@login_required
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, NotificationPageSchema)
def list_notifications(cursor: str | None, limit: int) -> Page:
    """List the caller's inbox in the caller's language, newest first."""
    locale = get_request_locale(default=current_user.locale)
    return inbox.list_notifications(current_user, locale, cursor, limit)


@blueprint.route("/notifications/summary")
@login_required
@blueprint.response(200, NotificationSummarySchema)
def get_notification_summary() -> dict[str, int]:
    """Count the caller's unread notifications."""
    return {"unread_count": inbox.count_unread_notifications(current_user.id)}


@blueprint.route("/notifications/<uuid:notification_id>/read", methods=["POST"])
@login_required
@blueprint.response(204)
def mark_notification_read(notification_id: UUID) -> None:
    """Mark one of the caller's notifications as read."""
    inbox.mark_notification_read(current_user.id, notification_id)
    commit_and_publish()


@blueprint.route("/notifications/read", methods=["POST"])
@login_required
@blueprint.response(204)
def mark_all_notifications_read() -> None:
    """Mark the caller's whole inbox as read."""
    inbox.mark_all_notifications_read(current_user.id)
    commit_and_publish()


@blueprint.route("/notification-preferences", tags=["notification_preferences"])
@login_required
@blueprint.response(200, NotificationPreferenceSchema(many=True))
def list_notification_preferences() -> list[NotificationPreference]:
    """List the caller's push and mail settings for every category."""
    return preferences.list_preferences(current_user.id)


@blueprint.route("/notification-preferences", methods=["PATCH"], tags=["notification_preferences"])
@login_required
@blueprint.arguments(NotificationPreferenceSchema)
@blueprint.response(204)
def save_notification_preference(values: dict[str, Any]) -> None:
    """Change the caller's push and mail settings for one category."""
    preferences.save_preference(current_user.id, **values)
    commit_and_publish()
