from sqlalchemy import func, select

from goodstead.community import feed
from goodstead.extensions import db
from tests.community.factories import build_item_body, list_feed_texts


def test_write_is_not_acknowledged_if_its_commit_fails(member_client, monkeypatch):
    get_post = feed.get_post

    def get_post_and_lose_connection(*args):
        post = get_post(*args)
        backend_pid = db.session.scalar(select(func.pg_backend_pid()))
        with db.engine.connect() as connection:
            connection.execute(select(func.pg_terminate_backend(backend_pid, 10_000)))
        return post

    monkeypatch.setattr(feed, "get_post", get_post_and_lose_connection)

    assert member_client.post("/posts", json=build_item_body()).status_code == 503
    assert list_feed_texts(member_client) == []
