from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.clubs.models import Club
from tenring.core.models import Entity
from tenring.disciplines.catalog import DisciplineKey


class Lane(Entity):
    """A lane serves every discipline with the distance of `discipline`."""

    __tablename__ = "lanes"
    __table_args__ = (CheckConstraint("fee_cents >= 0", name="fee_not_negative"),)

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    name: Mapped[str]
    discipline: Mapped[DisciplineKey]
    # The fee of one 30-minute slot.
    fee_cents: Mapped[int] = mapped_column(default=0)
    archived_at: Mapped[datetime | None]

    club: Mapped[Club] = relationship()
