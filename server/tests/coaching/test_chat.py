import uuid
from datetime import timedelta

import pytest

from goodstead.clock import get_current_time
from goodstead.coaching.export import export_coaching_data
from tests.client import create_client, run_concurrently
from tests.coaching.factories import get_thread_path, post_message
from tests.factories import create_member

THREAD_ROUTES = [("GET", ""), ("GET", "/messages"), ("POST", "/messages"), ("POST", "/read")]


@pytest.fixture
def thread_path(member):
    return get_thread_path(member)


def list_texts(client, thread_path):
    return [message["text"] for message in client.get(f"{thread_path}/messages").json["items"]]


def call_thread_route(client, member, method, suffix):
    message = post_message(member, member)
    bodies = {"/messages": {"id": uuid.uuid4(), "text": "Hi"}}
    body = bodies.get(suffix, {"lastMessageId": message["id"]})
    return client.open(get_thread_path(member) + suffix, method=method, json=body)


def test_member_message_marks_thread_as_awaiting_coach(member, member_client, thread_path):
    post_message(member, member)

    assert member_client.get(thread_path).json["awaitingCoach"] is True


def test_coach_reply_clears_awaiting_coach(member, member_client, coach, thread_path):
    post_message(member, member)

    post_message(coach, member)

    assert member_client.get(thread_path).json["awaitingCoach"] is False


def test_reply_carries_coach_name(member, coach):
    reply = post_message(coach, member)

    assert (reply["senderName"], reply["isFromCoach"]) == (coach.display_name, True)


def test_thread_names_the_coaches(member_client, coach, thread_path):
    assert member_client.get(thread_path).json["coachNames"] == [coach.display_name]


def test_concurrent_repeats_store_one_message(member_client, thread_path):
    body = {"id": uuid.uuid4(), "text": "Hello"}

    def send_message():
        return member_client.post(f"{thread_path}/messages", json=body).json

    first_response, second_response = run_concurrently(send_message, send_message)

    assert first_response == second_response
    assert list_texts(member_client, thread_path) == ["Hello"]


def test_repeat_after_reply_does_not_reopen_thread(member, member_client, coach, thread_path):
    message = post_message(member, member)
    post_message(coach, member)

    member_client.post(f"{thread_path}/messages", json={"id": message["id"], "text": "Hello"})

    assert member_client.get(thread_path).json["awaitingCoach"] is False


def test_id_of_another_members_message_does_not_reveal_it(member_client, thread_path):
    other_member = create_member()
    message = post_message(other_member, other_member, "Private")

    response = member_client.post(
        f"{thread_path}/messages", json={"id": message["id"], "text": "Hi"}
    )

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")


def test_messages_keep_arrival_order_when_clock_goes_back(
    member, member_client, thread_path, time_machine
):
    earlier_time = get_current_time() + timedelta(seconds=5)
    time_machine.move_to(earlier_time + timedelta(seconds=5))
    post_message(member, member, "First")
    time_machine.move_to(earlier_time)

    post_message(member, member, "Second")

    assert list_texts(member_client, thread_path) == ["Second", "First"]


def test_cursor_returns_older_messages(member, member_client, thread_path):
    for text in ["First", "Second", "Third"]:
        post_message(member, member, text)
    cursor = member_client.get(f"{thread_path}/messages?limit=2").json["nextCursor"]

    page = member_client.get(f"{thread_path}/messages", query_string={"cursor": cursor}).json

    assert ([item["text"] for item in page["items"]], page["nextCursor"]) == (["First"], None)


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [(" \n", 422), ("😀" * 2000, 201), ("a" * 2001, 422)],
    ids=["blank", "at the limit", "over the limit"],
)
def test_text_length_is_limited(member_client, thread_path, text, expected_status):
    body = {"id": uuid.uuid4(), "text": text}

    assert member_client.post(f"{thread_path}/messages", json=body).status_code == expected_status


def test_write_limit_is_60_a_minute_per_member(member_client, thread_path):
    statuses = [
        member_client.post(
            f"{thread_path}/messages", json={"id": uuid.uuid4(), "text": "Hi"}
        ).status_code
        for _ in range(61)
    ]
    other_member = create_member()

    assert statuses == [201] * 60 + [429]
    assert post_message(other_member, other_member)["text"] == "Hello"


def test_unread_count_excludes_own_messages(member, member_client, coach, thread_path):
    post_message(member, member)
    post_message(coach, member)

    assert member_client.get(thread_path).json["unreadCount"] == 1


def test_read_marks_only_other_side_up_to_given_message(member, member_client, coach, thread_path):
    post_message(member, member, "Question")
    displayed_reply = post_message(coach, member, "Displayed")
    post_message(coach, member, "Later")

    member_client.post(f"{thread_path}/read", json={"lastMessageId": displayed_reply["id"]})

    messages = member_client.get(f"{thread_path}/messages").json["items"]
    assert [message["text"] for message in messages if message["readAt"]] == ["Displayed"]


@pytest.mark.parametrize(("method", "suffix"), THREAD_ROUTES)
def test_member_cannot_use_another_members_thread(member, method, suffix):
    other_client = create_client(create_member())

    assert call_thread_route(other_client, member, method, suffix).status_code == 404


@pytest.mark.parametrize(("method", "suffix"), [*THREAD_ROUTES, ("POST", "/dismiss")])
def test_editor_cannot_use_any_thread(member, editor_client, method, suffix):
    assert call_thread_route(editor_client, member, method, suffix).status_code == 403


def test_export_holds_only_the_members_conversation(member, coach):
    post_message(member, member, "Question")
    post_message(coach, member, "Answer")
    post_message(coach, create_member(), "For another member")

    messages = export_coaching_data(member.id)["messages"]

    assert [message["text"] for message in messages] == ["Question", "Answer"]
