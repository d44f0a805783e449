from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import STAFF_ROLES, Group
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import lock_entity
from tenring.training.groups import schemas, service
from tenring.training.groups.permissions import require_group_manager
from tenring.users.current import current_user

blueprint = ApiBlueprint("groups", __name__)


@blueprint.route("/clubs/<uuid:club_id>/groups")
@login_required
@blueprint.response(200, schemas.GroupSummarySchema(many=True))
def list_groups(club_id: UUID) -> Sequence[Group]:
    """List the groups that the caller coaches, or all groups for an organizer."""
    return service.list_managed_groups(require_membership(current_user.id, club_id, *STAFF_ROLES))


@blueprint.route("/groups", methods=["POST"])
@login_required
@blueprint.arguments(schemas.GroupCreateSchema)
@blueprint.response(201, schemas.GroupSchema)
def create_group(values: dict[str, Any]) -> Group:
    """Create a group. Its coach is the caller, unless an organizer names another."""
    manager = require_membership(current_user.id, values["club_id"], *STAFF_ROLES)
    group = service.create_group(manager, values)
    commit_and_publish()
    return group


@blueprint.route("/groups/<uuid:group_id>", methods=["PATCH"])
@login_required
@blueprint.arguments(schemas.GroupUpdateSchema)
@blueprint.response(200, schemas.GroupSchema)
def update_group(values: dict[str, Any], group_id: UUID) -> Group:
    """Change a group's name, coach or members."""
    group = lock_entity(Group, group_id)
    service.update_group(group, require_group_manager(current_user.id, group), values)
    commit_and_publish()
    return group


@blueprint.route("/groups/<uuid:group_id>", methods=["DELETE"])
@login_required
@blueprint.response(204)
def delete_group(group_id: UUID) -> None:
    """Delete a group with its attendance history and its thread."""
    group = lock_entity(Group, group_id)
    require_group_manager(current_user.id, group)
    service.delete_group(group)
    commit_and_publish()
