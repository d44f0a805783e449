from typing import Any
from uuid import UUID

from flask import Response
from flask_login import login_required

from tenring.clubs import organizers, service
from tenring.clubs.invite_codes import generate_invite_code
from tenring.clubs.models import Club, Membership, Role
from tenring.clubs.permissions import require_membership
from tenring.clubs.schemas import (
    ClubCreateSchema,
    ClubUpdateSchema,
    ManagedClubSchema,
    MembershipCreateSchema,
    MembershipSchema,
    OwnMembershipSchema,
)
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import assign_values
from tenring.core.rate_limits import limit_per_user
from tenring.extensions import limiter
from tenring.users.current import current_user

WRONG_CODE_LIMIT_PER_USER = "10 per 15 minutes"
# A whole club may sign up behind one address, and some will mistype the code.
WRONG_CODE_LIMIT_PER_ADDRESS = "300 per hour"

blueprint = ApiBlueprint("clubs", __name__)
blueprints = [blueprint]


def _is_wrong_invite_code(response: Response) -> bool:
    return response.status_code == 404


@blueprint.route("/clubs", methods=["POST"])
@login_required
@blueprint.arguments(ClubCreateSchema)
@blueprint.response(201, ManagedClubSchema)
def create_club(values: dict[str, Any]) -> Club:
    """Create a club with the caller as its organizer."""
    club = service.create_club(current_user.id, **values)
    commit_and_publish()
    return club


@blueprint.route("/clubs/<uuid:club_id>")
@login_required
@blueprint.response(200, ManagedClubSchema)
def get_club(club_id: UUID) -> Club:
    """Return the club with its invite code, for an organizer."""
    return _get_managed_club(club_id)


@blueprint.route("/clubs/<uuid:club_id>", methods=["PATCH"])
@login_required
@blueprint.arguments(ClubUpdateSchema)
@blueprint.response(200, ManagedClubSchema)
def update_club(values: dict[str, Any], club_id: UUID) -> Club:
    """Change the club's name or time zone."""
    club = _get_managed_club(club_id)
    assign_values(club, values)
    commit_and_publish()
    return club


@blueprint.route("/clubs/<uuid:club_id>/invite-code", methods=["POST"])
@login_required
@blueprint.response(200, ManagedClubSchema)
def rotate_invite_code(club_id: UUID) -> Club:
    """Replace the invite code. The previous one stops working."""
    club = _get_managed_club(club_id)
    club.invite_code = generate_invite_code()
    commit_and_publish()
    return club


@blueprint.route("/clubs/<uuid:club_id>/archive", methods=["POST"])
@login_required
@blueprint.response(204)
def archive_club(club_id: UUID) -> None:
    """Close the club for all its members."""
    organizers.archive_club(_get_managed_club(club_id))
    commit_and_publish()


@blueprint.route("/memberships")
@login_required
@blueprint.response(200, OwnMembershipSchema(many=True))
def list_own_memberships() -> list[service.OwnMembership]:
    """List the caller's memberships, each with the children that the caller may act for."""
    return service.list_own_memberships(current_user.id)


@blueprint.route("/memberships", methods=["POST"])
@login_required
@limit_per_user(WRONG_CODE_LIMIT_PER_USER, deduct_when=_is_wrong_invite_code)
@limiter.limit(WRONG_CODE_LIMIT_PER_ADDRESS, deduct_when=_is_wrong_invite_code)
@blueprint.arguments(MembershipCreateSchema, as_kwargs=True)
@blueprint.response(201, MembershipSchema)
def join_club(invite_code: str, role: str) -> Membership:
    """Join a club as an athlete or a follower."""
    membership = service.join_club(current_user.id, invite_code, Role(role))
    commit_and_publish()
    return membership


def _get_managed_club(club_id: UUID) -> Club:
    return require_membership(current_user.id, club_id, Role.ORGANIZER).club
