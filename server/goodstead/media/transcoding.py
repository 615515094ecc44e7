"""Converting video to HLS with a poster, and audio to AAC."""

import io
from pathlib import Path

from goodstead.media.errors import MediaError
from goodstead.media.ffmpeg import Heartbeat, build_input_arguments, run_ffmpeg
from goodstead.media.images import encode_image, load_image
from goodstead.media.models import MediaKind
from goodstead.media.probing import Source, measure_duration, probe_source
from goodstead.media.storage import ENTRY_FILE_NAMES, POSTER_FILE_NAME

# Renditions are named by their short side, so that portrait and landscape get equal quality.
LOW_SIDE, MEDIUM_SIDE, HIGH_SIDE = 360, 720, 1080
LOW_MAX_BITRATE = 600_000
SEGMENT_DURATION_SEC = 6
POSTER_POSITION_FRACTION = 0.1
MIN_DECODED_FRACTION = 0.95

AAC_ARGUMENTS = ["-c:a", "aac", "-b:a", "96k", "-ac", "2", "-ar", "48000"]
NO_METADATA_ARGUMENTS = ["-map_metadata", "-1", "-map_chapters", "-1"]
TONE_MAPPING_FILTER = (
    "zscale=transfer=linear:npl=100,format=gbrpf32le,zscale=primaries=bt709,"
    "tonemap=hable:desat=0,zscale=transfer=bt709:matrix=bt709:range=tv"
)


def choose_short_sides(source: Source) -> list[int]:
    """Return two or three ascending sizes, none larger than the source."""
    largest_side = min(int(min(source.display_size)), HIGH_SIDE)
    return sorted({min(LOW_SIDE, largest_side // 2), min(MEDIUM_SIDE, largest_side), largest_side})


def build_scale_filter(source: Source, short_side: int) -> str:
    factor = short_side / min(source.display_size)
    # 4:2:0 chroma subsampling needs even dimensions.
    width, height = (max(2, round(side * factor) // 2 * 2) for side in source.display_size)
    return f"scale={width}:{height},setsar=1"


def build_frame_filter(source: Source) -> str:
    """Return the filter that yields 8-bit SDR frames of the largest rendition's size."""
    filters = [build_scale_filter(source, choose_short_sides(source)[-1])]
    if source.is_hdr:
        filters.append(TONE_MAPPING_FILTER)
    filters += ["scale=out_range=tv", "format=yuv420p"]
    return f"[0:{source.main_stream['index']}]{','.join(filters)}"


def build_hls_arguments(source: Source) -> list[str]:
    short_sides = choose_short_sides(source)
    split_labels = "".join(f"[frames{side}]" for side in short_sides)
    filters = [f"{build_frame_filter(source)},split={len(short_sides)}{split_labels}"]
    stream_arguments = []
    variants = []
    for index, side in enumerate(short_sides):
        filters.append(f"[frames{side}]{build_scale_filter(source, side)}[video{side}]")
        max_bitrate = max(round(LOW_MAX_BITRATE * (side / LOW_SIDE) ** 2), 100_000)
        stream_arguments += ["-map", f"[video{side}]"]
        stream_arguments += [f"-maxrate:v:{index}", str(max_bitrate)]
        stream_arguments += [f"-bufsize:v:{index}", str(2 * max_bitrate)]
        if source.audio_stream:
            stream_arguments += ["-map", f"0:{source.audio_stream['index']}"]
        variants.append(f"v:{index},a:{index}" if source.audio_stream else f"v:{index}")
    return [
        *("-filter_complex", ";".join(filters)),
        *stream_arguments,
        *("-c:v", "libx264", "-preset", "veryfast", "-crf", "23", "-fpsmax", "30"),
        *("-force_key_frames", f"expr:gte(t,n_forced*{SEGMENT_DURATION_SEC})"),
        *AAC_ARGUMENTS,
        *NO_METADATA_ARGUMENTS,
        *("-f", "hls", "-hls_playlist_type", "vod", "-hls_time", str(SEGMENT_DURATION_SEC)),
        *("-hls_segment_type", "fmp4", "-hls_flags", "independent_segments"),
        *("-hls_fmp4_init_filename", "init%v.mp4", "-hls_segment_filename", "segment%v-%d.m4s"),
        *("-master_pl_name", ENTRY_FILE_NAMES[MediaKind.VIDEO]),
        *("-var_stream_map", " ".join(variants)),
        "rendition%v.m3u8",
    ]


def build_audio_arguments(source: Source) -> list[str]:
    return [
        *("-map", f"0:{source.main_stream['index']}"),
        *AAC_ARGUMENTS,
        *NO_METADATA_ARGUMENTS,
        *("-movflags", "+faststart"),
        ENTRY_FILE_NAMES[MediaKind.AUDIO],
    ]


def write_poster(
    source: Source, position_sec: int, output_directory: Path, heartbeat: Heartbeat | None
) -> None:
    arguments = [
        *("-ss", str(position_sec)),
        *build_input_arguments(source.path),
        *("-filter_complex", build_frame_filter(source)),
        *("-frames:v", "1", "-an", "-c:v", "png", "-f", "image2pipe", "pipe:1"),
    ]
    frame = load_image(io.BytesIO(run_ffmpeg(arguments, output_directory, heartbeat)))
    (output_directory / POSTER_FILE_NAME).write_bytes(encode_image(frame, "WEBP"))


def check_completeness(source: Source, duration_sec: float) -> None:
    """Detect a file that was cut off, which ffmpeg converts as far as it can without failing."""
    declared_sec = source.declared_duration_sec
    if duration_sec <= 0:
        raise MediaError("media_unreadable", "file has no playable frames")
    if declared_sec and duration_sec + 1 < declared_sec * MIN_DECODED_FRACTION:
        message = f"file ends after {duration_sec:.0f} of its {declared_sec:.0f} seconds"
        raise MediaError("media_truncated", message)


def transcode_file(
    kind: MediaKind, source_path: Path, output_directory: Path, heartbeat: Heartbeat | None = None
) -> int:
    """Write the outputs of a video or audio file, and return their duration in seconds."""
    source = probe_source(kind, source_path)
    is_video = kind is MediaKind.VIDEO
    output_arguments = build_hls_arguments(source) if is_video else build_audio_arguments(source)
    run_ffmpeg(build_input_arguments(source_path) + output_arguments, output_directory, heartbeat)
    duration_sec = measure_duration(output_directory / ENTRY_FILE_NAMES[kind])
    check_completeness(source, duration_sec)
    if is_video:
        position_sec = int(duration_sec * POSTER_POSITION_FRACTION)
        write_poster(source, position_sec, output_directory, heartbeat)
    return max(1, round(duration_sec))
