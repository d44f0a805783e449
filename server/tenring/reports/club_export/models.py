from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.clubs.models import Club
from tenring.core.i18n import Locale
from tenring.core.models import Entity

# The file holds personal data that account deletion cannot reach, so it is kept briefly.
EXPORT_RETENTION = timedelta(hours=24)


class ClubExportStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"


class ClubExport(Entity):
    __tablename__ = "club_exports"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    locale: Mapped[Locale]
    status: Mapped[ClubExportStatus] = mapped_column(default=ClubExportStatus.QUEUED)
    # From 0 to 1.
    progress: Mapped[float] = mapped_column(default=0.0)
    updated_at: Mapped[datetime] = mapped_column(
        default=lambda: datetime.now(UTC), onupdate=lambda: datetime.now(UTC)
    )

    club: Mapped[Club] = relationship()

    @property
    def expires_at(self) -> datetime:
        return self.created_at + EXPORT_RETENTION
