"""What other features' tests assert about notifications and mail."""

from sqlalchemy import select

from tenring.extensions import db
from tenring.notifications.models import InboxEntry, Notification, OutboxMail


def list_notifications(user):
    statement = select(Notification).join(InboxEntry).where(InboxEntry.user_id == user.id)
    return db.session.scalars(statement.order_by(Notification.created_at)).all()


def list_notification_kinds(user):
    return [notification.kind for notification in list_notifications(user)]


def list_queued_mails():
    return db.session.scalars(select(OutboxMail).order_by(OutboxMail.created_at)).all()
