from functools import partial

import pytest
from sqlalchemy import delete

from goodstead.accounts.models import User
from goodstead.extensions import db, socketio
from tests.client import run_concurrently
from tests.community.factories import (
    CommentFactory,
    PostFactory,
    build_item_body,
    create_member_clients,
    list_comment_texts,
    list_feed_texts,
    report_by_members,
    send_report,
)
from tests.factories import create_member


@pytest.fixture
def post(app):
    return PostFactory(text="Buy my drops")


@pytest.fixture
def emitted_events(monkeypatch):
    events = []
    monkeypatch.setattr(socketio, "emit", lambda *args, **_: events.append(args))
    return events


def list_queue(coach_client):
    return coach_client.get("/moderation/queue").json["items"]


def test_first_report_hides_post_from_reporter_only(post):
    reporter_client, reader_client = create_member_clients(2)

    send_report(reporter_client, post)

    assert list_feed_texts(reporter_client) == []
    assert list_feed_texts(reader_client) == ["Buy my drops"]


def test_first_report_queues_post(post, coach_client):
    report_by_members(post, 1)

    assert [(item["text"], item["status"]) for item in list_queue(coach_client)] == [
        ("Buy my drops", "reported")
    ]


def test_author_is_not_told_of_first_report(member, member_client):
    post = PostFactory(author_id=member.id)

    report_by_members(post, 1)

    assert member_client.get(f"/posts/{post.id}").json["status"] == "visible"


def test_three_reports_from_one_member_hide_nothing(post):
    reporter_client, reader_client = create_member_clients(2)

    statuses = [send_report(reporter_client, post).status_code for _ in range(3)]

    assert statuses == [204] * 3
    assert list_feed_texts(reader_client) == ["Buy my drops"]


def test_three_concurrent_reports_hide_post_once(post, member_client, emitted_events):
    path = f"/posts/{post.id}/report"
    clients = create_member_clients(3)

    run_concurrently(*(partial(client.post, path, json={"reason": "other"}) for client in clients))

    assert list_feed_texts(member_client) == []
    assert emitted_events.count(("changed", "feed")) == 1


def test_socket_events_carry_only_a_topic(member_client, emitted_events):
    post_id = member_client.post("/posts", json=build_item_body()).json["id"]
    member_client.post(f"/posts/{post_id}/comments", json=build_item_body())

    for client in create_member_clients(3):
        client.post(f"/posts/{post_id}/report", json={"reason": "other"})

    assert set(emitted_events) == {
        ("changed", topic) for topic in ("feed", "moderation", "postingStatus")
    }


def test_member_cannot_report_own_post(member, member_client):
    assert send_report(member_client, PostFactory(author_id=member.id)).status_code == 422


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/posts/{post.id}", None),
        ("GET", "/posts/{post.id}/comments", None),
        ("POST", "/posts/{post.id}/comments", build_item_body()),
        ("PUT", "/posts/{post.id}/like", None),
        ("DELETE", "/posts/{post.id}/like", None),
        ("POST", "/posts/{post.id}/report", {"reason": "other"}),
        ("POST", "/comments/{comment.id}/report", {"reason": "other"}),
    ],
)
def test_hidden_post_returns_404_to_other_members(post, member_client, method, path, body):
    comment = CommentFactory(post_id=post.id)
    report_by_members(post, 3)

    response = member_client.open(path.format(post=post, comment=comment), method=method, json=body)

    assert response.status_code == 404


def test_author_is_told_that_post_is_hidden(member, member_client):
    post = PostFactory(author_id=member.id)

    report_by_members(post, 3)

    assert member_client.get(f"/posts/{post.id}").json["status"] == "hidden"
    assert member_client.get("/posting-status").json["postIdsUnderReview"] == [str(post.id)]


def test_hidden_comment_leaves_list_count_and_preview(post, member_client):
    CommentFactory(post_id=post.id, text="kind")

    report_by_members(CommentFactory(post_id=post.id, text="unkind"), 3)

    listed_post = member_client.get(f"/posts/{post.id}").json
    assert (listed_post["commentCount"], listed_post["latestComment"]["text"]) == (1, "kind")
    assert list_comment_texts(member_client, post.id) == ["kind"]


def test_queued_comment_includes_its_posts_text(post, coach_client):
    report_by_members(CommentFactory(post_id=post.id), 1)

    (item,) = list_queue(coach_client)

    assert (item["kind"], item["postText"]) == ("comment", "Buy my drops")


def test_queue_lists_hidden_items_first(coach_client):
    report_by_members(PostFactory(text="reported"), 1)
    report_by_members(PostFactory(text="hidden"), 3)

    assert [item["text"] for item in list_queue(coach_client)] == ["hidden", "reported"]


def test_queue_counts_reasons(post, coach_client):
    reasons = ["advertising", "unsafe-advice", "unsafe-advice"]
    for client, reason in zip(create_member_clients(3), reasons, strict=True):
        send_report(client, post, reason)

    assert list_queue(coach_client)[0]["reasons"] == [
        {"reason": "unsafe-advice", "count": 2},
        {"reason": "advertising", "count": 1},
    ]


def test_hidden_post_stays_queued_after_reporters_are_purged(post, coach_client):
    report_by_members(post, 3)

    db.session.execute(delete(User).where(User.role == "member", User.id != post.author_id))
    db.session.commit()

    assert list_queue(coach_client)[0]["reasons"] == [{"reason": "unkind", "count": 3}]


def test_restore_returns_post_to_feed(post, member_client, coach_client):
    report_by_members(post, 3)

    coach_client.post(f"/moderation/posts/{post.id}/restore")

    assert list_feed_texts(member_client) == ["Buy my drops"]
    assert list_queue(coach_client) == []


def test_dismissed_reports_do_not_count_towards_hiding(post, member_client, coach_client):
    report_by_members(post, 3)
    coach_client.post(f"/moderation/posts/{post.id}/restore")

    report_by_members(post, 2)

    assert list_feed_texts(member_client) == ["Buy my drops"]


def test_remove_takes_post_from_feed_and_queue(post, member_client, coach_client):
    report_by_members(post, 1)

    coach_client.post(f"/moderation/posts/{post.id}/remove")

    assert list_feed_texts(member_client) == []
    assert list_queue(coach_client) == []


def test_coach_removes_unreported_comment(post, member_client, coach_client):
    coach_client.post(f"/moderation/comments/{CommentFactory(post_id=post.id).id}/remove")

    assert list_comment_texts(member_client, post.id) == []


def test_member_cannot_moderate(post, member_client):
    responses = [
        member_client.get("/moderation/queue"),
        member_client.post(f"/moderation/posts/{post.id}/remove"),
        member_client.put(f"/moderation/suspensions/{create_member().id}"),
    ]

    assert [response.status_code for response in responses] == [403] * 3
