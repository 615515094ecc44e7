"""A member's programmes, session logs and flags, for the data export."""

import uuid
from typing import Any

import orjson
from marshmallow import fields
from sqlalchemy import Executable, Text, bindparam, cast, func, select

from goodstead.content.models import ContentItem
from goodstead.extensions import db
from goodstead.programmes.models import (
    FollowUpAnswer,
    PainFlag,
    PlannedSession,
    SessionLog,
)
from goodstead.programmes.schemas import FlagReceiptSchema, SessionLogSchema
from goodstead.schemas import convert_to_camel_case
from goodstead.statements import execute_statement


class ExportedPainFlagSchema(FlagReceiptSchema):
    session_log_id = fields.UUID(allow_none=True)
    pain = fields.Integer(allow_none=True)
    follow_up_answer = fields.Enum(FollowUpAnswer, by_value=True, allow_none=True)
    follow_up_answered_at = fields.AwareDateTime(allow_none=True)
    resolution_note = fields.String(allow_none=True)


def select_history(
    model: type[PlannedSession | SessionLog], names: list[str], *ordering: Any
) -> Executable:
    """Select one JSON array of the member's rows: the columns in `names`, and the video's title.

    The history is the part of an export that grows, and PostgreSQL serialises it several times
    faster than marshmallow.
    """
    rows = (
        select(
            *(getattr(model, name).label(convert_to_camel_case(name)) for name in names),
            select(ContentItem.title).where(ContentItem.id == model.content_id).label("title"),
        )
        .where(model.user_id == bindparam("user_id"))
        .order_by(*ordering)
        .subquery()
    )
    return select(func.coalesce(cast(func.json_agg(rows.table_valued()), Text), "[]"))


SELECT_PLANNED_SESSIONS = select_history(
    PlannedSession,
    ["id", "week_start", "order", "status", "source", "reasons"],
    PlannedSession.week_start,
    PlannedSession.order,
)
SELECT_LOGS = select_history(SessionLog, list(SessionLogSchema().fields), SessionLog.completed_at)


def fetch_json(statement: Executable, user_id: uuid.UUID) -> orjson.Fragment:
    return orjson.Fragment(execute_statement(statement, {"user_id": user_id}).scalar_one())


def export_programmes_data(user_id: uuid.UUID) -> dict[str, Any]:
    flags = db.session.scalars(
        select(PainFlag).where(PainFlag.user_id == user_id).order_by(PainFlag.created_at)
    )
    return {
        "plannedSessions": fetch_json(SELECT_PLANNED_SESSIONS, user_id),
        "sessionLogs": fetch_json(SELECT_LOGS, user_id),
        "painFlags": ExportedPainFlagSchema().dump(flags, many=True),
    }
