"""The coaches' inbox: open flags and unanswered threads, each oldest first."""

from typing import Any

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from goodstead.accounts.models import User
from goodstead.coaching.models import Message, Thread
from goodstead.content.models import ContentItem
from goodstead.pagination import Cursor, Page, PagedStatement
from goodstead.programmes.models import PainFlag
from goodstead.statements import execute_statement

PREVIEW_LENGTH = 200

Resolver = aliased(User)
SELECT_FLAGS = (
    select(
        PainFlag.id,
        PainFlag.user_id.label("member_id"),
        User.display_name.label("member_name"),
        PainFlag.kind,
        PainFlag.pain,
        PainFlag.pain_area,
        PainFlag.content_id,
        ContentItem.title.label("content_title"),
        PainFlag.created_at,
        PainFlag.opened_at,
        PainFlag.follow_up_answer,
        PainFlag.resolved_at,
        Resolver.display_name.label("resolved_by_name"),
        PainFlag.resolution_note,
    )
    .join(User, User.id == PainFlag.user_id)
    .outerjoin(ContentItem, ContentItem.id == PainFlag.content_id)
    .outerjoin(Resolver, Resolver.id == PainFlag.resolved_by_id)
    .where(User.deleted_at.is_(None))
)
SELECT_OPEN_FLAGS = SELECT_FLAGS.where(PainFlag.resolved_at.is_(None))
SELECT_WAITING_THREADS = (
    select(
        Thread.id,
        User.display_name.label("member_name"),
        Thread.awaiting_since,
        select(func.left(Message.text, PREVIEW_LENGTH))
        .where(Message.thread_id == Thread.id)
        .order_by(Message.sent_at.desc())
        .limit(1)
        .scalar_subquery()
        .label("preview"),
    )
    .join(User, User.id == Thread.member_id)
    .where(Thread.awaiting_since.is_not(None), User.deleted_at.is_(None))
)
PAGED_OPEN_FLAGS = PagedStatement(
    SELECT_OPEN_FLAGS, PainFlag.opened_at, PainFlag.id, oldest_first=True
)
PAGED_WAITING_THREADS = PagedStatement(
    SELECT_WAITING_THREADS, Thread.awaiting_since, Thread.id, oldest_first=True
)
SELECT_DELETED_USER_IDS = select(User.id).where(User.deleted_at.is_not(None))
SELECT_COUNTS = select(
    select(func.count())
    .where(PainFlag.resolved_at.is_(None), PainFlag.user_id.not_in(SELECT_DELETED_USER_IDS))
    .label("flag_count"),
    select(func.count())
    .where(Thread.awaiting_since.is_not(None), Thread.member_id.not_in(SELECT_DELETED_USER_IDS))
    .label("waiting_count"),
)


def get_inbox_counts() -> Any:
    return execute_statement(SELECT_COUNTS).one()


def list_open_flags(cursor: Cursor | None, limit: int) -> Page[Any]:
    return PAGED_OPEN_FLAGS.fetch_page(cursor, limit)


def list_waiting_threads(cursor: Cursor | None, limit: int) -> Page[Any]:
    return PAGED_WAITING_THREADS.fetch_page(cursor, limit)
