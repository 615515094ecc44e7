"""The guided check: when it is offered, its results, and their effect on the programme."""

import enum
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from sqlalchemy import bindparam, select

from goodstead.accounts.models import Profile
from goodstead.clock import get_current_time
from goodstead.errors import IdConflictError
from goodstead.extensions import db
from goodstead.programmes.groups import Group
from goodstead.programmes.queries import lock_profile
from goodstead.programmes.safety import Member
from goodstead.programmes.weeks import WEEK, get_local_date, get_local_midnight
from goodstead.progress.models import FitnessTestKind, FitnessTestResult, ReferenceTable
from goodstead.progress.thresholds import REFERENCE_AGES, get_threshold
from goodstead.statements import execute_statement

CHECK_INTERVAL = 4 * WEEK
# Six checks of two tests each.
MAX_RESULT_COUNT = 12
FAVOURED_GROUPS = {
    FitnessTestKind.CHAIR_STAND: Group.STRENGTH,
    FitnessTestKind.BALANCE: Group.BALANCE,
}
SELECT_LATEST_RESULTS = (
    select(FitnessTestResult.__table__)
    .where(FitnessTestResult.user_id == bindparam("user_id"))
    .order_by(FitnessTestResult.measured_at.desc())
    .limit(MAX_RESULT_COUNT)
)
SELECT_RESULTS_BETWEEN = (
    select(FitnessTestResult.kind, FitnessTestResult.score, FitnessTestResult.threshold)
    .where(
        FitnessTestResult.user_id == bindparam("user_id"),
        FitnessTestResult.measured_at >= bindparam("start_time"),
        FitnessTestResult.measured_at < bindparam("end_time"),
    )
    .order_by(FitnessTestResult.measured_at)
)


class CheckStatus(enum.StrEnum):
    DUE = "due"
    NOT_DUE = "not-due"
    OPEN_FLAG = "open-flag"
    UNCLEARED_HEART = "uncleared-heart"


@dataclass(frozen=True)
class FitnessCheck:
    status: CheckStatus
    due_date: date
    has_reference_age: bool
    results: Sequence[Any]


def get_fitness_check(user_id: uuid.UUID, member: Member, time_zone: str) -> FitnessCheck:
    results = execute_statement(SELECT_LATEST_RESULTS, {"user_id": user_id}).all()[::-1]
    today = get_local_date(get_current_time(), time_zone)
    due_date = (
        get_local_date(results[-1].measured_at, time_zone) + CHECK_INTERVAL if results else today
    )
    status = get_check_status(member, is_due=due_date <= today)
    return FitnessCheck(status, due_date, member.age in REFERENCE_AGES, results)


def get_check_status(member: Member, is_due: bool) -> CheckStatus:
    if member.open_flags:
        return CheckStatus.OPEN_FLAG
    if member.has_uncleared_heart_condition:
        return CheckStatus.UNCLEARED_HEART
    return CheckStatus.DUE if is_due else CheckStatus.NOT_DUE


def record_result(
    user_id: uuid.UUID,
    id: uuid.UUID,
    kind: FitnessTestKind,
    measured_at: datetime,
    score: int,
    reference_table: ReferenceTable | None,
) -> FitnessTestResult:
    """Store the result, however late it arrives. A repeated `id` returns the stored result."""
    lock_profile(user_id)
    if result := db.session.get(FitnessTestResult, id):
        if result.user_id != user_id:
            raise IdConflictError("result", id)
        return result
    # A phone's clock can be ahead.
    measured_at = min(measured_at, get_current_time())
    age = measured_at.year - db.session.get_one(Profile, user_id).birth_year
    result = FitnessTestResult(
        id=id,
        user_id=user_id,
        kind=kind,
        measured_at=measured_at,
        score=score,
        reference_table=reference_table,
        threshold=get_threshold(kind, reference_table, age),
    )
    db.session.add(result)
    return result


def get_favoured_groups(user_id: uuid.UUID, week_start: date, time_zone: str) -> set[Group]:
    """Return the groups whose latest result in the week before `week_start` is below threshold."""
    parameters = {
        "user_id": user_id,
        "start_time": get_local_midnight(week_start - WEEK, time_zone),
        "end_time": get_local_midnight(week_start, time_zone),
    }
    results = execute_statement(SELECT_RESULTS_BETWEEN, parameters)
    latest_results = {result.kind: result for result in results}
    return {
        FAVOURED_GROUPS[kind]
        for kind, result in latest_results.items()
        if result.threshold is not None and result.score < result.threshold
    }
