from typing import Any
from uuid import UUID

from flask_login import login_required
from werkzeug.datastructures import FileStorage

from tenring.clubs.models import PARTICIPANT_ROLES
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page, PageQuerySchema
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.training.groups.service import list_athlete_coaches
from tenring.training.models import PracticeFeedback, PracticeSession
from tenring.training.practice import schemas, service, target_files
from tenring.training.practice.permissions import require_coach_of, require_practice_viewer
from tenring.uploads.schemas import FileFormSchema
from tenring.users.current import current_user
from tenring.users.models import User

blueprint = ApiBlueprint("practice", __name__)


@blueprint.route("/users/<uuid:user_id>/practice-sessions")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.PracticeSessionPageSchema)
def list_practice_sessions(query: dict[str, Any], user_id: UUID) -> Page:
    """List an athlete's sessions with their shots, so that the app can open them offline."""
    require_practice_viewer(current_user.id, user_id)
    return service.list_sessions(user_id, **query)


@blueprint.route("/users/<uuid:user_id>/practice-trend")
@login_required
@blueprint.response(200, schemas.PracticeTrendSchema)
def get_practice_trend(user_id: UUID) -> dict[str, Any]:
    """Return an athlete's session totals, to which the app adds those that it has not sent yet."""
    require_practice_viewer(current_user.id, user_id)
    return {
        "athlete": get_entity(User, user_id),
        "coaches": list_athlete_coaches(user_id, viewer_id=current_user.id),
        "points": service.list_trend_points(user_id),
    }


@blueprint.route("/practice-sessions/<uuid:session_id>")
@login_required
@blueprint.response(200, schemas.PracticeDetailSchema)
def get_practice_session(session_id: UUID) -> dict[str, Any]:
    """Return a session and the coaches' feedback on it."""
    session = get_entity(PracticeSession, session_id)
    require_practice_viewer(current_user.id, session.user_id)
    return {
        "session": session,
        "lane_name": session.lane.name if session.lane else None,
        "feedback": service.list_feedback(session_id),
    }


@blueprint.route("/practice-sessions/<uuid:session_id>", methods=["PUT"])
@login_required
@blueprint.arguments(schemas.PracticeSessionSaveSchema)
@blueprint.response(200, schemas.PracticeSessionSchema)
def save_practice_session(values: dict[str, Any], session_id: UUID) -> PracticeSession:
    """Create or replace one of the caller's sessions. The latest `enteredAt` wins."""
    session = service.save_session(session_id, current_user.id, **values)
    commit_and_publish()
    return session


@blueprint.route("/practice-sessions/<uuid:session_id>", methods=["DELETE"])
@login_required
@blueprint.response(204)
def delete_practice_session(session_id: UUID) -> None:
    """Delete one of the caller's sessions."""
    service.delete_session(session_id, current_user.id)
    commit_and_publish()


@blueprint.route("/practice-sessions/<uuid:session_id>/feedback", methods=["POST"])
@login_required
@blueprint.arguments(schemas.PracticeFeedbackCreateSchema)
@blueprint.idempotent_response(schemas.PracticeFeedbackSchema)
def create_practice_feedback(
    values: dict[str, Any], session_id: UUID
) -> tuple[PracticeFeedback, int]:
    """Add a coach's written feedback to a session and notify the athlete."""
    session = get_entity(PracticeSession, session_id)
    coach = require_coach_of(current_user.id, session.user_id)
    if replayed_feedback := find_replayed_entity(
        PracticeFeedback, values["id"], PracticeFeedback.author_id, current_user.id
    ):
        return replayed_feedback, 200
    feedback = service.create_feedback(values["id"], session, coach, values["body"])
    commit_and_publish()
    return feedback, 201


@blueprint.route("/clubs/<uuid:club_id>/practice-lanes", tags=["lanes"])
@login_required
@blueprint.arguments(schemas.PracticeLaneQuerySchema, location="query")
@blueprint.response(200, schemas.PracticeLaneSchema(many=True))
def list_practice_lanes(query: dict[str, Any], club_id: UUID) -> list[dict[str, Any]]:
    """List the club's lanes with what the caller lacks for each on `date`, by default today."""
    member = require_membership(current_user.id, club_id, *PARTICIPANT_ROLES)
    return service.list_lane_eligibility(member, query["date"] or member.club.today)


@blueprint.route("/practice-imports", methods=["POST"], tags=["practice_imports"])
@login_required
@blueprint.arguments(FileFormSchema, location="files")
@blueprint.response(200, schemas.PracticeImportSchema)
def preview_practice_import(files: dict[str, FileStorage]) -> dict[str, Any]:
    """Read the shots of a TargetScan or Megalink export. The app saves them as a session."""
    return target_files.preview_import(current_user.id, files["file"].read())
