from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import Group
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page, PageQuerySchema
from tenring.core.queries import get_entity, lock_entity
from tenring.training.attendance import schemas, service
from tenring.training.groups.permissions import require_group_manager
from tenring.users.current import current_user

blueprint = ApiBlueprint("attendance", __name__)


@blueprint.route("/groups/<uuid:group_id>/roll-calls")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.RollCallPageSchema)
def list_roll_calls(query: dict[str, Any], group_id: UUID) -> Page:
    """List the counts of a group's roll calls, newest first."""
    require_group_manager(current_user.id, get_entity(Group, group_id))
    return service.list_roll_calls(group_id, **query)


@blueprint.route("/groups/<uuid:group_id>/attendance")
@login_required
@blueprint.arguments(schemas.RollCallDateSchema, location="query")
@blueprint.response(200, schemas.RollCallSchema)
def get_roll_call(query: dict[str, Any], group_id: UUID) -> dict[str, Any]:
    """Return a group's attendance on one date."""
    require_group_manager(current_user.id, get_entity(Group, group_id))
    return service.get_roll_call(group_id, query["date"])


@blueprint.route("/groups/<uuid:group_id>/attendance", methods=["PUT"])
@login_required
@blueprint.arguments(schemas.RollCallSaveSchema)
@blueprint.response(200, schemas.RollCallSchema)
def save_attendance(values: dict[str, Any], group_id: UUID) -> dict[str, Any]:
    """Record the listed athletes' attendance on one date. The others keep their record."""
    group = lock_entity(Group, group_id)
    require_group_manager(current_user.id, group)
    statuses = {record["user_id"]: record["status"] for record in values["records"]}
    service.save_roll_call(group, values["date"], statuses, values["entered_at"])
    commit_and_publish()
    return service.get_roll_call(group_id, values["date"])


@blueprint.route("/groups/<uuid:group_id>/attendance", methods=["DELETE"])
@login_required
@blueprint.arguments(schemas.RollCallDateSchema, location="query")
@blueprint.response(204)
def delete_roll_call(query: dict[str, Any], group_id: UUID) -> None:
    """Delete a group's attendance on one date."""
    require_group_manager(current_user.id, get_entity(Group, group_id))
    service.delete_roll_call(group_id, query["date"])
    commit_and_publish()
