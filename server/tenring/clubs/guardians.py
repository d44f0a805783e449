"""Guardian links that are in force: approved, and the athlete is still a minor."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from tenring.clubs.models import AthleteLink, Club
from tenring.extensions import db


def list_dependent_links(guardian_id: UUID) -> list[AthleteLink]:
    """List the links to the children of `guardian_id`, in all clubs."""
    return _list_guardian_links(AthleteLink.follower_id == guardian_id)


def list_dependent_ids(club_id: UUID, guardian_id: UUID) -> set[UUID]:
    return {
        link.athlete_id for link in list_dependent_links(guardian_id) if link.club_id == club_id
    }


def list_guardian_ids(club_id: UUID, athlete_ids: Collection[UUID]) -> set[UUID]:
    return set().union(*map_guardian_ids(club_id, athlete_ids).values())


def include_guardian_ids(club_id: UUID, athlete_ids: Collection[UUID]) -> set[UUID]:
    """Return the athletes and their guardians: the recipients of a notification about them."""
    return {*athlete_ids, *list_guardian_ids(club_id, athlete_ids)}


def map_guardian_ids(club_id: UUID, athlete_ids: Collection[UUID]) -> dict[UUID, set[UUID]]:
    """Return the guardians of each of `athlete_ids`."""
    guardian_ids: dict[UUID, set[UUID]] = {athlete_id: set() for athlete_id in athlete_ids}
    for link in _list_guardian_links(
        AthleteLink.club_id == club_id, AthleteLink.athlete_id.in_(athlete_ids)
    ):
        guardian_ids[link.athlete_id].add(link.follower_id)
    return guardian_ids


def count_guardian_requests(club: Club) -> int:
    """Count the requests to become a minor's first guardian that wait for an organizer."""
    links = db.session.scalars(
        select(AthleteLink)
        .options(joinedload(AthleteLink.athlete))
        .where(AthleteLink.club_id == club.id, AthleteLink.approved_at.is_(None))
        .where(AthleteLink.is_guardian, ~AthleteLink.has_organizer_approval)
    ).all()
    guardian_ids = map_guardian_ids(club.id, {link.athlete_id for link in links})
    return sum(
        link.athlete.is_minor_on(club.today) and not guardian_ids[link.athlete_id] for link in links
    )


def _list_guardian_links(*conditions: ColumnElement[bool]) -> list[AthleteLink]:
    links = db.session.scalars(
        select(AthleteLink)
        .options(joinedload(AthleteLink.athlete), joinedload(AthleteLink.club))
        .where(AthleteLink.is_guardian, AthleteLink.approved_at.is_not(None), *conditions)
        .order_by(AthleteLink.created_at)
    )
    return [link for link in links if link.athlete.is_minor_on(link.club.today)]
