"""Threads as one participant sees them."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ScalarSelect, Select, and_, func, select
from sqlalchemy.orm import joinedload

from tenring.clubs.models import Membership
from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db
from tenring.messaging.blocks import build_visible_message_filter
from tenring.messaging.models import Message, Thread, ThreadState, UserBlock
from tenring.messaging.participants import (
    build_thread_filter,
    find_supervised_minor,
    list_participant_ids,
)
from tenring.messaging.permissions import WriteRestriction, find_write_restriction
from tenring.users.models import User

# Badges show "99+", so only this many of a thread's newest messages are examined.
MAX_UNREAD_COUNT = 100


@dataclass(frozen=True)
class ThreadView:
    thread: Thread
    viewer: User
    is_muted: bool

    @property
    def child(self) -> User | None:
        """The party whose guardian the viewer is."""
        return None if self.viewer in self.thread.parties else find_supervised_minor(self.thread)

    @property
    def counterpart(self) -> User | None:
        own_party = self.child or self.viewer
        return next((party for party in self.thread.parties if party != own_party), None)


@dataclass(frozen=True)
class ThreadSummary(ThreadView):
    # None when its sender is blocked.
    last_message: Message | None
    unread_count: int


@dataclass(frozen=True)
class ThreadDetail(ThreadView):
    participant_count: int
    # Empty for announcements, whose audience can be thousands.
    participants: list[User]
    write_restriction: WriteRestriction | None

    @property
    def guardians(self) -> list[User]:
        """The participants of a direct thread besides its two parties."""
        parties = self.thread.parties
        return [user for user in self.participants if parties and user not in parties]

    @property
    def is_counterpart_blocked(self) -> bool:
        counterpart = self.counterpart
        return bool(counterpart and db.session.get(UserBlock, (self.viewer.id, counterpart.id)))


def get_thread_detail(actor: Membership, thread: Thread) -> ThreadDetail:
    participant_ids = list_participant_ids(thread)
    participants = select(User).where(User.id.in_(participant_ids)).order_by(User.name)
    state = db.session.get(ThreadState, (thread.id, actor.user_id))
    return ThreadDetail(
        thread=thread,
        viewer=actor.user,
        is_muted=bool(state and state.is_muted),
        participant_count=len(participant_ids),
        participants=[] if thread.is_announcement else list(db.session.scalars(participants)),
        write_restriction=find_write_restriction(actor, thread, participant_ids),
    )


def fetch_thread_page(actor: Membership, cursor: str | None, limit: int) -> Page:
    """Return the member's threads that have messages, most recently active first."""
    statement = (
        _select_from_threads(
            actor,
            Thread,
            Message,
            build_visible_message_filter(actor.user_id).label("is_visible"),
            ThreadState.is_muted,
            _build_unread_count(actor).label("unread_count"),
        )
        .join(
            Message, and_(Message.thread_id == Thread.id, Message.sequence == Thread.last_sequence)
        )
        .options(
            joinedload(Thread.first_user),
            joinedload(Thread.second_user),
            joinedload(Thread.group),
            joinedload(Thread.tournament),
            joinedload(Message.sender),
        )
    )
    sort_columns = [Message.created_at, Thread.id]
    page = fetch_page(statement, sort_columns, cursor=cursor, limit=limit, descending=True)
    summaries = [
        ThreadSummary(
            thread=row.Thread,
            viewer=actor.user,
            is_muted=bool(row.is_muted),
            last_message=row.Message if row.is_visible else None,
            unread_count=row.unread_count,
        )
        for row in page.items
    ]
    return Page(summaries, page.next_cursor)


def count_unread_messages(actor: Membership) -> int:
    """Count the unread messages of the member's threads that are not muted."""
    statement = _select_from_threads(actor, _build_unread_count(actor))
    return sum(db.session.scalars(statement.where(ThreadState.is_muted.is_not(True))))


def _select_from_threads(actor: Membership, *columns: Any) -> Select[*tuple[Any, ...]]:
    is_own_state = and_(ThreadState.thread_id == Thread.id, ThreadState.user_id == actor.user_id)
    return (
        select(*columns)
        .select_from(Thread)
        .outerjoin(ThreadState, is_own_state)
        .where(build_thread_filter(actor))
    )


def _build_unread_count(actor: Membership) -> ScalarSelect[int]:
    """Messages from before the member joined the club do not count."""
    first_sequence = func.greatest(
        ThreadState.read_sequence, Thread.last_sequence - MAX_UNREAD_COUNT
    )
    return (
        select(func.count(Message.id))
        .where(
            Message.thread_id == Thread.id,
            Message.sequence.between(first_sequence + 1, Thread.last_sequence),
            Message.created_at >= actor.club.get_day_start(actor.member_since),
            ~Message.is_deleted,
            build_visible_message_filter(actor.user_id),
        )
        .correlate(Thread, ThreadState)
        .scalar_subquery()
    )
