from typing import Any
from uuid import UUID

from flask import Response, send_file
from flask_login import login_required

from tenring.clubs.models import Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish, queue_task
from tenring.core.i18n import get_request_locale
from tenring.reports.club_export import service
from tenring.reports.club_export.models import ClubExport
from tenring.reports.club_export.schemas import ClubExportSchema, LatestClubExportSchema
from tenring.reports.tasks import generate_club_export
from tenring.users.current import current_user

blueprint = ApiBlueprint("club_exports", __name__)


@blueprint.route("/clubs/<uuid:club_id>/exports", methods=["POST"])
@login_required
@blueprint.response(202, ClubExportSchema)
def start_club_export(club_id: UUID) -> ClubExport:
    """Start writing the club's records to a ZIP of CSV files."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    export = service.request_export(club_id, get_request_locale())
    queue_task(generate_club_export, str(export.id))
    commit_and_publish()
    return export


@blueprint.route("/clubs/<uuid:club_id>/exports/latest")
@login_required
@blueprint.response(200, LatestClubExportSchema)
def get_latest_club_export(club_id: UUID) -> dict[str, Any]:
    """Return the progress of the latest export and, once it is ready, a signed download URL."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    export = service.find_latest_export(club_id)
    return {"club_export": export, "download_url": export and service.build_download_url(export)}


@blueprint.browser_route("/club-exports/<token>")
def download_club_export(token: str) -> Response:
    path = service.get_export_path(service.get_export_by_token(token).id)
    response = send_file(path, as_attachment=True, download_name="club-export.zip")
    response.headers["Cache-Control"] = "private, no-store"
    return response
