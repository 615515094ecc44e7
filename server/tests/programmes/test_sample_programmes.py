"""Selection and progression on the sample catalogue."""

from itertools import combinations, product
from random import Random

import pytest

from dev.seed.videos import seed_videos
from goodstead.accounts.models import SESSION_MINUTES
from goodstead.content.models import Level
from goodstead.extensions import db
from goodstead.programmes.selection import SelectionContext, select_week
from goodstead.programmes.videos import VideoIndex, load_videos
from tests.programmes.builders import (
    WEEK_START,
    build_member,
    get_disciplines,
    list_broken_rules,
    list_repeats,
)
from tests.programmes.simulation import CONDITIONS, MemberSimulation

MEMBER_COUNT = 200
WEEK_COUNT = 26


@pytest.fixture(scope="module")
def sample_videos(migrated_app):
    with migrated_app.app_context():
        seed_videos()
        videos = VideoIndex(load_videos())
        db.session.rollback()
    return videos


@pytest.fixture(scope="module")
def traces(sample_videos):
    return [
        MemberSimulation(sample_videos, Random(seed)).run(WEEK_COUNT)
        for seed in range(MEMBER_COUNT)
    ]


@pytest.fixture(scope="module")
def regular_subscriber_weeks(traces):
    """For each subscriber with three or more days, the disciplines of each week as generated."""
    subscriber_weeks = [
        [set(get_disciplines(rows)) for _, rows in trace.first_weeks]
        for trace in traces
        if trace.first_weeks[0][0].is_subscriber and trace.first_weeks[0][0].day_count >= 3
    ]
    assert len(subscriber_weeks) > MEMBER_COUNT / 3
    return subscriber_weeks


@pytest.mark.parametrize("is_subscriber", [True, False])
def test_every_profile_gets_a_full_playable_week(sample_videos, is_subscriber):
    condition_sets = [
        conditions
        for condition_count in range(len(CONDITIONS) + 1)
        for conditions in combinations(CONDITIONS, condition_count)
    ]
    for level, conditions, session_minutes in product(Level, condition_sets, SESSION_MINUTES):
        member = build_member(
            level=level,
            conditions=conditions,
            session_minutes=session_minutes,
            day_count=7,
            medical_clearance=True,
            is_subscriber=is_subscriber,
        )

        rows = select_week(SelectionContext(member, WEEK_START, sample_videos))

        playable_rows = [
            row for row in rows if row.video.media_key and not list_broken_rules(row.video, member)
        ]
        assert len(playable_rows) == 7, member


def test_simulated_picks_break_no_hard_rule(traces):
    for trace in traces:
        for member, last_week_disciplines, rows in trace.generations:
            assert list_repeats(last_week_disciplines + get_disciplines(rows)) == [], member
            for row in filter(lambda row: row.is_upcoming, rows):
                assert list_broken_rules(row.video, member) == [], member


def test_simulated_members_get_no_step_up_offer_under_open_flag(traces):
    offered_members = [
        member for trace in traces for member, offer in trace.offers if offer.direction == "up"
    ]

    assert any(member.flags for member in offered_members)
    assert all(flag.resolved_at for member in offered_members for flag in member.flags)


def test_simulated_subscribers_get_strength_and_balance_every_week(regular_subscriber_weeks):
    for weeks in regular_subscriber_weeks:
        assert all({"strength", "balance"} <= disciplines for disciplines in weeks)


def test_simulated_subscribers_get_at_least_eight_disciplines(regular_subscriber_weeks):
    assert min(len(set.union(*weeks)) for weeks in regular_subscriber_weeks) >= 8
