from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from tenring.extensions import db
from tenring.payments.models import PaymentSettings


def get_settings(club_id: UUID) -> PaymentSettings:
    """Return the club's settings, or unsaved defaults."""
    return db.session.get(PaymentSettings, club_id) or PaymentSettings(
        club_id=club_id,
        is_manual_enabled=True,
        account_holder="",
        account_number="",
        bank_name="",
        instructions="",
    )


def save_settings(club_id: UUID, values: dict[str, Any]) -> PaymentSettings:
    statement = (
        insert(PaymentSettings)
        .values(club_id=club_id, **values)
        .on_conflict_do_update(index_elements=[PaymentSettings.club_id], set_=values)
        .returning(PaymentSettings)
    )
    return db.session.scalars(statement).one()
