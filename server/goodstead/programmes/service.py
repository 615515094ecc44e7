"""Reading a programme, and answering a level offer."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime
from typing import Any

from sqlalchemy import select

from goodstead.clock import get_current_time
from goodstead.content.models import Level
from goodstead.errors import ApiError, InvalidFieldError
from goodstead.extensions import db
from goodstead.programmes import generation, queries
from goodstead.programmes.care import CareState, get_care_state
from goodstead.programmes.generation import CurrentWeek
from goodstead.programmes.models import Programme, ProgrammeAuthor
from goodstead.programmes.plan import PlanRow
from goodstead.programmes.progression import Direction, LevelOffer, Rating, get_level_offer
from goodstead.programmes.weeks import WEEK, get_local_date, get_local_midnight


@dataclass(frozen=True)
class ProgrammeView:
    week_start: date
    version: int
    generated_by: ProgrammeAuthor
    rows: list[PlanRow]
    target_count: int
    completed_dates: list[date]
    current_week_start: date
    earliest_week_start: date
    level_offer: LevelOffer | None
    pending_level: Level | None
    care: CareState

    @property
    def sessions(self) -> list[dict[str, Any]]:
        return [{**vars(row), "order": order} for order, row in enumerate(self.rows, start=1)]


def get_programme(user_id: uuid.UUID, week_start: date | None = None) -> ProgrammeView:
    """Return the week of `week_start`, which defaults to the current one."""
    week = generation.get_current_week(user_id)
    view = build_current_view(week)
    if week_start is None or week_start == week.week_start:
        return view
    if week_start > week.week_start:
        message = f"weekStart must not be after {week.week_start}; got {week_start}"
        raise InvalidFieldError("weekStart", "future_week", message)
    return build_past_view(view, week, week_start)


def build_current_view(week: CurrentWeek) -> ProgrammeView:
    record = week.record
    progression_start = max(filter(None, [record.level_changed_at, record.level_decided_at]))
    start_time, end_time = get_week_bounds(week.week_start, record.time_zone)
    logs = queries.load_logs(record.user_id, min(start_time, progression_start), end_time)
    return ProgrammeView(
        week_start=week.week_start,
        version=record.version,
        generated_by=record.generated_by,
        rows=week.rows,
        target_count=week.target_count,
        completed_dates=get_completed_dates(logs, start_time, record.time_zone),
        current_week_start=week.week_start,
        earliest_week_start=record.earliest_week_start,
        level_offer=find_level_offer(week, logs, progression_start),
        pending_level=week.pending_level,
        care=get_care_state(week.member, get_current_time(), record.time_zone),
    )


def build_past_view(view: ProgrammeView, week: CurrentWeek, week_start: date) -> ProgrammeView:
    """A week in which the member never opened the app has version 0 and no sessions."""
    user_id, time_zone = week.record.user_id, week.record.time_zone
    programme = db.session.scalar(
        select(Programme).where(Programme.user_id == user_id, Programme.week_start == week_start)
    )
    rows = queries.load_plan_rows(programme.id) if programme else []
    start_time, end_time = get_week_bounds(week_start, time_zone)
    logs = queries.load_logs(user_id, start_time, end_time)
    return replace(
        view,
        week_start=week_start,
        version=programme.version if programme else 0,
        generated_by=programme.generated_by if programme else ProgrammeAuthor.AUTO,
        rows=rows,
        target_count=len(rows),
        completed_dates=get_completed_dates(logs, start_time, time_zone),
    )


def get_week_bounds(week_start: date, time_zone: str) -> tuple[datetime, datetime]:
    return get_local_midnight(week_start, time_zone), get_local_midnight(
        week_start + WEEK, time_zone
    )


def get_completed_dates(logs: Sequence[Rating], start_time: datetime, time_zone: str) -> list[date]:
    return sorted(
        {
            get_local_date(log.completed_at, time_zone)
            for log in logs
            if log.completed_at >= start_time and not log.stopped_early
        }
    )


def find_level_offer(
    week: CurrentWeek, logs: Sequence[Rating], progression_start: datetime
) -> LevelOffer | None:
    ratings = [
        log
        for log in logs
        if log.completed_at > progression_start and (log.effort, log.pain) != (None, None)
    ]
    offer = get_level_offer(week.member, ratings)
    return None if offer and offer.level is week.pending_level else offer


def answer_level_offer(user_id: uuid.UUID, level: Level, accepted: bool) -> ProgrammeView:
    """A step up applies from next week, and a step down at once."""
    week = generation.lock_current_week(user_id)
    offer = build_current_view(week).level_offer
    if offer is None or offer.level is not level:
        raise ApiError(409, "level_offer_withdrawn", f"level {level} is not on offer")
    next_level = level if accepted and offer.direction is Direction.UP else None
    generation.update_programme(week, next_level=next_level, level_decided_at=get_current_time())
    if accepted and offer.direction is Direction.DOWN:
        generation.change_level(user_id, level)
    return get_programme(user_id)
