from datetime import timedelta

from sqlalchemy import text

from goodstead.clock import get_current_time
from goodstead.extensions import db
from goodstead.programmes.videos import get_video_index
from tests.factories import ContentItemFactory


def test_index_is_reused_while_catalogue_is_unchanged(app):
    ContentItemFactory()

    assert get_video_index() is get_video_index()


def test_index_reflects_edit_made_in_sql(app):
    video = ContentItemFactory()
    get_video_index()

    db.session.execute(text("UPDATE content_items SET contraindications = '{knee}'"))
    db.session.commit()

    assert get_video_index().by_id[video.id].contraindications == ["knee"]


def test_index_publishes_scheduled_video_at_its_time(app, time_machine):
    video = ContentItemFactory(published_at=get_current_time() + timedelta(minutes=5))
    was_published = get_video_index().by_id[video.id].is_published

    time_machine.shift(timedelta(minutes=5))

    assert (was_published, get_video_index().by_id[video.id].is_published) == (False, True)
