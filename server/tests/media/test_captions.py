import io

import pytest

from tests.media.files import SRT_CAPTIONS, VTT_CAPTIONS


def convert_captions(client, data):
    return client.post("/media/captions", data={"file": (io.BytesIO(data), "captions.srt")})


@pytest.mark.parametrize(
    "text",
    [
        SRT_CAPTIONS,
        f"\ufeff{SRT_CAPTIONS}",
        SRT_CAPTIONS.replace("Sit tall", "{\\an8}<i>Sit tall</i>"),
        VTT_CAPTIONS,
        "WEBVTT\n\nNOTE Draft\n\nintro\n00:00.000 --> 00:01.500 line:0\nSit tall, and breathe.",
    ],
)
def test_captions_become_plain_webvtt(editor_client, text):
    assert convert_captions(editor_client, text.encode()).json["captions"] == VTT_CAPTIONS


@pytest.mark.parametrize(
    "data",
    [
        b"A transcript without times",
        SRT_CAPTIONS.encode("utf-16"),
        f"{SRT_CAPTIONS}\n2\nsoon --> later\nStand up.".encode(),
        f"{SRT_CAPTIONS}2\n00:00:02,000 --> 00:00:03,000\nNo blank line above.".encode(),
    ],
)
def test_unreadable_captions_are_rejected(editor_client, data):
    assert convert_captions(editor_client, data).json["code"] == "captions_invalid"


def test_captions_over_1_megabyte_are_rejected(editor_client):
    response = convert_captions(editor_client, b" " * 1_000_001)

    assert (response.status_code, response.json["code"]) == (413, "captions_too_large")
