"""Past weeks and a part-done current week for the sample members."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from random import Random

from sqlalchemy import select

from goodstead.accounts.models import User
from goodstead.clock import get_current_time
from goodstead.extensions import db
from goodstead.programmes import generation
from goodstead.programmes.generation import CurrentWeek
from goodstead.programmes.models import (
    PainArea,
    PlannedSession,
    PlannedSessionStatus,
    Programme,
    SessionLog,
)
from goodstead.programmes.plan import PastPick, PlanRow
from goodstead.programmes.progression import MAX_EASY_PAIN
from goodstead.programmes.selection import SelectionContext, select_week
from goodstead.programmes.videos import VideoIndex, load_videos
from goodstead.programmes.weeks import WEEK, get_local_midnight


@dataclass(frozen=True)
class SampleHistory:
    display_name: str
    # The usual pain of each week, ending with the current one.
    weekly_pain: list[int]
    # The efforts of consecutive sessions, repeated. A 4 among six sessions prevents a level offer.
    efforts: list[int]
    pain_area: PainArea = PainArea.OTHER
    # The sessions that were skipped, each as the indexes of its week and its row.
    skipped: tuple[tuple[int, int], ...] = ()


HISTORIES = [
    SampleHistory("Margaret Ellis", [6, 5, 5, 4, 4, 3, 3, 2, 2], [3, 4, 3, 2, 3], PainArea.KNEE, ((0, 3), (1, 1), (1, 3), (3, 2), (7, 2))),
    SampleHistory("David Okafor", [3, 2, 2, 1], [3, 2, 4, 3], PainArea.HIP),
    SampleHistory("Alan Kerr", [3, 4, 3, 3, 3], [3, 4, 3], PainArea.BACK, ((1, 2),)),
    SampleHistory("Joyce Mensah", [1, 1, 1, 0], [3, 3, 4], skipped=((2, 1),)),
    SampleHistory("Sheila Boyd", [3, 2, 2, 1, 1], [2, 3, 2]),
    SampleHistory("Ray Turner", [0, 1, 0], [4, 3, 3]),
    SampleHistory("Linda Park", [2, 2, 1], [3, 4], skipped=((0, 0),)),
]  # fmt: skip


def list_session_times(week: CurrentWeek, week_start: date, random: Random) -> list[datetime]:
    """Return a time in the morning of each available day."""
    day_offsets = sorted((weekday - 1) % 7 for weekday in week.record.available_days)
    return [
        get_local_midnight(week_start + timedelta(days=offset), week.record.time_zone)
        + timedelta(hours=9, minutes=random.randrange(150))
        for offset in day_offsets
    ]


def limit_to_first_half(week: CurrentWeek, session_times: list[datetime]) -> list[datetime]:
    """Return the past times of the week's first half, and at least one, even early on Monday."""
    now = get_current_time()
    midnight = get_local_midnight(week.week_start, week.record.time_zone)
    past_times = [time for time in session_times[: len(session_times) // 2] if time < now]
    return past_times or [midnight + (now - midnight) / 2]


def add_programme(week: CurrentWeek, week_start: date, rows: list[PlanRow]) -> Programme:
    programme = Programme(
        user_id=week.record.user_id,
        week_start=week_start,
        inputs=generation.describe_inputs(week),
        sessions=[
            PlannedSession(
                user_id=week.record.user_id,
                week_start=week_start,
                content_id=row.video.id,
                order=order,
                reasons=row.reasons,
            )
            for order, row in enumerate(rows, start=1)
        ],
    )
    db.session.add(programme)
    db.session.flush()
    return programme


def add_history(history: SampleHistory, videos: VideoIndex) -> None:
    user = db.session.scalars(select(User).where(User.display_name == history.display_name)).one()
    week = generation.load_stored_week(user.id)
    random = Random(history.display_name)
    picks: list[PastPick] = []
    for week_index, usual_pain in enumerate(history.weekly_pain):
        week_start = week.week_start - (len(history.weekly_pain) - 1 - week_index) * WEEK
        rows = select_week(SelectionContext(week.member, week_start, videos, picks))
        programme = add_programme(week, week_start, rows)
        session_times = list_session_times(week, week_start, random)
        if week_start == week.week_start:
            session_times = limit_to_first_half(week, session_times)

        for row_index, completed_at in enumerate(session_times):
            session = programme.sessions[row_index]
            if (week_index, row_index) in history.skipped:
                session.status = PlannedSessionStatus.SKIPPED
                continue
            session.status = PlannedSessionStatus.DONE
            pain = max(0, usual_pain - random.choice([0, 0, 1]))
            log = SessionLog(
                user_id=user.id,
                content_id=session.content_id,
                planned_session_id=session.id,
                completed_at=completed_at,
                active_seconds=rows[row_index].video.duration_sec,
                effort=history.efforts[(len(picks) + row_index) % len(history.efforts)],
                pain=pain,
                pain_area=history.pain_area if pain > MAX_EASY_PAIN else None,
            )
            db.session.add(log)
        picks += [PastPick(week_start, row.video.id, row.video.discipline_id) for row in rows]


def seed_history() -> None:
    videos = VideoIndex(load_videos())
    for history in HISTORIES:
        add_history(history, videos)
