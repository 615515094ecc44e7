from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from goodstead.content.models import ContentItem
from goodstead.extensions import db
from tests.media.files import (
    SRT_CAPTIONS,
    VTT_CAPTIONS,
    create_audio,
    create_image,
    create_pdf,
    create_video,
    list_media_directory,
)

VIDEO_CELLS = {
    "kind": "video",
    "title": "Salsa",
    "file": "video.mp4",
    "discipline": "Latin dance",
    "level": "beginner",
    "contraindications": "none",
    "floor_work": "no",
    "posture": "standing",
}
ARTICLE_CELLS = {"kind": "article", "title": "Water", "file": "text.txt", "space": "health"}


@pytest.fixture(scope="module")
def manifest_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("import")
    long_video = create_video(duration_sec=8, options="-movflags +faststart")
    contents_by_name = {
        "video.mp4": create_video(),
        "truncated.mp4": long_video[: len(long_video) // 2],
        "audio.mp3": create_audio(),
        "tool.pdf": create_pdf(page_count=2),
        "poster.jpg": create_image(),
        "captions.srt": SRT_CAPTIONS.encode(),
        "text.txt": b"Drink up.",
        "empty.txt": b"\n",
    }
    for name, contents in contents_by_name.items():
        (directory / name).write_bytes(contents)
    return directory / "manifest.csv"


@pytest.fixture
def run_import(app, manifest_path):
    def invoke_command(text, *options, encoding="utf-8"):
        manifest_path.write_bytes(text.encode(encoding))
        return app.test_cli_runner().invoke(
            args=["content", "import", str(manifest_path), *options]
        )

    return invoke_command


def build_manifest(*rows):
    header = list(dict.fromkeys(name for row in rows for name in row))
    records = [header, *([row.get(name, "") for name in header] for row in rows)]
    return "".join(",".join(f'"{cell}"' for cell in record) + "\n" for record in records)


def list_items():
    return db.session.scalars(select(ContentItem).order_by(ContentItem.title)).all()


def test_video_is_published_with_its_row_values(run_import, member_client):
    cells = {"contraindications": "Knee; pelvic floor", "premium": "No", "captions": "captions.srt"}
    run_import(build_manifest(VIDEO_CELLS | cells))

    item = member_client.get(f"/content/{list_items()[0].id}").json

    assert (item["disciplineId"], item["durationSec"]) == ("latin-dance", 2)
    assert (item["contraindications"], item["captions"]) == (["knee", "pelvic-floor"], VTT_CAPTIONS)
    assert member_client.get(item["mediaKey"]).text.startswith("#EXTM3U")


def test_audio_tool_and_article_are_imported(run_import):
    audio_cells = {"kind": "audio", "title": "A", "file": "audio.mp3", "transcript": "text.txt"}
    tool_cells = {"kind": "tool", "title": "B", "file": "tool.pdf"}
    run_import(
        build_manifest(ARTICLE_CELLS | audio_cells, ARTICLE_CELLS | tool_cells, ARTICLE_CELLS)
    )

    audio, tool, article = list_items()

    assert (audio.transcript, tool.page_count, article.body) == ("Drink up.", 2, "Drink up.")


def test_poster_is_imported(run_import, anonymous_client):
    run_import(build_manifest(ARTICLE_CELLS | {"poster": "poster.jpg"}))

    assert anonymous_client.get(f"/posters/{list_items()[0].poster_key}").status_code == 200


def test_beginner_special_defaults_to_free(run_import):
    result = run_import(build_manifest(VIDEO_CELLS | {"discipline": "beginner"}), "--dry-run")

    assert "free" in result.output


def test_dry_run_changes_nothing(run_import):
    initial_paths = list_media_directory()

    result = run_import(build_manifest(VIDEO_CELLS), "--dry-run")

    assert "Would import 1 item(s)." in result.output
    assert (list_items(), list_media_directory()) == ([], initial_paths)


def test_second_run_creates_no_duplicate_of_renamed_item(run_import):
    run_import(build_manifest(ARTICLE_CELLS))
    list_items()[0].title = "Renamed in the console"
    db.session.commit()

    result = run_import(build_manifest(ARTICLE_CELLS | {"title": "WATER"}))

    assert "1 item(s) already exist" in result.output
    assert [item.title for item in list_items()] == ["Renamed in the console"]


@pytest.mark.parametrize(
    ("column_name", "cell"),
    [
        ("contraindications", ""),
        ("contraindications", ";"),
        ("contraindications", "none, knee"),
        ("contraindications", "elbow"),
        ("floor_work", ""),
        ("floor_work", "yes"),
        ("level", ""),
        ("posture", ""),
        ("kind", "film"),
        ("title", "x" * 101),
        ("discipline", "boxing"),
        ("premium", "maybe"),
        ("publish_date", "31/02/2027"),
        ("file", "missing.mp4"),
        ("file", "text.txt"),
        ("poster", "text.txt"),
        ("captions", "text.txt"),
    ],
)
def test_invalid_cell_is_located_and_prevents_import(run_import, column_name, cell):
    result = run_import(build_manifest(ARTICLE_CELLS, VIDEO_CELLS | {column_name: cell}))

    assert f"row 3, column {column_name}: " in result.output
    assert (result.exit_code, list_items()) == (1, [])


@pytest.mark.parametrize(
    ("cells", "expected_message"),
    [
        ({"publish_date": "46401"}, "format the column as dates"),
        ({"contraindications": "hip and heart"}, "comma-separated list"),
        ({"contraindications": "none, knee"}, '"none" alone'),
        ({"equipment": ",".join("abcdefghijk")}, "at most 10 items; got 11"),
        ({"file": "empty.txt"}, "empty.txt is empty"),
    ],
)
def test_cell_error_names_its_cause(run_import, cells, expected_message):
    assert expected_message in run_import(build_manifest(ARTICLE_CELLS | cells)).output


def test_posture_is_read_by_its_display_name(run_import):
    run_import(build_manifest(ARTICLE_CELLS | {"posture": "Standing or seated"}))

    assert list_items()[0].posture == "both"


def test_plural_contraindications_are_read(run_import):
    run_import(build_manifest(ARTICLE_CELLS | {"contraindications": "Knees, hips"}))

    assert list_items()[0].contraindications == ["knee", "hip"]


def test_combining_accent_is_composed(run_import):
    run_import(build_manifest(ARTICLE_CELLS | {"title": "Cafe\u0301"}))

    assert list_items()[0].title == "Caf\u00e9"


def test_skipped_row_is_named(run_import):
    run_import(build_manifest(ARTICLE_CELLS))

    result = run_import(build_manifest(ARTICLE_CELLS | {"title": "Tea"}, ARTICLE_CELLS))

    assert 'Skipping row 3: "Water" already exists.' in result.output


def test_every_error_is_reported(run_import):
    rows = [VIDEO_CELLS | {"level": "hard", "floor_work": ""}, ARTICLE_CELLS | {"new": "soon"}]

    assert "3 error(s)" in run_import(build_manifest(*rows)).output


def test_repeated_title_names_earlier_row(run_import):
    result = run_import(build_manifest(ARTICLE_CELLS, ARTICLE_CELLS))

    assert "row 3, column title: repeats the title of row 2" in result.output


def test_transcoding_failure_is_reported_and_other_rows_are_imported(run_import):
    result = run_import(build_manifest(VIDEO_CELLS | {"file": "truncated.mp4"}, ARTICLE_CELLS))

    assert "row 2, column file: file ends after" in result.output
    assert (result.exit_code, [item.title for item in list_items()]) == (1, ["Water"])


@pytest.mark.parametrize(
    "text",
    [
        "\ufeffkind,title,file,space\r\narticle,Café,text.txt,health\r\n",
        "kind;title;file;space\narticle;Café;text.txt;health\n",
        '"kind";"title";"file";"space"\n"article";"Café";"text.txt";"health"\n',
        "kind\ttitle\tfile\tspace\narticle\tCafé\ttext.txt\thealth\n",
        "KIND, Title ,File,Space\nArticle, Café ,text.txt,HEALTH\n",
        "Catalogue, 2027;;;\n\nkind;title;file;space\n;;;\narticle;Café;text.txt;health\n\n",
        "space,file,title,kind,notes,\nhealth,text.txt,Café,article,Ask Sam,\n",
    ],
    ids=[
        "bom",
        "semicolons",
        "quoted-semicolons",
        "tabs",
        "letter-case",
        "title-and-blank-rows",
        "other-columns",
    ],
)
def test_spreadsheet_variants_are_read(run_import, text):
    run_import(text)

    assert [(item.title, item.space_id) for item in list_items()] == [("Café", "health")]


def test_row_number_counts_title_and_blank_rows(run_import):
    result = run_import("Catalogue\n\nkind,title,file\n\nfilm,Salsa,video.mp4\n")

    assert "row 5, column kind" in result.output


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "the manifest is empty"),
        ("Catalogue\nkind;name;file\n", "missing: title\n"),
        ("kind,title,file\n", "no rows"),
        ("kind,title,file,Title\n", "column title appears more than once"),
        ("kind,title,file,publish_dat\n", "did you mean publish_date?"),
        ("kind,title,file\narticle,Eat, drink,text.txt\n", "row 2 has 4 cells"),
    ],
)
def test_malformed_manifest_is_explained(run_import, text, expected_message):
    assert expected_message in run_import(text).output


def test_unclosed_quotation_mark_does_not_drop_later_rows(run_import):
    result = run_import(
        "kind,title,file,space,notes\n"
        'article,Water,text.txt,health,"Ask Sam\n'
        "article,Tea,text.txt,health,\n"
    )

    assert "row 2 has a quotation mark that is not closed" in result.output
    assert list_items() == []


def test_unquoted_list_does_not_drop_a_contraindication(run_import):
    result = run_import(
        "kind,title,file,discipline,level,floor_work,posture,contraindications,notes\n"
        "video,Salsa,video.mp4,cardio,beginner,no,standing,hip, heart,\n"
    )

    assert "row 2 has 10 cells, and the header has 9" in result.output
    assert list_items() == []


def test_unnamed_column_with_values_is_reported(run_import):
    result = run_import("kind,title,file,space,,\narticle,Water,text.txt,health,,draft\n")

    assert result.stderr == "Ignoring the unknown column number 6.\n"


def test_other_encoding_is_explained(run_import):
    result = run_import(build_manifest(ARTICLE_CELLS | {"title": "Café"}), encoding="cp1252")

    assert 'save it as "CSV UTF-8"' in result.output


@pytest.mark.parametrize(
    ("cell", "options"),
    [
        ("2027-02-13", []),
        ("13/02/2027", []),
        ("2/13/27", []),
        ("13 February 2027", []),
        ("Feb 13, 2027", []),
        ("13th February 2027", []),
        ("Saturday, 13 February 2027", []),
        ("13.02.2027 01:00", ["--time-zone", "Europe/Paris"]),
    ],
)
def test_unambiguous_date_is_read(run_import, cell, options):
    run_import(build_manifest(ARTICLE_CELLS | {"publish_date": cell}), *options)

    assert list_items()[0].published_at == datetime(2027, 2, 13, tzinfo=UTC)


@pytest.mark.parametrize("cell", ["1 Sept 2027", "01-Sept-27", "1st September 2027"])
def test_september_is_read_in_each_spelling(run_import, cell):
    run_import(build_manifest(ARTICLE_CELLS | {"publish_date": cell}))

    assert list_items()[0].published_at == datetime(2027, 9, 1, tzinfo=UTC)


def test_ambiguous_date_is_named(run_import):
    result = run_import(build_manifest(ARTICLE_CELLS | {"publish_date": "01/02/2027"}))

    assert '"01/02/2027" is ambiguous (2 January 2027 or 1 February 2027)' in result.output


@pytest.mark.parametrize(("date_order", "expected_month"), [("dmy", 2), ("mdy", 1)])
def test_date_order_resolves_ambiguous_date(run_import, date_order, expected_month):
    manifest = build_manifest(ARTICLE_CELLS | {"publish_date": "01/02/2027"})

    run_import(manifest, "--date-order", date_order)

    assert list_items()[0].published_at.month == expected_month
