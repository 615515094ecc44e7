"""A coach's changes to a member's current week."""

import uuid
from collections.abc import Sequence
from datetime import date
from typing import TypedDict

from goodstead.errors import ApiError
from goodstead.programmes import generation
from goodstead.programmes.generation import CurrentWeek
from goodstead.programmes.models import PlannedSessionSource, ProgrammeAuthor
from goodstead.programmes.plan import PlanRow
from goodstead.programmes.reasons import Reason
from goodstead.programmes.safety import Member, is_available
from goodstead.programmes.service import ProgrammeView, get_programme
from goodstead.programmes.videos import get_video_index
from goodstead.realtime import get_user_room, notify_change


class Swap(TypedDict):
    session_id: uuid.UUID
    content_id: uuid.UUID


def create_coach_rows(member: Member, content_ids: Sequence[uuid.UUID]) -> list[PlanRow]:
    videos = get_video_index().by_id
    for content_id in content_ids:
        if content_id not in videos or not is_available(videos[content_id], member):
            message = f"video {content_id} is unsafe for the member, or they cannot open it"
            raise ApiError(422, "video_not_safe", message)
    return [
        PlanRow(videos[content_id], [Reason.COACH], PlannedSessionSource.COACH)
        for content_id in content_ids
    ]


def count_removed_rows(week: CurrentWeek, row_count: int) -> int:
    """Return how many of the member's days coaches have left empty. An addition undoes one."""
    net_removed_count: int = week.record.removed_count + len(week.rows) - row_count
    return max(0, min(net_removed_count, week.member.day_count - row_count))


def edit_programme(
    member_id: uuid.UUID,
    week_start: date,
    version: int,
    swaps: list[Swap],
    additions: list[uuid.UUID],
    removals: list[uuid.UUID],
) -> ProgrammeView:
    """Apply all of the edits or none. `additions` are video ids and `removals` session ids."""
    week = generation.lock_current_week(member_id)
    swapped_ids = [swap["session_id"] for swap in swaps]
    upcoming_ids = {row.id for row in week.rows if row.is_upcoming}
    is_same_version = (week_start, version) == (week.week_start, week.record.version)
    if not is_same_version or not upcoming_ids.issuperset([*swapped_ids, *removals]):
        message = f"week {week_start} has changed since version {version} was read"
        raise ApiError(409, "version_conflict", message)

    new_rows = create_coach_rows(week.member, [*(swap["content_id"] for swap in swaps), *additions])
    replacements: dict[uuid.UUID | None, PlanRow] = dict(zip(swapped_ids, new_rows, strict=False))
    rows = [replacements.get(row.id, row) for row in week.rows if row.id not in removals]
    rows += new_rows[len(swaps) :]
    generation.save_revision(
        week,
        rows,
        generated_by=ProgrammeAuthor.COACH,
        removed_count=count_removed_rows(week, len(rows)),
    )
    notify_change("programme", get_user_room(member_id))
    return get_programme(member_id)
