from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import STAFF_ROLES
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page, PageQuerySchema
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.core.rate_limits import limit_per_user
from tenring.messaging import invitations, messages
from tenring.messaging.messages import MessageInput, MessageView
from tenring.messaging.models import InviteAnswer, Message, Thread
from tenring.messaging.participants import require_participant
from tenring.messaging.schemas import (
    InviteAnswerSchema,
    InviteePageSchema,
    MessageCreateSchema,
    MessagePageSchema,
    MessageSchema,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("messages", __name__)
MESSAGE_TAGS = ["messages", "threads"]


@blueprint.route("/threads/<uuid:thread_id>/messages")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, MessagePageSchema)
def list_messages(query: dict[str, Any], thread_id: UUID) -> Page:
    """List a thread's messages, newest first."""
    thread = get_entity(Thread, thread_id)
    actor = require_participant(current_user.id, thread)
    return messages.fetch_message_page(actor, thread, **query)


@blueprint.route("/threads/<uuid:thread_id>/messages", methods=["POST"], tags=MESSAGE_TAGS)
@login_required
@limit_per_user("120 per minute")
@blueprint.arguments(MessageCreateSchema)
@blueprint.idempotent_response(MessageSchema)
def send_message(values: dict[str, Any], thread_id: UUID) -> tuple[MessageView, int]:
    """Send a text, a tournament invitation or a link to a practice session."""
    thread = get_entity(Thread, thread_id)
    actor = require_participant(current_user.id, thread)
    replayed_message = find_replayed_entity(Message, values["id"], Message.sender_id, actor.user_id)
    message = replayed_message or messages.send_message(actor, thread.id, MessageInput(**values))
    commit_and_publish()
    [view] = messages.build_message_views(actor, message.thread, [message])
    return view, 200 if replayed_message else 201


@blueprint.route("/messages/<uuid:message_id>", methods=["DELETE"], tags=MESSAGE_TAGS)
@login_required
@blueprint.response(204)
def delete_message(message_id: UUID) -> None:
    """Delete one of the caller's messages for everyone."""
    message = get_entity(Message, message_id)
    messages.delete_own_message(require_participant(current_user.id, message.thread), message)
    commit_and_publish()


@blueprint.route("/messages/<uuid:message_id>/answer", methods=["PUT"])
@login_required
@blueprint.arguments(InviteAnswerSchema, as_kwargs=True)
@blueprint.response(204)
def answer_tournament_invitation(
    message_id: UUID, user_id: UUID | None, answer: InviteAnswer
) -> None:
    """Accept or decline an invitation for oneself or, as a guardian, for a child."""
    message = get_entity(Message, message_id)
    actor = require_participant(current_user.id, message.thread)
    invitations.answer_invitation(actor, message, user_id or actor.user_id, answer)
    commit_and_publish()


@blueprint.route("/messages/<uuid:message_id>/invitees")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, InviteePageSchema)
def list_invitees(query: dict[str, Any], message_id: UUID) -> Page:
    """List the invited athletes with their answers, for coaches and organizers."""
    message = get_entity(Message, message_id)
    require_participant(current_user.id, message.thread)
    require_membership(current_user.id, message.thread.club_id, *STAFF_ROLES)
    return invitations.fetch_invitee_page(message, **query)
