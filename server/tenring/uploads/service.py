import hashlib
from collections.abc import Collection
from pathlib import Path
from uuid import UUID, uuid4

from flask import current_app
from werkzeug.utils import secure_filename

from tenring.core.errors import InvalidInputError, NotFoundError
from tenring.core.schemas import MAX_NAME_LENGTH
from tenring.extensions import db
from tenring.uploads.content import IMAGE_TYPES, PDF_TYPE, normalize_content
from tenring.uploads.models import Upload


def create_upload(owner_id: UUID, file_name: str, content: bytes) -> Upload:
    stored_content, content_type = normalize_content(content)
    upload = Upload(
        id=uuid4(),
        owner_id=owner_id,
        file_name=secure_filename(file_name)[-MAX_NAME_LENGTH:] or "file",
        content_type=content_type,
        size_bytes=len(stored_content),
        sha256=hashlib.sha256(stored_content).hexdigest(),
    )
    path = get_upload_path(upload.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(stored_content)
    db.session.add(upload)
    return upload


def get_upload_path(upload_id: UUID) -> Path:
    upload_directory: Path = current_app.config["UPLOAD_DIRECTORY"]
    return upload_directory / upload_id.hex


def get_own_upload(
    upload_id: UUID, owner_id: UUID, content_types: Collection[str] = (*IMAGE_TYPES, PDF_TYPE)
) -> Upload:
    """Return an upload that `owner_id` may attach to a record."""
    upload = db.session.get(Upload, upload_id)
    if upload is None or upload.owner_id != owner_id:
        raise NotFoundError("not_found", f"user_id={owner_id} has no upload_id={upload_id}")
    if upload.content_type not in content_types:
        raise InvalidInputError(
            "wrong_file_type",
            f"content_type={upload.content_type} is not one of {', '.join(content_types)}",
        )
    return upload
