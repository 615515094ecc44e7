import pytest

from goodstead.content.models import ContentKind, ContentStatus, DisciplineId, Level
from tests.factories import ContentItemFactory, create_member
from tests.programmes.helpers import update_record


@pytest.fixture
def member(app):
    """A beginner without a subscription, with a knee condition and 20 minutes."""
    return create_member(conditions=["knee"])


@pytest.fixture
def fetch_page(coach_client, member):
    def fetch_page(**query):
        return coach_client.get(f"/members/{member.id}/safe-videos", query_string=query).json

    return fetch_page


def get_titles(page):
    return [item["title"] for item in page["items"]]


def test_unsafe_and_locked_items_are_omitted(fetch_page):
    ContentItemFactory(title="Safe")
    ContentItemFactory(contraindications=["knee"])
    ContentItemFactory(level=Level.INTERMEDIATE)
    ContentItemFactory(premium=True)
    ContentItemFactory(kind=ContentKind.AUDIO)
    ContentItemFactory(status=ContentStatus.DRAFT, duration_sec=None)

    assert get_titles(fetch_page()) == ["Safe"]


def test_videos_within_session_length_come_first_by_title(fetch_page):
    ContentItemFactory(title="Arms", duration_sec=1201)
    ContentItemFactory(title="Core", duration_sec=1200)
    ContentItemFactory(title="back", duration_sec=600)

    assert get_titles(fetch_page()) == ["back", "Core", "Arms"]


def test_next_page_continues_after_cursor(fetch_page):
    for title in "ABC":
        ContentItemFactory(title=title)

    page = fetch_page(limit=2, cursor=fetch_page(limit=2)["nextCursor"])

    assert (get_titles(page), page["nextCursor"]) == (["C"], None)


def test_next_page_continues_after_archived_cursor(fetch_page):
    first_video = ContentItemFactory(title="A")
    ContentItemFactory(title="B")
    cursor = fetch_page(limit=1)["nextCursor"]
    update_record(first_video, status=ContentStatus.ARCHIVED)

    assert get_titles(fetch_page(cursor=cursor)) == ["B"]


@pytest.mark.parametrize("search", ["CAFE", "dancer's", "steps café", "latin"])
def test_search_matches_words_of_title_and_discipline(fetch_page, search):
    title = "A dancer\u2019s café steps"
    ContentItemFactory(title=title, discipline_id=DisciplineId.LATIN_DANCE)
    ContentItemFactory(title="Steady steps", discipline_id=DisciplineId.BALANCE)

    assert get_titles(fetch_page(search=search)) == [title]
