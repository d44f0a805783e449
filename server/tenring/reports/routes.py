from typing import Any
from uuid import UUID

from flask import Response
from flask_login import login_required

from tenring.clubs.models import STAFF_ROLES, Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.reports import csv_files, schemas
from tenring.reports.attendance import build_attendance_report
from tenring.reports.club_export import routes as club_export
from tenring.reports.lane_use import build_lane_use_report
from tenring.reports.participation import build_participation_report
from tenring.reports.performance import PerformanceSource, build_performance_report
from tenring.reports.revenue import build_revenue_report
from tenring.reports.scope import ReportScope, build_scope
from tenring.reports.summary import ReportSummary, build_summary
from tenring.users.current import current_user

blueprint = ApiBlueprint("reports", __name__, url_prefix="/reports")
blueprints = [blueprint, club_export.blueprint]


@blueprint.route("/summary")
@login_required
@blueprint.arguments(schemas.ReportSummaryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ReportSummarySchema)
def get_report_summary(club_id: UUID) -> ReportSummary:
    """Return today's lane use, the member count and, for an organizer, this month's revenue."""
    return build_summary(require_membership(current_user.id, club_id, *STAFF_ROLES))


@blueprint.route("/performance")
@login_required
@blueprint.arguments(schemas.PerformanceReportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.PerformanceReportSchema)
def get_performance_report(source: PerformanceSource, **query: Any) -> dict[str, Any]:
    """Report each athlete's average, best and trend, in points per series."""
    return build_performance_report(_get_staff_scope(**query), source)


@blueprint.route("/performance.csv")
@login_required
@blueprint.arguments(schemas.PerformanceReportQuerySchema, location="query", as_kwargs=True)
@blueprint.csv_response()
def export_performance_report(source: PerformanceSource, **query: Any) -> Response:
    """Export the performance report."""
    return csv_files.send_performance_csv(
        build_performance_report(_get_staff_scope(**query), source)
    )


@blueprint.route("/attendance")
@login_required
@blueprint.arguments(schemas.ReportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.AttendanceReportSchema)
def get_attendance_report(**query: Any) -> dict[str, Any]:
    """Report attendance rates. Excused absences do not count."""
    return build_attendance_report(_get_staff_scope(**query))


@blueprint.route("/attendance.csv")
@login_required
@blueprint.arguments(schemas.ReportQuerySchema, location="query", as_kwargs=True)
@blueprint.csv_response()
def export_attendance_report(**query: Any) -> Response:
    """Export the attendance report."""
    return csv_files.send_attendance_csv(build_attendance_report(_get_staff_scope(**query)))


@blueprint.route("/participation")
@login_required
@blueprint.arguments(schemas.ReportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ParticipationReportSchema)
def get_participation_report(**query: Any) -> dict[str, Any]:
    """Report the starts per tournament and per member."""
    return build_participation_report(_get_staff_scope(**query))


@blueprint.route("/participation.csv")
@login_required
@blueprint.arguments(schemas.ReportQuerySchema, location="query", as_kwargs=True)
@blueprint.csv_response()
def export_participation_report(**query: Any) -> Response:
    """Export the participation report."""
    return csv_files.send_participation_csv(build_participation_report(_get_staff_scope(**query)))


@blueprint.route("/lane-use")
@login_required
@blueprint.arguments(schemas.ReportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.LaneUseReportSchema)
def get_lane_use_report(**query: Any) -> dict[str, Any]:
    """Report lane use and no-shows."""
    return build_lane_use_report(_get_staff_scope(**query))


@blueprint.route("/lane-use.csv")
@login_required
@blueprint.arguments(schemas.ReportQuerySchema, location="query", as_kwargs=True)
@blueprint.csv_response()
def export_lane_use_report(**query: Any) -> Response:
    """Export the lane use report."""
    return csv_files.send_lane_use_csv(build_lane_use_report(_get_staff_scope(**query)))


@blueprint.route("/revenue")
@login_required
@blueprint.arguments(schemas.ReportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.RevenueReportSchema)
def get_revenue_report(**query: Any) -> dict[str, Any]:
    """Report revenue by purpose, net of refunds, to an organizer."""
    return build_revenue_report(_get_organizer_scope(**query))


@blueprint.route("/revenue.csv")
@login_required
@blueprint.arguments(schemas.ReportQuerySchema, location="query", as_kwargs=True)
@blueprint.csv_response()
def export_revenue_report(**query: Any) -> Response:
    """Export the revenue report."""
    scope = _get_organizer_scope(**query)
    return csv_files.send_revenue_csv(build_revenue_report(scope), scope.club.currency)


def _get_staff_scope(club_id: UUID, **filters: Any) -> ReportScope:
    return build_scope(require_membership(current_user.id, club_id, *STAFF_ROLES), **filters)


def _get_organizer_scope(club_id: UUID, **filters: Any) -> ReportScope:
    return build_scope(require_membership(current_user.id, club_id, Role.ORGANIZER), **filters)
