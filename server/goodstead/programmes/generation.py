"""Keeping a member's current week up to date.

Nothing tells this module about a change. Each programme stores the inputs that it was generated
from, and a read regenerates it when they differ from today's or when a row is no longer valid.
"""

import uuid
from dataclasses import dataclass, replace
from datetime import date
from typing import Any

from sqlalchemy import bindparam, update

from goodstead.accounts.models import Profile
from goodstead.clock import get_current_time
from goodstead.content.models import Level
from goodstead.extensions import db
from goodstead.programmes import queries
from goodstead.programmes.models import Programme
from goodstead.programmes.plan import PlanRow, is_row_valid
from goodstead.programmes.plan_storage import save_plan_rows
from goodstead.programmes.progression import is_step_up_cancelled
from goodstead.programmes.safety import Member
from goodstead.programmes.selection import SelectionContext, select_week
from goodstead.programmes.videos import get_video_index
from goodstead.programmes.weeks import get_week_start
from goodstead.progress.fitness_checks import get_favoured_groups
from goodstead.realtime import get_user_room, notify_change
from goodstead.statements import execute_statement

UPDATE_PROGRAMME = update(Programme).where(Programme.id == bindparam("programme_id"))


@dataclass(frozen=True)
class CurrentWeek:
    # A row of the profile's columns and the latest programme's.
    record: Any
    member: Member
    week_start: date
    rows: list[PlanRow]

    @property
    def is_generated(self) -> bool:
        return bool(self.record.week_start == self.week_start)

    @property
    def target_count(self) -> int:
        return max(0, self.member.day_count - int(self.record.removed_count))

    @property
    def pending_level(self) -> Level | None:
        """The accepted step up that the next generated week applies."""
        level: Level | None = self.record.next_level
        if level is None or is_step_up_cancelled(
            self.member, self.record.level_decided_at, self.record.level_changed_at
        ):
            return None
        return level


def load_member(record: Any) -> Member:
    """`record` is the result of `queries.load_profile_with_programme`."""
    return Member(
        age=get_current_time().year - record.birth_year,
        level=record.level,
        conditions=record.conditions,
        goals=record.goals,
        day_count=len(record.available_days),
        session_minutes=record.session_minutes,
        medical_clearance=record.medical_clearance,
        is_subscriber=record.is_subscriber,
        flags=queries.load_flags(record.user_id) if record.has_flags else (),
    )


def get_current_week_start(record: Any) -> date:
    # Travelling west can move the local date back to Sunday; the week stays.
    return max(get_week_start(get_current_time(), record.time_zone), record.week_start or date.min)


def load_stored_week(user_id: uuid.UUID) -> CurrentWeek:
    record = queries.load_profile_with_programme(user_id)
    week_start = get_current_week_start(record)
    rows = queries.load_plan_rows(record.programme_id) if record.week_start == week_start else []
    return CurrentWeek(record, load_member(record), week_start, rows)


def describe_inputs(week: CurrentWeek) -> dict[str, Any]:
    """Return, as JSON values, everything whose change regenerates the week."""
    member = week.member
    return {
        "birth_year": week.record.birth_year,
        "level": member.level,
        "conditions": member.conditions,
        "goals": member.goals,
        "available_days": week.record.available_days,
        "session_minutes": member.session_minutes,
        "medical_clearance": member.medical_clearance,
        "is_subscriber": member.is_subscriber,
        "flag_count": len(member.flags),
        "open_flags": {str(flag.id): flag.pain_area for flag in member.open_flags},
    }


def is_outdated(week: CurrentWeek) -> bool:
    return week.record.inputs != describe_inputs(week) or not all(
        is_row_valid(row, week.member) for row in week.rows
    )


def is_short(week: CurrentWeek) -> bool:
    return len(week.rows) < week.target_count


def get_current_week(user_id: uuid.UUID) -> CurrentWeek:
    """Return the up-to-date week. An unchanged week takes no lock and writes nothing."""
    week = load_stored_week(user_id)
    if not week.is_generated or is_outdated(week) or is_short(week):
        return lock_current_week(user_id)
    return week


def lock_current_week(user_id: uuid.UUID) -> CurrentWeek:
    """Return the up-to-date week, which no other request can change until this one ends."""
    queries.lock_profile(user_id)
    week = load_stored_week(user_id)
    if not week.is_generated:
        generate_week(week)
    elif is_outdated(week):
        save_revision(week, select_rows(week, week.record.removed_count))
    elif is_short(week):
        rows = select_rows(week, week.record.removed_count)
        if len(rows) <= len(week.rows):
            return week
        save_revision(week, rows)
    else:
        return week
    return load_stored_week(user_id)


def generate_week(week: CurrentWeek) -> None:
    user_id = week.record.user_id
    if week.pending_level:
        change_level(user_id, week.pending_level)
        week = load_stored_week(user_id)
    programme = Programme(
        user_id=user_id,
        week_start=week.week_start,
        inputs=describe_inputs(week),
        level_decided_at=week.record.level_decided_at,
    )
    db.session.add(programme)
    db.session.flush()
    save_plan_rows(programme.id, user_id, week.week_start, select_rows(week, removed_count=0))


def select_rows(week: CurrentWeek, removed_count: int) -> list[PlanRow]:
    videos = get_video_index()
    context = SelectionContext(
        member=week.member,
        week_start=week.week_start,
        videos=videos,
        history=queries.load_history(week.record.user_id, week.week_start, videos),
        favoured_groups=get_favoured_groups(
            week.record.user_id, week.week_start, week.record.time_zone
        ),
    )
    return reuse_row_ids(select_week(context, week.rows, removed_count), week.rows)


def reuse_row_ids(rows: list[PlanRow], previous_rows: list[PlanRow]) -> list[PlanRow]:
    """Give a video that was picked again its previous row's id, which the app may still hold."""
    kept_ids = {row.id for row in rows}
    free_ids = {row.video.id: row.id for row in previous_rows if row.id not in kept_ids}
    return [row if row.id else replace(row, id=free_ids.pop(row.video.id, None)) for row in rows]


def save_revision(week: CurrentWeek, rows: list[PlanRow], **programme_values: Any) -> None:
    """Store `rows` as the next version of a locked week."""
    save_plan_rows(week.record.programme_id, week.record.user_id, week.week_start, rows)
    update_programme(
        week, version=week.record.version + 1, inputs=describe_inputs(week), **programme_values
    )


def update_programme(week: CurrentWeek, **values: Any) -> None:
    execute_statement(UPDATE_PROGRAMME, {"programme_id": week.record.programme_id, **values})


def change_level(user_id: uuid.UUID, level: Level) -> None:
    db.session.execute(
        update(Profile)
        .where(Profile.user_id == user_id)
        .values(level=level, level_changed_at=get_current_time())
    )
    notify_change("profile", get_user_room(user_id))
