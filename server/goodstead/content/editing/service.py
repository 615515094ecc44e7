"""Reading, creating and changing content items."""

import uuid
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from goodstead.clock import get_current_time
from goodstead.content.attachments import attach_media, notify_content_change
from goodstead.content.models import ContentItem, ContentStatus
from goodstead.content.service import MEDIA_KINDS
from goodstead.errors import ApiError, InvalidFieldError, NotFoundError
from goodstead.extensions import db
from goodstead.media.captions import convert_captions
from goodstead.media.errors import MediaError
from goodstead.media.models import MediaAsset, MediaKind

COPIED_FIELD_NAMES = (
    "status",
    "title",
    "summary",
    "body",
    "transcript",
    "discipline_id",
    "space_id",
    "level",
    "contraindications",
    "equipment",
    "posture",
    "premium",
    "is_new",
    "published_at",
)


def get_item(content_id: uuid.UUID) -> dict[str, Any]:
    statement = select(ContentItem.__table__).where(ContentItem.id == content_id)
    item = db.session.execute(statement).first()
    if item is None:
        raise NotFoundError("content item", content_id)
    is_attached = MediaAsset.key.in_([item.media_key, item.pending_media_key, item.poster_key])
    assets = {
        asset.key: asset for asset in db.session.scalars(select(MediaAsset).where(is_attached))
    }
    return {
        **item._mapping,
        "media": assets.get(item.media_key),
        "pending_media": assets.get(item.pending_media_key),
        "poster": assets.get(item.poster_key) if item.poster_key != item.media_key else None,
    }


def lock_asset(field_name: str, key: uuid.UUID | None, kind: MediaKind | None) -> MediaAsset | None:
    """Hold the asset's status until the commit, so that a worker that finishes sees the item."""
    if key is None:
        return None
    asset = db.session.get(MediaAsset, key, with_for_update={"read": True})
    if asset is None or asset.kind is not kind:
        message = f"{field_name} must be the key of an asset of kind {kind}; got {key}"
        raise InvalidFieldError(field_name, "media_expired", message)
    return asset


def lock_item(content_id: uuid.UUID, values: dict[str, Any]) -> ContentItem:
    """Return the item, created if `version` is 0. Answer 409 if it has a different version."""
    if values["version"] == 0:
        initial_values = {"id": content_id, "kind": values["kind"], "title": "", "version": 0}
        db.session.execute(insert(ContentItem).values(initial_values).on_conflict_do_nothing())
    item = db.session.get(ContentItem, content_id, with_for_update=True)
    if item is None:
        raise NotFoundError("content item", content_id)
    if item.version != values["version"]:
        message = f"version must be {item.version}; got {values['version']}"
        raise ApiError(409, "edit_conflict", message)
    if item.kind is not values["kind"]:
        raise InvalidFieldError("kind", "validation_failed", f"kind must remain {item.kind}")
    return item


def normalise_captions(captions: str | None) -> str | None:
    try:
        return convert_captions(captions) if captions else None
    except MediaError as error:
        raise InvalidFieldError("captions", error.code, error.message) from error


def save_item(content_id: uuid.UUID, values: dict[str, Any]) -> ContentItem:
    """Apply `values`, which ContentInputSchema loaded. A null `media_key` keeps a ready file."""
    # Assets are locked before the item, in the same order as the transcoding worker.
    media = lock_asset("mediaKey", values["media_key"], MEDIA_KINDS.get(values["kind"]))
    poster = lock_asset("posterKey", values["poster_key"], MediaKind.POSTER)
    item = lock_item(content_id, values)
    was_published = item.status is ContentStatus.PUBLISHED

    for name in COPIED_FIELD_NAMES:
        setattr(item, name, values[name])
    item.captions = normalise_captions(values["captions"])
    item.version += 1
    item.pending_media_key = None
    if poster:
        item.poster_key = poster.key
    else:
        item.poster_key = item.media_key if MEDIA_KINDS.get(item.kind) is MediaKind.VIDEO else None
    if media and media.key != item.media_key:
        attach_media(item, media)

    is_published = item.status is ContentStatus.PUBLISHED
    if is_published:
        item.published_at = item.published_at or get_current_time()
        if item.kind in MEDIA_KINDS and item.media_key is None:
            raise InvalidFieldError("mediaKey", "media_not_ready", "publishing needs ready media")
    db.session.flush()
    notify_content_change(affects_members=was_published or is_published)
    return item
