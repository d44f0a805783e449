from collections.abc import Collection, Iterator
from itertools import count
from uuid import UUID

from sqlalchemy import select

from tenring.core.errors import ConflictError
from tenring.extensions import db
from tenring.tournaments.models import Registration


def generate_start_numbers(tournament_id: UUID, reserved: Collection[int] = ()) -> Iterator[int]:
    """Yield the unused start numbers of a locked tournament in ascending order."""
    unavailable = list_start_numbers(tournament_id).union(reserved)
    return (number for number in count(1) if number not in unavailable)


def require_unused_start_numbers(tournament_id: UUID, start_numbers: Collection[int]) -> None:
    used_numbers = list_start_numbers(tournament_id)
    for start_number in start_numbers:
        if start_number in used_numbers:
            raise ConflictError(
                "start_number_taken",
                f"start_number={start_number} is in use in tournament_id={tournament_id}",
                {"field": "startNumber", "startNumber": start_number},
            )
        used_numbers.add(start_number)


def list_start_numbers(tournament_id: UUID) -> set[int]:
    statement = select(Registration.start_number).where(Registration.tournament_id == tournament_id)
    return {number for number in db.session.scalars(statement) if number is not None}
