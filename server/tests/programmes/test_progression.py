from datetime import timedelta

import pytest

from goodstead.content.models import Level
from goodstead.programmes.progression import Direction, LevelOffer, Rating, get_level_offer
from tests.programmes.builders import FLAG_TIME, FakeFlag, build_member

STEP_UP = LevelOffer(Direction.UP, Level.ACTIVE)
STEP_DOWN = LevelOffer(Direction.DOWN, Level.BEGINNER)
EASY = Rating(FLAG_TIME + timedelta(days=1), Level.INTERMEDIATE, effort=3, pain=3)
TOO_HARD = EASY._replace(effort=5)


def get_offer(ratings, level=Level.INTERMEDIATE, **member_fields):
    return get_level_offer(build_member(level=level, **member_fields), ratings)


def test_six_easy_sessions_offer_step_up():
    assert get_offer([EASY] * 6) == STEP_UP


def test_five_easy_sessions_offer_nothing():
    assert get_offer([EASY] * 5) is None


@pytest.mark.parametrize(
    "change", [{"effort": 4}, {"pain": 4}, {"pain": 4, "effort": None, "level": Level.BEGINNER}]
)
def test_demanding_session_among_last_six_blocks_step_up(change):
    assert get_offer([*[EASY] * 5, EASY._replace(**change), EASY]) is None


def test_demanding_session_before_last_six_is_ignored():
    assert get_offer([*[EASY] * 6, TOO_HARD]) == STEP_UP


@pytest.mark.parametrize(
    "change", [{"level": Level.BEGINNER}, {"pain": None}, {"stopped_early": True}]
)
def test_easy_session_below_level_or_incomplete_neither_counts_nor_blocks(change):
    ignored_rating = EASY._replace(**change)

    assert get_offer([ignored_rating, *[EASY] * 5]) is None
    assert get_offer([ignored_rating, *[EASY] * 6]) == STEP_UP


def test_open_flag_blocks_step_up():
    assert get_offer([EASY] * 6, flags=[FakeFlag()]) is None


@pytest.mark.parametrize(("day_count", "expected_offer"), [(0, STEP_UP), (2, None)])
def test_only_sessions_after_resolved_flag_count(day_count, expected_offer):
    opened_at = FLAG_TIME + timedelta(days=day_count)
    flag = FakeFlag(opened_at=opened_at, resolved_at=opened_at)

    assert get_offer([EASY] * 6, flags=[flag]) == expected_offer


@pytest.mark.parametrize(("is_cleared", "expected_offer"), [(False, None), (True, STEP_UP)])
def test_heart_condition_blocks_step_up_until_cleared(is_cleared, expected_offer):
    offer = get_offer([EASY] * 6, conditions=["heart"], medical_clearance=is_cleared)

    assert offer == expected_offer


def test_active_member_is_offered_no_step_up():
    assert get_offer([EASY._replace(level=Level.ACTIVE)] * 6, level=Level.ACTIVE) is None


def test_three_very_hard_or_painful_sessions_offer_step_down():
    assert get_offer([TOO_HARD, EASY._replace(pain=4), TOO_HARD, EASY]) == STEP_DOWN


def test_merely_hard_session_among_last_three_blocks_step_down():
    assert get_offer([TOO_HARD, EASY._replace(effort=4), TOO_HARD, TOO_HARD]) is None


def test_beginner_is_offered_no_step_down():
    assert get_offer([TOO_HARD] * 3, level=Level.BEGINNER) is None
