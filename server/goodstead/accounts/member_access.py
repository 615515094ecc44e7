"""The guard of the routes through which a coach reads or edits one member."""

import uuid
from collections.abc import Callable
from functools import wraps
from typing import Any, TypeVar

from sqlalchemy import bindparam, select

from goodstead.accounts.models import User
from goodstead.errors import NotFoundError
from goodstead.statements import execute_statement

R = TypeVar("R")

SELECT_DELETED_USER = select(User.id).where(
    User.id == bindparam("member_id"), User.deleted_at.is_not(None)
)


def hide_deleted_member(view: Callable[..., R]) -> Callable[..., R]:
    """Answer 404 from the moment that `member_id` asks for deletion, before the purge."""

    @wraps(view)
    def check_member(member_id: uuid.UUID, **kwargs: Any) -> R:
        if execute_statement(SELECT_DELETED_USER, {"member_id": member_id}).first():
            raise NotFoundError("member", member_id)
        return view(member_id=member_id, **kwargs)

    return check_member
