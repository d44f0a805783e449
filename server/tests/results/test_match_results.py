from uuid import uuid4

import pytest

from tenring.tournaments.models import TournamentStatus
from tests.notifications.queries import list_notification_kinds
from tests.results.factories import TournamentClient, create_qualification
from tests.support.factories import AthleteFactory

FIRST_SEMI_FINAL, SECOND_SEMI_FINAL, FINAL, BRONZE_MATCH = (1, 1), (1, 2), (2, 1), (2, 2)
B_WINS = (10, 16)


@pytest.fixture
def entries(database):
    return create_qualification(4)[1]


@pytest.fixture
def api(client, entries):
    api = TournamentClient(client, entries[0].tournament)
    api.generate_bracket(hasBronzeMatch=True)
    return api


def save_matches(api, *positions):
    for position in positions:
        api.save_match(position)


def list_placements(api):
    return [(item["rank"], item["name"]) for item in api.get_json("bracket")["placements"]]


def test_winners_advance_to_final_and_losers_to_bronze_match(api):
    api.save_match(FIRST_SEMI_FINAL)
    api.save_match(SECOND_SEMI_FINAL, B_WINS)

    assert (api.get_seeds(FINAL), api.get_seeds(BRONZE_MATCH)) == ((1, 3), (4, 2))


def test_three_entrants_reach_undecided_final_of_seeds_one_and_two(client):
    api = TournamentClient(client, create_qualification(3)[0])
    api.generate_bracket()

    api.save_match(SECOND_SEMI_FINAL)

    assert api.get_seeds(FINAL) == (1, 2)
    assert api.get_match(FINAL)["winnerId"] is None


def test_undecided_opponent_is_no_bye(api):
    api.save_match(FIRST_SEMI_FINAL)

    final = api.get_match(FINAL)

    assert (final["isBye"], final["winnerId"]) == (False, None)


@pytest.mark.parametrize("scores", [(15, 15), (None, None)])
def test_level_scores_and_walkover_need_named_winner(api, scores):
    assert api.save_match(FIRST_SEMI_FINAL, scores).json["code"] == "invalid_match_winner"


@pytest.mark.parametrize("scores", [(15, 15), (None, None)])
def test_named_winner_of_shoot_off_or_walkover_advances(api, entries, scores):
    api.save_match(FIRST_SEMI_FINAL, scores, winnerId=entries[3].user_id)

    assert api.get_seeds(FINAL) == (4, None)


def test_winner_with_lower_score_returns_422(api, entries):
    assert api.save_match(FIRST_SEMI_FINAL, winnerId=entries[3].user_id).status_code == 422


@pytest.mark.parametrize("scores", [(16, None), (-1, 3)])
def test_invalid_scores_return_422(api, scores):
    assert api.save_match(FIRST_SEMI_FINAL, scores).status_code == 422


def test_corrected_winner_replaces_advanced_athlete(api):
    api.save_match(FIRST_SEMI_FINAL)

    api.save_match(FIRST_SEMI_FINAL, B_WINS)

    assert (api.get_seeds(FINAL), api.get_seeds(BRONZE_MATCH)) == ((4, None), (1, None))


def test_corrected_winner_lists_decided_dependent_matches(api):
    save_matches(api, FIRST_SEMI_FINAL, SECOND_SEMI_FINAL, FINAL)

    response = api.save_match(FIRST_SEMI_FINAL, B_WINS)

    assert response.status_code == 409
    assert response.json["details"]["matchIds"] == [api.get_match(FINAL)["id"]]


def test_confirmed_correction_resets_dependent_matches(api):
    save_matches(api, FIRST_SEMI_FINAL, SECOND_SEMI_FINAL, FINAL)

    api.save_match(FIRST_SEMI_FINAL, B_WINS, resetDependentMatches=True)

    final = api.get_match(FINAL)
    assert (final["seedA"], final["seedB"], final["scoreA"], final["winnerId"]) == (
        4,
        2,
        None,
        None,
    )


def test_corrected_score_with_same_winner_keeps_dependent_matches(api):
    save_matches(api, FIRST_SEMI_FINAL, SECOND_SEMI_FINAL, FINAL)

    api.save_match(FIRST_SEMI_FINAL, (17, 15))

    assert (api.get_match(FIRST_SEMI_FINAL)["scoreA"], api.get_match(FINAL)["scoreA"]) == (17, 16)


@pytest.mark.parametrize(("reset", "expected_status"), [(False, 201), (True, 403)])
def test_range_officer_saves_results_but_cannot_reset(api, reset, expected_status):
    officer = AthleteFactory(club=api.tournament.club)
    api.tournament.officers.append(officer)

    response = api.save_match(FIRST_SEMI_FINAL, user=officer, resetDependentMatches=reset)

    assert response.status_code == expected_status


def test_athlete_cannot_save_result(api, entries):
    assert api.save_match(FIRST_SEMI_FINAL, user=entries[0].user).status_code == 403


def test_earlier_result_that_arrives_second_is_logged_as_superseded(api):
    api.save_match(FIRST_SEMI_FINAL)

    api.save_match(FIRST_SEMI_FINAL, B_WINS, enteredAt="2026-01-01T10:00:00Z")

    path = f"/matches/{api.get_match(FIRST_SEMI_FINAL)['id']}/history"
    assert [item["state"] for item in api.send_request("GET", path).json] == [
        "superseded",
        "current",
    ]
    assert api.get_seeds(FINAL) == (1, None)


def test_replayed_result_does_not_undo_correction(api):
    result_id = uuid4()
    api.save_match(FIRST_SEMI_FINAL, id=result_id)
    api.save_match(FIRST_SEMI_FINAL, B_WINS)

    response = api.save_match(FIRST_SEMI_FINAL, id=result_id)

    assert response.status_code == 200
    assert api.get_seeds(FINAL) == (4, None)


def test_result_for_changed_pairing_returns_409(api):
    save_matches(api, FIRST_SEMI_FINAL, SECOND_SEMI_FINAL)
    queued_body = api.build_match_body(FINAL, B_WINS)
    api.save_match(FIRST_SEMI_FINAL, B_WINS)

    response = api.send_request("POST", "/match-results", json=queued_body)

    assert (response.status_code, response.json["code"]) == (409, "match_pairing_changed")


def test_result_after_finish_is_unapplied_and_notified(api):
    api.tournament.status = TournamentStatus.FINISHED

    api.save_match(FIRST_SEMI_FINAL)

    assert api.get_match(FIRST_SEMI_FINAL)["winnerId"] is None
    assert list_notification_kinds(api.organizer) == ["results.late_score"]


def test_bronze_match_decides_third_rank(api):
    save_matches(api, FIRST_SEMI_FINAL, SECOND_SEMI_FINAL, FINAL, BRONZE_MATCH)

    assert list_placements(api) == [(1, "Seed 1"), (2, "Seed 2"), (3, "Seed 4"), (4, "Seed 3")]


def test_semi_final_losers_share_third_rank_without_bronze_result(api):
    save_matches(api, FIRST_SEMI_FINAL, SECOND_SEMI_FINAL, FINAL)

    assert [rank for rank, _ in list_placements(api)] == [1, 2, 3, 3]


def test_disqualifying_champion_moves_placements_up(api, entries):
    save_matches(api, FIRST_SEMI_FINAL, SECOND_SEMI_FINAL, FINAL, BRONZE_MATCH)

    api.update_result(entries[0], status="dsq")

    assert list_placements(api) == [(1, "Seed 2"), (2, "Seed 4"), (3, "Seed 3")]


def test_athlete_result_has_rank_of_bracket(api, entries):
    save_matches(api, FIRST_SEMI_FINAL, SECOND_SEMI_FINAL)
    api.save_match(FINAL, B_WINS)
    api.tournament.status = TournamentStatus.FINISHED
    path = f"/clubs/{api.tournament.club_id}/athletes/{entries[1].user_id}/results"

    [result] = api.send_request("GET", path).json["items"]

    assert (result["standing"]["rank"], result["finalRank"]) == (2, 1)
