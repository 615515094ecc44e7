"""Creating and reading media assets."""

import shutil
import uuid
from pathlib import Path
from typing import IO

from goodstead.accounts.authentication import Principal
from goodstead.accounts.models import Role
from goodstead.errors import ApiError, NotFoundError
from goodstead.extensions import db
from goodstead.jobs import enqueue_after_commit
from goodstead.media.documents import count_pdf_pages
from goodstead.media.images import encode_image, load_image
from goodstead.media.models import MediaAsset, MediaKind, MediaStatus
from goodstead.media.storage import ENTRY_FILE_NAMES, SOURCE_FILE_NAME, create_asset_directory
from goodstead.media.tasks import process_next_asset
from goodstead.media.uploads import receive_file

IMAGE_FORMATS = {MediaKind.IMAGE: "JPEG", MediaKind.POSTER: "WEBP"}
MAX_FILE_NAME_LENGTH = 255


def copy_stream(source: IO[bytes], output_path: Path) -> None:
    source.seek(0)
    with output_path.open("wb") as output:
        shutil.copyfileobj(source, output)


def store_file(kind: MediaKind, source: IO[bytes]) -> MediaAsset:
    """Write the files of a new, unsaved asset. Video and audio still need transcoding."""
    asset = MediaAsset(key=uuid.uuid4(), kind=kind, status=MediaStatus.READY)
    with create_asset_directory(asset.key) as directory:
        entry_path = directory / ENTRY_FILE_NAMES[kind]
        if kind in IMAGE_FORMATS:
            image = load_image(source)
            asset.width, asset.height = image.size
            entry_path.write_bytes(encode_image(image, IMAGE_FORMATS[kind]))
        elif kind is MediaKind.PDF:
            asset.page_count = count_pdf_pages(source)
            copy_stream(source, entry_path)
        else:
            asset.status = MediaStatus.PROCESSING
            copy_stream(source, directory / SOURCE_FILE_NAME)
    return asset


def upload_file(principal: Principal, kind: MediaKind) -> MediaAsset:
    if kind is not MediaKind.IMAGE and principal.role is not Role.EDITOR:
        raise ApiError(403, "forbidden", f"only an editor can upload kind {kind}")
    file = receive_file(kind)
    asset = store_file(kind, file.stream)
    asset.uploader_id = principal.user_id
    if kind is not MediaKind.IMAGE and file.filename:
        asset.file_name = file.filename.replace("\x00", "")[:MAX_FILE_NAME_LENGTH]
    db.session.add(asset)
    db.session.flush()
    if asset.status is MediaStatus.PROCESSING:
        enqueue_after_commit(process_next_asset)
    return asset


def get_content_asset(key: uuid.UUID) -> MediaAsset:
    """Return any asset except a member's photo."""
    asset = db.session.get(MediaAsset, key)
    if asset is None or asset.kind is MediaKind.IMAGE:
        raise NotFoundError("media asset", key)
    return asset
