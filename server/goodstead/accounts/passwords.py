"""Changing a password, and resetting it with an e-mailed code."""

import hmac
import secrets
from datetime import datetime, timedelta

from werkzeug.security import check_password_hash, generate_password_hash

from goodstead.accounts.authentication import Principal
from goodstead.accounts.models import PasswordReset, User
from goodstead.accounts.profiles import lock_user
from goodstead.accounts.schemas import RESET_CODE_LENGTH
from goodstead.accounts.service import AuthSession, lock_user_by_email, start_auth_session
from goodstead.accounts.tokens import revoke_user_devices
from goodstead.clock import get_current_time
from goodstead.context import get_config
from goodstead.errors import InvalidFieldError
from goodstead.extensions import db
from goodstead.transactions import commit_transaction

RESET_CODE_LIFETIME = timedelta(minutes=15)
MAX_FAILURE_COUNT = 10
FAILURE_WINDOW = timedelta(hours=24)


def change_password(principal: Principal, current_password: str, new_password: str) -> None:
    user = lock_user(principal.user_id)
    if not check_password_hash(user.password_hash, current_password):
        message = "currentPassword is incorrect"
        raise InvalidFieldError("currentPassword", "incorrect_password", message)
    user.password_hash = generate_password_hash(new_password)
    revoke_user_devices(user.id, except_device_id=principal.device_id)


def hash_reset_code(user: User, code: str) -> str:
    """Hash `code` with the current password hash, so that any password change invalidates it."""
    message = f"password-reset:{user.password_hash}:{code}"
    return hmac.new(get_config().secret_key.encode(), message.encode(), "sha256").hexdigest()


def get_recent_failure_times(reset: PasswordReset) -> list[datetime]:
    window_start = get_current_time() - FAILURE_WINDOW
    return [failure_time for failure_time in reset.failure_times if failure_time > window_start]


def is_locked_out(reset: PasswordReset) -> bool:
    return len(get_recent_failure_times(reset)) >= MAX_FAILURE_COUNT


def create_reset_code(user: User) -> str | None:
    """Replace the locked `user`'s reset code. Return None after too many wrong codes."""
    reset = db.session.get(PasswordReset, user.id)
    if reset and is_locked_out(reset):
        return None
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    reset = reset or PasswordReset(user_id=user.id)
    reset.code_hash = hash_reset_code(user, code)
    reset.expires_at = get_current_time() + RESET_CODE_LIFETIME
    db.session.add(reset)
    return code


def verify_reset_code(user: User, code: str) -> bool:
    reset = db.session.get(PasswordReset, user.id)
    if reset is None or reset.expires_at <= get_current_time() or is_locked_out(reset):
        return False
    if hmac.compare_digest(reset.code_hash, hash_reset_code(user, code)):
        return True
    reset.failure_times = [*get_recent_failure_times(reset), get_current_time()]
    # The error response that follows would otherwise roll the failure back.
    commit_transaction()
    return False


def reset_password(email: str, code: str, password: str, cancel_deletion: bool) -> AuthSession:
    # Hash first: its cost then hides the difference between a known and an unknown address.
    password_hash = generate_password_hash(password)
    user = lock_user_by_email(email)
    if user is None or not verify_reset_code(user, code):
        message = f"code is wrong or expired, or follows {MAX_FAILURE_COUNT} wrong codes in a day"
        raise InvalidFieldError("code", "invalid_reset_code", message)
    user.password_hash = password_hash
    revoke_user_devices(user.id)
    return start_auth_session(user, cancel_deletion)
