"""Which videos a member may be given. Pure functions."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Protocol

from goodstead.content.models import Condition, DisciplineId, Level, Posture
from goodstead.programmes.models import FollowUpAnswer, PainArea, PainFlagKind


class Video(Protocol):
    id: uuid.UUID
    title: str
    search_text: str
    is_published: bool
    discipline_id: DisciplineId | None
    level: Level
    duration_sec: int
    posture: Posture | None
    contraindications: list[str]
    floor_work: bool
    premium: bool


class Flag(Protocol):
    id: uuid.UUID
    kind: PainFlagKind
    content_id: uuid.UUID | None
    pain_area: PainArea | None
    created_at: datetime
    opened_at: datetime
    follow_up_answer: FollowUpAnswer | None
    resolved_at: datetime | None
    resolution_seen_at: datetime | None


@dataclass(frozen=True)
class Member:
    """Everything about a member that selection and progression depend on."""

    age: int
    level: Level
    conditions: Sequence[str]
    goals: Sequence[str]
    day_count: int
    session_minutes: int
    medical_clearance: bool
    is_subscriber: bool
    flags: Sequence[Flag] = ()

    @cached_property
    def open_flags(self) -> list[Flag]:
        return [flag for flag in self.flags if flag.resolved_at is None]

    @cached_property
    def painful_areas(self) -> set[str]:
        """The body areas that open flags name."""
        areas: set[str] = {flag.pain_area for flag in self.open_flags if flag.pain_area}
        return areas - {PainArea.OTHER}

    @cached_property
    def effective_conditions(self) -> set[str]:
        return {*self.conditions, *self.painful_areas}

    @cached_property
    def flagged_video_ids(self) -> set[uuid.UUID | None]:
        return {flag.content_id for flag in self.flags}

    @property
    def has_uncleared_heart_condition(self) -> bool:
        return Condition.HEART in self.conditions and not self.medical_clearance

    @property
    def is_limited_to_beginner(self) -> bool:
        return bool(self.open_flags) or self.has_uncleared_heart_condition

    @cached_property
    def max_level(self) -> Level:
        return Level.BEGINNER if self.is_limited_to_beginner else self.level


def is_safe(video: Video, member: Member) -> bool:
    return (
        video.is_published
        and not video.floor_work
        and video.level.rank <= member.max_level.rank
        and member.effective_conditions.isdisjoint(video.contraindications)
        and video.discipline_id not in member.painful_areas
        and video.id not in member.flagged_video_ids
    )


def is_available(video: Video, member: Member) -> bool:
    """Return whether `video` is safe and can be opened. A coach's pick needs no more."""
    return (member.is_subscriber or not video.premium) and is_safe(video, member)


def is_selectable(video: Video, member: Member) -> bool:
    """Return whether `video` meets each hard rule that is independent of its neighbouring rows."""
    return (
        is_available(video, member)
        and video.discipline_id is not None
        and video.duration_sec <= member.session_minutes * 60
    )
