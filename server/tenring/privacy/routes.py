from datetime import UTC, datetime
from typing import Any

import orjson
from flask import Response
from flask_login import login_required

from tenring.auth import rate_limits
from tenring.auth.password_changes import require_password
from tenring.auth.sockets import disconnect_revoked_sockets
from tenring.clubs.organizers import list_sole_organizer_clubs
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.privacy import profile, service
from tenring.privacy.deletion_preview import list_balances_after_deletion
from tenring.privacy.schemas import (
    AccountDeletionSchema,
    AccountExportSchema,
    DeletionPreviewSchema,
)
from tenring.uploads.cleanup import remove_files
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


# A POST, because the app keeps the response of every GET for reading offline.
@blueprint.route("/users/me/export", methods=["POST"])
@login_required
@blueprint.response(200, AccountExportSchema)
def export_account() -> Response:
    """Return the data stored about the caller. Its file URLs are valid for at least an hour."""
    export = {"exported_at": datetime.now(UTC), "sections": service.export_account(current_user.id)}
    # Years of plotted shots are megabytes, which orjson encodes several times faster.
    return Response(orjson.dumps(AccountExportSchema().dump(export)), mimetype="application/json")


@blueprint.route("/users/me/deletion-preview", tags=["clubs"])
@login_required
@blueprint.response(200, DeletionPreviewSchema)
def get_deletion_preview() -> dict[str, Any]:
    """List what each club would owe the caller after deletion, and the clubs that prevent it."""
    return {
        "remaining_balances": list_balances_after_deletion(current_user.id),
        "sole_organizer_clubs": list_sole_organizer_clubs(current_user.id),
    }


@blueprint.route("/users/me/deletion", methods=["POST"])
@login_required
@rate_limits.limit_failures_per_user
@blueprint.arguments(AccountDeletionSchema, as_kwargs=True)
@blueprint.response(204)
def delete_account(password: str) -> None:
    """Delete the caller's account. An account that has a password must confirm with it."""
    if current_user.has_password:
        require_password(current_user, password)
    upload_ids = service.delete_account(current_user)
    commit_and_publish()
    remove_files(upload_ids)
    disconnect_revoked_sockets()
