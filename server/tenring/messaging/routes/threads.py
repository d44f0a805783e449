from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page, PageQuerySchema
from tenring.core.queries import get_entity
from tenring.messaging import thread_views, threads
from tenring.messaging.events import mark_notifications_read
from tenring.messaging.models import Thread
from tenring.messaging.participants import require_participant
from tenring.messaging.schemas import (
    MessageAudienceSchema,
    ThreadDetailSchema,
    ThreadMuteSchema,
    ThreadPageSchema,
    ThreadReadSchema,
    ThreadReferenceSchema,
    ThreadSubjectSchema,
    UnreadMessageCountSchema,
)
from tenring.messaging.thread_views import ThreadDetail
from tenring.users.current import current_user

blueprint = ApiBlueprint("threads", __name__)


@blueprint.route("/clubs/<uuid:club_id>/threads")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ThreadPageSchema)
def list_threads(query: dict[str, Any], club_id: UUID) -> Page:
    """List the caller's threads, most recently active first."""
    actor = require_membership(current_user.id, club_id, allow_guest=True)
    return thread_views.fetch_thread_page(actor, **query)


@blueprint.route("/clubs/<uuid:club_id>/threads", methods=["POST"])
@login_required
@blueprint.arguments(ThreadSubjectSchema)
@blueprint.response(200, ThreadReferenceSchema)
def open_thread(values: dict[str, Any], club_id: UUID) -> Thread:
    """Get or create the thread of a person, group, tournament or the club."""
    thread = threads.open_thread(require_membership(current_user.id, club_id), **values)
    commit_and_publish()
    return thread


@blueprint.route("/clubs/<uuid:club_id>/unread-messages")
@login_required
@blueprint.response(200, UnreadMessageCountSchema)
def get_unread_message_count(club_id: UUID) -> dict[str, int]:
    """Count the caller's unread messages in threads that are not muted."""
    actor = require_membership(current_user.id, club_id, allow_guest=True)
    return {"unread_count": thread_views.count_unread_messages(actor)}


@blueprint.route("/clubs/<uuid:club_id>/message-audiences")
@login_required
@blueprint.response(200, MessageAudienceSchema(many=True))
def list_message_audiences(club_id: UUID) -> list[dict[str, Any]]:
    """List the groups and announcement audiences that the caller can write to."""
    return threads.list_audiences(require_membership(current_user.id, club_id))


@blueprint.route("/threads/<uuid:thread_id>")
@login_required
@blueprint.response(200, ThreadDetailSchema)
def get_thread(thread_id: UUID) -> ThreadDetail:
    """Get a thread with its participants."""
    thread = get_entity(Thread, thread_id)
    return thread_views.get_thread_detail(require_participant(current_user.id, thread), thread)


@blueprint.route(
    "/threads/<uuid:thread_id>/read", methods=["PUT"], tags=["threads", "notifications"]
)
@login_required
@blueprint.arguments(ThreadReadSchema, as_kwargs=True)
@blueprint.response(204)
def mark_thread_read(thread_id: UUID, sequence: int) -> None:
    """Mark the messages up to `sequence` as read."""
    thread = get_entity(Thread, thread_id)
    require_participant(current_user.id, thread)
    threads.mark_thread_read(thread, current_user.id, sequence)
    mark_notifications_read(thread, current_user.id)
    commit_and_publish()


@blueprint.route("/threads/<uuid:thread_id>/mute", methods=["PUT"])
@login_required
@blueprint.arguments(ThreadMuteSchema, as_kwargs=True)
@blueprint.response(204)
def set_thread_muted(thread_id: UUID, is_muted: bool) -> None:
    """A muted thread sends no notifications and is left out of the unread total."""
    thread = get_entity(Thread, thread_id)
    require_participant(current_user.id, thread)
    threads.set_thread_muted(thread, current_user.id, is_muted)
    commit_and_publish()
