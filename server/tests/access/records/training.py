from tests.messaging.factories import (
    ClubThreadFactory,
    ContentReportFactory,
    DirectThreadFactory,
    GroupThreadFactory,
    InviteMessageFactory,
    MessageFactory,
    TournamentThreadFactory,
)
from tests.support.factories import GroupFactory
from tests.training.factories import (
    AttendanceRecordFactory,
    DrillAssignmentFactory,
    DrillFactory,
    PracticeSessionFactory,
)


def add_training(records):
    club, athlete = records.club, records.athlete
    records.group = GroupFactory(club=club, coach=records.coach, members=[athlete, records.junior])
    AttendanceRecordFactory(group_id=records.group.id, user_id=athlete.id)
    records.practice_notes = "Sore shoulder in the second series"
    records.practice = PracticeSessionFactory(user=athlete, notes=records.practice_notes)
    records.drill = DrillFactory(club=club, author=records.coach)
    records.drill_assignment = DrillAssignmentFactory(club=club, drill=records.drill, user=athlete)


def add_messages(records):
    club, coach = records.club, records.coach
    records.direct_thread = DirectThreadFactory(club=club, users=[records.athlete, coach])
    records.message_body = "Can we talk before the next session?"
    records.message = MessageFactory(
        thread=records.direct_thread, sender=records.athlete, body=records.message_body
    )
    records.junior_thread = DirectThreadFactory(club=club, users=[records.junior, coach])
    records.group_thread = GroupThreadFactory(club=club, group=records.group)
    records.invitation = InviteMessageFactory(
        thread=records.group_thread, sender=coach, tournament=records.vacant_tournament
    )
    records.content_report = ContentReportFactory(
        message=records.invitation, reporter=records.junior
    )
    records.club_thread = ClubThreadFactory(club=club)
    MessageFactory(thread=records.club_thread, sender=records.organizer)
    records.tournament_thread = TournamentThreadFactory(club=club, tournament=records.tournament)
    MessageFactory(thread=records.tournament_thread, sender=records.organizer)
