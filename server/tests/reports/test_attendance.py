from datetime import date

from tenring.training.models import AttendanceStatus
from tests.reports.queries import list_points, list_values, parse_csv, request_report
from tests.support.factories import AthleteFactory, GroupFactory
from tests.training.factories import AttendanceRecordFactory


def record_weekly_attendance(group, name, *statuses):
    athlete = AthleteFactory(club=group.club, name=name)
    for week_index, status in enumerate(statuses):
        AttendanceRecordFactory(
            group_id=group.id,
            user_id=athlete.id,
            date=date(2027, 3, 2 + 7 * week_index),
            status=AttendanceStatus(status),
        )


def test_rates_ignore_excused_absences(client):
    group = GroupFactory()
    record_weekly_attendance(group, "Ana", "present", "absent", "excused")
    record_weekly_attendance(group, "Ben", "present", "present", "present")
    record_weekly_attendance(group, "Cem", "excused")

    report = request_report(client, "attendance", group.club).json

    assert list_values(report["rows"], "name", "rate") == [("Ben", 1), ("Ana", 0.5), ("Cem", None)]
    assert report["rate"] == 0.8
    assert list_points(report) == [("2027-03-01", 1), ("2027-03-08", 0.5), ("2027-03-15", 1)]


def test_records_after_period_do_not_count(client):
    group = GroupFactory()
    record_weekly_attendance(group, "Ana", "present", "absent")

    assert request_report(client, "attendance", group.club, endDate="2027-03-08").json["rate"] == 1


def test_csv_has_headers_in_language_of_request(client):
    group = GroupFactory()
    record_weekly_attendance(group, "Ana", "present", "present", "absent")

    response = request_report(
        client, "attendance.csv", group.club, headers={"Accept-Language": "de"}
    )

    assert parse_csv(response.data) == [
        ["Sportler", "Anwesend", "Abwesend", "Entschuldigt", "Quote (%)"],
        ["Ana", "2", "1", "0", "66.7"],
    ]
