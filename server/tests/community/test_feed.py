from functools import partial

import pytest
from sqlalchemy import event

from goodstead.clock import get_current_time
from goodstead.extensions import db
from tests.client import run_concurrently
from tests.community.factories import (
    CommentFactory,
    PostFactory,
    create_member_clients,
    create_photo_post,
    list_comment_texts,
    list_feed_texts,
)
from tests.factories import create_member


def count_statements(function):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    function()
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_feed_lists_newest_post_first(member_client):
    PostFactory(text="older")
    PostFactory(text="newer")

    assert list_feed_texts(member_client) == ["newer", "older"]


def test_paging_while_posts_arrive_neither_repeats_nor_skips(member_client):
    posts = PostFactory.create_batch(7, created_at=get_current_time())

    page = member_client.get("/posts?limit=2").json
    listed_ids = [post["id"] for post in page["items"]]
    while page["nextCursor"]:
        PostFactory()
        page = member_client.get(f"/posts?limit=2&cursor={page['nextCursor']}").json
        listed_ids += [post["id"] for post in page["items"]]

    assert sorted(listed_ids) == sorted(str(post.id) for post in posts)


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [("David Okafor", "David O."), ("Mary Anne  de witt", "Mary W."), ("Jo", "Jo")],
)
def test_author_is_shown_as_first_name_and_initial(member_client, display_name, expected_name):
    PostFactory(author_id=create_member(display_name=display_name).id)

    assert member_client.get("/posts").json["items"][0]["author"]["name"] == expected_name


def test_post_has_comment_count_and_latest_comment(member_client, coach):
    post = PostFactory()
    CommentFactory(post_id=post.id)
    CommentFactory(post_id=post.id, author_id=coach.id, text="Well done")

    (listed_post,) = member_client.get("/posts").json["items"]

    assert listed_post["commentCount"] == 2
    assert listed_post["latestComment"]["text"] == "Well done"
    assert listed_post["latestComment"]["author"]["isCoach"]


def test_feed_takes_one_statement_after_authentication(member_client):
    for _ in range(5):
        CommentFactory(post_id=create_photo_post(create_member()).id)

    assert count_statements(lambda: member_client.get("/posts")) == 2


def test_comments_are_those_of_the_post_newest_first(member_client):
    post = PostFactory()
    CommentFactory(post_id=post.id, text="older")
    CommentFactory(post_id=post.id, text="newer")
    CommentFactory(text="on another post")

    assert list_comment_texts(member_client, post.id) == ["newer", "older"]


def test_editor_cannot_read_feed(editor_client):
    assert editor_client.get("/posts").status_code == 403


def test_repeated_like_counts_once(member_client):
    post = PostFactory()

    member_client.put(f"/posts/{post.id}/like")
    liked_post = member_client.put(f"/posts/{post.id}/like").json

    assert (liked_post["likeCount"], liked_post["isLiked"]) == (1, True)


def test_unlike_removes_only_own_like(member_client, coach_client):
    post = PostFactory()
    coach_client.put(f"/posts/{post.id}/like")
    member_client.put(f"/posts/{post.id}/like")

    unliked_post = member_client.delete(f"/posts/{post.id}/like").json

    assert (unliked_post["likeCount"], unliked_post["isLiked"]) == (1, False)


def test_concurrent_likes_keep_like_count_exact(member_client):
    post_path = f"/posts/{PostFactory().id}"
    requests = [partial(client.put, f"{post_path}/like") for client in create_member_clients(5)]

    run_concurrently(*requests, *requests)

    assert member_client.get(post_path).json["likeCount"] == 5
