import uuid
from typing import Any

from goodstead.accounts.authentication import require_role
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.content.editing import listing, service
from goodstead.content.editing.schemas import (
    ContentInputSchema,
    EditorContentPageSchema,
    EditorContentQuerySchema,
    EditorContentSchema,
)

blueprint = Blueprint("editing", __name__, url_prefix="/editor/content")


@blueprint.get("")
@require_role(Role.EDITOR)
@blueprint.arguments(EditorContentQuerySchema, location="query")
@blueprint.response(200, EditorContentPageSchema)
def list_items(**query: Any) -> listing.ContentPage:
    return listing.list_items(**query)


@blueprint.get("/<uuid:content_id>")
@require_role(Role.EDITOR)
@blueprint.response(200, EditorContentSchema)
def get_item(content_id: uuid.UUID) -> dict[str, Any]:
    return service.get_item(content_id)


@blueprint.put("/<uuid:content_id>")
@require_role(Role.EDITOR)
@blueprint.arguments(ContentInputSchema)
@blueprint.response(200, EditorContentSchema)
def save_item(content_id: uuid.UUID, **values: Any) -> dict[str, Any]:
    service.save_item(content_id, values)
    return service.get_item(content_id)
