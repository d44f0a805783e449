from io import BytesIO

import pytest

from tests.support.factories import AthleteFactory
from tests.training.factories import PracticeSessionFactory

TARGETSCAN_HEADER = "Shot Number,Scan Number,Score,x,y\n"
TARGETSCAN_FILE = TARGETSCAN_HEADER + '"1","1","10*","1.50","-0.75"\n"2","1","9","8.25","-3.00"\n'


def preview_file(client, user, text):
    data = {"file": (BytesIO(text.encode()), "shots.csv")}
    return client.post("/practice-imports", data=data, user=user).json


def test_targetscan_file_gives_recorded_scores_and_inner_tens(client, athlete):
    assert preview_file(client, athlete, TARGETSCAN_FILE)["shots"] == [
        {"score": 10, "isInnerTen": True, "x": 1.5, "y": -0.75},
        {"score": 9, "isInnerTen": False, "x": 8.25, "y": -3},
    ]


def test_megalink_positions_come_from_horizontal_and_vertical(client, athlete):
    text = "#,Score,Horizontal,Vertical,X,Y\n1,10.4,-3.5,2.75,-1077000000,1067000000.0\n"

    assert preview_file(client, athlete, text)["shots"] == [
        {"score": 10.4, "isInnerTen": None, "x": -3.5, "y": 2.75}
    ]


def test_miss_at_origin_has_no_position(client, athlete):
    [shot] = preview_file(client, athlete, TARGETSCAN_HEADER + "1,1,0,0.00,0.00\n")["shots"]

    assert (shot["score"], shot["x"], shot["y"]) == (0, None, None)


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_code"),
    [
        ("3,1,11,0,0", "Score", "cell_not_shot_score"),
        ("3,1,0.5,0,0", "Score", "cell_not_shot_score"),
        ("3,1,10.25,0,0", "Score", "cell_not_shot_score"),
        ("3,1,9*,0,0", "Score", "cell_not_shot_score"),
        ("3,1,,0,0", "Score", "cell_required"),
        ("3,1,9,2,", "y", "cell_required"),
        ("3,1,9,left,0", "x", "cell_not_number"),
        ("3,1,9,0,5000", "y", "cell_not_position"),
    ],
)
def test_invalid_cell_is_named_and_no_shot_is_returned(
    client, athlete, row, expected_column, expected_code
):
    preview = preview_file(client, athlete, TARGETSCAN_FILE + row)

    [error] = preview["errors"]
    assert (error["row"], error["column"], error["code"]) == (4, expected_column, expected_code)
    assert preview["shots"] == []


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Name,Score\nElena,9\n", "not_target_export"),
        (TARGETSCAN_HEADER + "1,1,9,3,3\n" * 121, "too_many_practice_shots"),
    ],
    ids=["result list", "121 shots"],
)
def test_unsuitable_file_is_refused(client, athlete, text, expected_code):
    assert preview_file(client, athlete, text)["code"] == expected_code


def test_saved_file_is_recognized_in_another_spelling(client, athlete):
    session_id = preview_file(client, athlete, TARGETSCAN_FILE)["sessionId"]
    PracticeSessionFactory(id=session_id, user=athlete)

    preview = preview_file(client, athlete, "SCORE;X;Y\r\n10*;1,5;-0,75\r\n9;8,25;-3\r\n")

    assert preview["isImported"] is True


def test_two_athletes_can_import_the_same_file(client, athlete):
    session_id = preview_file(client, athlete, TARGETSCAN_FILE)["sessionId"]

    assert preview_file(client, AthleteFactory(), TARGETSCAN_FILE)["sessionId"] != session_id
