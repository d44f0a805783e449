from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.clubs.models import Club, Group
from tenring.core.models import Base, Entity
from tenring.tournaments.models import Tournament
from tenring.training.models import PracticeSession
from tenring.users.models import User


class ThreadKind(StrEnum):
    DIRECT = "direct"
    GROUP = "group"
    CLUB = "club"
    TOURNAMENT = "tournament"


class MessageKind(StrEnum):
    TEXT = "text"
    INVITE = "invite"
    PRACTICE = "practice"


class InviteAnswer(StrEnum):
    ACCEPTED = "accepted"
    DECLINED = "declined"


class ReportReason(StrEnum):
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    SPAM = "spam"
    PROHIBITED_ITEM = "prohibited_item"
    OTHER = "other"


class ReportResolution(StrEnum):
    DISMISSED = "dismissed"
    REMOVED = "removed"


class Thread(Entity):
    """A conversation. Its participants are never stored; `participants.py` queries them."""

    __tablename__ = "threads"
    __table_args__ = (
        CheckConstraint("first_user_id < second_user_id", name="parties_ordered"),
        CheckConstraint(
            "(kind = 'direct') = (first_user_id IS NOT NULL AND second_user_id IS NOT NULL)"
            " AND (kind = 'group') = (group_id IS NOT NULL)"
            " AND (kind = 'tournament') = (tournament_id IS NOT NULL)",
            name="subject_matches_kind",
        ),
        UniqueConstraint("club_id", "first_user_id", "second_user_id"),
        Index("uq_threads_club", "club_id", unique=True, postgresql_where=text("kind = 'club'")),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    kind: Mapped[ThreadKind]
    # The two parties of a direct thread.
    first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    second_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), unique=True
    )
    tournament_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tournaments.id", ondelete="CASCADE"), unique=True
    )
    # The `sequence` of the newest message, or 0.
    last_sequence: Mapped[int] = mapped_column(default=0)

    club: Mapped[Club] = relationship()
    first_user: Mapped[User | None] = relationship(foreign_keys=first_user_id)
    second_user: Mapped[User | None] = relationship(foreign_keys=second_user_id)
    group: Mapped[Group | None] = relationship()
    tournament: Mapped[Tournament | None] = relationship()

    @property
    def parties(self) -> list[User]:
        return [user for user in (self.first_user, self.second_user) if user]

    @property
    def is_announcement(self) -> bool:
        return self.kind in (ThreadKind.CLUB, ThreadKind.TOURNAMENT)

    @property
    def name(self) -> str | None:
        """The name of the group, tournament or club; a direct thread has none."""
        if self.kind is ThreadKind.DIRECT:
            return None
        subject: Group | Tournament | Club = self.group or self.tournament or self.club
        return subject.name


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        Index(None, "sender_id", "created_at"),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    # Counts from 1 within the thread. It is assigned under the thread's lock, in commit order.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[MessageKind] = mapped_column(default=MessageKind.TEXT)
    body: Mapped[str]
    tournament_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tournaments.id", ondelete="SET NULL"), index=True
    )
    practice_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("practice_sessions.id", ondelete="SET NULL"), index=True
    )
    # A deleted message keeps its row without content.
    is_deleted: Mapped[bool] = mapped_column(default=False)

    thread: Mapped[Thread] = relationship()
    sender: Mapped[User] = relationship()
    practice_session: Mapped[PracticeSession | None] = relationship()


class ThreadState(Base):
    """One user's read position and mute setting. It grants no access to the thread."""

    __tablename__ = "thread_states"

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    read_sequence: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)


class InviteResponse(Base):
    __tablename__ = "invite_responses"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    # The invited athlete, also when their guardian answered.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    answer: Mapped[InviteAnswer]


class UserBlock(Base):
    """Applies in every club that the two people share."""

    __tablename__ = "user_blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class ContentReport(Entity):
    """A complaint about a message or a listing, for the club's organizers."""

    __tablename__ = "content_reports"
    __table_args__ = (Index(None, "club_id", "resolution", "created_at"),)

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"), index=True)
    reason: Mapped[ReportReason]
    note: Mapped[str]
    # A copy, so that the author cannot remove the evidence by editing or deleting the original.
    content: Mapped[str]
    resolution: Mapped[ReportResolution | None]
    resolver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolved_at: Mapped[datetime | None]

    reporter: Mapped[User] = relationship(foreign_keys=reporter_id)
    author: Mapped[User] = relationship(foreign_keys=author_id)
    resolver: Mapped[User | None] = relationship(foreign_keys=resolver_id)
