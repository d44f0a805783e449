from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from tenring.core.pagination import PageSchema
from tenring.core.schemas import BaseSchema, BoundedInteger, Instant, Text
from tenring.disciplines.catalog import DisciplineKey
from tenring.disciplines.schemas import Tenths
from tenring.messaging.models import InviteAnswer, MessageKind, ThreadKind
from tenring.messaging.permissions import WriteRestriction
from tenring.users.schemas import PersonSchema

MAX_MESSAGE_LENGTH = 4000
MAX_SEQUENCE = 2**31 - 1


class ThreadSubjectSchema(BaseSchema):
    """`subjectId` is the id of the other person, the group, the tournament or the club."""

    kind = fields.Enum(ThreadKind, by_value=True, required=True)
    subject_id = fields.UUID(required=True)


class MessageAudienceSchema(ThreadSubjectSchema):
    name = fields.String(required=True)


class ThreadReferenceSchema(BaseSchema):
    id = fields.UUID(required=True)


class ThreadReadSchema(BaseSchema):
    sequence = BoundedInteger(0, MAX_SEQUENCE, required=True)


class ThreadMuteSchema(BaseSchema):
    is_muted = fields.Boolean(required=True)


class UnreadMessageCountSchema(BaseSchema):
    unread_count = fields.Integer(required=True)


class ThreadViewSchema(ThreadMuteSchema):
    id = fields.UUID(attribute="thread.id", required=True)
    club_id = fields.UUID(attribute="thread.club_id", required=True)
    kind = fields.Enum(ThreadKind, by_value=True, attribute="thread.kind", required=True)
    name = fields.String(attribute="thread.name", required=True, allow_none=True)
    counterpart = fields.Nested(PersonSchema, required=True, allow_none=True)
    child = fields.Nested(PersonSchema, required=True, allow_none=True)


class MessagePreviewSchema(BaseSchema):
    sender = fields.Nested(PersonSchema, required=True)
    kind = fields.Enum(MessageKind, by_value=True, required=True)
    body = fields.String(required=True)
    is_deleted = fields.Boolean(required=True)
    sent_at = Instant(attribute="created_at", required=True)


class ThreadSummarySchema(ThreadViewSchema):
    last_message = fields.Nested(MessagePreviewSchema, required=True, allow_none=True)
    unread_count = fields.Integer(required=True)


class ThreadPageSchema(PageSchema):
    items = fields.List(fields.Nested(ThreadSummarySchema), required=True)


class ThreadDetailSchema(ThreadViewSchema):
    participant_count = fields.Integer(required=True)
    participants = fields.List(fields.Nested(PersonSchema), required=True)
    guardians = fields.List(fields.Nested(PersonSchema), required=True)
    is_counterpart_blocked = fields.Boolean(required=True)
    write_restriction = fields.Enum(WriteRestriction, by_value=True, required=True, allow_none=True)


class MessageCreateSchema(BaseSchema):
    """`tournamentId` makes the message an invitation; `practiceSessionId` links a session."""

    id = fields.UUID(required=True)
    body = Text(MAX_MESSAGE_LENGTH, min_length=0, load_default="")
    tournament_id = fields.UUID(load_default=None)
    practice_session_id = fields.UUID(load_default=None)

    @validates_schema
    def validate_content(self, values: dict[str, Any], **_: Any) -> None:
        attachment_ids = [values["tournament_id"], values["practice_session_id"]]
        if all(attachment_ids):
            raise ValidationError("Must not be combined with tournamentId.", "practice_session_id")
        if not values["body"] and not any(attachment_ids):
            raise ValidationError("Must not be empty without an attachment.", "body")


class InviteAnswerSchema(BaseSchema):
    user_id = fields.UUID(load_default=None)
    answer = fields.Enum(InviteAnswer, by_value=True, required=True)


class InviteeSchema(BaseSchema):
    athlete = fields.Nested(PersonSchema, required=True)
    answer = fields.Enum(InviteAnswer, by_value=True, required=True, allow_none=True)


class InviteePageSchema(PageSchema):
    items = fields.List(fields.Nested(InviteeSchema), required=True)


class InvitedTournamentSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    start_date = fields.Date(required=True)
    end_date = fields.Date(required=True)
    fee_cents = fields.Integer(required=True)
    is_registration_open = fields.Boolean(required=True)


class TournamentInvitationSchema(BaseSchema):
    tournament = fields.Nested(InvitedTournamentSchema, required=True)
    vacancy_count = fields.Integer(required=True)
    accepted_count = fields.Integer(required=True)
    declined_count = fields.Integer(required=True)
    unanswered_count = fields.Integer(required=True)
    own_invitees = fields.List(fields.Nested(InviteeSchema), required=True)


class LinkedPracticeSchema(BaseSchema):
    id = fields.UUID(required=True)
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)
    date = fields.Date(required=True)
    total_tenths = Tenths(required=True, data_key="total")


class MessageSchema(BaseSchema):
    """Serializes a `MessageView`."""

    id = fields.UUID(attribute="message.id", required=True)
    sequence = fields.Integer(attribute="message.sequence", required=True)
    sender = fields.Nested(PersonSchema, attribute="message.sender", required=True)
    kind = fields.Enum(MessageKind, by_value=True, attribute="message.kind", required=True)
    body = fields.String(attribute="message.body", required=True)
    is_deleted = fields.Boolean(attribute="message.is_deleted", required=True)
    sent_at = Instant(attribute="message.created_at", required=True)
    practice_session = fields.Nested(
        LinkedPracticeSchema, attribute="message.practice_session", required=True, allow_none=True
    )
    invitation = fields.Nested(TournamentInvitationSchema, required=True, allow_none=True)


class MessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(MessageSchema), required=True)
