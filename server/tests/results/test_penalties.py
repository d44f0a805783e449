from uuid import uuid4

import pytest

from tenring.disciplines.catalog import DisciplineKey
from tenring.results import personal_data
from tenring.tournaments.models import TournamentStatus
from tests.results.factories import PenaltyFactory, create_scored_entry


@pytest.fixture
def entry(tournament):
    return create_scored_entry(tournament, "Elena Costa", [98, 97], inner_tens=4)


def create_penalty(api, entry, **values):
    body = {
        "id": uuid4(),
        "tournamentId": entry.tournament_id,
        "userId": entry.user_id,
        "series": 1,
        "points": 2,
        "reason": "Late shot",
        **values,
    }
    return api.send_request("POST", "/penalties", json=body)


def test_penalty_reduces_one_series_and_keeps_inner_tens(api, entry):
    create_penalty(api, entry)

    assert api.list_standings("seriesScores", "total", "innerTens", "penaltyPoints") == [
        ([96, 97, None, None, None, None], 193, 8, 2)
    ]


def test_replayed_penalty_is_deducted_once(api, entry):
    penalty_id = create_penalty(api, entry).json["id"]

    response = create_penalty(api, entry, id=penalty_id)

    assert response.status_code == 200
    assert api.list_standings("total") == [(193,)]


def test_penalty_outlives_score_correction(api, entry):
    create_penalty(api, entry)

    api.save_score(entry, series=1, score=100)

    assert api.list_standings("total") == [(195,)]


def test_penalty_does_not_make_series_negative(api, entry):
    create_penalty(api, entry, points=100)

    assert api.list_standings("total") == [(97,)]


def test_revoked_penalty_restores_total(api, entry):
    penalty_id = create_penalty(api, entry).json["id"]

    api.send_request("DELETE", f"/penalties/{penalty_id}")

    assert api.list_standings("total") == [(195,)]


@pytest.mark.parametrize("values", [{"points": 0}, {"points": 0.5}, {"reason": " "}, {"series": 7}])
def test_invalid_penalty_returns_422(api, entry, values):
    entry.tournament.discipline = DisciplineKey.AIR_PISTOL_10M

    assert create_penalty(api, entry, **values).status_code == 422


def test_finished_tournament_refuses_penalty(api, entry):
    entry.tournament.status = TournamentStatus.FINISHED

    assert create_penalty(api, entry).status_code == 409


def test_account_deletion_keeps_deduction_and_removes_reason(entry):
    penalty = PenaltyFactory(entry=entry)

    personal_data.delete_personal_data(entry.user_id)

    assert (penalty.deduction_tenths, penalty.reason) == (20, "")


def test_personal_data_export_lists_scores_and_penalties(entry):
    PenaltyFactory(entry=entry)

    data = personal_data.export_personal_data(entry.user_id)

    assert [score["score"] for score in data["scores"]] == [98, 97]
    assert [penalty["tournament"] for penalty in data["penalties"]] == ["Winter Open"]
