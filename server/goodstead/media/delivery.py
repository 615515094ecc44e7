"""Sending the files of a media asset."""

import uuid
from pathlib import PurePosixPath
from urllib.parse import quote

from flask import Response, send_from_directory
from werkzeug.security import safe_join

from goodstead.context import get_config
from goodstead.errors import NotFoundError
from goodstead.media.storage import get_asset_directory

MIME_TYPES = {
    ".jpg": "image/jpeg",
    ".m3u8": "application/vnd.apple.mpegurl",
    ".m4a": "audio/mp4",
    ".m4s": "video/iso.segment",
    ".mp4": "video/mp4",
    ".pdf": "application/pdf",
    ".webp": "image/webp",
}


def send_asset_file(key: uuid.UUID, path: str, cache_control: str) -> Response:
    mime_type = MIME_TYPES.get(PurePosixPath(path).suffix)
    relative_path = safe_join(str(key), path)
    if mime_type is None or relative_path is None:
        raise NotFoundError("media file", path)
    if accel_location := get_config().media_accel_location:
        response = Response(mimetype=mime_type)
        response.headers["X-Accel-Redirect"] = f"{accel_location}/{quote(relative_path)}"
    else:
        response = send_from_directory(get_asset_directory(key), path, mimetype=mime_type)
    response.headers["Cache-Control"] = cache_control
    return response
