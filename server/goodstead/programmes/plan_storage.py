"""Storing a week's rows. The caller holds the profile's lock."""

import uuid
from collections.abc import Sequence
from datetime import date

from sqlalchemy import bindparam, delete, update
from sqlalchemy.dialects.postgresql import insert

from goodstead.programmes.models import PlannedSession, PlannedSessionStatus
from goodstead.programmes.plan import PlanRow
from goodstead.statements import execute_statement

DELETE_OTHER_ROWS = delete(PlannedSession).where(
    PlannedSession.programme_id == bindparam("programme_id"),
    PlannedSession.id.not_in(bindparam("kept_ids")),
)
INSERT_ROW = insert(PlannedSession)
UPSERT_ROW = INSERT_ROW.on_conflict_do_update(
    index_elements=[PlannedSession.id],
    set_={
        name: INSERT_ROW.excluded[name]
        for name in ("content_id", "order", "status", "source", "reasons")
    },
)
UPDATE_ROW = update(PlannedSession).where(PlannedSession.id == bindparam("row_id"))


def save_plan_rows(
    programme_id: uuid.UUID, user_id: uuid.UUID, week_start: date, rows: Sequence[PlanRow]
) -> None:
    """Make `rows` the programme's sessions."""
    kept_ids = [row.id for row in rows if row.id]
    execute_statement(DELETE_OTHER_ROWS, {"programme_id": programme_id, "kept_ids": kept_ids})
    values = [
        {
            "id": row.id or uuid.uuid4(),
            "programme_id": programme_id,
            "user_id": user_id,
            "week_start": week_start,
            "content_id": row.video.id,
            "order": order,
            "status": row.status,
            "source": row.source,
            "reasons": row.reasons,
        }
        for order, row in enumerate(rows, start=1)
    ]
    if values:
        execute_statement(UPSERT_ROW, values)


def save_row_status(planned_session_id: uuid.UUID, status: PlannedSessionStatus) -> None:
    execute_statement(UPDATE_ROW, {"row_id": planned_session_id, "status": status})
