from datetime import UTC, date, datetime
from typing import Any

from tenring.core.errors import InvalidInputError
from tenring.core.queries import assign_values
from tenring.tournaments.standings_version import invalidate_user_standings
from tenring.uploads.content import IMAGE_TYPES
from tenring.uploads.service import get_own_upload
from tenring.users.age import ADULT_AGE_YEARS, calculate_age
from tenring.users.models import User


def update_profile(user: User, values: dict[str, Any]) -> None:
    changes = {name: value for name, value in values.items() if value != getattr(user, name)}
    if "date_of_birth" in changes:
        _require_adult_before_and_after(user, changes["date_of_birth"])
    if changes.get("photo_id"):
        get_own_upload(changes["photo_id"], user.id, IMAGE_TYPES)
    if "name" in changes:
        invalidate_user_standings(user.id)
    assign_values(user, changes)


def _require_adult_before_and_after(user: User, date_of_birth: date) -> None:
    """Guardianship and the messaging rules depend on age, so nobody moves themselves across 18."""
    if user.is_minor or calculate_age(date_of_birth, datetime.now(UTC).date()) < ADULT_AGE_YEARS:
        raise InvalidInputError(
            "date_of_birth_locked",
            f"the current and the new dateOfBirth must both give an age >= {ADULT_AGE_YEARS}",
            {"field": "dateOfBirth"},
        )
