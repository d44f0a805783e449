from typing import Any

from flask_login import login_required

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.privacy import profile
from tenring.users.current import current_user
from tenring.users.models import User
from tenring.users.schemas import UserSchema, UserUpdateSchema

blueprint = ApiBlueprint("privacy", __name__)
blueprints = [blueprint]


# The inbox is in the account's language.
@blueprint.route("/users/me", methods=["PATCH"], tags=["users", "notifications"])
@login_required
@blueprint.arguments(UserUpdateSchema)
@blueprint.response(200, UserSchema)
def update_current_user(values: dict[str, Any]) -> User:
    """Change the caller's profile."""
    profile.update_profile(current_user, values)
    commit_and_publish()
    return current_user
