"""Registration, sign-in and token refresh."""

import secrets
import uuid
from dataclasses import dataclass

from sqlalchemy import or_, select, update
from sqlalchemy.dialects.postgresql import insert
from werkzeug.security import check_password_hash, generate_password_hash

from goodstead.accounts.authentication import Principal
from goodstead.accounts.models import DELETION_GRACE_PERIOD, RefreshToken, Role, User
from goodstead.accounts.tokens import TokenPair, register_device, sign_tokens
from goodstead.clock import get_current_time
from goodstead.coaching.models import Thread
from goodstead.errors import ApiError
from goodstead.extensions import db

# Checked for an unknown e-mail address, so that the response time does not reveal it.
DUMMY_PASSWORD_HASH = generate_password_hash(secrets.token_hex())


@dataclass(frozen=True)
class UserSummary:
    id: uuid.UUID
    email: str
    display_name: str
    role: Role
    thread_id: uuid.UUID | None
    has_profile: bool


@dataclass(frozen=True)
class AuthSession:
    tokens: TokenPair
    user: UserSummary


def summarise_user(user: User) -> UserSummary:
    return UserSummary(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        role=user.role,
        thread_id=db.session.scalar(select(Thread.id).where(Thread.member_id == user.id)),
        has_profile=user.profile is not None,
    )


def create_user(display_name: str, email: str, password: str, role: Role) -> User:
    user = db.session.scalar(
        insert(User)
        .values(
            display_name=display_name,
            email=email,
            password_hash=generate_password_hash(password),
            role=role,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        message = "email is already registered"
        raise ApiError(409, "email_taken", message, {"email": [message]})
    if role is Role.MEMBER:
        db.session.add(Thread(member_id=user.id))
    return user


def register_member(display_name: str, email: str, password: str) -> AuthSession:
    user = create_user(display_name, email, password, Role.MEMBER)
    user.terms_accepted_at = get_current_time()
    return AuthSession(register_device(user), summarise_user(user))


def lock_user_by_email(email: str) -> User | None:
    """Return the user with `email` if they may sign in, with their row locked."""
    return db.session.scalar(
        select(User)
        .where(
            User.email == email,
            User.deactivated_at.is_(None),
            or_(
                User.deleted_at.is_(None),
                User.deleted_at > get_current_time() - DELETION_GRACE_PERIOD,
            ),
        )
        .with_for_update(key_share=True)
    )


def start_auth_session(user: User, cancel_deletion: bool) -> AuthSession:
    """Sign in a user whose identity has been verified."""
    if user.deleted_at and not cancel_deletion:
        message = "account is scheduled for deletion; set cancelDeletion to keep it"
        raise ApiError(409, "deletion_pending", message)
    user.deleted_at = None
    return AuthSession(register_device(user), summarise_user(user))


def sign_in(email: str, password: str, cancel_deletion: bool) -> AuthSession:
    user = lock_user_by_email(email)
    is_match = check_password_hash(user.password_hash if user else DUMMY_PASSWORD_HASH, password)
    if user is None or not is_match:
        raise ApiError(401, "invalid_credentials", "email or password is incorrect")
    return start_auth_session(user, cancel_deletion)


def rename_user(user_id: uuid.UUID, display_name: str) -> UserSummary:
    user = db.session.get_one(User, user_id)
    user.display_name = display_name
    return summarise_user(user)


def refresh_auth_session(principal: Principal) -> AuthSession:
    """Sign new tokens. The presented token stays valid, so a lost response can be retried."""
    db.session.execute(
        update(RefreshToken)
        .where(RefreshToken.id == principal.device_id)
        .values(last_used_at=get_current_time())
    )
    user = db.session.get_one(User, principal.user_id)
    return AuthSession(sign_tokens(user, principal.device_id), summarise_user(user))
