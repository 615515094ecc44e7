"""The `flask content` commands."""

from pathlib import Path
from zoneinfo import ZoneInfo, available_timezones

import click
from flask.cli import AppGroup

from goodstead.content.importing import service
from goodstead.content.importing.cells import NUMERIC_DATE_FORMATS
from goodstead.content.importing.manifest import CellError, ManifestError, read_manifest
from goodstead.content.importing.validation import Entry
from goodstead.media.errors import MediaError, StorageFullError

content_commands = AppGroup("content", help="Manage the catalogue.")


def parse_time_zone(name: str) -> ZoneInfo:
    if name not in available_timezones():
        raise click.BadParameter(f"must be an IANA name such as Europe/London; got {name}")
    return ZoneInfo(name)


def fail_on_errors(errors: list[CellError], consequence: str) -> None:
    for error in errors:
        click.echo(error, err=True)
    if errors:
        raise click.ClickException(f"{len(errors)} error(s); {consequence}")


def describe_entry(entry: Entry) -> str:
    values = entry.values
    details = [
        values["discipline_id"],
        values["space_id"],
        values["level"],
        f"contraindications: {' '.join(values['contraindications']) or 'none'}",
        "premium" if values["premium"] else "free",
        values["status"],
        values["published_at"] and values["published_at"].isoformat(" ", "minutes"),
    ]
    return f'{values["kind"]} "{values["title"]}" ({", ".join(filter(None, details))})'


def report_existing_entries(entries: list[Entry]) -> None:
    for entry in entries:
        click.echo(f'Skipping row {entry.row_number}: "{entry.values["title"]}" already exists.')
    if entries:
        click.echo(f"{len(entries)} item(s) already exist and are left unchanged.")


def import_entries(entries: list[Entry]) -> list[CellError]:
    errors = []
    with click.progressbar(entries, label="Importing", show_pos=True) as progress_bar:
        for entry in progress_bar:
            try:
                service.import_entry(entry)
            except MediaError as error:
                errors.append(CellError(entry.row_number, "file", error.message))
            except StorageFullError as error:
                raise click.ClickException(f"row {entry.row_number}: {error.message}") from error
    return errors


@content_commands.command("import")
@click.argument(
    "manifest_path",
    metavar="MANIFEST.csv",
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
)
@click.option("--dry-run", is_flag=True, help="Validate and list the items, and change nothing.")
@click.option(
    "--date-order",
    type=click.Choice(list(NUMERIC_DATE_FORMATS)),
    help="Read 01/02/2027 as day first (dmy) or month first (mdy).",
)
@click.option(
    "--time-zone",
    type=parse_time_zone,
    default="UTC",
    show_default=True,
    metavar="NAME",
    help="The time zone of publish dates.",
)
def import_manifest(
    manifest_path: Path, dry_run: bool, date_order: str | None, time_zone: ZoneInfo
) -> None:
    """Create the items that a CSV file lists. Items that already exist are left unchanged."""
    try:
        manifest = read_manifest(manifest_path)
    except ManifestError as error:
        raise click.ClickException(str(error)) from error
    for column in manifest.ignored_columns:
        click.echo(f"Ignoring the unknown column {column}.", err=True)
    with click.progressbar(manifest.rows, label="Validating", show_pos=True) as rows:
        entries, errors = service.validate_rows(rows, manifest_path.parent, date_order, time_zone)
    fail_on_errors(errors, "nothing was imported")

    new_entries = service.select_new_entries(entries)
    report_existing_entries([entry for entry in entries if entry not in new_entries])
    if dry_run:
        for entry in new_entries:
            click.echo(describe_entry(entry))
        click.echo(f"Would import {len(new_entries)} item(s).")
        return
    errors = import_entries(new_entries)
    click.echo(f"Imported {len(new_entries) - len(errors)} item(s).")
    fail_on_errors(errors, "replace those files and run the import again")
