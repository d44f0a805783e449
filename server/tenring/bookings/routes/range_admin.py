from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.bookings import blocks, day_view
from tenring.bookings.lane_removal import remove_lane
from tenring.bookings.models import LaneBlock
from tenring.bookings.reservations import BookingCancellationConsentSchema
from tenring.bookings.schemas import (
    LaneBlockCreateSchema,
    LaneBlockDeleteQuerySchema,
    LaneBlockSchema,
    RangeDayQuerySchema,
    RangeDaySchema,
)
from tenring.clubs.models import Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import get_entity
from tenring.lanes.models import Lane
from tenring.users.current import current_user

blueprint = ApiBlueprint("range_admin", __name__)

TAGS = ["bookings", "lanes"]


@blueprint.route("/clubs/<uuid:club_id>/day-view", tags=TAGS)
@login_required
@blueprint.arguments(RangeDayQuerySchema, location="query")
@blueprint.response(200, RangeDaySchema)
def get_range_day(query: dict[str, Any], club_id: UUID) -> day_view.DayView:
    """Return a day's bookings, blocks, relays and matches per lane, with names."""
    actor = require_membership(current_user.id, club_id, Role.ORGANIZER)
    return day_view.get_day_view(actor.club, query["date"])


@blueprint.route("/lanes/<uuid:lane_id>", methods=["DELETE"], tags=TAGS)
@login_required
@blueprint.arguments(BookingCancellationConsentSchema, location="query", as_kwargs=True)
@blueprint.response(204)
def delete_lane(lane_id: UUID, cancel_bookings: bool) -> None:
    """Delete a lane, or archive it if it has history."""
    lane = get_entity(Lane, lane_id)
    require_membership(current_user.id, lane.club_id, Role.ORGANIZER)
    remove_lane(lane, cancel_bookings, current_user.id)
    commit_and_publish()


@blueprint.route("/clubs/<uuid:club_id>/lane-blocks", tags=TAGS)
@login_required
@blueprint.response(200, LaneBlockSchema(many=True))
def list_lane_blocks(club_id: UUID) -> list[LaneBlock]:
    """List the blocks that have not ended."""
    actor = require_membership(current_user.id, club_id, Role.ORGANIZER)
    return blocks.list_current_blocks(actor.club)


@blueprint.route("/clubs/<uuid:club_id>/lane-blocks", methods=["POST"], tags=TAGS)
@login_required
@blueprint.arguments(LaneBlockCreateSchema)
@blueprint.response(201, LaneBlockSchema)
def create_lane_block(values: dict[str, Any], club_id: UUID) -> LaneBlock:
    """Block lanes on a range of dates, or weekly from `firstDate`, in the club's time zone."""
    actor = require_membership(current_user.id, club_id, Role.ORGANIZER)
    block = blocks.create_block(actor, **values)
    commit_and_publish()
    return block


@blueprint.route("/lane-blocks/<uuid:block_id>", methods=["DELETE"], tags=TAGS)
@login_required
@blueprint.arguments(LaneBlockDeleteQuerySchema, location="query")
@blueprint.response(204)
def delete_lane_block(query: dict[str, Any], block_id: UUID) -> None:
    """Remove a block, or with `date` only that date of it."""
    block = get_entity(LaneBlock, block_id)
    require_membership(current_user.id, block.club_id, Role.ORGANIZER)
    if query["date"]:
        blocks.release_block_date(block, query["date"])
    else:
        blocks.delete_block(block)
    commit_and_publish()
