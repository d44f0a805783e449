from datetime import date
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import AthleteLink, Membership, MembershipStatus, Role
from tenring.clubs.permissions import find_membership, require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.errors import NotFoundError
from tenring.core.events import commit_and_publish
from tenring.core.queries import get_entity
from tenring.core.rate_limits import limit_per_user
from tenring.member_admin.families import service
from tenring.member_admin.families.overview import LinkView, get_link_view, list_family_links
from tenring.member_admin.families.schemas import (
    AthleteLinkCreateSchema,
    AthleteLinkSchema,
    ChildCreateSchema,
    GuardianAssignmentSchema,
)
from tenring.users.current import current_user
from tenring.users.models import User

# Each request notifies other people.
REQUEST_LIMIT_PER_USER = "30 per hour"
WRITE_TAGS = ["families", "members", "clubs"]

blueprint = ApiBlueprint("families", __name__)


@blueprint.route("/clubs/<uuid:club_id>/athlete-links")
@login_required
@blueprint.response(200, AthleteLinkSchema(many=True))
def list_athlete_links(club_id: UUID) -> list[LinkView]:
    """List the links of the caller and their children, and the requests that await the caller."""
    return list_family_links(require_membership(current_user.id, club_id))


@blueprint.route("/clubs/<uuid:club_id>/athlete-links", methods=["POST"], tags=WRITE_TAGS)
@login_required
@limit_per_user(REQUEST_LIMIT_PER_USER)
@blueprint.arguments(AthleteLinkCreateSchema, as_kwargs=True)
@blueprint.response(200, AthleteLinkSchema)
def request_athlete_link(club_id: UUID, athlete_id: UUID, is_guardian: bool) -> LinkView:
    """Ask to follow an athlete, or to be a minor's guardian."""
    actor = require_membership(current_user.id, club_id)
    athlete = _get_active_member(club_id, athlete_id)
    return _commit_link(
        actor, service.request_link(actor, actor.user, athlete, is_guardian=is_guardian)
    )


@blueprint.route("/clubs/<uuid:club_id>/children", methods=["POST"], tags=WRITE_TAGS)
@login_required
@limit_per_user(REQUEST_LIMIT_PER_USER)
@blueprint.arguments(ChildCreateSchema, as_kwargs=True)
@blueprint.response(200, AthleteLinkSchema)
def add_child(club_id: UUID, name: str, date_of_birth: date) -> LinkView:
    """Add the caller's child as an athlete without a login, and ask to be their guardian."""
    actor = require_membership(current_user.id, club_id)
    return _commit_link(actor, service.add_child(actor, name, date_of_birth))


@blueprint.route("/memberships/<uuid:membership_id>/guardians", methods=["POST"], tags=WRITE_TAGS)
@login_required
@blueprint.arguments(GuardianAssignmentSchema, as_kwargs=True)
@blueprint.response(200, AthleteLinkSchema)
def assign_guardian(membership_id: UUID, guardian_id: UUID) -> LinkView:
    """Name a member as a minor's guardian, with the organizer's approval."""
    membership = get_entity(Membership, membership_id)
    actor = require_membership(current_user.id, membership.club_id, Role.ORGANIZER)
    guardian = _get_active_member(membership.club_id, guardian_id)
    return _commit_link(
        actor, service.request_link(actor, guardian, membership.user, is_guardian=True)
    )


@blueprint.route("/athlete-links/<uuid:link_id>/approve", methods=["POST"], tags=WRITE_TAGS)
@login_required
@blueprint.response(200, AthleteLinkSchema)
def approve_athlete_link(link_id: UUID) -> LinkView:
    """Give the caller's approval to a request."""
    link = get_entity(AthleteLink, link_id)
    actor = require_membership(current_user.id, link.club_id)
    service.approve_link(actor, link)
    return _commit_link(actor, link)


@blueprint.route("/athlete-links/<uuid:link_id>", methods=["DELETE"], tags=WRITE_TAGS)
@login_required
@blueprint.response(204)
def remove_athlete_link(link_id: UUID) -> None:
    """Decline or withdraw a request, or end a link."""
    link = get_entity(AthleteLink, link_id)
    service.remove_link(require_membership(current_user.id, link.club_id), link)
    commit_and_publish()


def _get_active_member(club_id: UUID, user_id: UUID) -> User:
    membership = find_membership(user_id, club_id)
    if membership is None or membership.status is not MembershipStatus.ACTIVE:
        raise NotFoundError("not_found", f"user_id={user_id} is not a member of club_id={club_id}")
    return membership.user


def _commit_link(actor: Membership, link: AthleteLink) -> LinkView:
    """Read the link while it is still locked, then commit."""
    view = get_link_view(actor, link)
    commit_and_publish()
    return view
