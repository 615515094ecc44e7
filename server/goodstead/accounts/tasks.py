from celery import shared_task
from sqlalchemy import delete

from goodstead.accounts.deletion import purge_due_users
from goodstead.accounts.models import PasswordReset, RefreshToken
from goodstead.accounts.passwords import FAILURE_WINDOW, RESET_CODE_LIFETIME, create_reset_code
from goodstead.accounts.service import lock_user_by_email
from goodstead.accounts.tokens import REFRESH_TOKEN_LIFETIME
from goodstead.clock import get_current_time
from goodstead.context import get_services
from goodstead.extensions import db
from goodstead.mail import Email
from goodstead.transactions import commit_transaction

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


@shared_task(autoretry_for=(OSError,), retry_backoff=5)
def send_reset_code(email: str) -> None:
    """Look `email` up here, so that the request does the same work for an unknown address."""
    user = lock_user_by_email(email)
    if user is None:
        return
    code = create_reset_code(user)
    # Store the code and release the user's row before waiting for the mail server.
    commit_transaction()
    get_services().mailer.send(compose_reset_email(email, code))


@shared_task
def purge_deleted_accounts() -> None:
    purge_due_users()


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(
        delete(RefreshToken).where(RefreshToken.last_used_at < now - REFRESH_TOKEN_LIFETIME)
    )
    db.session.execute(delete(PasswordReset).where(PasswordReset.expires_at < now - FAILURE_WINDOW))
