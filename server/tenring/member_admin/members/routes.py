from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.pagination import Page
from tenring.member_admin.members import directory
from tenring.member_admin.members.schemas import MemberPageSchema, MemberQuerySchema
from tenring.users.current import current_user

blueprint = ApiBlueprint("members", __name__)


@blueprint.route("/clubs/<uuid:club_id>/members")
@login_required
@blueprint.arguments(MemberQuerySchema, location="query")
@blueprint.response(200, MemberPageSchema)
def list_members(query: dict[str, Any], club_id: UUID) -> Page:
    """List the club's members by name. Only organizers see more than names and roles."""
    return directory.list_members(require_membership(current_user.id, club_id), **query)
