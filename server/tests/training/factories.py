from datetime import UTC, datetime

import factory

from tenring.disciplines.catalog import DisciplineKey
from tenring.training.models import (
    AttendanceRecord,
    AttendanceStatus,
    Drill,
    DrillAssignment,
    PracticeSession,
    PracticeStatus,
)
from tests.support.factories import AthleteFactory, BaseFactory, ClubFactory, CoachFactory


class PracticeSessionFactory(BaseFactory):
    """`series_tenths` lists the totals of its series."""

    class Meta:
        model = PracticeSession

    class Params:
        series_tenths = (1000, 1020)

    user = factory.SubFactory(AthleteFactory)
    discipline = DisciplineKey.AIR_RIFLE_10M
    date = factory.LazyFunction(lambda: datetime.now(UTC).date())
    status = PracticeStatus.FINISHED
    series = factory.LazyAttribute(
        lambda session: [
            {"score_tenths": tenths, "inner_tens": 0, "shots": []}
            for tenths in session.series_tenths
        ]
    )
    series_count = factory.LazyAttribute(lambda session: len(session.series_tenths))
    total_tenths = factory.LazyAttribute(lambda session: sum(session.series_tenths))
    shot_count = factory.LazyAttribute(lambda session: 10 * len(session.series_tenths))


class AttendanceRecordFactory(BaseFactory):
    """Requires `group_id` and `user_id`."""

    class Meta:
        model = AttendanceRecord

    date = factory.LazyFunction(lambda: datetime.now(UTC).date())
    status = AttendanceStatus.PRESENT


class DrillFactory(BaseFactory):
    class Meta:
        model = Drill

    class Params:
        club = factory.SubFactory(ClubFactory)

    club_id = factory.SelfAttribute("club.id")
    author = factory.SubFactory(CoachFactory, club=factory.SelfAttribute("..club"))
    title = "Hold stability drill"
    body_html = "<p>Hold for ten seconds.</p>"


class DrillAssignmentFactory(BaseFactory):
    class Meta:
        model = DrillAssignment

    class Params:
        club = factory.SubFactory(ClubFactory)

    drill = factory.SubFactory(DrillFactory, club=factory.SelfAttribute("..club"))
    user = factory.SubFactory(AthleteFactory, club=factory.SelfAttribute("..club"))
    coach = factory.SelfAttribute("drill.author")
