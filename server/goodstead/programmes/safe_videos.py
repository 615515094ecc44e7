"""The videos from which a coach chooses a member's sessions."""

import uuid
from collections.abc import Iterable, Iterator, Sequence
from itertools import dropwhile, islice

from sqlalchemy import Text, bindparam, func, select

from goodstead.pagination import Page
from goodstead.programmes import generation, queries
from goodstead.programmes.safety import Video, is_available
from goodstead.programmes.videos import get_video_index
from goodstead.statements import execute_statement

SELECT_NORMALIZED_TEXT = select(func.normalize_search_text(bindparam("text", type_=Text)))


def search_videos(search: str) -> Iterator[Video]:
    """Yield by title the videos whose search text contains every word of `search`."""
    videos, texts = get_video_index().search_columns
    indexes: Sequence[int] = range(len(texts))
    for word in execute_statement(SELECT_NORMALIZED_TEXT, {"text": search}).scalar_one().split():
        indexes = [index for index in indexes if word in texts[index]]
    return (videos[index] for index in indexes)


def order_by_fit(videos: Iterable[Video], max_duration_sec: int) -> Iterator[Video]:
    longer_videos = []
    for video in videos:
        # A draft has no duration until its file is processed.
        if (video.duration_sec or 0) <= max_duration_sec:
            yield video
        else:
            longer_videos.append(video)
    yield from longer_videos


def list_safe_videos(
    member_id: uuid.UUID, search: str, cursor: uuid.UUID | None, limit: int
) -> Page[Video]:
    """List by title the videos that fit the member's session length, and then the longer ones.

    `cursor` is the id of the last video of the previous page.
    """
    member = generation.load_member(queries.load_profile_with_programme(member_id))
    videos: Iterable[Video] = order_by_fit(search_videos(search), member.session_minutes * 60)
    if cursor:
        videos = islice(dropwhile(lambda video: video.id != cursor, videos), 1, None)
    rows = list(islice((video for video in videos if is_available(video, member)), limit + 1))
    return Page(rows[:limit], str(rows[limit - 1].id) if len(rows) > limit else None)
