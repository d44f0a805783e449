import factory

from tenring.messaging.models import (
    ContentReport,
    Message,
    MessageKind,
    ReportReason,
    Thread,
    ThreadKind,
    UserBlock,
)
from tests.support.factories import AthleteFactory, BaseFactory, ClubFactory, GroupFactory
from tests.tournaments.factories import TournamentFactory


class ClubThreadFactory(BaseFactory):
    class Meta:
        model = Thread

    club = factory.SubFactory(ClubFactory)
    kind = ThreadKind.CLUB


class GroupThreadFactory(ClubThreadFactory):
    kind = ThreadKind.GROUP
    group = factory.SubFactory(GroupFactory, club=factory.SelfAttribute("..club"))


class TournamentThreadFactory(ClubThreadFactory):
    kind = ThreadKind.TOURNAMENT
    tournament = factory.SubFactory(TournamentFactory, club=factory.SelfAttribute("..club"))


class DirectThreadFactory(ClubThreadFactory):
    """Requires `users`, the two parties in any order."""

    class Params:
        users = ()

    kind = ThreadKind.DIRECT
    first_user_id = factory.LazyAttribute(lambda thread: min(user.id for user in thread.users))
    second_user_id = factory.LazyAttribute(lambda thread: max(user.id for user in thread.users))


class MessageFactory(BaseFactory):
    """Appends a message to `thread`."""

    class Meta:
        model = Message

    thread = factory.SubFactory(ClubThreadFactory)
    sender = factory.SubFactory(AthleteFactory, club=factory.SelfAttribute("..thread.club"))
    body = "See you at the range."

    @factory.lazy_attribute
    def sequence(self):
        self.thread.last_sequence += 1
        return self.thread.last_sequence


class InviteMessageFactory(MessageFactory):
    class Params:
        tournament = factory.SubFactory(
            TournamentFactory, club=factory.SelfAttribute("..thread.club")
        )

    kind = MessageKind.INVITE
    tournament_id = factory.SelfAttribute("tournament.id")


class UserBlockFactory(BaseFactory):
    class Meta:
        model = UserBlock


class ContentReportFactory(BaseFactory):
    """An open report of `message`."""

    class Meta:
        model = ContentReport

    class Params:
        message = factory.SubFactory(MessageFactory)

    club_id = factory.SelfAttribute("message.thread.club_id")
    message_id = factory.SelfAttribute("message.id")
    author = factory.SelfAttribute("message.sender")
    content = factory.SelfAttribute("message.body")
    reporter = factory.SubFactory(
        AthleteFactory, club=factory.SelfAttribute("..message.thread.club")
    )
    reason = ReportReason.SPAM
    note = "Third time this week."
