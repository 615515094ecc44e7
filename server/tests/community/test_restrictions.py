import pytest

from tests.client import create_client
from tests.community.factories import (
    CommentFactory,
    PostFactory,
    build_item_body,
    list_comment_texts,
    list_feed_texts,
)
from tests.factories import create_member


@pytest.fixture
def blocked_member(member_client):
    user = create_member(display_name="Ray Turner")
    member_client.put(f"/blocks/{user.id}")
    return user


@pytest.fixture
def suspended_client(member, member_client, coach_client):
    coach_client.put(f"/moderation/suspensions/{member.id}")
    return member_client


def test_block_hides_blocked_members_posts(member_client, blocked_member):
    PostFactory(author_id=blocked_member.id)
    PostFactory(text="by someone else")

    assert list_feed_texts(member_client) == ["by someone else"]


def test_block_hides_blocked_members_comments(member_client, blocked_member):
    post = PostFactory()
    CommentFactory(post_id=post.id, author_id=blocked_member.id)

    listed_post = member_client.get(f"/posts/{post.id}").json

    assert (listed_post["commentCount"], listed_post["latestComment"]) == (0, None)
    assert list_comment_texts(member_client, post.id) == []


def test_blocked_member_cannot_comment_on_blockers_post(member, blocked_member):
    path = f"/posts/{PostFactory(author_id=member.id).id}/comments"

    assert create_client(blocked_member).post(path, json=build_item_body()).status_code == 404


def test_block_list_names_blocked_member(member_client, blocked_member):
    assert [item["name"] for item in member_client.get("/blocks").json["items"]] == ["Ray T."]


def test_unblock_shows_posts_again(member_client, blocked_member):
    PostFactory(author_id=blocked_member.id, text="Hello")

    member_client.delete(f"/blocks/{blocked_member.id}")

    assert list_feed_texts(member_client) == ["Hello"]


def test_member_cannot_block_self(member, member_client):
    assert member_client.put(f"/blocks/{member.id}").status_code == 422


def test_member_cannot_block_coach(member_client, coach):
    assert member_client.put(f"/blocks/{coach.id}").status_code == 404


@pytest.mark.parametrize("path", ["/posts", "/posts/{post.id}/comments"])
def test_suspended_member_cannot_write(suspended_client, path):
    response = suspended_client.post(path.format(post=PostFactory()), json=build_item_body())

    assert (response.status_code, response.json["code"]) == (403, "posting_suspended")


def test_suspension_is_shown_to_member_and_coach(member, suspended_client, coach_client):
    assert suspended_client.get("/posting-status").json["isSuspended"]
    assert coach_client.get("/moderation/suspensions").json["items"][0]["id"] == str(member.id)


def test_member_posts_after_suspension_is_lifted(member, suspended_client, coach_client):
    coach_client.delete(f"/moderation/suspensions/{member.id}")

    assert suspended_client.post("/posts", json=build_item_body()).status_code == 201
