import uuid
from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest
import time_machine

from goodstead.clock import get_current_time
from goodstead.content.models import ContentStatus
from goodstead.extensions import socketio
from goodstead.media.models import MediaKind, MediaStatus
from goodstead.media.tasks import process_next_asset
from tests.client import create_client, run_concurrently
from tests.factories import ContentItemFactory, MediaAssetFactory, create_member
from tests.media.files import SRT_CAPTIONS, VTT_CAPTIONS, create_video, upload_file

pytestmark = pytest.mark.usefixtures("app")

VIDEO_INPUT = {
    "kind": "video",
    "status": "published",
    "title": "First steps in salsa",
    "disciplineId": "balance",
    "level": "beginner",
    "posture": "standing",
    "contraindications": [],
    "premium": False,
    "contraindicationsConfirmed": True,
    "noFloorWorkConfirmed": True,
}
ARTICLE_INPUT = {"kind": "article", "disciplineId": None, "spaceId": "health", "body": "Drink up."}


def create_item(client, **values):
    media_key = MediaAssetFactory(duration_sec=480).key
    body = VIDEO_INPUT | {"mediaKey": media_key} | values
    return client.put(f"/editor/content/{uuid.uuid4()}", json=body)


def update_item(client, item, **values):
    body = VIDEO_INPUT | {"version": 1, "mediaKey": item.media_key} | values
    return client.put(f"/editor/content/{item.id}", json=body)


def list_catalogue_titles(client, **headers):
    return [item["title"] for item in client.get("/content", headers=headers).json["items"]]


def list_planned_content_ids(client):
    return [row["content"]["id"] for row in client.get("/programme").json["sessions"]]


@pytest.fixture
def queue_upload(editor_client, monkeypatch):
    """Upload a video and return its key, without processing it."""

    def upload_without_worker(data):
        with monkeypatch.context() as patch:
            patch.setattr(process_next_asset, "delay", Mock())
            return upload_file(editor_client, data, "video").json["key"]

    return upload_without_worker


@pytest.mark.parametrize("client_name", ["member_client", "coach_client"])
def test_only_editors_can_use_editing_routes(request, client_name):
    client, item = request.getfixturevalue(client_name), ContentItemFactory()

    responses = [
        client.get("/editor/content"),
        client.get(f"/editor/content/{item.id}"),
        update_item(client, item),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_published_video_reaches_members_with_measured_duration(editor_client, member_client):
    create_item(editor_client)

    (item,) = member_client.get("/content").json["items"]

    assert (item["title"], item["durationSec"]) == ("First steps in salsa", 480)


@pytest.mark.parametrize("status", ["draft", "archived"])
def test_unpublishing_hides_item(editor_client, member_client, status):
    update_item(editor_client, ContentItemFactory(), status=status)

    assert list_catalogue_titles(member_client) == []


def test_draft_needs_only_a_title(editor_client):
    blank_values = {"mediaKey": None, "disciplineId": None, "posture": None}

    response = create_item(
        editor_client, status="draft", noFloorWorkConfirmed=False, **blank_values
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("values", "expected_field_name"),
    [
        ({"contraindicationsConfirmed": False}, "contraindicationsConfirmed"),
        ({"noFloorWorkConfirmed": False}, "noFloorWorkConfirmed"),
        ({"posture": None}, "posture"),
        ({"disciplineId": None}, "disciplineId"),
        ({"mediaKey": None}, "mediaKey"),
        ({"disciplineId": "beginner", "premium": True}, "premium"),
        ({"title": "  "}, "title"),
        ({"contraindications": ["none"]}, "contraindications.0"),
        ({"captions": "No times"}, "captions"),
        (ARTICLE_INPUT | {"body": None}, "body"),
        (ARTICLE_INPUT | {"spaceId": None}, "spaceId"),
        (ARTICLE_INPUT | {"disciplineId": "yoga"}, "disciplineId"),
    ],
)
def test_broken_rule_names_its_field_and_stores_nothing(editor_client, values, expected_field_name):
    response = create_item(editor_client, **values)

    assert list(response.json["fieldErrors"]) == [expected_field_name]
    assert editor_client.get("/editor/content").json["items"] == []


def test_article_is_published_without_media(editor_client, member_client):
    content_id = create_item(editor_client, **ARTICLE_INPUT, mediaKey=None).json["id"]

    assert member_client.get(f"/content/{content_id}").json["body"] == "Drink up."


@pytest.mark.parametrize("status", [MediaStatus.PROCESSING, MediaStatus.FAILED])
def test_publishing_needs_ready_media(editor_client, status):
    response = create_item(editor_client, mediaKey=MediaAssetFactory(status=status).key)

    assert response.json["code"] == "media_not_ready"


@pytest.mark.parametrize("field_name", ["mediaKey", "posterKey"])
def test_member_photo_cannot_be_attached(editor_client, field_name):
    photo_key = MediaAssetFactory(kind=MediaKind.IMAGE).key

    response = create_item(editor_client, **{field_name: photo_key})

    assert list(response.json["fieldErrors"]) == [field_name]


def test_kind_cannot_change(editor_client):
    response = update_item(editor_client, ContentItemFactory(), **ARTICLE_INPUT, mediaKey=None)

    assert list(response.json["fieldErrors"]) == ["kind"]


def test_captions_are_stored_as_webvtt(editor_client):
    assert create_item(editor_client, captions=SRT_CAPTIONS).json["captions"] == VTT_CAPTIONS


def test_save_of_older_version_is_refused(editor_client):
    item = ContentItemFactory()
    update_item(editor_client, item, title="First editor")

    response = update_item(editor_client, item, title="Second editor")

    assert (response.status_code, item.title) == (409, "First editor")


@pytest.mark.parametrize("version", [0, 1])
def test_one_of_two_concurrent_saves_succeeds(editor, version):
    content_id = ContentItemFactory().id if version else uuid.uuid4()
    body = VIDEO_INPUT | {"status": "draft", "version": version}
    clients = [create_client(editor), create_client(editor)]

    responses = run_concurrently(
        *(partial(client.put, f"/editor/content/{content_id}", json=body) for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_old_video_plays_until_replacement_is_ready(editor_client, member_client, queue_upload):
    item = ContentItemFactory()
    old_key, new_key = item.media_key, uuid.UUID(queue_upload(create_video()))

    update_item(editor_client, item, mediaKey=new_key)
    assert old_key.hex in member_client.get(f"/content/{item.id}").json["mediaKey"]
    process_next_asset.delay()

    detail = member_client.get(f"/content/{item.id}").json
    assert new_key.hex in detail["mediaKey"]
    assert (detail["durationSec"], detail["posterUrl"]) == (2, f"/posters/{new_key}")


def test_failed_replacement_keeps_old_video_and_gives_reason(editor_client, queue_upload):
    item = ContentItemFactory()
    old_key = str(item.media_key)
    update_item(editor_client, item, mediaKey=queue_upload(b"not a video"))

    process_next_asset.delay()

    detail = editor_client.get(f"/editor/content/{item.id}").json
    assert detail["media"]["key"] == old_key
    assert detail["pendingMedia"]["errorCode"] == "media_unreadable"


def test_finished_processing_does_not_conflict_with_open_form(editor_client, queue_upload):
    item = ContentItemFactory()
    update_item(editor_client, item, mediaKey=queue_upload(create_video()))

    process_next_asset.delay()

    assert editor_client.get(f"/editor/content/{item.id}").json["version"] == 2


def test_uploaded_poster_survives_replacement_of_video(editor_client):
    poster_key = MediaAssetFactory(kind=MediaKind.POSTER).key
    item = ContentItemFactory(poster_key=poster_key)

    update_item(editor_client, item, posterKey=poster_key, mediaKey=MediaAssetFactory().key)

    assert item.poster_key == poster_key


def test_removing_poster_restores_video_frame(editor_client):
    item = ContentItemFactory(poster_key=MediaAssetFactory(kind=MediaKind.POSTER).key)

    update_item(editor_client, item, posterKey=None)

    assert item.poster_key == item.media_key


def test_scheduled_item_appears_despite_etag(editor_client, member_client):
    published_at = get_current_time() + timedelta(minutes=5)
    create_item(editor_client, publishedAt=published_at.isoformat())
    earlier_response = member_client.get("/content")

    with time_machine.travel(published_at):
        titles = list_catalogue_titles(
            member_client, If_None_Match=earlier_response.headers["ETag"]
        )

    assert (earlier_response.json["items"], titles) == ([], ["First steps in salsa"])


def test_new_contraindication_removes_video_from_affected_programmes(editor_client):
    item = ContentItemFactory()
    affected_client = create_client(create_member(conditions=["knee"]))
    other_client = create_client(create_member(conditions=["hip"]))
    assert str(item.id) in list_planned_content_ids(affected_client)

    update_item(editor_client, item, contraindications=["knee"])

    assert str(item.id) not in list_planned_content_ids(affected_client)
    assert str(item.id) in list_planned_content_ids(other_client)


@pytest.mark.parametrize(
    ("old_status", "new_status", "expected_is_notified"),
    [("draft", "draft", False), ("draft", "published", True), ("published", "archived", True)],
)
def test_members_are_notified_only_of_published_changes(
    editor_client, monkeypatch, old_status, new_status, expected_is_notified
):
    emit = Mock()
    monkeypatch.setattr(socketio, "emit", emit)

    item = ContentItemFactory(status=ContentStatus(old_status))
    update_item(editor_client, item, status=new_status)

    topics = [call.args[1] for call in emit.call_args_list]
    assert ("catalogue" in topics) is expected_is_notified
