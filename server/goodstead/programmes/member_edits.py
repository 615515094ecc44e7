"""A member's changes to the current week: skipping a session, and swapping in a gentler one."""

import uuid
from collections.abc import Collection

from goodstead.content.models import DisciplineId
from goodstead.errors import ApiError, NotFoundError
from goodstead.programmes import generation, queries
from goodstead.programmes.alternatives import rank_gentler_videos
from goodstead.programmes.generation import CurrentWeek
from goodstead.programmes.models import PlannedSessionSource, PlannedSessionStatus
from goodstead.programmes.plan import (
    PlanRow,
    get_last_week_discipline,
    get_neighbour_disciplines,
)
from goodstead.programmes.plan_storage import save_row_status
from goodstead.programmes.reasons import Reason, get_reasons
from goodstead.programmes.safety import Member, Video
from goodstead.programmes.service import ProgrammeView, get_programme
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


def load_neighbour_disciplines(week: CurrentWeek, index: int) -> set[DisciplineId | None]:
    history = queries.load_history(week.record.user_id, week.week_start, length=WEEK)
    return get_neighbour_disciplines(
        week.rows[:index],
        week.rows[index + 1 :],
        get_last_week_discipline(history, week.week_start),
    )


def find_best_alternative(
    original: Video, member: Member, neighbours: Collection[DisciplineId | None] = ()
) -> Video | None:
    # Videos of the same discipline rank first, so the others are loaded only if there is none.
    for discipline_ids in ([original.discipline_id], [*DisciplineId]):
        candidates = queries.load_candidates(member, discipline_ids, original.duration_sec)
        if videos := rank_gentler_videos(original, member, candidates, neighbours):
            return videos[0]
    return None


def find_gentler_video(
    user_id: uuid.UUID, content_id: uuid.UUID, planned_session_id: uuid.UUID | None
) -> Video | None:
    """With `planned_session_id`, the result can be swapped into that row."""
    week = generation.get_current_week(user_id)
    if planned_session_id:
        index = find_editable_index(week, planned_session_id)
        neighbours = load_neighbour_disciplines(week, index)
        return find_best_alternative(week.rows[index].video, week.member, neighbours)
    originals = queries.load_videos([content_id])
    if not originals:
        raise NotFoundError("video", content_id)
    return find_best_alternative(originals[0], week.member)


def swap_session(
    user_id: uuid.UUID, planned_session_id: uuid.UUID, content_id: uuid.UUID
) -> ProgrammeView:
    week = generation.lock_current_week(user_id)
    index = find_editable_index(week, planned_session_id)
    if week.rows[index].video.id != content_id:
        videos = rank_gentler_videos(
            week.rows[index].video,
            week.member,
            queries.load_videos([content_id]),
            load_neighbour_disciplines(week, index),
        )
        if not videos:
            message = (
                f"video {content_id} is no gentler alternative to session {planned_session_id}"
            )
            raise ApiError(409, "swap_unavailable", message)
        video = videos[0]
        reasons = [Reason.GENTLER, *get_reasons(video, week.member)]
        rows = list(week.rows)
        rows[index] = PlanRow(video, reasons, PlannedSessionSource.SWAP, id=planned_session_id)
        generation.save_revision(week, rows)
    return get_programme(user_id)
