import factory

from tenring.disciplines.catalog import DisciplineKey
from tenring.lanes.models import Lane
from tests.support.factories import BaseFactory, ClubFactory


class LaneFactory(BaseFactory):
    class Meta:
        model = Lane

    club = factory.SubFactory(ClubFactory)
    name = factory.Sequence(lambda index: f"Lane {index + 1}")
    discipline = DisciplineKey.AIR_RIFLE_10M
