import pytest

from goodstead.content.models import DisciplineId
from tests.factories import ContentItemFactory
from tests.programmes.helpers import (
    complete_session,
    get_content_ids,
    get_programme,
    get_sessions,
    update_record,
)


@pytest.fixture
def programme(member_client, catalogue):
    return get_programme(member_client)


@pytest.fixture
def save_edits(coach_client, member, programme):
    def save(**edits):
        body = {"weekStart": programme["weekStart"], "version": programme["version"], **edits}
        return coach_client.patch(f"/members/{member.id}/programme", json=body)

    return save


@pytest.fixture
def long_video(app):
    """Safe, but longer than the member's sessions, so selection never picks it."""
    return ContentItemFactory(
        discipline_id=DisciplineId.PILATES, duration_sec=1800, contraindications=["hip"]
    )


def test_coach_reads_week_with_ratings(member, member_client, coach_client, programme):
    complete_session(member_client, programme["sessions"][0], effort=4, pain=5)

    session = coach_client.get(f"/members/{member.id}/programme").json["sessions"][0]

    assert (session["effort"], session["pain"]) == (4, 5)


@pytest.mark.parametrize("client_name", ["member_client", "editor_client"])
@pytest.mark.parametrize(
    ("method", "path"), [("GET", "programme"), ("PATCH", "programme"), ("GET", "safe-videos")]
)
def test_only_coaches_have_access(request, member, client_name, method, path):
    client = request.getfixturevalue(client_name)

    assert client.open(f"/members/{member.id}/{path}", method=method).status_code == 403


def test_swap_puts_coach_pick_in_same_position(member_client, programme, save_edits, long_video):
    swap = {"sessionId": programme["sessions"][1]["id"], "contentId": str(long_video.id)}

    save_edits(swaps=[swap])

    assert get_content_ids(member_client)[1] == str(long_video.id)
    assert [row["source"] for row in get_sessions(member_client)] == ["auto", "coach", "auto"]


def test_addition_is_appended_as_new_version(save_edits, long_video):
    programme = save_edits(additions=[str(long_video.id)]).json

    assert (programme["version"], programme["generatedBy"]) == (2, "coach")
    assert programme["sessions"][3]["content"]["id"] == str(long_video.id)


def test_removed_session_is_not_replaced(member, member_client, programme, save_edits):
    save_edits(removals=[programme["sessions"][0]["id"]])

    update_record(member.profile, available_days=[1, 2, 3, 4, 5])

    new_programme = get_programme(member_client)
    assert (len(new_programme["sessions"]), new_programme["targetCount"]) == (4, 4)


def test_addition_cancels_removal(programme, save_edits, long_video):
    response = save_edits(removals=[programme["sessions"][0]["id"]], additions=[str(long_video.id)])

    assert response.json["targetCount"] == 3


@pytest.mark.parametrize(("condition", "is_kept"), [("back", True), ("hip", False)])
def test_coach_pick_survives_regeneration_while_safe(
    member, member_client, save_edits, long_video, condition, is_kept
):
    save_edits(additions=[str(long_video.id)])

    update_record(member.profile, conditions=[condition])

    assert (str(long_video.id) in get_content_ids(member_client)) is is_kept


def test_unsafe_addition_saves_nothing(member_client, programme, save_edits):
    video = ContentItemFactory(floor_work=True)

    response = save_edits(removals=[programme["sessions"][0]["id"]], additions=[str(video.id)])

    assert (response.status_code, response.json["code"]) == (422, "video_not_safe")
    assert get_programme(member_client) == programme


def test_edit_of_earlier_version_conflicts(member, save_edits, long_video):
    update_record(member.profile, session_minutes=30)

    response = save_edits(additions=[str(long_video.id)])

    assert (response.status_code, response.json["code"]) == (409, "version_conflict")


def test_removal_of_session_done_meanwhile_conflicts(member_client, programme, save_edits):
    complete_session(member_client, programme["sessions"][0])

    assert save_edits(removals=[programme["sessions"][0]["id"]]).status_code == 409
