"""Properties of selection, for any member and any catalogue."""

from datetime import timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from goodstead.accounts.models import SESSION_MINUTES, Goal
from goodstead.content.models import Condition, DisciplineId, Level, Posture
from goodstead.programmes.alternatives import is_alternative
from goodstead.programmes.groups import Group
from goodstead.programmes.models import PainArea, PlannedSessionSource, PlannedSessionStatus
from goodstead.programmes.plan import PastPick, PlanRow
from goodstead.programmes.safety import Member
from goodstead.programmes.selection import SelectionContext, select_week
from goodstead.programmes.videos import VideoIndex
from tests.programmes.builders import (
    FLAG_TIME,
    WEEK_START,
    FakeFlag,
    FakeVideo,
    get_disciplines,
    list_broken_rules,
    list_repeats,
)

property_settings = settings(max_examples=200, derandomize=True, deadline=None, database=None)

# Most values qualify, so that most examples have picks to check.
rarely_true = st.sampled_from([False] * 5 + [True])
conditions = st.lists(st.sampled_from(Condition), max_size=2, unique=True)
videos = st.builds(
    FakeVideo,
    id=st.uuids(),
    discipline_id=st.sampled_from([*DisciplineId, None]),
    is_published=rarely_true.map(lambda value: not value),
    level=st.sampled_from([Level.BEGINNER, *Level]),
    duration_sec=st.sampled_from([300, 600, 600, 601, 1200, 1201, 1800, 2700, 2701]),
    posture=st.sampled_from(Posture),
    contraindications=conditions,
    floor_work=rarely_true,
    premium=rarely_true,
)


@st.composite
def contexts(draw):
    catalogue = draw(st.lists(videos, min_size=draw(st.sampled_from([1, 12])), max_size=20))
    flags = st.builds(
        FakeFlag,
        content_id=st.sampled_from([video.id for video in catalogue]),
        pain_area=st.sampled_from([*PainArea, None]),
        resolved_at=st.sampled_from([None, FLAG_TIME]),
    )
    members = st.builds(
        Member,
        age=st.integers(18, 110),
        conditions=conditions,
        goals=st.lists(st.sampled_from(Goal), unique=True),
        day_count=st.integers(1, 7),
        session_minutes=st.sampled_from(SESSION_MINUTES),
        flags=st.lists(flags, max_size=2),
    )
    history = [
        PastPick(WEEK_START - timedelta(weeks=1), video.id, video.discipline_id)
        for video in draw(st.lists(st.sampled_from(catalogue), max_size=3))
    ]
    favoured_groups = draw(st.sets(st.sampled_from([Group.STRENGTH, Group.BALANCE])))
    return SelectionContext(
        draw(members), WEEK_START, VideoIndex(catalogue), history, favoured_groups
    )


stored_rows = st.lists(
    st.builds(
        PlanRow,
        id=st.uuids(),
        video=videos,
        reasons=st.just([]),
        source=st.sampled_from(PlannedSessionSource),
        status=st.sampled_from(PlannedSessionStatus),
    ),
    max_size=7,
)


@property_settings
@given(contexts(), stored_rows)
def test_no_generated_pick_breaks_a_hard_rule(context, current_rows):
    rows = select_week(context, current_rows)

    for index, row in enumerate(rows):
        if row.id is None:
            assert list_broken_rules(row.video, context.member) == []
            assert list_repeats(get_disciplines(rows[max(0, index - 1) : index + 2])) == []


@property_settings
@given(contexts())
def test_first_row_repeats_last_week_only_to_avoid_an_empty_week(context):
    disciplines = get_disciplines(select_week(context))

    if context.history and disciplines[:1] == [context.history[-1].discipline_id]:
        assert len(disciplines) == 1


@property_settings
@given(contexts())
def test_week_is_full_if_two_disciplines_qualify(context):
    qualifying_disciplines = {
        video.discipline_id
        for video in context.videos.by_id.values()
        if not list_broken_rules(video, context.member)
    }

    if len(qualifying_disciplines) >= 2:
        assert len(select_week(context)) == context.member.day_count


@property_settings
@given(contexts(), stored_rows, st.integers(0, 3))
def test_regeneration_keeps_finished_rows_and_adds_no_surplus(context, current_rows, removed_count):
    rows = select_week(context, current_rows, removed_count)

    kept_count = sum(row.id is not None for row in rows)
    assert [row for row in rows if not row.is_upcoming] == [
        row for row in current_rows if not row.is_upcoming
    ]
    assert len(rows) <= max(kept_count, context.member.day_count - removed_count)


@property_settings
@given(contexts(), videos)
def test_no_gentler_alternative_breaks_a_hard_rule(context, original):
    for video in context.videos.by_id.values():
        if is_alternative(video, original, context.member, neighbours=()):
            assert list_broken_rules(video, context.member) == []
