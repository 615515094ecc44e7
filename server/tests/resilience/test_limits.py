"""Limits on size and rate. Photos, text and sign-ins have their own test modules."""

import pytest

from goodstead.extensions import limiter
from tests.community.factories import build_item_body

MEBIBYTE = 1024 * 1024
PAGED_ROUTES = [
    ("member", "/posts"),
    ("member", "/posts/{post_id}/comments"),
    ("member", "/threads/{thread_id}/messages"),
    ("member", "/session-logs"),
    ("coach", "/members"),
    ("coach", "/members/{member_id}/session-logs"),
    ("coach", "/inbox/flags"),
    ("coach", "/inbox/threads"),
]


def post_json_text(client, path, text):
    return client.post(path, data=text, content_type="application/json")


@pytest.mark.parametrize("path", ["/posts", "/auth/login"])
def test_json_body_over_1_mib_is_refused_with_its_limit(member_client, path):
    response = post_json_text(member_client, path, "{}".ljust(MEBIBYTE + 1))

    assert response.status_code == 413
    assert response.json["fieldErrors"] == {"body": [f"body must be at most {MEBIBYTE} bytes"]}


def test_oversized_sign_in_does_not_make_the_limiter_abandon_redis(anonymous_client):
    post_json_text(anonymous_client, "/auth/login", "{}".ljust(MEBIBYTE + 1))

    assert limiter.limiter.storage is limiter.storage


def test_json_body_of_1_mib_is_parsed(member_client):
    assert post_json_text(member_client, "/posts", "{}".ljust(MEBIBYTE)).status_code == 422


@pytest.mark.parametrize("path", ["/posts", "/auth/login"])
@pytest.mark.parametrize(
    "text", ["{", "[" * 500_000, "9" * 5000, b"\xff"], ids=["cut", "deep", "long", "binary"]
)
def test_unparsable_json_is_a_400(member_client, path, text):
    assert post_json_text(member_client, path, text).status_code == 400


@pytest.mark.parametrize(
    ("path", "max_bytes"),
    [
        ("/media?kind=video", 8_000_000_000),
        ("/media?kind=audio", 500_000_000),
        ("/media?kind=pdf", 50_000_000),
        ("/media?kind=poster", 25_000_000),
        ("/media/captions", 1_000_000),
    ],
)
def test_large_file_is_refused_unread_with_its_limit(editor_client, path, max_bytes):
    response = editor_client.post(
        path,
        content_type="multipart/form-data; boundary=boundary",
        environ_overrides={"CONTENT_LENGTH": str(max_bytes + MEBIBYTE)},
    )

    assert response.status_code == 413
    assert f"at most {max_bytes} bytes" in response.json["fieldErrors"]["file"][0]


def test_page_size_over_100_is_refused_with_its_limit(member_ids, request):
    for role, path in PAGED_ROUTES:
        client = request.getfixturevalue(f"{role}_client")

        response = client.get(path.format(**member_ids), query_string={"limit": 101})

        assert response.status_code == 422
        assert "100" in response.json["fieldErrors"]["limit"][0]


def test_61st_write_in_a_minute_is_refused_with_its_limit(member_client):
    for _ in range(60):
        member_client.post("/posts", json={})

    response = member_client.post("/posts", json=build_item_body())

    assert response.status_code == 429
    assert response.json["message"] == "messages, posts, comments and reports exceed 60 per minute"
