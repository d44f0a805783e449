from tenring.core.errors import InvalidInputError
from tenring.disciplines.catalog import Discipline
from tenring.disciplines.scoring import INNER_TEN_TENTHS, validate_series
from tenring.training.models import Series, Shot

MIN_HIT_TENTHS = 10
MAX_SHOT_TENTHS = 109
MAX_POSITION_MM = 1000


def is_valid_shot_score(score_tenths: int, *, is_decimal: bool) -> bool:
    is_in_range = score_tenths == 0 or MIN_HIT_TENTHS <= score_tenths <= MAX_SHOT_TENTHS
    return is_in_range and (is_decimal or score_tenths % 10 == 0)


def validate_practice_series(discipline: Discipline, series: Series) -> None:
    """Scores are never recomputed from positions, because imported ones are the target's own."""
    validate_series(discipline, series["score_tenths"], series["inner_tens"])
    shots = series["shots"]
    for shot in shots:
        if not _is_valid_shot(discipline, shot):
            raise InvalidInputError(
                "invalid_practice_scores", f"shot={shot} is invalid for discipline={discipline.key}"
            )

    score_tenths = sum(shot["score_tenths"] for shot in shots)
    inner_tens = sum(shot["is_inner_ten"] for shot in shots)
    if shots and (score_tenths, inner_tens) != (series["score_tenths"], series["inner_tens"]):
        raise InvalidInputError(
            "invalid_practice_scores",
            f"series must have its shots' score={score_tenths / 10} and innerTens={inner_tens}",
        )


def _is_valid_shot(discipline: Discipline, shot: Shot) -> bool:
    return (
        is_valid_shot_score(shot["score_tenths"], is_decimal=discipline.is_decimal)
        and (shot["score_tenths"] >= INNER_TEN_TENTHS or not shot["is_inner_ten"])
        and (shot["x"] is None) == (shot["y"] is None)
    )
