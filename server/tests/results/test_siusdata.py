import pytest

from tenring.core.tables import read_rows
from tenring.disciplines.catalog import DISCIPLINES, DisciplineKey
from tenring.results.imports.siusdata import read_siusdata


def build_shot(primary="10", secondary="10.4", *, kind=1, inner_ten=0, manual_status=0, demo=0):
    return (
        f"114;{primary};{kind};7;{secondary};900;18:44:15.15;{inner_ten};6.1;-7.8;1;23.1;0;{demo};"
        f"27;0;{manual_status};0;0;0;7;3;2209945515;0;0;0;63;0\n"
    )


def read_shots(text, discipline=DisciplineKey.PISTOL_25M):
    return read_siusdata(read_rows(text.encode()), DISCIPLINES[discipline], series_count=2)


def read_series(text, **options):
    _, [record] = read_shots(text, **options)
    return record.values_by_series


def test_ten_shots_form_one_series_in_file_order():
    text = build_shot(inner_ten=1) * 10 + build_shot("9", "9.9") * 3

    assert read_series(text) == {1: (1000, 10), 2: (270, 0)}


@pytest.mark.parametrize("values", [{"kind": 0}, {"kind": 8}, {"manual_status": 2}])
def test_sighter_final_and_ignored_shots_do_not_count(values):
    assert read_series(build_shot(**values) + build_shot("7", "7.2")) == {1: (70, 0)}


def test_miss_flagged_as_demonstration_counts_as_shot():
    text = build_shot("0", "0", demo=1) + build_shot() * 10

    assert read_series(text) == {1: (900, 0), 2: (100, 0)}


@pytest.mark.parametrize("scores", [("10", "10.4"), ("10.4", "0"), ("10,4", "10")])
@pytest.mark.parametrize(
    ("discipline", "expected_tenths"),
    [(DisciplineKey.AIR_RIFLE_10M, 104), (DisciplineKey.AIR_PISTOL_10M, 100)],
)
def test_discipline_selects_decimal_or_integer_value(scores, discipline, expected_tenths):
    assert read_series(build_shot(*scores), discipline=discipline) == {1: (expected_tenths, 0)}


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        (build_shot() * 21, (21, "too_many_match_shots")),
        (build_shot("11"), (1, "cell_invalid_shot")),
        (build_shot("8", "8.1", inner_ten=1), (1, "invalid_inner_tens")),
        (build_shot() + "114;10;1", (2, "row_not_shot")),
    ],
    ids=["too many shots", "shot out of range", "inner ten below ten", "truncated row"],
)
def test_invalid_shots_give_row_error(text, expected_error):
    table, _ = read_shots(text)

    assert [(error.row, error.code) for error in table.errors] == [expected_error]


def test_import_recognizes_format_and_matches_start_number(api, entry):
    api.import_file(build_shot(inner_ten=1) * 10)

    assert api.list_standings("name", "total", "innerTens") == [("Elena Costa", 104, 10)]


def test_unknown_start_number_becomes_guest(api):
    api.import_file(build_shot(), createGuests=True)

    assert api.list_standings("name", "startNumber") == [("Bib 114", 114)]
