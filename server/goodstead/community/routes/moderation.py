import uuid
from typing import Any

from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.community import moderation, restrictions
from goodstead.community.models import Comment, ItemStatus, Post
from goodstead.community.schemas import AuthorListSchema, ModerationQueueSchema

blueprint = Blueprint("moderation", __name__, url_prefix="/moderation")


@blueprint.get("/queue")
@require_role(Role.COACH)
@blueprint.response(200, ModerationQueueSchema)
def get_moderation_queue() -> dict[str, Any]:
    return moderation.get_queue(get_principal())


@blueprint.post("/posts/<uuid:post_id>/restore")
@require_role(Role.COACH)
@blueprint.response(204)
def restore_post(post_id: uuid.UUID) -> None:
    moderation.review_item(Post, post_id, ItemStatus.VISIBLE)


@blueprint.post("/posts/<uuid:post_id>/remove")
@require_role(Role.COACH)
@blueprint.response(204)
def remove_post(post_id: uuid.UUID) -> None:
    moderation.review_item(Post, post_id, ItemStatus.REMOVED)


@blueprint.post("/comments/<uuid:comment_id>/restore")
@require_role(Role.COACH)
@blueprint.response(204)
def restore_comment(comment_id: uuid.UUID) -> None:
    moderation.review_item(Comment, comment_id, ItemStatus.VISIBLE)


@blueprint.post("/comments/<uuid:comment_id>/remove")
@require_role(Role.COACH)
@blueprint.response(204)
def remove_comment(comment_id: uuid.UUID) -> None:
    moderation.review_item(Comment, comment_id, ItemStatus.REMOVED)


@blueprint.get("/suspensions")
@require_role(Role.COACH)
@blueprint.response(200, AuthorListSchema)
def list_suspended_members() -> dict[str, Any]:
    return restrictions.list_suspended_members()


@blueprint.put("/suspensions/<uuid:member_id>")
@require_role(Role.COACH)
@blueprint.response(204)
def suspend_member(member_id: uuid.UUID) -> None:
    restrictions.suspend_member(member_id)


@blueprint.delete("/suspensions/<uuid:member_id>")
@require_role(Role.COACH)
@blueprint.response(204)
def lift_suspension(member_id: uuid.UUID) -> None:
    restrictions.lift_suspension(member_id)
