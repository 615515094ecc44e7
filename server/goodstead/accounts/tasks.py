from celery import shared_task
from sqlalchemy import delete

from goodstead.accounts.deletion import purge_due_users
from goodstead.accounts.models import PasswordReset, RefreshToken
from goodstead.accounts.passwords import FAILURE_WINDOW
from goodstead.accounts.reset_emails import send_due_reset_emails
from goodstead.accounts.tokens import REFRESH_TOKEN_LIFETIME
from goodstead.clock import get_current_time
from goodstead.extensions import db


@shared_task
def send_reset_codes() -> None:
    """Run after each request, and periodically to retry."""
    send_due_reset_emails()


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
