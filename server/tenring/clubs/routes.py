from typing import Any

from flask_login import login_required

from tenring.clubs import service
from tenring.clubs.models import Club, Membership, Role
from tenring.clubs.schemas import (
    ClubCreateSchema,
    ManagedClubSchema,
    MembershipCreateSchema,
    MembershipSchema,
    OwnMembershipSchema,
)
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.users.current import current_user

blueprint = ApiBlueprint("clubs", __name__)
blueprints = [blueprint]


@blueprint.route("/clubs", methods=["POST"])
@login_required
@blueprint.arguments(ClubCreateSchema)
@blueprint.response(201, ManagedClubSchema)
def create_club(values: dict[str, Any]) -> Club:
    """Create a club with the caller as its organizer."""
    club = service.create_club(current_user.id, **values)
    commit_and_publish()
    return club


@blueprint.route("/memberships")
@login_required
@blueprint.response(200, OwnMembershipSchema(many=True))
def list_own_memberships() -> list[service.OwnMembership]:
    """List the caller's memberships, each with the children that the caller may act for."""
    return service.list_own_memberships(current_user.id)


@blueprint.route("/memberships", methods=["POST"])
@login_required
@blueprint.arguments(MembershipCreateSchema, as_kwargs=True)
@blueprint.response(201, MembershipSchema)
def join_club(invite_code: str, role: str) -> Membership:
    """Join a club as an athlete or a follower."""
    membership = service.join_club(current_user.id, invite_code, Role(role))
    commit_and_publish()
    return membership
