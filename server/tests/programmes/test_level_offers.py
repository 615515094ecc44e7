from datetime import timedelta

import pytest

from goodstead.content.models import Level
from tests.programmes.helpers import get_programme, record_session, report_unwell, update_record

WEEK = timedelta(weeks=1)


def rate_sessions(client, video, session_count, **rating):
    for _ in range(session_count):
        record_session(client, video.id, **rating)


def decide_level(client, level, accepted):
    return client.post("/programme/level-decision", json={"level": level, "accepted": accepted})


@pytest.fixture
def _step_up_on_offer(member_client, catalogue):
    rate_sessions(member_client, catalogue[0], 6, effort=2, pain=0)


@pytest.fixture
def _step_up_accepted(_step_up_on_offer, member_client):
    assert decide_level(member_client, "intermediate", accepted=True).status_code == 200


@pytest.mark.usefixtures("_step_up_on_offer")
def test_unrated_session_does_not_withdraw_offer(member_client, catalogue):
    record_session(member_client, catalogue[0].id)

    offer = get_programme(member_client)["levelOffer"]

    assert offer == {"direction": "up", "level": "intermediate"}


@pytest.mark.usefixtures("_step_up_accepted")
def test_accepted_step_up_waits_for_next_week(member, member_client):
    programme = get_programme(member_client)

    assert (programme["levelOffer"], programme["pendingLevel"]) == (None, "intermediate")
    assert member.profile.level is Level.BEGINNER


@pytest.mark.usefixtures("_step_up_accepted")
def test_accepted_step_up_applies_next_week(member, advance_time):
    programme = get_programme(advance_time(WEEK))

    assert (programme["pendingLevel"], programme["version"]) == (None, 1)
    assert member.profile.level is Level.INTERMEDIATE


@pytest.mark.usefixtures("_step_up_accepted")
def test_flag_cancels_pending_step_even_once_resolved(
    member, member_client, coach_client, advance_time
):
    flag_id = report_unwell(member_client).json["id"]
    coach_client.post(f"/pain-flags/{flag_id}/resolve", json={})

    get_programme(advance_time(WEEK))

    assert member.profile.level is Level.BEGINNER


@pytest.mark.usefixtures("_step_up_on_offer")
def test_declined_offer_does_not_return_next_week(member, member_client, advance_time):
    decide_level(member_client, "intermediate", accepted=False)

    assert get_programme(advance_time(WEEK))["levelOffer"] is None
    assert member.profile.level is Level.BEGINNER


@pytest.mark.usefixtures("_step_up_on_offer")
def test_declined_offer_returns_after_six_more_sessions(member_client, catalogue):
    decide_level(member_client, "intermediate", accepted=False)

    rate_sessions(member_client, catalogue[0], 6, effort=2, pain=0)

    assert get_programme(member_client)["levelOffer"] is not None


def test_accepted_step_down_applies_at_once(member, member_client, catalogue):
    update_record(member.profile, level=Level.ACTIVE)
    rate_sessions(member_client, catalogue[0], 3, effort=5, pain=0)

    programme = decide_level(member_client, "intermediate", accepted=True).json

    assert (programme["levelOffer"], programme["version"]) == (None, 2)
    assert member.profile.level is Level.INTERMEDIATE


@pytest.mark.usefixtures("_step_up_on_offer")
def test_level_that_is_not_on_offer_is_refused(member_client):
    response = decide_level(member_client, "active", accepted=True)

    assert (response.status_code, response.json["code"]) == (409, "level_offer_withdrawn")
