from datetime import timedelta

import pytest

from goodstead.content.models import DisciplineId, Level, Posture
from goodstead.programmes.alternatives import is_gentler
from tests.client import create_client
from tests.factories import ContentItemFactory, create_member
from tests.programmes.builders import FakeVideo
from tests.programmes.helpers import (
    complete_session,
    get_content_ids,
    get_sessions,
    get_statuses,
    update_record,
)


@pytest.fixture
def session(member_client, catalogue):
    """The first row, a strength video whose neighbour is a balance video."""
    return get_sessions(member_client)[0]


def skip_session(client, session):
    return client.put(f"/sessions/{session['id']}/skip")


def get_alternative_id(client, session):
    response = client.get(
        f"/content/{session['content']['id']}/gentler-alternative",
        query_string={"plannedSessionId": session["id"]},
    )
    return response.json["content"] and response.json["content"]["id"]


def swap_session(client, session, video):
    return client.post(f"/sessions/{session['id']}/swap", json={"contentId": str(video.id)})


def create_short_video(discipline_id=DisciplineId.STRENGTH, **fields):
    return ContentItemFactory(discipline_id=discipline_id, duration_sec=300, **fields)


def test_skipped_session_is_not_replaced(member_client, session):
    skip_session(member_client, session)

    assert get_statuses(member_client) == ["skipped", "planned", "planned"]


def test_skipped_session_can_be_restored(member_client, session):
    skip_session(member_client, session)

    response = member_client.delete(f"/sessions/{session['id']}/skip")

    assert response.json["sessions"][0] == session


def test_restored_session_that_became_unsafe_is_replaced(member_client, catalogue, session):
    skip_session(member_client, session)
    (video,) = (video for video in catalogue if str(video.id) == session["content"]["id"])
    update_record(video, floor_work=True)

    response = member_client.delete(f"/sessions/{session['id']}/skip")

    assert str(video.id) not in response.text


def test_done_session_cannot_be_skipped(member_client, session):
    complete_session(member_client, session)

    assert skip_session(member_client, session).json["code"] == "session_not_editable"


def test_session_of_past_week_cannot_be_skipped(session, advance_time):
    assert skip_session(advance_time(timedelta(weeks=1)), session).status_code == 409


def test_session_of_another_member_cannot_be_skipped(session):
    assert skip_session(create_client(create_member()), session).status_code == 409


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"duration_sec": 599}, True),
        ({"posture": Posture.SEATED}, True),
        ({"level": Level.BEGINNER}, True),
        ({}, False),
        ({"duration_sec": 300, "posture": Posture.STANDING}, False),
        ({"duration_sec": 300, "level": Level.ACTIVE}, False),
        ({"duration_sec": 601, "level": Level.BEGINNER}, False),
    ],
)
def test_gentler_means_easier_in_one_respect_and_harder_in_none(changes, expected):
    original = {"duration_sec": 600, "posture": Posture.BOTH, "level": Level.INTERMEDIATE}

    assert is_gentler(FakeVideo(**original | changes), FakeVideo(**original)) is expected


def test_alternative_is_from_same_discipline_if_possible(member_client, session):
    create_short_video(DisciplineId.YOGA, posture=Posture.SEATED)
    strength_video = create_short_video()

    assert get_alternative_id(member_client, session) == str(strength_video.id)


def test_alternative_differs_in_discipline_from_neighbouring_row(member_client, session):
    create_short_video(DisciplineId.BALANCE)

    assert get_alternative_id(member_client, session) is None


def test_unplanned_video_has_an_alternative(member_client):
    video, short_video = ContentItemFactory(), create_short_video()

    response = member_client.get(f"/content/{video.id}/gentler-alternative")

    assert response.json["content"]["id"] == str(short_video.id)


def test_swap_replaces_video_of_row_and_can_be_repeated(member_client, session):
    video = create_short_video()

    first_response, second_response = (
        swap_session(member_client, session, video) for _ in range(2)
    )

    row = first_response.json["sessions"][0]
    assert (row["id"], row["content"]["id"]) == (session["id"], str(video.id))
    assert second_response.json == first_response.json


def test_swap_survives_regeneration(member, member_client, session):
    video = create_short_video()
    swap_session(member_client, session, video)

    update_record(member.profile, session_minutes=30)

    assert get_content_ids(member_client)[0] == str(video.id)


def test_swap_to_unsafe_video_is_refused(member_client, session):
    response = swap_session(member_client, session, create_short_video(floor_work=True))

    assert (response.status_code, response.json["code"]) == (409, "swap_unavailable")
