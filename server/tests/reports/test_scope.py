from datetime import UTC, date, datetime
from urllib.parse import urlencode

import pytest

from tenring.clubs.models import Role
from tests.bookings.factories import BookingFactory
from tests.payments.factories import PaymentFactory
from tests.reports.queries import MARCH, request_report
from tests.support.factories import (
    AthleteFactory,
    ClubFactory,
    CoachFactory,
    GroupFactory,
    OrganizerFactory,
)
from tests.tournaments.factories import RegistrationFactory
from tests.training.factories import AttendanceRecordFactory, PracticeSessionFactory

# Each reads the number of records in a report.
RECORD_COUNTERS = {
    "performance": lambda report: report["resultCount"],
    "attendance": lambda report: report["presentCount"],
    "participation": lambda report: report["startCount"],
    "lane-use": lambda report: report["total"]["bookingCount"],
    "revenue": lambda report: report["paymentCount"],
}
COACH_REPORTS = ["performance", "attendance", "participation", "lane-use"]
ROUTES = ["summary", *RECORD_COUNTERS, *(f"{name}.csv" for name in RECORD_COUNTERS)]


def create_active_group(club):
    """Return a group whose one athlete has one record in every report."""
    day, athlete = date(2027, 3, 2), AthleteFactory(club=club)
    group = GroupFactory(club=club, members=[athlete])
    PracticeSessionFactory(user=athlete, date=day)
    AttendanceRecordFactory(group_id=group.id, user_id=athlete.id, date=day)
    RegistrationFactory(user=athlete, tournament__club=club, tournament__start_date=day)
    BookingFactory(user=athlete, lane__club=club, start="2027-03-02T10:00Z")
    PaymentFactory(club=club, payer=athlete, captured_at=datetime(2027, 3, 2, tzinfo=UTC))
    return group


def count_records(client, name, club, user=None, **query):
    return RECORD_COUNTERS[name](request_report(client, name, club, user, **query).json)


@pytest.fixture
def group(database):
    """One of two active groups in its club. Another club has a third."""
    club = ClubFactory()
    create_active_group(ClubFactory())
    create_active_group(club)
    return create_active_group(club)


@pytest.mark.parametrize("name", RECORD_COUNTERS)
def test_organizer_sees_whole_club(client, group, name):
    assert count_records(client, name, group.club) == 2


@pytest.mark.parametrize("name", RECORD_COUNTERS)
def test_group_filter_selects_its_members(client, group, name):
    assert count_records(client, name, group.club, groupId=group.id) == 1


@pytest.mark.parametrize("name", COACH_REPORTS)
def test_coach_sees_own_groups_only(client, group, name):
    assert count_records(client, name, group.club, group.coach) == 1


@pytest.mark.parametrize("name", COACH_REPORTS)
def test_coach_without_groups_sees_nothing(client, group, name):
    assert count_records(client, name, group.club, CoachFactory(club=group.club)) == 0


def test_coach_cannot_select_group_of_another_coach(client):
    group = GroupFactory()

    response = request_report(
        client, "attendance", group.club, CoachFactory(club=group.club), groupId=group.id
    )

    assert response.status_code == 403


def test_group_of_another_club_returns_404(client):
    response = request_report(client, "attendance", ClubFactory(), groupId=GroupFactory().id)

    assert response.status_code == 404


@pytest.mark.parametrize("name", ["revenue", "revenue.csv"])
def test_revenue_returns_403_for_coach(client, name):
    club = ClubFactory()

    assert request_report(client, name, club, CoachFactory(club=club)).status_code == 403


@pytest.mark.parametrize("name", ROUTES)
def test_report_returns_403_for_other_roles(client, name):
    club = ClubFactory()
    user = AthleteFactory(club=club, roles=[Role.ATHLETE, Role.SELLER, Role.FOLLOWER])

    assert request_report(client, name, club, user).status_code == 403


@pytest.mark.parametrize("name", ROUTES)
def test_report_returns_404_for_organizer_of_another_club(client, name):
    assert request_report(client, name, ClubFactory(), OrganizerFactory()).status_code == 404


@pytest.mark.parametrize("start_date", ["2027-04-01", "2020-01-01"])
def test_reversed_or_overlong_period_is_rejected(client, start_date):
    response = request_report(client, "attendance", ClubFactory(), startDate=start_date)

    assert response.json["code"] == "invalid_report_period"


@pytest.mark.parametrize("name", RECORD_COUNTERS)
def test_statement_count_is_independent_of_record_count(client, group, name):
    path = f"/reports/{name}?{urlencode({'clubId': group.club_id, **MARCH})}"
    organizer = OrganizerFactory(club=group.club)
    initial_count = client.count_statements(path, organizer)

    create_active_group(group.club)

    assert client.count_statements(path, organizer) == initial_count
