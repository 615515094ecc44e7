"""Deleting media assets and their files."""

import uuid
from datetime import timedelta
from functools import partial

from sqlalchemy import ColumnElement, delete, exists, or_, select, update

from goodstead.clock import get_current_time
from goodstead.context import get_config
from goodstead.extensions import db
from goodstead.media.models import MediaAsset, MediaKind
from goodstead.media.storage import remove_asset_directory
from goodstead.transactions import run_after_commit

# Covers an editor who has not saved the form yet, and a member who is playing a replaced video.
RETENTION_PERIOD = timedelta(days=1)
ASSET_DIRECTORY_PATTERN = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))


def delete_assets(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching rows, and their files once the transaction commits."""
    for key in db.session.scalars(delete(MediaAsset).where(*conditions).returning(MediaAsset.key)):
        run_after_commit(partial(remove_asset_directory, key))


def delete_user_photos(user_id: uuid.UUID) -> None:
    delete_assets(MediaAsset.uploader_id == user_id, MediaAsset.kind == MediaKind.IMAGE)


def build_is_referenced_condition() -> ColumnElement[bool]:
    """Match an asset that a foreign key of any table references."""
    return or_(
        *(
            exists().where(foreign_key.parent == MediaAsset.key)
            for table in MediaAsset.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.column.table is MediaAsset.__table__
        )
    )


def delete_unreferenced_assets() -> None:
    now = get_current_time()
    is_referenced = build_is_referenced_condition()
    is_marked = MediaAsset.unreferenced_since.is_not(None)
    statement = update(MediaAsset).execution_options(synchronize_session=False)
    db.session.execute(statement.where(is_marked, is_referenced).values(unreferenced_since=None))
    db.session.execute(statement.where(~is_marked, ~is_referenced).values(unreferenced_since=now))
    delete_assets(MediaAsset.unreferenced_since <= now - RETENTION_PERIOD, ~is_referenced)


def remove_orphaned_directories() -> None:
    """Remove directories that have no row, which a process leaves if it stops before its commit."""
    cutoff_timestamp = (get_current_time() - RETENTION_PERIOD).timestamp()
    stored_keys = set(db.session.scalars(select(MediaAsset.key)))
    # An empty table suggests a wrong DATABASE_URL or an unfinished restore, not orphans.
    if not stored_keys:
        return
    for directory in get_config().media_directory.glob(ASSET_DIRECTORY_PATTERN):
        key = uuid.UUID(directory.name)
        if key not in stored_keys and directory.stat().st_mtime < cutoff_timestamp:
            remove_asset_directory(key)
