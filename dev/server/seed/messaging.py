from datetime import UTC, datetime, timedelta
from typing import Any

from sqlalchemy import select

from seed.club import DemoClub
from tenring.extensions import db
from tenring.messaging.models import (
    ContentReport,
    InviteAnswer,
    InviteResponse,
    Message,
    MessageKind,
    ReportReason,
    Thread,
    ThreadKind,
    ThreadState,
    UserBlock,
)
from tenring.messaging.participants import list_participant_ids
from tenring.tournaments.models import Tournament
from tenring.training.models import PracticeSession, PracticeStatus
from tenring.users.models import User

# The sender, the hours before the most recent 20:00, and the text.
Line = tuple[User, float, str]


def seed_messaging(demo: DemoClub) -> None:
    _seed_announcements(demo)
    _seed_performance_squad(demo)
    _seed_junior_squad(demo)
    _seed_direct_threads(demo)
    _seed_report(demo)


def _seed_announcements(demo: DemoClub) -> None:
    organizer = demo.organizer
    club_lines = [
        (
            organizer,
            290.3,
            "Version 3 of the range safety rules is out. Please sign it in the app.",
        ),
        (organizer, 121.6, "Lanes 1 to 6 have new electronic targets. Thanks to all who helped!"),
        (
            organizer,
            5.4,
            "The compressor is serviced on Monday, so fill your cylinders before then.",
        ),
    ]
    _add_thread(demo, club_lines, unread_count=1, kind=ThreadKind.CLUB)
    tournament_lines = [
        (organizer, 50, "The relays are published. Check your lane under Schedule."),
        (organizer, 10.2, "Equipment control opens one hour before your relay. Good shooting!"),
    ]
    tournament = _get_tournament("Winter Open")
    _add_thread(demo, tournament_lines, kind=ThreadKind.TOURNAMENT, tournament=tournament)


def _seed_performance_squad(demo: DemoClub) -> None:
    lines = [
        (demo.adults[1], 27, "Does anyone have a spare buttplate screw? Mine gave up mid-series."),
        (demo.athlete, 26.8, "I have two. I’ll leave one in your locker."),
        (demo.coach, 0.72, "Strong week, everyone. Next goal: a full squad at the Spring Cup."),
        (demo.coach, 0.7, ""),
    ]
    group = demo.performance_squad
    messages = _add_thread(demo, lines, unread_count=2, kind=ThreadKind.GROUP, group=group)
    _attach_invitation(messages[-1], "Spring Cup", demo.adults[1:7], declined_athletes=[])


def _seed_junior_squad(demo: DemoClub) -> None:
    lines = [
        (demo.coach, 2.02, "Good session, everyone. Follow-through looked much calmer."),
        (demo.coach, 2, ""),
        (demo.junior, 1.95, "Can I shoot the afternoon relay?"),
    ]
    messages = _add_thread(
        demo, lines, unread_count=1, kind=ThreadKind.GROUP, group=demo.junior_squad
    )
    _attach_invitation(messages[1], "Air Pistol League Night", demo.juniors[1:4], demo.juniors[4:5])


def _seed_direct_threads(demo: DemoClub) -> None:
    feedback_lines = [
        (demo.athlete, 30, "My fourth series drops every time. Can you take a look?"),
        (demo.coach, 28, "You speed up after 30 shots. Put the rifle down for a minute there."),
        (demo.coach, 27.98, "The first three series are final-level, by the way."),
        (demo.athlete, 27.5, "Thanks, I’ll try that in the match!"),
    ]
    message = _add_direct_thread(demo, feedback_lines)[0]
    message.kind = MessageKind.PRACTICE
    message.practice_session_id = db.session.scalar(
        select(PracticeSession.id)
        .filter_by(user_id=demo.athlete.id, status=PracticeStatus.FINISHED)
        .where(PracticeSession.date <= message.created_at.date())
        .order_by(PracticeSession.date.desc())
    )
    junior_lines = [
        (demo.coach, 51.2, "Leo, your jacket is getting tight. Try the club’s size 44 next time."),
        (demo.junior, 50.6, "Will do. Can I borrow it for matches too?"),
        (demo.guardian, 49.9, "Thanks, Daniel. We’ll come ten minutes early for the fitting."),
    ]
    _add_direct_thread(demo, junior_lines)
    license_lines = [
        (demo.athlete, 74.7, "My new license card is still in the post. Can I train meanwhile?"),
        (demo.organizer, 73.9, "Of course, on the open lanes. Upload it when it arrives."),
    ]
    _add_direct_thread(demo, license_lines)


def _seed_report(demo: DemoClub) -> None:
    author = demo.adults[22]
    lines = [
        (author, 100, "Earn €500 a week from home! Join my supplements team, ask me how."),
        (demo.athlete, 99, "Please stop sending me these."),
    ]
    message = _add_direct_thread(demo, lines)[0]
    report = ContentReport(
        club_id=demo.club.id,
        reporter=demo.athlete,
        author=author,
        message_id=message.id,
        reason=ReportReason.SPAM,
        note="Half of the squad got this too.",
        content=message.body,
        created_at=datetime.now(UTC) - timedelta(hours=22),
    )
    db.session.add_all([report, UserBlock(blocker_id=demo.athlete.id, blocked_id=author.id)])


def _add_direct_thread(demo: DemoClub, lines: list[Line]) -> list[Message]:
    """The senders of the first two lines are the parties."""
    first_id, second_id = sorted(sender.id for sender, _, _ in lines[:2])
    return _add_thread(
        demo, lines, kind=ThreadKind.DIRECT, first_user_id=first_id, second_user_id=second_id
    )


def _add_thread(
    demo: DemoClub, lines: list[Line], unread_count: int = 0, **values: Any
) -> list[Message]:
    thread = Thread(club=demo.club, last_sequence=len(lines), **values)
    messages = [
        Message(
            thread=thread,
            sequence=sequence,
            sender=sender,
            body=body,
            created_at=_get_last_evening(demo) - timedelta(hours=age_hours),
        )
        for sequence, (sender, age_hours, body) in enumerate(lines, start=1)
    ]
    db.session.add_all(messages)
    db.session.flush()
    for user_id in list_participant_ids(thread):
        is_last_sender = user_id == messages[-1].sender_id
        sequence = len(lines) if is_last_sender else len(lines) - unread_count
        db.session.add(ThreadState(thread_id=thread.id, user_id=user_id, read_sequence=sequence))
    return messages


def _attach_invitation(
    message: Message,
    tournament_name: str,
    accepted_athletes: list[User],
    declined_athletes: list[User],
) -> None:
    message.kind = MessageKind.INVITE
    message.tournament_id = _get_tournament(tournament_name).id
    for athlete in [*accepted_athletes, *declined_athletes]:
        answer = InviteAnswer.ACCEPTED if athlete in accepted_athletes else InviteAnswer.DECLINED
        db.session.add(InviteResponse(message_id=message.id, user_id=athlete.id, answer=answer))


def _get_last_evening(demo: DemoClub) -> datetime:
    evening = demo.club.get_day_start(demo.club.today) + timedelta(hours=20)
    return evening if evening <= datetime.now(UTC) else evening - timedelta(days=1)


def _get_tournament(name: str) -> Tournament:
    return db.session.scalars(select(Tournament).filter_by(name=name)).one()
