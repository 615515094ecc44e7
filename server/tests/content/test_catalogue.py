import gzip
import json
from datetime import timedelta

import time_machine

from goodstead.clock import get_current_time
from goodstead.content.models import ContentStatus
from goodstead.extensions import db
from tests.factories import ContentItemFactory


def get_with_etag(client, etag):
    return client.get("/content", headers={"If-None-Match": etag})


def test_catalogue_lists_only_visible_items(member_client):
    visible_item = ContentItemFactory()
    ContentItemFactory(status=ContentStatus.DRAFT)
    ContentItemFactory(status=ContentStatus.ARCHIVED)
    ContentItemFactory(published_at=get_current_time() + timedelta(days=1))

    items = member_client.get("/content").json["items"]

    assert [item["id"] for item in items] == [str(visible_item.id)]


def test_catalogue_is_compressed_for_client_that_accepts_gzip(member_client):
    ContentItemFactory(title="Steady steps")

    response = member_client.get("/content", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data))["items"][0]["title"] == "Steady steps"


def test_unchanged_catalogue_returns_304(member_client):
    ContentItemFactory()
    etag = member_client.get("/content").headers["ETag"]

    assert get_with_etag(member_client, etag).status_code == 304


def test_edit_changes_catalogue_etag(member_client):
    item = ContentItemFactory()
    etag = member_client.get("/content").headers["ETag"]
    item.title = "Renamed"
    db.session.commit()

    assert get_with_etag(member_client, etag).json["items"][0]["title"] == "Renamed"


def test_scheduled_item_appears_at_its_time_despite_etag(member_client):
    item = ContentItemFactory(published_at=get_current_time() + timedelta(minutes=5))
    etag = member_client.get("/content").headers["ETag"]

    with time_machine.travel(item.published_at):
        assert len(get_with_etag(member_client, etag).json["items"]) == 1


def test_draft_edit_keeps_catalogue_etag(member_client):
    item = ContentItemFactory(status=ContentStatus.DRAFT)
    etag = member_client.get("/content").headers["ETag"]
    item.title = "Renamed"
    db.session.commit()

    assert get_with_etag(member_client, etag).status_code == 304


def test_archived_item_leaves_catalogue_despite_etag(member_client):
    item = ContentItemFactory()
    etag = member_client.get("/content").headers["ETag"]
    item.status = ContentStatus.ARCHIVED
    db.session.commit()

    assert get_with_etag(member_client, etag).json["items"] == []


def test_future_dated_draft_does_not_restore_earlier_etag(member_client):
    item = ContentItemFactory(published_at=get_current_time() + timedelta(minutes=5))
    etag = member_client.get("/content").headers["ETag"]

    with time_machine.travel(item.published_at):
        ContentItemFactory(
            status=ContentStatus.DRAFT, published_at=get_current_time() + timedelta(days=1)
        )

        assert len(get_with_etag(member_client, etag).json["items"]) == 1
