"""The sample articles, audio and tools. The spaces' videos are in `dev.seed.videos`."""

from dev.seed.samples import (
    SAMPLES_DIRECTORY,
    SampleRow,
    add_asset,
    build_item,
    insert_items,
    read_sample_rows,
)
from goodstead.content.models import ContentItem, ContentKind
from goodstead.media.models import MediaKind
from goodstead.media.storage import ENTRY_FILE_NAMES


def build_article(row: SampleRow) -> ContentItem:
    body_path = SAMPLES_DIRECTORY / "articles" / f"{row['file']}.md"
    article = build_item(ContentKind.ARTICLE, row)
    article.body = body_path.read_text(encoding="utf-8")
    return article


def build_audio(row: SampleRow) -> ContentItem:
    audio_path = SAMPLES_DIRECTORY / "audio" / f"{row['file']}.m4a"
    asset = add_asset(MediaKind.AUDIO, {ENTRY_FILE_NAMES[MediaKind.AUDIO]: audio_path})
    audio = build_item(ContentKind.AUDIO, row)
    audio.media_key = asset.key
    audio.duration_sec = asset.duration_sec = int(row["duration_sec"])
    audio.transcript = audio_path.with_suffix(".txt").read_text(encoding="utf-8")
    return audio


def build_tool(row: SampleRow) -> ContentItem:
    pdf_path = SAMPLES_DIRECTORY / "tools" / f"{row['file']}.pdf"
    asset = add_asset(MediaKind.PDF, {ENTRY_FILE_NAMES[MediaKind.PDF]: pdf_path})
    tool = build_item(ContentKind.TOOL, row)
    tool.media_key = asset.key
    tool.page_count = asset.page_count = int(row["page_count"])
    return tool


ITEM_BUILDERS = {"article": build_article, "audio": build_audio, "tool": build_tool}


def seed_spaces() -> None:
    insert_items([ITEM_BUILDERS[row["kind"]](row) for row in read_sample_rows("spaces.csv")])
