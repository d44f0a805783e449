from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import STAFF_ROLES, Group
from tenring.clubs.permissions import can_view_personal_data, find_membership, require_membership
from tenring.coaching import service
from tenring.coaching.schemas import AthleteOverviewSchema, RosterSchema
from tenring.core.blueprint import ApiBlueprint
from tenring.core.errors import ForbiddenError, NotFoundError
from tenring.core.queries import get_entity
from tenring.training.groups.permissions import require_group_manager
from tenring.users.current import current_user

# Writes with these tags change what a coach sees.
SOURCE_TAGS = ["groups", "attendance", "drills"]

blueprint = ApiBlueprint("coaching", __name__)
blueprints = [blueprint]


@blueprint.route("/groups/<uuid:group_id>/roster", tags=SOURCE_TAGS)
@login_required
@blueprint.response(200, RosterSchema)
def get_roster(group_id: UUID) -> dict[str, Any]:
    """Return a group's athletes, their attendance and who needs attention."""
    group = get_entity(Group, group_id)
    require_group_manager(current_user.id, group)
    return service.get_roster(group)


@blueprint.route("/clubs/<uuid:club_id>/athletes/<uuid:user_id>/overview", tags=SOURCE_TAGS)
@login_required
@blueprint.response(200, AthleteOverviewSchema)
def get_athlete_overview(club_id: UUID, user_id: UUID) -> dict[str, Any]:
    """Return an athlete's progress to their coach or an organizer. Practice is aggregated."""
    viewer = require_membership(current_user.id, club_id, *STAFF_ROLES)
    athlete_membership = find_membership(user_id, club_id)
    if athlete_membership is None:
        raise NotFoundError("not_found", f"user_id={user_id} is not in club_id={club_id}")
    if not can_view_personal_data(viewer, user_id):
        raise ForbiddenError(
            "not_coach_of_athlete", f"user_id={viewer.user_id} does not coach athlete_id={user_id}"
        )
    return service.get_athlete_overview(viewer, athlete_membership.user)
