"""Turning a manifest's rows into the values of content items."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from marshmallow import ValidationError

from goodstead.content.editing.schemas import ContentInputSchema
from goodstead.content.importing import cells, files
from goodstead.content.importing.manifest import CellError, Row
from goodstead.content.models import ContentKind, ContentStatus, DisciplineId, Level, Posture
from goodstead.content.service import MEDIA_KINDS
from goodstead.errors import ApiError, flatten_messages
from goodstead.media.models import MediaKind

REQUIRED_COLUMN_NAMES = ("title", "file")
REQUIRED_VIDEO_COLUMN_NAMES = ("level", "contraindications", "floor_work")
# The keys of ContentInputSchema that differ from their column's name.
COLUMN_NAMES_BY_KEY = {
    "body": "file",
    "disciplineId": "discipline",
    "spaceId": "space",
    "publishedAt": "publish_date",
}

Parser = Callable[[str], Any]


@dataclass(frozen=True)
class ParsingOptions:
    base_directory: Path
    date_order: str | None
    time_zone: ZoneInfo
    discipline_names: dict[str, str]
    space_names: dict[str, str]


@dataclass(frozen=True)
class Entry:
    """A valid row."""

    row_number: int
    values: dict[str, Any]
    media_path: Path | None
    poster_path: Path | None


def parse_floor_work(text: str) -> bool:
    if cells.parse_boolean(text):
        raise ValueError("must be no, because no session may include floor work")
    return False


def create_parsers(kind: ContentKind, options: ParsingOptions) -> dict[str, Parser]:
    resolve_path = partial(files.resolve_path, options.base_directory)
    disciplines, spaces = options.discipline_names, options.space_names

    def parse_text_file(text: str) -> str:
        return files.read_text_file(resolve_path(text))

    def parse_media_file(text: str) -> Path:
        return files.check_media_file(MEDIA_KINDS[kind], resolve_path(text))

    return {
        "title": cells.parse_text,
        "file": parse_text_file if kind is ContentKind.ARTICLE else parse_media_file,
        "summary": cells.parse_text,
        "discipline": lambda text: cells.parse_choice(text, disciplines, disciplines),
        "space": lambda text: cells.parse_choice(text, spaces, spaces),
        "level": lambda text: cells.parse_choice(text, Level),
        "contraindications": cells.parse_contraindications,
        "floor_work": parse_floor_work,
        "posture": lambda text: cells.parse_choice(text, Posture, cells.POSTURE_NAMES),
        "equipment": cells.parse_equipment,
        "premium": cells.parse_boolean,
        "new": cells.parse_boolean,
        "publish_date": lambda text: cells.parse_date(text, options.date_order, options.time_zone),
        "status": lambda text: cells.parse_choice(text, ContentStatus),
        "poster": lambda text: files.check_media_file(MediaKind.POSTER, resolve_path(text)),
        "captions": lambda text: files.read_captions_file(resolve_path(text)),
        "transcript": parse_text_file,
    }


def parse_cells(
    row: Row, kind: ContentKind, options: ParsingOptions
) -> tuple[dict[str, Any], dict[str, str]]:
    """Return the values of the cells that are not blank, and the errors, both by column name."""
    parsed_cells, errors = {}, {}
    for name, parse_cell in create_parsers(kind, options).items():
        if row.cells[name]:
            try:
                parsed_cells[name] = parse_cell(row.cells[name])
            except (ValueError, OSError, ApiError) as error:
                errors[name] = str(error)
        elif name in REQUIRED_COLUMN_NAMES:
            errors[name] = "must not be blank"
        elif name in REQUIRED_VIDEO_COLUMN_NAMES and kind is ContentKind.VIDEO:
            advice = '; write "none" if there are none' if name == "contraindications" else ""
            errors[name] = f"must not be blank for a video{advice}"
    return parsed_cells, errors


def build_input(kind: ContentKind, parsed_cells: dict[str, Any]) -> dict[str, Any]:
    """Return the JSON that the console would send for the row."""
    is_beginner_special = parsed_cells.get("discipline") == DisciplineId.BEGINNER
    return {
        "kind": kind,
        "status": parsed_cells.get("status", ContentStatus.PUBLISHED),
        "title": parsed_cells.get("title"),
        "summary": parsed_cells.get("summary", ""),
        "body": parsed_cells.get("file") if kind is ContentKind.ARTICLE else None,
        "captions": parsed_cells.get("captions"),
        "transcript": parsed_cells.get("transcript"),
        "disciplineId": parsed_cells.get("discipline"),
        "spaceId": parsed_cells.get("space"),
        "level": parsed_cells.get("level", Level.BEGINNER),
        "contraindications": parsed_cells.get("contraindications", []),
        "equipment": parsed_cells.get("equipment", []),
        "posture": parsed_cells.get("posture"),
        "premium": parsed_cells.get("premium", not is_beginner_special),
        "isNew": parsed_cells.get("new", False),
        "publishedAt": parsed_cells.get("publish_date"),
        # A video's row must state both, which parse_cells checks.
        "contraindicationsConfirmed": True,
        "noFloorWorkConfirmed": True,
    }


def validate_row(row: Row, options: ParsingOptions) -> Entry | list[CellError]:
    try:
        kind = ContentKind(cells.parse_choice(row.cells["kind"], ContentKind))
    except ValueError as error:
        return [CellError(row.number, "kind", str(error))]
    parsed_cells, errors = parse_cells(row, kind, options)
    try:
        values = ContentInputSchema().load(build_input(kind, parsed_cells))
    except ValidationError as error:
        for dotted_key, messages in flatten_messages(error.messages_dict).items():
            key = dotted_key.partition(".")[0]
            errors.setdefault(COLUMN_NAMES_BY_KEY.get(key, key), messages[0])
    if errors:
        return [CellError(row.number, name, message) for name, message in errors.items()]
    media_path = parsed_cells["file"] if kind in MEDIA_KINDS else None
    return Entry(row.number, values, media_path, parsed_cells.get("poster"))
