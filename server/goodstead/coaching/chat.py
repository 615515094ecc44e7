"""Reading and writing a thread, for its member and for coaches."""

import uuid
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import bindparam, case, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from goodstead.accounts.authentication import Principal
from goodstead.accounts.models import Role, User
from goodstead.clock import get_current_time
from goodstead.coaching.models import Message, Thread
from goodstead.errors import IdConflictError, NotFoundError
from goodstead.extensions import db
from goodstead.pagination import Cursor, Page, PagedStatement
from goodstead.programmes.models import PainFlag
from goodstead.realtime import get_role_room, get_user_room, notify_change
from goodstead.statements import execute_statement

COACH_NAME_COUNT = 3
VISIBLE_NAME = case((User.deleted_at.is_(None), User.display_name))

Coach = aliased(User)
SELECT_COACH_NAMES = (
    select(Coach.display_name)
    .where(Coach.role == Role.COACH, Coach.deactivated_at.is_(None))
    .order_by(Coach.created_at)
    .limit(COACH_NAME_COUNT)
)
SELECT_THREAD = (
    select(
        Thread.id,
        Thread.member_id,
        VISIBLE_NAME.label("member_name"),
        Thread.last_message_at,
        Thread.awaiting_since.is_not(None).label("awaiting_coach"),
        select(func.count())
        .where(
            Message.thread_id == Thread.id,
            Message.read_at.is_(None),
            Message.is_from_coach != bindparam("is_coach"),
        )
        .scalar_subquery()
        .label("unread_count"),
        select(PainFlag.id)
        .where(PainFlag.user_id == Thread.member_id, PainFlag.resolved_at.is_(None))
        .exists()
        .label("has_open_flag"),
        func.array(SELECT_COACH_NAMES.scalar_subquery()).label("coach_names"),
    )
    .join(User, User.id == Thread.member_id)
    .where(Thread.id == bindparam("thread_id"))
)
SELECT_MEMBER_ID = select(Thread.member_id).where(Thread.id == bindparam("thread_id"))
SELECT_MESSAGES = select(
    Message.id,
    Message.thread_id,
    Message.sender_id,
    VISIBLE_NAME.label("sender_name"),
    Message.is_from_coach,
    Message.text,
    Message.sent_at,
    Message.read_at,
).outerjoin(User, User.id == Message.sender_id)
PAGED_MESSAGES = PagedStatement(
    SELECT_MESSAGES.where(Message.thread_id == bindparam("thread_id")), Message.sent_at, Message.id
)
SELECT_MESSAGE = SELECT_MESSAGES.where(Message.id == bindparam("message_id"))
INSERT_MESSAGE = insert(Message).on_conflict_do_nothing().returning(Message.id)


def check_access(principal: Principal, thread_id: uuid.UUID, member_id: uuid.UUID | None) -> None:
    """Answer alike for a missing thread (`member_id` is None) and for another member's."""
    if member_id is None or (principal.role is not Role.COACH and principal.user_id != member_id):
        raise NotFoundError("thread", thread_id)


def lock_thread(principal: Principal, thread_id: uuid.UUID) -> Thread:
    thread = db.session.get(Thread, thread_id, with_for_update=True)
    if thread is None:
        raise NotFoundError("thread", thread_id)
    check_access(principal, thread_id, thread.member_id)
    return thread


def get_sent_time(thread: Thread, message_id: uuid.UUID) -> datetime:
    sent_at = db.session.scalar(
        select(Message.sent_at).where(Message.id == message_id, Message.thread_id == thread.id)
    )
    if sent_at is None:
        raise NotFoundError("message", message_id)
    return sent_at


def notify_participants(thread: Thread) -> None:
    notify_change("chat", get_user_room(thread.member_id), get_role_room(Role.COACH))


def notify_inbox() -> None:
    notify_change("inbox", get_role_room(Role.COACH))


def get_thread(principal: Principal, thread_id: uuid.UUID) -> Any:
    parameters = {"thread_id": thread_id, "is_coach": principal.role is Role.COACH}
    thread = execute_statement(SELECT_THREAD, parameters).one_or_none()
    check_access(principal, thread_id, thread.member_id if thread else None)
    return thread


def list_messages(
    principal: Principal, thread_id: uuid.UUID, cursor: Cursor | None, limit: int
) -> Page[Any]:
    member_id = execute_statement(SELECT_MEMBER_ID, {"thread_id": thread_id}).scalar()
    check_access(principal, thread_id, member_id)
    return PAGED_MESSAGES.fetch_page(cursor, limit, thread_id=thread_id)


def send_message(
    principal: Principal, thread_id: uuid.UUID, message_id: uuid.UUID, text: str
) -> Any:
    """Store the message. A repeated `message_id` changes nothing and returns the stored one."""
    thread = lock_thread(principal, thread_id)
    is_from_coach = principal.role is Role.COACH
    sent_at = get_current_time()
    if thread.last_message_at:
        # Keep the order of arrival even if the clocks of two servers differ.
        sent_at = max(sent_at, thread.last_message_at + timedelta(microseconds=1))
    values = {
        "id": message_id,
        "thread_id": thread_id,
        "sender_id": principal.user_id,
        "is_from_coach": is_from_coach,
        "text": text,
        "sent_at": sent_at,
    }
    if execute_statement(INSERT_MESSAGE, values).scalar():
        thread.last_message_at = sent_at
        thread.awaiting_since = None if is_from_coach else (thread.awaiting_since or sent_at)
        notify_participants(thread)
        notify_inbox()
    message = execute_statement(SELECT_MESSAGE, {"message_id": message_id}).one()
    if (message.thread_id, message.sender_id) != (thread_id, principal.user_id):
        raise IdConflictError("message", message_id)
    return message


def mark_messages_read(
    principal: Principal, thread_id: uuid.UUID, last_message_id: uuid.UUID
) -> None:
    """Mark the other side's messages as read, up to and including `last_message_id`."""
    thread = lock_thread(principal, thread_id)
    read_message_ids = db.session.scalars(
        update(Message)
        .where(
            Message.thread_id == thread_id,
            Message.read_at.is_(None),
            Message.is_from_coach != (principal.role is Role.COACH),
            Message.sent_at <= get_sent_time(thread, last_message_id),
        )
        .values(read_at=get_current_time())
        .returning(Message.id)
    ).all()
    if read_message_ids:
        notify_participants(thread)


def dismiss_messages(
    principal: Principal, thread_id: uuid.UUID, last_message_id: uuid.UUID
) -> None:
    """Record that no reply is needed up to `last_message_id`. A later message still awaits one."""
    thread = lock_thread(principal, thread_id)
    if thread.awaiting_since is None:
        return
    thread.awaiting_since = db.session.scalar(
        select(func.min(Message.sent_at)).where(
            Message.thread_id == thread_id,
            Message.sent_at >= thread.awaiting_since,
            Message.sent_at > get_sent_time(thread, last_message_id),
        )
    )
    notify_participants(thread)
    notify_inbox()
