"""Opening a content item."""

import uuid
from typing import Any

from sqlalchemy import bindparam, select

from goodstead.accounts.authentication import Principal
from goodstead.accounts.models import Role
from goodstead.billing.service import has_active_entitlement
from goodstead.clock import get_current_time
from goodstead.content.models import ContentItem, ContentKind
from goodstead.errors import ApiError, NotFoundError
from goodstead.media.models import MediaKind
from goodstead.media.urls import sign_media_url
from goodstead.statements import execute_statement

MEDIA_KINDS = {
    ContentKind.VIDEO: MediaKind.VIDEO,
    ContentKind.AUDIO: MediaKind.AUDIO,
    ContentKind.TOOL: MediaKind.PDF,
}
SELECT_ITEM = select(ContentItem.__table__).where(ContentItem.id == bindparam("content_id"))
SELECT_VISIBLE_ITEM = SELECT_ITEM.where(ContentItem.is_visible_at(bindparam("now")))


def open_content_item(principal: Principal, content_id: uuid.UUID) -> dict[str, Any]:
    """Return the item's columns and a signed `media_url`. Editors can open unpublished items."""
    statement = SELECT_ITEM if principal.role is Role.EDITOR else SELECT_VISIBLE_ITEM
    parameters = {"content_id": content_id, "now": get_current_time()}
    item = execute_statement(statement, parameters).first()
    if item is None:
        raise NotFoundError("content item", content_id)
    needs_entitlement = item.premium and principal.role is Role.MEMBER
    if needs_entitlement and not has_active_entitlement(principal.user_id):
        message = f"content item {content_id} requires an active entitlement"
        raise ApiError(403, "entitlement_required", message)
    media_url = sign_media_url(item.media_key, MEDIA_KINDS[item.kind]) if item.media_key else None
    return {**item._mapping, "media_url": media_url}
