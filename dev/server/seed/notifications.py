from datetime import timedelta
from typing import Any

import time_machine
from sqlalchemy import select

from seed.club import DemoClub
from tenring.extensions import db
from tenring.notifications.inbox import mark_all_notifications_read
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.tournaments.links import get_app_path
from tenring.tournaments.models import Registration, Tournament
from tenring.training.models import Drill
from tenring.users.models import User


def seed_notifications(demo: DemoClub) -> None:
    recipients = [demo.athlete, demo.junior, demo.guardian, demo.organizer]
    _seed_earlier_notifications(demo, recipients)
    for user in recipients:
        mark_all_notifications_read(user.id)
    _seed_unread_notifications(demo)


def _seed_earlier_notifications(demo: DemoClub, recipients: list[User]) -> None:
    _send_backdated(
        demo,
        [demo.athlete],
        "eligibility.license_verified",
        timedelta(days=20),
        category=NotificationCategory.CLUB,
        link=f"documents/{demo.athlete.id}",
        name=demo.athlete.name,
    )
    _send_backdated(
        demo,
        recipients,
        "eligibility.waiver_published",
        timedelta(days=4),
        category=NotificationCategory.CLUB,
        link="waivers",
        waiver="Range safety rules",
        version=3,
    )
    winter_open = db.session.scalars(select(Tournament).filter_by(name="Winter Open")).one()
    _send_backdated(
        demo,
        recipients,
        "tournaments.schedule_published",
        timedelta(days=2),
        category=NotificationCategory.TOURNAMENTS,
        link=get_app_path(winter_open),
        tournament=winter_open.name,
    )


def _seed_unread_notifications(demo: DemoClub) -> None:
    drill = db.session.scalars(select(Drill).filter_by(title="Hold stability drill")).one()
    _send_backdated(
        demo,
        [demo.athlete, demo.junior, demo.guardian],
        "training.drill_assigned",
        timedelta(days=1),
        category=NotificationCategory.TRAINING,
        link=f"drills/{drill.id}",
        drill=drill.title,
        coach=demo.coach.name,
    )
    offer = db.session.scalars(
        select(Registration).where(
            Registration.user_id == demo.athlete.id, Registration.offered_at.is_not(None)
        )
    ).one()
    _send_backdated(
        demo,
        [demo.athlete],
        "tournaments.paid_offer",
        timedelta(hours=16),
        category=NotificationCategory.TOURNAMENTS,
        link=get_app_path(offer.tournament),
        tournament=offer.tournament.name,
        athlete=demo.athlete.name,
        deadline=offer.expires_at.astimezone(demo.club.zone),
    )


def _send_backdated(
    demo: DemoClub, users: list[User], kind: str, age: timedelta, **options: Any
) -> None:
    with time_machine.travel(-age):
        send_notification([user.id for user in users], kind, club_id=demo.club.id, **options)
