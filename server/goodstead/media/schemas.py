from marshmallow import fields

from goodstead.media.models import MediaAsset, MediaKind, MediaStatus
from goodstead.media.urls import get_poster_url, sign_media_url
from goodstead.schemas import RequestSchema, ResponseSchema

FILE_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": {"type": "string", "format": "binary"}},
            }
        }
    },
}
NULLABLE_STRING = {"type": ["string", "null"]}


class UploadQuerySchema(RequestSchema):
    kind = fields.Enum(
        MediaKind,
        by_value=True,
        load_default=MediaKind.IMAGE,
        metadata={"description": "Selects the size limit. Every kind but `image` needs an editor."},
    )


class CaptionsSchema(ResponseSchema):
    captions = fields.String(metadata={"description": "WebVTT, to be saved with an item."})


class MediaAssetSchema(ResponseSchema):
    key = fields.UUID()
    kind = fields.Enum(MediaKind, by_value=True)
    status = fields.Enum(MediaStatus, by_value=True)
    error_code = fields.String(allow_none=True)
    file_name = fields.String(allow_none=True)
    duration_sec = fields.Integer(allow_none=True)
    page_count = fields.Integer(allow_none=True)
    width = fields.Integer(allow_none=True)
    height = fields.Integer(allow_none=True)
    url = fields.Method("get_url", metadata=NULLABLE_STRING)
    poster_url = fields.Method("get_poster_url", metadata=NULLABLE_STRING)

    def get_url(self, asset: MediaAsset) -> str | None:
        # A photo is served only through its post, which checks who may see it.
        if asset.kind is MediaKind.IMAGE or asset.status is not MediaStatus.READY:
            return None
        return sign_media_url(asset.key, asset.kind)

    def get_poster_url(self, asset: MediaAsset) -> str | None:
        has_poster = asset.kind in (MediaKind.VIDEO, MediaKind.POSTER)
        is_ready = asset.status is MediaStatus.READY
        return get_poster_url(asset.key) if has_poster and is_ready else None
