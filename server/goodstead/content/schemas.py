from typing import Any

from marshmallow import fields, validate

from goodstead.content.models import Condition, ContentKind, DisciplineId, Level, Posture, SpaceId
from goodstead.media.urls import get_poster_url
from goodstead.schemas import ResponseSchema

CONTRAINDICATIONS = [condition.value for condition in Condition if condition is not Condition.NONE]


class PosterUrl(fields.String):
    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return get_poster_url(value) if value else None


class ContentItemSchema(ResponseSchema):
    """The metadata that every member may read, with or without an entitlement."""

    id = fields.UUID()
    kind = fields.Enum(ContentKind, by_value=True)
    title = fields.String()
    summary = fields.String()
    poster_url = PosterUrl(attribute="poster_key", allow_none=True)
    duration_sec = fields.Integer(allow_none=True)
    page_count = fields.Integer(allow_none=True)
    discipline_id = fields.Enum(DisciplineId, by_value=True, allow_none=True)
    space_id = fields.Enum(SpaceId, by_value=True, allow_none=True)
    level = fields.Enum(Level, by_value=True)
    contraindications = fields.List(fields.String(validate=validate.OneOf(CONTRAINDICATIONS)))
    equipment = fields.List(fields.String())
    posture = fields.Enum(Posture, by_value=True, allow_none=True)
    floor_work = fields.Boolean()
    premium = fields.Boolean()
    is_new = fields.Boolean()
    published_at = fields.AwareDateTime(allow_none=True)


class ContentDetailSchema(ContentItemSchema):
    body = fields.String(allow_none=True)
    captions = fields.String(allow_none=True)
    transcript = fields.String(allow_none=True)
    media_key = fields.String(
        attribute="media_url", allow_none=True, metadata={"description": "A signed, relative URL."}
    )
    media_version = fields.UUID(
        attribute="media_key",
        allow_none=True,
        metadata={"description": "Changes when the item's file is replaced."},
    )


class CatalogueSchema(ResponseSchema):
    items = fields.List(fields.Nested(ContentItemSchema))
