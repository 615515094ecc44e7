"""Converting SRT and WebVTT captions to one plain form of WebVTT."""

import re

from goodstead.media.errors import MediaError

TIMESTAMP = r"(?:(\d{1,2}):)?([0-5]?\d):([0-5]\d)[.,](\d{3})"
TIMING_LINE = re.compile(rf"\s*{TIMESTAMP}\s*-->\s*{TIMESTAMP}")
# HTML-like tags, and the {\an8} position codes of SRT editors.
MARKUP = re.compile(r"</?[a-zA-Z\d][^<>]*>|\{\\[^{}]*\}")


def format_timestamp(hours: str | None, minutes: str, seconds: str, milliseconds: str) -> str:
    return f"{int(hours or 0):02}:{int(minutes):02}:{seconds}.{milliseconds}"


def convert_cue(lines: list[str]) -> str | None:
    """Return None for a block without timing or text, such as a header or a note."""
    for index, line in enumerate(lines):
        if "-->" not in line:
            continue
        timing = TIMING_LINE.match(line)
        if timing is None or any("-->" in text_line for text_line in lines[index + 1 :]):
            raise MediaError("captions_invalid", f"caption is malformed at {line[:80]!r}")
        start = format_timestamp(*timing.groups()[:4])
        end = format_timestamp(*timing.groups()[4:])
        text_lines = [MARKUP.sub("", text_line).strip() for text_line in lines[index + 1 :]]
        text = "\n".join(filter(None, text_lines))
        return f"{start} --> {end}\n{text}\n" if text else None
    return None


def convert_captions(text: str) -> str:
    blocks = re.split(r"\n\s*\n", "\n".join(text.splitlines()))
    cues = [cue for block in blocks if (cue := convert_cue(block.split("\n")))]
    if not cues or "\x00" in text:
        raise MediaError("captions_invalid", "captions must be SRT or WebVTT with at least one cue")
    return "\n".join(["WEBVTT\n", *cues])


def read_captions(data: bytes) -> str:
    try:
        return convert_captions(data.decode("utf-8-sig"))
    except UnicodeDecodeError as error:
        raise MediaError("captions_invalid", "captions must be encoded as UTF-8") from error
