"""What the app must tell or ask a member because of their flags and conditions."""

import enum
from dataclasses import dataclass
from datetime import datetime

from goodstead.programmes.models import PainArea, PainFlagKind
from goodstead.programmes.safety import Flag, Member
from goodstead.programmes.weeks import get_local_date


class DoctorFirstReason(enum.StrEnum):
    UNWELL = "unwell"
    HEART = "heart"


@dataclass(frozen=True)
class CareState:
    doctor_first_reason: DoctorFirstReason | None
    has_open_flag: bool
    painful_areas: list[PainArea]
    follow_up_question: Flag | None
    coach_follow_up: Flag | None


def get_doctor_first_reason(member: Member) -> DoctorFirstReason | None:
    if any(flag.kind is PainFlagKind.UNWELL for flag in member.open_flags):
        return DoctorFirstReason.UNWELL
    return DoctorFirstReason.HEART if member.has_uncleared_heart_condition else None


def get_care_state(member: Member, now: datetime, time_zone: str) -> CareState:
    """Where several flags qualify, the first of `member.flags` is chosen."""
    today = get_local_date(now, time_zone)
    unanswered_flags = (
        flag
        for flag in member.flags
        if flag.follow_up_answer is None and get_local_date(flag.created_at, time_zone) < today
    )
    newly_resolved_flags = (
        flag for flag in member.flags if flag.resolved_at and not flag.resolution_seen_at
    )
    return CareState(
        doctor_first_reason=get_doctor_first_reason(member),
        has_open_flag=bool(member.open_flags),
        painful_areas=[area for area in PainArea if area in member.painful_areas],
        follow_up_question=next(unanswered_flags, None),
        coach_follow_up=next(newly_resolved_flags, None),
    )
