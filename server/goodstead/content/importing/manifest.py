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
REQUIRED_COLUMN_NAMES = {"kind", "title", "file"}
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
    ignored_column_names: list[str]


def normalise_name(text: str) -> str:
    """Return a name that is equal for `Latin dance`, `latin-dance` and `LATIN_DANCE`."""
    return "_".join(re.findall(r"[^\W_]+", text.casefold()))


def find_header(text: str) -> tuple[int, list[list[str]]]:
    """Return the header's index, and the records split by the delimiter that the header uses."""
    for delimiter in DELIMITERS:
        reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True)
        records = [[cell.strip() for cell in record] for record in reader]
        for index, record in enumerate(records):
            if set(map(normalise_name, record)) >= REQUIRED_COLUMN_NAMES:
                return index, records
    raise ManifestError("no header row has the columns kind, title and file")


def check_header(header: list[str], row_number: int) -> None:
    for name in header:
        if name in COLUMN_NAMES and header.count(name) > 1:
            raise ManifestError(f"row {row_number}: column {name} appears more than once")
        missing_names = [column_name for column_name in COLUMN_NAMES if column_name not in header]
        similar_names = difflib.get_close_matches(name, missing_names, cutoff=0.75)
        if name not in COLUMN_NAMES and similar_names:
            message = f"column {name} is unknown; did you mean {similar_names[0]}?"
            raise ManifestError(f"row {row_number}: {message}")


def read_manifest(path: Path) -> Manifest:
    try:
        header_index, records = find_header(path.read_text(encoding="utf-8-sig"))
    except UnicodeDecodeError as error:
        raise ManifestError('the manifest is not UTF-8; save it as "CSV UTF-8"') from error
    except csv.Error as error:
        raise ManifestError(f"the manifest is not valid CSV: {error}") from error
    header = [normalise_name(cell) for cell in records[header_index]]
    check_header(header, header_index + 1)

    rows = []
    for number, record in enumerate(records[header_index + 1 :], start=header_index + 2):
        if any(record[len(header) :]):
            message = f"has {len(record)} cells, and the header has {len(header)}"
            raise ManifestError(f"row {number} {message}; quote text that contains the delimiter")
        if any(record) and record != records[header_index]:
            cells = dict.fromkeys(COLUMN_NAMES, "") | dict(zip(header, record, strict=False))
            rows.append(Row(number, cells))
    if not rows:
        raise ManifestError("the manifest has no rows below its header")
    return Manifest(rows, [name for name in header if name and name not in COLUMN_NAMES])
