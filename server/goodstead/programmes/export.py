"""A member's programmes, session logs and flags, for the data export."""

import uuid
from typing import Any

from marshmallow import fields
from sqlalchemy import select

from goodstead.content.models import ContentItem
from goodstead.extensions import db
from goodstead.programmes.models import (
    FollowUpAnswer,
    PainFlag,
    PlannedSession,
    Programme,
    SessionLog,
)
from goodstead.programmes.schemas import FlagReceiptSchema, SessionLogSchema
from goodstead.schemas import ResponseSchema


class ExportedPlannedSessionSchema(ResponseSchema):
    id = fields.UUID()
    week_start = fields.Date()
    order = fields.Integer()
    title = fields.String()
    status = fields.String()
    source = fields.String()
    reasons = fields.List(fields.String())


class ExportedSessionLogSchema(SessionLogSchema):
    title = fields.String()


class ExportedPainFlagSchema(FlagReceiptSchema):
    session_log_id = fields.UUID(allow_none=True)
    pain = fields.Integer(allow_none=True)
    follow_up_answer = fields.Enum(FollowUpAnswer, by_value=True, allow_none=True)
    follow_up_answered_at = fields.AwareDateTime(allow_none=True)
    resolution_note = fields.String(allow_none=True)


def export_programmes_data(user_id: uuid.UUID) -> dict[str, Any]:
    planned_sessions = db.session.execute(
        select(PlannedSession.__table__, Programme.week_start, ContentItem.title)
        .join_from(PlannedSession, Programme)
        .join(ContentItem)
        .where(Programme.user_id == user_id)
        .order_by(Programme.week_start, PlannedSession.order)
    )
    logs = db.session.execute(
        select(SessionLog.__table__, ContentItem.title)
        .join_from(SessionLog, ContentItem)
        .where(SessionLog.user_id == user_id)
        .order_by(SessionLog.completed_at)
    )
    flags = db.session.scalars(
        select(PainFlag).where(PainFlag.user_id == user_id).order_by(PainFlag.created_at)
    )
    return {
        "plannedSessions": ExportedPlannedSessionSchema().dump(planned_sessions, many=True),
        "sessionLogs": ExportedSessionLogSchema().dump(logs, many=True),
        "painFlags": ExportedPainFlagSchema().dump(flags, many=True),
    }
