from flask_smorest.fields import Upload
from marshmallow import fields

from tenring.core.schemas import BaseSchema
from tenring.core.tables import ImportResultSchema
from tenring.disciplines.schemas import Tenths
from tenring.tournaments.models import ResultStatus


class ScoreImportFileSchema(BaseSchema):
    file = Upload(required=True)


class ScoreImportQuerySchema(BaseSchema):
    dry_run = fields.Boolean(load_default=False)
    create_guests = fields.Boolean(load_default=False)


class ImportedAthleteSchema(BaseSchema):
    # Null for an unknown start number of a SIUSData file.
    name = fields.String(required=True, allow_none=True)
    start_number = fields.Integer(required=True, allow_none=True)
    is_new_guest = fields.Boolean(required=True)
    series_count = fields.Integer(required=True)
    total_tenths = Tenths(required=True, allow_none=True, data_key="total")
    status = fields.Enum(ResultStatus, by_value=True, required=True, allow_none=True)


class ScoreImportResultSchema(ImportResultSchema):
    athlete_count = fields.Integer(required=True)
    unknown_athlete_count = fields.Integer(required=True)
    new_score_count = fields.Integer(required=True)
    replaced_score_count = fields.Integer(required=True)
    unchanged_score_count = fields.Integer(required=True)
    athletes = fields.List(fields.Nested(ImportedAthleteSchema), required=True)
