"""What the Home tab shows of tournaments."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from tenring.clubs.models import Club, Membership
from tenring.extensions import db
from tenring.tournaments.models import ACTIVE_STATUSES, Registration, Tournament, TournamentStatus
from tenring.tournaments.permissions import build_visibility_filter
from tenring.tournaments.registration_views import (
    RegistrationView,
    build_active_filter,
    build_registration_views,
    select_registrations,
)


def list_running_tournaments(membership: Membership, limit: int) -> list[Tournament]:
    statement = (
        select(Tournament)
        .where(build_visibility_filter(membership), Tournament.status == TournamentStatus.RUNNING)
        .order_by(Tournament.start_date.desc(), Tournament.id)
        .limit(limit)
    )
    return list(db.session.scalars(statement))


def list_upcoming_entries(
    club: Club, athlete_ids: Collection[UUID], limit: int
) -> list[RegistrationView]:
    """List the active entries in tournaments that have not ended, the soonest first."""
    statement = (
        select_registrations()
        .join(Registration.tournament)
        .options(contains_eager(Registration.tournament))
        .where(
            Registration.user_id.in_(athlete_ids),
            build_active_filter(),
            Tournament.club_id == club.id,
            Tournament.status.in_(ACTIVE_STATUSES),
            Tournament.end_date >= club.today,
        )
        .order_by(Tournament.start_date, Registration.sequence_number)
        .limit(limit)
    )
    return build_registration_views(db.session.scalars(statement).all())
