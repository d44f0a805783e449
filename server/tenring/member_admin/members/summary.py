from dataclasses import dataclass

from sqlalchemy import func, select

from tenring.clubs.guardians import count_guardian_requests
from tenring.clubs.models import Club, Membership
from tenring.extensions import db
from tenring.member_admin.invitations.service import build_is_invitable_condition
from tenring.member_admin.members.directory import MemberSegment, build_segment_condition
from tenring.users.models import User


@dataclass(frozen=True)
class MemberSummary:
    member_count: int
    junior_count: int
    without_login_count: int
    invitable_count: int
    guardian_request_count: int


def get_member_summary(club: Club) -> MemberSummary:
    statement = select(
        func.count().filter(build_segment_condition(None, club.today)),
        func.count().filter(build_segment_condition(MemberSegment.JUNIORS, club.today)),
        func.count().filter(build_segment_condition(MemberSegment.WITHOUT_LOGIN, club.today)),
        func.count().filter(build_is_invitable_condition()),
    )
    counts = db.session.execute(
        statement.select_from(Membership).join(User).where(Membership.club_id == club.id)
    ).one()
    return MemberSummary(*counts, count_guardian_requests(club))
