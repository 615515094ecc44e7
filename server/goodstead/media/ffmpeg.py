"""Running ffmpeg and ffprobe."""

import json
import logging
import subprocess
import time
from collections.abc import Callable
from pathlib import Path
from typing import Any

from goodstead.media.errors import MediaError, StorageFullError

logger = logging.getLogger(__name__)

# Playlist formats (hls, concat, dash) are absent, because they make ffmpeg read other files.
INPUT_FORMATS = "mov,matroska,avi,mpegts,mp3,aac,wav,aiff,flac,ogg"
INPUT_RESTRICTIONS = ("-protocol_whitelist", "file", "-format_whitelist", INPUT_FORMATS)
HEARTBEAT_INTERVAL_SEC = 15
PROBE_TIMEOUT_SEC = 60
TRANSCODE_TIMEOUT_SEC = 12 * 3600
# ffmpeg's exit status after SIGINT or SIGTERM.
INTERRUPTED_EXIT_STATUS = 255

Heartbeat = Callable[[], None]


class ProcessInterruptedError(Exception):
    """A signal stopped the process, so the failure says nothing about the file."""


def wait_for_output(
    process: subprocess.Popen[bytes], timeout_sec: int, heartbeat: Heartbeat | None
) -> tuple[bytes, bytes]:
    deadline = time.monotonic() + timeout_sec
    while time.monotonic() < deadline:
        if heartbeat:
            heartbeat()
        try:
            return process.communicate(timeout=HEARTBEAT_INTERVAL_SEC)
        except subprocess.TimeoutExpired:
            continue
    raise MediaError("processing_failed", f"processing took more than {timeout_sec} seconds")


def run_command(
    command: list[str],
    timeout_sec: int,
    working_directory: Path | None = None,
    heartbeat: Heartbeat | None = None,
) -> bytes:
    """Return the command's output. An exception from `heartbeat` kills the process."""
    with subprocess.Popen(
        command,
        cwd=working_directory,
        stdin=subprocess.DEVNULL,
        stdout=subprocess.PIPE,
        stderr=subprocess.PIPE,
    ) as process:
        try:
            output, error_output = wait_for_output(process, timeout_sec, heartbeat)
        finally:
            process.kill()
    # The HLS muxer logs a failed write and can still exit with status 0.
    if b"No space left on device" in error_output:
        raise StorageFullError
    if process.returncode < 0 or process.returncode == INTERRUPTED_EXIT_STATUS:
        raise ProcessInterruptedError(f"{command[0]} exited with status {process.returncode}")
    if process.returncode != 0:
        logger.info("%s failed: %s", command[0], error_output[-2000:].decode(errors="replace"))
        raise MediaError("media_unreadable", "file is corrupt, or not a video or audio file")
    return output


def build_input_arguments(source_path: Path) -> list[str]:
    return [*INPUT_RESTRICTIONS, "-i", f"file:{source_path.absolute()}"]


def run_ffprobe(input_arguments: list[str]) -> dict[str, Any]:
    command = ["ffprobe", "-v", "error", "-of", "json", "-show_format", "-show_streams"]
    report: dict[str, Any] = json.loads(run_command(command + input_arguments, PROBE_TIMEOUT_SEC))
    return report


def run_ffmpeg(arguments: list[str], output_directory: Path, heartbeat: Heartbeat | None) -> bytes:
    command = ["ffmpeg", "-v", "error", *arguments]
    return run_command(command, TRANSCODE_TIMEOUT_SEC, output_directory, heartbeat)
