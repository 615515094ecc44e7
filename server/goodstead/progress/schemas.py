from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from goodstead.content.models import DisciplineId
from goodstead.progress.fitness_checks import CheckStatus
from goodstead.progress.models import MAX_STAND_COUNT, STANCE_COUNT, FitnessTestKind, ReferenceTable
from goodstead.schemas import ClientTime, RequestSchema, ResponseSchema


class PastSessionSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    discipline_id = fields.Enum(DisciplineId, by_value=True, allow_none=True)
    completed_at = fields.AwareDateTime()
    stopped_early = fields.Boolean()
    active_seconds = fields.Integer()
    effort = fields.Integer(allow_none=True)
    pain = fields.Integer(allow_none=True)


class PastSessionPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(PastSessionSchema))
    next_cursor = fields.String(allow_none=True)


class FitnessTestResultInputSchema(RequestSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(FitnessTestKind, by_value=True, required=True)
    measured_at = ClientTime(required=True)
    score = fields.Integer(required=True, strict=True, validate=validate.Range(0, MAX_STAND_COUNT))
    reference_table = fields.Enum(ReferenceTable, by_value=True, load_default=None)

    @validates_schema
    def validate_stance_count(self, data: dict[str, Any], **_: Any) -> None:
        if data["kind"] is FitnessTestKind.BALANCE and data["score"] > STANCE_COUNT:
            message = f"Must be at most {STANCE_COUNT} for a balance test; got {data['score']}."
            raise ValidationError(message, "score")


class FitnessTestResultSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(FitnessTestKind, by_value=True)
    measured_at = fields.AwareDateTime()
    score = fields.Integer(metadata={"description": "Stands in 30 seconds, or stances held."})
    reference_table = fields.Enum(ReferenceTable, by_value=True, allow_none=True)
    threshold = fields.Integer(
        allow_none=True, metadata={"description": "A lower score is below average."}
    )


class FitnessCheckSchema(ResponseSchema):
    status = fields.Enum(CheckStatus, by_value=True)
    due_date = fields.Date()
    has_reference_age = fields.Boolean(
        metadata={"description": "Whether the chair-stand tables cover the member's age."}
    )
    results = fields.List(
        fields.Nested(FitnessTestResultSchema), metadata={"description": "Oldest first."}
    )


class WeekSummarySchema(ResponseSchema):
    week_start = fields.Date()
    active_minutes = fields.Integer()
    highest_pain = fields.Integer(allow_none=True)


class ActivityDaysSchema(ResponseSchema):
    day_count = fields.Integer()
    recommended_day_count = fields.Integer(allow_none=True)


class ProgressSchema(ResponseSchema):
    weeks = fields.List(
        fields.Nested(WeekSummarySchema), metadata={"description": "The last is the current week."}
    )
    strength = fields.Nested(ActivityDaysSchema)
    balance = fields.Nested(ActivityDaysSchema)
    recent_sessions = fields.List(fields.Nested(PastSessionSchema))
    fitness_check = fields.Nested(FitnessCheckSchema)
