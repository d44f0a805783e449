from typing import Any
from uuid import UUID

from flask import Response, request
from flask_login import login_required

from tenring.clubs.permissions import find_membership, require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.csv_export import send_csv
from tenring.core.errors import NotFoundError
from tenring.core.i18n import get_request_locale
from tenring.core.pagination import PageQuerySchema
from tenring.results.standings import athlete_results, service
from tenring.results.standings.export import build_export_header, build_export_rows
from tenring.results.standings.schemas import (
    AthleteResultPageSchema,
    StandingsSchema,
    ViewerTickerSchema,
)
from tenring.results.standings.ticker import build_ticker, list_followed_athletes
from tenring.tournaments.permissions import require_viewer
from tenring.users.current import current_user

blueprint = ApiBlueprint("standings", __name__)


@blueprint.route("/tournaments/<uuid:tournament_id>/standings")
@login_required
@blueprint.response(200, StandingsSchema)
def get_standings(tournament_id: UUID) -> Response:
    """Rank the confirmed entries, overall and per division. The ETag is `standingsVersion`."""
    tournament = require_viewer(current_user.id, tournament_id).tournament
    etag = str(tournament.standings_version)
    if request.if_none_match.contains_weak(etag):
        response = Response(status=304)
    else:
        content = service.get_standings(tournament).encoded_json
        response = Response(content, mimetype="application/json")
    response.set_etag(etag)
    response.headers["Cache-Control"] = "private, no-cache"
    return response


@blueprint.route("/tournaments/<uuid:tournament_id>/standings.csv")
@login_required
@blueprint.csv_response()
def export_standings(tournament_id: UUID) -> Response:
    """Export the standings with one column per series."""
    tournament = require_viewer(current_user.id, tournament_id).tournament
    locale = get_request_locale()
    header = build_export_header(tournament, locale)
    return send_csv("results.csv", header, build_export_rows(tournament, locale))


@blueprint.route("/tournaments/<uuid:tournament_id>/ticker")
@login_required
@blueprint.response(200, ViewerTickerSchema)
def get_ticker(tournament_id: UUID) -> dict[str, Any]:
    """Return the leaders, the latest scores and the athletes whom the viewer follows."""
    access = require_viewer(current_user.id, tournament_id)
    return {**build_ticker(access.tournament), "followed": list_followed_athletes(access)}


@blueprint.route("/clubs/<uuid:club_id>/athletes/<uuid:user_id>/results")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, AthleteResultPageSchema)
def list_athlete_results(query: dict[str, Any], club_id: UUID, user_id: UUID) -> dict[str, Any]:
    """List an athlete's results in the club's finished tournaments, newest first."""
    require_membership(current_user.id, club_id, allow_guest=user_id == current_user.id)
    membership = find_membership(user_id, club_id)
    if membership is None:
        raise NotFoundError("not_found", f"user_id={user_id} is not in club_id={club_id}")
    page = athlete_results.list_athlete_results(club_id, user_id, **query)
    return {"athlete": membership.user, "items": page.items, "next_cursor": page.next_cursor}
