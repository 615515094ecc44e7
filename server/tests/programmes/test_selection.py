from collections import Counter
from datetime import timedelta

import pytest

from goodstead.content.models import DisciplineId, Level
from goodstead.programmes.groups import Group
from goodstead.programmes.plan import PastPick
from goodstead.programmes.selection import SelectionContext, select_week
from goodstead.programmes.videos import VideoIndex
from tests.programmes.builders import WEEK_START, FakeVideo, build_member, get_disciplines

CATALOGUE = [FakeVideo(discipline_id) for discipline_id in [*DisciplineId] * 2]


def select_rows(catalogue=CATALOGUE, history=(), favoured_groups=(), **member_fields):
    member = build_member(**member_fields)
    return select_week(
        SelectionContext(member, WEEK_START, VideoIndex(catalogue), history, favoured_groups)
    )


def select_weeks(week_count, **member_fields):
    """Return the disciplines of consecutive weeks as one list."""
    member = build_member(**member_fields)
    history = []
    for week_index in range(week_count):
        week_start = WEEK_START + timedelta(weeks=week_index)
        rows = select_week(SelectionContext(member, week_start, VideoIndex(CATALOGUE), history))
        history += [PastPick(week_start, row.video.id, row.video.discipline_id) for row in rows]
    return [pick.discipline_id for pick in history]


def plan_weeks_ago(video, week_count):
    return PastPick(WEEK_START - timedelta(weeks=week_count), video.id, video.discipline_id)


def select_video(catalogue, **options):
    (row,) = select_rows(catalogue, day_count=1, **options)
    return row.video


@pytest.mark.parametrize(
    ("day_count", "age", "expected_counts"),
    [
        (3, 70, {"strength": 1, "balance": 1}),
        (4, 70, {"strength": 1, "balance": 1, "cardio": 1}),
        (5, 64, {"strength": 1, "balance": 1, "cardio": 1}),
        (5, 65, {"strength": 1, "balance": 2, "cardio": 1}),
        (6, 65, {"strength": 2, "balance": 2, "cardio": 1}),
    ],
)
def test_week_meets_group_minimums(day_count, age, expected_counts):
    counts = Counter(get_disciplines(select_rows(day_count=day_count, age=age, conditions=["hip"])))

    assert {name: counts[name] for name in expected_counts} == expected_counts


def test_selection_does_not_depend_on_catalogue_order():
    assert select_rows(CATALOGUE[::-1], day_count=7) == select_rows(CATALOGUE, day_count=7)


def test_one_day_a_week_rotates_through_groups():
    disciplines = select_weeks(5, day_count=1, conditions=["knee"])

    assert disciplines == ["strength", "balance", "knee", "cardio", "beginner"]


def test_other_disciplines_alternate_between_goals_and_the_rest():
    disciplines = select_weeks(6, day_count=4, goals=["better-sleep"])

    grouped = {"strength", "balance", "cardio", "latin-dance"}
    others = [discipline for discipline in disciplines if discipline not in grouped]
    assert others == ["yoga", "beginner", "stretching", "core", "breathing", "shoulder"]


def test_free_week_alternates_beginner_special_with_other_videos():
    disciplines = get_disciplines(select_rows(day_count=5, is_subscriber=False))

    assert disciplines == ["beginner", "strength", "beginner", "balance", "beginner"]


@pytest.mark.parametrize("group", [Group.STRENGTH, Group.BALANCE])
def test_favoured_group_gets_an_extra_session(group):
    disciplines = get_disciplines(select_rows(favoured_groups={group}))

    assert disciplines.count(group) == 2


def test_video_is_not_repeated_in_a_week_while_another_qualifies():
    rows = select_rows(day_count=7, age=70)

    assert len({row.video.id for row in rows}) == 7


def test_half_the_session_length_outranks_not_being_planned_recently():
    short_video, long_video = FakeVideo(duration_sec=599), FakeVideo(duration_sec=600)

    video = select_video([short_video, long_video], history=[plan_weeks_ago(long_video, 2)])

    assert video == long_video


@pytest.mark.parametrize(("week_count", "expected_level"), [(2, "beginner"), (3, "active")])
def test_own_level_is_preferred_unless_planned_within_two_weeks(week_count, expected_level):
    catalogue = [FakeVideo(), FakeVideo(level=Level.ACTIVE)]
    history = [plan_weeks_ago(catalogue[1], week_count)]

    assert select_video(catalogue, history=history, level=Level.ACTIVE).level == expected_level


def test_least_recently_planned_video_is_preferred():
    newer_video, older_video = FakeVideo(), FakeVideo()
    history = [plan_weeks_ago(older_video, 5), plan_weeks_ago(newer_video, 4)]

    assert select_video([newer_video, older_video], history=history) == older_video


def test_last_weeks_discipline_is_repeated_rather_than_leaving_week_empty():
    video = FakeVideo()

    assert get_disciplines(select_rows([video], [plan_weeks_ago(video, 1)])) == ["balance"]


def test_reasons_name_served_conditions_goals_and_groups():
    rows = select_rows(conditions=["knee"], goals=["better-balance"])

    assert [row.reasons for row in rows] == [
        ["strength"],
        ["goal-better-balance", "balance"],
        ["condition-knee"],
    ]
