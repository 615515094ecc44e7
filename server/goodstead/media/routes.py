import uuid

from flask import Response

from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.extensions import limiter
from goodstead.media import service
from goodstead.media.captions import read_captions
from goodstead.media.delivery import send_asset_file
from goodstead.media.models import MediaAsset, MediaKind
from goodstead.media.schemas import (
    FILE_REQUEST_BODY,
    CaptionsSchema,
    MediaAssetSchema,
    UploadQuerySchema,
)
from goodstead.media.storage import POSTER_FILE_NAME
from goodstead.media.uploads import receive_file
from goodstead.media.urls import verify_media_token

blueprint = Blueprint("media", __name__)


@blueprint.post("/media")
@require_role(*Role)
@limiter.limit("60/minute", key_func=lambda: str(get_principal().user_id))
@blueprint.doc(requestBody=FILE_REQUEST_BODY)
@blueprint.arguments(UploadQuerySchema, location="query")
@blueprint.response(201, MediaAssetSchema)
def upload_media(kind: MediaKind) -> MediaAsset:
    return service.upload_file(get_principal(), kind)


@blueprint.post("/media/captions")
@require_role(Role.EDITOR)
@blueprint.doc(requestBody=FILE_REQUEST_BODY)
@blueprint.response(200, CaptionsSchema)
def convert_captions() -> dict[str, str]:
    return {"captions": read_captions(receive_file("captions").read())}


@blueprint.get("/media/<uuid:key>")
@require_role(Role.EDITOR)
@blueprint.response(200, MediaAssetSchema)
def get_media_asset(key: uuid.UUID) -> MediaAsset:
    return service.get_content_asset(key)


@blueprint.get("/media/<token>/<path:path>")
@blueprint.doc(security=[], responses={200: {"description": "The file"}})
def get_media_file(token: str, path: str) -> Response:
    return send_asset_file(verify_media_token(token), path, "private, max-age=3600")


@blueprint.get("/posters/<uuid:key>")
@blueprint.doc(security=[], responses={200: {"description": "A WebP image"}})
def get_poster(key: uuid.UUID) -> Response:
    return send_asset_file(key, POSTER_FILE_NAME, "public, max-age=31536000, immutable")
