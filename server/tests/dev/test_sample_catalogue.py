from collections import Counter
from datetime import timedelta
from itertools import product

import pytest
from sqlalchemy import select

from dev.seed.spaces import seed_spaces
from dev.seed.videos import build_captions, build_playlist, seed_videos
from goodstead.clock import get_current_time
from goodstead.content.models import ContentItem, DisciplineId, Level, SpaceId
from goodstead.extensions import db
from goodstead.media.models import MediaKind
from goodstead.media.urls import sign_media_url


@pytest.fixture
def videos(app):
    seed_videos()
    return db.session.scalars(select(ContentItem).where(ContentItem.kind == "video")).all()


@pytest.fixture
def items(videos):
    seed_spaces()
    return db.session.scalars(select(ContentItem)).all()


def is_suitable_for_every_profile(video):
    return video.level == "beginner" and video.duration_sec <= 600 and not video.contraindications


def test_at_least_320_videos_have_distinct_titles(videos):
    assert len({video.title for video in videos}) == len(videos) >= 320


def test_each_discipline_has_two_videos_suitable_for_every_profile(videos):
    counts = Counter(
        video.discipline_id for video in videos if is_suitable_for_every_profile(video)
    )

    assert [discipline for discipline in DisciplineId if counts[discipline] < 2] == []


def test_only_beginner_knee_health_lacks_a_session_length(videos):
    session_minutes = (20, 30, 45)
    available = {
        (video.discipline_id, video.level, minutes)
        for video, minutes in product(videos, session_minutes)
        if minutes - 3 <= video.duration_sec / 60 <= minutes
    }

    missing = set(product(DisciplineId, Level, session_minutes)) - available

    assert missing == {("knee", "beginner", 45)}


def test_free_space_videos_are_suitable_for_every_profile(videos):
    disciplines_by_space = {
        video.space_id: video.discipline_id
        for video in videos
        if video.space_id and not video.premium and is_suitable_for_every_profile(video)
    }

    assert disciplines_by_space == {
        "programming": "strength",
        "health": "balance",
        "wellbeing": "cardio",
        "daily-routine": "stretching",
    }


def test_each_space_has_at_least_four_items(items):
    counts = Counter(item.space_id for item in items)

    assert [space for space in SpaceId if counts[space] < 4] == []


def test_outside_the_beginner_special_one_item_per_space_is_free(items):
    free_items = [item for item in items if not item.premium and item.discipline_id != "beginner"]

    assert Counter(item.space_id for item in free_items) == Counter(SpaceId)


def test_articles_have_at_least_250_words(items):
    word_counts = [len(item.body.split()) for item in items if item.kind == "article"]

    assert min(word_counts) >= 250


def test_the_last_seven_days_have_mixed_kinds(items):
    start_time = get_current_time() - timedelta(days=7)

    kinds = {item.kind for item in items if item.published_at > start_time}

    assert kinds == {"video", "audio", "article"}


def test_a_symlinked_segment_is_served(videos, anonymous_client):
    playlist_url = sign_media_url(videos[0].media_key, MediaKind.VIDEO)

    with anonymous_client.get(playlist_url.replace("index.m3u8", "segment0.m4s")) as response:
        assert response.status_code == 200


def test_a_playlist_repeats_the_segment_for_its_duration():
    assert build_playlist(duration_sec=60).count("#EXTINF:10.0,\nsegment0.m4s") == 6


def test_captions_end_at_the_duration():
    captions = build_captions("Sit tall.", duration_sec=120)

    assert captions.endswith("00:01:50.000 --> 00:02:00.000\nSit tall.\n")
