from typing import Any

from flask_smorest.fields import Upload as FileField
from marshmallow import fields

from tenring.core.schemas import BaseSchema
from tenring.uploads.urls import build_upload_url


class UploadUrl(fields.String):
    """Serializes the upload id in `attribute` as a signed URL."""

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return build_upload_url(value) if value else None


class FileFormSchema(BaseSchema):
    file = FileField(required=True)


class UploadSchema(BaseSchema):
    id = fields.UUID(required=True)
    url = UploadUrl(attribute="id", dump_only=True)
    file_name = fields.String(required=True)
    content_type = fields.String(required=True)
