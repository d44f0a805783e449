from marshmallow import fields

from tenring.core.schemas import BaseSchema
from tenring.core.tables import DateOrder, ImportResultSchema
from tenring.member_admin.imports.planning import ImportAction


class MemberImportQuerySchema(BaseSchema):
    dry_run = fields.Boolean(load_default=False)
    date_order = fields.Enum(DateOrder, by_value=True, load_default=None)


class MemberImportRowSchema(BaseSchema):
    row = fields.Integer(required=True)
    action = fields.Enum(ImportAction, by_value=True, required=True)
    name = fields.String(required=True)
    date_of_birth = fields.Date(required=True, allow_none=True)
    contact_email = fields.String(required=True, allow_none=True)


class MemberImportResultSchema(ImportResultSchema):
    created_count = fields.Integer(required=True)
    updated_count = fields.Integer(required=True)
    unchanged_count = fields.Integer(required=True)
    without_birth_date_count = fields.Integer(required=True)
    preview = fields.List(fields.Nested(MemberImportRowSchema), required=True)
