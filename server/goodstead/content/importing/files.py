"""Checking and storing the files that a manifest names."""

import uuid
from pathlib import Path

from goodstead.media.captions import read_captions
from goodstead.media.documents import count_pdf_pages
from goodstead.media.images import load_image
from goodstead.media.models import MediaAsset, MediaKind, MediaStatus
from goodstead.media.probing import probe_source
from goodstead.media.service import store_file
from goodstead.media.storage import create_asset_directory
from goodstead.media.transcoding import transcode_file
from goodstead.media.uploads import check_file_size

TRANSCODED_KINDS = (MediaKind.VIDEO, MediaKind.AUDIO)


def resolve_path(base_directory: Path, text: str) -> Path:
    path = base_directory / text.replace("\\", "/")
    if not path.is_file():
        raise ValueError(f"{path} does not exist or is not a file")
    return path


def read_text_file(path: Path) -> str:
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise ValueError(f"{path} must be plain text encoded as UTF-8") from error
    if not text.strip():
        raise ValueError(f"{path} is empty")
    return text


def read_captions_file(path: Path) -> str:
    check_file_size("captions", path.stat().st_size)
    return read_captions(path.read_bytes())


def check_media_file(kind: MediaKind, path: Path) -> Path:
    """Return `path` if it passes every check short of transcoding."""
    check_file_size(kind, path.stat().st_size)
    with path.open("rb") as file:
        if kind in TRANSCODED_KINDS:
            probe_source(kind, path)
        elif kind is MediaKind.PDF:
            count_pdf_pages(file)
        else:
            load_image(file)
    return path


def create_ready_asset(kind: MediaKind, path: Path) -> MediaAsset:
    """Return an unsaved asset. Transcoding runs in this process and reads `path` in place."""
    if kind in TRANSCODED_KINDS:
        asset = MediaAsset(key=uuid.uuid4(), kind=kind, status=MediaStatus.READY)
        with create_asset_directory(asset.key) as directory:
            asset.duration_sec = transcode_file(kind, path, directory)
    else:
        with path.open("rb") as file:
            asset = store_file(kind, file)
    asset.file_name = path.name
    return asset
