from datetime import UTC, datetime, timedelta

import pytest

from tenring.disciplines.catalog import DisciplineKey
from tenring.tournaments.models import RegistrationStatus
from tests.eligibility.factories import LicenseFactory
from tests.tournaments.factories import RegistrationFactory
from tests.training.factories import (
    AttendanceRecordFactory,
    DrillAssignmentFactory,
    PracticeSessionFactory,
)


def get_date(day_offset):
    return datetime.now(UTC).date() + timedelta(days=day_offset)


def create_sessions(athlete, averages_tenths, last_day_offset=0):
    """Create one session a day, in the order of `averages_tenths`."""
    for index, tenths in enumerate(reversed(averages_tenths)):
        day = get_date(last_day_offset - index)
        PracticeSessionFactory(user=athlete, date=day, series_tenths=[tenths])


def list_items(client, group):
    return client.get(f"/groups/{group.id}/roster", user=group.coach).json["attentionItems"]


def list_kinds(client, group):
    return [item["kind"] for item in list_items(client, group)]


@pytest.mark.parametrize(
    ("statuses", "expected_kinds"),
    [
        (["present", "absent", "absent", "absent"], ["absences"]),
        (["absent", "absent", "absent", "present"], []),
        (["absent", "absent", "excused", "absent"], []),
        (["absent", "absent"], []),
    ],
)
def test_absence_signal_needs_three_latest_records(
    client, athlete, group, statuses, expected_kinds
):
    for index, status in enumerate(statuses):
        day = get_date(index - 10)
        AttendanceRecordFactory(group_id=group.id, user_id=athlete.id, date=day, status=status)

    assert list_kinds(client, group) == expected_kinds


@pytest.mark.parametrize(
    ("averages_tenths", "last_day_offset", "expected_kinds"),
    [
        ([1020, 1020, 1020, 1010, 1010, 1010], 0, ["falling_average"]),
        ([1020, 1020, 1020, 1011, 1011, 1011], 0, []),
        ([1020, 1020, 990, 990, 990], 0, []),
        ([1020, 1020, 1020, 990, 990, 990], -31, []),
    ],
    ids=["one point", "small drop", "few sessions", "inactive"],
)
def test_falling_average_signal(
    client, athlete, group, averages_tenths, last_day_offset, expected_kinds
):
    create_sessions(athlete, averages_tenths, last_day_offset)

    assert list_kinds(client, group) == expected_kinds


def test_personal_best_compares_average_per_series(client, athlete, group):
    PracticeSessionFactory(user=athlete, date=get_date(-20), series_tenths=[1020] * 6)
    PracticeSessionFactory(user=athlete, series_tenths=[1025] * 4)

    [item] = list_items(client, group)

    assert (item["kind"], item["points"]) == ("personal_best", 102.5)


def test_personal_best_signal_ends_after_a_week(client, athlete, group):
    create_sessions(athlete, [1000, 1050], last_day_offset=-8)

    assert list_kinds(client, group) == []


def test_sessions_of_different_disciplines_are_not_compared(client, athlete, group):
    PracticeSessionFactory(
        user=athlete, date=get_date(-20), discipline=DisciplineKey.PISTOL_25M, series_tenths=[900]
    )
    PracticeSessionFactory(user=athlete)

    assert list_kinds(client, group) == []


@pytest.mark.parametrize(
    ("due_offset", "done_at", "expected_kinds"),
    [(-1, None, ["overdue_drill"]), (0, None, []), (-1, datetime(2020, 1, 1, tzinfo=UTC), [])],
)
def test_overdue_drill_signal(client, athlete, group, due_offset, done_at, expected_kinds):
    DrillAssignmentFactory(
        club=group.club, user=athlete, due_on=get_date(due_offset), done_at=done_at
    )

    assert list_kinds(client, group) == expected_kinds


@pytest.mark.parametrize(
    ("expiry_offset", "expected_kinds"), [(29, ["expiring_document"]), (30, []), (45, [])]
)
def test_document_signal_concerns_next_tournament(
    client, club, athlete, group, expiry_offset, expected_kinds
):
    LicenseFactory(user=athlete, expires_on=get_date(expiry_offset))
    RegistrationFactory(user=athlete, tournament__club=club, tournament__start_date=get_date(30))
    RegistrationFactory(user=athlete, tournament__club=club, tournament__start_date=get_date(60))

    assert list_kinds(client, group) == expected_kinds


def test_document_signal_ignores_withdrawn_entry(client, club, athlete, group):
    LicenseFactory(user=athlete, expires_on=get_date(1))
    RegistrationFactory(user=athlete, tournament__club=club, status=RegistrationStatus.WITHDRAWN)

    assert list_kinds(client, group) == []
