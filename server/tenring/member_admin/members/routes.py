from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.auth.sockets import disconnect_user_sockets
from tenring.clubs.models import Membership, MembershipStatus, Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.member_admin import people
from tenring.member_admin.members import directory, service, summary
from tenring.member_admin.members.detail import MemberDetail, get_member_detail
from tenring.member_admin.members.schemas import (
    ManagedPersonCreateSchema,
    ManagedPersonUpdateSchema,
    MemberDetailSchema,
    MemberPageSchema,
    MemberQuerySchema,
    MembershipEndQuerySchema,
    MembershipUpdateSchema,
    MemberSummarySchema,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("members", __name__)


@blueprint.route("/clubs/<uuid:club_id>/members")
@login_required
@blueprint.arguments(MemberQuerySchema, location="query")
@blueprint.response(200, MemberPageSchema)
def list_members(query: dict[str, Any], club_id: UUID) -> Page:
    """List the club's members by name. Only organizers see more than names and roles."""
    return directory.list_members(require_membership(current_user.id, club_id), **query)


@blueprint.route("/clubs/<uuid:club_id>/member-summary")
@login_required
@blueprint.response(200, MemberSummarySchema)
def get_member_summary(club_id: UUID) -> summary.MemberSummary:
    """Count the members, and those who wait for an organizer's invitation or approval."""
    actor = require_membership(current_user.id, club_id, Role.ORGANIZER)
    return summary.get_member_summary(actor.club)


@blueprint.route("/clubs/<uuid:club_id>/members", methods=["POST"])
@login_required
@blueprint.arguments(ManagedPersonCreateSchema)
@blueprint.idempotent_response(MemberDetailSchema)
def add_managed_person(values: dict[str, Any], club_id: UUID) -> tuple[MemberDetail, int]:
    """Add a member who has no login."""
    actor = require_membership(current_user.id, club_id, Role.ORGANIZER)
    replayed = find_replayed_entity(
        Membership, values["membership_id"], Membership.club_id, club_id
    )
    if replayed:
        return get_member_detail(actor, replayed), 200
    membership = people.add_person(actor, **values)
    commit_and_publish()
    return get_member_detail(actor, membership), 201


@blueprint.route("/memberships/<uuid:membership_id>")
@login_required
@blueprint.response(200, MemberDetailSchema)
def get_member(membership_id: UUID) -> MemberDetail:
    """Return a member. `details` is for them, their guardians, their coaches and organizers."""
    membership = get_entity(Membership, membership_id)
    is_own = membership.user_id == current_user.id
    actor = require_membership(current_user.id, membership.club_id, allow_guest=is_own)
    return get_member_detail(actor, membership)


@blueprint.route("/memberships/<uuid:membership_id>", methods=["PATCH"], tags=["members", "clubs"])
@login_required
@blueprint.arguments(MembershipUpdateSchema)
@blueprint.response(200, MemberDetailSchema)
def update_membership(values: dict[str, Any], membership_id: UUID) -> MemberDetail:
    """Change roles, status or dates. The last organizer cannot be demoted or suspended."""
    membership = get_entity(Membership, membership_id)
    actor = require_membership(current_user.id, membership.club_id, Role.ORGANIZER)
    service.update_membership(membership, values)
    commit_and_publish()
    if membership.status is not MembershipStatus.ACTIVE:
        disconnect_user_sockets(membership.user_id)
    return get_member_detail(actor, membership)


@blueprint.route(
    "/memberships/<uuid:membership_id>/person", methods=["PATCH"], tags=["members", "clubs"]
)
@login_required
@blueprint.arguments(ManagedPersonUpdateSchema)
@blueprint.response(200, MemberDetailSchema)
def update_managed_person(values: dict[str, Any], membership_id: UUID) -> MemberDetail:
    """Edit a person who has no login and no other club, as an organizer or their guardian.

    For a minor who has a login, their guardian may send `dateOfBirth` alone.
    """
    membership = get_entity(Membership, membership_id)
    actor = require_membership(current_user.id, membership.club_id)
    people.update_person(actor, membership, values)
    commit_and_publish()
    return get_member_detail(actor, membership)


@blueprint.route("/memberships/<uuid:membership_id>", methods=["DELETE"], tags=["members", "clubs"])
@login_required
@blueprint.arguments(MembershipEndQuerySchema, location="query", as_kwargs=True)
@blueprint.response(204)
def end_membership(membership_id: UUID, allow_remaining_balance: bool) -> None:
    """Leave a club, or remove a member as an organizer."""
    membership = get_entity(Membership, membership_id)
    if membership.user_id == current_user.id:
        # A suspended member cannot leave, because rejoining by code would lift the suspension.
        require_membership(current_user.id, membership.club_id, allow_guest=True)
    else:
        require_membership(current_user.id, membership.club_id, Role.ORGANIZER)
    service.end_membership(membership, allow_remaining_balance=allow_remaining_balance)
    commit_and_publish()
    disconnect_user_sockets(membership.user_id)
