"""Bearer token authentication and role checks."""

import uuid
from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Literal, ParamSpec, TypeVar, cast

import jwt
from flask import current_app, g, request
from sqlalchemy import bindparam, select

from goodstead.accounts.models import RefreshToken, Role
from goodstead.accounts.tokens import DEVICE_CLAIM, ROLE_CLAIM
from goodstead.errors import ApiError
from goodstead.statements import execute_statement

P = ParamSpec("P")
R = TypeVar("R")
TokenType = Literal["access", "refresh"]

SELECT_DEVICE = select(RefreshToken.id).where(RefreshToken.id == bindparam("device_id"))


@dataclass(frozen=True)
class Principal:
    """The authenticated caller."""

    user_id: uuid.UUID
    role: Role
    device_id: uuid.UUID


def authenticate_token(token: str, token_type: TokenType = "access") -> Principal:
    try:
        # Flask-JWT-Extended's decode_token would parse the token three times.
        claims = jwt.decode(token, current_app.config["JWT_SECRET_KEY"], algorithms=["HS256"])
    except jwt.PyJWTError as error:
        raise ApiError(401, "invalid_token", f"bearer token is invalid: {error}") from error
    if claims["type"] != token_type:
        raise ApiError(401, "invalid_token", f"token type must be {token_type}")
    device_id = uuid.UUID(claims[DEVICE_CLAIM])
    if execute_statement(SELECT_DEVICE, {"device_id": device_id}).first() is None:
        raise ApiError(401, "invalid_token", "bearer token is revoked")
    return Principal(uuid.UUID(claims["sub"]), Role(claims[ROLE_CLAIM]), device_id)


def require_role(
    *roles: Role, token_type: TokenType = "access"
) -> Callable[[Callable[P, R]], Callable[P, R]]:
    """Answer 401 without a valid token, and 403 if the caller's role is not in `roles`."""

    def decorate_view(view: Callable[P, R]) -> Callable[P, R]:
        @wraps(view)
        def authorise_request(*args: P.args, **kwargs: P.kwargs) -> R:
            token = request.headers.get("Authorization", "").removeprefix("Bearer ")
            principal = authenticate_token(token, token_type)
            if principal.role not in roles:
                message = f"role must be one of {', '.join(roles)}; got {principal.role}"
                raise ApiError(403, "forbidden", message)
            g.principal = principal
            return view(*args, **kwargs)

        return authorise_request

    return decorate_view


def get_principal() -> Principal:
    """Return the caller of a view that `require_role` decorates."""
    return cast(Principal, g.principal)
