"""Receiving a multipart upload."""

import os
import tempfile
from typing import IO, Any

from flask import Request, request
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from goodstead.context import get_config
from goodstead.extensions import db
from goodstead.media.errors import FileTooLargeError, MediaError
from goodstead.media.models import MediaKind
from goodstead.media.storage import translate_storage_errors

MEGABYTE = 1_000_000
MAX_FILE_BYTES: dict[str, int] = {
    MediaKind.VIDEO: 8000 * MEGABYTE,
    MediaKind.AUDIO: 500 * MEGABYTE,
    MediaKind.PDF: 50 * MEGABYTE,
    MediaKind.IMAGE: 25 * MEGABYTE,
    MediaKind.POSTER: 25 * MEGABYTE,
    "captions": MEGABYTE,
}
# The allowance for a multipart body's boundaries and headers.
MULTIPART_OVERHEAD_BYTES = 16_384


class UploadRequest(Request):
    def _get_file_stream(self, *args: Any, **kwargs: Any) -> IO[bytes]:
        """Spool uploads on the media disk, because the system's temporary directory may be RAM."""
        media_directory = get_config().media_directory
        media_directory.mkdir(parents=True, exist_ok=True)
        return tempfile.TemporaryFile(dir=media_directory)


def check_file_size(kind: str, size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES[kind]:
        raise FileTooLargeError(kind, MAX_FILE_BYTES[kind])


def receive_file(kind: str) -> FileStorage:
    """Return the request's `file` part. A Content-Length over the limit is refused unread."""
    request.max_content_length = MAX_FILE_BYTES[kind] + MULTIPART_OVERHEAD_BYTES
    # An upload can take an hour, so the connection that checked the token returns to the pool.
    db.session.close()
    try:
        with translate_storage_errors():
            file = request.files.get("file")
    except RequestEntityTooLarge as error:
        raise FileTooLargeError(kind, MAX_FILE_BYTES[kind]) from error
    if file is None:
        raise MediaError("validation_failed", "multipart field `file` is required")
    check_file_size(kind, os.fstat(file.stream.fileno()).st_size)
    return file
