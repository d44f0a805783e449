import pytest

from tenring.tournaments.models import TournamentStatus
from tests.results.factories import PenaltyFactory, create_scored_entry

pytestmark = pytest.mark.usefixtures("entry")


def list_errors(api, text, **query):
    errors = api.import_file(text, dryRun=True, **query).json["errors"]
    return [(error["row"], error["column"], error["code"]) for error in errors]


@pytest.mark.parametrize(
    "text",
    [
        "rank,athlete,series_1,series_2,inner_tens,total\n1,Elena Costa,104.1,99,12,203.1",
        "Winter Open\n\nStartnummer;Serie 1;Serie 2;Innenzehner\r\n114;104,1;99,0;12\r\n",
        'Nom\tS1\tS2\tS3\tMouches\n"COSTA, Éléna"\t104.1\t99\t-\t12x',
        "First name,Last name,1,2,X\nElena,Costa,104.1,99,12",
        "Bib,Name,S1,S2,X\n114,E. Costa,104.1,99,12",
    ],
)
def test_layouts_give_same_result(api, text):
    api.import_file(text)

    assert api.list_standings("name", "total", "innerTens") == [("Elena Costa", 203.1, 12)]


@pytest.mark.parametrize(
    ("code", "expected_values"),
    [("Q", (None, False)), ("RPO", (None, True)), ("dnf", ("dnf", False)), ("DSQ", ("dsq", False))],
)
def test_status_column_sets_result_status(api, code, expected_values):
    api.import_file(f"Name,S1,Status\nElena Costa,99,{code}")

    assert api.list_standings("status", "isOutOfCompetition") == [expected_values]


def test_dry_run_counts_and_changes_nothing(api, tournament):
    create_scored_entry(tournament, "Anika Rao", [100, 101])

    summary = api.import_file("Name,S1,S2,S3\nAnika Rao,100,102,103", dryRun=True).json

    counts = [summary[f"{kind}ScoreCount"] for kind in ("new", "replaced", "unchanged")]
    assert counts == [1, 1, 1]
    assert api.list_standings("total")[0] == (201,)


def test_import_logs_replaced_value(api, entry):
    api.save_score(entry, score=101)

    api.import_file("Name,S1\nElena Costa,102")

    assert api.list_history() == [(102, "current"), (101, "replaced")]


def test_repeated_import_changes_nothing(api):
    text = "Name,S1,X,Status\nElena Costa,99,4,DNF\nNew Guest,98,3,RPO"
    api.import_file(text, createGuests=True)
    standings = api.get_json("standings")

    api.import_file(text, createGuests=True)

    assert api.get_json("standings") == standings


def test_importing_export_does_not_deduct_penalty_twice(api, tournament):
    PenaltyFactory(entry=create_scored_entry(tournament, "Anika Rao", [100]))
    export = api.send_request("GET", f"{api.path}/standings.csv")

    response = api.import_file(export.text)

    assert response.json["unchangedScoreCount"] == 1
    assert api.list_standings("total")[0] == (98,)


def test_guest_gets_club_division_and_start_number(api, tournament):
    tournament.divisions = ["Women"]

    api.import_file("Bib,Name,Club,Class,S1\n7,Ida Berg,Lakeside,WOMEN,99", createGuests=True)

    rows = api.list_standings("name", "homeClub", "division", "startNumber")
    assert rows[0] == ("Ida Berg", "Lakeside", "Women", 7)


@pytest.mark.parametrize(
    ("row", "expected_error"),
    [
        (",Nobody,99,,,", ("Name", "unknown_athlete")),
        ("5,,99,,,", ("Bib", "unknown_athlete")),
        (",,99,,,", (None, "athlete_missing")),
        ("114,Anika Rao,99,,,", ("Name", "start_number_mismatch")),
        ("114,,109.1,,,", ("S1", "invalid_decimal_score")),
        ("114,,99.25,,,", ("S1", "cell_too_many_decimals")),
        ("114,,abc,,,", ("S1", "cell_not_number")),
        ("114,,99,98,,", ("S7", "invalid_series_number")),
        ("114,,99,,61,", ("X", "invalid_inner_tens")),
        ("114,,99,,,sick", ("Status", "cell_unknown_result_status")),
    ],
)
def test_row_error_names_row_and_column(api, row, expected_error):
    assert list_errors(api, f"Bib,Name,S1,S7,X,Status\n{row}") == [(2, *expected_error)]


def test_ambiguous_name_is_error_even_with_guests(api, tournament):
    create_scored_entry(tournament, "Elena Costa")

    errors = list_errors(api, "Name,S1\nElena Costa,99", createGuests=True)

    assert errors == [(2, "Name", "ambiguous_athlete")]


def test_second_row_of_same_athlete_is_error(api):
    errors = list_errors(api, "Bib,Name,S1\n114,,99\n,Elena Costa,98")

    assert errors == [(3, "Name", "duplicate_athlete")]


def test_one_invalid_row_imports_nothing(api):
    response = api.import_file("Name,S1\nElena Costa,99\nNew Guest,200", createGuests=True)

    assert response.status_code == 422
    assert api.list_standings("name", "total") == [("Elena Costa", None)]


def test_file_without_series_columns_returns_422(api):
    response = api.import_file("Name,Total\nElena Costa,620")

    assert response.json["code"] == "series_columns_not_found"


def test_finished_tournament_refuses_import(api, tournament):
    tournament.status = TournamentStatus.FINISHED

    assert api.import_file("Name,S1\nElena Costa,99").status_code == 409
