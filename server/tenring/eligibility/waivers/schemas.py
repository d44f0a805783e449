from marshmallow import fields, validate

from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, BoundedInteger, CalendarDate, Instant, Text
from tenring.eligibility.models import SignatureMethod
from tenring.eligibility.waivers.status import WaiverStatus
from tenring.uploads.schemas import UploadSchema
from tenring.users.schemas import PersonSchema

MAX_VALID_MONTHS = 120
MAX_VERSION = 1_000_000


class WaiverTemplateUpdateSchema(BaseSchema):
    title = Text()
    is_required = fields.Boolean()
    is_archived = fields.Boolean()
    valid_months = BoundedInteger(1, MAX_VALID_MONTHS, allow_none=True)
    file_id = fields.UUID(metadata={"description": "Another PDF becomes the next version."})


class WaiverTemplateCreateSchema(BaseSchema):
    club_id = fields.UUID(required=True)
    title = Text(required=True)
    file_id = fields.UUID(required=True)
    is_required = fields.Boolean(load_default=True)
    valid_months = BoundedInteger(1, MAX_VALID_MONTHS, load_default=None)


class WaiverTemplateSchema(BaseSchema):
    id = fields.UUID(required=True)
    club_id = fields.UUID(required=True)
    title = fields.String(required=True)
    version = fields.Integer(required=True)
    is_required = fields.Boolean(required=True)
    is_archived = fields.Boolean(required=True)
    valid_months = fields.Integer(required=True, allow_none=True)


class WaiverVersionSchema(BaseSchema):
    version = fields.Integer(required=True)
    file = fields.Nested(UploadSchema, required=True)
    published_at = Instant(required=True)


class WaiverCoverageSchema(BaseSchema):
    template = fields.Nested(WaiverTemplateSchema, required=True)
    athlete_count = fields.Integer(required=True)
    signed_count = fields.Integer(required=True)


class WaiverTemplateDetailSchema(WaiverCoverageSchema):
    versions = fields.List(
        fields.Nested(WaiverVersionSchema), attribute="template.versions", required=True
    )


class WaiverAthleteQuerySchema(PageQuerySchema):
    is_signed = fields.Boolean(required=True)
    search = Text(min_length=0, load_default="")


class AthleteWaiverQuerySchema(BaseSchema):
    user_id = fields.UUID(load_default=None)


class AthleteWaiverSchema(BaseSchema):
    athlete_id = fields.UUID(required=True)
    template = fields.Nested(WaiverTemplateSchema, required=True)
    status = fields.Enum(WaiverStatus, by_value=True, required=True)
    signature_id = fields.UUID(required=True, allow_none=True)
    valid_until = fields.Date(required=True, allow_none=True)


class WaiverAthleteSchema(BaseSchema):
    athlete = fields.Nested(PersonSchema, required=True)
    waiver = fields.Nested(AthleteWaiverSchema, required=True)


class WaiverAthletePageSchema(PageSchema):
    items = fields.List(fields.Nested(WaiverAthleteSchema), required=True)


class WaiverDocumentSchema(WaiverAthleteSchema):
    file = fields.Nested(UploadSchema, required=True)
    is_minor = fields.Boolean(required=True)
    can_sign = fields.Boolean(required=True)


class _SignatureCreateSchema(BaseSchema):
    id = fields.UUID(required=True)
    template_id = fields.UUID(required=True)
    version = BoundedInteger(1, MAX_VERSION, required=True)
    signed_name = Text(required=True)


class WaiverSignatureCreateSchema(_SignatureCreateSchema):
    user_id = fields.UUID(load_default=None)
    file_id = fields.UUID(required=True)
    has_agreed = fields.Boolean(required=True, validate=validate.OneOf([True]))


class PaperSignatureCreateSchema(_SignatureCreateSchema):
    user_id = fields.UUID(required=True)
    signed_on = CalendarDate(required=True)
    file_id = fields.UUID(load_default=None)


class WaiverSignatureSchema(BaseSchema):
    id = fields.UUID(required=True)
    template = fields.Nested(WaiverTemplateSchema, required=True)
    signed_version = fields.Nested(WaiverVersionSchema, required=True)
    user = fields.Nested(PersonSchema, required=True)
    signer = fields.Nested(PersonSchema, required=True)
    method = fields.Enum(SignatureMethod, by_value=True, required=True)
    signed_name = fields.String(required=True)
    signed_on = fields.Date(required=True)
    created_at = Instant(required=True)
    pdf_sha256 = fields.String(required=True)
    file = fields.Nested(UploadSchema, required=True, allow_none=True)


class WaiverRecordSchema(BaseSchema):
    signature = fields.Nested(WaiverSignatureSchema, required=True)
    status = fields.Enum(WaiverStatus, by_value=True, required=True)
    valid_until = fields.Date(required=True, allow_none=True)
