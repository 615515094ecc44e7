from celery import shared_task

from goodstead.jobs import enqueue_after_commit
from goodstead.media import cleanup, processing


@shared_task(name="media.process_next_asset")
def process_next_asset() -> None:
    """Run after each upload, and periodically to resume stalled work."""
    if claim := processing.claim_next_asset():
        processing.process_asset(claim)
        enqueue_after_commit(process_next_asset)


@shared_task(name="media.delete_unused_media")
def delete_unused_media() -> None:
    cleanup.remove_orphaned_directories()
    cleanup.delete_unreferenced_assets()
