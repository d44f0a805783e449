import logging
from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from tenring.clubs.guardians import include_guardian_ids
from tenring.clubs.models import Membership
from tenring.core.clock import clamp_to_now
from tenring.core.errors import InvalidInputError, NotFoundError
from tenring.core.pagination import Page, fetch_page
from tenring.core.queries import assign_values, find_replayed_entity
from tenring.disciplines.catalog import DISCIPLINES, SHOTS_PER_SERIES
from tenring.eligibility.gate import Activity, list_ineligibility_reasons
from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.lanes.service import list_lanes
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.training.models import PracticeFeedback, PracticeSession, PracticeStatus, Series
from tenring.training.practice.validation import validate_practice_series
from tenring.training.statistics import IS_COMPARABLE_SESSION

logger = logging.getLogger(__name__)

SESSION_ORDER = (PracticeSession.date, PracticeSession.created_at, PracticeSession.id)


def list_sessions(user_id: UUID, *, cursor: str | None, limit: int) -> Page:
    """List ongoing sessions first, then the others from the newest date."""
    return fetch_page(
        select(PracticeSession).where(PracticeSession.user_id == user_id),
        [PracticeSession.status == PracticeStatus.ONGOING, *SESSION_ORDER],
        cursor=cursor,
        limit=limit,
        descending=True,
    )


def list_trend_points(user_id: UUID) -> Sequence[Row[*tuple[Any, ...]]]:
    return db.session.execute(
        select(
            PracticeSession.id,
            PracticeSession.discipline,
            PracticeSession.date,
            PracticeSession.total_tenths,
            PracticeSession.shot_count,
        )
        .where(PracticeSession.user_id == user_id, IS_COMPARABLE_SESSION)
        .order_by(*SESSION_ORDER)
    ).all()


def list_lane_eligibility(member: Membership, day: date) -> list[dict[str, Any]]:
    lanes = list_lanes(member.club_id)
    activities = [Activity(member.user_id, day, lane) for lane in lanes]
    reasons_per_lane = list_ineligibility_reasons(member.club_id, activities)
    return [
        {"lane": lane, "ineligibility_reasons": reasons}
        for lane, reasons in zip(lanes, reasons_per_lane, strict=True)
    ]


def save_session(
    session_id: UUID,
    user_id: UUID,
    *,
    entered_at: datetime,
    utc_offset_minutes: int,
    lane_id: UUID | None,
    **content: Any,
) -> PracticeSession:
    """Create or replace the session, unless the stored version has a later `entered_at`."""
    session = find_replayed_entity(PracticeSession, session_id, PracticeSession.user_id, user_id)
    _validate_scores(content)
    # A date that was valid where the session was recorded stays valid after travelling west.
    if session is None or session.date != content["date"]:
        _validate_date(content["date"], utc_offset_minutes)

    entered_at = clamp_to_now(entered_at)
    if session and entered_at < session.entered_at:
        _log_discarded_series(session_id, "superseded", content["series"], entered_at)
        return session
    # An ongoing session is replaced by every shot.
    if session and session.status is PracticeStatus.FINISHED:
        _log_discarded_series(session_id, "replaced", session.series, session.entered_at)

    session = session or PracticeSession(id=session_id, user_id=user_id)
    if lane_id != session.lane_id:
        session.lane_id = _find_club_lane_id(user_id, lane_id)
    assign_values(session, content)
    session.entered_at = entered_at
    session.total_tenths = sum(series["score_tenths"] for series in session.series)
    session.shot_count = sum(len(series["shots"]) or SHOTS_PER_SERIES for series in session.series)
    db.session.add(session)
    return session


def delete_session(session_id: UUID, user_id: UUID) -> None:
    """An unknown `session_id` succeeds: a replay, or a session that never left the phone."""
    session = db.session.get(PracticeSession, session_id)
    if session is None:
        return
    if session.user_id != user_id:
        raise NotFoundError("not_found", f"user_id={user_id} has no session_id={session_id}")
    db.session.delete(session)


def list_feedback(session_id: UUID) -> Sequence[PracticeFeedback]:
    return db.session.scalars(
        select(PracticeFeedback)
        .where(PracticeFeedback.session_id == session_id)
        .order_by(PracticeFeedback.created_at)
    ).all()


def create_feedback(
    feedback_id: UUID, session: PracticeSession, coach: Membership, body: str
) -> PracticeFeedback:
    feedback = PracticeFeedback(id=feedback_id, session_id=session.id, author=coach.user, body=body)
    db.session.add(feedback)
    send_notification(
        include_guardian_ids(coach.club_id, [session.user_id]),
        "training.feedback",
        category=NotificationCategory.TRAINING,
        link=f"practice-sessions/{session.id}",
        club_id=coach.club_id,
        coach=coach.user.name,
        athlete=session.user.name,
    )
    return feedback


def _validate_scores(content: dict[str, Any]) -> None:
    entered_count = len(content["series"])
    min_count = 1 if content["status"] is PracticeStatus.FINISHED else 0
    if not min_count <= entered_count <= content["series_count"]:
        raise InvalidInputError(
            "invalid_practice_scores",
            f"series length={entered_count} must be {min_count} to {content['series_count']}",
        )
    for series in content["series"]:
        validate_practice_series(DISCIPLINES[content["discipline"]], series)


def _validate_date(session_date: date, utc_offset_minutes: int) -> None:
    device_today = (datetime.now(UTC) + timedelta(minutes=utc_offset_minutes)).date()
    if session_date > device_today:
        raise InvalidInputError(
            "future_practice_date",
            f"date={session_date} is after the device's date={device_today}",
            {"field": "date"},
        )


def _find_club_lane_id(user_id: UUID, lane_id: UUID | None) -> UUID | None:
    """An unknown lane is dropped rather than refused, so that it never costs recorded scores."""
    return db.session.scalar(
        select(Lane.id)
        .join(Membership, Membership.club_id == Lane.club_id)
        .where(Lane.id == lane_id, Membership.user_id == user_id)
    )


def _log_discarded_series(
    session_id: UUID, reason: str, discarded_series: list[Series], entered_at: datetime
) -> None:
    series_tenths = [series["score_tenths"] for series in discarded_series]
    logger.info(
        "session_id=%s %s series_tenths=%s with entered_at=%s",
        session_id,
        reason,
        series_tenths,
        entered_at,
    )
