"""Moves the membership of a managed person, with the club's records of them, to an account."""

from typing import Any
from uuid import UUID

from sqlalchemy import Column, case, delete, exists, or_, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import aliased

from tenring.clubs.models import AthleteLink, GroupMember, Membership, MembershipStatus
from tenring.clubs.permissions import find_membership
from tenring.clubs.service import queue_membership_changed
from tenring.core.errors import ConflictError
from tenring.core.models import Base
from tenring.eligibility.models import License
from tenring.extensions import db
from tenring.results.brackets.models import Match
from tenring.tournaments.standings_version import invalidate_user_standings
from tenring.users.models import User


def transfer_membership(membership: Membership, account: User) -> Membership:
    """Return the account's membership. The account's own profile does not change."""
    person_id = membership.user_id
    invalidate_user_standings(person_id)
    _delete_duplicates(membership, account.id)
    _require_new_link_approvals(membership)

    membership.contact_email = None
    if existing_membership := find_membership(account.id, membership.club_id):
        _merge_memberships(membership, existing_membership)
        membership = existing_membership
    db.session.flush()

    _reassign_references(person_id, account.id)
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


def _delete_duplicates(membership: Membership, account_id: UUID) -> None:
    """Delete the person's license, group rows and links where the account has its own."""
    person_id = membership.user_id
    own_license, own_group_row, own_link = (
        aliased(License),
        aliased(GroupMember),
        aliased(AthleteLink),
    )
    has_license = exists().where(own_license.user_id == account_id)
    group_ids = select(own_group_row.group_id).where(own_group_row.user_id == account_id)
    follower_ids = select(own_link.follower_id).filter_by(
        club_id=membership.club_id, athlete_id=account_id
    )

    db.session.execute(delete(License).where(License.user_id == person_id, has_license))
    db.session.execute(
        delete(GroupMember).where(
            GroupMember.user_id == person_id, GroupMember.group_id.in_(group_ids)
        )
    )
    db.session.execute(
        delete(AthleteLink)
        .where(AthleteLink.athlete_id == person_id)
        .where(
            or_(AthleteLink.follower_id == account_id, AthleteLink.follower_id.in_(follower_ids))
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
        if not values:
            continue
        try:
            db.session.execute(
                update(table).where(or_(*(column == person_id for column in values))).values(values)
            )
        except IntegrityError:
            raise ConflictError(
                "profile_records_conflict",
                f"user_id={person_id} and user_id={account_id} conflict in table={table.name}",
            ) from None


def _references_user(column: Column[Any]) -> bool:
    # A check constraint, not a foreign key, ties the winner to the athletes of a match.
    return (
        any(key.target_fullname == "users.id" for key in column.foreign_keys)
        or column is Match.__table__.c.winner_id
    )
