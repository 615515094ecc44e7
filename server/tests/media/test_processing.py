from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from kombu.exceptions import OperationalError

from goodstead.clock import get_current_time
from goodstead.extensions import db
from goodstead.media import processing
from goodstead.media.errors import StorageFullError
from goodstead.media.ffmpeg import ProcessInterruptedError, run_command
from goodstead.media.models import MediaAsset, MediaStatus
from goodstead.media.storage import get_asset_directory
from goodstead.media.tasks import process_next_asset
from goodstead.media.urls import sign_media_url
from tests.media.files import create_video, upload_file

AFTER_LEASE = processing.LEASE_DURATION + timedelta(seconds=1)


@pytest.fixture
def queued_asset(editor_client, monkeypatch):
    """A video that was uploaded while Redis was down."""
    with monkeypatch.context() as patch:
        patch.setattr(process_next_asset, "delay", Mock(side_effect=OperationalError))
        key = upload_file(editor_client, create_video(), "video").json["key"]
    return db.session.get(MediaAsset, key)


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time()) as traveller:
        yield traveller


def run_periodic_task():
    process_next_asset.delay()
    db.session.expire_all()


def test_periodic_task_processes_upload_whose_message_was_lost(queued_asset):
    assert queued_asset.status is MediaStatus.PROCESSING

    run_periodic_task()

    assert queued_asset.status is MediaStatus.READY


def test_periodic_task_is_scheduled_on_media_queue(app):
    celery = app.extensions["celery"]

    assert process_next_asset.name in celery.conf.beat_schedule
    assert celery.amqp.router.route({}, process_next_asset.name)["queue"].name == "media"


def test_source_is_not_served(queued_asset, anonymous_client):
    url = sign_media_url(queued_asset.key, queued_asset.kind).replace("index.m3u8", "source")

    assert anonymous_client.get(url).status_code == 404


def test_source_is_deleted_after_processing(queued_asset):
    run_periodic_task()

    assert not (get_asset_directory(queued_asset.key) / "source").exists()


def test_leased_asset_is_not_claimed_again(queued_asset):
    processing.claim_next_asset()

    assert processing.claim_next_asset() is None


def test_heartbeat_extends_lease(queued_asset, clock):
    claim = processing.claim_next_asset()
    clock.shift(AFTER_LEASE)

    processing.extend_lease(claim)

    assert processing.claim_next_asset() is None


def test_asset_of_stopped_worker_is_processed_after_lease(queued_asset, clock):
    processing.create_attempt_directory(processing.claim_next_asset())
    clock.shift(AFTER_LEASE)

    run_periodic_task()

    assert queued_asset.status is MediaStatus.READY


def test_asset_fails_after_three_unfinished_attempts(queued_asset, clock):
    for _ in range(3):
        processing.claim_next_asset()
        clock.shift(AFTER_LEASE)

    run_periodic_task()

    assert (queued_asset.status, queued_asset.error_code) == ("failed", "processing_failed")


def test_worker_stops_when_another_has_claimed_its_asset(queued_asset, clock):
    stale_claim = processing.claim_next_asset()
    clock.shift(AFTER_LEASE)
    processing.claim_next_asset()

    with pytest.raises(processing.LeaseLostError):
        processing.process_asset(stale_claim)


def test_full_disk_fails_asset_and_frees_its_space(queued_asset, monkeypatch):
    monkeypatch.setattr(processing, "transcode_file", Mock(side_effect=StorageFullError))

    run_periodic_task()

    assert queued_asset.error_code == "storage_full"
    assert not get_asset_directory(queued_asset.key).exists()


def test_signal_is_not_reported_as_corrupt_file():
    with pytest.raises(ProcessInterruptedError):
        run_command(["sh", "-c", "kill -TERM $$"], timeout_sec=10)
