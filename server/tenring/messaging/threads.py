from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from tenring.clubs.guardians import list_dependent_ids
from tenring.clubs.models import Group, GroupMember, Membership, Role
from tenring.clubs.permissions import find_membership
from tenring.core.errors import NotFoundError
from tenring.extensions import db
from tenring.messaging.models import Thread, ThreadKind, ThreadState
from tenring.tournaments.models import Tournament, TournamentStatus

RECENT_TOURNAMENT_DAYS = 14


def list_audiences(actor: Membership) -> list[dict[str, Any]]:
    """List the member's groups and, for an organizer, the club and its current tournaments."""
    audiences = [
        _build_audience(ThreadKind.GROUP, group.id, group.name) for group in _list_groups(actor)
    ]
    if not actor.has_role(Role.ORGANIZER):
        return audiences
    tournaments = db.session.execute(
        select(Tournament.id, Tournament.name)
        .where(
            Tournament.club_id == actor.club_id,
            Tournament.status != TournamentStatus.DRAFT,
            Tournament.end_date >= actor.club.today - timedelta(days=RECENT_TOURNAMENT_DAYS),
        )
        .order_by(Tournament.start_date)
    )
    return [
        _build_audience(ThreadKind.CLUB, actor.club_id, actor.club.name),
        *audiences,
        *(_build_audience(ThreadKind.TOURNAMENT, *tournament) for tournament in tournaments),
    ]


def open_thread(actor: Membership, kind: ThreadKind, subject_id: UUID) -> Thread:
    """Return the thread of a person, group, tournament or club, creating it on first use."""
    subject_values = _find_subject_values(actor, kind, subject_id)
    if subject_values is None:
        raise NotFoundError(
            "not_found", f"user_id={actor.user_id} has no kind={kind} subject_id={subject_id}"
        )
    values = {"club_id": actor.club_id, "kind": kind, **subject_values}
    db.session.execute(insert(Thread).values(values).on_conflict_do_nothing())
    return db.session.scalars(select(Thread).filter_by(**values)).one()


def mark_thread_read(thread: Thread, user_id: UUID, sequence: int) -> None:
    """Advance the read position to `sequence`; it never moves back."""
    read_sequence = min(sequence, thread.last_sequence)
    db.session.execute(
        insert(ThreadState)
        .values(thread_id=thread.id, user_id=user_id, read_sequence=read_sequence)
        .on_conflict_do_update(
            index_elements=["thread_id", "user_id"],
            set_={"read_sequence": func.greatest(ThreadState.read_sequence, read_sequence)},
        )
    )


def set_thread_muted(thread: Thread, user_id: UUID, is_muted: bool) -> None:
    db.session.execute(
        insert(ThreadState)
        .values(thread_id=thread.id, user_id=user_id, is_muted=is_muted)
        .on_conflict_do_update(index_elements=["thread_id", "user_id"], set_={"is_muted": is_muted})
    )


def _build_audience(kind: ThreadKind, subject_id: UUID, name: str) -> dict[str, Any]:
    return {"kind": kind, "subject_id": subject_id, "name": name}


def _list_groups(actor: Membership) -> list[Group]:
    athlete_ids = {actor.user_id, *list_dependent_ids(actor.club_id, actor.user_id)}
    group_ids = select(GroupMember.group_id).where(GroupMember.user_id.in_(athlete_ids))
    statement = select(Group).where(
        Group.club_id == actor.club_id, (Group.coach_id == actor.user_id) | Group.id.in_(group_ids)
    )
    return list(db.session.scalars(statement.order_by(Group.name)))


def _find_subject_values(
    actor: Membership, kind: ThreadKind, subject_id: UUID
) -> dict[str, UUID] | None:
    """Return the `Thread` columns that identify the subject, if `actor` may address it."""
    if kind is ThreadKind.DIRECT:
        if subject_id != actor.user_id and find_membership(subject_id, actor.club_id):
            first_user_id, second_user_id = sorted([actor.user_id, subject_id])
            return {"first_user_id": first_user_id, "second_user_id": second_user_id}
    elif kind is ThreadKind.GROUP:
        if any(group.id == subject_id for group in _list_groups(actor)):
            return {"group_id": subject_id}
    elif kind is ThreadKind.TOURNAMENT:
        tournament = db.session.get(Tournament, subject_id)
        if tournament and tournament.club_id == actor.club_id and actor.has_role(Role.ORGANIZER):
            return {"tournament_id": subject_id}
    elif subject_id == actor.club_id:
        return {}
    return None
