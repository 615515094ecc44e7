"""Every route against every role, and against another member's ids."""

import json
import re
import uuid

import pytest
from flask_smorest.spec.plugins import FlaskPlugin

from goodstead.accounts.export import export_member_data
from goodstead.accounts.models import Role
from tests.client import create_client
from tests.factories import UserFactory, create_member
from tests.resilience.routes import PUBLIC, ROLES_BY_ROUTE, create_headers

# The routes in which a member may name another member's id, or an id that no member owns.
SHARED_ID_ROUTES = {
    "GET /content/{content_id}",
    "GET /content/{content_id}/gentler-alternative",
    "GET /posts/{post_id}",
    "PUT /posts/{post_id}/like",
    "DELETE /posts/{post_id}/like",
    "GET /posts/{post_id}/comments",
    "POST /posts/{post_id}/comments",
    "POST /posts/{post_id}/report",
    "POST /comments/{comment_id}/report",
    "PUT /blocks/{member_id}",
    "DELETE /blocks/{member_id}",
}

NEW_ID = "7a1f0c1e-52c4-4c55-9d0b-3f6f4c1b9e21"
TIME = "2026-01-05T10:00:00Z"
LOG = {"contentId": "{content_id}", "completedAt": TIME, "pain": 9}
RESULT = {"kind": "balance", "measuredAt": TIME, "score": 1}
# The route, its body and the expected status. Each placeholder is another member's id.
PRIVATE_ID_CASES = [
    ("GET /threads/{thread_id}", None, 404),
    ("GET /threads/{thread_id}/messages", None, 404),
    ("POST /threads/{thread_id}/messages", {"id": NEW_ID, "text": "Hello"}, 404),
    ("POST /threads/{thread_id}/read", {"lastMessageId": "{message_id}"}, 404),
    ("POST /posts", {"id": "{post_id}", "text": "Hello"}, 409),
    ("POST /posts", {"id": NEW_ID, "text": "Hello", "imageKey": "{photo_key}"}, 422),
    ("DELETE /posts/{post_id}", None, 404),
    ("POST /posts/{post_id}/comments", {"id": "{comment_id}", "text": "Hello"}, 409),
    ("DELETE /comments/{comment_id}", None, 404),
    ("PUT /sessions/{session_id}/skip", None, 409),
    ("DELETE /sessions/{session_id}/skip", None, 409),
    ("POST /sessions/{session_id}/swap", {"contentId": "{content_id}"}, 409),
    ("POST /sessions/{session_id}/complete", {"id": NEW_ID, "completedAt": TIME}, 404),
    ("GET /content/{content_id}/gentler-alternative?plannedSessionId={session_id}", None, 409),
    ("POST /session-logs", {"id": "{log_id}", **LOG}, 409),
    # The caller's own log is stored, and completes no row of the other member.
    ("POST /session-logs", {"id": NEW_ID, "plannedSessionId": "{session_id}", **LOG}, 200),
    ("POST /unwell-reports", {"id": "{flag_id}", "reportedAt": TIME}, 409),
    ("PUT /pain-flags/{flag_id}/follow-up", {"answer": "worse"}, 404),
    ("POST /fitness-test-results", {"id": "{result_id}", **RESULT}, 409),
]


def get_refusal_status(client, route, user):
    """Call `route` as `user`, and return 401, 403, or None if the role was accepted."""
    method, path = re.sub(r"{\w+}", str(uuid.uuid4()), route).split()
    status = client.open(path, method=method, headers=create_headers(user, route)).status_code
    return status if status in (401, 403) else None


def export_records(member):
    return {**json.loads(export_member_data(member.id)), "exportedAt": None}


def test_every_route_is_listed(app):
    routes = {
        f"{method} {FlaskPlugin.flaskpath2openapi(rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert set(ROLES_BY_ROUTE) == routes


def test_every_member_route_with_an_id_is_shared_or_has_a_private_id_case():
    routes = {
        route
        for route, roles in ROLES_BY_ROUTE.items()
        if "{" in route and Role.MEMBER in roles and roles != PUBLIC
    }

    assert routes - SHARED_ID_ROUTES - {route for route, *_ in PRIVATE_ID_CASES} == set()


@pytest.mark.parametrize("role", [None, *Role])
def test_role_is_refused_exactly_where_it_is_not_listed(anonymous_client, role):
    user = UserFactory(role=role) if role else None
    refusal_status = 403 if role else 401

    statuses = {
        route: get_refusal_status(anonymous_client, route, user) for route in ROLES_BY_ROUTE
    }

    assert statuses == {
        route: None if role in roles else refusal_status for route, roles in ROLES_BY_ROUTE.items()
    }


@pytest.mark.parametrize(("route", "body", "expected_status"), PRIVATE_ID_CASES)
def test_member_cannot_use_another_members_id(member, member_ids, route, body, expected_status):
    method, path = route.format(**member_ids).split()
    body = body and {
        name: value.format(**member_ids) if isinstance(value, str) else value
        for name, value in body.items()
    }
    initial_records = export_records(member)

    response = create_client(create_member()).open(path, method=method, json=body)

    assert response.status_code == expected_status
    assert export_records(member) == initial_records
