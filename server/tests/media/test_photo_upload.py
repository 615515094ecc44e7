import errno
import io
import struct
import zlib
from pathlib import Path
from unittest.mock import Mock

import pytest
from PIL import ExifTags, Image, ImageCms
from sqlalchemy import select

from goodstead.extensions import db
from goodstead.media.models import MediaAsset
from goodstead.media.uploads import UploadRequest
from tests.community.factories import build_item_body
from tests.media.files import create_image, list_media_directory, upload_file

MAX_PHOTO_BYTES = 25_000_000


def upload_and_download(client, data):
    body = build_item_body(imageKey=upload_file(client, data).json["key"])
    url = client.post("/posts", json=body).json["photo"]["url"]
    return Image.open(io.BytesIO(client.get(url).data))


def get_error(response):
    return response.status_code, response.json["code"]


@pytest.fixture
def rotated_jpeg():
    """A landscape JPEG with a white left half, EXIF orientation 6 and a location."""
    image = Image.new("RGB", (80, 40), "black")
    image.paste("white", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return create_image(image=image, exif=exif, comment="Home", icc_profile=icc_profile)


def test_exif_orientation_is_applied(member_client, rotated_jpeg):
    photo = upload_and_download(member_client, rotated_jpeg)

    assert photo.size == (40, 80)
    assert photo.getpixel((20, 10)) == (255, 255, 255)


def test_metadata_is_removed(member_client, rotated_jpeg):
    photo = upload_and_download(member_client, rotated_jpeg)

    assert [key for key in photo.info if not key.startswith("jfif")] == []


@pytest.mark.parametrize("image_format", ["HEIF", "PNG", "WEBP"])
def test_supported_format_is_stored_as_jpeg(member_client, image_format):
    photo = upload_and_download(member_client, create_image(image_format))

    assert (photo.format, photo.size) == ("JPEG", (64, 48))


def test_heic_orientation_is_applied_once(member_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = upload_and_download(member_client, create_image("HEIF", exif=exif.tobytes()))

    assert photo.size == (48, 64)


def test_transparency_becomes_white(member_client):
    png = create_image("PNG", Image.new("RGBA", (16, 16), (0, 0, 0, 0)))

    assert upload_and_download(member_client, png).getpixel((8, 8)) == (255, 255, 255)


def test_16_bit_greyscale_keeps_its_brightness(member_client):
    png = create_image("PNG", Image.new("I;16", (16, 16), 32768))

    assert upload_and_download(member_client, png).getpixel((8, 8)) == (128, 128, 128)


def test_long_side_is_limited_to_1600_pixels(member_client):
    asset = upload_file(member_client, create_image(image=Image.new("RGB", (3200, 800)))).json

    assert (asset["width"], asset["height"]) == (1600, 400)


@pytest.mark.parametrize("data", [b"My shopping list", b"", create_image("GIF")])
def test_unsupported_file_named_jpg_is_rejected(member_client, data):
    assert get_error(upload_file(member_client, data)) == (422, "image_unsupported")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP"])
def test_truncated_image_is_rejected(member_client, image_format):
    data = create_image(image_format, Image.effect_noise((200, 200), 50))

    assert get_error(upload_file(member_client, data[: len(data) // 2])) == (422, "image_corrupt")


def test_image_over_100_megapixels_is_rejected_from_its_header(member_client):
    png = create_image("PNG")
    header = b"IHDR" + struct.pack(">II", 10_001, 10_000) + png[24:29]
    data = png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]

    assert get_error(upload_file(member_client, data)) == (422, "image_too_many_pixels")


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(MAX_PHOTO_BYTES, 201), (MAX_PHOTO_BYTES + 1, 413)]
)
def test_size_limit_is_exact(member_client, size_bytes, expected_status):
    data = create_image().ljust(size_bytes, b"\0")

    assert upload_file(member_client, data).status_code == expected_status


def test_oversized_body_is_rejected_unread(member_client):
    body = io.BytesIO(b"unread")

    response = member_client.post(
        "/media",
        input_stream=body,
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str(2 * MAX_PHOTO_BYTES)},
    )

    assert (*get_error(response), body.tell()) == (413, "image_too_large", 0)


def test_request_without_file_is_rejected(member_client):
    assert list(member_client.post("/media").json["fieldErrors"]) == ["file"]


@pytest.mark.parametrize("kind", ["video", "audio", "pdf", "poster"])
def test_member_cannot_upload_editor_kinds(member_client, kind):
    assert upload_file(member_client, create_image(), kind).status_code == 403


def test_photo_is_not_served_as_poster(member_client, anonymous_client):
    key = upload_file(member_client, create_image()).json["key"]

    assert anonymous_client.get(f"/posters/{key}").status_code == 404


def test_uploaded_photo_has_no_url_of_its_own(member_client):
    assert upload_file(member_client, create_image()).json["url"] is None


def test_editor_cannot_read_member_photo(member_client, editor_client):
    key = upload_file(member_client, create_image()).json["key"]

    assert editor_client.get(f"/media/{key}").status_code == 404


def test_poster_is_public(editor_client, anonymous_client):
    poster_url = upload_file(editor_client, create_image(), "poster").json["posterUrl"]

    assert Image.open(io.BytesIO(anonymous_client.get(poster_url).data)).format == "WEBP"


def test_full_disk_returns_507_and_leaves_no_asset(member_client, monkeypatch):
    initial_paths = list_media_directory()
    monkeypatch.setattr(Path, "write_bytes", Mock(side_effect=OSError(errno.ENOSPC, "full")))

    response = upload_file(member_client, create_image())

    assert get_error(response) == (507, "storage_full")
    assert list_media_directory() == initial_paths
    assert db.session.scalar(select(MediaAsset)) is None


def test_full_disk_while_receiving_returns_507(member_client, monkeypatch):
    full_file = Mock(write=Mock(side_effect=OSError(errno.ENOSPC, "full")))
    monkeypatch.setattr(UploadRequest, "_get_file_stream", Mock(return_value=full_file))

    assert get_error(upload_file(member_client, create_image())) == (507, "storage_full")
