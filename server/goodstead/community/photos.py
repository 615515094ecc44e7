"""Post photos, whose visibility is checked on every request.

An image view sends no Authorization header, so the URL identifies the post and the signed-in
device. It does not expire, which lets the phone cache the photo, and signing out revokes it.
"""

import uuid
from dataclasses import dataclass
from typing import Any

from flask import Response
from itsdangerous import BadSignature, Signer
from sqlalchemy import Row, bindparam, or_, select

from goodstead.accounts.models import RefreshToken, Role, User
from goodstead.community.authors import build_author_join_condition
from goodstead.community.models import Post
from goodstead.community.visibility import IS_POST_VISIBLE
from goodstead.context import get_config
from goodstead.errors import InvalidFieldError, NotFoundError
from goodstead.extensions import db
from goodstead.media.delivery import send_asset_file
from goodstead.media.models import MediaAsset, MediaKind, MediaStatus
from goodstead.media.storage import ENTRY_FILE_NAMES
from goodstead.statements import execute_statement

CACHE_CONTROL = "private, max-age=604800"
PHOTO_COLUMNS = (MediaAsset.width.label("photo_width"), MediaAsset.height.label("photo_height"))

SELECT_VIEWER = (
    select(User.id, User.role).join(RefreshToken).where(RefreshToken.id == bindparam("device_id"))
)
SELECT_IMAGE_KEY = (
    select(Post.image_key)
    .join(User, build_author_join_condition(Post))
    .where(Post.id == bindparam("post_id"), or_(bindparam("is_coach"), IS_POST_VISIBLE))
)


@dataclass(frozen=True)
class Photo:
    url: str
    width: int
    height: int


def create_signer() -> Signer:
    return Signer(get_config().secret_key, salt="post-photo")


def read_photo(row: Row[*tuple[Any, ...]], device_id: uuid.UUID) -> Photo | None:
    """`row` must have the post's id, AUTHOR_COLUMNS and PHOTO_COLUMNS."""
    if row.photo_width is None or row.author_id is None:
        return None
    token = create_signer().sign(f"{row.id.hex}.{device_id.hex}").decode()
    return Photo(f"/post-photos/{token}", row.photo_width, row.photo_height)


def send_photo(token: str) -> Response:
    try:
        post_id, device_id = map(uuid.UUID, create_signer().unsign(token).decode().split("."))
    except BadSignature as error:
        raise NotFoundError("photo", token) from error
    viewer = execute_statement(SELECT_VIEWER, {"device_id": device_id}).first()
    if viewer is None:
        raise NotFoundError("photo", token)
    image_key = db.session.scalar(
        SELECT_IMAGE_KEY,
        {"post_id": post_id, "viewer_id": viewer.id, "is_coach": viewer.role is Role.COACH},
    )
    if image_key is None:
        raise NotFoundError("photo", token)
    return send_asset_file(image_key, ENTRY_FILE_NAMES[MediaKind.IMAGE], CACHE_CONTROL)


def lock_own_photo(member_id: uuid.UUID, image_key: uuid.UUID) -> None:
    """Keep the member's uploaded photo from being cleaned up while it is attached."""
    statement = select(MediaAsset.key).where(
        MediaAsset.key == image_key,
        MediaAsset.uploader_id == member_id,
        MediaAsset.kind == MediaKind.IMAGE,
        MediaAsset.status == MediaStatus.READY,
    )
    if db.session.scalar(statement.with_for_update(read=True, key_share=True)) is None:
        message = f"imageKey must be the key of a photo that the caller uploaded; got {image_key}"
        raise InvalidFieldError("imageKey", "photo_unavailable", message)
