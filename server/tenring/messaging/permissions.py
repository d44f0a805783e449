"""Whether a participant may write in a thread."""

from enum import StrEnum
from uuid import UUID

from tenring.clubs.guardians import list_dependent_ids, list_guardian_ids
from tenring.clubs.models import PARTICIPANT_ROLES, Membership, Role
from tenring.core.errors import ForbiddenError
from tenring.messaging.blocks import has_block_between
from tenring.messaging.models import Thread, ThreadKind
from tenring.messaging.participants import find_supervised_minor


class WriteRestriction(StrEnum):
    ORGANIZERS_ONLY = "organizers_only"
    READ_ONLY_FOLLOWER = "read_only_follower"
    GUARDIAN_REQUIRED = "guardian_required"
    RECIPIENT_UNREACHABLE = "recipient_unreachable"
    BLOCKED = "blocked"


def find_write_restriction(
    actor: Membership, thread: Thread, participant_ids: set[UUID]
) -> WriteRestriction | None:
    if thread.is_announcement:
        return None if actor.has_role(Role.ORGANIZER) else WriteRestriction.ORGANIZERS_ONLY
    if not (actor.has_role(*PARTICIPANT_ROLES) or list_dependent_ids(actor.club_id, actor.user_id)):
        return WriteRestriction.READ_ONLY_FOLLOWER
    if thread.kind is ThreadKind.DIRECT:
        return _find_direct_restriction(actor, thread, participant_ids)
    return None


def require_write_access(actor: Membership, thread: Thread, participant_ids: set[UUID]) -> None:
    if restriction := find_write_restriction(actor, thread, participant_ids):
        raise ForbiddenError(
            "thread_restricted",
            f"user_id={actor.user_id} cannot write in thread_id={thread.id}: {restriction}",
            {"restriction": restriction},
        )


def _find_direct_restriction(
    actor: Membership, thread: Thread, participant_ids: set[UUID]
) -> WriteRestriction | None:
    minor = find_supervised_minor(thread)
    # A child without a login is reached through their guardians.
    is_reachable = all(
        party.id in participant_ids and (party.has_login or party is minor)
        for party in thread.parties
    )
    if not is_reachable:
        return WriteRestriction.RECIPIENT_UNREACHABLE
    if minor and participant_ids.isdisjoint(list_guardian_ids(thread.club_id, [minor.id])):
        return WriteRestriction.GUARDIAN_REQUIRED
    if has_block_between(actor.user_id, participant_ids):
        return WriteRestriction.BLOCKED
    return None
