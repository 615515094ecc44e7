"""When to offer a member another level. Pure functions."""

import enum
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from typing import NamedTuple

from goodstead.content.models import Level
from goodstead.programmes.safety import Member

STEP_UP_SESSION_COUNT = 6
STEP_DOWN_SESSION_COUNT = 3
MAX_EASY_EFFORT = 3
MAX_EASY_PAIN = 3
MAX_EFFORT = 5
LEVELS = list(Level)


class Direction(enum.StrEnum):
    UP = "up"
    DOWN = "down"


@dataclass(frozen=True)
class LevelOffer:
    direction: Direction
    level: Level


class Rating(NamedTuple):
    """A session with an effort, a pain or both. `level` is the video's."""

    completed_at: datetime
    level: Level
    effort: int | None
    pain: int | None
    stopped_early: bool = False


def is_painful(rating: Rating) -> bool:
    return (rating.pain or 0) > MAX_EASY_PAIN


def is_demanding(rating: Rating) -> bool:
    return (rating.effort or 0) > MAX_EASY_EFFORT or is_painful(rating)


def is_too_hard(rating: Rating) -> bool:
    return rating.effort == MAX_EFFORT or is_painful(rating)


def counts_towards_step_up(rating: Rating, member: Member) -> bool:
    """A demanding session always counts. An easy one must be finished at the member's level."""
    is_complete = rating.effort is not None and rating.pain is not None and not rating.stopped_early
    return is_demanding(rating) or (is_complete and rating.level.rank >= member.level.rank)


def should_step_up(member: Member, ratings: Sequence[Rating]) -> bool:
    if member.is_limited_to_beginner or member.level is LEVELS[-1]:
        return False
    counted_ratings = (
        rating
        for rating in ratings
        if counts_towards_step_up(rating, member)
        and all(flag.opened_at < rating.completed_at for flag in member.flags)
    )
    last_ratings = list(islice(counted_ratings, STEP_UP_SESSION_COUNT))
    return len(last_ratings) == STEP_UP_SESSION_COUNT and not any(map(is_demanding, last_ratings))


def should_step_down(member: Member, ratings: Sequence[Rating]) -> bool:
    too_hard_count = sum(map(is_too_hard, ratings[:STEP_DOWN_SESSION_COUNT]))
    return member.level is not LEVELS[0] and too_hard_count == STEP_DOWN_SESSION_COUNT


def get_level_offer(member: Member, ratings: Sequence[Rating]) -> LevelOffer | None:
    """`ratings` are those since the last level change or answered offer, newest first."""
    if should_step_down(member, ratings):
        return LevelOffer(Direction.DOWN, LEVELS[member.level.rank - 1])
    if should_step_up(member, ratings):
        return LevelOffer(Direction.UP, LEVELS[member.level.rank + 1])
    return None


def is_step_up_cancelled(member: Member, accepted_at: datetime, level_changed_at: datetime) -> bool:
    return (
        member.is_limited_to_beginner
        or level_changed_at > accepted_at
        or any(flag.opened_at >= accepted_at for flag in member.flags)
    )
