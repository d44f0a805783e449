"""An invitation addresses the athletes among a thread's current addressees, but not its sender."""

from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.dialects.postgresql import insert

from tenring.clubs.guardians import list_dependent_ids
from tenring.clubs.models import Membership, MembershipStatus, Role
from tenring.core.errors import ConflictError, ForbiddenError, NotFoundError
from tenring.core.pagination import Page, fetch_page
from tenring.core.queries import get_entity
from tenring.extensions import db
from tenring.messaging.events import queue_thread_event
from tenring.messaging.models import InviteAnswer, InviteResponse, Message, Thread
from tenring.messaging.participants import list_participant_ids, select_addressee_ids
from tenring.tournaments.capacity import count_entries_by_tournament
from tenring.tournaments.models import Tournament
from tenring.users.models import User


@dataclass(frozen=True)
class Invitee:
    athlete: User
    answer: InviteAnswer | None


@dataclass(frozen=True)
class Invitation:
    tournament: Tournament
    vacancy_count: int
    accepted_count: int
    declined_count: int
    unanswered_count: int
    # The viewer and their children, as far as they are invited.
    own_invitees: list[Invitee]


def get_invitations(
    actor: Membership, thread: Thread, messages: list[Message]
) -> dict[UUID, Invitation]:
    """Map the id of each invitation among `messages` to its card."""
    tournament_ids = {
        message.id: message.tournament_id for message in messages if message.tournament_id
    }
    if not tournament_ids:
        return {}
    statement = select(Tournament).where(Tournament.id.in_(tournament_ids.values()))
    tournaments = {tournament.id: tournament for tournament in db.session.scalars(statement)}
    entry_counts = count_entries_by_tournament(tournaments.keys())
    tallies = _count_answers(thread, tournament_ids.keys())
    own_invitees = _get_own_invitees(actor, thread, tournament_ids.keys())

    invitations = {}
    for message_id, tournament_id in tournament_ids.items():
        tournament, tally = tournaments[tournament_id], tallies[message_id]
        invitations[message_id] = Invitation(
            tournament=tournament,
            vacancy_count=entry_counts[tournament_id].get_vacancy_count(tournament.capacity),
            accepted_count=tally[InviteAnswer.ACCEPTED],
            declined_count=tally[InviteAnswer.DECLINED],
            unanswered_count=tally[None],
            own_invitees=own_invitees[message_id],
        )
    return invitations


def fetch_invitee_page(message: Message, cursor: str | None, limit: int) -> Page:
    """Return those who accepted, then those who declined, then the others."""
    _get_tournament(message)
    statement = _select_invitees(message.thread, [message.id], User, InviteResponse.answer)
    sort_columns = (
        InviteResponse.answer.is_distinct_from(InviteAnswer.ACCEPTED),
        InviteResponse.answer.is_(None),
        User.name,
        User.id,
    )
    page = fetch_page(statement.join(Membership.user), sort_columns, cursor=cursor, limit=limit)
    return Page([Invitee(row.User, row.answer) for row in page.items], page.next_cursor)


def answer_invitation(
    actor: Membership, message: Message, athlete_id: UUID, answer: InviteAnswer
) -> None:
    """Store or change the answer of `actor` or of their child."""
    tournament = _get_tournament(message)
    invitees = _get_own_invitees(actor, message.thread, [message.id])[message.id]
    if all(invitee.athlete.id != athlete_id for invitee in invitees):
        raise ForbiddenError(
            "cannot_act_for_athlete",
            f"user_id={actor.user_id} cannot answer for athlete_id={athlete_id}",
        )
    if answer is InviteAnswer.ACCEPTED:
        require_open_registration(tournament)
    db.session.execute(
        insert(InviteResponse)
        .values(message_id=message.id, user_id=athlete_id, answer=answer)
        .on_conflict_do_update(index_elements=["message_id", "user_id"], set_={"answer": answer})
    )
    queue_thread_event(message.thread, _list_tally_reader_ids(actor, message))


def require_open_registration(tournament: Tournament) -> None:
    if not tournament.is_registration_open:
        raise ConflictError(
            "registration_closed", f"tournament_id={tournament.id} accepts no registrations"
        )


def _get_tournament(message: Message) -> Tournament:
    if message.tournament_id is None:
        raise NotFoundError("not_found", f"message_id={message.id} is no invitation")
    return get_entity(Tournament, message.tournament_id)


def _list_tally_reader_ids(actor: Membership, message: Message) -> set[UUID]:
    """In an announcement thread, each answer would otherwise make the whole club refetch."""
    if message.thread.is_announcement:
        return {actor.user_id, message.sender_id}
    return list_participant_ids(message.thread)


def _select_invitees(
    thread: Thread, message_ids: Collection[UUID], *columns: Any
) -> Select[*tuple[Any, ...]]:
    """Select `columns` of one row per message and invited membership, with its response."""
    is_invitation = and_(Message.id.in_(message_ids), Message.sender_id != Membership.user_id)
    is_response = and_(
        InviteResponse.message_id == Message.id, InviteResponse.user_id == Membership.user_id
    )
    return (
        select_addressee_ids(thread)
        .with_only_columns(*columns, maintain_column_froms=True)
        .join(Message, is_invitation)
        .outerjoin(InviteResponse, is_response)
        .where(
            Membership.status == MembershipStatus.ACTIVE, Membership.roles.contains([Role.ATHLETE])
        )
    )


def _count_answers(
    thread: Thread, message_ids: Collection[UUID]
) -> dict[UUID, Counter[InviteAnswer | None]]:
    columns = (Message.id, InviteResponse.answer)
    statement = _select_invitees(thread, message_ids, *columns, func.count()).group_by(*columns)
    tallies: dict[UUID, Counter[InviteAnswer | None]] = defaultdict(Counter)
    for message_id, answer, count in db.session.execute(statement):
        tallies[message_id][answer] = count
    return tallies


def _get_own_invitees(
    actor: Membership, thread: Thread, message_ids: Collection[UUID]
) -> dict[UUID, list[Invitee]]:
    athlete_ids = {actor.user_id, *list_dependent_ids(actor.club_id, actor.user_id)}
    rows = db.session.execute(
        _select_invitees(thread, message_ids, Message.id, User, InviteResponse.answer)
        .join(Membership.user)
        .where(Membership.user_id.in_(athlete_ids))
        .order_by(User.name)
    )
    invitees = defaultdict(list)
    for message_id, athlete, answer in rows:
        invitees[message_id].append(Invitee(athlete, answer))
    return invitees
