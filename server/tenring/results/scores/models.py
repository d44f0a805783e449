from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.core.models import Entity
from tenring.users.models import User


class ScoreState(StrEnum):
    CURRENT = "current"
    # It counted until a later entry arrived.
    REPLACED = "replaced"
    # It arrived after a later entry and never counted.
    SUPERSEDED = "superseded"
    # It arrived after the tournament was finished and never counted.
    LATE = "late"


class ScoreSource(StrEnum):
    KEYPAD = "keypad"
    IMPORT = "import"
    RESTORE = "restore"


class ScoreEntry(Entity):
    """Every value that was entered for a series. Only `state` changes after the insert."""

    __tablename__ = "score_entries"
    __table_args__ = (
        CheckConstraint("series >= 1", name="series_positive"),
        CheckConstraint("score_tenths BETWEEN 0 AND 1090", name="score_in_range"),
        CheckConstraint("inner_tens BETWEEN 0 AND 10", name="inner_tens_in_range"),
        Index(
            "uq_score_entries_current_score",
            "tournament_id",
            "user_id",
            "series",
            unique=True,
            postgresql_where=text("state = 'current'"),
        ),
        Index(None, "tournament_id", "created_at", "id"),
    )

    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    series: Mapped[int]
    score_tenths: Mapped[int]
    inner_tens: Mapped[int | None]
    state: Mapped[ScoreState] = mapped_column(default=ScoreState.CURRENT)
    source: Mapped[ScoreSource] = mapped_column(default=ScoreSource.KEYPAD)
    entered_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    entered_at: Mapped[datetime]

    user: Mapped[User] = relationship(foreign_keys=user_id)
    entered_by: Mapped[User] = relationship(foreign_keys=entered_by_id)


class Penalty(Entity):
    """A deduction from one series. It outlives corrections of that series' score."""

    __tablename__ = "penalties"
    __table_args__ = (
        CheckConstraint("deduction_tenths > 0", name="deduction_positive"),
        Index(None, "tournament_id", "user_id", "series"),
    )

    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    series: Mapped[int]
    deduction_tenths: Mapped[int]
    reason: Mapped[str]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
