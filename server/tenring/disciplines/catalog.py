"""ISSF-style disciplines and their target faces."""

from dataclasses import dataclass
from enum import StrEnum

SHOTS_PER_SERIES = 10
DEFAULT_SERIES_COUNT = 6
MAX_SERIES_COUNT = 12


class DisciplineKey(StrEnum):
    AIR_RIFLE_10M = "air_rifle_10m"
    AIR_PISTOL_10M = "air_pistol_10m"
    PISTOL_25M = "pistol_25m"
    RIFLE_PRONE_50M = "rifle_prone_50m"
    RIFLE_THREE_POSITIONS_50M = "rifle_three_positions_50m"
    OTHER_DECIMAL = "other_decimal"
    OTHER_INTEGER = "other_integer"


@dataclass(frozen=True)
class TargetFace:
    ten_ring_diameter_mm: float
    ring_width_mm: float
    calibre_mm: float
    inner_ten_radius_mm: float
    black_diameter_mm: float


@dataclass(frozen=True)
class Discipline:
    key: DisciplineKey
    is_decimal: bool
    distance_meters: int | None = None
    duration_minutes: int | None = None
    target_face: TargetFace | None = None
    default_series_count: int = DEFAULT_SERIES_COUNT
    shots_per_series: int = SHOTS_PER_SERIES

    @property
    def max_series_tenths(self) -> int:
        return 1090 if self.is_decimal else 1000


AIR_RIFLE_FACE = TargetFace(0.5, 2.5, 4.5, 2.0, 30.5)
AIR_PISTOL_FACE = TargetFace(11.5, 8, 4.5, 4.75, 59.5)
PRECISION_PISTOL_FACE = TargetFace(50, 25, 5.6, 15.3, 200)
SMALLBORE_RIFLE_FACE = TargetFace(10.4, 8, 5.6, 5.3, 112.4)

DISCIPLINES = {
    discipline.key: discipline
    for discipline in (
        Discipline(DisciplineKey.AIR_RIFLE_10M, True, 10, 75, AIR_RIFLE_FACE),
        Discipline(DisciplineKey.AIR_PISTOL_10M, False, 10, 75, AIR_PISTOL_FACE),
        Discipline(DisciplineKey.PISTOL_25M, False, 25, None, PRECISION_PISTOL_FACE),
        Discipline(DisciplineKey.RIFLE_PRONE_50M, True, 50, 50, SMALLBORE_RIFLE_FACE),
        Discipline(DisciplineKey.RIFLE_THREE_POSITIONS_50M, False, 50, 90, SMALLBORE_RIFLE_FACE),
        Discipline(DisciplineKey.OTHER_DECIMAL, True),
        Discipline(DisciplineKey.OTHER_INTEGER, False),
    )
}
