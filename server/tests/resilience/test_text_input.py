"""Each text field stores what was typed, or refuses it and names the field and the limit."""

import uuid
from dataclasses import dataclass, field
from operator import itemgetter

import pytest

from tests.accounts.api_calls import sign_in
from tests.factories import PASSWORD, ContentItemFactory, create_member
from tests.resilience.routes import create_headers

TEXTS = [
    "👵🏽 👨‍👩‍👧 ♥",
    "مرحبا \u202eשלום",
    "<script>alert('&amp;')</script>",
    "'; DROP TABLE users; -- %s \\",
]
UNSTORABLE_TEXTS = ["nul \x00 character", "surrogate \ud83d"]
EMOJI = "👵"
REGISTRATION = {"displayName": "Ann", "password": PASSWORD, "termsAccepted": True}
PROFILE = {
    "birthYear": 1958,
    "level": "beginner",
    "conditions": [],
    "goals": [],
    "availableDays": [1],
    "sessionMinutes": 20,
    "timeZone": "Europe/London",
    "healthConsent": True,
}
ARTICLE = {
    "kind": "article",
    "status": "draft",
    "title": "Title",
    "level": "beginner",
    "contraindications": [],
    "premium": False,
}
EDITOR_ROUTE = "PUT /editor/content/{new_id}"


@dataclass(frozen=True)
class TextField:
    role: str | None
    route: str
    name: str
    max_length: int
    other_fields: dict = field(default_factory=dict)


# The response repeats each of these fields.
ECHOED_FIELDS = [
    TextField("member", "PATCH /account", "displayName", 40),
    TextField("member", "PUT /profile", "displayName", 40, PROFILE),
    TextField("member", "POST /threads/{thread_id}/messages", "text", 2000),
    TextField("member", "POST /posts", "text", 1000),
    TextField("member", "POST /posts/{post_id}/comments", "text", 500),
    TextField("editor", EDITOR_ROUTE, "title", 100, ARTICLE),
    TextField("editor", EDITOR_ROUTE, "summary", 300, ARTICLE),
    TextField("editor", EDITOR_ROUTE, "body", 50_000, ARTICLE),
    TextField("editor", EDITOR_ROUTE, "transcript", 100_000, ARTICLE),
]
NOTE_FIELD = TextField("coach", "POST /pain-flags/{flag_id}/resolve", "note", 1000)
OTHER_FIELDS = [
    NOTE_FIELD,
    TextField(None, "POST /auth/register", "displayName", 40),
    TextField(None, "POST /auth/register", "email", 254),
    TextField(None, "POST /auth/register", "password", 128),
    TextField(None, "POST /auth/login", "email", 254),
    TextField(None, "POST /auth/login", "password", 128),
    TextField(None, "POST /auth/reset-code", "email", 254),
    TextField(None, "POST /auth/reset-password", "code", 6),
    TextField("member", "PUT /account/password", "newPassword", 128),
    TextField("member", "POST /entitlement/sync", "receipt", 20_000),
]


@pytest.fixture
def send_text(anonymous_client, member_ids, request):
    def send_text(text_field, text):
        user = request.getfixturevalue(text_field.role) if text_field.role else None
        method, path = text_field.route.format(new_id=uuid.uuid4(), **member_ids).split()
        body = {**text_field.other_fields, text_field.name: text}
        if text_field.name == "text":
            body["id"] = uuid.uuid4()
        return anonymous_client.open(path, method=method, json=body, headers=create_headers(user))

    return send_text


def get_field_error(response, name):
    assert response.status_code == 422, response.json
    return response.json["fieldErrors"][name][0]


def test_text_is_returned_as_typed(send_text):
    for text_field in ECHOED_FIELDS:
        assert [send_text(text_field, text).json[text_field.name] for text in TEXTS] == TEXTS


def test_length_is_counted_in_code_points_after_trimming(send_text):
    for text_field in ECHOED_FIELDS:
        text = f"{EMOJI * 20:a<{text_field.max_length}}"

        assert send_text(text_field, f" {text}\n").json[text_field.name] == text


def test_long_text_is_refused_with_its_field_and_limit(send_text):
    for text_field in ECHOED_FIELDS + OTHER_FIELDS:
        response = send_text(text_field, "a" * (text_field.max_length + 1))

        assert str(text_field.max_length) in get_field_error(response, text_field.name)


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=["nul", "surrogate"])
def test_unstorable_text_is_refused(send_text, text):
    for text_field in ECHOED_FIELDS + OTHER_FIELDS:
        assert "NUL" in get_field_error(send_text(text_field, text), text_field.name)


def test_resolution_note_is_returned_as_typed(member, coach_client, send_text):
    send_text(NOTE_FIELD, " ".join(TEXTS))

    (flag,) = coach_client.get(f"/members/{member.id}").json["flags"]
    assert flag["resolutionNote"] == " ".join(TEXTS)


def test_equipment_is_returned_as_typed(editor_client):
    body = {**ARTICLE, "equipment": TEXTS}

    assert (
        editor_client.put(f"/editor/content/{uuid.uuid4()}", json=body).json["equipment"] == TEXTS
    )


def test_password_can_hold_any_text(anonymous_client):
    credentials = {"email": "ann@example.com", "password": "".join(TEXTS)}
    anonymous_client.post("/auth/register", json={**REGISTRATION, **credentials})

    assert sign_in(**credentials).status_code == 200


@pytest.mark.parametrize("text", [*TEXTS, "%%", "__"])
def test_member_search_matches_text_literally(member, coach_client, text):
    create_member(display_name=text)

    response = coach_client.get("/members", query_string={"search": text})

    assert list(map(itemgetter("displayName"), response.json["items"])) == [text]


@pytest.mark.parametrize("text", [*TEXTS, "%", "_", "\\"])
def test_content_search_matches_text_literally(editor_client, text):
    ContentItemFactory(title=text)
    ContentItemFactory(title="Salsa")

    response = editor_client.get("/editor/content", query_string={"search": text})

    assert list(map(itemgetter("title"), response.json["items"])) == [text]


@pytest.mark.parametrize(
    ("role", "path", "name", "texts"),
    [
        ("coach", "/members", "search", ["\x00", "a" * 255]),
        ("coach", "/members", "cursor", [*TEXTS, "\x00"]),
        ("editor", "/editor/content", "search", ["\x00", "a" * 255]),
        ("editor", "/editor/content", "status", [*TEXTS, "\x00"]),
        ("member", "/posts", "cursor", [*TEXTS, "\x00"]),
        ("member", "/posts", "limit", [*TEXTS, "\x00"]),
        ("member", "/programme", "weekStart", [*TEXTS, "\x00"]),
    ],
)
def test_invalid_query_parameter_is_refused_by_name(request, role, path, name, texts):
    client = request.getfixturevalue(f"{role}_client")

    for text in texts:
        assert get_field_error(client.get(path, query_string={name: text}), name)


@pytest.mark.parametrize("text", [*TEXTS, "\x00"])
def test_text_in_a_signed_path_is_not_found(anonymous_client, text):
    paths = [f"/media/{text}/{text}.jpg", f"/post-photos/{text}"]

    assert [anonymous_client.get(path).status_code for path in paths] == [404, 404]
