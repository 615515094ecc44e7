from datetime import timedelta

import pytest
from sqlalchemy import select

from goodstead.clock import get_current_time
from goodstead.content.models import ContentKind, ContentStatus, Discipline, Space
from goodstead.extensions import db
from goodstead.media.models import MediaStatus
from tests.client import list_values
from tests.factories import ContentItemFactory, MediaAssetFactory

pytestmark = pytest.mark.usefixtures("app")

PATH = "/editor/content"


def list_titles(client, **query):
    return list_values(client, PATH, "title", **query)


def create_article(**fields):
    return ContentItemFactory(kind=ContentKind.ARTICLE, discipline_id=None, **fields)


def create_item_with_upload(media_status, **fields):
    asset = MediaAssetFactory(status=media_status)
    return ContentItemFactory(pending_media_key=asset.key, **fields)


def test_list_starts_with_the_most_recently_changed_item(editor_client):
    for title, age_days in [("Older", 2), ("Newest", 1), ("Oldest", 3)]:
        ContentItemFactory(title=title, updated_at=get_current_time() - timedelta(days=age_days))

    assert list_titles(editor_client) == ["Newest", "Older", "Oldest"]


def test_pages_list_items_of_the_same_time_once_each(editor_client):
    items = ContentItemFactory.create_batch(3, updated_at=get_current_time())

    assert sorted(list_titles(editor_client)) == sorted(item.title for item in items)


def test_page_holds_20_items_by_default(editor_client):
    ContentItemFactory.create_batch(21)

    assert len(editor_client.get(PATH).json["items"]) == 20


def test_row_reports_pending_media_and_missing_captions(editor_client):
    create_item_with_upload(MediaStatus.FAILED)

    (row,) = editor_client.get(PATH).json["items"]

    assert (row["pendingMediaStatus"], row["hasCaptions"]) == ("failed", False)


@pytest.mark.parametrize("search", ["CAFE", "cafè", "retch", "stretches ann's", "anns"])
def test_search_ignores_case_accents_apostrophes_and_word_order(editor_client, search):
    item = ContentItemFactory(title="Ann\u2019s café stretches")
    ContentItemFactory(title="Salsa")

    assert list_titles(editor_client, search=search) == [item.title]


def test_search_needs_every_word(editor_client):
    ContentItemFactory(title="Seated salsa")
    ContentItemFactory(title="Standing salsa")

    assert list_titles(editor_client, search="salsa seated") == ["Seated salsa"]


def test_search_matches_a_video_by_its_minutes_rounded_up(editor_client):
    ContentItemFactory(title="Short", duration_sec=19 * 60)
    ContentItemFactory(title="Long", duration_sec=19 * 60 + 1)

    assert list_titles(editor_client, search="20 min") == ["Long"]


def test_search_matches_an_article_by_its_kind(editor_client):
    create_article(title="Sleep")
    ContentItemFactory(title="Salsa")

    assert list_titles(editor_client, search="article") == ["Sleep"]


@pytest.mark.parametrize(("model", "column"), [(Discipline, "discipline_id"), (Space, "space_id")])
def test_search_matches_the_name_of_each_discipline_and_space(editor_client, model, column):
    for topic_id, name in db.session.execute(select(model.id, model.name)).all():
        item = ContentItemFactory(**{"discipline_id": None, column: topic_id})

        assert item.title in list_titles(editor_client, search=name)


@pytest.mark.parametrize(
    ("status", "expected_titles"),
    [
        ("draft", {"Draft", "Processing draft"}),
        ("processing", {"Processing draft"}),
        ("failed", {"Failed replacement"}),
        ("scheduled", {"Scheduled"}),
        ("published", {"Published", "Failed replacement"}),
        ("archived", {"Archived"}),
    ],
)
def test_status_filter(editor_client, status, expected_titles):
    tomorrow = get_current_time() + timedelta(days=1)
    ContentItemFactory(title="Draft", status=ContentStatus.DRAFT, published_at=tomorrow)
    ContentItemFactory(title="Scheduled", published_at=tomorrow)
    ContentItemFactory(title="Published")
    ContentItemFactory(title="Archived", status=ContentStatus.ARCHIVED)
    create_item_with_upload(MediaStatus.FAILED, title="Failed replacement")
    create_item_with_upload(
        MediaStatus.PROCESSING, title="Processing draft", status=ContentStatus.DRAFT
    )

    assert set(list_titles(editor_client, status=status)) == expected_titles


def test_kind_filter_combines_with_status_and_search(editor_client):
    create_article(title="Sleep draft", status=ContentStatus.DRAFT)
    create_article(title="Sleep published")
    create_article(title="Water draft", status=ContentStatus.DRAFT)
    ContentItemFactory(title="Sleep video", status=ContentStatus.DRAFT)

    titles = list_titles(editor_client, kind="article", status="draft", search="sleep")

    assert titles == ["Sleep draft"]


def test_total_count_ignores_the_search(editor_client):
    ContentItemFactory.create_batch(2)

    assert editor_client.get(f"{PATH}?search=kayak").json["totalCount"] == 2


@pytest.mark.parametrize(
    ("media_status", "expected_value"),
    [(MediaStatus.PROCESSING, True), (MediaStatus.FAILED, False)],
)
def test_page_reports_processing_media_of_unlisted_items(
    editor_client, media_status, expected_value
):
    create_item_with_upload(media_status)

    assert editor_client.get(f"{PATH}?kind=tool").json["hasProcessingMedia"] is expected_value
