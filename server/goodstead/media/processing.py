"""The transcoding queue, which is the media_assets rows whose status is `processing`.

A worker claims an asset with a lease, and extends the lease while ffmpeg runs. If the worker
stops, the lease expires and the asset can be claimed again. Celery messages only wake workers,
so a lost message loses no work.
"""

import logging
import shutil
import uuid
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from pathlib import Path

from sqlalchemy import or_, select

from goodstead.clock import get_current_time
from goodstead.content.attachments import apply_processing_result
from goodstead.errors import ApiError
from goodstead.extensions import db
from goodstead.media.errors import MediaError
from goodstead.media.models import MediaAsset, MediaKind, MediaStatus
from goodstead.media.storage import (
    SOURCE_FILE_NAME,
    get_asset_directory,
    remove_asset_directory,
    translate_storage_errors,
)
from goodstead.media.transcoding import transcode_file
from goodstead.transactions import commit_transaction, run_after_commit

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(minutes=2)
MAX_ATTEMPT_COUNT = 3


class LeaseLostError(Exception):
    """Another worker has claimed the asset, or it was deleted."""


@dataclass(frozen=True)
class Claim:
    key: uuid.UUID
    kind: MediaKind
    attempt_number: int


def claim_next_asset() -> Claim | None:
    now = get_current_time()
    asset = db.session.scalar(
        select(MediaAsset)
        .where(
            MediaAsset.status == MediaStatus.PROCESSING,
            or_(MediaAsset.lease_expires_at.is_(None), MediaAsset.lease_expires_at <= now),
        )
        .order_by(MediaAsset.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if asset is None:
        return None
    asset.attempt_count += 1
    asset.lease_expires_at = now + LEASE_DURATION
    claim = Claim(asset.key, asset.kind, asset.attempt_count)
    commit_transaction()
    return claim


def lock_claimed_asset(claim: Claim) -> MediaAsset:
    asset = db.session.get(MediaAsset, claim.key, with_for_update=True, populate_existing=True)
    if asset is None or asset.attempt_count != claim.attempt_number:
        raise LeaseLostError(f"attempt {claim.attempt_number} no longer holds asset {claim.key}")
    return asset


def extend_lease(claim: Claim) -> None:
    lock_claimed_asset(claim).lease_expires_at = get_current_time() + LEASE_DURATION
    commit_transaction()


def create_attempt_directory(claim: Claim) -> Path:
    """Give each attempt its own directory, since a killed worker's ffmpeg may still be writing."""
    asset_directory = get_asset_directory(claim.key)
    for earlier_directory in asset_directory.glob("attempt-*"):
        shutil.rmtree(earlier_directory, ignore_errors=True)
    attempt_directory = asset_directory / f"attempt-{claim.attempt_number}"
    attempt_directory.mkdir()
    return attempt_directory


def transcode_asset(claim: Claim) -> MediaAsset:
    if claim.attempt_number > MAX_ATTEMPT_COUNT:
        raise MediaError("processing_failed", f"{MAX_ATTEMPT_COUNT} attempts did not finish")
    source_path = get_asset_directory(claim.key) / SOURCE_FILE_NAME
    attempt_directory = create_attempt_directory(claim)
    heartbeat = partial(extend_lease, claim)
    duration_sec = transcode_file(claim.kind, source_path, attempt_directory, heartbeat)

    asset = lock_claimed_asset(claim)
    for output_path in list(attempt_directory.iterdir()):
        output_path.replace(source_path.parent / output_path.name)
    attempt_directory.rmdir()
    asset.status = MediaStatus.READY
    asset.duration_sec = duration_sec
    run_after_commit(source_path.unlink)
    return asset


def process_asset(claim: Claim) -> None:
    """Make the asset ready or failed. After any other exception, the lease's expiry retries it."""
    try:
        with translate_storage_errors():
            asset = transcode_asset(claim)
    except ApiError as error:
        logger.warning("media asset %s failed: %s", claim.key, error.message)
        asset = lock_claimed_asset(claim)
        asset.status = MediaStatus.FAILED
        asset.error_code = error.code
        run_after_commit(partial(remove_asset_directory, claim.key))
    apply_processing_result(asset)
