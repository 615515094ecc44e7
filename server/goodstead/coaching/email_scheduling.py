"""Finds the e-mails that are due, and records an `EmailDelivery` for each."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Exists, Select, SQLColumnExpression, func, literal, select, true
from sqlalchemy.dialects.postgresql import insert

from goodstead.accounts.models import Profile, Role, User
from goodstead.clock import get_current_time
from goodstead.coaching.inbox import SELECT_OPEN_FLAGS
from goodstead.coaching.models import EmailDelivery, EmailKind, EmailPreferences, Message, Thread
from goodstead.extensions import db
from goodstead.programmes.models import PainFlag, SessionLog

FLAG_EMAIL_DELAYS = {
    EmailKind.FLAG_OPENED: timedelta(0),
    EmailKind.FLAG_OVERDUE: timedelta(hours=24),
}
UNREAD_REPLY_DELAY = timedelta(minutes=15)
INACTIVITY_DELAY = timedelta(weeks=1)

IS_ACTIVE_USER = User.deleted_at.is_(None) & User.deactivated_at.is_(None)


def insert_deliveries(kind: EmailKind, due_rows: Select[Any, Any, Any]) -> None:
    """`due_rows` selects the recipient id, the source id and the time of the triggering event."""
    now = get_current_time()
    columns = ["recipient_id", "source_id", "occurred_at"]
    columns += ["id", "kind", "created_at", "next_attempt_at"]
    rows = due_rows.add_columns(
        func.gen_random_uuid(), literal(kind.value), literal(now), literal(now)
    )
    db.session.execute(insert(EmailDelivery).from_select(columns, rows).on_conflict_do_nothing())


def has_delivery_since(kind: EmailKind, time: SQLColumnExpression[Any]) -> Exists:
    """Whether an e-mail of `kind` was scheduled after `time` for the enclosing query's user."""
    return (
        select(EmailDelivery.id)
        .where(
            EmailDelivery.recipient_id == User.id,
            EmailDelivery.kind == kind,
            EmailDelivery.created_at >= time,
        )
        .correlate_except(EmailDelivery)
        .exists()
    )


def schedule_flag_emails() -> None:
    """Tell every coach about each opening of a flag, and again if it stays open."""
    open_flags = SELECT_OPEN_FLAGS.subquery()
    for kind, delay in FLAG_EMAIL_DELAYS.items():
        insert_deliveries(
            kind,
            select(User.id, open_flags.c.id, open_flags.c.opened_at)
            .join_from(User, open_flags, true())
            .where(
                User.role == Role.COACH,
                IS_ACTIVE_USER,
                open_flags.c.opened_at <= get_current_time() - delay,
            ),
        )


def schedule_unread_reply_emails() -> None:
    """One e-mail covers every reply that was sent before it."""
    insert_deliveries(
        EmailKind.UNREAD_REPLY,
        select(User.id, Thread.id, func.min(Message.sent_at))
        .join_from(Message, Thread)
        .join(User, User.id == Thread.member_id)
        .where(
            IS_ACTIVE_USER,
            Message.is_from_coach,
            Message.read_at.is_(None),
            Message.sent_at <= get_current_time() - UNREAD_REPLY_DELAY,
            ~has_delivery_since(EmailKind.UNREAD_REPLY, Message.sent_at),
        )
        .group_by(User.id, Thread.id),
    )


def schedule_inactivity_emails() -> None:
    """Remind a member once per period of inactivity. A member with an open flag should rest."""
    last_session_at = (
        select(func.max(SessionLog.completed_at))
        .where(SessionLog.user_id == User.id)
        .correlate(User)
        .scalar_subquery()
    )
    last_active_at = func.coalesce(last_session_at, Profile.health_consent_at)
    open_flags = select(PainFlag.id).where(
        PainFlag.user_id == User.id, PainFlag.resolved_at.is_(None)
    )
    insert_deliveries(
        EmailKind.INACTIVITY,
        select(User.id, Profile.user_id, last_active_at)
        .join_from(User, Profile)
        .outerjoin(EmailPreferences, EmailPreferences.user_id == User.id)
        .where(
            IS_ACTIVE_USER,
            EmailPreferences.inactivity_reminder.is_not(False),
            last_active_at <= get_current_time() - INACTIVITY_DELAY,
            ~open_flags.exists(),
            ~has_delivery_since(EmailKind.INACTIVITY, last_active_at),
        ),
    )
