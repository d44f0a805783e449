from datetime import UTC, date, datetime

import pytest

from tenring.training.drills.assignments import list_open_assignments
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    GroupFactory,
    GuardianLinkFactory,
)
from tests.training.factories import DrillAssignmentFactory, DrillFactory

DONE_AT = datetime(2027, 1, 1, tzinfo=UTC)


@pytest.fixture
def drill(club, group):
    return DrillFactory(club=club, author=group.coach)


def assign_drill(client, drill, **body):
    return client.post(f"/drills/{drill.id}/assignments", json=body, user=drill.author)


def set_done(client, assignment, user, is_done=True):
    return client.patch(f"/drill-assignments/{assignment.id}", json={"isDone": is_done}, user=user)


def test_athlete_named_directly_and_by_group_is_assigned_once(client, athlete, group, drill):
    response = assign_drill(client, drill, userIds=[athlete.id], groupIds=[group.id])

    assert response.json["athleteCount"] == 1


def test_group_assignment_reaches_every_member(client, club, group, drill):
    group.members = AthleteFactory.create_batch(3, club=club)

    assign_drill(client, drill, groupIds=[group.id])

    assert len(list_open_assignments(club.id, [member.id for member in group.members])) == 3


def test_replayed_assignment_notifies_once(client, athlete, drill):
    assign_drill(client, drill, userIds=[athlete.id])

    assign_drill(client, drill, userIds=[athlete.id])

    assert list_notification_kinds(athlete) == ["training.drill_assigned"]


def test_new_due_date_reopens_completed_assignment(client, athlete, drill):
    assignment = DrillAssignmentFactory(drill=drill, user=athlete, done_at=DONE_AT)

    assign_drill(client, drill, userIds=[athlete.id], dueOn="2100-01-01")

    assert (assignment.due_on, assignment.done_at) == (date(2100, 1, 1), None)


def test_past_due_date_is_refused(client, athlete, drill):
    response = assign_drill(client, drill, userIds=[athlete.id], dueOn="2020-01-01")

    assert response.json["code"] == "past_drill_due_date"


def test_assignment_without_athletes_is_refused(client, drill):
    assert assign_drill(client, drill).json["code"] == "no_drill_assignees"


def test_athlete_of_another_club_cannot_be_assigned(client, drill):
    assert assign_drill(client, drill, userIds=[AthleteFactory().id]).status_code == 422


def test_group_of_another_coach_cannot_be_assigned(client, club, drill):
    assert assign_drill(client, drill, groupIds=[GroupFactory(club=club).id]).status_code == 403


def test_coach_sees_who_has_done_drill(client, club, athlete, drill):
    open_assignment = DrillAssignmentFactory(club=club, drill=drill)
    set_done(client, DrillAssignmentFactory(drill=drill, user=athlete), athlete)

    items = client.get(f"/drills/{drill.id}/assignments", user=drill.author).json["items"]

    assert [(item["athlete"]["name"], bool(item["doneAt"])) for item in items] == [
        (open_assignment.user.name, False),
        (athlete.name, True),
    ]


def test_drill_list_counts_completed_assignments(client, club, drill):
    DrillAssignmentFactory(club=club, drill=drill)
    DrillAssignmentFactory(club=club, drill=drill, done_at=DONE_AT)

    [item] = client.get(f"/clubs/{club.id}/drills", user=drill.author).json["items"]

    assert (item["doneCount"], item["assignedCount"]) == (1, 2)


def test_athlete_can_reopen_assignment(client):
    assignment = DrillAssignmentFactory(done_at=DONE_AT)

    assert set_done(client, assignment, assignment.user, is_done=False).json["doneAt"] is None


@pytest.mark.parametrize(
    ("link_factory", "expected_status"), [(GuardianLinkFactory, 200), (AthleteLinkFactory, 403)]
)
def test_only_guardian_marks_done_for_athlete(client, club, link_factory, expected_status):
    link = link_factory(club=club)
    assignment = DrillAssignmentFactory(club=club, user=link.athlete)

    assert set_done(client, assignment, link.follower).status_code == expected_status


def test_drill_detail_omits_assignments_of_others(client, club, athlete, drill):
    DrillAssignmentFactory(club=club, drill=drill)
    own_assignment = DrillAssignmentFactory(drill=drill, user=athlete)

    response = client.get(f"/drills/{drill.id}", user=athlete)

    assert [item["id"] for item in response.json["ownAssignments"]] == [str(own_assignment.id)]


def test_athlete_cannot_list_drills_of_another(client, club, athlete):
    path = f"/clubs/{club.id}/drill-assignments?userId={athlete.id}"

    assert client.get(path, user=AthleteFactory(club=club)).status_code == 403


def test_coach_withdraws_assignment(client, club, athlete, drill):
    assignment = DrillAssignmentFactory(drill=drill, user=athlete)

    client.delete(f"/drill-assignments/{assignment.id}", user=drill.author)

    assert list_open_assignments(club.id, [athlete.id]) == []


def test_athlete_list_pages_by_due_date_then_completed(client, club, athlete):
    completed = DrillAssignmentFactory(club=club, user=athlete, done_at=DONE_AT)
    undated = DrillAssignmentFactory(club=club, user=athlete)
    DrillAssignmentFactory(club=club, user=athlete, due_on=date(2027, 5, 1))
    path = f"/clubs/{club.id}/drill-assignments?userId={athlete.id}"
    cursor = client.get(f"{path}&limit=1", user=athlete).json["nextCursor"]

    response = client.get(f"{path}&cursor={cursor}", user=athlete)

    assert [item["id"] for item in response.json["items"]] == [str(undated.id), str(completed.id)]


def test_list_open_assignments_omits_completed_and_other_clubs(club, athlete):
    DrillAssignmentFactory(club=club, user=athlete, done_at=DONE_AT)
    DrillAssignmentFactory(user=athlete)
    open_assignment = DrillAssignmentFactory(club=club, user=athlete)

    assert list_open_assignments(club.id, [athlete.id]) == [open_assignment]
