"""Reading posts and comments."""

import uuid
from typing import Any

from sqlalchemy import Row, bindparam, exists, func, select, true

from goodstead.accounts.authentication import Principal
from goodstead.accounts.models import User
from goodstead.community.authors import (
    AUTHOR_COLUMNS,
    build_author,
    build_author_join_condition,
    read_author,
)
from goodstead.community.models import PUBLIC_STATUSES, Comment, ItemStatus, Like, Post
from goodstead.community.photos import PHOTO_COLUMNS, read_photo
from goodstead.community.visibility import IS_POST_VISIBLE, VIEWER_ID, build_visibility_condition
from goodstead.errors import NotFoundError
from goodstead.media.models import MediaAsset
from goodstead.pagination import Cursor, Page, PagedStatement
from goodstead.statements import execute_statement

IS_COMMENT_VISIBLE = build_visibility_condition(Comment)

SELECT_COMMENTS = (
    select(Comment.id, Comment.text, Comment.status, Comment.created_at, *AUTHOR_COLUMNS)
    .outerjoin(User, build_author_join_condition(Comment))
    .where(IS_COMMENT_VISIBLE)
)
# The window function counts all the post's visible comments before the limit applies.
LATEST_COMMENT = (
    select(Comment.text, *AUTHOR_COLUMNS, func.count().over().label("comment_count"))
    .outerjoin(User, build_author_join_condition(Comment))
    .where(Comment.post_id == Post.id, Comment.status.in_(PUBLIC_STATUSES), IS_COMMENT_VISIBLE)
    .order_by(Comment.created_at.desc(), Comment.id.desc())
    .limit(1)
    .correlate(Post)
    .lateral("latest_comment")
)
SELECT_POSTS = (
    select(
        Post.id,
        Post.text,
        Post.status,
        Post.created_at,
        *AUTHOR_COLUMNS,
        *PHOTO_COLUMNS,
        select(func.count()).where(Like.post_id == Post.id).scalar_subquery().label("like_count"),
        exists().where(Like.post_id == Post.id, Like.user_id == VIEWER_ID).label("is_liked"),
        LATEST_COMMENT.c.comment_count,
        LATEST_COMMENT.c.text.label("comment_text"),
        LATEST_COMMENT.c.author_id.label("commenter_id"),
        LATEST_COMMENT.c.author_name.label("commenter_name"),
        LATEST_COMMENT.c.author_role.label("commenter_role"),
    )
    .select_from(Post)
    .outerjoin(User, build_author_join_condition(Post))
    .outerjoin(MediaAsset, MediaAsset.key == Post.image_key)
    .outerjoin(LATEST_COMMENT, true())
    .where(IS_POST_VISIBLE)
)
PAGED_POSTS = PagedStatement(SELECT_POSTS, Post.created_at, Post.id)
PAGED_COMMENTS = PagedStatement(
    SELECT_COMMENTS.where(Comment.post_id == bindparam("post_id")), Comment.created_at, Comment.id
)
SELECT_COMMENT = SELECT_COMMENTS.where(Comment.id == bindparam("comment_id"))
SELECT_POST = SELECT_POSTS.where(Post.id == bindparam("post_id"))
SELECT_POST_ID = select(Post.id).where(Post.id == bindparam("post_id"), IS_POST_VISIBLE)


def read_item(row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    return {
        "id": row.id,
        "author": read_author(row),
        "text": row.text,
        # Only coaches, through the queue, learn of reports that have not hidden the item.
        "status": ItemStatus.VISIBLE if row.status is ItemStatus.REPORTED else row.status,
        "created_at": row.created_at,
    }


def read_post(row: Row[*tuple[Any, ...]], viewer: Principal) -> dict[str, Any]:
    commenter = build_author(row.commenter_id, row.commenter_name, row.commenter_role)
    return read_item(row) | {
        "photo": read_photo(row, viewer.device_id),
        "like_count": row.like_count,
        "is_liked": row.is_liked,
        "comment_count": row.comment_count or 0,
        "latest_comment": row.comment_text and {"author": commenter, "text": row.comment_text},
    }


def list_posts(viewer: Principal, cursor: Cursor | None, limit: int) -> Page[dict[str, Any]]:
    page = PAGED_POSTS.fetch_page(cursor, limit, viewer_id=viewer.user_id)
    return Page([read_post(row, viewer) for row in page.items], page.next_cursor)


def get_post(viewer: Principal, post_id: uuid.UUID) -> dict[str, Any]:
    row = execute_statement(SELECT_POST, {"viewer_id": viewer.user_id, "post_id": post_id}).first()
    if row is None:
        raise NotFoundError("post", post_id)
    return read_post(row, viewer)


def require_visible_post(viewer_id: uuid.UUID, post_id: uuid.UUID) -> None:
    if not execute_statement(SELECT_POST_ID, {"viewer_id": viewer_id, "post_id": post_id}).first():
        raise NotFoundError("post", post_id)


def list_comments(
    viewer_id: uuid.UUID, post_id: uuid.UUID, cursor: Cursor | None, limit: int
) -> Page[dict[str, Any]]:
    require_visible_post(viewer_id, post_id)
    page = PAGED_COMMENTS.fetch_page(cursor, limit, viewer_id=viewer_id, post_id=post_id)
    return Page([read_item(row) for row in page.items], page.next_cursor)


def get_comment(viewer_id: uuid.UUID, comment_id: uuid.UUID) -> dict[str, Any]:
    parameters = {"viewer_id": viewer_id, "comment_id": comment_id}
    row = execute_statement(SELECT_COMMENT, parameters).first()
    if row is None:
        raise NotFoundError("comment", comment_id)
    return read_item(row)
