from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select, update

from tenring.core.events import queue_user_event
from tenring.extensions import db
from tenring.messaging.blocks import list_blocker_ids
from tenring.messaging.models import Message, MessageKind, Thread, ThreadKind, ThreadState
from tenring.notifications.models import InboxEntry, Notification, NotificationCategory
from tenring.notifications.service import send_notification

NOTIFICATION_INTERVAL_MINUTES = 60


def queue_thread_event(
    thread: Thread, user_ids: Iterable[UUID], *, is_new_message: bool = False
) -> None:
    """The event has no content: the app refetches, which checks the reader's access again."""
    payload = {
        "clubId": str(thread.club_id),
        "threadId": str(thread.id),
        "isNewMessage": is_new_message,
    }
    queue_user_event("thread.changed", payload, user_ids)


def publish_message(message: Message, participant_ids: set[UUID]) -> None:
    """Deliver a new message live, and notify the participants who have not muted the thread."""
    thread = message.thread
    recipient_ids = participant_ids
    if thread.kind is ThreadKind.GROUP:
        recipient_ids = participant_ids - list_blocker_ids(message.sender_id)
    queue_thread_event(thread, recipient_ids, is_new_message=True)

    if kind := _find_notification_kind(message):
        muted_ids = db.session.scalars(
            select(ThreadState.user_id).where(
                ThreadState.thread_id == thread.id, ThreadState.is_muted
            )
        )
        send_notification(
            recipient_ids - {message.sender_id, *muted_ids},
            kind,
            category=NotificationCategory.MESSAGES,
            link=_build_link(thread),
            club_id=thread.club_id,
            sender=message.sender.name,
            thread=thread.name,
        )


def mark_notifications_read(thread: Thread, user_id: UUID) -> None:
    """Mark the inbox entries about `thread` as read, once the thread itself is read."""
    db.session.execute(
        update(InboxEntry)
        .where(
            InboxEntry.user_id == user_id,
            ~InboxEntry.is_read,
            InboxEntry.notification.has(Notification.link == _build_link(thread)),
        )
        .values(is_read=True)
    )


def _build_link(thread: Thread) -> str:
    return f"threads/{thread.id}"


def _find_notification_kind(message: Message) -> str | None:
    if message.kind is MessageKind.INVITE:
        return "messaging.invitation"
    if message.thread.is_announcement:
        return "messaging.announcement"
    if _has_recent_predecessor(message):
        return None
    return f"messaging.{message.thread.kind}_message"


def _has_recent_predecessor(message: Message) -> bool:
    """A running conversation notifies once per sender, so that it does not fill the inbox."""
    has_predecessor = exists().where(
        Message.sender_id == message.sender_id,
        Message.thread_id == message.thread.id,
        Message.created_at > message.created_at - timedelta(minutes=NOTIFICATION_INTERVAL_MINUTES),
        Message.id != message.id,
    )
    return bool(db.session.scalar(select(has_predecessor)))
