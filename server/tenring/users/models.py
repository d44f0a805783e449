from datetime import UTC, date, datetime
from uuid import UUID

from flask_login import UserMixin
from sqlalchemy import ColumnElement, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from tenring.core.i18n import Locale
from tenring.core.models import Entity
from tenring.users.age import ADULT_AGE_YEARS, calculate_age


class User(Entity, UserMixin):  # type: ignore[misc]
    """A person. Imported members, children and guests may have no login."""

    __tablename__ = "users"

    name: Mapped[str]
    # The sign-in address; null for a person without a login.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    locale: Mapped[Locale] = mapped_column(default=Locale.ENGLISH)
    date_of_birth: Mapped[date | None]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id", ondelete="SET NULL"))
    phone: Mapped[str] = mapped_column(default="")
    emergency_contact_name: Mapped[str] = mapped_column(default="")
    emergency_contact_phone: Mapped[str] = mapped_column(default="")
    # A deleted account keeps its row with an empty name, shown as "Former athlete".
    deleted_at: Mapped[datetime | None]

    @property
    def has_login(self) -> bool:
        return self.email is not None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def is_minor(self) -> bool:
        """For rules outside any club; a club's rules use `is_minor_on(club.today)`."""
        return self.is_minor_on(datetime.now(UTC).date())

    def is_minor_on(self, day: date) -> bool:
        """An unknown birth date counts as a minor."""
        return not self.date_of_birth or calculate_age(self.date_of_birth, day) < ADULT_AGE_YEARS


def build_is_minor_condition(day: date) -> ColumnElement[bool]:
    """The SQL form of `User.is_minor_on`."""
    age_years = func.date_part("year", func.age(day, User.date_of_birth))
    return User.date_of_birth.is_(None) | (age_years < ADULT_AGE_YEARS)
