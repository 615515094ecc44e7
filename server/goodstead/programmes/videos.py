"""Every video's metadata, which each process keeps until the catalogue changes.

The safety rules are Python functions, so without this cache each use of them would load a share
of the catalogue.
"""

import uuid
from collections.abc import Iterable, Sequence
from functools import cached_property, lru_cache
from types import SimpleNamespace
from typing import Any

from sqlalchemy import and_, bindparam, select

from goodstead.clock import get_current_time
from goodstead.content.catalogue import get_catalogue_version
from goodstead.content.models import ContentItem, ContentKind, DisciplineId
from goodstead.programmes.safety import Video
from goodstead.statements import execute_statement

IS_VIDEO = ContentItem.kind == ContentKind.VIDEO
# The `Video` protocol, and the metadata that a response needs.
VIDEO_COLUMNS = [
    ContentItem.id,
    ContentItem.kind,
    ContentItem.title,
    ContentItem.search_text,
    ContentItem.summary,
    ContentItem.media_key,
    ContentItem.poster_key,
    ContentItem.duration_sec,
    ContentItem.page_count,
    ContentItem.discipline_id,
    ContentItem.space_id,
    ContentItem.level,
    ContentItem.contraindications,
    ContentItem.equipment,
    ContentItem.posture,
    ContentItem.floor_work,
    ContentItem.premium,
    ContentItem.is_new,
    ContentItem.published_at,
    and_(IS_VIDEO, ContentItem.is_visible_at(bindparam("now"))).label("is_published"),
]
SELECT_VIDEOS = select(*VIDEO_COLUMNS).where(IS_VIDEO)


def get_sort_key(video: Video) -> tuple[int, str, uuid.UUID]:
    return -video.level.rank, video.title, video.id


class VideoIndex:
    """The videos, arranged for look-up. Requests share an instance, so they must not change it."""

    def __init__(self, videos: Iterable[Video]) -> None:
        self.by_id: dict[uuid.UUID, Video] = {video.id: video for video in videos}
        # Each list is in the order of `get_sort_key`.
        self.by_discipline: dict[DisciplineId | None, list[Video]] = {
            discipline_id: [] for discipline_id in [*DisciplineId, None]
        }
        for video in sorted(self.by_id.values(), key=get_sort_key):
            self.by_discipline[video.discipline_id].append(video)

    @cached_property
    def search_columns(self) -> tuple[list[Video], list[str]]:
        """The videos by title, and their search texts, which are faster to scan on their own."""
        videos = sorted(self.by_id.values(), key=lambda video: (video.search_text, video.id))
        return videos, [video.search_text for video in videos]


def load_videos() -> Sequence[Any]:
    rows = execute_statement(SELECT_VIDEOS, {"now": get_current_time()})
    # Selection reads each attribute many times, which is slow on a Row.
    return [SimpleNamespace(**row._mapping) for row in rows]


@lru_cache(maxsize=1)
def load_video_index(version: str) -> VideoIndex:
    """`version` is the cache key."""
    return VideoIndex(load_videos())


def get_video_index() -> VideoIndex:
    """Return the videos. Unpublished ones can be out of date, and are there for past weeks."""
    return load_video_index(get_catalogue_version())
