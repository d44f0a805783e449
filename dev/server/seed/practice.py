import math
from datetime import timedelta
from random import Random

from seed.club import DemoClub
from tenring.disciplines.catalog import DISCIPLINES, SHOTS_PER_SERIES, Discipline, DisciplineKey
from tenring.extensions import db
from tenring.training.models import PracticeFeedback, PracticeSession, PracticeStatus, Series, Shot
from tenring.users.models import User

AIR_RIFLE = DISCIPLINES[DisciplineKey.AIR_RIFLE_10M]
AIR_PISTOL = DISCIPLINES[DisciplineKey.AIR_PISTOL_10M]
SERIES_COUNT = 6
SHOT_COUNT = SERIES_COUNT * SHOTS_PER_SERIES
# Decimal totals of 60 shots, oldest first.
RISING_TOTALS = [617.4, 618.9, 618.1, 620.3, 619.5, 621.8, 621.0, 623.4, 622.6, 625.1, 624.2, 627.3]
FALLING_TOTALS = [622.5, 623.8, 622.9, 623.1, 618.0, 615.6, 614.2]
STEADY_OFFSETS = [-2.1, 0.4, 2.6, -0.8, 1.2, 0.3]


def seed_practice(demo: DemoClub) -> None:
    _add_sessions(demo, demo.athlete, AIR_PISTOL, [574.0, 579.5, 577.0, 584.0], age_days=6)
    *_, previous_session, best_session = _add_sessions(demo, demo.athlete, AIR_RIFLE, RISING_TOTALS)
    best_session.notes = "Lowered the butt plate by 2 mm. The hold settled much sooner."
    _add_sessions(demo, demo.adults[5], AIR_RIFLE, FALLING_TOTALS)
    for athlete, level in (
        (demo.adults[1], 628),
        (demo.adults[2], 626),
        (demo.adults[3], 625),
        (demo.adults[7], 616),
        (demo.junior, 604),
        (demo.juniors[1], 588),
        (demo.organizer, 598),
    ):
        totals = [level + offset for offset in STEADY_OFFSETS]
        _add_sessions(demo, athlete, AIR_RIFLE, totals, age_days=demo.random.randint(2, 9))
    db.session.flush()
    db.session.add(
        PracticeFeedback(
            session_id=previous_session.id,
            author=demo.coach,
            body="Good rhythm. Your group sits high and right, so try one click down and left.",
        )
    )


def _add_sessions(
    demo: DemoClub, athlete: User, discipline: Discipline, totals: list[float], age_days: int = 1
) -> list[PracticeSession]:
    """Add one session every four days. The last one is `age_days` old."""
    sessions = []
    for index, total in enumerate(totals):
        shots = [
            _build_shot(demo.random, discipline, tenths)
            for tenths in _split_total(demo.random, total)
        ]
        series = [_build_series(shots[offset::SERIES_COUNT]) for offset in range(SERIES_COUNT)]
        session = PracticeSession(
            user=athlete,
            discipline=discipline.key,
            date=demo.club.today - timedelta(days=age_days + 4 * (len(totals) - 1 - index)),
            status=PracticeStatus.FINISHED,
            series_count=SERIES_COUNT,
            series=series,
            total_tenths=sum(shot["score_tenths"] for shot in shots),
            shot_count=SHOT_COUNT,
        )
        sessions.append(session)
    db.session.add_all(sessions)
    return sessions


def _split_total(random: Random, total: float) -> list[int]:
    """Return shot values in tenths that add up to about `total`."""
    # The distances of shots from the centre follow a Weibull distribution of shape 2.
    weights = [random.weibullvariate(1, 2) for _ in range(SHOT_COUNT)]
    scale = (109 * SHOT_COUNT - total * 10) / sum(weights)
    return [109 - round(weight * scale) for weight in weights]


def _build_shot(random: Random, discipline: Discipline, tenths: int) -> Shot:
    """Place a shot of this value, mostly high and right. 10 m faces have equally spaced tenths."""
    face = discipline.target_face
    radius_mm = (110 - tenths - random.uniform(0.1, 0.9)) * face.ring_width_mm / 10
    angle = random.vonmisesvariate(math.radians(55), 0.8)
    return Shot(
        score_tenths=tenths if discipline.is_decimal else tenths - tenths % 10,
        is_inner_ten=radius_mm <= face.inner_ten_radius_mm,
        x=round(radius_mm * math.cos(angle), 2),
        y=round(radius_mm * math.sin(angle), 2),
    )


def _build_series(shots: list[Shot]) -> Series:
    return Series(
        score_tenths=sum(shot["score_tenths"] for shot in shots),
        inner_tens=sum(shot["is_inner_ten"] for shot in shots),
        shots=shots,
    )
