"""Reading the properties of a video or audio file."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any

from goodstead.media.errors import MediaError
from goodstead.media.ffmpeg import build_input_arguments, run_ffprobe
from goodstead.media.models import MediaKind

# The transfer characteristics of HLG, which iPhones record, and of PQ.
HDR_TRANSFERS = ("arib-std-b67", "smpte2084")

Stream = dict[str, Any]


@dataclass(frozen=True)
class Source:
    path: Path
    # The video stream of a video, or the audio stream of an audio file.
    main_stream: Stream
    audio_stream: Stream | None
    # The main stream's duration, if the container has an index that states it exactly.
    declared_duration_sec: float | None

    @property
    def is_hdr(self) -> bool:
        return self.main_stream.get("color_transfer") in HDR_TRANSFERS

    @property
    def display_size(self) -> tuple[float, float]:
        """The width and height after the pixel aspect ratio and the rotation are applied."""
        stream = self.main_stream
        numerator, denominator = map(int, stream.get("sample_aspect_ratio", "1:1").split(":"))
        width = stream["width"] * (numerator / denominator if numerator else 1)
        rotation = sum(data.get("rotation", 0) for data in stream.get("side_data_list", []))
        return (stream["height"], width) if rotation % 180 == 90 else (width, stream["height"])


def find_stream(streams: list[Stream], codec_type: str) -> Stream | None:
    """Return the first stream of the type that has a known codec and is not cover art."""
    for stream in streams:
        is_cover_art = stream["disposition"]["attached_pic"]
        if stream.get("codec_type") == codec_type and "codec_name" in stream and not is_cover_art:
            return stream
    return None


def probe_source(kind: MediaKind, path: Path) -> Source:
    report = run_ffprobe(build_input_arguments(path))
    main_stream = find_stream(report["streams"], kind)
    if main_stream is None:
        raise MediaError(f"{kind}_stream_missing", f"file has no {kind} stream")
    if kind is MediaKind.VIDEO and not (main_stream["width"] and main_stream["height"]):
        raise MediaError("media_unreadable", "video stream has no frame size")
    has_index = report["format"]["format_name"].startswith("mov") and "duration" in main_stream
    return Source(
        path=path,
        main_stream=main_stream,
        audio_stream=find_stream(report["streams"], "audio"),
        declared_duration_sec=float(main_stream["duration"]) if has_index else None,
    )


def measure_duration(output_path: Path) -> float:
    """Return the duration in seconds of a file or playlist that this server wrote."""
    return float(run_ffprobe(["-i", f"file:{output_path}"])["format"].get("duration", 0))
