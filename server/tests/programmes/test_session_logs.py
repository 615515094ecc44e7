import uuid
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from goodstead.clock import get_current_time
from goodstead.content.models import ContentStatus
from goodstead.extensions import db
from goodstead.programmes.models import PainFlag, SessionLog
from tests.client import create_client, run_concurrently
from tests.factories import ContentItemFactory, create_member
from tests.programmes.helpers import (
    build_log_body,
    complete_session,
    get_content_ids,
    get_programme,
    get_sessions,
    get_statuses,
    record_session,
    update_record,
)

LOG_ID = str(uuid.uuid4())


@pytest.fixture
def session(member_client, catalogue):
    return get_sessions(member_client)[0]


def load_all(model):
    return db.session.scalars(select(model)).all()


def test_completion_marks_session_done_with_its_rating(member_client, session):
    body = build_log_body(effort=2, pain=0)

    member_client.post(f"/sessions/{session['id']}/complete", json=body)

    stored_session = get_sessions(member_client)[0]
    assert [stored_session[key] for key in ("status", "effort", "pain")] == ["done", 2, 0]


def test_completion_ticks_its_local_date(member_client, session):
    complete_session(member_client, session)

    assert get_programme(member_client)["completedDates"] == ["2027-01-06"]


def test_active_seconds_default_to_video_duration(member_client, session):
    assert complete_session(member_client, session).json["activeSeconds"] == 600


def test_concurrent_repeats_store_one_log_and_one_flag(member, session):
    clients = [create_client(member) for _ in range(3)]

    responses = run_concurrently(
        *(lambda c=client: complete_session(c, session, id=LOG_ID, pain=8) for client in clients)
    )

    assert [response.status_code for response in responses] == [200] * 3
    assert (len(load_all(SessionLog)), len(load_all(PainFlag))) == (1, 1)


def test_rating_after_completion_raises_flag(member_client, session):
    complete_session(member_client, session, id=LOG_ID)

    complete_session(member_client, session, id=LOG_ID, effort=4, pain=7, painArea="knee")

    assert [(flag.pain, flag.pain_area) for flag in load_all(PainFlag)] == [(7, "knee")]


def test_pain_of_six_raises_no_flag(member_client, session):
    complete_session(member_client, session, pain=6)

    assert load_all(PainFlag) == []


def test_repeated_unrated_completion_keeps_rating(member_client, session):
    complete_session(member_client, session, id=LOG_ID, effort=2, pain=0)

    log = complete_session(member_client, session, id=LOG_ID).json

    assert (log["effort"], log["pain"]) == (2, 0)


def test_library_log_completes_planned_row_of_same_video(member_client, session):
    log = record_session(member_client, session["content"]["id"]).json

    assert log["plannedSessionId"] == session["id"]
    assert get_statuses(member_client) == ["done", "planned", "planned"]


def test_second_completion_of_done_session_is_unplanned(member_client, session):
    complete_session(member_client, session)

    assert complete_session(member_client, session).json["plannedSessionId"] is None


def test_stopped_session_is_not_counted_as_done(member_client, session):
    record_session(member_client, session["content"]["id"], stoppedEarly=True)

    assert get_statuses(member_client)[0] == "planned"
    assert get_programme(member_client)["completedDates"] == []


def test_stopped_session_can_be_completed_under_same_id(member_client, session):
    record_session(member_client, session["content"]["id"], id=LOG_ID, stoppedEarly=True)

    complete_session(member_client, session, id=LOG_ID)

    assert get_statuses(member_client)[0] == "done"


def test_video_that_was_stopped_in_pain_leaves_week(member_client, session):
    record_session(member_client, session["content"]["id"], stoppedEarly=True, pain=8)

    assert session["content"]["id"] not in get_content_ids(member_client)


def test_late_log_completes_row_of_ended_week(member_client, session, advance_time):
    completed_at = get_current_time().isoformat()
    client = advance_time(timedelta(weeks=1))

    complete_session(client, session, completedAt=completed_at)

    assert get_statuses(client, weekStart="2027-01-04")[0] == "done"
    assert get_statuses(client) == ["planned"] * 3


def test_log_of_regenerated_row_and_archived_video_raises_flag(member_client, catalogue, session):
    for video in catalogue:
        update_record(video, status=ContentStatus.ARCHIVED)
    assert get_sessions(member_client) == []

    complete_session(member_client, session, pain=9)

    assert len(load_all(PainFlag)) == 1


def test_premium_video_is_logged_without_entitlement(app):
    video = ContentItemFactory(premium=True)

    assert record_session(create_client(create_member()), video.id).status_code == 200


def test_completion_just_after_local_midnight_counts_for_new_week(catalogue, time_machine):
    member = create_member(time_zone="Asia/Kolkata")
    get_programme(create_client(member))
    # Monday 11 January at 00:55 in Asia/Kolkata.
    time_machine.move_to(datetime(2027, 1, 10, 19, 25, tzinfo=UTC))
    client = create_client(member)

    record_session(client, get_content_ids(client)[0])

    assert get_programme(client)["completedDates"] == ["2027-01-11"]
    assert get_statuses(client)[0] == "done"
    assert get_programme(client, weekStart="2027-01-04")["completedDates"] == []


def test_completion_time_in_future_is_stored_as_now(member_client, session):
    log = complete_session(member_client, session, completedAt="2030-01-01T00:00:00Z").json

    assert log["completedAt"].startswith("2027-01-06")


def test_member_cannot_complete_session_of_another(member_client, session):
    complete_session(create_client(create_member()), session)

    assert get_statuses(member_client)[0] == "planned"


def test_member_cannot_overwrite_log_of_another(member_client, session):
    complete_session(member_client, session, id=LOG_ID, pain=1)

    response = complete_session(create_client(create_member()), session, id=LOG_ID, pain=9)

    assert response.status_code == 409
    assert [log.pain for log in load_all(SessionLog)] == [1]


def test_unknown_video_is_not_found(member_client):
    assert record_session(member_client, uuid.uuid4()).status_code == 404


@pytest.mark.parametrize(
    ("name", "value"),
    [("effort", 0), ("effort", 6), ("pain", 11), ("pain", 2.5), ("painArea", "x")],
)
def test_invalid_rating_is_refused(member_client, session, name, value):
    response = complete_session(member_client, session, **{name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [name])


def test_export_holds_sessions_logs_and_flags(member_client, session):
    complete_session(member_client, session, pain=8, painArea="hip")

    data = member_client.get("/account/export").json

    assert [row["status"] for row in data["plannedSessions"]] == ["done", "planned", "planned"]
    assert [log["title"] for log in data["sessionLogs"]] == [session["content"]["title"]]
    assert [(flag["pain"], flag["painArea"]) for flag in data["painFlags"]] == [(8, "hip")]
