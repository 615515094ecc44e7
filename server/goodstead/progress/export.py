"""A member's fitness test results, for the data export."""

import uuid
from typing import Any

from sqlalchemy import select

from goodstead.extensions import db
from goodstead.progress.models import FitnessTestResult
from goodstead.progress.schemas import FitnessTestResultSchema


def export_progress_data(user_id: uuid.UUID) -> dict[str, Any]:
    results = db.session.scalars(
        select(FitnessTestResult)
        .where(FitnessTestResult.user_id == user_id)
        .order_by(FitnessTestResult.measured_at)
    )
    return {"fitnessTestResults": FitnessTestResultSchema().dump(results, many=True)}
