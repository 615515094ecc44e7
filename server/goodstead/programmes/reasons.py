"""The codes that the app shows as "Why this session"."""

import enum
from collections.abc import Collection

from goodstead.content.models import DisciplineId
from goodstead.programmes.groups import (
    DISCIPLINES_BY_CONDITION,
    DISCIPLINES_BY_GOAL,
    Group,
    get_group,
    get_served_conditions,
    get_served_goals,
)
from goodstead.programmes.safety import Member, Video


class Reason(enum.StrEnum):
    COACH = "coach"
    GENTLER = "gentler"
    FITNESS_CHECK = "fitness-check"
    STRENGTH = "strength"
    BALANCE = "balance"
    CARDIO = "cardio"
    BASICS = "basics"
    VARIETY = "variety"


GROUP_REASONS = {
    Group.STRENGTH: Reason.STRENGTH,
    Group.BALANCE: Reason.BALANCE,
    Group.CARDIO: Reason.CARDIO,
}
CONDITION_REASONS = {condition: f"condition-{condition}" for condition in DISCIPLINES_BY_CONDITION}
GOAL_REASONS = {goal: f"goal-{goal}" for goal in DISCIPLINES_BY_GOAL}
REASON_CODES = [*map(str, Reason), *CONDITION_REASONS.values(), *GOAL_REASONS.values()]


def get_reasons(video: Video, member: Member, favoured_groups: Collection[Group] = ()) -> list[str]:
    """Return at least one reason code, the most personal first."""
    discipline_id = video.discipline_id
    group = get_group(discipline_id, member)
    reasons: list[str] = [Reason.FITNESS_CHECK] if group in favoured_groups else []
    reasons += [CONDITION_REASONS[name] for name in get_served_conditions(discipline_id, member)]
    reasons += [GOAL_REASONS[name] for name in get_served_goals(discipline_id, member)]
    if group in GROUP_REASONS:
        reasons.append(GROUP_REASONS[group])
    if discipline_id is DisciplineId.BEGINNER:
        reasons.append(Reason.BASICS)
    return reasons or [Reason.VARIETY]
