"""Parsers for a manifest's cells. Each raises ValueError with a message for the editor."""

import re
import unicodedata
from collections.abc import Iterable, Mapping
from contextlib import suppress
from datetime import datetime
from itertools import product
from zoneinfo import ZoneInfo

from goodstead.content.editing.schemas import MAX_EQUIPMENT_COUNT
from goodstead.content.importing.manifest import normalise_name
from goodstead.content.schemas import CONTRAINDICATIONS

BOOLEANS = {"yes": True, "y": True, "true": True, "1": True}
BOOLEANS |= {"no": False, "n": False, "false": False, "0": False}
# The app's words, where they differ from the id.
POSTURE_NAMES = {"both": "Standing or seated"}
CONTRAINDICATION_NAMES = {"knee": "knees", "hip": "hips", "shoulder": "shoulders"}

# What a written date adds to the formats below: a weekday, the "th" of "14th", the "t" of "Sept".
REDUNDANT_DATE_TEXT = re.compile(
    r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b", re.IGNORECASE
)
# A spreadsheet stores a date as a count of days, with the time as a fraction.
DATE_SERIAL_NUMBER = re.compile(r"\d{5}([.,]\d+)?")
# Formats for a date whose separators have been replaced by spaces.
UNAMBIGUOUS_DATE_FORMATS = [
    "%Y %m %d",
    *("%d %b %Y", "%d %B %Y", "%d %b %y"),
    *("%b %d %Y", "%B %d %Y"),
]
NUMERIC_DATE_FORMATS = {"dmy": ["%d %m %Y", "%d %m %y"], "mdy": ["%m %d %Y", "%m %d %y"]}
TIME_FORMATS = ["", " %H:%M", " %H:%M:%S", " %I:%M %p", " %I:%M:%S %p"]


def parse_text(text: str) -> str:
    """Return one line, with each accent and its letter as one code point."""
    return unicodedata.normalize("NFC", " ".join(text.split()))


def parse_choice(text: str, ids: Iterable[str], names: Mapping[str, str] | None = None) -> str:
    """Return the id that `text` spells. `names` maps ids to display names, which also match."""
    ids = list(ids)
    for choice_id in ids:
        spellings = (choice_id, (names or {}).get(choice_id, choice_id))
        if normalise_name(text) in map(normalise_name, spellings):
            return choice_id
    raise ValueError(f'must be one of {", ".join(ids)}; got "{text}"')


def parse_boolean(text: str) -> bool:
    if text.casefold() not in BOOLEANS:
        raise ValueError(f'must be yes or no; got "{text}"')
    return BOOLEANS[text.casefold()]


def parse_list(text: str) -> list[str]:
    values = [parse_text(value) for value in re.split(r"[,;|\n]", text) if value.strip()]
    return [] if [value.casefold() for value in values] == ["none"] else values


def parse_contraindications(text: str) -> list[str]:
    choices = ", ".join(CONTRAINDICATIONS)
    message = f'must be "none" alone, or a comma-separated list from {choices}; got "{text}"'
    if not normalise_name(text):
        raise ValueError(message)
    try:
        return [
            parse_choice(value, CONTRAINDICATIONS, CONTRAINDICATION_NAMES)
            for value in parse_list(text)
        ]
    except ValueError as error:
        raise ValueError(message) from error


def parse_equipment(text: str) -> list[str]:
    values = parse_list(text)
    if len(values) > MAX_EQUIPMENT_COUNT:
        raise ValueError(f"must list at most {MAX_EQUIPMENT_COUNT} items; got {len(values)}")
    return values


def find_date_readings(text: str, date_order: str | None) -> set[datetime]:
    with suppress(ValueError):
        return {datetime.fromisoformat(text)}
    date_formats = list(UNAMBIGUOUS_DATE_FORMATS)
    for order in [date_order] if date_order else NUMERIC_DATE_FORMATS:
        date_formats += NUMERIC_DATE_FORMATS[order]
    spaced_text = re.sub(r"[-/.,\s]+", " ", REDUNDANT_DATE_TEXT.sub("", text)).strip()
    readings = set()
    for date_format, time_format in product(date_formats, TIME_FORMATS):
        with suppress(ValueError):
            readings.add(datetime.strptime(spaced_text, date_format + time_format))  # noqa: DTZ007
    return readings


def parse_date(text: str, date_order: str | None, time_zone: ZoneInfo) -> str:
    """Return the time in ISO 8601. A date without a time is its midnight in `time_zone`."""
    if DATE_SERIAL_NUMBER.fullmatch(text):
        advice = "format the column as dates and save the sheet again"
        raise ValueError(f'"{text}" is a spreadsheet\'s number for a date; {advice}')
    readings = sorted(find_date_readings(text, date_order))
    if not readings:
        raise ValueError(f'must be a date such as 2027-01-31 or 31 January 2027; got "{text}"')
    if len(readings) > 1:
        meanings = " or ".join(f"{reading.day} {reading:%B %Y}" for reading in readings)
        advice = "write it as YYYY-MM-DD, or pass --date-order"
        raise ValueError(f'"{text}" is ambiguous ({meanings}); {advice}')
    return readings[0].replace(tzinfo=readings[0].tzinfo or time_zone).isoformat()
