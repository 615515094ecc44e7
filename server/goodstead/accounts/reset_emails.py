"""E-mailing reset codes. Requests wait in PostgreSQL, so a Redis or SMTP outage only delays one."""

import logging
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from goodstead.accounts.models import ResetCodeRequest
from goodstead.accounts.passwords import RESET_CODE_LIFETIME, create_reset_code
from goodstead.accounts.service import lock_user_by_email
from goodstead.clock import get_current_time
from goodstead.context import get_services
from goodstead.extensions import db
from goodstead.mail import Email
from goodstead.transactions import commit_transaction

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=1)
RETRY_PERIOD = timedelta(hours=6)

RESET_CODE_BODY = """Hello,

Here is your code for choosing a new Goodstead password:

{code}

Type it into the app within {minutes} minutes. We will never ask you for it by phone or email.

If you didn’t ask for this code, you can ignore this email. Your password stays the same.
"""
LOCKED_OUT_BODY = """Hello,

Someone asked for a code to reset your Goodstead password. Too many wrong codes have been tried, \
so we have paused password resets to keep your account safe. Please ask again in 24 hours.

Your password stays the same, and you can still sign in with it.
"""


def compose_reset_email(recipient: str, code: str | None) -> Email:
    if code is None:
        return Email(recipient, "Goodstead password resets are paused", LOCKED_OUT_BODY)
    body = RESET_CODE_BODY.format(code=code, minutes=RESET_CODE_LIFETIME.seconds // 60)
    return Email(recipient, "Your Goodstead code", body)


def queue_reset_email(email: str) -> None:
    """Store the request without a look-up, so that an unknown `email` takes the same time."""
    now = get_current_time()
    times = {"requested_at": now, "next_attempt_at": now}
    statement = insert(ResetCodeRequest).values(email=email, **times)
    db.session.execute(statement.on_conflict_do_update(index_elements=["email"], set_=times))


def lock_due_request() -> ResetCodeRequest | None:
    return db.session.scalar(
        select(ResetCodeRequest)
        .where(ResetCodeRequest.next_attempt_at <= get_current_time())
        .order_by(ResetCodeRequest.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def send_reset_email(request: ResetCodeRequest) -> None:
    email, requested_at, now = request.email, request.requested_at, get_current_time()
    user = lock_user_by_email(email)
    if user and now - requested_at < RETRY_PERIOD:
        code = create_reset_code(user)
        request.next_attempt_at = now + RETRY_DELAY
        # Store the code and the retry, and release the locks, before waiting for the mail server.
        commit_transaction()
        get_services().mailer.send(compose_reset_email(email, code))
    # A request that arrived in the meantime has a later requested_at, and stays.
    db.session.execute(delete(ResetCodeRequest).filter_by(email=email, requested_at=requested_at))
    commit_transaction()


def send_due_reset_emails() -> None:
    while request := lock_due_request():
        try:
            send_reset_email(request)
        except OSError:
            logger.exception("reset code e-mail failed")
