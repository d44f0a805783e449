from datetime import timedelta

from sqlalchemy import select

from seed.club import DemoClub
from seed.document_images import draw_card
from seed.files import store_image
from tenring.core.i18n import Locale
from tenring.extensions import db
from tenring.logistics.models import LogisticsItem, LogisticsStatus
from tenring.logistics.templates import add_starter_items
from tenring.tournaments.models import Tournament

DONE_ITEM_COUNT = 9


def seed_logistics(demo: DemoClub, tournament: Tournament) -> None:
    add_starter_items(tournament.id, Locale.ENGLISH)
    items = db.session.scalars(
        select(LogisticsItem)
        .where(LogisticsItem.tournament_id == tournament.id)
        .order_by(LogisticsItem.due_on, LogisticsItem.title)
    ).all()
    owners = [demo.organizer, demo.organizer, demo.coach, demo.adults[6]]
    for index, item in enumerate(items):
        item.owner = owners[index % len(owners)]

    approval, permit, *other_items = items
    for item in [approval, *other_items][:DONE_ITEM_COUNT]:
        item.status = LogisticsStatus.DONE
    details = {
        "Event": tournament.name,
        "Host": demo.club.name,
        "Date": f"{tournament.start_date:%d %b %Y}",
    }
    card = draw_card("National Shooting Federation", "#1B3A63", details)
    approval.attachments = [store_image(demo.organizer, "approval.jpg", card)]
    permit.status = LogisticsStatus.DOING
    permit.due_on = demo.club.today - timedelta(days=2)
    permit.notes = "Sent to the town hall. They still need the site plan."
