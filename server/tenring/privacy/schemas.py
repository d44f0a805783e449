from marshmallow import fields

from tenring.auth.schemas import Password
from tenring.clubs.schemas import ClubSchema
from tenring.core.schemas import BaseSchema, Instant


class AccountExportSchema(BaseSchema):
    exported_at = Instant(required=True)
    sections = fields.Dict(required=True)


class RemainingBalanceSchema(BaseSchema):
    club = fields.Nested(ClubSchema, required=True)
    balance_cents = fields.Integer(required=True)


class DeletionPreviewSchema(BaseSchema):
    remaining_balances = fields.List(fields.Nested(RemainingBalanceSchema), required=True)
    sole_organizer_clubs = fields.List(fields.Nested(ClubSchema), required=True)


class AccountDeletionSchema(BaseSchema):
    password = Password(min_length=0, load_default="")
