from marshmallow import fields

from goodstead.accounts.schemas import ProfileSchema
from goodstead.content.models import Level
from goodstead.programmes.models import FollowUpAnswer, PainArea, PainFlagKind
from goodstead.schemas import RequestSchema, ResponseSchema, Text


class MessageInputSchema(RequestSchema):
    id = fields.UUID(required=True)
    text = Text(required=True, max_length=2000)


class LastMessageSchema(RequestSchema):
    last_message_id = fields.UUID(required=True)


class EmailPreferencesSchema(ResponseSchema):
    inactivity_reminder = fields.Boolean()


class ThreadSchema(ResponseSchema):
    id = fields.UUID()
    member_id = fields.UUID()
    member_name = fields.String(allow_none=True)
    last_message_at = fields.AwareDateTime(allow_none=True)
    awaiting_coach = fields.Boolean()
    unread_count = fields.Integer()
    has_open_flag = fields.Boolean()
    coach_names = fields.List(fields.String())


class MessageSchema(ResponseSchema):
    id = fields.UUID()
    thread_id = fields.UUID()
    sender_id = fields.UUID(allow_none=True)
    sender_name = fields.String(allow_none=True)
    is_from_coach = fields.Boolean()
    text = fields.String()
    sent_at = fields.AwareDateTime()
    read_at = fields.AwareDateTime(allow_none=True)


class MessagePageSchema(ResponseSchema):
    items = fields.List(fields.Nested(MessageSchema))
    next_cursor = fields.String(allow_none=True)


class InboxCountsSchema(ResponseSchema):
    flag_count = fields.Integer()
    waiting_count = fields.Integer()


class MemberFlagSchema(ResponseSchema):
    id = fields.UUID()
    member_id = fields.UUID()
    member_name = fields.String()
    kind = fields.Enum(PainFlagKind, by_value=True)
    pain = fields.Integer(allow_none=True)
    pain_area = fields.Enum(PainArea, by_value=True, allow_none=True)
    content_id = fields.UUID(allow_none=True)
    content_title = fields.String(allow_none=True)
    created_at = fields.AwareDateTime()
    opened_at = fields.AwareDateTime()
    follow_up_answer = fields.Enum(FollowUpAnswer, by_value=True, allow_none=True)
    resolved_at = fields.AwareDateTime(allow_none=True)
    resolved_by_name = fields.String(allow_none=True)
    resolution_note = fields.String(allow_none=True)


class MemberFlagPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(MemberFlagSchema))
    next_cursor = fields.String(allow_none=True)


class WaitingThreadSchema(ResponseSchema):
    id = fields.UUID()
    member_name = fields.String()
    awaiting_since = fields.AwareDateTime()
    preview = fields.String()


class WaitingThreadPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(WaitingThreadSchema))
    next_cursor = fields.String(allow_none=True)


class MemberSummarySchema(ResponseSchema):
    id = fields.UUID()
    display_name = fields.String()
    email = fields.String()
    birth_year = fields.Integer()
    level = fields.Enum(Level, by_value=True)
    has_open_flag = fields.Boolean()


class MemberPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(MemberSummarySchema))
    next_cursor = fields.String(allow_none=True)


class MemberDetailSchema(ResponseSchema):
    id = fields.UUID(attribute="user.id")
    thread_id = fields.UUID()
    profile = fields.Nested(ProfileSchema)
    completed_session_count = fields.Integer()
    flags = fields.List(fields.Nested(MemberFlagSchema))
