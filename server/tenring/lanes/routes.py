from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import assign_values, get_entity
from tenring.lanes import service
from tenring.lanes.models import Lane
from tenring.lanes.schemas import LaneCreateSchema, LaneSchema, LaneUpdateSchema
from tenring.users.current import current_user

blueprint = ApiBlueprint("lanes", __name__)
blueprints = [blueprint]


@blueprint.route("/clubs/<uuid:club_id>/lanes")
@login_required
@blueprint.response(200, LaneSchema(many=True))
def list_lanes(club_id: UUID) -> list[Lane]:
    """List the club's lanes."""
    require_membership(current_user.id, club_id)
    return service.list_lanes(club_id)


@blueprint.route("/lanes", methods=["POST"])
@login_required
@blueprint.arguments(LaneCreateSchema)
@blueprint.response(201, LaneSchema)
def create_lane(values: dict[str, Any]) -> Lane:
    """Add a lane."""
    require_membership(current_user.id, values["club_id"], Role.ORGANIZER)
    lane = service.create_lane(**values)
    commit_and_publish()
    return lane


@blueprint.route("/lanes/<uuid:lane_id>", methods=["PATCH"])
@login_required
@blueprint.arguments(LaneUpdateSchema)
@blueprint.response(200, LaneSchema)
def update_lane(values: dict[str, Any], lane_id: UUID) -> Lane:
    """Change a lane."""
    lane = get_entity(Lane, lane_id)
    require_membership(current_user.id, lane.club_id, Role.ORGANIZER)
    assign_values(lane, values)
    commit_and_publish()
    return lane
