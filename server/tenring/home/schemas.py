from marshmallow import fields

from tenring.bookings.schemas import BookingSchema
from tenring.core.schemas import BaseSchema, Instant
from tenring.eligibility.waivers.schemas import AthleteWaiverSchema
from tenring.logistics.schemas import LogisticsProgressSchema
from tenring.tournaments.schemas.registrations import UpcomingEntrySchema
from tenring.training.drills.schemas import DrillAssignmentSchema
from tenring.users.schemas import PersonSchema


class OpenWorkSchema(BaseSchema):
    checklists = fields.List(fields.Nested(LogisticsProgressSchema), required=True)
    document_count = fields.Integer(required=True)
    oldest_document_at = Instant(required=True, allow_none=True)
    guardian_request_count = fields.Integer(required=True)
    payment_count = fields.Integer(required=True)
    content_report_count = fields.Integer(required=True)
    order_count = fields.Integer(required=True)


class ClubSetupSchema(BaseSchema):
    has_lanes = fields.Boolean(required=True)
    has_opening_hours = fields.Boolean(required=True)
    has_waiver = fields.Boolean(required=True)
    has_members = fields.Boolean(required=True)
    has_tournament = fields.Boolean(required=True)


class HomeReferenceSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)


class HomeSchema(BaseSchema):
    pending_waivers = fields.List(fields.Nested(AthleteWaiverSchema), required=True)
    live_tournaments = fields.List(fields.Nested(HomeReferenceSchema), required=True)
    bookings = fields.List(fields.Nested(BookingSchema), required=True)
    entries = fields.List(fields.Nested(UpcomingEntrySchema), required=True)
    assignments = fields.List(fields.Nested(DrillAssignmentSchema), required=True)
    followed_athletes = fields.List(fields.Nested(PersonSchema), required=True)
    coached_groups = fields.List(fields.Nested(HomeReferenceSchema), required=True)
    open_work = fields.Nested(OpenWorkSchema, required=True)
    setup = fields.Nested(ClubSetupSchema, required=True, allow_none=True)


class ClubOverviewSchema(BaseSchema):
    open_work = fields.Nested(OpenWorkSchema, required=True)
    pending_waiver_count = fields.Integer(required=True)
    balance_cents = fields.Integer(required=True)
    due_cents = fields.Integer(required=True)
    product_count = fields.Integer(required=True)
