from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.core.models import Entity
from tenring.results.scores.models import ScoreState
from tenring.users.models import User

FINAL_SLOT = 1
BRONZE_SLOT = 2


class Match(Entity):
    """A node of a bracket. Rounds and slots start at 1; the bronze match is in the last round."""

    __tablename__ = "matches"
    __table_args__ = (
        UniqueConstraint("tournament_id", "bracket_index", "round", "slot"),
        CheckConstraint("winner_id IN (athlete_a_id, athlete_b_id)", name="winner_is_athlete"),
    )

    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"))
    # A tournament has one overall bracket, whose `division` is null, or one per division.
    bracket_index: Mapped[int]
    division: Mapped[str | None]
    round: Mapped[int]
    round_count: Mapped[int]
    slot: Mapped[int]
    # Only a first-round match can be a bye. Any other missing athlete is not yet decided.
    is_bye: Mapped[bool] = mapped_column(default=False)
    seed_a: Mapped[int | None]
    seed_b: Mapped[int | None]
    athlete_a_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    athlete_b_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    winner_id: Mapped[UUID | None]
    scheduled_at: Mapped[datetime | None]
    lane_a_id: Mapped[UUID | None] = mapped_column(ForeignKey("lanes.id", ondelete="SET NULL"))
    lane_b_id: Mapped[UUID | None] = mapped_column(ForeignKey("lanes.id", ondelete="SET NULL"))

    @property
    def is_bronze(self) -> bool:
        return self.round == self.round_count and self.slot == BRONZE_SLOT

    @property
    def loser_id(self) -> UUID | None:
        if self.winner_id is None:
            return None
        return self.athlete_b_id if self.winner_id == self.athlete_a_id else self.athlete_a_id


class MatchResult(Entity):
    """Every result that was entered for a match. Only `state` changes after the insert."""

    __tablename__ = "match_results"
    __table_args__ = (
        Index(
            "uq_match_results_current_result",
            "match_id",
            unique=True,
            postgresql_where=text("state = 'current'"),
        ),
    )

    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"), index=True)
    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"), index=True)
    athlete_a_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    athlete_b_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    winner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Both are null for a walkover.
    score_a_tenths: Mapped[int | None]
    score_b_tenths: Mapped[int | None]
    state: Mapped[ScoreState] = mapped_column(default=ScoreState.CURRENT)
    entered_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    entered_at: Mapped[datetime]

    winner: Mapped[User] = relationship(foreign_keys=winner_id)
    entered_by: Mapped[User] = relationship(foreign_keys=entered_by_id)
