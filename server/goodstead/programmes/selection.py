"""Choosing a week's sessions. Pure and deterministic.

Each row takes a group, then a discipline in that group, then a video in that discipline. Every step
prefers what was planned least recently, so that the programme rotates.
"""

from collections import defaultdict
from collections.abc import Collection, Hashable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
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
from goodstead.programmes.weeks import WEEK

KeyT = TypeVar("KeyT", bound=Hashable)

NEVER_PLANNED = -1
REPEAT_INTERVAL = 2 * WEEK


@dataclass(frozen=True)
class SelectionContext:
    member: Member
    week_start: date
    catalogue: Sequence[Video]
    # The rows of earlier weeks, oldest first.
    history: Sequence[PastPick] = ()
    favoured_groups: Collection[Group] = ()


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
    candidates: dict[DisciplineId | None, list[Video]] = defaultdict(list)
    for video in context.catalogue:
        if is_selectable(video, context.member):
            candidates[video.discipline_id].append(video)
    rows = [row for row in slots if row]
    index = 0
    for slot in [*slots, *[None] * row_count]:
        if slot:
            index += 1
        elif len(rows) < row_count:
            neighbours = get_neighbour_disciplines(rows[:index], rows[index:], last_week_discipline)
            if videos := {key: candidates[key] for key in candidates.keys() - neighbours}:
                rows.insert(index, choose_row(context, rows, videos))
                index += 1
    return rows


def choose_row(
    context: SelectionContext,
    rows: list[PlanRow],
    videos_by_discipline: dict[DisciplineId | None, list[Video]],
) -> PlanRow:
    picks = [
        *context.history,
        *(PastPick(context.week_start, row.video.id, row.video.discipline_id) for row in rows),
    ]
    discipline_id = choose_discipline(
        context,
        picks,
        [discipline_id for discipline_id in DisciplineId if discipline_id in videos_by_discipline],
    )
    video = choose_video(context, picks, videos_by_discipline[discipline_id])
    return PlanRow(video, get_reasons(video, context.member, context.favoured_groups))


def choose_discipline(
    context: SelectionContext, picks: list[PastPick], discipline_ids: list[DisciplineId]
) -> DisciplineId:
    member = context.member
    # Neighbouring rows differ, so this alternates the beginner special with the other free videos.
    if not member.is_subscriber and DisciplineId.BEGINNER in discipline_ids:
        return DisciplineId.BEGINNER
    groups = {discipline_id: get_group(discipline_id, member) for discipline_id in discipline_ids}
    group = choose_group(context, picks, groups.values())
    choices = [discipline_id for discipline_id in groups if groups[discipline_id] is group]
    if group is Group.OTHER:
        choices = alternate_goal_disciplines(member, picks, choices)
    last_indexes = get_last_indexes(pick.discipline_id for pick in picks)
    return min(choices, key=lambda discipline_id: last_indexes.get(discipline_id, NEVER_PLANNED))


def choose_group(
    context: SelectionContext, picks: list[PastPick], groups: Collection[Group]
) -> Group:
    member = context.member
    week_picks = [pick for pick in picks if pick.week_start == context.week_start]
    counts = count_groups((pick.discipline_id for pick in week_picks), member)
    shortfalls = get_weekly_minimums(member, context.favoured_groups) - counts
    last_indexes = get_last_indexes(get_group(pick.discipline_id, member) for pick in picks)
    return min(
        (group for group in Group if group in groups),
        key=lambda group: (
            -shortfalls[group],
            counts[group],
            last_indexes.get(group, NEVER_PLANNED),
        ),
    )


def alternate_goal_disciplines(
    member: Member, picks: list[PastPick], discipline_ids: list[DisciplineId]
) -> list[DisciplineId]:
    """Return the disciplines that serve a goal, or the rest if the last OTHER pick served one."""
    other_picks = [pick for pick in picks if get_group(pick.discipline_id, member) is Group.OTHER]
    is_goal_next = not (other_picks and get_served_goals(other_picks[-1].discipline_id, member))
    preferred_ids = [
        discipline_id
        for discipline_id in discipline_ids
        if bool(get_served_goals(discipline_id, member)) == is_goal_next
    ]
    return preferred_ids or discipline_ids


def choose_video(context: SelectionContext, picks: list[PastPick], videos: list[Video]) -> Video:
    member = context.member
    last_weeks = {pick.video_id: pick.week_start for pick in picks}
    last_indexes = get_last_indexes(pick.video_id for pick in picks)
    return min(
        videos,
        key=lambda video: (
            last_weeks.get(video.id) == context.week_start,
            video.duration_sec < member.session_minutes * 60 / 2,
            last_weeks.get(video.id, date.min) >= context.week_start - REPEAT_INTERVAL,
            -video.level.rank,
            last_indexes.get(video.id, NEVER_PLANNED),
            video.title,
            video.id,
        ),
    )


def get_last_indexes(keys: Iterable[KeyT]) -> dict[KeyT, int]:
    return {key: index for index, key in enumerate(keys)}
