import pytest
import time_machine

from tests.support.factories import AthleteFactory, CoachFactory, GuestFactory, OrganizerFactory


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel("2027-03-01T20:00Z"):
        yield


def save_roll_call(client, group, statuses, user=None, **overrides):
    body = {
        "date": "2027-03-01",
        "enteredAt": "2027-03-01T18:00:00Z",
        "records": [{"userId": user_id, "status": status} for user_id, status in statuses.items()],
        **overrides,
    }
    return client.put(f"/groups/{group.id}/attendance", json=body, user=user or group.coach)


def list_statuses(client, group):
    response = client.get(f"/groups/{group.id}/attendance?date=2027-03-01", user=group.coach)
    return sorted(record["status"] for record in response.json["records"])


def test_replayed_roll_call_keeps_one_record(client, athlete, group):
    save_roll_call(client, group, {athlete.id: "present"})

    save_roll_call(client, group, {athlete.id: "present"})

    assert list_statuses(client, group) == ["present"]


@pytest.mark.parametrize(
    ("entered_at", "expected_status"),
    [("2027-03-01T17:00:00Z", "present"), ("2027-03-01T19:00:00Z", "excused")],
)
def test_latest_entered_at_wins(client, athlete, group, entered_at, expected_status):
    save_roll_call(client, group, {athlete.id: "present"})

    save_roll_call(client, group, {athlete.id: "excused"}, enteredAt=entered_at)

    assert list_statuses(client, group) == [expected_status]


def test_athlete_outside_group_is_skipped(client, club, athlete, group):
    save_roll_call(client, group, {athlete.id: "present", AthleteFactory(club=club).id: "absent"})

    assert list_statuses(client, group) == ["present"]


@pytest.mark.parametrize(("timezone", "expected_status"), [("UTC", 422), ("Pacific/Auckland", 200)])
def test_future_is_judged_in_club_time_zone(client, athlete, group, timezone, expected_status):
    group.club.timezone = timezone

    response = save_roll_call(client, group, {athlete.id: "present"}, date="2027-03-02")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("factory", "expected_status"),
    [(OrganizerFactory, 200), (CoachFactory, 403), (AthleteFactory, 403), (GuestFactory, 403)],
)
def test_roll_call_permission_by_role(client, athlete, group, factory, expected_status):
    response = save_roll_call(client, group, {athlete.id: "present"}, factory(club=group.club))

    assert response.status_code == expected_status


def test_history_returns_404_for_another_club(client, group):
    assert client.get(f"/groups/{group.id}/roll-calls", user=OrganizerFactory()).status_code == 404


def test_rate_does_not_count_excused_athletes(client, club, group):
    group.members = AthleteFactory.create_batch(3, club=club)
    member_ids = [member.id for member in group.members]
    save_roll_call(
        client, group, dict(zip(member_ids, ["present", "absent", "excused"], strict=True))
    )

    [roll_call] = client.get(f"/groups/{group.id}/roll-calls", user=group.coach).json["items"]

    assert (roll_call["attendanceRate"], roll_call["excusedCount"]) == (0.5, 1)


def test_history_pages_from_newest_date(client, athlete, group):
    for day in ("2027-02-01", "2027-03-01", "2027-02-15"):
        save_roll_call(client, group, {athlete.id: "present"}, date=day)
    path = f"/groups/{group.id}/roll-calls?limit=2"
    cursor = client.get(path, user=group.coach).json["nextCursor"]

    response = client.get(f"{path}&cursor={cursor}", user=group.coach)

    assert [roll_call["date"] for roll_call in response.json["items"]] == ["2027-02-01"]


def test_delete_roll_call_removes_records(client, athlete, group):
    save_roll_call(client, group, {athlete.id: "present"})

    client.delete(f"/groups/{group.id}/attendance?date=2027-03-01", user=group.coach)

    assert list_statuses(client, group) == []
