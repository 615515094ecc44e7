"""The editor's list of items, with its search and filters."""

import enum
from dataclasses import dataclass
from functools import lru_cache
from typing import Any

from sqlalchemy import and_, bindparam, func, select

from goodstead.clock import get_current_time
from goodstead.content.models import ContentItem, ContentKind, ContentStatus
from goodstead.media.models import MediaAsset, MediaStatus
from goodstead.pagination import Cursor, Page, PagedStatement
from goodstead.search import build_word_parameters, disable_generic_plans, match_words
from goodstead.statements import execute_statement


class ListStatus(enum.StrEnum):
    """An item has two of these while its upload is processing or has failed."""

    DRAFT = "draft"
    PROCESSING = "processing"
    FAILED = "failed"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"
    ARCHIVED = "archived"


@dataclass(frozen=True)
class ContentPage(Page[Any]):
    # These two cover every item, whatever the search and the filters.
    total_count: int
    has_processing_media: bool


STATUS_CONDITIONS = {
    ListStatus.DRAFT: ContentItem.status == ContentStatus.DRAFT,
    ListStatus.PROCESSING: MediaAsset.status == MediaStatus.PROCESSING,
    ListStatus.FAILED: MediaAsset.status == MediaStatus.FAILED,
    ListStatus.SCHEDULED: and_(
        ContentItem.status == ContentStatus.PUBLISHED, ContentItem.published_at > bindparam("now")
    ),
    ListStatus.PUBLISHED: ContentItem.is_visible_at(bindparam("now")),
    ListStatus.ARCHIVED: ContentItem.status == ContentStatus.ARCHIVED,
}
IS_PENDING_MEDIA = MediaAsset.key == ContentItem.pending_media_key
SELECT_ROWS = select(
    ContentItem.id,
    ContentItem.kind,
    ContentItem.status,
    ContentItem.title,
    ContentItem.poster_key,
    ContentItem.duration_sec,
    ContentItem.discipline_id,
    ContentItem.space_id,
    ContentItem.published_at,
    ContentItem.updated_at,
    ContentItem.captions.is_not(None).label("has_captions"),
    ContentItem.transcript.is_not(None).label("has_transcript"),
    MediaAsset.status.label("pending_media_status"),
).outerjoin(MediaAsset, IS_PENDING_MEDIA)
SELECT_SUMMARY = select(
    select(func.count()).select_from(ContentItem).scalar_subquery(),
    select(ContentItem.id)
    .join(MediaAsset, IS_PENDING_MEDIA)
    .where(STATUS_CONDITIONS[ListStatus.PROCESSING])
    .exists(),
)


@lru_cache
def build_statement(
    word_count: int, status: ListStatus | None, kind: ContentKind | None
) -> PagedStatement:
    statement = SELECT_ROWS.where(*match_words(ContentItem.search_text, word_count))
    if status:
        statement = statement.where(STATUS_CONDITIONS[status])
    if kind:
        statement = statement.where(ContentItem.kind == kind)
    return PagedStatement(statement, ContentItem.updated_at, ContentItem.id)


def list_items(
    search: str,
    status: ListStatus | None,
    kind: ContentKind | None,
    cursor: Cursor | None,
    limit: int,
) -> ContentPage:
    """List the items that contain every word of `search`, the most recently changed first."""
    words = search.split()
    disable_generic_plans()
    total_count, has_processing_media = execute_statement(SELECT_SUMMARY).one()
    page = build_statement(len(words), status, kind).fetch_page(
        cursor, limit, now=get_current_time(), **build_word_parameters(words)
    )
    return ContentPage(page.items, page.next_cursor, total_count, has_processing_media)
