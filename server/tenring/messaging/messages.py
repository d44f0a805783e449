from dataclasses import asdict, dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import joinedload

from tenring.clubs.models import STAFF_ROLES, Membership
from tenring.core.errors import ForbiddenError, NotFoundError
from tenring.core.pagination import Page, fetch_page
from tenring.core.queries import get_entity, lock_entity
from tenring.extensions import db
from tenring.messaging.blocks import select_blocked_ids
from tenring.messaging.events import publish_message, queue_thread_event
from tenring.messaging.invitations import Invitation, get_invitations, require_open_registration
from tenring.messaging.models import InviteResponse, Message, MessageKind, Thread, ThreadKind
from tenring.messaging.participants import list_participant_ids
from tenring.messaging.permissions import require_write_access
from tenring.messaging.threads import mark_thread_read
from tenring.tournaments.models import Tournament
from tenring.training.models import PracticeSession
from tenring.training.practice.permissions import require_practice_viewer


@dataclass(frozen=True)
class MessageInput:
    id: UUID
    body: str
    tournament_id: UUID | None = None
    practice_session_id: UUID | None = None


@dataclass(frozen=True)
class MessageView:
    message: Message
    invitation: Invitation | None


def build_message_views(
    actor: Membership, thread: Thread, messages: list[Message]
) -> list[MessageView]:
    invitations = get_invitations(actor, thread, messages)
    return [MessageView(message, invitations.get(message.id)) for message in messages]


def fetch_message_page(actor: Membership, thread: Thread, cursor: str | None, limit: int) -> Page:
    """Return messages newest first."""
    statement = (
        select(Message)
        .options(
            joinedload(Message.sender),
            joinedload(Message.practice_session).defer(PracticeSession.series),
        )
        .where(Message.thread_id == thread.id)
    )
    if thread.kind is ThreadKind.GROUP:
        statement = statement.where(Message.sender_id.not_in(select_blocked_ids(actor.user_id)))
    page = fetch_page(statement, [Message.sequence], cursor=cursor, limit=limit, descending=True)
    return Page(build_message_views(actor, thread, page.items), page.next_cursor)


def send_message(actor: Membership, thread_id: UUID, values: MessageInput) -> Message:
    thread = lock_entity(Thread, thread_id)
    participant_ids = list_participant_ids(thread)
    require_write_access(actor, thread, participant_ids)
    kind = MessageKind.TEXT
    if values.tournament_id:
        _require_invitable(actor, get_entity(Tournament, values.tournament_id))
        kind = MessageKind.INVITE
    if values.practice_session_id:
        _require_linkable(actor, thread, get_entity(PracticeSession, values.practice_session_id))
        kind = MessageKind.PRACTICE

    thread.last_sequence += 1
    message = Message(
        thread=thread,
        sequence=thread.last_sequence,
        sender=actor.user,
        kind=kind,
        created_at=datetime.now(UTC),
        **asdict(values),
    )
    db.session.add(message)
    mark_thread_read(thread, actor.user_id, message.sequence)
    publish_message(message, participant_ids)
    return message


def delete_own_message(actor: Membership, message: Message) -> None:
    if message.sender_id != actor.user_id:
        raise ForbiddenError(
            "not_sender", f"user_id={actor.user_id} did not send message_id={message.id}"
        )
    delete_message(message)


def delete_message(message: Message) -> None:
    erase_messages(Message.id == message.id)
    queue_thread_event(message.thread, list_participant_ids(message.thread))


def erase_messages(condition: ColumnElement[bool]) -> None:
    """Remove the content and the invitation answers. The rows stay, to keep the sequence."""
    message_ids = select(Message.id).where(condition)
    db.session.execute(delete(InviteResponse).where(InviteResponse.message_id.in_(message_ids)))
    db.session.execute(
        update(Message)
        .where(condition)
        .values(
            kind=MessageKind.TEXT,
            body="",
            tournament_id=None,
            practice_session_id=None,
            is_deleted=True,
        )
    )


def _require_invitable(actor: Membership, tournament: Tournament) -> None:
    if tournament.club_id != actor.club_id:
        raise NotFoundError("not_found", f"club_id={actor.club_id} has no such tournament")
    if not actor.has_role(*STAFF_ROLES):
        raise ForbiddenError("role_required", "inviting requires one of roles=coach, organizer")
    require_open_registration(tournament)


def _require_linkable(actor: Membership, thread: Thread, session: PracticeSession) -> None:
    """Athletes share their practice anywhere; others only in a direct thread with the athlete."""
    require_practice_viewer(actor.user_id, session.user_id)
    if session.user_id not in (actor.user_id, thread.first_user_id, thread.second_user_id):
        raise ForbiddenError(
            "practice_private", f"athlete_id={session.user_id} is no party of thread_id={thread.id}"
        )
