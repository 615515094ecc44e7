from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, validate, validates

from goodstead.content.models import Level
from goodstead.content.schemas import ContentItemSchema
from goodstead.programmes.care import DoctorFirstReason
from goodstead.programmes.models import (
    FollowUpAnswer,
    PainArea,
    PainFlagKind,
    PlannedSessionSource,
    PlannedSessionStatus,
    ProgrammeAuthor,
)
from goodstead.programmes.progression import Direction
from goodstead.programmes.reasons import REASON_CODES
from goodstead.schemas import ClientTime, RequestSchema, ResponseSchema, Text

EARLIEST_WEEK_START = date(2000, 1, 3)
MAX_ACTIVE_SECONDS = 24 * 60 * 60
MAX_EDIT_COUNT = 14


class ProgrammeQuerySchema(RequestSchema):
    week_start = fields.Date(validate=validate.Range(EARLIEST_WEEK_START))

    @validates("week_start")
    def validate_monday(self, week_start: date, **_: Any) -> None:
        if week_start.weekday() != 0:
            raise ValidationError(f"Must be a Monday; got {week_start:%A}.")


class PlannedSessionSchema(ResponseSchema):
    id = fields.UUID()
    order = fields.Integer()
    status = fields.Enum(PlannedSessionStatus, by_value=True)
    source = fields.Enum(PlannedSessionSource, by_value=True)
    reasons = fields.List(fields.String(validate=validate.OneOf(REASON_CODES)))
    content = fields.Nested(ContentItemSchema, attribute="video")
    completed_at = fields.AwareDateTime(allow_none=True)
    effort = fields.Integer(allow_none=True)
    pain = fields.Integer(allow_none=True)


class LevelOfferSchema(ResponseSchema):
    direction = fields.Enum(Direction, by_value=True)
    level = fields.Enum(Level, by_value=True)


class FlagReceiptSchema(ResponseSchema):
    """The part of a pain flag that its member may read."""

    id = fields.UUID()
    kind = fields.Enum(PainFlagKind, by_value=True)
    pain_area = fields.Enum(PainArea, by_value=True, allow_none=True)
    created_at = fields.AwareDateTime()
    resolved_at = fields.AwareDateTime(allow_none=True)


class CoachFollowUpSchema(ResponseSchema):
    coach_name = fields.String(allow_none=True)
    resolved_at = fields.AwareDateTime()


class CareStateSchema(ResponseSchema):
    doctor_first_reason = fields.Enum(DoctorFirstReason, by_value=True, allow_none=True)
    has_open_flag = fields.Boolean()
    painful_areas = fields.List(fields.Enum(PainArea, by_value=True))
    follow_up_question = fields.Nested(FlagReceiptSchema, allow_none=True)
    coach_follow_up = fields.Nested(CoachFollowUpSchema, allow_none=True)


class ProgrammeSchema(ResponseSchema):
    week_start = fields.Date()
    version = fields.Integer()
    generated_by = fields.Enum(ProgrammeAuthor, by_value=True)
    sessions = fields.List(fields.Nested(PlannedSessionSchema))
    target_count = fields.Integer(
        metadata={"description": "A week with fewer sessions than this is short of safe videos."}
    )
    completed_dates = fields.List(
        fields.Date(), metadata={"description": "Local dates with a completed session."}
    )
    current_week_start = fields.Date()
    earliest_week_start = fields.Date()
    level_offer = fields.Nested(LevelOfferSchema, allow_none=True)
    pending_level = fields.Enum(
        Level, by_value=True, allow_none=True, metadata={"description": "Applies from next week."}
    )
    care = fields.Nested(CareStateSchema)


class SessionCompletionSchema(RequestSchema):
    id = fields.UUID(required=True)
    completed_at = ClientTime(required=True)
    content_id = fields.UUID(
        metadata={"description": "Identifies the video if the planned session no longer exists."}
    )
    active_seconds = fields.Integer(strict=True, validate=validate.Range(0, MAX_ACTIVE_SECONDS))
    effort = fields.Integer(strict=True, allow_none=True, validate=validate.Range(1, 5))
    pain = fields.Integer(strict=True, allow_none=True, validate=validate.Range(0, 10))
    pain_area = fields.Enum(PainArea, by_value=True, allow_none=True)


class SessionLogInputSchema(SessionCompletionSchema):
    content_id = fields.UUID(required=True)
    planned_session_id = fields.UUID(allow_none=True)
    stopped_early = fields.Boolean()


class SessionLogSchema(ResponseSchema):
    id = fields.UUID()
    content_id = fields.UUID()
    planned_session_id = fields.UUID(allow_none=True)
    completed_at = fields.AwareDateTime()
    stopped_early = fields.Boolean()
    active_seconds = fields.Integer()
    effort = fields.Integer(allow_none=True)
    pain = fields.Integer(allow_none=True)
    pain_area = fields.Enum(PainArea, by_value=True, allow_none=True)


class UnwellReportSchema(RequestSchema):
    id = fields.UUID(required=True)
    content_id = fields.UUID(load_default=None)
    reported_at = ClientTime(required=True)


class FollowUpInputSchema(RequestSchema):
    answer = fields.Enum(FollowUpAnswer, by_value=True, required=True)


class FlagResolutionSchema(RequestSchema):
    note = Text(min_length=0, max_length=1000)


class LevelDecisionSchema(RequestSchema):
    level = fields.Enum(Level, by_value=True, required=True)
    accepted = fields.Boolean(required=True)


class GentlerAlternativeQuerySchema(RequestSchema):
    planned_session_id = fields.UUID()


class GentlerAlternativeSchema(ResponseSchema):
    content = fields.Nested(ContentItemSchema, allow_none=True)


class SafeVideoPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(ContentItemSchema))
    next_cursor = fields.String(allow_none=True)


class SessionSwapSchema(RequestSchema):
    content_id = fields.UUID(required=True)


class CoachSwapSchema(SessionSwapSchema):
    session_id = fields.UUID(required=True)


class ProgrammeEditSchema(RequestSchema):
    week_start = fields.Date(required=True)
    version = fields.Integer(required=True, strict=True)
    swaps = fields.List(
        fields.Nested(CoachSwapSchema),
        load_default=list,
        validate=validate.Length(max=MAX_EDIT_COUNT),
    )
    additions = fields.List(
        fields.UUID(),
        load_default=list,
        validate=validate.Length(max=MAX_EDIT_COUNT),
        metadata={"description": "Ids of videos to append."},
    )
    removals = fields.List(
        fields.UUID(),
        load_default=list,
        validate=validate.Length(max=MAX_EDIT_COUNT),
        metadata={"description": "Ids of planned sessions to remove."},
    )
