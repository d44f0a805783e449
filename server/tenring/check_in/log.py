"""The range log: every check-in within a range of dates."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import aliased, joinedload

from tenring.bookings.models import CheckIn
from tenring.clubs.models import Club
from tenring.core.i18n import Locale, translate_text
from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db
from tenring.users.models import User

COLUMN_KEYS = ("date", "time", "athlete", "lanes", "tournaments", "checked_in_by", "note")


def fetch_log_page(
    club: Club, from_date: date | None, to_date: date | None, cursor: str | None, limit: int
) -> Page:
    statement = (
        select(CheckIn)
        .options(joinedload(CheckIn.user), joinedload(CheckIn.created_by))
        .where(*_build_log_filters(club, from_date, to_date))
    )
    sort_columns = [CheckIn.created_at, CheckIn.id]
    return fetch_page(statement, sort_columns, cursor=cursor, limit=limit, descending=True)


def build_log_header(locale: Locale) -> list[str]:
    return [translate_text(f"check_in.columns.{key}", locale) for key in COLUMN_KEYS]


def list_log_rows(
    club: Club, locale: Locale, from_date: date | None, to_date: date | None
) -> list[list[str]]:
    """Dates and times are in the club's time zone."""
    official = aliased(User)
    rows = db.session.execute(
        select(
            CheckIn.day,
            CheckIn.created_at,
            User.name,
            CheckIn.lane_names,
            CheckIn.tournament_names,
            official.name,
            CheckIn.is_override,
        )
        .join(CheckIn.user)
        .join(official, CheckIn.created_by)
        .where(*_build_log_filters(club, from_date, to_date))
        .order_by(CheckIn.created_at)
    ).all()
    zone = club.zone
    deleted_name = translate_text("core.former_athlete", locale)
    override_note = translate_text("check_in.override_note", locale)
    return [
        [
            day.isoformat(),
            f"{created_at.astimezone(zone):%H:%M}",
            name or deleted_name,
            ", ".join(lane_names),
            ", ".join(tournament_names),
            official_name or deleted_name,
            override_note if is_override else "",
        ]
        for day, created_at, name, lane_names, tournament_names, official_name, is_override in rows
    ]


def _build_log_filters(
    club: Club, from_date: date | None, to_date: date | None
) -> list[ColumnElement[bool]]:
    filters = [CheckIn.club_id == club.id]
    if from_date:
        filters.append(CheckIn.created_at >= club.get_day_start(from_date))
    if to_date:
        filters.append(CheckIn.created_at < club.get_day_start(to_date + timedelta(days=1)))
    return filters
