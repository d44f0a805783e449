from datetime import date
from uuid import uuid4

import pytest
import time_machine

from tenring.disciplines.catalog import DisciplineKey
from tenring.tournaments.models import RegistrationStatus, TournamentStatus
from tests.notifications.queries import list_notification_kinds
from tests.results.factories import PenaltyFactory, build_score_body, create_scored_entry
from tests.support.factories import OrganizerFactory
from tests.tournaments.factories import RelayAssignmentFactory, RelayFactory

EARLIER = "2026-01-01T10:00:00Z"
LATER = "2026-01-01T10:05:00Z"


def test_saved_score_appears_in_standings(api, entry):
    response = api.save_score(entry, series=2, score=104.3, innerTens=8)

    assert response.status_code == 201
    assert api.list_standings("rank", "seriesScores", "total", "innerTens") == [
        (1, [None, 104.3, None, None, None, None], 104.3, 8)
    ]


@pytest.mark.parametrize(
    ("discipline", "score", "expected_range"),
    [
        (DisciplineKey.AIR_RIFLE_10M, 109.1, "between 0 and 109.0"),
        (DisciplineKey.AIR_RIFLE_10M, -0.1, "between 0 and 109.0"),
        (DisciplineKey.AIR_PISTOL_10M, 95.5, "whole number between 0 and 100"),
        (DisciplineKey.AIR_PISTOL_10M, 101, "whole number between 0 and 100"),
    ],
)
def test_invalid_score_is_refused_with_valid_range(api, entry, discipline, score, expected_range):
    entry.tournament.discipline = discipline

    response = api.save_score(entry, score=score)

    assert response.status_code == 422
    assert expected_range in response.json["message"]


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"series": 7}, "invalid_series_number"),
        ({"score": 45, "innerTens": 5}, "invalid_inner_tens"),
        ({"score": 100.25}, "validation_failed"),
    ],
)
def test_invalid_series_is_refused(api, entry, values, expected_code):
    response = api.save_score(entry, **values)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_later_entry_replaces_and_logs_earlier_one(api, entry):
    api.save_score(entry, score=101, enteredAt=EARLIER)

    api.save_score(entry, score=102, enteredAt=LATER)

    assert api.list_history() == [(102, "current"), (101, "replaced")]


def test_earlier_entry_that_arrives_second_is_logged_as_superseded(api, entry):
    api.save_score(entry, score=102, enteredAt=LATER)

    api.save_score(entry, score=101, enteredAt=EARLIER)

    assert api.list_history() == [(101, "superseded"), (102, "current")]
    assert api.list_standings("total") == [(102,)]


def test_future_entered_at_does_not_block_corrections(api, entry):
    api.save_score(entry, score=101, enteredAt="2099-01-01T00:00:00Z")

    api.save_score(entry, score=102)

    assert api.list_standings("total") == [(102,)]


def test_replayed_score_is_logged_once(api, entry):
    score_id = uuid4()
    api.save_score(entry, id=score_id)

    response = api.save_score(entry, id=score_id)

    assert response.status_code == 200
    assert api.list_history() == [(100, "current")]


def test_score_id_of_another_user_returns_409(api, entry):
    score_id = api.save_score(entry).json["id"]

    response = api.save_score(entry, OrganizerFactory(club=entry.tournament.club), id=score_id)

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")


def test_concurrent_entries_keep_latest(client, api, entry):
    bodies = [
        build_score_body(entry, score=90 + index, enteredAt=f"2026-01-01T10:0{index}:00Z")
        for index in range(8)
    ]

    responses = client.post_concurrently([("/scores", body, api.organizer) for body in bodies])

    assert {response.status_code for response in responses} == {201}
    assert api.list_standings("total") == [(97,)]


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-03-01T10:00Z", TournamentStatus.OPEN), ("2027-03-01T12:00Z", TournamentStatus.RUNNING)],
)
def test_score_sets_running_from_start_date_in_club_time_zone(api, entry, now, expected_status):
    tournament = entry.tournament
    tournament.club.timezone = "Pacific/Auckland"
    tournament.start_date = tournament.end_date = date(2027, 3, 2)

    with time_machine.travel(now):
        api.save_score(entry)

    assert tournament.status is expected_status


@pytest.mark.parametrize("status", [TournamentStatus.DRAFT, TournamentStatus.CANCELLED])
def test_unpublished_or_cancelled_tournament_refuses_scores(api, entry, status):
    entry.tournament.status = status

    assert api.save_score(entry).status_code == 409


def test_withdrawn_athlete_cannot_be_scored(api, entry):
    entry.status = RegistrationStatus.WITHDRAWN

    assert api.save_score(entry).json["code"] == "athlete_not_entered"


def test_score_after_finish_is_logged_unapplied(api, entry):
    entry.tournament.status = TournamentStatus.FINISHED

    api.save_score(entry)

    assert api.list_history() == [(100, "late")]
    assert api.list_standings("total") == [(None,)]


def test_batch_of_late_scores_notifies_organizer_once(api, entry):
    entry.tournament.status = TournamentStatus.FINISHED

    for series in (1, 2, 3):
        api.save_score(entry, series=series)

    assert list_notification_kinds(api.organizer) == ["results.late_score"]


def test_restoring_twice_enters_replaced_value_once(api, entry):
    score_id = api.save_score(entry, score=101).json["id"]
    api.save_score(entry, score=102)

    for _ in range(2):
        api.send_request("POST", f"/scores/{score_id}/restore")

    assert api.list_history() == [(101, "current"), (102, "replaced"), (101, "replaced")]


@pytest.mark.parametrize(
    ("status", "expected_total"),
    [(TournamentStatus.FINISHED, None), (TournamentStatus.RUNNING, 100)],
)
def test_late_score_can_be_restored_only_after_reopening(api, entry, status, expected_total):
    entry.tournament.status = TournamentStatus.FINISHED
    score_id = api.save_score(entry).json["id"]
    entry.tournament.status = status

    api.send_request("POST", f"/scores/{score_id}/restore")

    assert api.list_standings("total") == [(expected_total,)]


def test_history_filters_by_athlete_and_state(api, entry):
    other_entry = create_scored_entry(entry.tournament, "Other", [90])
    api.save_score(other_entry, score=91)
    api.save_score(entry, score=101)
    api.save_score(entry, score=102)

    page = api.get_json(f"score-history?userId={entry.user_id}&excludeCurrent=true")

    assert [item["score"] for item in page["items"]] == [101]


def test_score_sheet_is_ordered_by_relay_and_lane(api, entry):
    relays = [RelayFactory(tournament=entry.tournament, number=number) for number in (1, 2)]
    for relay, lane_index in ((relays[1], 1), (relays[0], 2), (relays[0], 1)):
        RelayAssignmentFactory(relay=relay, lane_index=lane_index, lane__name=f"Lane {lane_index}")

    athletes = api.get_json("score-sheet")["athletes"]

    assert [(athlete["relayNumber"], athlete["laneName"]) for athlete in athletes] == [
        (1, "Lane 1"),
        (1, "Lane 2"),
        (2, "Lane 1"),
        (None, None),
    ]


def test_score_sheet_lists_scores_before_penalties(api, tournament):
    PenaltyFactory(entry=create_scored_entry(tournament, "Elena Costa", [104.1], inner_tens=7))

    [athlete] = api.get_json("score-sheet")["athletes"]

    assert athlete["scores"] == [{"series": 1, "score": 104.1, "innerTens": 7}]
    assert [penalty["points"] for penalty in athlete["penalties"]] == [2]
