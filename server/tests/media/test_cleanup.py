import uuid
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from goodstead.clock import get_current_time
from goodstead.community.models import Post
from goodstead.extensions import db
from goodstead.media.cleanup import RETENTION_PERIOD, delete_user_photos
from goodstead.media.models import MediaAsset, MediaKind
from goodstead.media.storage import get_asset_directory
from goodstead.media.tasks import delete_unused_media
from goodstead.transactions import commit_transaction
from tests.factories import ContentItemFactory, MediaAssetFactory

pytestmark = pytest.mark.usefixtures("app")


def create_stored_asset(**fields):
    key = MediaAssetFactory(**fields).key
    get_asset_directory(key).mkdir()
    return key


def get_presence(key):
    """Return whether the asset's row and its directory exist."""
    row_key = db.session.scalar(select(MediaAsset.key).where(MediaAsset.key == key))
    return row_key is not None, get_asset_directory(key).exists()


def clean_up_twice(interval=RETENTION_PERIOD + timedelta(minutes=1)):
    delete_unused_media.delay()
    with time_machine.travel(get_current_time() + interval):
        delete_unused_media.delay()


def test_unreferenced_asset_is_deleted_after_retention_period():
    key = create_stored_asset()

    clean_up_twice()

    assert get_presence(key) == (False, False)


def test_old_asset_is_kept_for_retention_period_after_losing_its_reference():
    key = create_stored_asset(created_at=get_current_time() - timedelta(days=100))

    clean_up_twice(RETENTION_PERIOD - timedelta(minutes=1))

    assert get_presence(key) == (True, True)


@pytest.mark.parametrize("column_name", ["media_key", "pending_media_key", "poster_key"])
def test_asset_of_content_item_is_kept(column_name):
    key = create_stored_asset(unreferenced_since=get_current_time() - timedelta(days=100))
    ContentItemFactory(**{column_name: key})

    clean_up_twice()

    assert get_presence(key) == (True, True)


def test_photo_of_post_is_kept(member):
    key = create_stored_asset(kind=MediaKind.IMAGE)
    db.session.add(Post(id=uuid.uuid4(), author_id=member.id, text="Hello", image_key=key))
    db.session.commit()

    clean_up_twice()

    assert get_presence(key) == (True, True)


def test_deleting_symlinked_asset_keeps_link_target(tmp_path):
    target_path = tmp_path / "clip.m4s"
    target_path.touch()
    (get_asset_directory(create_stored_asset()) / "segment0.m4s").symlink_to(target_path)

    clean_up_twice()

    assert target_path.exists()


def test_directory_without_row_is_removed():
    ContentItemFactory()
    directory = get_asset_directory(uuid.uuid4())
    directory.mkdir()

    clean_up_twice()

    assert not directory.exists()


def test_empty_database_removes_no_directory():
    directory = get_asset_directory(uuid.uuid4())
    directory.mkdir()

    clean_up_twice()

    assert directory.exists()


def test_delete_user_photos_removes_files_only_after_commit(member):
    key = create_stored_asset(kind=MediaKind.IMAGE, uploader_id=member.id)

    delete_user_photos(member.id)
    assert get_presence(key) == (False, True)
    commit_transaction()

    assert get_presence(key) == (False, False)
