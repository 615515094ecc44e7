"""Choosing a week's sessions. Pure and deterministic.

Each row takes a group, then a discipline in that group, then a video in that discipline. Every step
prefers what was planned least recently, so that the programme rotates.
"""

from collections.abc import Collection, Hashable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import TypeVar

from goodstead.content.models import DisciplineId
from goodstead.programmes.groups import (
    Group,
    count_groups,
    get_group,
    get_served_goals,
    get_weekly_minimums,
)
from goodstead.programmes.models import PlannedSessionSource
from goodstead.programmes.plan import (
    PastPick,
    PlanRow,
    get_last_week_discipline,
    get_neighbour_disciplines,
    is_row_valid,
)
from goodstead.programmes.reasons import get_reasons
from goodstead.programmes.safety import Member, Video, is_selectable
from goodstead.programmes.videos import VideoIndex
from goodstead.programmes.weeks import WEEK

KeyT = TypeVar("KeyT", bound=Hashable)

NEVER_PLANNED = -1
REPEAT_INTERVAL = 2 * WEEK


@dataclass(frozen=True)
class SelectionContext:
    member: Member
    week_start: date
    videos: VideoIndex
    # The rows of earlier weeks, oldest first.
    history: Sequence[PastPick] = ()
    favoured_groups: Collection[Group] = ()

    @cached_property
    def groups(self) -> dict[DisciplineId | None, Group]:
        return {key: get_group(key, self.member) for key in self.videos.by_discipline}


def select_week(
    context: SelectionContext, current_rows: Sequence[PlanRow] = (), removed_count: int = 0
) -> list[PlanRow]:
    """Return the week's rows: the kept ones of `current_rows`, and new picks around them.

    `removed_count` is the number of sessions that a coach removed. The result has fewer rows than
    the member has days if too few videos qualify.
    """
    slots = [row if is_row_kept(row, context.member) else None for row in current_rows]
    row_count = context.member.day_count - removed_count
    last_week_discipline = get_last_week_discipline(context.history, context.week_start)
    rows = fill_slots(context, slots, row_count, last_week_discipline)
    return rows or fill_slots(context, slots, row_count, last_week_discipline=None)


def is_row_kept(row: PlanRow, member: Member) -> bool:
    is_replaceable = row.is_upcoming and row.source is PlannedSessionSource.AUTO
    return not is_replaceable and is_row_valid(row, member)


def fill_slots(
    context: SelectionContext,
    slots: Sequence[PlanRow | None],
    row_count: int,
    last_week_discipline: DisciplineId | None,
) -> list[PlanRow]:
    """Put a pick in each empty slot, and then after the last, until there are `row_count` rows."""
    discipline_ids = [
        discipline_id
        for discipline_id in DisciplineId
        if has_selectable_video(context, discipline_id)
    ]
    rows = [row for row in slots if row]
    index = 0
    for slot in [*slots, *[None] * row_count]:
        if slot:
            index += 1
        elif len(rows) < row_count:
            neighbours = get_neighbour_disciplines(rows[:index], rows[index:], last_week_discipline)
            if choices := [choice for choice in discipline_ids if choice not in neighbours]:
                rows.insert(index, choose_row(context, rows, choices))
                index += 1
    return rows


def has_selectable_video(context: SelectionContext, discipline_id: DisciplineId) -> bool:
    # The easiest videos are last, and the most likely to qualify.
    videos = reversed(context.videos.by_discipline[discipline_id])
    return any(is_selectable(video, context.member) for video in videos)


def choose_row(
    context: SelectionContext, rows: list[PlanRow], discipline_ids: list[DisciplineId]
) -> PlanRow:
    picks = [
        *context.history,
        *(PastPick(context.week_start, row.video.id, row.video.discipline_id) for row in rows),
    ]
    discipline_id = choose_discipline(context, picks, discipline_ids)
    video = choose_video(context, picks, discipline_id)
    return PlanRow(video, get_reasons(video, context.member, context.favoured_groups))


def choose_discipline(
    context: SelectionContext, picks: list[PastPick], discipline_ids: list[DisciplineId]
) -> DisciplineId:
    # Neighbouring rows differ, so this alternates the beginner special with the other free videos.
    if not context.member.is_subscriber and DisciplineId.BEGINNER in discipline_ids:
        return DisciplineId.BEGINNER
    group = choose_group(context, picks, {context.groups[choice] for choice in discipline_ids})
    choices = [choice for choice in discipline_ids if context.groups[choice] is group]
    if group is Group.OTHER:
        choices = alternate_goal_disciplines(context, picks, choices)
    last_indexes = get_last_indexes(pick.discipline_id for pick in picks)
    return min(choices, key=lambda discipline_id: last_indexes.get(discipline_id, NEVER_PLANNED))


def choose_group(
    context: SelectionContext, picks: list[PastPick], groups: Collection[Group]
) -> Group:
    member = context.member
    week_picks = [pick for pick in picks if pick.week_start == context.week_start]
    counts = count_groups((pick.discipline_id for pick in week_picks), member)
    shortfalls = get_weekly_minimums(member, context.favoured_groups) - counts
    last_indexes = get_last_indexes(context.groups[pick.discipline_id] for pick in picks)
    return min(
        (group for group in Group if group in groups),
        key=lambda group: (
            -shortfalls[group],
            counts[group],
            last_indexes.get(group, NEVER_PLANNED),
        ),
    )


def alternate_goal_disciplines(
    context: SelectionContext, picks: list[PastPick], discipline_ids: list[DisciplineId]
) -> list[DisciplineId]:
    """Return the disciplines that serve a goal, or the rest if the last OTHER pick served one."""
    member = context.member
    other_picks = [pick for pick in picks if context.groups[pick.discipline_id] is Group.OTHER]
    is_goal_next = not (other_picks and get_served_goals(other_picks[-1].discipline_id, member))
    preferred_ids = [
        discipline_id
        for discipline_id in discipline_ids
        if bool(get_served_goals(discipline_id, member)) == is_goal_next
    ]
    return preferred_ids or discipline_ids


def choose_video(
    context: SelectionContext, picks: list[PastPick], discipline_id: DisciplineId
) -> Video:
    min_duration_sec = context.member.session_minutes * 60 / 2
    recent_week_start = context.week_start - REPEAT_INTERVAL
    last_weeks = {pick.video_id: pick.week_start for pick in picks}
    last_indexes = get_last_indexes(pick.video_id for pick in picks)
    candidates = []
    for video in context.videos.by_discipline[discipline_id]:
        if is_selectable(video, context.member):
            candidates.append(video)
            # The list is sorted by level and title, so no later video can outrank this one.
            if video.id not in last_weeks and video.duration_sec >= min_duration_sec:
                break
    return min(
        candidates,
        key=lambda video: (
            last_weeks.get(video.id) == context.week_start,
            video.duration_sec < min_duration_sec,
            last_weeks.get(video.id, date.min) >= recent_week_start,
            -video.level.rank,
            last_indexes.get(video.id, NEVER_PLANNED),
            video.title,
            video.id,
        ),
    )


def get_last_indexes(keys: Iterable[KeyT]) -> dict[KeyT, int]:
    return {key: index for index, key in enumerate(keys)}
