"""Sends the scheduled e-mails. They name no other person, health answer or message text."""

import logging
from datetime import timedelta

from sqlalchemy import bindparam, select

from goodstead.accounts.models import User
from goodstead.clock import get_current_time
from goodstead.coaching.email_scheduling import IS_ACTIVE_USER
from goodstead.coaching.models import EmailDelivery, EmailKind
from goodstead.context import get_services
from goodstead.extensions import db
from goodstead.mail import Email
from goodstead.transactions import commit_transaction

logger = logging.getLogger(__name__)

MIN_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(minutes=30)
RETRY_PERIOD = timedelta(days=3)

SUBJECTS_AND_TEXTS = {
    EmailKind.FLAG_OPENED: (
        "A member needs a coach",
        "A member has been flagged. Please open Goodstead: they are at the top of the inbox.",
    ),
    EmailKind.FLAG_OVERDUE: (
        "A member has been waiting for 24 hours",
        "A flag from a day ago hasn’t been followed up yet. Please open the inbox in Goodstead.",
    ),
    EmailKind.UNREAD_REPLY: (
        "You have a message from your coach",
        "One of your coaches has written to you. Open Goodstead and tap Coach to read it.",
    ),
    EmailKind.INACTIVITY: (
        "Your next session is ready when you are",
        "There’s nothing to catch up on. Whenever you feel like moving, a session is waiting for "
        "you in Goodstead, and ten minutes is plenty.\n\n"
        "To stop these emails, open Profile and settings in the app, then Notifications.",
    ),
}

SELECT_NEXT_DELIVERY = (
    select(EmailDelivery, User)
    .join(User)
    .where(EmailDelivery.next_attempt_at <= bindparam("now"), IS_ACTIVE_USER)
    # Flags go ahead of a backlog of reminders.
    .order_by(EmailDelivery.kind != EmailKind.FLAG_OPENED, EmailDelivery.next_attempt_at)
    .limit(1)
    .with_for_update(of=EmailDelivery, skip_locked=True)
)


def compose_email(kind: EmailKind, recipient: User) -> Email:
    subject, text = SUBJECTS_AND_TEXTS[kind]
    body = f"Hello {recipient.display_name},\n\n{text}\n\nThe Goodstead team\n"
    return Email(recipient.email, subject, body)


def postpone_delivery(delivery: EmailDelivery) -> None:
    """Wait as long again as the delivery has been pending, and abandon it after RETRY_PERIOD."""
    now = get_current_time()
    age = now - delivery.created_at
    delay = min(max(age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    delivery.next_attempt_at = now + delay if age < RETRY_PERIOD else None


def send_pending_emails() -> None:
    """Commit after each e-mail, so that one failure neither loses nor repeats another."""
    parameters = {"now": get_current_time()}
    while row := db.session.execute(SELECT_NEXT_DELIVERY, parameters).one_or_none():
        delivery, recipient = row
        try:
            get_services().mailer.send(compose_email(delivery.kind, recipient))
        except Exception as error:
            # The error's text can hold the recipient's address.
            logger.error("e-mail delivery %s failed with %s", delivery.id, type(error).__name__)
            postpone_delivery(delivery)
        else:
            delivery.sent_at = get_current_time()
            delivery.next_attempt_at = None
        commit_transaction()
