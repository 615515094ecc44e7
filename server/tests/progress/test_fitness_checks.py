import uuid
from datetime import UTC, datetime, timedelta

import pytest

from goodstead.progress.export import export_progress_data
from goodstead.progress.models import FitnessTestKind, ReferenceTable
from goodstead.progress.thresholds import get_threshold
from tests.client import create_client, run_concurrently
from tests.factories import create_member
from tests.programmes.helpers import create_catalogue, get_sessions, report_unwell

# A Thursday.
NOW = datetime(2027, 1, 14, 12, tzinfo=UTC)
LAST_WEEK = NOW - timedelta(weeks=1)


@pytest.fixture(autouse=True)
def current_time(time_machine):
    time_machine.move_to(NOW)


def record_result(client, measured_at=NOW, **fields):
    body = {
        "id": str(uuid.uuid4()),
        "kind": "chair-stand",
        "measuredAt": measured_at.isoformat(),
        "score": 12,
        **fields,
    }
    return client.post("/fitness-test-results", json=body)


def get_check(client):
    return client.get("/progress").json["fitnessCheck"]


def get_favoured_disciplines(client):
    return {
        session["content"]["disciplineId"]
        for session in get_sessions(client)
        if "fitness-check" in session["reasons"]
    }


@pytest.mark.parametrize(
    ("table", "age", "expected_threshold"),
    [
        (ReferenceTable.MEN, 59, None),
        (ReferenceTable.MEN, 60, 14),
        (ReferenceTable.MEN, 64, 14),
        (ReferenceTable.MEN, 65, 12),
        (ReferenceTable.WOMEN, 80, 9),
        (ReferenceTable.WOMEN, 94, 4),
        (ReferenceTable.WOMEN, 95, None),
        (None, 70, None),
    ],
)
def test_chair_stand_threshold_follows_table_and_age(table, age, expected_threshold):
    assert get_threshold(FitnessTestKind.CHAIR_STAND, table, age) == expected_threshold


def test_first_check_is_due(member_client):
    assert get_check(member_client)["status"] == "due"


@pytest.mark.parametrize(("age_days", "expected_status"), [(27, "not-due"), (28, "due")])
def test_check_is_due_four_weeks_after_the_last(member_client, age_days, expected_status):
    record_result(member_client, NOW - timedelta(days=age_days))

    assert get_check(member_client)["status"] == expected_status


def test_check_is_not_offered_while_a_flag_is_open(member_client):
    report_unwell(member_client)

    assert get_check(member_client)["status"] == "open-flag"


@pytest.mark.parametrize(
    ("medical_clearance", "expected_status"), [(False, "uncleared-heart"), (True, "due")]
)
def test_heart_condition_needs_clearance(app, medical_clearance, expected_status):
    member = create_member(conditions=["heart"], medical_clearance=medical_clearance)

    assert get_check(create_client(member))["status"] == expected_status


def test_result_stores_the_threshold_for_the_members_age(app):
    client = create_client(create_member(birth_year=NOW.year - 67))

    assert record_result(client, referenceTable="women").json["threshold"] == 11


def test_results_are_listed_oldest_first(member_client):
    record_result(member_client, score=13)
    record_result(member_client, LAST_WEEK, score=9)

    assert [result["score"] for result in get_check(member_client)["results"]] == [9, 13]


def test_concurrent_repeats_store_one_result(member_client):
    result_id = str(uuid.uuid4())

    responses = run_concurrently(*[lambda: record_result(member_client, id=result_id)] * 2)

    assert [response.status_code for response in responses] == [200, 200]
    assert len(get_check(member_client)["results"]) == 1


def test_id_of_another_members_result_is_refused(member_client):
    result_id = record_result(create_client(create_member())).json["id"]

    assert record_result(member_client, id=result_id).status_code == 409


def test_future_measurement_time_is_replaced_by_the_current_time(member_client):
    record_result(member_client, NOW + timedelta(days=300))

    assert get_check(member_client)["dueDate"] == "2027-02-11"


@pytest.mark.parametrize(
    ("kind", "score"),
    [("chair-stand", -1), ("chair-stand", 61), ("chair-stand", 9.5), ("balance", 4)],
)
def test_invalid_score_is_refused(member_client, kind, score):
    response = record_result(member_client, kind=kind, score=score)

    assert response.status_code == 422
    assert "score" in response.json["fieldErrors"]


@pytest.mark.parametrize(
    ("result", "expected_disciplines"),
    [
        ({"score": 10, "referenceTable": "women"}, {"strength"}),
        ({"score": 11, "referenceTable": "women"}, set()),
        ({"score": 2}, set()),
        ({"kind": "balance", "score": 2}, {"balance"}),
        ({"kind": "balance", "score": 3}, set()),
    ],
)
def test_result_below_threshold_is_favoured_next_week(member_client, result, expected_disciplines):
    create_catalogue()
    record_result(member_client, LAST_WEEK, **result)

    assert get_favoured_disciplines(member_client) == expected_disciplines


@pytest.mark.parametrize("measured_at", [NOW, NOW - timedelta(weeks=2)])
def test_result_affects_only_the_following_week(member_client, measured_at):
    create_catalogue()
    record_result(member_client, measured_at, kind="balance", score=0)

    assert get_favoured_disciplines(member_client) == set()


def test_repeated_test_replaces_the_earlier_result_in_selection(member_client):
    create_catalogue()
    record_result(member_client, LAST_WEEK, kind="balance", score=1)
    record_result(member_client, LAST_WEEK + timedelta(hours=1), kind="balance", score=3)

    assert get_favoured_disciplines(member_client) == set()


def test_export_holds_the_members_results(member, member_client):
    result = record_result(member_client).json
    record_result(create_client(create_member()))

    assert export_progress_data(member.id) == {"fitnessTestResults": [result]}
