"""How the community shows a user."""

import uuid
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Row, and_

from goodstead.accounts.models import Role, User
from goodstead.community.models import ItemModel

AUTHOR_COLUMNS = (
    User.id.label("author_id"),
    User.display_name.label("author_name"),
    User.role.label("author_role"),
)


@dataclass(frozen=True)
class Author:
    id: uuid.UUID
    name: str
    is_coach: bool


def build_author_join_condition(model: ItemModel) -> ColumnElement[bool]:
    """For an outer join, which leaves AUTHOR_COLUMNS null once the account is deleted."""
    return and_(User.id == model.author_id, User.deleted_at.is_(None))


def abbreviate_name(display_name: str) -> str:
    """Return the first name and the last name's initial, such as "David O."."""
    names = display_name.split()
    return f"{names[0]} {names[-1][0].upper()}." if len(names) > 1 else display_name


def build_author(user_id: uuid.UUID | None, display_name: str, role: Role) -> Author | None:
    """Return None for a former member."""
    if user_id is None:
        return None
    return Author(user_id, abbreviate_name(display_name), role is Role.COACH)


def read_author(row: Row[*tuple[Any, ...]]) -> Author | None:
    """`row` must have AUTHOR_COLUMNS."""
    return build_author(row.author_id, row.author_name, row.author_role)
