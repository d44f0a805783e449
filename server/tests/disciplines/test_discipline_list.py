import pytest

from tests.support.factories import UserFactory


@pytest.fixture
def disciplines(client):
    return {entry["key"]: entry for entry in client.get("/disciplines", user=UserFactory()).json}


def test_list_disciplines_gives_maximum_series_scores(disciplines):
    assert {key: entry["maxSeriesScore"] for key, entry in disciplines.items()} == {
        "air_rifle_10m": 109,
        "air_pistol_10m": 100,
        "pistol_25m": 100,
        "rifle_prone_50m": 109,
        "rifle_three_positions_50m": 100,
        "other_decimal": 109,
        "other_integer": 100,
    }


def test_only_generic_disciplines_lack_target_face(disciplines):
    keys = {key for key, entry in disciplines.items() if entry["targetFace"] is None}

    assert keys == {"other_decimal", "other_integer"}


def test_list_disciplines_requires_sign_in(client):
    assert client.get("/disciplines").status_code == 401
