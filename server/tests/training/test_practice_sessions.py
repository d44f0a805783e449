from datetime import date
from uuid import uuid4

import pytest
import time_machine

from tenring.training.models import PracticeStatus
from tests.eligibility.factories import WaiverSignatureFactory, WaiverTemplateFactory
from tests.lanes.factories import LaneFactory
from tests.training.factories import PracticeSessionFactory

LOS_ANGELES_OFFSET_MINUTES = -7 * 60
AUCKLAND_OFFSET_MINUTES = 12 * 60


@pytest.fixture(autouse=True)
def freeze_time():
    """It is 2 July in Los Angeles and 3 July in Auckland."""
    with time_machine.travel("2027-07-02T20:00Z"):
        yield


def build_shot(score, **overrides):
    return {"score": score, "isInnerTen": False, "x": None, "y": None, **overrides}


def build_series(score, inner_tens=0, shots=()):
    return {"score": score, "innerTens": inner_tens, "shots": list(shots)}


def save_session(client, user, session_id=None, **overrides):
    body = {
        "discipline": "air_rifle_10m",
        "date": "2027-07-02",
        "status": "finished",
        "seriesCount": 2,
        "series": [build_series(103.4)],
        "enteredAt": "2027-07-02T19:00:00Z",
        **overrides,
    }
    return client.put(f"/practice-sessions/{session_id or uuid4()}", json=body, user=user)


def list_sessions(client, user):
    return client.get(f"/users/{user.id}/practice-sessions", user=user).json["items"]


def list_trend_points(client, user):
    return client.get(f"/users/{user.id}/practice-trend", user=user).json["points"]


def test_saved_session_keeps_totals_and_shot_positions(client, athlete):
    shots = [build_shot(10.5, isInnerTen=True, x=-0.97, y=0.38), build_shot(9.9)]
    series = [build_series(103.4, 6), build_series(20.4, 1, shots)]

    save_session(client, athlete, series=series)

    assert list_sessions(client, athlete)[0]["series"] == series


def test_replayed_save_creates_one_session(client, athlete):
    session_id = save_session(client, athlete).json["id"]

    response = save_session(client, athlete, session_id)

    assert response.status_code == 200
    assert len(list_sessions(client, athlete)) == 1


@pytest.mark.parametrize(
    ("entered_at", "expected_text"),
    [
        ("2027-07-02T18:59:00Z", "superseded series_tenths=[990]"),
        ("2027-07-02T19:01:00Z", "replaced series_tenths=[1034]"),
    ],
)
def test_discarded_scores_are_logged(client, athlete, caplog, entered_at, expected_text):
    session_id = save_session(client, athlete, series=[build_series(103.4)]).json["id"]

    save_session(client, athlete, session_id, series=[build_series(99)], enteredAt=entered_at)

    assert expected_text in caplog.text


@pytest.mark.parametrize(
    ("entered_at", "expected_notes"),
    [("2027-07-02T18:59:00Z", "first"), ("2027-07-02T19:01:00Z", "second")],
)
def test_latest_entered_at_wins(client, athlete, entered_at, expected_notes):
    session_id = save_session(client, athlete, notes="first").json["id"]

    response = save_session(client, athlete, session_id, notes="second", enteredAt=entered_at)

    assert response.json["notes"] == expected_notes


def test_entered_at_is_clamped_to_time_of_receipt(client, athlete):
    response = save_session(client, athlete, enteredAt="2030-01-01T00:00:00Z")

    assert response.json["enteredAt"].startswith("2027-07-02T20:0")


def test_save_returns_409_for_session_of_another_user(client, athlete):
    response = save_session(client, athlete, PracticeSessionFactory().id)

    assert response.json["code"] == "id_conflict"


@pytest.mark.parametrize("offset_minutes", [LOS_ANGELES_OFFSET_MINUTES, AUCKLAND_OFFSET_MINUTES])
def test_session_keeps_its_date_in_any_time_zone(client, athlete, offset_minutes):
    session_id = save_session(client, athlete).json["id"]

    response = save_session(client, athlete, session_id, utcOffsetMinutes=offset_minutes)

    assert response.json["date"] == "2027-07-02"


@pytest.mark.parametrize(
    ("offset_minutes", "expected_status"),
    [(LOS_ANGELES_OFFSET_MINUTES, 422), (AUCKLAND_OFFSET_MINUTES, 200)],
)
def test_future_is_judged_in_device_time_zone(client, athlete, offset_minutes, expected_status):
    response = save_session(client, athlete, date="2027-07-03", utcOffsetMinutes=offset_minutes)

    assert response.status_code == expected_status


def test_session_dated_in_auckland_stays_editable_in_los_angeles(client, athlete):
    session_id = save_session(client, athlete, date="2027-07-03").json["id"]

    response = save_session(
        client, athlete, session_id, date="2027-07-03", utcOffsetMinutes=LOS_ANGELES_OFFSET_MINUTES
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"series": []},
        {"series": [build_series(109.1)]},
        {"series": [build_series(100)] * 3},
        {"series": [build_series(95.5)], "discipline": "air_pistol_10m"},
        {"series": [build_series(11, shots=[build_shot(11)])]},
        {"series": [build_series(0.5, shots=[build_shot(0.5)])]},
        {"series": [build_series(10, shots=[build_shot(9)])]},
        {"series": [build_series(9, shots=[build_shot(9, x=1)])]},
        {"series": [build_series(18, 1, [build_shot(9, isInnerTen=True), build_shot(9)])]},
        {"series": [build_series(99, shots=[build_shot(9)] * 11)]},
    ],
)
def test_save_returns_422_for_impossible_scores(client, athlete, overrides):
    assert save_session(client, athlete, **overrides).status_code == 422


def test_scores_are_accepted_from_ineligible_athlete(client, club, athlete):
    WaiverTemplateFactory(club=club)
    lane = LaneFactory(club=club)

    response = save_session(client, athlete, laneId=lane.id)

    assert response.json["laneId"] == str(lane.id)


def test_lane_of_another_club_is_dropped(client, athlete):
    response = save_session(client, athlete, laneId=LaneFactory().id)

    assert response.json["laneId"] is None


@pytest.mark.parametrize(
    ("query", "expected_codes"), [("", ["waiver_expired"]), ("?date=2027-05-01", [])]
)
def test_practice_lanes_apply_gate_on_date(client, club, athlete, query, expected_codes):
    LaneFactory(club=club)
    WaiverSignatureFactory(template__club=club, user=athlete, signed_on=date(2026, 6, 1))

    [lane] = client.get(f"/clubs/{club.id}/practice-lanes{query}", user=athlete).json

    assert [reason["code"] for reason in lane["ineligibilityReasons"]] == expected_codes


def test_list_pages_ongoing_sessions_before_newer_finished_ones(client, athlete):
    finished = PracticeSessionFactory(user=athlete)
    ongoing = PracticeSessionFactory(
        user=athlete, date=date(2027, 1, 1), status=PracticeStatus.ONGOING
    )
    path = f"/users/{athlete.id}/practice-sessions?limit=1"

    first_page = client.get(path, user=athlete).json
    second_page = client.get(f"{path}&cursor={first_page['nextCursor']}", user=athlete).json

    assert first_page["items"][0]["id"] == str(ongoing.id)
    assert second_page["items"][0]["id"] == str(finished.id)


def test_changing_date_reorders_trend(client, athlete):
    first_id = save_session(client, athlete).json["id"]
    second_id = save_session(client, athlete).json["id"]

    save_session(client, athlete, second_id, date="2027-07-01")

    assert [point["id"] for point in list_trend_points(client, athlete)] == [second_id, first_id]


def test_trend_counts_shots_of_partial_series(client, athlete):
    series = [build_series(100.1), build_series(10.2, shots=[build_shot(10.2)])]
    save_session(client, athlete, series=series)

    [point] = list_trend_points(client, athlete)

    assert (point["total"], point["shotCount"]) == (110.3, 11)


@pytest.mark.parametrize(
    "overrides", [{"status": "ongoing"}, {"series": [build_series(90, shots=[build_shot(10)] * 9)]}]
)
def test_trend_omits_ongoing_and_very_short_sessions(client, athlete, overrides):
    assert save_session(client, athlete, **overrides).status_code == 200

    assert list_trend_points(client, athlete) == []


def test_delete_session_is_idempotent(client, athlete):
    path = f"/practice-sessions/{PracticeSessionFactory(user=athlete).id}"

    statuses = [client.delete(path, user=athlete).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_sessions(client, athlete) == []


@pytest.mark.parametrize("resource", ["practice-sessions", "practice-trend"])
def test_statement_count_is_independent_of_session_count(client, athlete, resource):
    PracticeSessionFactory(user=athlete)
    initial_count = client.count_statements(f"/users/{athlete.id}/{resource}", athlete)

    PracticeSessionFactory.create_batch(5, user=athlete)

    assert client.count_statements(f"/users/{athlete.id}/{resource}", athlete) == initial_count
