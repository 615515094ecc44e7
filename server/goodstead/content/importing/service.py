"""Importing a manifest."""

import unicodedata
import uuid
from collections.abc import Iterable
from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy import select

from goodstead.content.editing.service import save_item
from goodstead.content.importing.files import create_ready_asset
from goodstead.content.importing.manifest import CellError, Row
from goodstead.content.importing.validation import Entry, ParsingOptions, validate_row
from goodstead.content.models import ContentItem, Discipline, Space
from goodstead.content.service import MEDIA_KINDS
from goodstead.extensions import db
from goodstead.media.models import MediaKind
from goodstead.transactions import commit_transaction


def build_import_key(kind: str, title: str, discipline_id: str | None, space_id: str | None) -> str:
    normalised_title = unicodedata.normalize("NFKC", " ".join(title.split())).casefold()
    return f"{kind}/{discipline_id or space_id or ''}/{normalised_title}"


def get_entry_key(entry: Entry) -> str:
    values = entry.values
    return build_import_key(
        values["kind"], values["title"], values["discipline_id"], values["space_id"]
    )


def load_display_names(model: type[Discipline | Space]) -> dict[str, str]:
    rows = db.session.execute(select(model.id, model.name).order_by(model.order))
    return {row.id: row.name for row in rows}


def validate_rows(
    rows: Iterable[Row], base_directory: Path, date_order: str | None, time_zone: ZoneInfo
) -> tuple[list[Entry], list[CellError]]:
    disciplines, spaces = load_display_names(Discipline), load_display_names(Space)
    options = ParsingOptions(base_directory, date_order, time_zone, disciplines, spaces)
    entries_by_key: dict[str, Entry] = {}
    errors = []
    for row in rows:
        result = validate_row(row, options)
        if not isinstance(result, Entry):
            errors += result
        elif earlier_entry := entries_by_key.get(get_entry_key(result)):
            message = f"repeats the title of row {earlier_entry.row_number}"
            errors.append(CellError(row.number, "title", message))
        else:
            entries_by_key[get_entry_key(result)] = result
    return list(entries_by_key.values()), errors


def select_new_entries(entries: list[Entry]) -> list[Entry]:
    """Omit entries that match an item, as it is now or as it was when it was imported."""
    items = db.session.scalars(select(ContentItem)).all()
    existing_keys = {item.import_key for item in items} | {
        build_import_key(item.kind, item.title, item.discipline_id, item.space_id) for item in items
    }
    return [entry for entry in entries if get_entry_key(entry) not in existing_keys]


def import_entry(entry: Entry) -> None:
    """Create and commit one item, so that an interrupted import resumes after it."""
    # Transcoding takes minutes, during which no transaction stays open.
    db.session.close()
    assets = {}
    if entry.media_path:
        media_kind = MEDIA_KINDS[entry.values["kind"]]
        assets["media_key"] = create_ready_asset(media_kind, entry.media_path)
    if entry.poster_path:
        assets["poster_key"] = create_ready_asset(MediaKind.POSTER, entry.poster_path)
    db.session.add_all(assets.values())
    db.session.flush()
    asset_keys = {name: asset.key for name, asset in assets.items()}
    item = save_item(uuid.uuid4(), entry.values | asset_keys)
    item.import_key = get_entry_key(entry)
    commit_transaction()
