from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.tournaments.permissions import require_organizer, require_viewer
from tenring.tournaments.routes.tags import RESERVATION_TAGS, TOURNAMENT_TAGS
from tenring.tournaments.schedule import service
from tenring.tournaments.schedule.generation import ScheduleRequest, generate_schedule
from tenring.tournaments.schedule.views import ScheduleView, build_schedule_view
from tenring.tournaments.schemas.schedule import (
    ScheduleMoveSchema,
    ScheduleRequestSchema,
    TournamentScheduleSchema,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint(
    "tournament_schedule", __name__, url_prefix="/tournaments/<uuid:tournament_id>/schedule"
)


@blueprint.route("", tags=TOURNAMENT_TAGS)
@login_required
@blueprint.response(200, TournamentScheduleSchema)
def get_tournament_schedule(tournament_id: UUID) -> ScheduleView:
    """Get the relays with their lanes, and the confirmed entries without a lane."""
    return build_schedule_view(require_viewer(current_user.id, tournament_id))


@blueprint.route("", methods=["POST"], tags=RESERVATION_TAGS)
@login_required
@blueprint.arguments(ScheduleRequestSchema)
@blueprint.response(204)
def generate_tournament_schedule(values: dict[str, Any], tournament_id: UUID) -> None:
    """Replace the schedule with a draft, or with `keepExisting` add relays for late entries."""
    require_organizer(current_user.id, tournament_id)
    generate_schedule(tournament_id, ScheduleRequest(**values), current_user.id)
    commit_and_publish()


@blueprint.route("", methods=["DELETE"], tags=RESERVATION_TAGS)
@login_required
@blueprint.response(204)
def clear_tournament_schedule(tournament_id: UUID) -> None:
    """Delete the relays and release their lanes."""
    require_organizer(current_user.id, tournament_id)
    service.clear_schedule(tournament_id)
    commit_and_publish()


@blueprint.route("/moves", methods=["POST"], tags=TOURNAMENT_TAGS)
@login_required
@blueprint.arguments(ScheduleMoveSchema, as_kwargs=True)
@blueprint.response(204)
def move_scheduled_athlete(tournament_id: UUID, registration_id: UUID, assignment_id: UUID) -> None:
    """Move an athlete to a vacant lane, or swap them with the athlete on an occupied one."""
    require_organizer(current_user.id, tournament_id)
    service.move_athlete(tournament_id, registration_id, assignment_id)
    commit_and_publish()


@blueprint.route("/publish", methods=["POST"], tags=TOURNAMENT_TAGS)
@login_required
@blueprint.response(204)
def publish_tournament_schedule(tournament_id: UUID) -> None:
    """Show the schedule to everyone and notify the athletes."""
    require_organizer(current_user.id, tournament_id)
    service.publish_schedule(tournament_id)
    commit_and_publish()
