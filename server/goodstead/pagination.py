"""Keyset pagination over a time column and an id column."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, NamedTuple, TypeVar

from marshmallow import ValidationError, fields, validate
from sqlalchemy import Select, asc, desc, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from goodstead.extensions import db
from goodstead.schemas import MAX_PAGE_SIZE, ClientTime, RequestSchema

ItemT = TypeVar("ItemT")


class Cursor(NamedTuple):
    time: datetime
    id: uuid.UUID


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


class CursorField(fields.String):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        time_text, _, id_text = super()._deserialize(value, *args, **kwargs).partition("_")
        try:
            return Cursor(ClientTime().deserialize(time_text), uuid.UUID(id_text))
        except (ValueError, ValidationError) as error:
            raise ValidationError("Must be the nextCursor of an earlier page.") from error


class PageQuerySchema(RequestSchema):
    cursor = CursorField(load_default=None, allow_none=False)
    limit = fields.Integer(load_default=20, validate=validate.Range(1, MAX_PAGE_SIZE))


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[Any],
    id_column: InstrumentedAttribute[Any],
    cursor: Cursor | None,
    limit: int,
    *,
    oldest_first: bool = False,
) -> Page[Any]:
    """Return the rows after `cursor`. `statement` must select `time_column` and `id_column`."""
    if cursor:
        key = tuple_(time_column, id_column)
        statement = statement.where(key > tuple(cursor) if oldest_first else key < tuple(cursor))
    direction = asc if oldest_first else desc
    statement = statement.order_by(direction(time_column), direction(id_column)).limit(limit + 1)
    rows = db.session.execute(statement).all()
    if len(rows) <= limit:
        return Page(rows, None)
    last_row = rows[limit - 1]._mapping
    return Page(
        rows[:limit], f"{last_row[time_column]:%Y-%m-%dT%H:%M:%S.%fZ}_{last_row[id_column]}"
    )
