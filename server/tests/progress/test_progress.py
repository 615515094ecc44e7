import uuid
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import event

from goodstead.content.models import DisciplineId
from goodstead.extensions import db
from goodstead.programmes.models import SessionLog
from tests.client import create_client
from tests.factories import ContentItemFactory, create_member

# A Thursday. The week starts on 11 January.
NOW = datetime(2027, 1, 14, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def current_time(time_machine):
    time_machine.move_to(NOW)


def create_log(member, completed_at=NOW, discipline_id=DisciplineId.YOGA, **fields):
    log = SessionLog(
        user_id=member.id,
        content_id=ContentItemFactory(discipline_id=discipline_id).id,
        completed_at=completed_at,
        **{"active_seconds": 600, **fields},
    )
    db.session.add(log)
    db.session.commit()
    return log


def get_weekly_values(client, name):
    return {week["weekStart"]: week[name] for week in client.get("/progress").json["weeks"]}


def test_new_member_has_only_the_current_week(member_client):
    progress = member_client.get("/progress").json

    assert progress["weeks"] == [
        {"weekStart": "2027-01-11", "activeMinutes": 0, "highestPain": None}
    ]
    assert progress["recentSessions"] == []


def test_active_minutes_sum_completed_and_stopped_sessions_by_week(member, member_client):
    create_log(member, NOW - timedelta(weeks=2))
    create_log(member, active_seconds=1200)
    create_log(member, active_seconds=180, stopped_early=True)

    assert get_weekly_values(member_client, "activeMinutes") == {
        "2026-12-28": 10,
        "2027-01-04": 0,
        "2027-01-11": 23,
    }


def test_weeks_are_limited_to_the_last_six(member, member_client):
    for week_index in range(8):
        create_log(member, NOW - timedelta(weeks=week_index))

    assert min(get_weekly_values(member_client, "activeMinutes")) == "2026-12-07"


def test_session_just_after_local_midnight_on_monday_counts_for_the_new_week(app):
    member = create_member(time_zone="Asia/Kolkata")
    create_log(member, datetime.fromisoformat("2027-01-11T00:55+05:30"))

    assert get_weekly_values(create_client(member), "activeMinutes") == {"2027-01-11": 10}


def test_weekly_pain_is_the_highest_rating(member, member_client):
    create_log(member, NOW - timedelta(weeks=1), pain=0)
    for pain in (2, 5, None):
        create_log(member, pain=pain)

    assert get_weekly_values(member_client, "highestPain") == {"2027-01-04": 0, "2027-01-11": 5}


def test_strength_days_count_distinct_dates_of_this_week(member, member_client):
    for age_days in (0, 0, 1, 7):
        create_log(member, NOW - timedelta(days=age_days), DisciplineId.STRENGTH)

    strength = member_client.get("/progress").json["strength"]

    assert strength == {"dayCount": 2, "recommendedDayCount": 2}


def test_stopped_session_is_not_a_balance_day(member, member_client):
    create_log(member, discipline_id=DisciplineId.BALANCE, stopped_early=True)

    assert member_client.get("/progress").json["balance"]["dayCount"] == 0


@pytest.mark.parametrize(("age", "expected_day_count"), [(64, None), (65, 3)])
def test_balance_is_recommended_from_age_65(app, age, expected_day_count):
    client = create_client(create_member(birth_year=NOW.year - age))

    assert client.get("/progress").json["balance"]["recommendedDayCount"] == expected_day_count


def test_history_pages_newest_first(member, member_client):
    expected_ids = [str(create_log(member, NOW - timedelta(days=age)).id) for age in range(3)]

    first_page = member_client.get("/session-logs?limit=2").json
    second_page = member_client.get(
        "/session-logs", query_string={"cursor": first_page["nextCursor"]}
    ).json

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == expected_ids
    assert second_page["nextCursor"] is None


def test_history_excludes_other_members(member_client):
    create_log(create_member())

    assert member_client.get("/session-logs").json["items"] == []


def test_history_takes_one_statement_after_the_token_check(member, member_client):
    for _ in range(3):
        create_log(member)
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    member_client.get("/session-logs")
    event.remove(db.engine, "before_cursor_execute", record_statement)

    assert len(statements) == 2


@pytest.mark.parametrize("path", ["progress", "session-logs"])
def test_coach_reads_what_the_member_reads(member, member_client, coach_client, path):
    create_log(member, pain=3)

    response = coach_client.get(f"/members/{member.id}/{path}")

    assert response.json == member_client.get(f"/{path}").json


@pytest.mark.parametrize("path", ["progress", "session-logs"])
@pytest.mark.parametrize("client_name", ["member_client", "editor_client"])
def test_only_a_coach_reads_another_member(request, app, client_name, path):
    client = request.getfixturevalue(client_name)

    assert client.get(f"/members/{create_member().id}/{path}").status_code == 403


def test_progress_of_an_unknown_member_is_not_found(coach_client):
    assert coach_client.get(f"/members/{uuid.uuid4()}/progress").status_code == 404
