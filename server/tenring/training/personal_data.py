from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import Text, cast, delete, select

from tenring.clubs.models import Group
from tenring.extensions import db
from tenring.training.drills.schemas import DrillAssignmentSchema, DrillSchema
from tenring.training.models import (
    AttendanceRecord,
    Drill,
    DrillAssignment,
    PracticeFeedback,
    PracticeSession,
)
from tenring.training.practice.schemas import PracticeSessionSchema

DELETION_POLICIES = {
    "practice_sessions": "Deleted, with the feedback on them.",
    "practice_feedback": "Feedback that the person wrote is deleted.",
    "attendance_records": "Deleted.",
    "drills": "Kept for the club, with the author anonymized.",
    "drill_assignments": "Deleted; those that the person gave to others stay, anonymized.",
}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    feedback = db.session.scalars(
        select(PracticeFeedback)
        .join(PracticeSession)
        .where((PracticeFeedback.author_id == user_id) | (PracticeSession.user_id == user_id))
    )
    attendance = db.session.execute(
        select(Group.name, AttendanceRecord.date, AttendanceRecord.status)
        .join(AttendanceRecord)
        .where(AttendanceRecord.user_id == user_id)
        .order_by(AttendanceRecord.date)
    )
    drills = db.session.scalars(select(Drill).filter_by(author_id=user_id))
    assignments = db.session.scalars(select(DrillAssignment).filter_by(user_id=user_id))
    return {
        "practiceSessions": _encode_sessions(user_id),
        "practiceFeedback": [
            {"sessionId": str(entry.session_id), "author": entry.author.name, "body": entry.body}
            for entry in feedback
        ],
        "attendance": [
            {"group": group_name, "date": day.isoformat(), "status": status}
            for group_name, day, status in attendance
        ],
        "drills": DrillSchema(many=True, only=("title", "body_html", "video_url")).dump(drills),
        "drillAssignments": DrillAssignmentSchema(
            many=True, only=("title", "due_on", "done_at")
        ).dump(assignments),
    }


def _encode_sessions(user_id: UUID) -> list[orjson.Fragment]:
    """Decode and encode one session at a time: years of shots would take 40 MB as objects."""
    schema = PracticeSessionSchema()
    columns = [PracticeSession.__table__.c[name] for name in schema.fields if name != "series"]
    rows = db.session.execute(
        select(*columns, cast(PracticeSession.series, Text))
        .where(PracticeSession.user_id == user_id)
        .order_by(PracticeSession.date)
    )
    sessions = (row._asdict() | {"series": orjson.loads(row.series)} for row in rows)
    return [orjson.Fragment(orjson.dumps(schema.dump(session))) for session in sessions]


def delete_personal_data(user_id: UUID) -> None:
    db.session.execute(delete(PracticeFeedback).filter_by(author_id=user_id))
    db.session.execute(delete(PracticeSession).filter_by(user_id=user_id))
    db.session.execute(delete(AttendanceRecord).filter_by(user_id=user_id))
    db.session.execute(delete(DrillAssignment).filter_by(user_id=user_id))
