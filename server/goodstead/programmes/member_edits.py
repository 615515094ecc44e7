"""A member's changes to the current week: skipping a session, and swapping in a gentler one."""

import uuid
from dataclasses import replace

from goodstead.errors import ApiError
from goodstead.programmes import generation, queries
from goodstead.programmes.alternatives import rank_gentler_videos
from goodstead.programmes.generation import CurrentWeek
from goodstead.programmes.models import PlannedSessionSource, PlannedSessionStatus
from goodstead.programmes.plan import (
    PlanRow,
    get_last_week_discipline,
    get_neighbour_disciplines,
)
from goodstead.programmes.reasons import Reason, get_reasons
from goodstead.programmes.safety import Video
from goodstead.programmes.service import ProgrammeView, get_programme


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
    index = find_editable_index(week, planned_session_id)
    status = PlannedSessionStatus.SKIPPED if is_skipped else PlannedSessionStatus.PLANNED
    rows = list(week.rows)
    rows[index] = replace(rows[index], status=status)
    queries.save_plan_rows(week.record.programme_id, rows)
    # This read replaces a restored row whose video became unsafe while it was skipped.
    return get_programme(user_id)


def rank_row_alternatives(week: CurrentWeek, index: int) -> list[Video]:
    history = queries.load_history(week.record.user_id, week.week_start)
    neighbours = get_neighbour_disciplines(
        week.rows[:index],
        week.rows[index + 1 :],
        get_last_week_discipline(history, week.week_start),
    )
    catalogue = queries.load_catalogue()
    return rank_gentler_videos(week.rows[index].video, week.member, catalogue, neighbours)


def find_gentler_video(
    user_id: uuid.UUID, content_id: uuid.UUID, planned_session_id: uuid.UUID | None
) -> Video | None:
    """With `planned_session_id`, the result can be swapped into that row."""
    week = generation.get_current_week(user_id)
    if planned_session_id:
        videos = rank_row_alternatives(week, find_editable_index(week, planned_session_id))
    else:
        catalogue = queries.load_catalogue()
        original = queries.find_video(catalogue, content_id)
        videos = rank_gentler_videos(original, week.member, catalogue)
    return next(iter(videos), None)


def swap_session(
    user_id: uuid.UUID, planned_session_id: uuid.UUID, content_id: uuid.UUID
) -> ProgrammeView:
    week = generation.lock_current_week(user_id)
    index = find_editable_index(week, planned_session_id)
    if week.rows[index].video.id != content_id:
        videos = {video.id: video for video in rank_row_alternatives(week, index)}
        if content_id not in videos:
            message = (
                f"video {content_id} is no gentler alternative to session {planned_session_id}"
            )
            raise ApiError(409, "swap_unavailable", message)
        video = videos[content_id]
        reasons = [Reason.GENTLER, *get_reasons(video, week.member)]
        rows = list(week.rows)
        rows[index] = PlanRow(video, reasons, PlannedSessionSource.SWAP, id=planned_session_id)
        generation.save_revision(week, rows)
    return get_programme(user_id)
