from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tenring.core.models import Entity


class Upload(Entity):
    __tablename__ = "uploads"

    # No foreign key: `users.photo_id` references this table, and the two would form a cycle.
    owner_id: Mapped[UUID] = mapped_column(index=True)
    file_name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
