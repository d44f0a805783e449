from uuid import UUID

from sqlalchemy import func, select

from tenring.extensions import db
from tenring.messaging.models import ContentReport

IS_OPEN_REPORT = ContentReport.resolution.is_(None)


def count_open_reports(club_id: UUID) -> int:
    statement = select(func.count()).where(ContentReport.club_id == club_id, IS_OPEN_REPORT)
    return db.session.scalars(statement).one()
