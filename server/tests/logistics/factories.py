import factory

from tenring.logistics.models import LogisticsCategory, LogisticsItem
from tests.support.factories import AthleteFactory, BaseFactory
from tests.tournaments.factories import TournamentFactory


class LogisticsItemFactory(BaseFactory):
    class Meta:
        model = LogisticsItem

    tournament = factory.SubFactory(TournamentFactory)
    category = LogisticsCategory.PERMIT
    title = factory.Sequence(lambda index: f"Item {index}")
    owner = factory.SubFactory(AthleteFactory, club=factory.SelfAttribute("..tournament.club"))
