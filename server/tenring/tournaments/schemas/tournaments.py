from marshmallow import ValidationError, fields, validate

from tenring.clubs.schemas import ClubSchema
from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, BoundedInteger, CalendarDate, Cents, Instant, Text
from tenring.disciplines.catalog import MAX_SERIES_COUNT, DisciplineKey
from tenring.tournaments.models import (
    MAX_CAPACITY,
    RegistrationStatus,
    TieBreak,
    TournamentFormat,
    TournamentStatus,
)
from tenring.tournaments.schemas.base import EntityViewSchema
from tenring.tournaments.schemas.registrations import RegistrationSchema
from tenring.tournaments.tournament_views import TournamentFilter, ViewerRelation
from tenring.users.schemas import PersonSchema

MAX_VENUE_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 4000
MAX_DIVISION_LENGTH = 40
MAX_DIVISION_COUNT = 30
MAX_OFFICER_COUNT = 100
MAX_URL_LENGTH = 2000


def validate_distinct_names(names: list[str]) -> None:
    if len({name.casefold() for name in names}) < len(names):
        raise ValidationError("Must not contain the same name twice.")


class TournamentSettingsSchema(BaseSchema):
    name = Text(required=True)
    venue = Text(MAX_VENUE_LENGTH, required=True)
    description = Text(MAX_DESCRIPTION_LENGTH, min_length=0)
    start_date = CalendarDate(required=True)
    end_date = CalendarDate(required=True)
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)
    format = fields.Enum(TournamentFormat, by_value=True, required=True)
    series_count = BoundedInteger(1, MAX_SERIES_COUNT)
    tie_break = fields.Enum(TieBreak, by_value=True)
    divisions = fields.List(
        Text(MAX_DIVISION_LENGTH),
        validate=[validate.Length(max=MAX_DIVISION_COUNT), validate_distinct_names],
    )
    fee_cents = Cents(required=True)
    capacity = BoundedInteger(1, MAX_CAPACITY, required=True)
    registration_deadline = Instant(required=True)
    stream_url = Text(
        MAX_URL_LENGTH,
        allow_none=True,
        validate=validate.URL(schemes={"http", "https"}, require_tld=False),
    )


class TournamentCreateSchema(TournamentSettingsSchema):
    club_id = fields.UUID(required=True)


class TournamentQuerySchema(PageQuerySchema):
    filter = fields.Enum(TournamentFilter, by_value=True)
    search = Text(min_length=0, load_default="")


class TournamentOfficersSchema(BaseSchema):
    user_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_OFFICER_COUNT)
    )


class TournamentSharingSchema(BaseSchema):
    is_public = fields.Boolean(required=True)


class TournamentSummarySchema(EntityViewSchema):
    id = fields.UUID(required=True)
    club_id = fields.UUID(required=True)
    name = fields.String(required=True)
    venue = fields.String(required=True)
    start_date = fields.Date(required=True)
    end_date = fields.Date(required=True)
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)
    format = fields.Enum(TournamentFormat, by_value=True, required=True)
    status = fields.Enum(TournamentStatus, by_value=True, required=True)
    series_count = fields.Integer(required=True)
    tie_break = fields.Enum(TieBreak, by_value=True, required=True)
    divisions = fields.List(fields.String(), required=True)
    fee_cents = fields.Integer(required=True)
    capacity = fields.Integer(required=True)
    registration_deadline = Instant(required=True)
    is_registration_open = fields.Boolean(required=True)
    confirmed_count = fields.Integer(attribute="counts.confirmed_count", required=True)
    waitlist_count = fields.Integer(attribute="counts.waitlist_count", required=True)
    vacancy_count = fields.Integer(required=True)


class ListedTournamentSchema(TournamentSummarySchema):
    own_status = fields.Enum(RegistrationStatus, by_value=True, required=True, allow_none=True)


class TournamentPageSchema(PageSchema):
    items = fields.List(fields.Nested(ListedTournamentSchema), required=True)


class ViewerEntrySchema(RegistrationSchema):
    relation = fields.Enum(ViewerRelation, by_value=True, required=True)


class TournamentSchema(TournamentSummarySchema):
    description = fields.String(required=True)
    stream_url = fields.String(required=True, allow_none=True)
    has_scores = fields.Boolean(required=True)
    officers = fields.List(fields.Nested(PersonSchema), required=True)
    is_organizer = fields.Boolean(required=True)
    is_official = fields.Boolean(required=True)
    viewer_entries = fields.List(fields.Nested(ViewerEntrySchema), required=True)
    member_url = fields.String(required=True)
    entry_url = fields.String(required=True, allow_none=True)
    public_url = fields.String(required=True, allow_none=True)


class EntryLinkTokenSchema(BaseSchema):
    token = Text(required=True)


class EntryLinkSchema(BaseSchema):
    tournament = fields.Nested(TournamentSummarySchema, required=True)
    club = fields.Nested(ClubSchema, required=True)
    has_access = fields.Boolean(required=True)
