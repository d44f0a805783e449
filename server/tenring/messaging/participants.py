"""Who is in a thread, from the current roster, registrations and guardian links.

| Kind       | Addressees   | Further participants                           |
| ---------- | ------------ | ---------------------------------------------- |
| direct     | Both parties | The minor's guardians, if the other is adult   |
| group      | The roster   | The coach and the addressees' guardians        |
| tournament | The entrants | The organizers and the addressees' guardians   |
| club       | All members  |                                                |

Guests take part in tournament threads only. `list_participant_ids` and `build_thread_filter`
are the two directions of this relation.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select, true

from tenring.clubs.guardians import list_dependent_ids, list_guardian_ids
from tenring.clubs.models import Group, GroupMember, Membership, MembershipStatus, Role
from tenring.clubs.permissions import require_membership
from tenring.core.errors import NotFoundError
from tenring.extensions import db
from tenring.messaging.models import Thread, ThreadKind
from tenring.tournaments.models import Registration, RegistrationStatus
from tenring.users.models import User, build_is_minor_condition

IS_ENTERED = Registration.status != RegistrationStatus.WITHDRAWN


def require_participant(user_id: UUID, thread: Thread) -> Membership:
    actor = require_membership(user_id, thread.club_id, allow_guest=True)
    statement = select(Thread.id).where(Thread.id == thread.id, build_thread_filter(actor))
    if db.session.scalar(statement) is None:
        raise NotFoundError("not_found", f"user_id={user_id} is not in thread_id={thread.id}")
    return actor


def find_supervised_minor(thread: Thread) -> User | None:
    """Return the minor of a direct thread whose other party is an adult."""
    minors = [user for user in thread.parties if user.is_minor_on(thread.club.today)]
    return minors[0] if len(minors) == 1 else None


def select_addressee_ids(thread: Thread) -> Select[UUID]:
    return _select_member_ids(thread).where(_build_addressee_filter(thread))


def list_participant_ids(thread: Thread) -> set[UUID]:
    conditions = [_build_addressee_filter(thread)]
    if guardian_ids := _list_thread_guardian_ids(thread):
        conditions.append(Membership.user_id.in_(guardian_ids))
    if thread.group and thread.group.coach_id:
        conditions.append(Membership.user_id == thread.group.coach_id)
    if thread.kind is ThreadKind.TOURNAMENT:
        conditions.append(Membership.roles.contains([Role.ORGANIZER]))
    return set(db.session.scalars(_select_member_ids(thread).where(or_(*conditions))))


def build_thread_filter(actor: Membership) -> ColumnElement[bool]:
    """Return the condition on `Thread` that matches the threads of `actor`."""
    child_ids = list_dependent_ids(actor.club_id, actor.user_id)
    addressee_ids = select(Membership.user_id).where(
        Membership.club_id == actor.club_id,
        Membership.user_id.in_({actor.user_id, *child_ids}),
        Membership.status != MembershipStatus.SUSPENDED,
    )
    tournament_ids = select(Registration.tournament_id).where(
        Registration.user_id.in_(addressee_ids), IS_ENTERED
    )
    conditions: list[ColumnElement[bool]] = [Thread.tournament_id.in_(tournament_ids)]
    if actor.has_role(Role.ORGANIZER):
        conditions.append(Thread.kind == ThreadKind.TOURNAMENT)
    if actor.status is MembershipStatus.ACTIVE:
        group_ids = select(GroupMember.group_id).where(GroupMember.user_id.in_(addressee_ids))
        conditions += [
            Thread.kind == ThreadKind.CLUB,
            Thread.group_id.in_(group_ids),
            Thread.group_id.in_(select(Group.id).where(Group.coach_id == actor.user_id)),
            _build_direct_thread_filter(actor, child_ids),
        ]
    return and_(Thread.club_id == actor.club_id, or_(*conditions))


def _build_direct_thread_filter(actor: Membership, child_ids: set[UUID]) -> ColumnElement[bool]:
    is_party = or_(Thread.first_user_id == actor.user_id, Thread.second_user_id == actor.user_id)
    if not child_ids:
        return is_party
    is_adult = ~build_is_minor_condition(actor.club.today)
    return or_(
        is_party,
        Thread.first_user_id.in_(child_ids) & Thread.second_user.has(is_adult),
        Thread.second_user_id.in_(child_ids) & Thread.first_user.has(is_adult),
    )


def _select_member_ids(thread: Thread) -> Select[UUID]:
    statuses = [MembershipStatus.ACTIVE]
    if thread.kind is ThreadKind.TOURNAMENT:
        statuses.append(MembershipStatus.GUEST)
    return select(Membership.user_id).where(
        Membership.club_id == thread.club_id, Membership.status.in_(statuses)
    )


def _build_addressee_filter(thread: Thread) -> ColumnElement[bool]:
    match thread.kind:
        case ThreadKind.DIRECT:
            return Membership.user_id.in_([thread.first_user_id, thread.second_user_id])
        case ThreadKind.GROUP:
            return Membership.user_id.in_(
                select(GroupMember.user_id).where(GroupMember.group_id == thread.group_id)
            )
        case ThreadKind.TOURNAMENT:
            return Membership.user_id.in_(
                select(Registration.user_id).where(
                    Registration.tournament_id == thread.tournament_id, IS_ENTERED
                )
            )
        case ThreadKind.CLUB:
            return true()


def _list_thread_guardian_ids(thread: Thread) -> set[UUID]:
    if thread.kind in (ThreadKind.GROUP, ThreadKind.TOURNAMENT):
        addressee_ids = db.session.scalars(select_addressee_ids(thread)).all()
        return list_guardian_ids(thread.club_id, addressee_ids)
    minor = find_supervised_minor(thread)
    return list_guardian_ids(thread.club_id, [minor.id]) if minor else set()
