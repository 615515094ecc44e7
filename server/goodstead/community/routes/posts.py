import uuid
from typing import Any

from flask import Response

from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.community import feed, moderation, photos, posting
from goodstead.community.models import Post, ReportReason
from goodstead.community.schemas import (
    PostingStatusSchema,
    PostInputSchema,
    PostPageSchema,
    PostSchema,
    ReportInputSchema,
)
from goodstead.pagination import Cursor, Page, PageQuerySchema
from goodstead.write_limit import limit_writes

blueprint = Blueprint("posts", __name__)


@blueprint.get("/posts")
@require_role(Role.MEMBER, Role.COACH)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PostPageSchema)
def list_posts(cursor: Cursor | None, limit: int) -> Page[dict[str, Any]]:
    return feed.list_posts(get_principal(), cursor, limit)


@blueprint.post("/posts")
@require_role(Role.MEMBER)
@limit_writes
@blueprint.arguments(PostInputSchema)
@blueprint.response(201, PostSchema)
def create_post(id: uuid.UUID, text: str, image_key: uuid.UUID | None) -> dict[str, Any]:
    return posting.create_post(get_principal(), id, text, image_key)


@blueprint.get("/posts/<uuid:post_id>")
@require_role(Role.MEMBER, Role.COACH)
@blueprint.response(200, PostSchema)
def get_post(post_id: uuid.UUID) -> dict[str, Any]:
    return feed.get_post(get_principal(), post_id)


@blueprint.delete("/posts/<uuid:post_id>")
@require_role(Role.MEMBER)
@blueprint.response(204)
def delete_post(post_id: uuid.UUID) -> None:
    posting.delete_own_post(post_id, get_principal().user_id)


@blueprint.put("/posts/<uuid:post_id>/like")
@require_role(Role.MEMBER, Role.COACH)
@blueprint.response(200, PostSchema)
def like_post(post_id: uuid.UUID) -> dict[str, Any]:
    return posting.set_like(get_principal(), post_id, is_liked=True)


@blueprint.delete("/posts/<uuid:post_id>/like")
@require_role(Role.MEMBER, Role.COACH)
@blueprint.response(200, PostSchema)
def unlike_post(post_id: uuid.UUID) -> dict[str, Any]:
    return posting.set_like(get_principal(), post_id, is_liked=False)


@blueprint.post("/posts/<uuid:post_id>/report")
@require_role(Role.MEMBER)
@limit_writes
@blueprint.arguments(ReportInputSchema)
@blueprint.response(204)
def report_post(post_id: uuid.UUID, reason: ReportReason) -> None:
    moderation.report_item(Post, post_id, get_principal().user_id, reason)


@blueprint.get("/post-photos/<token>")
@blueprint.doc(security=[], responses={200: {"description": "A JPEG image"}})
def get_post_photo(token: str) -> Response:
    return photos.send_photo(token)


@blueprint.get("/posting-status")
@require_role(Role.MEMBER, Role.COACH)
@blueprint.response(200, PostingStatusSchema)
def get_posting_status() -> dict[str, Any]:
    return posting.get_posting_status(get_principal().user_id)
