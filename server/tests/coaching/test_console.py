from datetime import timedelta

import pytest

from goodstead.clock import get_current_time
from goodstead.extensions import db
from tests.client import list_values
from tests.coaching.factories import PainFlagFactory, get_thread_path, post_message
from tests.factories import create_member


def dismiss_message(client, member, message):
    client.post(f"{get_thread_path(member)}/dismiss", json={"lastMessageId": message["id"]})


def test_second_message_keeps_inbox_position(coach_client):
    first_member, second_member = create_member(), create_member()
    post_message(first_member, first_member, "Oldest")
    post_message(second_member, second_member, "Newer")

    post_message(first_member, first_member, "Follow-up")

    assert list_values(coach_client, "/inbox/threads", "preview") == ["Follow-up", "Newer"]


def test_inbox_lists_open_flags_oldest_first(member, coach_client):
    PainFlagFactory(user_id=member.id, pain=9)
    PainFlagFactory(user_id=member.id, pain=7, opened_at=get_current_time() - timedelta(hours=2))
    PainFlagFactory(user_id=member.id, pain=8, resolved_at=get_current_time())

    assert list_values(coach_client, "/inbox/flags", "pain") == [7, 9]


def test_reply_does_not_resolve_flag(member, coach, coach_client):
    PainFlagFactory(user_id=member.id)
    post_message(member, member)

    post_message(coach, member)

    assert coach_client.get("/inbox/counts").json == {"flagCount": 1, "waitingCount": 0}


def test_dismiss_removes_thread_from_inbox(member, coach_client):
    message = post_message(member, member, "Thank you")

    dismiss_message(coach_client, member, message)

    assert list_values(coach_client, "/inbox/threads", "id") == []


def test_dismiss_keeps_message_that_arrived_meanwhile(member, coach_client):
    displayed_message = post_message(member, member, "Thank you")
    later_message = post_message(member, member, "One more question")

    dismiss_message(coach_client, member, displayed_message)

    assert list_values(coach_client, "/inbox/threads", "awaitingSince") == [later_message["sentAt"]]


def test_deleted_member_leaves_the_console(member, coach_client):
    PainFlagFactory(user_id=member.id)
    post_message(member, member)

    member.deleted_at = get_current_time()
    db.session.commit()

    assert coach_client.get("/inbox/counts").json == {"flagCount": 0, "waitingCount": 0}
    assert list_values(coach_client, "/members", "id") == []
    assert coach_client.get(get_thread_path(member)).json["memberName"] is None


def test_members_are_paged_by_name(coach_client):
    for name in ["Cy Young", "ann Lee", "Bo Diaz", "Bo Diaz"]:
        create_member(display_name=name)

    names = list_values(coach_client, "/members", "displayName")

    assert names == ["ann Lee", "Bo Diaz", "Bo Diaz", "Cy Young"]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [("ELL", ["Margaret Ellis"]), ("ellis marg", ["Margaret Ellis"]), ("%", []), ("_", [])],
)
def test_search_matches_each_word_literally(coach_client, search, expected_names):
    create_member(display_name="Margaret Ellis")
    create_member(display_name="Alan Kerr")

    assert list_values(coach_client, "/members", "displayName", search=search) == expected_names


def test_search_lists_names_that_start_with_it_first(coach_client):
    for name in ["Joanna Reid", "Anne Young", "Alan Mann", "Ann Lee", "Bo Diaz"]:
        create_member(display_name=name)

    names = list_values(coach_client, "/members", "displayName", search="ann")

    assert names == ["Ann Lee", "Anne Young", "Alan Mann", "Joanna Reid"]


@pytest.mark.parametrize("search", ["zoe obrien", "ZOË", "o'brien"])
def test_search_ignores_accents_and_apostrophes(coach_client, search):
    member = create_member(display_name="Zoë O\u2019Brien")

    assert list_values(coach_client, "/members", "id", search=search) == [str(member.id)]


def test_search_finds_a_member_by_a_changed_name(member, member_client, coach_client):
    member_client.patch("/account", json={"displayName": "Peggy Ellis"})

    assert list_values(coach_client, "/members", "id", search="peggy") == [str(member.id)]


def test_search_matches_email(member, coach_client):
    create_member()

    assert list_values(coach_client, "/members", "id", search=member.email) == [str(member.id)]


def test_member_detail_lists_open_flags_before_resolved(member, coach, coach_client):
    PainFlagFactory(user_id=member.id, resolved_at=get_current_time(), resolved_by_id=coach.id)
    PainFlagFactory(user_id=member.id)

    flags = coach_client.get(f"/members/{member.id}").json["flags"]

    assert [flag["resolvedByName"] for flag in flags] == [None, coach.display_name]


@pytest.mark.parametrize("client_fixture", ["member_client", "editor_client"])
@pytest.mark.parametrize(
    "path", ["/inbox/counts", "/inbox/flags", "/inbox/threads", "/members", "/members/{id}"]
)
def test_console_is_for_coaches_only(request, member, client_fixture, path):
    client = request.getfixturevalue(client_fixture)

    assert client.get(path.format(id=member.id)).status_code == 403
