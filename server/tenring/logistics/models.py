from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.core.models import Base, Entity
from tenring.tournaments.models import Tournament
from tenring.uploads.models import Upload
from tenring.users.models import User


class LogisticsCategory(StrEnum):
    PERMIT = "permit"
    VENUE = "venue"
    EQUIPMENT = "equipment"
    SECURITY = "security"


class LogisticsStatus(StrEnum):
    TODO = "todo"
    DOING = "doing"
    DONE = "done"


class LogisticsItem(Entity):
    __tablename__ = "logistics_items"

    tournament_id: Mapped[UUID] = mapped_column(
        ForeignKey("tournaments.id", ondelete="CASCADE"), index=True
    )
    category: Mapped[LogisticsCategory]
    title: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    due_on: Mapped[date | None]
    status: Mapped[LogisticsStatus] = mapped_column(default=LogisticsStatus.TODO)

    tournament: Mapped[Tournament] = relationship()
    owner: Mapped[User | None] = relationship()
    attachments: Mapped[list[Upload]] = relationship(
        secondary="logistics_attachments", order_by=Upload.created_at
    )

    @property
    def is_overdue(self) -> bool:
        is_past_due = self.due_on is not None and self.due_on < self.tournament.club.today
        return is_past_due and self.status is not LogisticsStatus.DONE


class LogisticsAttachment(Base):
    __tablename__ = "logistics_attachments"

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("logistics_items.id", ondelete="CASCADE"), primary_key=True
    )
    upload_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"), primary_key=True, index=True)
