"""The link between a content item and its media."""

from sqlalchemy import select

from goodstead.accounts.models import Role
from goodstead.content.models import ContentItem, ContentStatus
from goodstead.extensions import db
from goodstead.media.models import MediaAsset, MediaKind, MediaStatus
from goodstead.realtime import get_role_room, notify_change


def notify_content_change(*, affects_members: bool) -> None:
    notify_change("editorContent", get_role_room(Role.EDITOR))
    if affects_members:
        notify_change("catalogue", get_role_room(Role.MEMBER), get_role_room(Role.COACH))
        notify_change("programme", get_role_room(Role.MEMBER))


def attach_media(item: ContentItem, asset: MediaAsset) -> None:
    """Make `asset` the item's file. The current file keeps playing until `asset` is ready."""
    if asset.status is not MediaStatus.READY:
        item.pending_media_key = asset.key
        return
    if asset.kind is MediaKind.VIDEO and item.poster_key in (None, item.media_key):
        item.poster_key = asset.key
    item.media_key = asset.key
    item.pending_media_key = None
    item.duration_sec = asset.duration_sec
    item.page_count = asset.page_count


def apply_processing_result(asset: MediaAsset) -> None:
    """Update the items that await `asset`, which the caller has locked."""
    statement = select(ContentItem).where(ContentItem.pending_media_key == asset.key)
    items = db.session.scalars(statement.with_for_update()).all()
    for item in items:
        attach_media(item, asset)
    is_published = any(item.status is ContentStatus.PUBLISHED for item in items)
    notify_content_change(affects_members=is_published and asset.status is MediaStatus.READY)
