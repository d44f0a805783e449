from typing import Any

from flask_login import login_required

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import assign_values
from tenring.users.current import current_user
from tenring.users.models import User
from tenring.users.schemas import UserSchema, UserUpdateSchema

blueprint = ApiBlueprint("users", __name__)
blueprints = [blueprint]


@blueprint.route("/users/me")
@login_required
@blueprint.response(200, UserSchema)
def get_current_user() -> User:
    """Return the caller's profile."""
    return current_user


@blueprint.route("/users/me", methods=["PATCH"])
@login_required
@blueprint.arguments(UserUpdateSchema)
@blueprint.response(200, UserSchema)
def update_current_user(values: dict[str, Any]) -> User:
    """Change the caller's profile."""
    assign_values(current_user, values)
    commit_and_publish()
    return current_user
