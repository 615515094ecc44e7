"""Keyset pagination over a time column and an id column."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter
from typing import Any, Generic, NamedTuple, TypeVar

from marshmallow import ValidationError, fields, validate
from sqlalchemy import Integer, Select, asc, bindparam, desc, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from goodstead.schemas import MAX_PAGE_SIZE, ClientTime, RequestSchema, Text
from goodstead.statements import execute_statement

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


class SearchQuerySchema(PageQuerySchema):
    """The query of a searchable list whose cursor is the id of the previous page's last item."""

    search = Text(min_length=0, max_length=254, load_default="")
    cursor = fields.UUID(load_default=None, allow_none=False)  # type: ignore[assignment]


class PagedStatement:
    """`statement`, prepared for paging. It must select `time_column` and `id_column`."""

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        time_column: InstrumentedAttribute[Any],
        id_column: InstrumentedAttribute[Any],
        *,
        oldest_first: bool = False,
    ) -> None:
        self.get_key = attrgetter(time_column.key, id_column.key)
        direction = asc if oldest_first else desc
        ordering = direction(time_column), direction(id_column)
        # PostgreSQL plans a prepared statement again on each execution if its LIMIT is a parameter.
        row_count = bindparam("row_count", type_=Integer, literal_execute=True)
        self.first_page = statement.order_by(*ordering).limit(row_count)
        key = tuple_(time_column, id_column)
        cursor = tuple_(
            bindparam("cursor_time", type_=time_column.type),
            bindparam("cursor_id", type_=id_column.type),
        )
        self.later_page = self.first_page.where(key > cursor if oldest_first else key < cursor)

    def fetch_page(self, cursor: Cursor | None, limit: int, **parameters: Any) -> Page[Any]:
        """Return the rows after `cursor`. `parameters` are the statement's own."""
        parameters["row_count"] = limit + 1
        if cursor:
            parameters |= {"cursor_time": cursor.time, "cursor_id": cursor.id}
        rows = execute_statement(self.later_page if cursor else self.first_page, parameters).all()
        if len(rows) <= limit:
            return Page(rows, None)
        last_time, last_id = self.get_key(rows[limit - 1])
        return Page(rows[:limit], f"{last_time:%Y-%m-%dT%H:%M:%S.%fZ}_{last_id}")
