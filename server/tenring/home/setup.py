from dataclasses import dataclass

from sqlalchemy import exists, select

from tenring.clubs.models import Membership
from tenring.eligibility.models import WaiverTemplate
from tenring.extensions import db
from tenring.lanes.models import Lane, OpeningPeriod
from tenring.tournaments.models import Tournament


@dataclass(frozen=True)
class ClubSetup:
    has_lanes: bool
    has_opening_hours: bool
    has_waiver: bool
    has_members: bool
    has_tournament: bool


def get_club_setup(organizer: Membership) -> ClubSetup:
    club_id = organizer.club_id
    statement = select(
        exists().where(Lane.club_id == club_id),
        exists().where(OpeningPeriod.club_id == club_id),
        exists().where(WaiverTemplate.club_id == club_id),
        exists().where(Membership.club_id == club_id, Membership.id != organizer.id),
        exists().where(Tournament.club_id == club_id),
    )
    return ClubSetup(*db.session.execute(statement).one())
