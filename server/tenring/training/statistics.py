"""SQL expressions that define practice averages and attendance rates."""

from sqlalchemy import Float, and_, cast, func

from tenring.disciplines.catalog import SHOTS_PER_SERIES
from tenring.training.models import (
    AttendanceRecord,
    AttendanceStatus,
    PracticeSession,
    PracticeStatus,
)

# A few good shots must not set a personal best, so a session needs one series' worth of them.
IS_COMPARABLE_SESSION = and_(
    PracticeSession.status == PracticeStatus.FINISHED,
    PracticeSession.shot_count >= SHOTS_PER_SERIES,
)

# Tenths per series of one session, and of a group of sessions weighted by their shots.
SESSION_AVERAGE_TENTHS = (
    cast(PracticeSession.total_tenths, Float) * SHOTS_PER_SERIES / PracticeSession.shot_count
)
OVERALL_AVERAGE_TENTHS = (
    cast(func.sum(PracticeSession.total_tenths), Float)
    * SHOTS_PER_SERIES
    / func.sum(PracticeSession.shot_count)
)

# The aggregate from 0 to 1. Excused absences do not count; with no other record it is null.
ATTENDANCE_RATE = cast(
    func.count().filter(AttendanceRecord.status == AttendanceStatus.PRESENT), Float
) / func.nullif(func.count().filter(AttendanceRecord.status != AttendanceStatus.EXCUSED), 0)
