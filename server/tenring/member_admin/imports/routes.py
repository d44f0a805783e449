from typing import Any
from uuid import UUID

from flask import Response
from flask_login import login_required
from werkzeug.datastructures import FileStorage

from tenring.clubs.models import Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.csv_export import send_csv
from tenring.core.events import commit_and_publish
from tenring.core.i18n import get_request_locale, translate_text
from tenring.member_admin.imports import service
from tenring.member_admin.imports.parsing import TEMPLATE_COLUMN_KEYS
from tenring.member_admin.imports.schemas import MemberImportQuerySchema, MemberImportResultSchema
from tenring.uploads.schemas import FileFormSchema
from tenring.users.current import current_user

blueprint = ApiBlueprint("member_imports", __name__)


@blueprint.route("/clubs/<uuid:club_id>/member-imports", methods=["POST"], tags=["members"])
@login_required
@blueprint.arguments(MemberImportQuerySchema, location="query")
@blueprint.arguments(FileFormSchema, location="files", as_kwargs=True)
@blueprint.response(200, MemberImportResultSchema)
def import_members(options: dict[str, Any], club_id: UUID, file: FileStorage) -> dict[str, Any]:
    """Import members from CSV or XLSX, all or nothing. `dryRun` previews and lists row errors."""
    actor = require_membership(current_user.id, club_id, Role.ORGANIZER)
    result = service.import_members(actor, file.read(), **options)
    commit_and_publish()
    return result


@blueprint.route("/member-import-template.csv")
@login_required
@blueprint.csv_response()
def get_member_import_template() -> Response:
    """Return the header row of a member import in the caller's language."""
    locale = get_request_locale()
    aliases = [translate_text(f"member_admin.column.{key}", locale) for key in TEMPLATE_COLUMN_KEYS]
    return send_csv("members.csv", [text.split(",")[0] for text in aliases], [])
