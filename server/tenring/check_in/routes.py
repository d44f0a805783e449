from typing import Any
from uuid import UUID

from flask import Response
from flask_login import login_required

from tenring.check_in import desk, log
from tenring.check_in.clearance import Clearance, get_clearance
from tenring.check_in.schemas import (
    CheckInCreateSchema,
    CheckInPageSchema,
    ClearanceSchema,
    DeskPageSchema,
    DeskQuerySchema,
    DeskScopeSchema,
    RangeLogFilterSchema,
    RangeLogQuerySchema,
    RangePassQuerySchema,
    RangePassSchema,
)
from tenring.check_in.scope import build_range_scope, require_desk_scope, require_person_in_scope
from tenring.clubs.models import Role
from tenring.clubs.permissions import require_acting_for, require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.csv_export import send_csv
from tenring.core.events import commit_and_publish
from tenring.core.links import build_app_link
from tenring.core.pagination import Page
from tenring.users.current import current_user

blueprint = ApiBlueprint("check_in", __name__)
blueprints = [blueprint]


@blueprint.route("/clubs/<uuid:club_id>/desk")
@login_required
@blueprint.arguments(DeskQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, DeskPageSchema)
def list_desk_athletes(club_id: UUID, tournament_id: UUID | None, **query: Any) -> desk.DeskPage:
    """List today's athletes, or one tournament's entrants, with what each of them lacks."""
    scope = require_desk_scope(current_user.id, club_id, tournament_id)
    return desk.fetch_desk_page(scope, **query)


@blueprint.route("/clubs/<uuid:club_id>/desk/<uuid:user_id>")
@login_required
@blueprint.arguments(DeskScopeSchema, location="query", as_kwargs=True)
@blueprint.response(200, ClearanceSchema)
def get_desk_athlete(club_id: UUID, user_id: UUID, tournament_id: UUID | None) -> Clearance:
    """Return one person's row, also if they have nothing booked today."""
    scope = require_desk_scope(current_user.id, club_id, tournament_id)
    return get_clearance(scope, require_person_in_scope(scope, user_id))


@blueprint.route("/clubs/<uuid:club_id>/desk/<uuid:user_id>/check-in", methods=["PUT"])
@login_required
@blueprint.arguments(CheckInCreateSchema, as_kwargs=True)
@blueprint.response(200, ClearanceSchema)
def record_check_in(
    club_id: UUID, user_id: UUID, tournament_id: UUID | None, is_override: bool
) -> Clearance:
    """Log a person's arrival today. With `isOverride`, an organizer admits an ineligible one."""
    scope = require_desk_scope(current_user.id, club_id, tournament_id)
    if is_override:
        require_membership(current_user.id, club_id, Role.ORGANIZER)
    person = require_person_in_scope(scope, user_id)
    clearance = desk.record_check_in(scope, person, current_user.id, is_override)
    commit_and_publish()
    return clearance


@blueprint.route("/clubs/<uuid:club_id>/desk/<uuid:user_id>/check-in", methods=["DELETE"])
@login_required
@blueprint.arguments(DeskScopeSchema, location="query", as_kwargs=True)
@blueprint.response(200, ClearanceSchema)
def undo_check_in(club_id: UUID, user_id: UUID, tournament_id: UUID | None) -> Clearance:
    """Remove a person's check-in of today."""
    scope = require_desk_scope(current_user.id, club_id, tournament_id)
    clearance = desk.undo_check_in(scope, require_person_in_scope(scope, user_id))
    commit_and_publish()
    return clearance


@blueprint.route("/clubs/<uuid:club_id>/range-pass", tags=["check_in", "bookings"])
@login_required
@blueprint.arguments(RangePassQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, RangePassSchema)
def get_range_pass(club_id: UUID, user_id: UUID | None) -> dict[str, Any]:
    """Return the athlete's status today, and the link that opens their row at the desk."""
    actor = require_membership(current_user.id, club_id, allow_guest=True)
    athlete = require_acting_for(actor, user_id, allow_guest=True)
    return {
        "clearance": get_clearance(build_range_scope(actor.club), athlete.user),
        "url": build_app_link(f"check-in/{athlete.user_id}"),
    }


@blueprint.route("/clubs/<uuid:club_id>/check-ins")
@login_required
@blueprint.arguments(RangeLogQuerySchema, location="query")
@blueprint.response(200, CheckInPageSchema)
def list_check_ins(query: dict[str, Any], club_id: UUID) -> Page:
    """List the range log, the latest arrival first."""
    actor = require_membership(current_user.id, club_id, Role.ORGANIZER)
    return log.fetch_log_page(actor.club, **query)


@blueprint.route("/clubs/<uuid:club_id>/check-ins.csv")
@login_required
@blueprint.arguments(RangeLogFilterSchema, location="query")
@blueprint.csv_response()
def export_check_ins(query: dict[str, Any], club_id: UUID) -> Response:
    """Export the range log in the caller's language."""
    actor = require_membership(current_user.id, club_id, Role.ORGANIZER)
    rows = log.list_log_rows(actor.club, current_user.locale, **query)
    return send_csv("range-log.csv", log.build_log_header(current_user.locale), rows)
