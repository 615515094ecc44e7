from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from goodstead.content.editing.listing import ListStatus
from goodstead.content.models import (
    ContentKind,
    ContentStatus,
    DisciplineId,
    Level,
    Posture,
    SpaceId,
)
from goodstead.content.schemas import CONTRAINDICATIONS, ContentItemSchema, PosterUrl
from goodstead.media.models import MediaStatus
from goodstead.media.schemas import MediaAssetSchema
from goodstead.pagination import PageQuerySchema
from goodstead.schemas import ClientTime, RequestSchema, ResponseSchema, Text

MAX_EQUIPMENT_COUNT = 10


def find_publishing_errors(values: dict[str, Any]) -> dict[str, str]:
    errors = {}
    if values["kind"] is ContentKind.VIDEO:
        if not values["discipline_id"] and not values["space_id"]:
            errors["disciplineId"] = "A published video needs a discipline or a space."
        if not values["posture"]:
            errors["posture"] = "A published video needs a posture."
        if not values["contraindications_confirmed"]:
            errors["contraindicationsConfirmed"] = "The contraindications must be confirmed."
        if not values["no_floor_work_confirmed"]:
            errors["noFloorWorkConfirmed"] = "The absence of floor work must be confirmed."
    elif not values["space_id"]:
        errors["spaceId"] = f"A published {values['kind']} needs a space."
    if values["kind"] is ContentKind.ARTICLE and not values["body"]:
        errors["body"] = "A published article needs a body."
    return errors


class ContentInputSchema(RequestSchema):
    """Every editable field of an item. The console and the import share these rules."""

    version = fields.Integer(
        strict=True,
        load_default=0,
        validate=validate.Range(min=0),
        metadata={"description": "The version that the editor opened, or 0 to create the item."},
    )
    kind = fields.Enum(ContentKind, by_value=True, required=True)
    status = fields.Enum(ContentStatus, by_value=True, required=True)
    title = Text(max_length=100, required=True)
    summary = Text(min_length=0, max_length=300, load_default="")
    body = Text(max_length=50_000, load_default=None)
    transcript = Text(max_length=100_000, load_default=None)
    captions = Text(max_length=1_000_000, load_default=None)
    media_key = fields.UUID(load_default=None)
    poster_key = fields.UUID(load_default=None)
    discipline_id = fields.Enum(DisciplineId, by_value=True, load_default=None)
    space_id = fields.Enum(SpaceId, by_value=True, load_default=None)
    level = fields.Enum(Level, by_value=True, required=True)
    contraindications = fields.List(
        fields.String(validate=validate.OneOf(CONTRAINDICATIONS)), required=True
    )
    equipment = fields.List(
        Text(max_length=40), validate=validate.Length(max=MAX_EQUIPMENT_COUNT), load_default=list
    )
    posture = fields.Enum(Posture, by_value=True, load_default=None)
    premium = fields.Boolean(required=True)
    is_new = fields.Boolean(load_default=False)
    published_at = ClientTime(
        load_default=None, metadata={"description": "If null, publishing sets the current time."}
    )
    contraindications_confirmed = fields.Boolean(load_default=False)
    no_floor_work_confirmed = fields.Boolean(load_default=False)

    @validates_schema
    def validate_rules(self, values: dict[str, Any], **kwargs: Any) -> None:
        is_published = values["status"] is ContentStatus.PUBLISHED
        errors = find_publishing_errors(values) if is_published else {}
        if values["discipline_id"] and values["kind"] is not ContentKind.VIDEO:
            errors["disciplineId"] = "Only a video can have a discipline."
        if values["discipline_id"] is DisciplineId.BEGINNER and values["premium"]:
            errors["premium"] = "The beginner special is always free."
        if errors:
            raise ValidationError({name: [message] for name, message in errors.items()})

    @post_load
    def remove_duplicates(self, values: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        for name in ("contraindications", "equipment"):
            values[name] = list(dict.fromkeys(values[name]))
        return values


class EditorContentQuerySchema(PageQuerySchema):
    search = Text(min_length=0, max_length=254, load_default="")
    status = fields.Enum(ListStatus, by_value=True, load_default=None, allow_none=False)
    kind = fields.Enum(ContentKind, by_value=True, load_default=None, allow_none=False)


class EditorContentRowSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(ContentKind, by_value=True)
    title = fields.String()
    poster_url = PosterUrl(attribute="poster_key", allow_none=True)
    duration_sec = fields.Integer(allow_none=True)
    discipline_id = fields.Enum(DisciplineId, by_value=True, allow_none=True)
    space_id = fields.Enum(SpaceId, by_value=True, allow_none=True)
    published_at = fields.AwareDateTime(allow_none=True)
    status = fields.Enum(ContentStatus, by_value=True)
    pending_media_status = fields.Enum(MediaStatus, by_value=True, allow_none=True)
    has_captions = fields.Boolean()
    has_transcript = fields.Boolean()


class EditorContentPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(EditorContentRowSchema))
    next_cursor = fields.String(allow_none=True)
    total_count = fields.Integer(metadata={"description": "Ignores the search and the filters."})
    has_processing_media = fields.Boolean(
        metadata={"description": "Whether any item, listed or not, awaits a file's processing."}
    )


class EditorContentSchema(ContentItemSchema):
    version = fields.Integer()
    status = fields.Enum(ContentStatus, by_value=True)
    body = fields.String(allow_none=True)
    captions = fields.String(allow_none=True)
    transcript = fields.String(allow_none=True)
    media = fields.Nested(MediaAssetSchema, allow_none=True)
    pending_media = fields.Nested(MediaAssetSchema, allow_none=True)
    # Null unless an editor uploaded a poster.
    poster = fields.Nested(MediaAssetSchema, allow_none=True)
