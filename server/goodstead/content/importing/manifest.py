"""Reading a manifest as a spreadsheet saves it."""

import csv
import difflib
import io
import re
from dataclasses import dataclass
from pathlib import Path

COLUMN_NAMES = (
    "kind",
    "title",
    "file",
    "summary",
    "discipline",
    "space",
    "level",
    "contraindications",
    "floor_work",
    "posture",
    "equipment",
    "premium",
    "new",
    "publish_date",
    "status",
    "poster",
    "captions",
    "transcript",
)
REQUIRED_COLUMN_NAMES = ["kind", "title", "file"]
DELIMITERS = ",;\t"


class ManifestError(Exception):
    """A problem with the whole manifest, which prevents reading its rows."""


@dataclass(frozen=True)
class CellError:
    row_number: int
    column_name: str
    message: str

    def __str__(self) -> str:
        return f"row {self.row_number}, column {self.column_name}: {self.message}"


@dataclass(frozen=True)
class Row:
    # The number that a spreadsheet shows, which counts title, header and blank rows.
    number: int
    cells: dict[str, str]


@dataclass(frozen=True)
class Manifest:
    rows: list[Row]
    ignored_columns: list[str]


def normalise_name(text: str) -> str:
    """Return a name that is equal for `Latin dance`, `latin-dance` and `LATIN_DANCE`."""
    return "_".join(re.findall(r"[^\W_]+", text.casefold()))


def read_records(text: str, delimiter: str, *, strict: bool) -> list[list[str]]:
    reader = csv.reader(
        io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    records: list[list[str]] = []
    try:
        for record in reader:
            records.append([cell.strip() for cell in record])
    except csv.Error as error:
        message = "has a quotation mark that is not closed, or text after a closing one"
        raise ManifestError(f"row {len(records) + 1} {message} ({error})") from error
    return records


def find_header(text: str) -> tuple[int, str]:
    """Return the header's index and the delimiter that it uses."""
    fewest_missing_names = REQUIRED_COLUMN_NAMES
    for delimiter in DELIMITERS:
        for index, record in enumerate(read_records(text, delimiter, strict=False)):
            names = set(map(normalise_name, record))
            missing_names = [name for name in REQUIRED_COLUMN_NAMES if name not in names]
            if not missing_names:
                return index, delimiter
            fewest_missing_names = min(fewest_missing_names, missing_names, key=len)
    message = "no header row has the columns kind, title and file"
    raise ManifestError(f"{message}; missing: {', '.join(fewest_missing_names)}")


def check_header(header: list[str], row_number: int) -> None:
    for name in header:
        if name in COLUMN_NAMES and header.count(name) > 1:
            raise ManifestError(f"row {row_number}: column {name} appears more than once")
        missing_names = [column_name for column_name in COLUMN_NAMES if column_name not in header]
        similar_names = difflib.get_close_matches(name, missing_names, cutoff=0.75)
        if name not in COLUMN_NAMES and similar_names:
            message = f"column {name} is unknown; did you mean {similar_names[0]}?"
            raise ManifestError(f"row {row_number}: {message}")


def list_ignored_columns(header: list[str], records: list[list[str]]) -> list[str]:
    """Return the unknown names, and the numbers of unnamed columns that hold values."""
    filled_indexes = {index for record in records for index, cell in enumerate(record) if cell}
    return [
        name or f"number {index + 1}"
        for index, name in enumerate(header)
        if name not in COLUMN_NAMES and (name or index in filled_indexes)
    ]


def read_manifest(path: Path) -> Manifest:
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise ManifestError('the manifest is not UTF-8; save it as "CSV UTF-8"') from error
    if not text.strip():
        raise ManifestError("the manifest is empty")
    header_index, delimiter = find_header(text)
    # Unless the reader is strict, an unclosed quotation mark merges later rows into one cell.
    header_record, *records = read_records(text, delimiter, strict=True)[header_index:]
    header = [normalise_name(cell) for cell in header_record]
    check_header(header, header_index + 1)

    rows = []
    for number, record in enumerate(records, start=header_index + 2):
        if not any(record) or record == header_record:
            continue
        # Even a blank extra cell can mean that an unquoted delimiter has shifted the values.
        if len(record) > len(header):
            message = f"has {len(record)} cells, and the header has {len(header)}"
            advice = f"quote text that contains {delimiter!r}, or delete the extra cells"
            raise ManifestError(f"row {number} {message}; {advice}")
        cells = dict.fromkeys(COLUMN_NAMES, "") | dict(zip(header, record, strict=False))
        rows.append(Row(number, cells))
    if not rows:
        raise ManifestError("the manifest has no rows below its header")
    return Manifest(rows, list_ignored_columns(header, records))
