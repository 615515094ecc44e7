from datetime import timedelta

import pytest

from goodstead.clock import get_current_time
from goodstead.coaching.tasks import (
    send_flag_emails,
    send_inactivity_emails,
    send_unread_reply_emails,
)
from goodstead.extensions import db
from goodstead.programmes.models import SessionLog
from tests.client import run_concurrently
from tests.coaching.factories import PainFlagFactory, get_thread_path, post_message
from tests.factories import ContentItemFactory, create_coach


@pytest.fixture
def advance_time(time_machine):
    return lambda **duration: time_machine.move_to(get_current_time() + timedelta(**duration))


@pytest.fixture
def flag(member):
    return PainFlagFactory(user_id=member.id, pain_area="knee")


def get_recipients(mailer):
    return sorted(email.recipient for email in mailer.emails)


def log_session(member):
    video = ContentItemFactory()
    db.session.add(
        SessionLog(
            user_id=member.id,
            content_id=video.id,
            completed_at=get_current_time(),
            active_seconds=600,
        )
    )
    db.session.commit()


def test_flag_is_emailed_to_each_active_coach(flag, editor, mailer):
    coaches = [create_coach(), create_coach()]
    create_coach(deactivated_at=get_current_time())

    send_flag_emails()

    assert get_recipients(mailer) == sorted(coach.email for coach in coaches)


def test_repeated_and_concurrent_jobs_send_once(flag, mailer):
    coaches = [create_coach() for _ in range(5)]

    run_concurrently(send_flag_emails, send_flag_emails)
    send_flag_emails()

    assert get_recipients(mailer) == sorted(coach.email for coach in coaches)


def test_flag_email_names_no_member_or_health_answer(member, flag, coach, mailer):
    send_flag_emails()

    text = (mailer.emails[0].subject + mailer.emails[0].body).lower()
    assert [word for word in ["pain", "knee", member.display_name.lower()] if word in text] == []


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (24, 2), (72, 2)])
def test_open_flag_is_emailed_again_after_24_hours(
    flag, coach, mailer, advance_time, hours, expected_count
):
    send_flag_emails()
    advance_time(hours=hours)

    send_flag_emails()

    assert len(mailer.emails) == expected_count


def test_resolved_flag_is_not_emailed_again(flag, coach, mailer, advance_time):
    send_flag_emails()
    flag.resolved_at = get_current_time()
    db.session.commit()
    advance_time(hours=25)

    send_flag_emails()

    assert len(mailer.emails) == 1


def test_reopened_flag_is_emailed_again(flag, coach, mailer):
    send_flag_emails()
    flag.opened_at = get_current_time()
    db.session.commit()

    send_flag_emails()

    assert len(mailer.emails) == 2


def test_failure_for_one_recipient_is_retried_without_repeating_others(
    flag, mailer, monkeypatch, advance_time
):
    addresses = [create_coach(email=f"{name}@example.com").email for name in ["a", "b", "c"]]

    def refuse_second_address(email):
        if email.recipient == addresses[1]:
            raise OSError("mailbox unavailable")
        mailer.emails.append(email)

    with monkeypatch.context() as patch:
        patch.setattr(mailer, "send", refuse_second_address)
        send_flag_emails()
    assert get_recipients(mailer) == [addresses[0], addresses[2]]

    advance_time(minutes=2)
    send_flag_emails()

    assert get_recipients(mailer) == addresses


@pytest.mark.parametrize(("minutes", "expected_count"), [(14, 0), (15, 1)])
def test_unread_reply_is_emailed_after_15_minutes(
    member, coach, mailer, advance_time, minutes, expected_count
):
    post_message(coach, member)
    advance_time(minutes=minutes)

    send_unread_reply_emails()

    assert get_recipients(mailer) == [member.email] * expected_count


def test_one_email_covers_consecutive_replies(member, coach, mailer, advance_time):
    post_message(coach, member)
    advance_time(minutes=10)
    post_message(coach, member)

    for _ in range(3):
        advance_time(minutes=6)
        send_unread_reply_emails()

    assert len(mailer.emails) == 1


def test_reply_after_the_email_is_emailed_too(member, coach, mailer, advance_time):
    for _ in range(2):
        post_message(coach, member)
        advance_time(days=1)
        send_unread_reply_emails()

    assert len(mailer.emails) == 2


def test_unread_reply_email_omits_message_text(member, coach, mailer, advance_time):
    post_message(coach, member, "Rest that knee")
    advance_time(hours=1)

    send_unread_reply_emails()

    assert "knee" not in mailer.emails[0].subject + mailer.emails[0].body


def test_read_reply_is_not_emailed(member, member_client, coach, mailer, advance_time):
    reply = post_message(coach, member)
    member_client.post(f"{get_thread_path(member)}/read", json={"lastMessageId": reply["id"]})
    advance_time(hours=1)

    send_unread_reply_emails()

    assert mailer.emails == []


def test_deleted_member_gets_no_email(member, coach, mailer, advance_time):
    post_message(coach, member)
    member.deleted_at = get_current_time()
    db.session.commit()
    advance_time(days=8)

    send_unread_reply_emails()
    send_inactivity_emails()

    assert mailer.emails == []


@pytest.mark.parametrize(("days", "expected_count"), [(6, 0), (7, 1)])
def test_reminder_is_sent_a_week_after_the_last_session(
    member, mailer, advance_time, days, expected_count
):
    advance_time(days=3)
    log_session(member)
    advance_time(days=days)

    send_inactivity_emails()

    assert get_recipients(mailer) == [member.email] * expected_count


def test_reminder_is_sent_once_per_period_of_inactivity(member, mailer, advance_time):
    for _ in range(2):
        advance_time(days=8)
        send_inactivity_emails()
    assert len(mailer.emails) == 1

    log_session(member)
    advance_time(days=8)
    send_inactivity_emails()

    assert len(mailer.emails) == 2


def test_reminder_is_on_by_default(member_client):
    assert member_client.get("/email-preferences").json == {"inactivityReminder": True}


def test_reminder_can_be_turned_off(member_client, mailer, advance_time):
    member_client.put("/email-preferences", json={"inactivityReminder": False})
    advance_time(days=8)

    send_inactivity_emails()

    assert mailer.emails == []


def test_member_with_open_flag_gets_no_reminder(flag, mailer, advance_time):
    advance_time(days=8)

    send_inactivity_emails()

    assert mailer.emails == []
