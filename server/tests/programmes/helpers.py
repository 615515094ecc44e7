"""Requests and data that the programme API tests share."""

import uuid

from goodstead.clock import get_current_time
from goodstead.content.models import DisciplineId
from goodstead.extensions import db
from tests.factories import ContentItemFactory

CATALOGUE_DISCIPLINES = [
    DisciplineId.STRENGTH,
    DisciplineId.BALANCE,
    DisciplineId.CARDIO,
    DisciplineId.KNEE,
    DisciplineId.YOGA,
]


def create_catalogue(**fields):
    """Create two videos in each of five disciplines."""
    return [
        ContentItemFactory(discipline_id=discipline_id, **fields)
        for discipline_id in CATALOGUE_DISCIPLINES * 2
    ]


def get_programme(client, **query):
    response = client.get("/programme", query_string=query)
    assert response.status_code == 200, response.json
    return response.json


def get_sessions(client, **query):
    return get_programme(client, **query)["sessions"]


def get_statuses(client, **query):
    return [session["status"] for session in get_sessions(client, **query)]


def get_content_ids(client):
    return [session["content"]["id"] for session in get_sessions(client)]


def build_log_body(**fields):
    return {"id": str(uuid.uuid4()), "completedAt": get_current_time().isoformat(), **fields}


def complete_session(client, session, **fields):
    body = build_log_body(contentId=session["content"]["id"], **fields)
    return client.post(f"/sessions/{session['id']}/complete", json=body)


def record_session(client, content_id, **fields):
    return client.post("/session-logs", json=build_log_body(contentId=str(content_id), **fields))


def report_unwell(client, **fields):
    body = {"id": str(uuid.uuid4()), "reportedAt": get_current_time().isoformat(), **fields}
    return client.post("/unwell-reports", json=body)


def update_record(record, **values):
    for name, value in values.items():
        setattr(record, name, value)
    db.session.commit()
