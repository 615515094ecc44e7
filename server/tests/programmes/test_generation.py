import uuid
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import event, func, select

from goodstead.billing.models import Entitlement
from goodstead.content.models import ContentItem, ContentStatus, DisciplineId, Level
from goodstead.extensions import db
from goodstead.programmes.models import PlannedSession
from tests.client import create_client, run_concurrently
from tests.factories import ContentItemFactory, UserFactory, create_member
from tests.programmes.helpers import (
    complete_session,
    create_catalogue,
    get_content_ids,
    get_programme,
    get_sessions,
    get_statuses,
    update_record,
)

WEEK = timedelta(weeks=1)


def test_first_read_generates_one_session_per_available_day(member_client, catalogue):
    programme = get_programme(member_client)

    assert (programme["weekStart"], programme["version"]) == ("2027-01-04", 1)
    assert [session["order"] for session in programme["sessions"]] == [1, 2, 3]


def test_second_read_returns_same_week(member_client, catalogue):
    assert get_programme(member_client) == get_programme(member_client)


def test_unchanged_read_runs_three_statements_after_authentication(member_client, catalogue):
    get_programme(member_client)
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement, named=True)
    get_programme(member_client)
    event.remove(db.engine, "before_cursor_execute", record_statement)

    assert len(statements) == 1 + 3


def test_concurrent_first_reads_generate_one_week(member, catalogue):
    clients = [create_client(member) for _ in range(4)]

    programmes = run_concurrently(*(lambda c=client: get_programme(c) for client in clients))

    assert all(programme == programmes[0] for programme in programmes)
    assert db.session.scalar(select(func.count(PlannedSession.id))) == 3


def test_programme_requires_onboarding(app):
    response = create_client(UserFactory()).get("/programme")

    assert (response.status_code, response.json["code"]) == (404, "profile_missing")


def test_more_days_keep_done_session_and_add_rows(member, member_client, catalogue):
    done_session = get_sessions(member_client)[1]
    complete_session(member_client, done_session)

    update_record(member.profile, available_days=[1, 2, 3, 4, 5])

    assert get_statuses(member_client) == ["planned", "done", "planned", "planned", "planned"]
    assert get_sessions(member_client)[1]["id"] == done_session["id"]


def test_fewer_days_keep_done_and_skipped_sessions(member, member_client, catalogue):
    first_session, second_session, _ = get_sessions(member_client)
    complete_session(member_client, first_session)
    member_client.put(f"/sessions/{second_session['id']}/skip")

    update_record(member.profile, available_days=[1])

    assert get_statuses(member_client) == ["done", "skipped"]


@pytest.mark.parametrize(
    "answer",
    [
        {"birth_year": 1950},
        {"level": Level.ACTIVE},
        {"conditions": ["hip"]},
        {"goals": ["enjoyment"]},
        {"available_days": [2, 4, 6]},
        {"session_minutes": 30},
        {"medical_clearance": True},
    ],
    ids=lambda answer: next(iter(answer)),
)
def test_changed_answer_increments_version_once(member, member_client, catalogue, answer):
    get_programme(member_client)

    update_record(member.profile, **answer)

    assert [get_programme(member_client)["version"] for _ in range(2)] == [2, 2]


def test_name_text_size_and_time_zone_regenerate_nothing(member, member_client, catalogue):
    programme = get_programme(member_client)

    update_record(member, display_name="Annie")
    update_record(member.profile, text_scale="xl", time_zone="Europe/Paris")

    assert get_programme(member_client) == programme


def test_video_that_is_picked_again_keeps_its_session_id(member, member_client, catalogue):
    sessions = get_sessions(member_client)

    update_record(member.profile, session_minutes=10)

    assert get_sessions(member_client) == sessions


def test_expired_entitlement_removes_premium_videos(member, member_client):
    create_catalogue(premium=True)
    free_video = ContentItemFactory(discipline_id=DisciplineId.BEGINNER)
    get_programme(member_client)

    update_record(db.session.get(Entitlement, member.id), active=False)

    assert get_content_ids(member_client) == [str(free_video.id)]


@pytest.mark.parametrize(
    "edit",
    [
        {"contraindications": ["knee"]},
        {"floor_work": True},
        {"level": Level.INTERMEDIATE},
        {"status": ContentStatus.ARCHIVED},
        {"duration_sec": 21 * 60},
    ],
    ids=lambda edit: next(iter(edit)),
)
def test_video_that_stops_qualifying_is_replaced(catalogue, edit):
    client = create_client(create_member(conditions=["knee"]))
    content_id = get_content_ids(client)[0]

    update_record(db.session.get(ContentItem, uuid.UUID(content_id)), **edit)

    content_ids = get_content_ids(client)
    assert len(content_ids) == 3
    assert content_id not in content_ids


def test_short_week_reports_its_target_without_new_versions(member_client):
    ContentItemFactory()
    get_programme(member_client)

    programme = get_programme(member_client)

    assert (len(programme["sessions"]), programme["targetCount"], programme["version"]) == (1, 3, 1)


def test_short_week_is_filled_once_catalogue_allows(member_client):
    assert get_sessions(member_client) == []

    create_catalogue()

    assert len(get_sessions(member_client)) == 3


def test_missed_sessions_do_not_carry_into_next_week(member_client, catalogue, advance_time):
    get_programme(member_client)

    programme = get_programme(advance_time(WEEK))

    assert (programme["weekStart"], len(programme["sessions"])) == ("2027-01-11", 3)
    assert programme["earliestWeekStart"] == "2027-01-04"


def test_past_week_is_not_regenerated(member, member_client, catalogue, advance_time):
    sessions = get_sessions(member_client)
    client = advance_time(WEEK)

    update_record(member.profile, available_days=[1])

    assert get_sessions(client, weekStart="2027-01-04") == sessions


def test_week_that_was_never_read_is_empty(member_client, catalogue):
    assert get_sessions(member_client, weekStart="2026-12-28") == []


@pytest.mark.parametrize("week_start", ["2027-01-11", "2027-01-05", "0001-01-01", "soon"])
def test_invalid_week_start_is_refused(member_client, week_start):
    response = member_client.get("/programme", query_string={"weekStart": week_start})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["weekStart"])


@pytest.mark.parametrize(
    ("time_zone", "expected_week_start"),
    [("America/Los_Angeles", "2027-01-04"), ("Asia/Kolkata", "2027-01-11")],
)
def test_week_starts_on_local_monday(app, time_machine, time_zone, expected_week_start):
    time_machine.move_to(datetime(2027, 1, 11, 2, tzinfo=UTC))

    programme = get_programme(create_client(create_member(time_zone=time_zone)))

    assert programme["weekStart"] == expected_week_start


def test_current_week_does_not_move_backwards_with_time_zone(member, catalogue, time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 2, tzinfo=UTC))
    client = create_client(member)
    get_programme(client)

    update_record(member.profile, time_zone="America/Los_Angeles")

    assert get_programme(client)["weekStart"] == "2027-01-11"
