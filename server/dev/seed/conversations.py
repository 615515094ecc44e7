"""Conversations and flags that give the coaches' inbox a morning's work."""

from datetime import timedelta

from sqlalchemy import select

from goodstead.accounts.models import Role, User
from goodstead.clock import get_current_time
from goodstead.coaching.models import Message, Thread
from goodstead.content.models import ContentItem, DisciplineId, Level
from goodstead.extensions import db
from goodstead.programmes.models import FollowUpAnswer, PainFlag, PainFlagKind, SessionLog

# By member: each message's sender, its age in hours and its text, oldest first.
CONVERSATIONS: dict[str, list[tuple[str, float, str]]] = {
    "Margaret Ellis": [
        ("Priya Shah", 1490, "Welcome, Margaret. Tom and I are here every day, so ask us anything at all."),
        ("Margaret Ellis", 1488, "Thank you! I haven’t exercised since my knee started playing up, so I’m a little nervous."),
        ("Priya Shah", 1487.5, "That’s very natural. Keep a sturdy chair beside you and go at your own pace."),
        ("Margaret Ellis", 26, "My knee is stiff first thing. Should I still exercise?"),
        ("Priya Shah", 24.75, "Yes, gently. Try the morning routine first, and stop if it feels sharp."),
        ("Margaret Ellis", 3, "That helped, thank you."),
        ("Priya Shah", 0.2, "So glad to hear it. Little and often is the way."),
    ],
    "Joyce Mensah": [
        ("Joyce Mensah", 150, "Is it better to exercise before or after breakfast?"),
        ("Tom Hughes", 148, "Many people feel best an hour or so after. With diabetes, do check the timing with your nurse."),
        ("Joyce Mensah", 19, "Could I swap cardio for something quieter while my sister is staying?"),
    ],
    "David Okafor": [
        ("David Okafor", 4.2, "My hip has been much easier this week."),
        ("David Okafor", 4.1, "I’d like to try 30 minutes. Do you think I’m ready?"),
    ],
    "Sheila Boyd": [
        ("Sheila Boyd", 0.6, "Which resistance band should I buy for the shoulder sessions?"),
    ],
    "Alan Kerr": [
        ("Tom Hughes", 480, "Hello Alan, I saw that your back was sore after yesterday’s session. How is it today?"),
        ("Alan Kerr", 478, "Much better, thanks. I think I overdid the gardening as well."),
        ("Tom Hughes", 477, "Good. Have an easy couple of days, and tell us if it comes back."),
    ],
    "Linda Park": [
        ("Linda Park", 52, "Can I do two sessions on the same day if I miss one?"),
        ("Tom Hughes", 51, "You can, but there’s no need to catch up. A fresh week starts every Monday."),
    ],
}  # fmt: skip
# The member, the session's discipline, the flag's age in hours, the pain, its area, and the
# resolution note if the flag is resolved.
PAIN_FLAGS = [
    ("Alan Kerr", DisciplineId.CORE, 500, 7, "back", "Sore after gardening. Settled with two days’ rest."),
    ("Alan Kerr", DisciplineId.HIP, 2.3, 7, "back", None),
    ("Linda Park", DisciplineId.BALANCE, 0.2, 8, "knee", None),
]  # fmt: skip


def get_user(display_name: str) -> User:
    return db.session.scalars(select(User).where(User.display_name == display_name)).one()


def add_conversation(member_name: str, lines: list[tuple[str, float, str]]) -> None:
    """Add the messages. Each is read, except the member's unanswered ones and a recent reply."""
    member = get_user(member_name)
    thread = db.session.scalars(select(Thread).where(Thread.member_id == member.id)).one()
    for index, (sender_name, age_hours, text) in enumerate(lines):
        sender = get_user(sender_name)
        is_from_coach = sender.role is Role.COACH
        sent_at = get_current_time() - timedelta(hours=age_hours)
        is_answered = any(name != sender_name for name, _, _ in lines[index:])
        is_read = is_answered or (is_from_coach and age_hours > 1)
        db.session.add(
            Message(
                thread_id=thread.id,
                sender_id=sender.id,
                is_from_coach=is_from_coach,
                text=text,
                sent_at=sent_at,
                read_at=sent_at + timedelta(minutes=5) if is_read else None,
            )
        )
        thread.last_message_at = sent_at
        thread.awaiting_since = None if is_from_coach else (thread.awaiting_since or sent_at)


def add_pain_flag(
    member_name: str,
    discipline_id: DisciplineId,
    age_hours: float,
    pain: int,
    pain_area: str,
    resolution_note: str | None,
) -> None:
    video = db.session.scalars(
        select(ContentItem)
        .where(ContentItem.discipline_id == discipline_id, ContentItem.level == Level.BEGINNER)
        .order_by(ContentItem.duration_sec, ContentItem.title)
        .limit(1)
    ).one()
    time = get_current_time() - timedelta(hours=age_hours)
    rating = {
        "user_id": get_user(member_name).id,
        "content_id": video.id,
        "pain": pain,
        "pain_area": pain_area,
    }
    log = SessionLog(**rating, completed_at=time, active_seconds=video.duration_sec, effort=4)
    db.session.add(log)
    db.session.flush()
    flag = PainFlag(
        **rating, kind=PainFlagKind.PAIN, session_log_id=log.id, created_at=time, opened_at=time
    )
    if resolution_note:
        flag.follow_up_answer = FollowUpAnswer.BETTER
        flag.follow_up_answered_at = flag.resolved_at = time + timedelta(hours=23)
        flag.resolved_by_id = get_user("Tom Hughes").id
        flag.resolution_note = resolution_note
    db.session.add(flag)


def seed_conversations() -> None:
    for member_name, lines in CONVERSATIONS.items():
        add_conversation(member_name, lines)
    for flag in PAIN_FLAGS:
        add_pain_flag(*flag)
