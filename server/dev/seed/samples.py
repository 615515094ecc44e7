"""Helpers that turn the files in dev/samples into content items and media assets."""

import csv
import uuid
from datetime import timedelta
from pathlib import Path

from dev.config import APP_DEV_DIRECTORY
from goodstead.clock import get_current_time
from goodstead.content.models import ContentItem, ContentKind, ContentStatus, SpaceId
from goodstead.extensions import db
from goodstead.media.models import MediaAsset, MediaKind, MediaStatus
from goodstead.media.storage import get_asset_directory

SAMPLES_DIRECTORY = APP_DEV_DIRECTORY / "samples"

SampleRow = dict[str, str]


def read_sample_rows(file_name: str) -> list[SampleRow]:
    with (SAMPLES_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def add_asset(kind: MediaKind, source_paths: dict[str, Path]) -> MediaAsset:
    """Add a ready asset whose directory has a symlink for each file name in `source_paths`."""
    asset = MediaAsset(key=uuid.uuid4(), kind=kind, status=MediaStatus.READY)
    asset_directory = get_asset_directory(asset.key)
    asset_directory.mkdir(parents=True)
    for file_name, source_path in source_paths.items():
        (asset_directory / file_name).symlink_to(source_path.resolve(strict=True))
    db.session.add(asset)
    return asset


def build_item(kind: ContentKind, row: SampleRow) -> ContentItem:
    """Build a published item from the columns that every sample CSV file has."""
    return ContentItem(
        kind=kind,
        status=ContentStatus.PUBLISHED,
        title=row["title"],
        summary=row["summary"],
        space_id=SpaceId(row["space"]) if row["space"] else None,
        premium=row["access"] == "premium",
        is_new=row["is_new"] == "yes",
        published_at=get_current_time() - timedelta(days=int(row["age_days"]), hours=1),
    )


def insert_items(items: list[ContentItem]) -> None:
    # No ORM relationship orders the inserts, so the pending assets are flushed first.
    db.session.flush()
    db.session.add_all(items)
    db.session.flush()
