from marshmallow import fields

from tenring.clubs.models import MembershipStatus
from tenring.core.pagination import PageSchema
from tenring.core.schemas import BaseSchema, BoundedInteger, CalendarDate, Instant, Text
from tenring.eligibility.models import DocumentStatus
from tenring.eligibility.waivers.schemas import AthleteWaiverSchema
from tenring.uploads.schemas import UploadSchema
from tenring.users.schemas import PersonSchema

MAX_NOTE_LENGTH = 300
MAX_REVISION = 1_000_000


class DocumentHolderSchema(BaseSchema):
    user_id = fields.UUID(load_default=None)


class LicenseSaveSchema(DocumentHolderSchema):
    number = Text(required=True)
    issuer = Text(required=True)
    expires_on = CalendarDate(required=True)
    file_id = fields.UUID(load_default=None)


class LicenseSchema(BaseSchema):
    """Serializes a `ClubLicense`."""

    id = fields.UUID(attribute="license.id", required=True)
    revision = fields.Integer(attribute="license.revision", required=True)
    number = fields.String(attribute="license.number", required=True)
    issuer = fields.String(attribute="license.issuer", required=True)
    expires_on = fields.Date(attribute="license.expires_on", required=True)
    file = fields.Nested(UploadSchema, attribute="license.file", required=True, allow_none=True)
    status = fields.Enum(DocumentStatus, by_value=True, required=True)
    review_note = fields.String(required=True)


class DocumentDecisionSchema(BaseSchema):
    is_verified = fields.Boolean(required=True)
    note = Text(MAX_NOTE_LENGTH, min_length=0, load_default="")


class LicenseDecisionSchema(DocumentDecisionSchema):
    club_id = fields.UUID(required=True)
    revision = BoundedInteger(1, MAX_REVISION, required=True)


class SignOffCreateSchema(DocumentHolderSchema):
    id = fields.UUID(required=True)
    certification_type_id = fields.UUID(required=True)
    issued_on = CalendarDate(required=True)
    expires_on = CalendarDate(load_default=None)


class CertificationCreateSchema(SignOffCreateSchema):
    file_id = fields.UUID(load_default=None)


class CertificationSchema(BaseSchema):
    id = fields.UUID(required=True)
    certification_type_id = fields.UUID(required=True)
    name = fields.String(attribute="certification_type.name", required=True)
    issued_on = fields.Date(required=True)
    expires_on = fields.Date(required=True, allow_none=True)
    file = fields.Nested(UploadSchema, required=True, allow_none=True)
    is_sign_off = fields.Boolean(required=True)
    status = fields.Enum(DocumentStatus, by_value=True, required=True)
    review_note = fields.String(required=True)
    reviewer = fields.Nested(PersonSchema, required=True, allow_none=True)


class HolderMembershipSchema(BaseSchema):
    id = fields.UUID(required=True)
    status = fields.Enum(MembershipStatus, by_value=True, required=True)
    expires_on = fields.Date(required=True, allow_none=True)


class DocumentOverviewSchema(BaseSchema):
    holder = fields.Nested(PersonSchema, required=True)
    membership = fields.Nested(HolderMembershipSchema, required=True, allow_none=True)
    license = fields.Nested(LicenseSchema, required=True, allow_none=True)
    certifications = fields.List(fields.Nested(CertificationSchema), required=True)
    waivers = fields.List(fields.Nested(AthleteWaiverSchema), required=True)
    can_edit_license = fields.Boolean(required=True)
    can_submit_certification = fields.Boolean(required=True)
    can_sign_off = fields.Boolean(required=True)


class PendingDocumentSchema(BaseSchema):
    id = fields.UUID(required=True)
    submitted_at = Instant(required=True)
    holder = fields.Nested(PersonSchema, required=True)
    license = fields.Nested(LicenseSchema, required=True, allow_none=True)
    certification = fields.Nested(CertificationSchema, required=True, allow_none=True)


class PendingDocumentPageSchema(PageSchema):
    items = fields.List(fields.Nested(PendingDocumentSchema), required=True)
