"""Creating and deleting posts, comments and likes."""

import uuid
from typing import Any

from sqlalchemy import delete, exists, select, union
from sqlalchemy.dialects.postgresql import insert

from goodstead.accounts.authentication import Principal
from goodstead.community import feed
from goodstead.community.models import Comment, ItemModel, ItemStatus, Like, Post, Suspension
from goodstead.community.photos import lock_own_photo
from goodstead.community.visibility import (
    lock_public_post,
    notify_feed_change,
    notify_moderation_change,
)
from goodstead.errors import ApiError, NotFoundError
from goodstead.extensions import db
from goodstead.media.cleanup import delete_assets
from goodstead.media.models import MediaAsset
from goodstead.realtime import get_user_room, notify_change


def get_posting_status(user_id: uuid.UUID) -> dict[str, Any]:
    hidden_post_ids = union(
        select(Post.id).where(Post.author_id == user_id, Post.status == ItemStatus.HIDDEN),
        select(Comment.post_id).where(
            Comment.author_id == user_id, Comment.status == ItemStatus.HIDDEN
        ),
    )
    has_posted, is_suspended = db.session.execute(
        select(
            exists().where(Post.author_id == user_id),
            exists().where(Suspension.member_id == user_id),
        )
    ).one()
    return {
        "has_posted": has_posted,
        "is_suspended": is_suspended,
        "post_ids_under_review": db.session.scalars(hidden_post_ids).all(),
    }


def notify_posting_status_change(user_id: uuid.UUID | None) -> None:
    if user_id:
        notify_change("postingStatus", get_user_room(user_id))


def require_unsuspended(user_id: uuid.UUID) -> None:
    if db.session.get(Suspension, user_id):
        raise ApiError(403, "posting_suspended", f"member {user_id} is suspended from posting")


def is_stored(model: ItemModel, item_id: uuid.UUID, author_id: uuid.UUID) -> bool:
    statement = select(exists().where(model.id == item_id, model.author_id == author_id))
    return bool(db.session.scalar(statement))


def insert_item(model: ItemModel, item_id: uuid.UUID, author_id: uuid.UUID, **values: Any) -> None:
    """Insert the item, unless a concurrent repeat of the same request has done so."""
    statement = insert(model).values(id=item_id, author_id=author_id, **values)
    if db.session.scalar(statement.on_conflict_do_nothing().returning(model.id)):
        notify_feed_change()
    elif not is_stored(model, item_id, author_id):
        raise ApiError(409, "conflict", f"id {item_id} or its imageKey is already in use")


def create_post(
    author: Principal, post_id: uuid.UUID, text: str, image_key: uuid.UUID | None
) -> dict[str, Any]:
    if not is_stored(Post, post_id, author.user_id):
        require_unsuspended(author.user_id)
        if image_key:
            lock_own_photo(author.user_id, image_key)
        insert_item(Post, post_id, author.user_id, text=text, image_key=image_key)
    return feed.get_post(author, post_id)


def create_comment(
    author_id: uuid.UUID, post_id: uuid.UUID, comment_id: uuid.UUID, text: str
) -> dict[str, Any]:
    if not is_stored(Comment, comment_id, author_id):
        require_unsuspended(author_id)
        lock_public_post(author_id, post_id)
        insert_item(Comment, comment_id, author_id, post_id=post_id, text=text)
    return feed.get_comment(author_id, comment_id)


def delete_own_item(model: ItemModel, item_id: uuid.UUID, author_id: uuid.UUID) -> None:
    statement = delete(model).where(model.id == item_id, model.author_id == author_id)
    if db.session.scalar(statement.returning(model.id)) is None:
        raise NotFoundError(model.__name__.lower(), item_id)
    notify_feed_change()
    notify_moderation_change()
    notify_posting_status_change(author_id)


def delete_own_post(post_id: uuid.UUID, author_id: uuid.UUID) -> None:
    image_key = db.session.scalar(select(Post.image_key).where(Post.id == post_id))
    delete_own_item(Post, post_id, author_id)
    if image_key:
        delete_assets(MediaAsset.key == image_key)


def set_like(viewer: Principal, post_id: uuid.UUID, *, is_liked: bool) -> dict[str, Any]:
    author_id = lock_public_post(viewer.user_id, post_id)
    key = {"post_id": post_id, "user_id": viewer.user_id}
    if is_liked:
        db.session.execute(insert(Like).values(key).on_conflict_do_nothing())
    else:
        db.session.execute(delete(Like).filter_by(**key))
    # Likes are too frequent to broadcast.
    if author_id:
        notify_change("feed", get_user_room(author_id))
    return feed.get_post(viewer, post_id)
