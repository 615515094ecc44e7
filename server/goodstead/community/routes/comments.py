import uuid
from typing import Any

from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.community import feed, moderation, posting
from goodstead.community.models import Comment, ReportReason
from goodstead.community.schemas import (
    CommentInputSchema,
    CommentPageSchema,
    CommentSchema,
    ReportInputSchema,
)
from goodstead.pagination import Cursor, Page, PageQuerySchema
from goodstead.write_limit import limit_writes

blueprint = Blueprint("comments", __name__)


@blueprint.get("/posts/<uuid:post_id>/comments")
@require_role(Role.MEMBER, Role.COACH)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, CommentPageSchema)
def list_comments(post_id: uuid.UUID, cursor: Cursor | None, limit: int) -> Page[dict[str, Any]]:
    return feed.list_comments(get_principal().user_id, post_id, cursor, limit)


@blueprint.post("/posts/<uuid:post_id>/comments")
@require_role(Role.MEMBER, Role.COACH)
@limit_writes
@blueprint.arguments(CommentInputSchema)
@blueprint.response(201, CommentSchema)
def create_comment(post_id: uuid.UUID, id: uuid.UUID, text: str) -> dict[str, Any]:
    return posting.create_comment(get_principal().user_id, post_id, id, text)


@blueprint.delete("/comments/<uuid:comment_id>")
@require_role(Role.MEMBER, Role.COACH)
@blueprint.response(204)
def delete_comment(comment_id: uuid.UUID) -> None:
    posting.delete_own_item(Comment, comment_id, get_principal().user_id)


@blueprint.post("/comments/<uuid:comment_id>/report")
@require_role(Role.MEMBER)
@limit_writes
@blueprint.arguments(ReportInputSchema)
@blueprint.response(204)
def report_comment(comment_id: uuid.UUID, reason: ReportReason) -> None:
    moderation.report_item(Comment, comment_id, get_principal().user_id, reason)
