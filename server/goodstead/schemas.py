"""Base schemas and the fields that several packages use."""

import re
from datetime import UTC, datetime
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate
from marshmallow.utils import get_value

MAX_PAGE_SIZE = 100
# The characters that JavaScript's String.prototype.trim removes, so both sides count alike.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class RequestSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ResponseSchema(RequestSchema):
    """Every field is always present. A field that can be null sets `allow_none`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        """marshmallow tries `obj[attr]` first, which raises an exception for each cell of a Row."""
        if isinstance(obj, dict):
            return obj.get(attr, default)
        return get_value(obj, attr, default) if "." in attr else getattr(obj, attr, default)


class Text(fields.String):
    """User-entered text that PostgreSQL can store, with its length in code points."""

    def __init__(
        self, *, min_length: int = 1, max_length: int, trim: bool = True, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, validate.Length(min_length, max_length))
        self.trim = trim

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if UNSTORABLE_CHARACTER.search(text):
            raise ValidationError("Must not contain NUL characters or unpaired surrogates.")
        return text.strip(WHITESPACE) if self.trim else text


class ClientTime(fields.AwareDateTime):
    """A time from a phone's clock, within the range that PostgreSQL and psycopg accept."""

    def __init__(self, **kwargs: Any) -> None:
        bounds = validate.Range(datetime(1970, 1, 1, tzinfo=UTC), datetime(3000, 1, 1, tzinfo=UTC))
        super().__init__(validate=bounds, **kwargs)
