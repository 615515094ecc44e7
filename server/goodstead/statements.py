"""Executing statements that return rows rather than entities."""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import CursorResult, Executable

from goodstead.extensions import db


def execute_statement(
    statement: Executable, parameters: Mapping[str, Any] | Sequence[Mapping[str, Any]] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Execute `statement` in the session's transaction, without the cost of the ORM's loader.

    Build `statement` once, at module level, with `bindparam`: building a statement and its cache
    key costs more than executing it. Entities that the session has loaded are not refreshed.
    """
    session = db.session()
    session.flush()
    return session.connection().execute(statement, parameters)
