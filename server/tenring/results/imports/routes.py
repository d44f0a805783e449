from typing import Any
from uuid import UUID

from flask_login import login_required
from werkzeug.datastructures import FileStorage

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.results.imports.plan import plan_import
from tenring.results.imports.schemas import (
    ScoreImportFileSchema,
    ScoreImportQuerySchema,
    ScoreImportResultSchema,
)
from tenring.results.imports.service import apply_plan, summarize_plan
from tenring.results.scores.routes import RESULT_TAGS
from tenring.tournaments.locking import lock_tournament, require_status
from tenring.tournaments.models import ACTIVE_STATUSES
from tenring.tournaments.permissions import require_official, require_organizer
from tenring.users.current import current_user

blueprint = ApiBlueprint("score_imports", __name__)


@blueprint.route(
    "/tournaments/<uuid:tournament_id>/score-imports", methods=["POST"], tags=RESULT_TAGS
)
@login_required
@blueprint.arguments(ScoreImportQuerySchema, location="query")
@blueprint.arguments(ScoreImportFileSchema, location="files")
@blueprint.response(200, ScoreImportResultSchema)
def import_scores(
    query: dict[str, bool], files: dict[str, FileStorage], tournament_id: UUID
) -> dict[str, Any]:
    """Import a result list or a SIUSData export. Only organizers may set `createGuests`."""
    require_access = require_organizer if query["create_guests"] else require_official
    require_access(current_user.id, tournament_id)
    tournament = lock_tournament(tournament_id)
    require_status(tournament, *ACTIVE_STATUSES)

    plan = plan_import(tournament, files["file"].read(), create_guests=query["create_guests"])
    summary = summarize_plan(plan)
    if not query["dry_run"]:
        apply_plan(tournament, plan, current_user)
        commit_and_publish()
    return summary
