from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, BoundedInteger, Instant, Text
from tenring.eligibility.gate import IneligibilityReasonSchema
from tenring.payments.schemas import PaymentSummarySchema
from tenring.tournaments.models import MAX_START_NUMBER, RegistrationStatus
from tenring.tournaments.registration_views import RegistrationFilter
from tenring.tournaments.schemas.base import EntityViewSchema
from tenring.users.schemas import PersonSchema


class NewRegistrationSchema(BaseSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(load_default=None)
    division = Text(load_default=None)
    home_club = Text(min_length=0, load_default=None)


class RegistrationCreateSchema(NewRegistrationSchema):
    tournament_id = fields.UUID(required=True)


class RegistrationAdmissionSchema(BaseSchema):
    is_complimentary = fields.Boolean(load_default=False)


class LateEntrySchema(NewRegistrationSchema, RegistrationAdmissionSchema):
    guest_name = Text(load_default=None)

    @validates_schema
    def validate_athlete(self, values: dict[str, Any], **kwargs: Any) -> None:
        if (values["user_id"] is None) == (values["guest_name"] is None):
            raise ValidationError("Exactly one of userId and guestName is required.", "user_id")


class RegistrationUpdateSchema(BaseSchema):
    division = Text(allow_none=True)
    home_club = Text(min_length=0)
    start_number = BoundedInteger(1, MAX_START_NUMBER)


class RegistrationQuerySchema(PageQuerySchema):
    filter = fields.Enum(RegistrationFilter, by_value=True, load_default=RegistrationFilter.ENTERED)
    search = Text(min_length=0, load_default="")


class RegistrationPreviewQuerySchema(BaseSchema):
    user_id = fields.UUID(load_default=None)


class RegistrationPreviewSchema(BaseSchema):
    ineligibility_reasons = fields.List(fields.Nested(IneligibilityReasonSchema), required=True)
    home_club = fields.String(required=True)


class RegistrationAssignmentSchema(BaseSchema):
    relay_number = fields.Integer(attribute="relay.number", required=True)
    start = Instant(attribute="relay.start", required=True)
    end = Instant(attribute="relay.end", required=True)
    lane_name = fields.String(attribute="lane.name", required=True)


class RegistrationSchema(EntityViewSchema):
    id = fields.UUID(required=True)
    tournament_id = fields.UUID(required=True)
    user = fields.Nested(PersonSchema, required=True)
    status = fields.Enum(
        RegistrationStatus, by_value=True, attribute="current_status", required=True
    )
    division = fields.String(required=True, allow_none=True)
    home_club = fields.String(required=True)
    start_number = fields.Integer(required=True, allow_none=True)
    fee_cents = fields.Integer(required=True)
    payment = fields.Nested(PaymentSummarySchema, required=True, allow_none=True)
    waitlist_position = fields.Integer(required=True, allow_none=True)
    created_at = Instant(required=True)
    offered_at = Instant(required=True, allow_none=True)
    expires_at = Instant(required=True, allow_none=True)
    checked_in_at = Instant(required=True, allow_none=True)
    assignment = fields.Nested(RegistrationAssignmentSchema, required=True, allow_none=True)


class UpcomingEntrySchema(RegistrationSchema):
    """Followers receive this too, so it has no payment."""

    class Meta(BaseSchema.Meta):
        exclude = ("payment",)

    tournament_name = fields.String(attribute="tournament.name", required=True)
    start_date = fields.Date(attribute="tournament.start_date", required=True)


class RegistrationPageSchema(PageSchema):
    items = fields.List(fields.Nested(RegistrationSchema), required=True)
