from uuid import UUID

from flask_login import login_required

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.messaging import blocks
from tenring.users.current import current_user
from tenring.users.models import User
from tenring.users.schemas import PersonSchema

blueprint = ApiBlueprint("blocked_people", __name__)
BLOCK_TAGS = ["blocked_people", "messages", "threads"]


@blueprint.route("/blocked-people")
@login_required
@blueprint.response(200, PersonSchema(many=True))
def list_blocked_people() -> list[User]:
    """List the people whom the caller has blocked."""
    return blocks.list_blocked_people(current_user.id)


@blueprint.route("/blocked-people/<uuid:user_id>", methods=["PUT"], tags=BLOCK_TAGS)
@login_required
@blueprint.response(204)
def block_person(user_id: UUID) -> None:
    """Close direct threads with a person and hide their group messages."""
    blocks.block_person(current_user.id, user_id)
    commit_and_publish()


@blueprint.route("/blocked-people/<uuid:user_id>", methods=["DELETE"], tags=BLOCK_TAGS)
@login_required
@blueprint.response(204)
def unblock_person(user_id: UUID) -> None:
    """Remove a block."""
    blocks.unblock_person(current_user.id, user_id)
    commit_and_publish()
