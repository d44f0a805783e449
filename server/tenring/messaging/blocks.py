"""A block closes direct threads both ways, and hides group messages from the blocker."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from tenring.clubs.models import Membership
from tenring.core.errors import NotFoundError
from tenring.extensions import db
from tenring.messaging.models import Message, Thread, ThreadKind, UserBlock
from tenring.users.models import User


def list_blocked_people(blocker_id: UUID) -> list[User]:
    statement = select(User).where(User.id.in_(select_blocked_ids(blocker_id)))
    return list(db.session.scalars(statement.order_by(User.name)))


def block_person(blocker_id: UUID, blocked_id: UUID) -> None:
    own_club_ids = select(Membership.club_id).where(Membership.user_id == blocker_id)
    shared_memberships = select(Membership.id).where(
        Membership.user_id == blocked_id, Membership.club_id.in_(own_club_ids)
    )
    if blocked_id == blocker_id or db.session.scalar(shared_memberships) is None:
        raise NotFoundError(
            "not_found", f"user_id={blocked_id} is no other member of a club of {blocker_id}"
        )
    statement = insert(UserBlock).values(blocker_id=blocker_id, blocked_id=blocked_id)
    db.session.execute(statement.on_conflict_do_nothing())


def unblock_person(blocker_id: UUID, blocked_id: UUID) -> None:
    db.session.execute(delete(UserBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


def has_block_between(user_id: UUID, other_ids: Collection[UUID]) -> bool:
    is_outgoing = (UserBlock.blocker_id == user_id) & UserBlock.blocked_id.in_(other_ids)
    is_incoming = (UserBlock.blocked_id == user_id) & UserBlock.blocker_id.in_(other_ids)
    return bool(db.session.scalar(select(exists().where(is_outgoing | is_incoming))))


def select_blocked_ids(blocker_id: UUID) -> Select[UUID]:
    return select(UserBlock.blocked_id).where(UserBlock.blocker_id == blocker_id)


def list_blocker_ids(blocked_id: UUID) -> set[UUID]:
    statement = select(UserBlock.blocker_id).where(UserBlock.blocked_id == blocked_id)
    return set(db.session.scalars(statement))


def build_visible_message_filter(viewer_id: UUID) -> ColumnElement[bool]:
    """Return a condition on `Message` and its `Thread`."""
    is_unblocked = Message.sender_id.not_in(select_blocked_ids(viewer_id))
    return (Thread.kind != ThreadKind.GROUP) | is_unblocked
