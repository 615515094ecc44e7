import uuid
from datetime import timedelta

import pytest
import time_machine

from goodstead.clock import get_current_time
from goodstead.media.models import MediaKind
from goodstead.media.storage import get_asset_directory
from goodstead.media.urls import SIGNATURE_LIFETIME, sign_media_url


@pytest.fixture
def segment_url(app):
    key = uuid.uuid4()
    get_asset_directory(key).mkdir()
    (get_asset_directory(key) / "segment0.m4s").write_bytes(b"0123456789")
    return sign_media_url(key, MediaKind.VIDEO).replace("index.m3u8", "segment0.m4s")


def test_segment_inherits_playlist_signature(anonymous_client, segment_url):
    assert anonymous_client.get(segment_url).data == b"0123456789"


def test_range_request_returns_partial_content(anonymous_client, segment_url):
    response = anonymous_client.get(segment_url, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.data) == (206, b"234")


def test_expired_signature_returns_410(anonymous_client, segment_url):
    with time_machine.travel(get_current_time() + SIGNATURE_LIFETIME + timedelta(seconds=5)):
        assert anonymous_client.get(segment_url).status_code == 410


def test_altered_signature_returns_404(anonymous_client, segment_url):
    assert anonymous_client.get(segment_url.replace("/media/", "/media/0")).status_code == 404
