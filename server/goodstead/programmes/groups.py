"""The groups of disciplines that a week rotates through, and what each discipline serves."""

import enum
from collections import Counter
from collections.abc import Collection, Iterable

from goodstead.accounts.models import Goal
from goodstead.content.models import Condition, DisciplineId
from goodstead.programmes.safety import Member

SECOND_BALANCE_MIN_AGE = 65


class Group(enum.StrEnum):
    """In the order that breaks ties in selection."""

    STRENGTH = "strength"
    BALANCE = "balance"
    CONDITION = "condition"
    CARDIO = "cardio"
    OTHER = "other"


FIXED_GROUPS: dict[DisciplineId | None, Group] = {
    DisciplineId.STRENGTH: Group.STRENGTH,
    DisciplineId.BALANCE: Group.BALANCE,
    DisciplineId.CARDIO: Group.CARDIO,
    DisciplineId.LATIN_DANCE: Group.CARDIO,
}

METABOLIC_DISCIPLINES = {DisciplineId.CARDIO, DisciplineId.STRENGTH, DisciplineId.LATIN_DANCE}
CALMING_DISCIPLINES = {DisciplineId.BREATHING, DisciplineId.YOGA, DisciplineId.STRETCHING}

DISCIPLINES_BY_CONDITION: dict[str, set[DisciplineId]] = {
    Condition.BACK: {DisciplineId.BACK},
    Condition.KNEE: {DisciplineId.KNEE},
    Condition.HIP: {DisciplineId.HIP},
    Condition.SHOULDER: {DisciplineId.SHOULDER},
    Condition.JOINTS: {DisciplineId.JOINTS},
    Condition.PELVIC_FLOOR: {DisciplineId.PELVIC_FLOOR},
    Condition.DIABETES: METABOLIC_DISCIPLINES,
    Condition.HEART: {DisciplineId.BREATHING},
}

DISCIPLINES_BY_GOAL: dict[str, set[DisciplineId]] = {
    Goal.LESS_PAIN: {
        DisciplineId.JOINTS,
        DisciplineId.BACK,
        DisciplineId.STRETCHING,
        DisciplineId.PILATES,
    },
    Goal.BETTER_SLEEP: CALMING_DISCIPLINES,
    Goal.LESS_STRESS: CALMING_DISCIPLINES,
    Goal.BETTER_BALANCE: {DisciplineId.BALANCE, DisciplineId.CORE, DisciplineId.HIP},
    Goal.WEIGHT_LOSS: METABOLIC_DISCIPLINES,
    Goal.DIABETES: METABOLIC_DISCIPLINES,
    Goal.ENJOYMENT: {DisciplineId.LATIN_DANCE, DisciplineId.BEGINNER},
}


def get_served_conditions(discipline_id: DisciplineId | None, member: Member) -> list[str]:
    return [
        condition
        for condition in member.conditions
        if discipline_id in DISCIPLINES_BY_CONDITION.get(condition, ())
    ]


def get_served_goals(discipline_id: DisciplineId | None, member: Member) -> list[str]:
    return [goal for goal in member.goals if discipline_id in DISCIPLINES_BY_GOAL[goal]]


def get_group(discipline_id: DisciplineId | None, member: Member) -> Group:
    if discipline_id in FIXED_GROUPS:
        return FIXED_GROUPS[discipline_id]
    return Group.CONDITION if get_served_conditions(discipline_id, member) else Group.OTHER


def count_groups(discipline_ids: Iterable[DisciplineId | None], member: Member) -> Counter[Group]:
    return Counter(get_group(discipline_id, member) for discipline_id in discipline_ids)


def get_weekly_minimums(member: Member, favoured_groups: Collection[Group]) -> Counter[Group]:
    """Return the sessions that each group should have. A favoured group gets one more."""
    minimums = Counter(favoured_groups)
    if member.day_count >= 3:
        minimums.update([Group.STRENGTH, Group.BALANCE])
    if member.day_count >= 4:
        minimums[Group.CARDIO] += 1
    if member.day_count >= 5 and member.age >= SECOND_BALANCE_MIN_AGE:
        minimums[Group.BALANCE] += 1
    if member.day_count >= 6:
        minimums[Group.STRENGTH] += 1
    return minimums
