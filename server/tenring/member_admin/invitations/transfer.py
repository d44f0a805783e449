"""Moves the membership of a managed person, with the club's records of them, to an account."""

from itertools import permutations
from typing import Any
from uuid import UUID

from sqlalchemy import Column, case, delete, func, or_, select, update
from sqlalchemy.exc import IntegrityError

from tenring.clubs.models import AthleteLink, GroupMember, Membership, MembershipStatus
from tenring.clubs.permissions import find_membership
from tenring.clubs.service import queue_membership_changed
from tenring.core.errors import ConflictError
from tenring.core.models import Base
from tenring.eligibility.models import License
from tenring.extensions import db
from tenring.messaging.models import Thread
from tenring.results.brackets.models import Match
from tenring.tournaments.standings_version import invalidate_user_standings
from tenring.users.models import User


def transfer_membership(membership: Membership, account: User) -> Membership:
    """Return the account's membership. The account's own profile does not change."""
    person_id = membership.user_id
    invalidate_user_standings(person_id)
    _delete_duplicates(person_id, account.id)
    _delete_duplicate_links(membership, account.id)
    _require_new_link_approvals(membership)

    membership.contact_email = None
    if existing_membership := find_membership(account.id, membership.club_id):
        _merge_memberships(membership, existing_membership)
        membership = existing_membership
    db.session.flush()

    try:
        _reassign_direct_threads(person_id, account.id)
        _reassign_references(person_id, account.id)
    except IntegrityError:
        raise ConflictError(
            "profile_records_conflict",
            f"records of user_id={person_id} duplicate those of user_id={account.id}",
        ) from None
    db.session.execute(delete(User).where(User.id == person_id))
    db.session.refresh(membership)
    queue_membership_changed(membership.club_id, [account.id])
    return membership


def _merge_memberships(source: Membership, target: Membership) -> None:
    """For someone who joined by invite code although the club had already imported them."""
    target.roles = list(dict.fromkeys([*target.roles, *source.roles]))
    target.member_since = min(target.member_since, source.member_since)
    target.expires_on = target.expires_on or source.expires_on
    if target.status is MembershipStatus.GUEST:
        target.status = source.status
    db.session.delete(source)


def _delete_duplicates(person_id: UUID, account_id: UUID) -> None:
    """Delete the person's license and group rows where the account has its own."""
    if db.session.scalar(select(License.id).filter_by(user_id=account_id)):
        db.session.execute(delete(License).filter_by(user_id=person_id))
    group_ids = db.session.scalars(select(GroupMember.group_id).filter_by(user_id=account_id)).all()
    db.session.execute(
        delete(GroupMember).filter_by(user_id=person_id).where(GroupMember.group_id.in_(group_ids))
    )


def _delete_duplicate_links(membership: Membership, account_id: UUID) -> None:
    """Delete the person's links to the account and to the people whom it is linked to already."""
    sides = (AthleteLink.athlete_id, AthleteLink.follower_id)
    for own_side, other_side in permutations(sides):
        linked_ids = db.session.scalars(
            select(other_side).where(
                AthleteLink.club_id == membership.club_id, own_side == account_id
            )
        )
        db.session.execute(
            delete(AthleteLink).where(
                own_side == membership.user_id, other_side.in_([account_id, *linked_ids])
            )
        )


def _reassign_direct_threads(person_id: UUID, account_id: UUID) -> None:
    """The parties of a thread are stored in the order of their ids."""
    other_id = func.coalesce(func.nullif(Thread.first_user_id, person_id), Thread.second_user_id)
    db.session.execute(
        update(Thread)
        .where(or_(Thread.first_user_id == person_id, Thread.second_user_id == person_id))
        .values(
            first_user_id=func.least(other_id, account_id),
            second_user_id=func.greatest(other_id, account_id),
        )
    )


def _require_new_link_approvals(membership: Membership) -> None:
    """Nobody gains access to an existing account without the consent of its owner."""
    follower_ids = db.session.scalars(
        update(AthleteLink)
        .where(AthleteLink.athlete_id == membership.user_id)
        .values(approved_at=None)
        .returning(AthleteLink.follower_id)
    )
    queue_membership_changed(membership.club_id, follower_ids)


def _reassign_references(person_id: UUID, account_id: UUID) -> None:
    """A managed person has one club, so every row that references them belongs to it."""
    for table in Base.metadata.tables.values():
        # One statement per table, because a check constraint can compare two of its columns.
        values = {
            column: case((column == person_id, account_id), else_=column)
            for column in table.columns
            if _references_user(column)
        }
        if values:
            is_referenced = or_(*(column == person_id for column in values))
            db.session.execute(update(table).where(is_referenced).values(values))


def _references_user(column: Column[Any]) -> bool:
    # A check constraint, not a foreign key, ties the winner to the athletes of a match.
    return (
        any(key.target_fullname == "users.id" for key in column.foreign_keys)
        or column is Match.__table__.c.winner_id
    )
