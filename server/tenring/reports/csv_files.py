"""The rows of each report as a CSV download in the caller's language."""

from collections.abc import Sequence
from typing import Any

from flask import Response

from tenring.core.csv_export import send_csv
from tenring.core.i18n import get_request_locale, translate_text
from tenring.core.money import Money


def send_performance_csv(report: dict[str, Any]) -> Response:
    rows = [
        [
            row.name,
            row.result_count,
            *map(_round_figure, (row.average, row.best, row.trend)),
            report["discipline"],
        ]
        for row in report["rows"]
    ]
    return _send_rows(
        "performance", ["athlete", "results", "average", "best", "trend", "discipline"], rows
    )


def send_attendance_csv(report: dict[str, Any]) -> Response:
    rows = [
        [row.name, row.present_count, row.absent_count, row.excused_count, _to_percent(row.rate)]
        for row in report["rows"]
    ]
    return _send_rows("attendance", ["athlete", "present", "absent", "excused", "rate"], rows)


def send_participation_csv(report: dict[str, Any]) -> Response:
    tournament_count = len(report["tournaments"])
    rows = [
        [row["name"], row["start_count"], tournament_count, _to_percent(row["rate"])]
        for row in report["rows"]
    ]
    return _send_rows("participation", ["athlete", "starts", "tournaments", "rate"], rows)


def send_lane_use_csv(report: dict[str, Any]) -> Response:
    rows = [
        [
            row["name"],
            row["use"].booking_count,
            row["use"].no_show_count,
            _round_figure(row["use"].used_minutes / 60),
            _round_figure(row["use"].available_minutes / 60),
            _to_percent(row["use"].rate),
        ]
        for row in report["rows"]
    ]
    column_keys = ["lane", "bookings", "no_shows", "used_hours", "available_hours", "rate"]
    return _send_rows("lane-use", column_keys, rows)


def send_revenue_csv(report: dict[str, Any], currency: str) -> Response:
    rows = [
        [
            translate_text(f"reports.purpose.{row.purpose}", get_request_locale()),
            row.payment_count,
            Money(row.gross_cents, currency).to_decimal(),
            Money(row.refunded_cents, currency).to_decimal(),
            Money(row.net_cents, currency).to_decimal(),
            currency,
        ]
        for row in report["rows"]
    ]
    return _send_rows(
        "revenue", ["purpose", "payments", "gross", "refunded", "net", "currency"], rows
    )


def _send_rows(name: str, column_keys: Sequence[str], rows: Sequence[Sequence[object]]) -> Response:
    """The first cell of a row is a name, which is empty for a deleted account."""
    locale = get_request_locale()
    header = [translate_text(f"reports.column.{key}", locale) for key in column_keys]
    former_athlete = translate_text("core.former_athlete", locale)
    return send_csv(f"{name}.csv", header, [[row[0] or former_athlete, *row[1:]] for row in rows])


def _round_figure(value: float | None) -> float | None:
    return None if value is None else round(value, 2)


def _to_percent(rate: float | None) -> float | None:
    return None if rate is None else round(rate * 100, 1)
