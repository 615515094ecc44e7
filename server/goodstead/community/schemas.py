from marshmallow import fields, validate

from goodstead.community.models import ItemStatus, ReportReason
from goodstead.schemas import RequestSchema, ResponseSchema, Text


class PostInputSchema(RequestSchema):
    id = fields.UUID(required=True)
    text = Text(required=True, max_length=1000)
    image_key = fields.UUID(load_default=None)


class CommentInputSchema(RequestSchema):
    id = fields.UUID(required=True)
    text = Text(required=True, max_length=500)


class ReportInputSchema(RequestSchema):
    reason = fields.Enum(ReportReason, by_value=True, required=True)


class AuthorSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String(metadata={"description": "The first name and the last name's initial."})
    is_coach = fields.Boolean()


class AuthorListSchema(ResponseSchema):
    items = fields.List(fields.Nested(AuthorSchema))


class PhotoSchema(ResponseSchema):
    url = fields.String(metadata={"description": "A relative URL, for this device only."})
    width = fields.Integer()
    height = fields.Integer()


class AuthoredTextSchema(ResponseSchema):
    author = fields.Nested(
        AuthorSchema, allow_none=True, metadata={"description": "Null for a former member."}
    )
    text = fields.String()


class ItemSchema(AuthoredTextSchema):
    id = fields.UUID()
    status = fields.Enum(ItemStatus, by_value=True)
    created_at = fields.AwareDateTime()


class CommentSchema(ItemSchema):
    pass


class CommentPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(CommentSchema))
    next_cursor = fields.String(allow_none=True)


class PostSchema(ItemSchema):
    photo = fields.Nested(PhotoSchema, allow_none=True)
    like_count = fields.Integer()
    is_liked = fields.Boolean()
    comment_count = fields.Integer()
    latest_comment = fields.Nested(AuthoredTextSchema, allow_none=True)


class PostPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(PostSchema))
    next_cursor = fields.String(allow_none=True)


class PostingStatusSchema(ResponseSchema):
    has_posted = fields.Boolean()
    is_suspended = fields.Boolean()
    post_ids_under_review = fields.List(
        fields.UUID(),
        metadata={"description": "Where reports have hidden the caller's post or comment."},
    )


class ReasonCountSchema(ResponseSchema):
    reason = fields.Enum(ReportReason, by_value=True)
    count = fields.Integer()


class ReportedItemSchema(ItemSchema):
    kind = fields.String(validate=validate.OneOf(["post", "comment"]))
    photo = fields.Nested(PhotoSchema, allow_none=True)
    post_text = fields.String(
        allow_none=True, metadata={"description": "The text of a comment's post."}
    )
    is_author_suspended = fields.Boolean()
    reasons = fields.List(fields.Nested(ReasonCountSchema))


class ModerationQueueSchema(ResponseSchema):
    items = fields.List(fields.Nested(ReportedItemSchema))
    total_count = fields.Integer()
