from marshmallow import fields

from tenring.core.schemas import BaseSchema, Instant
from tenring.reports.club_export.models import ClubExportStatus


class ClubExportSchema(BaseSchema):
    id = fields.UUID(required=True)
    status = fields.Enum(ClubExportStatus, by_value=True, required=True)
    progress = fields.Float(required=True)
    created_at = Instant(required=True)
    expires_at = Instant(required=True)


class LatestClubExportSchema(BaseSchema):
    club_export = fields.Nested(ClubExportSchema, required=True, allow_none=True)
    download_url = fields.String(required=True, allow_none=True)
