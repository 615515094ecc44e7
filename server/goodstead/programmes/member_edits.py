"""A member's changes to the current week: skipping a session, and swapping in a gentler one."""

import uuid

from goodstead.content.models import DisciplineId
from goodstead.errors import ApiError, NotFoundError
from goodstead.programmes import generation, queries
from goodstead.programmes.alternatives import find_best_alternative, is_alternative
from goodstead.programmes.generation import CurrentWeek
from goodstead.programmes.models import PlannedSessionSource, PlannedSessionStatus
from goodstead.programmes.plan import (
    PlanRow,
    get_last_week_discipline,
    get_neighbour_disciplines,
)
from goodstead.programmes.plan_storage import save_row_status
from goodstead.programmes.reasons import Reason, get_reasons
from goodstead.programmes.safety import Video
from goodstead.programmes.service import ProgrammeView, get_programme
from goodstead.programmes.videos import VideoIndex, get_video_index
from goodstead.programmes.weeks import WEEK


def find_editable_index(week: CurrentWeek, planned_session_id: uuid.UUID) -> int:
    for index, row in enumerate(week.rows):
        if row.id == planned_session_id and row.status is not PlannedSessionStatus.DONE:
            return index
    message = f"session {planned_session_id} is done, or is not in the current week"
    raise ApiError(409, "session_not_editable", message)


def set_skipped(
    user_id: uuid.UUID, planned_session_id: uuid.UUID, is_skipped: bool
) -> ProgrammeView:
    week = generation.lock_current_week(user_id)
    find_editable_index(week, planned_session_id)
    status = PlannedSessionStatus.SKIPPED if is_skipped else PlannedSessionStatus.PLANNED
    save_row_status(planned_session_id, status)
    # This read replaces a restored row whose video became unsafe while it was skipped.
    return get_programme(user_id)


def load_neighbour_disciplines(
    week: CurrentWeek, index: int, videos: VideoIndex
) -> set[DisciplineId | None]:
    history = queries.load_history(week.record.user_id, week.week_start, videos, length=WEEK)
    return get_neighbour_disciplines(
        week.rows[:index],
        week.rows[index + 1 :],
        get_last_week_discipline(history, week.week_start),
    )


def find_gentler_video(
    user_id: uuid.UUID, content_id: uuid.UUID, planned_session_id: uuid.UUID | None
) -> Video | None:
    """With `planned_session_id`, the result can be swapped into that row."""
    week = generation.get_current_week(user_id)
    videos = get_video_index()
    if planned_session_id:
        index = find_editable_index(week, planned_session_id)
        neighbours = load_neighbour_disciplines(week, index, videos)
        return find_best_alternative(week.rows[index].video, week.member, videos, neighbours)
    original = videos.by_id.get(content_id)
    if original is None or not original.is_published:
        raise NotFoundError("video", content_id)
    return find_best_alternative(original, week.member, videos)


def swap_session(
    user_id: uuid.UUID, planned_session_id: uuid.UUID, content_id: uuid.UUID
) -> ProgrammeView:
    week = generation.lock_current_week(user_id)
    index = find_editable_index(week, planned_session_id)
    original = week.rows[index].video
    if original.id != content_id:
        videos = get_video_index()
        video = videos.by_id.get(content_id)
        neighbours = load_neighbour_disciplines(week, index, videos)
        if video is None or not is_alternative(video, original, week.member, neighbours):
            message = (
                f"video {content_id} is no gentler alternative to session {planned_session_id}"
            )
            raise ApiError(409, "swap_unavailable", message)
        reasons = [Reason.GENTLER, *get_reasons(video, week.member)]
        rows = list(week.rows)
        rows[index] = PlanRow(video, reasons, PlannedSessionSource.SWAP, id=planned_session_id)
        generation.save_revision(week, rows)
    return get_programme(user_id)
