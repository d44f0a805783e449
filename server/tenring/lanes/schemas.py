from marshmallow import fields

from tenring.core.schemas import BaseSchema, Cents, Text
from tenring.disciplines.catalog import DisciplineKey


class LaneCreateSchema(BaseSchema):
    club_id = fields.UUID(required=True)
    name = Text(required=True)
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)
    fee_cents = Cents(load_default=0)


class LaneUpdateSchema(BaseSchema):
    name = Text()
    discipline = fields.Enum(DisciplineKey, by_value=True)
    fee_cents = Cents()


class LaneSchema(LaneCreateSchema):
    id = fields.UUID(required=True)
    fee_cents = Cents(required=True)
