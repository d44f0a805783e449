"""Tournaments with their entry counts and the viewer's rights, as the API returns them."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, case, cast, select

from tenring.clubs.guardians import list_dependent_ids
from tenring.clubs.models import Membership
from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db
from tenring.payments.models import Payment
from tenring.tournaments.capacity import EntryCounts, count_entries, count_entries_by_tournament
from tenring.tournaments.links import build_entry_url, build_member_url, build_public_url
from tenring.tournaments.models import (
    ACTIVE_STATUSES,
    Registration,
    RegistrationStatus,
    Tournament,
    TournamentStatus,
)
from tenring.tournaments.permissions import (
    TournamentAccess,
    build_visibility_filter,
    list_followed_ids,
)
from tenring.tournaments.registration_views import (
    RegistrationView,
    build_active_filter,
    build_registration_views,
    select_registrations,
)

IS_OVER = Tournament.status.in_([TournamentStatus.FINISHED, TournamentStatus.CANCELLED])
DAY_NUMBER = cast(Tournament.start_date - date(2000, 1, 1), Integer)
# Running, then upcoming with the soonest first, then drafts, then past with the latest first.
SORT_COLUMNS = (
    case(
        (Tournament.status == TournamentStatus.RUNNING, 0),
        (Tournament.status == TournamentStatus.DRAFT, 2),
        (IS_OVER, 3),
        else_=1,
    ),
    case((IS_OVER, -DAY_NUMBER), else_=DAY_NUMBER),
    Tournament.id,
)


class TournamentFilter(StrEnum):
    CURRENT = "current"
    OPEN = "open"
    RUNNING = "running"
    ENTERED = "entered"
    FINISHED = "finished"
    DRAFT = "draft"


class ViewerRelation(StrEnum):
    OWN = "own"
    CHILD = "child"
    FOLLOWED = "followed"


@dataclass(frozen=True)
class TournamentView:
    entity: Tournament
    counts: EntryCounts

    @property
    def vacancy_count(self) -> int:
        return self.counts.get_vacancy_count(self.entity.capacity)


@dataclass(frozen=True)
class ListedTournament(TournamentView):
    own_status: RegistrationStatus | None


@dataclass(frozen=True)
class ViewerEntry(RegistrationView):
    relation: ViewerRelation

    @property
    def payment(self) -> Payment | None:
        """Following an athlete gives no access to their payments."""
        return None if self.relation is ViewerRelation.FOLLOWED else self.entity.payment


@dataclass(frozen=True)
class TournamentDetail(TournamentView):
    is_organizer: bool
    is_official: bool
    viewer_entries: list[ViewerEntry]
    member_url: str
    entry_url: str | None
    public_url: str | None


def list_tournaments(
    membership: Membership,
    search: str,
    cursor: str | None,
    limit: int,
    filter: TournamentFilter | None = None,
) -> Page:
    statement = select(Tournament).where(build_visibility_filter(membership))
    if filter:
        statement = statement.where(_build_filter(filter, membership))
    if search:
        statement = statement.where(
            Tournament.name.icontains(search, autoescape=True)
            | Tournament.venue.icontains(search, autoescape=True)
        )
    page = fetch_page(statement, SORT_COLUMNS, cursor=cursor, limit=limit)

    tournament_ids = [tournament.id for tournament in page.items]
    counts = count_entries_by_tournament(tournament_ids)
    own_statuses = _get_entry_statuses(membership.user_id, tournament_ids)
    items = [
        ListedTournament(tournament, counts[tournament.id], own_statuses.get(tournament.id))
        for tournament in page.items
    ]
    return Page(items, page.next_cursor)


def build_tournament_detail(access: TournamentAccess) -> TournamentDetail:
    tournament = access.tournament
    return TournamentDetail(
        entity=tournament,
        counts=count_entries(tournament.id),
        is_organizer=access.is_organizer,
        is_official=access.is_official,
        viewer_entries=_list_viewer_entries(tournament, access.membership),
        member_url=build_member_url(tournament),
        entry_url=build_entry_url(tournament) if access.is_organizer else None,
        public_url=build_public_url(tournament),
    )


def _list_viewer_entries(tournament: Tournament, viewer: Membership) -> list[ViewerEntry]:
    relations = dict.fromkeys(list_followed_ids(viewer), ViewerRelation.FOLLOWED)
    if relations:
        child_ids = list_dependent_ids(viewer.club_id, viewer.user_id)
        relations |= dict.fromkeys(child_ids, ViewerRelation.CHILD)
    relations[viewer.user_id] = ViewerRelation.OWN

    registrations = db.session.scalars(
        select_registrations()
        .where(
            Registration.tournament_id == tournament.id,
            Registration.user_id.in_(relations),
            build_active_filter(),
        )
        .order_by(Registration.user_id != viewer.user_id, Registration.sequence_number)
    ).all()
    return [
        ViewerEntry(view.entity, view.waitlist_position, relations[view.entity.user_id])
        for view in build_registration_views(registrations)
    ]


def _get_entry_statuses(
    user_id: UUID, tournament_ids: Collection[UUID]
) -> dict[UUID, RegistrationStatus]:
    rows = db.session.execute(
        select(Registration.tournament_id, Registration.status).where(
            Registration.user_id == user_id,
            Registration.tournament_id.in_(tournament_ids),
            build_active_filter(),
        )
    )
    return {row.tournament_id: row.status for row in rows}


def _build_filter(filter: TournamentFilter, viewer: Membership) -> ColumnElement[bool]:
    match filter:
        case TournamentFilter.CURRENT:
            return Tournament.status.in_(ACTIVE_STATUSES)
        case TournamentFilter.OPEN:
            is_before_deadline = Tournament.registration_deadline > datetime.now(UTC)
            return (Tournament.status == TournamentStatus.OPEN) & is_before_deadline
        case TournamentFilter.ENTERED:
            athlete_ids = {viewer.user_id, *list_followed_ids(viewer)}
            return Tournament.id.in_(
                select(Registration.tournament_id).where(
                    Registration.user_id.in_(athlete_ids), build_active_filter()
                )
            )
        case _:
            return Tournament.status == TournamentStatus(filter)
