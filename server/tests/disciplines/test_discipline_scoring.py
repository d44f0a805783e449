import pytest
from marshmallow import ValidationError

from tenring.core.errors import InvalidInputError
from tenring.disciplines.catalog import DISCIPLINES, DisciplineKey
from tenring.disciplines.schemas import Tenths
from tenring.disciplines.scoring import validate_series

RIFLE = DISCIPLINES[DisciplineKey.AIR_RIFLE_10M]
PISTOL = DISCIPLINES[DisciplineKey.AIR_PISTOL_10M]


@pytest.mark.parametrize(
    ("discipline", "score_tenths", "inner_tens"),
    [(RIFLE, 0, 0), (RIFLE, 1043, None), (RIFLE, 1090, 10), (PISTOL, 1000, 10), (PISTOL, 300, 3)],
)
def test_validate_series_accepts_boundary_values(discipline, score_tenths, inner_tens):
    assert validate_series(discipline, score_tenths, inner_tens) is None


@pytest.mark.parametrize(
    ("discipline", "score_tenths", "inner_tens", "expected_code"),
    [
        (RIFLE, 1091, 0, "invalid_decimal_score"),
        (RIFLE, -1, 0, "invalid_decimal_score"),
        (PISTOL, 1010, 0, "invalid_integer_score"),
        (PISTOL, 955, 0, "invalid_integer_score"),
        (RIFLE, 1090, 11, "invalid_inner_tens"),
        (RIFLE, 999, 10, "invalid_inner_tens"),
        (PISTOL, 950, -1, "invalid_inner_tens"),
    ],
)
def test_validate_series_rejects_invalid_values(
    discipline, score_tenths, inner_tens, expected_code
):
    with pytest.raises(InvalidInputError) as error:
        validate_series(discipline, score_tenths, inner_tens)

    assert error.value.code == expected_code


def test_tenths_field_reads_every_series_score_exactly():
    all_tenths = list(range(1091))

    assert [Tenths().deserialize(tenths / 10) for tenths in all_tenths] == all_tenths


@pytest.mark.parametrize("value", [104.35, 1e9, float("nan"), float("inf"), "ten", True])
def test_tenths_field_rejects_invalid_value(value):
    with pytest.raises(ValidationError):
        Tenths().deserialize(value)


@pytest.mark.parametrize(("tenths", "expected"), [(1043, 104.3), (0, 0), (None, None)])
def test_tenths_field_writes_points(tenths, expected):
    assert Tenths().serialize("score", {"score": tenths}) == expected
