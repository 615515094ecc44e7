"""Reports, and the coaches' decisions on them."""

import uuid
from collections import Counter
from typing import Any, cast

from sqlalchemy import ScalarSelect, exists, func, literal, null, select, union_all, update

from goodstead.accounts.authentication import Principal
from goodstead.accounts.models import User
from goodstead.clock import get_current_time
from goodstead.community import feed
from goodstead.community.authors import AUTHOR_COLUMNS, build_author_join_condition, read_author
from goodstead.community.models import (
    QUEUED_STATUSES,
    REPORT_ITEM_COLUMNS,
    Comment,
    ItemModel,
    ItemStatus,
    Post,
    Report,
    ReportReason,
    Suspension,
)
from goodstead.community.photos import PHOTO_COLUMNS, read_photo
from goodstead.community.posting import notify_posting_status_change
from goodstead.community.visibility import notify_feed_change, notify_moderation_change
from goodstead.errors import ApiError, NotFoundError
from goodstead.extensions import db
from goodstead.media.models import MediaAsset
from goodstead.schemas import MAX_PAGE_SIZE
from goodstead.statements import execute_statement

HIDING_REPORT_COUNT = 3


def select_open_reasons(model: ItemModel) -> ScalarSelect[Any]:
    return (
        select(func.array_agg(Report.reason))
        .where(REPORT_ITEM_COLUMNS[model] == model.id, Report.resolved_at.is_(None))
        .scalar_subquery()
    )


def list_queue_columns(model: ItemModel) -> list[Any]:
    return [
        literal(model.__name__.lower()).label("kind"),
        model.id,
        model.text,
        model.status,
        model.created_at,
        *AUTHOR_COLUMNS,
        exists().where(Suspension.member_id == model.author_id).label("is_author_suspended"),
        select_open_reasons(model).label("reasons"),
    ]


QUEUE = union_all(
    select(*list_queue_columns(Post), *PHOTO_COLUMNS, null().label("post_text"))
    .select_from(Post)
    .outerjoin(User, build_author_join_condition(Post))
    .outerjoin(MediaAsset, MediaAsset.key == Post.image_key)
    .where(Post.status.in_(QUEUED_STATUSES)),
    select(*list_queue_columns(Comment), null(), null(), Post.text)
    .join_from(Comment, Post)
    .outerjoin(User, build_author_join_condition(Comment))
    .where(Comment.status.in_(QUEUED_STATUSES)),
).subquery()
SELECT_QUEUE = (
    select(QUEUE, func.count().over().label("total_count"))
    .order_by(QUEUE.c.status != ItemStatus.HIDDEN, QUEUE.c.created_at)
    .limit(MAX_PAGE_SIZE)
)


def get_queue(coach: Principal) -> dict[str, Any]:
    """Return the first 100 items that await review: hidden ones first, then the oldest."""
    rows = execute_statement(SELECT_QUEUE).all()
    items = [
        {
            **row._mapping,
            "author": read_author(row),
            "photo": read_photo(row, coach.device_id),
            "reasons": [
                {"reason": reason, "count": count}
                for reason, count in Counter(sorted(row.reasons)).most_common()
            ],
        }
        for row in rows
    ]
    return {"items": items, "total_count": rows[0].total_count if rows else 0}


def lock_item(model: ItemModel, item_id: uuid.UUID) -> Post | Comment:
    """Lock the item's row, so that concurrent reports and decisions apply one at a time."""
    item = db.session.get(model, item_id, with_for_update={"key_share": True})
    if item is None:
        raise NotFoundError(model.__name__.lower(), item_id)
    return cast(Post | Comment, item)


def require_visible_item(viewer_id: uuid.UUID, item: Post | Comment) -> None:
    if isinstance(item, Comment):
        feed.require_visible_post(viewer_id, item.post_id)
        feed.get_comment(viewer_id, item.id)
    else:
        feed.require_visible_post(viewer_id, item.id)


def report_item(
    model: ItemModel, item_id: uuid.UUID, reporter_id: uuid.UUID, reason: ReportReason
) -> None:
    """Record the member's report. A second report of the same item changes nothing."""
    item = lock_item(model, item_id)
    if item.author_id == reporter_id:
        raise ApiError(422, "own_item", f"the caller is the author of {item_id}")
    item_column = REPORT_ITEM_COLUMNS[model]
    reports = db.session.scalars(select(Report).where(item_column == item_id)).all()
    if any(report.reporter_id == reporter_id for report in reports):
        return
    require_visible_item(reporter_id, item)

    db.session.add(Report(reporter_id=reporter_id, reason=reason, **{item_column.key: item_id}))
    open_report_count = 1 + sum(report.resolved_at is None for report in reports)
    if open_report_count >= HIDING_REPORT_COUNT:
        item.status = ItemStatus.HIDDEN
        notify_feed_change()
        notify_posting_status_change(item.author_id)
    else:
        item.status = ItemStatus.REPORTED
    notify_moderation_change()


def review_item(model: ItemModel, item_id: uuid.UUID, status: ItemStatus) -> None:
    """Set `status` to VISIBLE or REMOVED, and resolve the item's open reports."""
    item = lock_item(model, item_id)
    item.status = status
    db.session.execute(
        update(Report)
        .where(REPORT_ITEM_COLUMNS[model] == item_id, Report.resolved_at.is_(None))
        .values(resolved_at=get_current_time())
    )
    notify_feed_change()
    notify_moderation_change()
    notify_posting_status_change(item.author_id)
