"""The layout of the media directory."""

import uuid
from pathlib import Path

from goodstead.context import get_config
from goodstead.media.models import MediaKind

# The file that a client requests first, within an asset's directory.
ENTRY_FILE_NAMES = {
    MediaKind.VIDEO: "index.m3u8",
    MediaKind.AUDIO: "audio.m4a",
    MediaKind.PDF: "document.pdf",
    MediaKind.IMAGE: "image.jpg",
}
# The only file of an asset that is served without a signature.
POSTER_FILE_NAME = "poster.webp"


def get_asset_directory(key: uuid.UUID) -> Path:
    return get_config().media_directory / str(key)
