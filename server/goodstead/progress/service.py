"""A member's weekly activity and session history."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import bindparam, select

from goodstead.content.models import ContentItem, DisciplineId
from goodstead.pagination import Cursor, Page, PagedStatement
from goodstead.programmes.generation import get_current_week_start, load_member
from goodstead.programmes.models import SessionLog
from goodstead.programmes.queries import load_profile_with_programme
from goodstead.programmes.weeks import WEEK, get_local_date, get_local_midnight, get_week_start
from goodstead.progress.fitness_checks import FitnessCheck, get_fitness_check
from goodstead.statements import execute_statement

WEEK_COUNT = 6
RECENT_SESSION_COUNT = 3
# WHO guidelines on physical activity and sedentary behaviour (2020).
RECOMMENDED_STRENGTH_DAYS = 2
RECOMMENDED_BALANCE_DAYS = 3
BALANCE_RECOMMENDATION_MIN_AGE = 65

SELECT_PAST_SESSIONS = (
    select(
        SessionLog.id,
        SessionLog.completed_at,
        SessionLog.stopped_early,
        SessionLog.active_seconds,
        SessionLog.effort,
        SessionLog.pain,
        ContentItem.title,
        ContentItem.discipline_id,
    )
    .join_from(SessionLog, ContentItem)
    .where(SessionLog.user_id == bindparam("user_id"))
)
PAGED_PAST_SESSIONS = PagedStatement(SELECT_PAST_SESSIONS, SessionLog.completed_at, SessionLog.id)
SELECT_SESSIONS_SINCE = SELECT_PAST_SESSIONS.where(
    SessionLog.completed_at >= bindparam("start_time")
)


@dataclass(frozen=True)
class WeekSummary:
    week_start: date
    active_minutes: int
    highest_pain: int | None


@dataclass(frozen=True)
class ActivityDays:
    day_count: int
    recommended_day_count: int | None


@dataclass(frozen=True)
class Progress:
    weeks: list[WeekSummary]
    strength: ActivityDays
    balance: ActivityDays
    recent_sessions: Sequence[Any]
    fitness_check: FitnessCheck


def list_past_sessions(user_id: uuid.UUID, cursor: Cursor | None, limit: int) -> Page[Any]:
    return PAGED_PAST_SESSIONS.fetch_page(cursor, limit, user_id=user_id)


def get_progress(user_id: uuid.UUID) -> Progress:
    record = load_profile_with_programme(user_id)
    member, time_zone = load_member(record), record.time_zone
    current_week_start = get_current_week_start(record)
    logs_by_week = load_logs_by_week(user_id, current_week_start, time_zone)
    current_logs = logs_by_week[current_week_start]
    # The charts start at the first week with a session, so a new member sees no empty weeks.
    first_week_start = min(
        (week_start for week_start, logs in logs_by_week.items() if logs),
        default=current_week_start,
    )
    is_balance_recommended = member.age >= BALANCE_RECOMMENDATION_MIN_AGE
    return Progress(
        weeks=[
            summarise_week(week_start, logs)
            for week_start, logs in logs_by_week.items()
            if week_start >= first_week_start
        ],
        strength=ActivityDays(
            count_days(current_logs, DisciplineId.STRENGTH, time_zone), RECOMMENDED_STRENGTH_DAYS
        ),
        balance=ActivityDays(
            count_days(current_logs, DisciplineId.BALANCE, time_zone),
            RECOMMENDED_BALANCE_DAYS if is_balance_recommended else None,
        ),
        recent_sessions=list_past_sessions(user_id, None, RECENT_SESSION_COUNT).items,
        fitness_check=get_fitness_check(user_id, member, time_zone),
    )


def load_logs_by_week(
    user_id: uuid.UUID, current_week_start: date, time_zone: str
) -> dict[date, list[Any]]:
    """Return the logs of the last WEEK_COUNT weeks, by week start, oldest week first."""
    week_starts = [current_week_start - index * WEEK for index in reversed(range(WEEK_COUNT))]
    parameters = {"user_id": user_id, "start_time": get_local_midnight(week_starts[0], time_zone)}
    logs_by_week = defaultdict(list)
    for log in execute_statement(SELECT_SESSIONS_SINCE, parameters).all():
        logs_by_week[get_week_start(log.completed_at, time_zone)].append(log)
    return {week_start: logs_by_week[week_start] for week_start in week_starts}


def summarise_week(week_start: date, logs: list[Any]) -> WeekSummary:
    return WeekSummary(
        week_start,
        active_minutes=round(sum(log.active_seconds for log in logs) / 60),
        highest_pain=max((log.pain for log in logs if log.pain is not None), default=None),
    )


def count_days(logs: list[Any], discipline_id: DisciplineId, time_zone: str) -> int:
    """Count the local dates with a completed session of `discipline_id`."""
    return len(
        {
            get_local_date(log.completed_at, time_zone)
            for log in logs
            if log.discipline_id is discipline_id and not log.stopped_early
        }
    )
