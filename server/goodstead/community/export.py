import uuid
from typing import Any

from marshmallow import fields
from sqlalchemy import select

from goodstead.community.models import Comment, Like, Post, Report, Suspension
from goodstead.community.restrictions import list_blocked_members
from goodstead.community.schemas import AuthorSchema
from goodstead.extensions import db
from goodstead.schemas import ResponseSchema


class ExportedItemSchema(ResponseSchema):
    id = fields.UUID()
    text = fields.String()
    status = fields.String()
    created_at = fields.AwareDateTime()


class ExportedPostSchema(ExportedItemSchema):
    image_key = fields.UUID()


class ExportedCommentSchema(ExportedItemSchema):
    post_id = fields.UUID()


class ExportedReportSchema(ResponseSchema):
    post_id = fields.UUID()
    comment_id = fields.UUID()
    reason = fields.String()
    created_at = fields.AwareDateTime()


def export_community_data(user_id: uuid.UUID) -> dict[str, Any]:
    posts = select(Post).filter_by(author_id=user_id).order_by(Post.created_at)
    comments = select(Comment).filter_by(author_id=user_id).order_by(Comment.created_at)
    reports = select(Report).filter_by(reporter_id=user_id).order_by(Report.created_at)
    liked_post_ids = select(Like.post_id).filter_by(user_id=user_id)
    suspension = db.session.get(Suspension, user_id)
    return {
        "posts": ExportedPostSchema(many=True).dump(db.session.scalars(posts)),
        "comments": ExportedCommentSchema(many=True).dump(db.session.scalars(comments)),
        "reports": ExportedReportSchema(many=True).dump(db.session.scalars(reports)),
        "likedPostIds": [str(post_id) for post_id in db.session.scalars(liked_post_ids)],
        "blockedMembers": AuthorSchema(many=True).dump(list_blocked_members(user_id)["items"]),
        "postingSuspendedAt": suspension.created_at.isoformat() if suspension else None,
    }
