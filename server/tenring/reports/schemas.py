from typing import Any

from marshmallow import fields

from tenring.core.schemas import BaseSchema, BulkList, CalendarDate
from tenring.disciplines.catalog import DisciplineKey
from tenring.payments.models import PaymentPurpose
from tenring.reports.performance import PerformanceSource
from tenring.reports.scope import ReportInterval


class ReportSummaryQuerySchema(BaseSchema):
    club_id = fields.UUID(required=True)


class ReportQuerySchema(ReportSummaryQuerySchema):
    """Both dates are inclusive, and are days of the club's time zone."""

    start_date = CalendarDate(required=True)
    end_date = CalendarDate(required=True)
    group_id = fields.UUID(load_default=None)
    discipline = fields.Enum(DisciplineKey, by_value=True, load_default=None)


class PerformanceReportQuerySchema(ReportQuerySchema):
    source = fields.Enum(PerformanceSource, by_value=True, load_default=PerformanceSource.PRACTICE)


class ReportSummarySchema(BaseSchema):
    lane_use_rate = fields.Float(required=True, allow_none=True)
    member_count = fields.Integer(required=True)
    month_revenue_cents = fields.Integer(required=True, allow_none=True)


class ReportPointSchema(BaseSchema):
    date = fields.Date(required=True)
    value = fields.Float(required=True)


class ReportChartSchema(BaseSchema):
    interval = fields.Enum(ReportInterval, by_value=True, required=True)
    points = fields.List(fields.Nested(ReportPointSchema), required=True)


class ReportSchema(BaseSchema):
    chart = fields.Nested(ReportChartSchema, required=True)


class AthleteReportRowSchema(BaseSchema):
    user_id = fields.UUID(required=True)
    name = fields.String(required=True)


class PerformanceReportRowSchema(AthleteReportRowSchema):
    result_count = fields.Integer(required=True)
    average = fields.Float(required=True)
    best = fields.Float(required=True)
    trend = fields.Float(required=True, allow_none=True)


def _dump_performance_row(row: Any) -> dict[str, Any]:
    return {
        "userId": str(row.user_id),
        "name": row.name,
        "resultCount": row.result_count,
        "average": row.average,
        "best": float(row.best),
        "trend": row.trend,
    }


class PerformanceReportSchema(ReportSchema):
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True, allow_none=True)
    result_count = fields.Integer(required=True)
    average = fields.Float(required=True, allow_none=True)
    best = fields.Float(required=True, allow_none=True)
    rows = BulkList(PerformanceReportRowSchema, _dump_performance_row, required=True)


class AttendanceFiguresSchema(BaseSchema):
    present_count = fields.Integer(required=True)
    absent_count = fields.Integer(required=True)
    excused_count = fields.Integer(required=True)
    rate = fields.Float(required=True, allow_none=True)


class AttendanceReportRowSchema(AthleteReportRowSchema, AttendanceFiguresSchema):
    pass


class AttendanceReportSchema(ReportSchema, AttendanceFiguresSchema):
    rows = fields.Nested(AttendanceReportRowSchema, many=True, required=True)


class ParticipationReportRowSchema(AthleteReportRowSchema):
    start_count = fields.Integer(required=True)
    rate = fields.Float(required=True)


class ParticipationReportTournamentSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    start_date = fields.Date(required=True)
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)
    start_count = fields.Integer(required=True)


class ParticipationReportSchema(ReportSchema):
    start_count = fields.Integer(required=True)
    tournaments = fields.Nested(ParticipationReportTournamentSchema, many=True, required=True)
    rows = fields.Nested(ParticipationReportRowSchema, many=True, required=True)


class LaneUseSchema(BaseSchema):
    available_minutes = fields.Integer(required=True)
    used_minutes = fields.Integer(required=True)
    booking_count = fields.Integer(required=True)
    no_show_count = fields.Integer(required=True)
    rate = fields.Float(required=True, allow_none=True)


class LaneUseReportRowSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    use = fields.Nested(LaneUseSchema, required=True)


class LaneUseReportSchema(ReportSchema):
    total = fields.Nested(LaneUseSchema, required=True)
    rows = fields.Nested(LaneUseReportRowSchema, many=True, required=True)


class RevenueFiguresSchema(BaseSchema):
    payment_count = fields.Integer(required=True)
    gross_cents = fields.Integer(required=True)
    refunded_cents = fields.Integer(required=True)
    net_cents = fields.Integer(required=True)


class RevenueReportRowSchema(RevenueFiguresSchema):
    purpose = fields.Enum(PaymentPurpose, by_value=True, required=True)


class RevenueReportSchema(ReportSchema, RevenueFiguresSchema):
    rows = fields.Nested(RevenueReportRowSchema, many=True, required=True)
