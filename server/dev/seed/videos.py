"""The sample videos. Each one repeats its discipline's 10-second clip."""

import json
import uuid
from typing import TypedDict

from dev.seed.samples import (
    SAMPLES_DIRECTORY,
    SampleRow,
    add_asset,
    build_item,
    insert_items,
    read_sample_rows,
)
from goodstead.content.models import ContentItem, ContentKind, DisciplineId, Level, Posture
from goodstead.media.models import MediaKind
from goodstead.media.storage import ENTRY_FILE_NAMES, POSTER_FILE_NAME, get_asset_directory

CLIP_DURATION_SEC = 10
INIT_FILE_NAME = "init.mp4"
SEGMENT_FILE_NAME = "segment0.m4s"


class Clip(TypedDict):
    disciplineId: str
    posture: str
    equipment: list[str]
    cue: str


def read_clips() -> dict[str, Clip]:
    clips: list[Clip] = json.loads((SAMPLES_DIRECTORY / "clips.json").read_text(encoding="utf-8"))
    return {clip["disciplineId"]: clip for clip in clips}


def build_playlist(duration_sec: int) -> str:
    segment = f"#EXTINF:{CLIP_DURATION_SEC}.0,\n{SEGMENT_FILE_NAME}\n"
    segments = [segment] * (duration_sec // CLIP_DURATION_SEC)
    return (
        "#EXTM3U\n"
        "#EXT-X-VERSION:7\n"
        f"#EXT-X-TARGETDURATION:{CLIP_DURATION_SEC}\n"
        "#EXT-X-PLAYLIST-TYPE:VOD\n"
        f'#EXT-X-MAP:URI="{INIT_FILE_NAME}"\n'
        + "#EXT-X-DISCONTINUITY\n".join(segments)
        + "#EXT-X-ENDLIST\n"
    )


def format_timestamp(time_sec: int) -> str:
    return f"{time_sec // 3600:02}:{time_sec // 60 % 60:02}:{time_sec % 60:02}.000"


def build_captions(cue: str, duration_sec: int) -> str:
    cues = [
        f"{format_timestamp(start)} --> {format_timestamp(start + CLIP_DURATION_SEC)}\n{cue}\n"
        for start in range(0, duration_sec, CLIP_DURATION_SEC)
    ]
    return "\n".join(["WEBVTT\n", *cues])


def add_video_asset(discipline_id: str, duration_sec: int) -> uuid.UUID:
    clip_directory = SAMPLES_DIRECTORY / "clips" / discipline_id
    source_paths = {name: clip_directory / name for name in (INIT_FILE_NAME, SEGMENT_FILE_NAME)}
    source_paths[POSTER_FILE_NAME] = SAMPLES_DIRECTORY / "posters" / f"{discipline_id}-1.webp"
    asset = add_asset(MediaKind.VIDEO, source_paths)
    asset.duration_sec = duration_sec
    playlist_path = get_asset_directory(asset.key) / ENTRY_FILE_NAMES[MediaKind.VIDEO]
    playlist_path.write_text(build_playlist(duration_sec))
    return asset.key


def add_poster_assets() -> dict[str, uuid.UUID]:
    """Return the asset keys by file stem, such as `knee-2`."""
    return {
        path.stem: add_asset(MediaKind.POSTER, {POSTER_FILE_NAME: path}).key
        for path in (SAMPLES_DIRECTORY / "posters").glob("*.webp")
    }


def build_video(row: SampleRow, clip: Clip, poster_key: uuid.UUID) -> ContentItem:
    duration_sec = int(row["minutes"]) * 60
    video = build_item(ContentKind.VIDEO, row)
    video.discipline_id = DisciplineId(row["discipline"])
    video.level = Level(row["level"])
    video.contraindications = row["contraindications"].split()
    video.posture = Posture(clip["posture"])
    video.equipment = clip["equipment"]
    video.duration_sec = duration_sec
    video.captions = build_captions(clip["cue"], duration_sec)
    video.media_key = add_video_asset(row["discipline"], duration_sec)
    video.poster_key = poster_key
    return video


def seed_videos() -> None:
    clips = read_clips()
    poster_keys = add_poster_assets()
    videos = []
    for row in read_sample_rows("videos.csv"):
        poster_key = poster_keys[f"{row['discipline']}-{row['poster']}"]
        videos.append(build_video(row, clips[row["discipline"]], poster_key))
    insert_items(videos)
