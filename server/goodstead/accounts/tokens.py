"""Issuing and revoking JSON Web Tokens."""

import uuid
from dataclasses import dataclass
from datetime import timedelta

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import ColumnElement, delete

from goodstead.accounts.models import RefreshToken, User
from goodstead.extensions import db
from goodstead.realtime import disconnect_devices

REFRESH_TOKEN_LIFETIME = timedelta(days=90)
# The claim that holds the id of the device's RefreshToken row.
DEVICE_CLAIM = "sid"
ROLE_CLAIM = "role"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def sign_tokens(user: User, device_id: uuid.UUID) -> TokenPair:
    claims = {DEVICE_CLAIM: str(device_id), ROLE_CLAIM: user.role}
    return TokenPair(
        access_token=create_access_token(str(user.id), additional_claims=claims),
        refresh_token=create_refresh_token(str(user.id), additional_claims=claims),
    )


def register_device(user: User) -> TokenPair:
    device = RefreshToken(user_id=user.id)
    db.session.add(device)
    db.session.flush()
    return sign_tokens(user, device.id)


def revoke_matching_devices(*criteria: ColumnElement[bool]) -> None:
    statement = delete(RefreshToken).where(*criteria).returning(RefreshToken.id)
    disconnect_devices(db.session.scalars(statement).all())


def revoke_device(device_id: uuid.UUID) -> None:
    revoke_matching_devices(RefreshToken.id == device_id)


def revoke_user_devices(user_id: uuid.UUID, except_device_id: uuid.UUID | None = None) -> None:
    revoke_matching_devices(RefreshToken.user_id == user_id, RefreshToken.id != except_device_id)
