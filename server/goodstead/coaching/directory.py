"""The coaches' member directory."""

import uuid
from functools import lru_cache
from typing import Any

from sqlalchemy import Executable, Integer, bindparam, desc, func, select, tuple_, union_all
from sqlalchemy.orm import aliased

from goodstead.accounts.models import Profile, User
from goodstead.pagination import Page
from goodstead.programmes.models import PainFlag
from goodstead.search import (
    build_word_parameters,
    disable_generic_plans,
    escape_like_pattern,
    match_pattern,
    match_words,
)
from goodstead.statements import execute_statement

ROW_COUNT = bindparam("row_count", type_=Integer)
HAS_PREFIX = match_pattern(User.search_text, "prefix")
SELECT_MEMBERS = (
    select(
        User.id,
        User.display_name,
        User.email,
        User.search_text,
        Profile.birth_year,
        Profile.level,
        HAS_PREFIX.label("has_prefix"),
        select(PainFlag.id)
        .where(PainFlag.user_id == User.id, PainFlag.resolved_at.is_(None))
        .exists()
        .label("has_open_flag"),
    )
    .join(Profile)
    .where(User.deleted_at.is_(None))
    .order_by(User.search_text, User.id)
    .limit(ROW_COUNT)
)
CURSOR_USER = aliased(User)
CURSOR_TEXT = (
    select(CURSOR_USER.search_text).where(CURSOR_USER.id == bindparam("cursor")).scalar_subquery()
)
CURSOR_HAS_PREFIX = match_pattern(CURSOR_TEXT, "prefix")
IS_AFTER_CURSOR = tuple_(User.search_text, User.id) > tuple_(CURSOR_TEXT, bindparam("cursor"))


@lru_cache
def build_statement(word_count: int, has_cursor: bool) -> Executable:
    """Select the prefix matches, and the other matches only if those do not fill the page.

    A common first name is then one range of the name index, however many members have it.
    """
    prefix_matches = SELECT_MEMBERS.where(HAS_PREFIX)
    other_matches = SELECT_MEMBERS.where(~HAS_PREFIX, *match_words(User.search_text, word_count))
    if has_cursor:
        prefix_matches = prefix_matches.where(CURSOR_HAS_PREFIX, IS_AFTER_CURSOR)
        other_matches = other_matches.where(CURSOR_HAS_PREFIX | IS_AFTER_CURSOR)
    first_rows = prefix_matches.cte()
    first_row_count = select(func.count()).select_from(first_rows).scalar_subquery()
    later_rows = other_matches.where(first_row_count < ROW_COUNT)
    return union_all(select(first_rows), later_rows).order_by(
        desc("has_prefix"), "search_text", "id"
    )


def search_members(search: str, cursor: uuid.UUID | None, limit: int) -> Page[Any]:
    """List by name the members whose name or e-mail contains every word of `search`.

    Names that start with `search` come first. `cursor` is the id of the previous page's last row.
    """
    words = search.split()
    parameters = {
        **build_word_parameters(words),
        "prefix": f"{escape_like_pattern(' '.join(words))}%",
        "cursor": cursor,
        "row_count": limit + 1,
    }
    disable_generic_plans()
    rows = execute_statement(build_statement(len(words), cursor is not None), parameters).all()
    return Page(rows[:limit], str(rows[limit - 1].id) if len(rows) > limit else None)
