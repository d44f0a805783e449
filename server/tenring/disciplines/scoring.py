"""Score validation. Scores are integer tenths, because sums of floats misrank athletes."""

from tenring.core.errors import InvalidInputError
from tenring.disciplines.catalog import SHOTS_PER_SERIES, Discipline

INNER_TEN_TENTHS = 100


def validate_series(discipline: Discipline, score_tenths: int, inner_tens: int | None) -> None:
    max_score = discipline.max_series_tenths // 10
    is_in_range = 0 <= score_tenths <= discipline.max_series_tenths
    if discipline.is_decimal and not is_in_range:
        raise InvalidInputError(
            "invalid_decimal_score",
            f"score={score_tenths / 10} must be between 0 and {max_score}.0",
            {"field": "score", "max": max_score},
        )
    if not discipline.is_decimal and (not is_in_range or score_tenths % 10):
        raise InvalidInputError(
            "invalid_integer_score",
            f"score={score_tenths / 10} must be a whole number between 0 and {max_score}",
            {"field": "score", "max": max_score},
        )

    max_inner_tens = min(SHOTS_PER_SERIES, score_tenths // INNER_TEN_TENTHS)
    if inner_tens is not None and not 0 <= inner_tens <= max_inner_tens:
        raise InvalidInputError(
            "invalid_inner_tens",
            f"innerTens={inner_tens} must be between 0 and {max_inner_tens} "
            f"for score={score_tenths / 10}",
            {"field": "innerTens", "max": max_inner_tens},
        )
