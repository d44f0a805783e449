"""Removes uploads that no record references. A reference is any foreign key to `uploads`."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists

from tenring.core.models import Base
from tenring.extensions import db
from tenring.uploads.models import Upload
from tenring.uploads.service import get_upload_path


def delete_unreferenced_uploads(condition: ColumnElement[bool]) -> Sequence[UUID]:
    """Delete the matching rows. Pass the returned ids to `remove_files` after the commit."""
    is_unreferenced = [
        ~exists().where(foreign_key.parent == Upload.id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Upload.__table__
    ]
    statement = delete(Upload).where(condition, *is_unreferenced).returning(Upload.id)
    return db.session.scalars(statement).all()


def remove_files(upload_ids: Iterable[UUID]) -> None:
    for upload_id in upload_ids:
        get_upload_path(upload_id).unlink(missing_ok=True)
