import datetime as dt
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from tenring.core.models import Base, Entity
from tenring.disciplines.catalog import DisciplineKey
from tenring.lanes.models import Lane
from tenring.uploads.models import Upload
from tenring.users.models import User


class PracticeStatus(StrEnum):
    ONGOING = "ongoing"
    FINISHED = "finished"


class AttendanceStatus(StrEnum):
    PRESENT = "present"
    ABSENT = "absent"
    EXCUSED = "excused"


class Shot(TypedDict):
    score_tenths: int
    is_inner_ten: bool
    # Millimetres right of and above the centre; null for a shot entered by value.
    x: float | None
    y: float | None


class Series(TypedDict):
    score_tenths: int
    inner_tens: int
    # Empty for a full series that was entered as a total.
    shots: list[Shot]


class PracticeSession(Entity):
    """Belongs to the athlete, not to a club."""

    __tablename__ = "practice_sessions"
    __table_args__ = (
        Index(
            None,
            "user_id",
            "date",
            "created_at",
            "id",
            postgresql_include=["discipline", "status", "total_tenths", "shot_count"],
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    lane_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("lanes.id", ondelete="SET NULL"), index=True
    )
    discipline: Mapped[DisciplineKey]
    date: Mapped[dt.date]
    status: Mapped[PracticeStatus]
    series_count: Mapped[int]
    series: Mapped[list[Series]] = mapped_column(JSONB)
    notes: Mapped[str] = mapped_column(default="")
    entered_at: Mapped[dt.datetime] = mapped_column(default=lambda: dt.datetime.now(dt.UTC))
    # Sums over `series`, so that trends and reports never read the shots.
    total_tenths: Mapped[int]
    shot_count: Mapped[int]

    user: Mapped[User] = relationship()
    lane: Mapped[Lane | None] = relationship()


class PracticeFeedback(Entity):
    __tablename__ = "practice_feedback"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("practice_sessions.id", ondelete="CASCADE"), index=True
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    body: Mapped[str]

    author: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class AttendanceRecord(Base):
    __tablename__ = "attendance_records"
    __table_args__ = (Index(None, "user_id", "date"),)

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    status: Mapped[AttendanceStatus]
    entered_at: Mapped[dt.datetime] = mapped_column(default=lambda: dt.datetime.now(dt.UTC))


class DrillImage(Base):
    __tablename__ = "drill_images"

    drill_id: Mapped[UUID] = mapped_column(
        ForeignKey("drills.id", ondelete="CASCADE"), primary_key=True
    )
    upload_id: Mapped[UUID] = mapped_column(
        ForeignKey("uploads.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position: Mapped[int]

    upload: Mapped[Upload] = relationship(lazy="joined", innerjoin=True)


class Drill(Entity):
    __tablename__ = "drills"
    __table_args__ = (Index(None, "club_id", "created_at", "id"),)

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    title: Mapped[str]
    body_html: Mapped[str]
    video_url: Mapped[str | None]
    # Loaded only by the queries of `drills.service`.
    assigned_count: Mapped[int] = query_expression()
    done_count: Mapped[int] = query_expression()

    author: Mapped[User] = relationship()
    images: Mapped[list[DrillImage]] = relationship(
        order_by=DrillImage.position, cascade="all, delete-orphan"
    )

    @property
    def uploads(self) -> list[Upload]:
        return [image.upload for image in self.images]


class DrillAssignment(Entity):
    __tablename__ = "drill_assignments"
    __table_args__ = (UniqueConstraint("drill_id", "user_id"),)

    drill_id: Mapped[UUID] = mapped_column(ForeignKey("drills.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    due_on: Mapped[dt.date | None]
    done_at: Mapped[dt.datetime | None]

    drill: Mapped[Drill] = relationship()
    user: Mapped[User] = relationship(foreign_keys=user_id)
    coach: Mapped[User] = relationship(foreign_keys=coach_id)
