import uuid

from flask import Response

from goodstead.api import Blueprint
from goodstead.media.delivery import send_asset_file
from goodstead.media.storage import POSTER_FILE_NAME
from goodstead.media.urls import verify_media_token

blueprint = Blueprint("media", __name__)


@blueprint.get("/media/<token>/<path:path>")
@blueprint.doc(security=[], responses={200: {"description": "The file"}})
def get_media_file(token: str, path: str) -> Response:
    return send_asset_file(verify_media_token(token), path, "private, max-age=3600")


@blueprint.get("/posters/<uuid:key>")
@blueprint.doc(security=[], responses={200: {"description": "A WebP image"}})
def get_poster(key: uuid.UUID) -> Response:
    return send_asset_file(key, POSTER_FILE_NAME, "public, max-age=31536000, immutable")
