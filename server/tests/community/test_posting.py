import pytest

from tests.client import run_concurrently
from tests.community.factories import (
    CommentFactory,
    PostFactory,
    build_item_body,
    list_comment_texts,
    list_feed_texts,
)


def test_repeated_post_returns_stored_post(member_client):
    body = build_item_body(text="first")
    member_client.post("/posts", json=body)

    response = member_client.post("/posts", json=body | {"text": "second"})

    assert response.json["text"] == "first"
    assert list_feed_texts(member_client) == ["first"]


def test_concurrent_repeats_create_one_post(member_client):
    body = build_item_body()

    responses = run_concurrently(*[lambda: member_client.post("/posts", json=body)] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert list_feed_texts(member_client) == ["Hello"]


def test_id_of_another_members_post_returns_409(member_client):
    body = build_item_body(id=str(PostFactory().id))

    assert member_client.post("/posts", json=body).status_code == 409


def test_post_length_counts_code_points(member_client):
    assert member_client.post("/posts", json=build_item_body(text="🙂" * 1000)).status_code == 201


@pytest.mark.parametrize("text", ["  \n", "a" * 1001], ids=["blank", "too long"])
def test_invalid_post_text_names_the_field(member_client, text):
    response = member_client.post("/posts", json=build_item_body(text=text))

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["text"])


def test_comment_over_500_characters_returns_422(member_client):
    path = f"/posts/{PostFactory().id}/comments"

    assert member_client.post(path, json=build_item_body(text="a" * 501)).status_code == 422


def test_repeated_comment_is_stored_once(member_client):
    post = PostFactory()
    body = build_item_body()

    member_client.post(f"/posts/{post.id}/comments", json=body)
    member_client.post(f"/posts/{post.id}/comments", json=body)

    assert list_comment_texts(member_client, post.id) == ["Hello"]


def test_coach_comment_is_marked_as_a_coachs(coach_client):
    response = coach_client.post(f"/posts/{PostFactory().id}/comments", json=build_item_body())

    assert response.json["author"]["isCoach"]


def test_author_deletes_post_that_has_comments(member, member_client):
    post = PostFactory(author_id=member.id)
    CommentFactory(post_id=post.id)

    member_client.delete(f"/posts/{post.id}")

    assert list_feed_texts(member_client) == []


def test_author_deletes_comment(member, member_client):
    post = PostFactory()
    comment = CommentFactory(post_id=post.id, author_id=member.id)

    member_client.delete(f"/comments/{comment.id}")

    assert list_comment_texts(member_client, post.id) == []


@pytest.mark.parametrize("create_item", [PostFactory, CommentFactory])
def test_member_cannot_delete_another_members_item(member_client, create_item):
    item = create_item()

    assert member_client.delete(f"/{item.__tablename__}/{item.id}").status_code == 404


def test_posting_status_records_first_post(member_client):
    assert not member_client.get("/posting-status").json["hasPosted"]

    member_client.post("/posts", json=build_item_body())

    assert member_client.get("/posting-status").json["hasPosted"]


def test_posts_and_comments_share_a_limit_of_60_a_minute(member_client):
    comments_path = f"/posts/{PostFactory().id}/comments"
    for _ in range(60):
        member_client.post(comments_path, json=build_item_body())

    assert member_client.post("/posts", json=build_item_body()).status_code == 429
