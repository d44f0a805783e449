from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tenring.core.models import Entity


class FederatedIdentity(Entity):
    __tablename__ = "federated_identities"
    __table_args__ = (UniqueConstraint("issuer", "subject"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    issuer: Mapped[str]
    subject: Mapped[str]


class SignInCode(Entity):
    """The provider's verified claims, held until the app redeems the code."""

    __tablename__ = "sign_in_codes"

    code_hash: Mapped[str] = mapped_column(unique=True)
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]
    issuer: Mapped[str]
    subject: Mapped[str]
    name: Mapped[str]
    # Null when the provider gave no usable address.
    email: Mapped[str | None]
