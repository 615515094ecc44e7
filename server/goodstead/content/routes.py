import uuid
from typing import Any

from flask import Response

from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.content import catalogue, service
from goodstead.content.schemas import CatalogueSchema, ContentDetailSchema

blueprint = Blueprint("content", __name__)


@blueprint.get("/content")
@require_role(*Role)
@blueprint.response(200, CatalogueSchema)
@blueprint.alt_response(304, description="If-None-Match holds the current ETag", success=True)
def get_catalogue() -> Response:
    return catalogue.create_catalogue_response()


@blueprint.get("/content/<uuid:content_id>")
@require_role(*Role)
@blueprint.response(200, ContentDetailSchema)
def get_content_item(content_id: uuid.UUID) -> dict[str, Any]:
    return service.open_content_item(get_principal(), content_id)
