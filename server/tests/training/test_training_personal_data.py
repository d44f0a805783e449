import orjson
import pytest

from tenring.training.models import PracticeFeedback
from tenring.training.personal_data import delete_personal_data, export_personal_data
from tests.training.factories import (
    AttendanceRecordFactory,
    DrillAssignmentFactory,
    PracticeSessionFactory,
)


@pytest.fixture(autouse=True)
def create_history(database, club, athlete, group):
    session = PracticeSessionFactory(user=athlete)
    database.add(PracticeFeedback(session_id=session.id, author=group.coach, body="Good"))
    AttendanceRecordFactory(group_id=group.id, user_id=athlete.id)
    DrillAssignmentFactory(club=club, user=athlete, drill__author=group.coach)


def list_exported_sections(user):
    exported = orjson.loads(orjson.dumps(export_personal_data(user.id)))
    return [name for name, entries in exported.items() if entries]


def test_export_contains_athlete_history(athlete):
    assert list_exported_sections(athlete) == [
        "practiceSessions",
        "practiceFeedback",
        "attendance",
        "drillAssignments",
    ]


def test_deletion_removes_athlete_history(athlete):
    delete_personal_data(athlete.id)

    assert list_exported_sections(athlete) == []


def test_deletion_of_coach_keeps_only_drills(group):
    delete_personal_data(group.coach_id)

    assert list_exported_sections(group.coach) == ["drills"]
