"""Which posts and comments a viewer can see. Every read and write applies these conditions."""

import uuid

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, exists, or_, select

from goodstead.accounts.models import Role
from goodstead.community.models import (
    PUBLIC_STATUSES,
    REPORT_ITEM_COLUMNS,
    Block,
    ItemModel,
    Post,
    Report,
)
from goodstead.errors import NotFoundError
from goodstead.realtime import get_role_room, notify_change
from goodstead.statements import execute_statement

VIEWER_ID = bindparam("viewer_id", type_=Uuid)


def build_visibility_condition(model: ItemModel) -> ColumnElement[bool]:
    """Match the rows of `model` that the user in the `viewer_id` parameter can see."""
    return and_(
        or_(*(model.status == status for status in PUBLIC_STATUSES), model.author_id == VIEWER_ID),
        ~exists().where(REPORT_ITEM_COLUMNS[model] == model.id, Report.reporter_id == VIEWER_ID),
        ~exists().where(Block.blocker_id == VIEWER_ID, Block.blocked_id == model.author_id),
        ~exists().where(Block.blocked_id == VIEWER_ID, Block.blocker_id == model.author_id),
    )


IS_POST_VISIBLE = build_visibility_condition(Post)
LOCK_PUBLIC_POST = (
    select(Post.id, Post.author_id)
    .where(Post.id == bindparam("post_id"), Post.status.in_(PUBLIC_STATUSES), IS_POST_VISIBLE)
    .with_for_update(read=True, key_share=True, of=Post)
)


def lock_public_post(viewer_id: uuid.UUID, post_id: uuid.UUID) -> uuid.UUID | None:
    """Keep a post that the viewer can respond to from being deleted, and return its author_id."""
    row = execute_statement(LOCK_PUBLIC_POST, {"viewer_id": viewer_id, "post_id": post_id}).first()
    if row is None:
        raise NotFoundError("post", post_id)
    author_id: uuid.UUID | None = row.author_id
    return author_id


def notify_feed_change() -> None:
    notify_change("feed", get_role_room(Role.MEMBER), get_role_room(Role.COACH))


def notify_moderation_change() -> None:
    notify_change("moderation", get_role_room(Role.COACH))
