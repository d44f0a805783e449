from datetime import timedelta

import pytest

from tests.eligibility.factories import LicenseFactory, WaiverTemplateFactory
from tests.support.factories import (
    AthleteFactory,
    CoachFactory,
    FollowerFactory,
    GroupFactory,
    GuestFactory,
    OrganizerFactory,
)
from tests.tournaments.factories import RegistrationFactory
from tests.training.factories import (
    AttendanceRecordFactory,
    DrillAssignmentFactory,
    PracticeSessionFactory,
)


def get_overview(client, club, athlete, viewer):
    return client.get(f"/clubs/{club.id}/athletes/{athlete.id}/overview", user=viewer)


def add_member_with_history(group):
    member = AthleteFactory(club=group.club)
    group.members.append(member)
    PracticeSessionFactory(user=member)
    AttendanceRecordFactory(group_id=group.id, user_id=member.id)
    DrillAssignmentFactory(club=group.club, user=member)
    LicenseFactory(user=member)
    RegistrationFactory(user=member, tournament__club=group.club)


@pytest.mark.parametrize(
    ("factory", "expected_status"),
    [
        (OrganizerFactory, 200),
        (CoachFactory, 403),
        (AthleteFactory, 403),
        (FollowerFactory, 403),
        (GuestFactory, 403),
    ],
)
def test_coaching_view_permission_by_role(client, club, athlete, group, factory, expected_status):
    viewer = factory(club=club)

    assert client.get(f"/groups/{group.id}/roster", user=viewer).status_code == expected_status
    assert get_overview(client, club, athlete, viewer).status_code == expected_status


def test_roster_returns_404_for_another_club(client, group):
    assert client.get(f"/groups/{group.id}/roster", user=OrganizerFactory()).status_code == 404


def test_overview_returns_404_for_athlete_of_another_club(client, club):
    response = get_overview(client, club, AthleteFactory(), OrganizerFactory(club=club))

    assert response.status_code == 404


def test_organizer_sees_practice_only_as_aggregates(client, club, athlete):
    session = PracticeSessionFactory(user=athlete, series_tenths=[1000] * 3)
    PracticeSessionFactory(user=athlete, series_tenths=[1040])

    response = get_overview(client, club, athlete, OrganizerFactory(club=club))

    assert response.json["practiceAggregates"] == [
        {"discipline": "air_rifle_10m", "sessionCount": 2, "average": 101, "best": 104}
    ]
    assert str(session.id) not in response.text


def test_overview_omits_attendance_in_another_club(client, club, athlete, group):
    AttendanceRecordFactory(group_id=GroupFactory().id, user_id=athlete.id)

    overview = get_overview(client, club, athlete, group.coach).json

    assert (overview["attendanceRate"], overview["recentAttendance"]) == (None, [])


def test_overview_counts_unsigned_waivers(client, club, athlete, group):
    WaiverTemplateFactory(club=club)

    assert get_overview(client, club, athlete, group.coach).json["pendingWaiverCount"] == 1


def test_roster_rate_covers_last_90_days(client, club, athlete, group):
    for age_days, status in [(0, "present"), (89, "absent"), (90, "absent")]:
        day = club.today - timedelta(days=age_days)
        AttendanceRecordFactory(group_id=group.id, user_id=athlete.id, date=day, status=status)

    [member] = client.get(f"/groups/{group.id}/roster", user=group.coach).json["athletes"]

    assert member["attendanceRate"] == 0.5


def test_roster_statement_count_is_independent_of_member_count(client, group):
    add_member_with_history(group)
    initial_count = client.count_statements(f"/groups/{group.id}/roster", group.coach)

    add_member_with_history(group)
    add_member_with_history(group)

    assert client.count_statements(f"/groups/{group.id}/roster", group.coach) == initial_count
