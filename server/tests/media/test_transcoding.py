import io
import re
import subprocess

import pytest
from PIL import Image, ImageStat

from goodstead.media.ffmpeg import run_ffprobe
from goodstead.media.storage import get_asset_directory
from tests.media.files import (
    create_audio,
    create_pdf,
    create_video,
    generate_media,
    upload_file,
)


@pytest.fixture
def process_file(editor_client):
    """Upload a file and return its asset. Tests run Celery tasks within the request."""

    def upload_and_fetch(data, kind="video"):
        key = upload_file(editor_client, data, kind, "upload.mp4").json["key"]
        return editor_client.get(f"/media/{key}").json

    return upload_and_fetch


@pytest.fixture(scope="module")
def iphone_video(tmp_path_factory):
    """A portrait HLG video as an iPhone stores it: landscape 10-bit HEVC, rotated, with a location.

    The stored frame's left half is white, so the upright picture's top half is white.
    """
    landscape_path = tmp_path_factory.mktemp("iphone") / "landscape.mov"
    landscape_path.write_bytes(
        generate_media(
            "-f lavfi -i color=black:128x72:10:1,drawbox=w=64:c=white:t=fill -f lavfi -i sine=d=1"
            " -c:v libx265 -x265-params log-level=none -pix_fmt yuv420p10le -tag:v hvc1"
            " -color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc",
            ".mov",
        )
    )
    data = generate_media(f"-i {landscape_path} -c copy -metadata location=+51.5-000.1/", ".mov")
    # ffmpeg's option for rotation differs between versions, so this sets the track's matrix.
    identity = bytes.fromhex("00010000 00000000 00000000 00000000 00010000")
    clockwise = bytes.fromhex("00000000 00010000 00000000 ffff0000 00000000")
    track_offset = data.index(b"tkhd")
    return data[:track_offset] + data[track_offset:].replace(identity, clockwise, 1)


def probe_output(asset, file_name):
    return run_ffprobe(["-i", str(get_asset_directory(asset["key"]) / file_name)])


def get_failure(asset):
    return asset["status"], asset["errorCode"]


def test_upload_responds_before_processing_with_key_and_status(editor_client):
    response = upload_file(editor_client, create_video(), "video")

    assert (response.status_code, response.json["status"]) == (201, "processing")


def test_duration_is_measured(process_file):
    assert process_file(create_video(duration_sec=7))["durationSec"] == 7


@pytest.mark.parametrize(
    ("size", "expected_resolutions"),
    [
        ("2560x1440", ["640x360", "1280x720", "1920x1080"]),
        ("720x1280", ["360x640", "720x1280"]),
        ("161x91", ["80x44", "160x90"]),
    ],
)
def test_renditions_follow_short_side(process_file, editor_client, size, expected_resolutions):
    asset = process_file(create_video(size, duration_sec=0.2))

    playlist = editor_client.get(asset["url"]).text

    assert re.findall(r"RESOLUTION=(\w+)", playlist) == expected_resolutions


def test_every_file_that_a_playlist_names_is_served(process_file, anonymous_client):
    base_url = process_file(create_video())["url"].removesuffix("index.m3u8")
    playlist = anonymous_client.get(f"{base_url}rendition0.m3u8").text

    file_names = re.findall(r"[\w-]+\.(?:mp4|m4s)", playlist)

    assert [anonymous_client.get(base_url + name).status_code for name in file_names] == [200, 200]


def test_hdr_hevc_becomes_sdr_h264(process_file, iphone_video):
    stream = probe_output(process_file(iphone_video), "rendition1.m3u8")["streams"][0]

    assert (stream["codec_name"], stream["pix_fmt"]) == ("h264", "yuv420p")
    assert (stream["color_transfer"], stream["color_primaries"]) == ("bt709", "bt709")


def test_rotated_video_becomes_upright(process_file, iphone_video):
    playlist_path = get_asset_directory(process_file(iphone_video)["key"]) / "rendition1.m3u8"
    output_arguments = ["-frames:v", "1", "-c:v", "png", "-f", "image2pipe", "-"]
    png = subprocess.check_output(["ffmpeg", "-v", "error", "-i", playlist_path, *output_arguments])

    frame = Image.open(io.BytesIO(png)).convert("L")

    assert frame.size == (72, 128)
    assert ImageStat.Stat(frame.crop((0, 0, 72, 60))).mean[0] > 200


def test_location_is_removed(process_file, iphone_video):
    output_paths = get_asset_directory(process_file(iphone_video)["key"]).iterdir()

    assert b"+51.5" in iphone_video
    assert [path for path in output_paths if re.search(rb"\+51\.5|loci", path.read_bytes())] == []


def test_poster_is_an_upright_frame(process_file, anonymous_client, iphone_video):
    poster_url = process_file(iphone_video)["posterUrl"]

    assert Image.open(io.BytesIO(anonymous_client.get(poster_url).data)).size == (72, 128)


def test_video_without_audio_is_ready(process_file):
    streams = probe_output(process_file(create_video(has_audio=False)), "rendition0.m3u8")[
        "streams"
    ]

    assert [stream["codec_type"] for stream in streams] == ["video"]


@pytest.mark.parametrize("data", [b"", b"not a video" * 100])
def test_corrupt_file_fails(process_file, data):
    assert get_failure(process_file(data)) == ("failed", "media_unreadable")


def test_truncated_video_fails(process_file):
    data = create_video(duration_sec=8, options="-movflags +faststart")

    assert get_failure(process_file(data[: len(data) // 2])) == ("failed", "media_truncated")


@pytest.mark.parametrize(
    "template",
    [
        "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n{path}\n#EXT-X-ENDLIST\n",
        "ffconcat version 1.0\nfile '{path}'\n",
    ],
)
def test_playlist_named_mp4_fails(process_file, tmp_path, template):
    video_path = tmp_path / "other.mp4"
    video_path.write_bytes(create_video())

    asset = process_file(template.format(path=video_path).encode())

    assert get_failure(asset) == ("failed", "media_unreadable")


def test_audio_uploaded_as_video_fails(process_file):
    assert get_failure(process_file(create_audio())) == ("failed", "video_stream_missing")


def test_failed_asset_keeps_no_files(process_file):
    assert not get_asset_directory(process_file(b"not a video")["key"]).exists()


@pytest.mark.parametrize("suffix", [".mp3", ".wav", ".m4a"])
def test_audio_becomes_aac_without_tags(process_file, suffix):
    asset = process_file(create_audio(suffix, "-metadata artist=Ann"), "audio")

    report = probe_output(asset, "audio.m4a")

    assert (report["streams"][0]["codec_name"], asset["durationSec"]) == ("aac", 2)
    assert "artist" not in report["format"]["tags"]


def test_pdf_pages_are_counted(process_file):
    assert process_file(create_pdf(page_count=3), "pdf")["pageCount"] == 3


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [
        (b"A shopping list", "pdf_invalid"),
        (create_pdf()[:200], "pdf_invalid"),
        (create_pdf(page_count=0), "pdf_invalid"),
        (create_pdf(password="secret"), "pdf_encrypted"),
    ],
    ids=["text", "truncated", "empty", "encrypted"],
)
def test_unusable_pdf_is_rejected(editor_client, data, expected_code):
    assert upload_file(editor_client, data, "pdf").json["code"] == expected_code
