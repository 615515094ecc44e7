"""The layout of the media directory."""

import errno
import shutil
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from goodstead.context import get_config
from goodstead.media.errors import StorageFullError
from goodstead.media.models import MediaKind

# The only file of an asset that is served without a signature. A photo has none.
POSTER_FILE_NAME = "poster.webp"
# An upload that awaits transcoding. It has no extension, so it is never served.
SOURCE_FILE_NAME = "source"
# The file that a client requests first, within an asset's directory.
ENTRY_FILE_NAMES = {
    MediaKind.VIDEO: "index.m3u8",
    MediaKind.AUDIO: "audio.m4a",
    MediaKind.PDF: "document.pdf",
    MediaKind.IMAGE: "image.jpg",
    MediaKind.POSTER: POSTER_FILE_NAME,
}


def get_asset_directory(key: uuid.UUID) -> Path:
    return get_config().media_directory / str(key)


def remove_asset_directory(key: uuid.UUID) -> None:
    """Remove the asset's files. A symlink is removed, not followed."""
    shutil.rmtree(get_asset_directory(key), ignore_errors=True)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise StorageFullError from error
        raise


@contextmanager
def create_asset_directory(key: uuid.UUID) -> Iterator[Path]:
    """Yield a new directory, which is removed if the block raises."""
    directory = get_asset_directory(key)
    try:
        with translate_storage_errors():
            directory.mkdir(parents=True)
            yield directory
    except BaseException:
        remove_asset_directory(key)
        raise
