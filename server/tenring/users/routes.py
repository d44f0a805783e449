from flask_login import login_required

from tenring.core.blueprint import ApiBlueprint
from tenring.users.current import current_user
from tenring.users.models import User
from tenring.users.schemas import UserSchema

blueprint = ApiBlueprint("users", __name__)
blueprints = [blueprint]


@blueprint.route("/users/me")
@login_required
@blueprint.response(200, UserSchema)
def get_current_user() -> User:
    """Return the caller's profile."""
    return current_user
