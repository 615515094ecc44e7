"""A week's rows, as the pure functions see them."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple

from goodstead.content.models import DisciplineId
from goodstead.programmes.models import PlannedSessionSource, PlannedSessionStatus
from goodstead.programmes.safety import Member, Video, is_available, is_selectable
from goodstead.programmes.weeks import WEEK


@dataclass(frozen=True)
class PlanRow:
    video: Video
    reasons: list[str]
    source: PlannedSessionSource = PlannedSessionSource.AUTO
    status: PlannedSessionStatus = PlannedSessionStatus.PLANNED
    # None until the row is stored as a PlannedSession.
    id: uuid.UUID | None = None
    completed_at: datetime | None = None
    effort: int | None = None
    pain: int | None = None

    @property
    def is_upcoming(self) -> bool:
        return self.status is PlannedSessionStatus.PLANNED


class PastPick(NamedTuple):
    week_start: date
    video_id: uuid.UUID
    discipline_id: DisciplineId | None


def is_row_valid(row: PlanRow, member: Member) -> bool:
    """Return whether `row` can stay in the week. A done or skipped row always can."""
    if not row.is_upcoming:
        return True
    if row.source is PlannedSessionSource.AUTO:
        return is_selectable(row.video, member)
    return is_available(row.video, member)


def get_last_week_discipline(history: Sequence[PastPick], week_start: date) -> DisciplineId | None:
    """Return the discipline of last week's last row, which neighbours this week's first."""
    if history and history[-1].week_start == week_start - WEEK:
        return history[-1].discipline_id
    return None


def get_neighbour_disciplines(
    rows_before: Sequence[PlanRow],
    rows_after: Sequence[PlanRow],
    last_week_discipline: DisciplineId | None,
) -> set[DisciplineId | None]:
    previous = rows_before[-1].video.discipline_id if rows_before else last_week_discipline
    return {previous, *(row.video.discipline_id for row in rows_after[:1])}
