from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import get_entity
from tenring.lanes import opening_hours, policy, service
from tenring.lanes.models import BookingPolicy, Lane, OpeningPeriod
from tenring.lanes.schemas import (
    BookingPolicySchema,
    LaneBatchCreateSchema,
    LaneCreateSchema,
    LaneSchema,
    LaneUpdateSchema,
    OpeningHoursSchema,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("lanes", __name__)
blueprints = [blueprint]


@blueprint.route("/clubs/<uuid:club_id>/lanes")
@login_required
@blueprint.response(200, LaneSchema(many=True))
def list_lanes(club_id: UUID) -> list[Lane]:
    """List the club's lanes, active or not."""
    require_membership(current_user.id, club_id)
    return service.list_lanes(club_id)


@blueprint.route("/lanes", methods=["POST"])
@login_required
@blueprint.arguments(LaneCreateSchema, as_kwargs=True)
@blueprint.response(201, LaneSchema)
def create_lane(club_id: UUID, name: str, **values: Any) -> Lane:
    """Add a lane."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    [lane] = service.create_lanes(club_id, [name], **values)
    commit_and_publish()
    return lane


@blueprint.route("/clubs/<uuid:club_id>/lanes", methods=["POST"])
@login_required
@blueprint.arguments(LaneBatchCreateSchema)
@blueprint.response(201, LaneSchema(many=True))
def create_lanes(values: dict[str, Any], club_id: UUID) -> list[Lane]:
    """Add several lanes with the same discipline, fee and rules."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    lanes = service.create_lanes(club_id, **values)
    commit_and_publish()
    return lanes


@blueprint.route("/lanes/<uuid:lane_id>", methods=["PATCH"])
@login_required
@blueprint.arguments(LaneUpdateSchema)
@blueprint.response(200, LaneSchema)
def update_lane(values: dict[str, Any], lane_id: UUID) -> Lane:
    """Change a lane. Existing bookings keep their price."""
    lane = get_entity(Lane, lane_id)
    require_membership(current_user.id, lane.club_id, Role.ORGANIZER)
    service.lock_lanes(lane.club_id, [lane.id])
    service.update_lane(lane, **values)
    commit_and_publish()
    return lane


@blueprint.route("/clubs/<uuid:club_id>/opening-hours")
@login_required
@blueprint.response(200, OpeningHoursSchema)
def get_opening_hours(club_id: UUID) -> dict[str, list[OpeningPeriod]]:
    """List the weekly opening periods, in the club's time zone."""
    require_membership(current_user.id, club_id)
    return {"periods": opening_hours.list_opening_periods(club_id)}


@blueprint.route("/clubs/<uuid:club_id>/opening-hours", methods=["PUT"])
@login_required
@blueprint.arguments(OpeningHoursSchema)
@blueprint.response(200, OpeningHoursSchema)
def replace_opening_hours(values: dict[str, Any], club_id: UUID) -> dict[str, list[OpeningPeriod]]:
    """Replace the weekly opening periods. Weekday 1 is Monday."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    periods = opening_hours.replace_opening_periods(club_id, values["periods"])
    commit_and_publish()
    return {"periods": periods}


@blueprint.route("/clubs/<uuid:club_id>/booking-policy")
@login_required
@blueprint.response(200, BookingPolicySchema)
def get_booking_policy(club_id: UUID) -> BookingPolicy:
    """Return the booking horizon, the limit of upcoming bookings and the refund cutoff."""
    require_membership(current_user.id, club_id)
    return policy.get_booking_policy(club_id)


@blueprint.route("/clubs/<uuid:club_id>/booking-policy", methods=["PUT"])
@login_required
@blueprint.arguments(BookingPolicySchema)
@blueprint.response(200, BookingPolicySchema)
def replace_booking_policy(values: dict[str, Any], club_id: UUID) -> BookingPolicy:
    """Set the policy for new bookings."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    booking_policy = policy.update_booking_policy(club_id, values)
    commit_and_publish()
    return booking_policy
