import uuid
from datetime import timedelta

import pytest
from sqlalchemy import select

from goodstead.content.models import DisciplineId, Level
from goodstead.extensions import db, socketio
from goodstead.programmes.models import PainFlag
from tests.client import create_client
from tests.factories import ContentItemFactory, create_member
from tests.programmes.helpers import (
    create_catalogue,
    get_content_ids,
    get_programme,
    get_sessions,
    record_session,
    report_unwell,
    update_record,
)

DAY = timedelta(days=1)


@pytest.fixture
def flag(member_client, catalogue):
    record_session(member_client, catalogue[0].id, pain=8, painArea="knee")
    return db.session.scalars(select(PainFlag)).one()


def get_care(client):
    return get_programme(client)["care"]


def resolve_flag(client, flag_id, **body):
    return client.post(f"/pain-flags/{flag_id}/resolve", json=body)


def answer_follow_up(client, flag, answer):
    return client.put(f"/pain-flags/{flag.id}/follow-up", json={"answer": answer})


def test_new_flag_notifies_coach_inbox_once(member_client, catalogue, monkeypatch):
    events = []
    monkeypatch.setattr(socketio, "emit", lambda _name, topic, to: events.append((topic, to)))
    log_id = str(uuid.uuid4())

    for _ in range(2):
        record_session(member_client, catalogue[0].id, id=log_id, pain=8)

    assert events.count(("inbox", ["role:coach"])) == 1


def test_open_flag_is_explained_to_member(member_client, flag):
    care = get_care(member_client)

    assert (care["hasOpenFlag"], care["painfulAreas"]) == (True, ["knee"])


def test_open_flag_leaves_out_videos_that_load_the_area(member_client):
    flagged_video = ContentItemFactory(discipline_id=DisciplineId.YOGA)
    ContentItemFactory(discipline_id=DisciplineId.KNEE)
    ContentItemFactory(discipline_id=DisciplineId.STRENGTH, contraindications=["knee"])
    safe_video = ContentItemFactory(discipline_id=DisciplineId.BALANCE)
    get_programme(member_client)

    record_session(member_client, flagged_video.id, stoppedEarly=True, pain=7, painArea="knee")

    assert get_content_ids(member_client) == [str(safe_video.id)]


def test_level_is_beginner_until_flag_is_resolved(member, member_client, coach_client, flag):
    create_catalogue(level=Level.ACTIVE)
    update_record(member.profile, level=Level.ACTIVE)

    def get_levels():
        return {session["content"]["level"] for session in get_sessions(member_client)}

    assert get_levels() == {"beginner"}
    resolve_flag(coach_client, flag.id)
    assert get_levels() == {"active"}


def test_flagged_video_is_not_planned_after_resolution(member, member_client, coach_client, flag):
    update_record(member.profile, available_days=list(range(7)))

    resolve_flag(coach_client, flag.id)

    assert str(flag.content_id) not in get_content_ids(member_client)


def test_follow_up_question_is_asked_from_next_local_day(member_client, flag, advance_time):
    assert get_care(advance_time(timedelta(hours=13)))["followUpQuestion"] is None
    assert get_care(advance_time(timedelta(hours=2)))["followUpQuestion"]["id"] == str(flag.id)


def test_follow_up_question_follows_resolved_flag(coach_client, flag, advance_time):
    resolve_flag(coach_client, flag.id)

    assert get_care(advance_time(DAY))["followUpQuestion"]["id"] == str(flag.id)


def test_answer_is_stored_and_ends_question(flag, advance_time):
    client = advance_time(DAY)

    answer_follow_up(client, flag, "better")

    assert (flag.follow_up_answer, get_care(client)["followUpQuestion"]) == ("better", None)


def test_worse_reopens_flag(coach_client, flag, advance_time):
    resolve_flag(coach_client, flag.id)

    answer_follow_up(advance_time(DAY), flag, "worse")

    assert (flag.resolved_at, flag.opened_at) == (None, flag.follow_up_answered_at)


def test_repeated_worse_does_not_reopen_flag_again(member_client, coach_client, flag):
    answer_follow_up(member_client, flag, "worse")
    resolve_flag(coach_client, flag.id)

    answer_follow_up(member_client, flag, "worse")

    assert flag.resolved_at is not None


def test_member_cannot_answer_for_another(flag):
    assert answer_follow_up(create_client(create_member()), flag, "worse").status_code == 404


def test_member_sees_coach_follow_up_until_dismissed(member_client, coach, coach_client, flag):
    resolve_flag(coach_client, flag.id, note="Spoke by message.")
    assert get_care(member_client)["coachFollowUp"]["coachName"] == coach.display_name

    member_client.post("/pain-flags/resolutions-seen")

    assert get_care(member_client)["coachFollowUp"] is None


def test_second_resolution_keeps_first_note(coach_client, flag):
    resolve_flag(coach_client, flag.id, note="First")

    resolve_flag(coach_client, flag.id, note="Second")

    assert flag.resolution_note == "First"


def test_member_cannot_resolve_own_flag(member_client, flag):
    assert resolve_flag(member_client, flag.id).status_code == 403


def test_unwell_report_says_doctor_first_until_resolved(member_client, coach_client):
    flag_id = report_unwell(member_client).json["id"]
    assert get_care(member_client)["doctorFirstReason"] == "unwell"

    resolve_flag(coach_client, flag_id)

    assert get_care(member_client)["doctorFirstReason"] is None


def test_repeated_unwell_report_stores_one_flag(member_client):
    report_id = str(uuid.uuid4())

    responses = [report_unwell(member_client, id=report_id) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert len(db.session.scalars(select(PainFlag)).all()) == 1


def test_unwell_report_with_unknown_video_is_accepted(member_client):
    assert report_unwell(member_client, contentId=str(uuid.uuid4())).status_code == 200


@pytest.mark.parametrize(("is_cleared", "expected_reason"), [(False, "heart"), (True, None)])
def test_heart_condition_says_doctor_first_until_cleared(app, is_cleared, expected_reason):
    member = create_member(conditions=["heart"], medical_clearance=is_cleared)

    assert get_care(create_client(member))["doctorFirstReason"] == expected_reason
