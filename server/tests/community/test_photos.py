import io

import pytest
from PIL import ExifTags, Image
from sqlalchemy import delete

from goodstead.accounts.models import RefreshToken
from goodstead.clock import get_current_time
from goodstead.extensions import db
from goodstead.media.storage import get_asset_directory
from tests.client import create_client
from tests.community.factories import (
    PHOTO_BYTES,
    build_item_body,
    create_photo,
    create_photo_post,
    report_by_members,
)
from tests.factories import create_member
from tests.media.files import create_image, upload_file


@pytest.fixture
def author(app):
    return create_member()


@pytest.fixture
def post(author):
    return create_photo_post(author)


@pytest.fixture
def photo_url(post, member_client):
    """The URL that another member received while the post was visible."""
    return member_client.get(f"/posts/{post.id}").json["photo"]["url"]


def post_and_download(client, image_data):
    image_key = upload_file(client, image_data).json["key"]
    photo = client.post("/posts", json=build_item_body(imageKey=image_key)).json["photo"]
    image = Image.open(io.BytesIO(client.get(photo["url"]).data))
    assert image.size == (photo["width"], photo["height"])
    return image


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_posted_photo_is_upright_and_has_no_location(member_client, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    landscape = create_image(image_format, Image.new("RGB", (64, 48)), exif=exif.tobytes())

    image = post_and_download(member_client, landscape)

    assert (image.size, dict(image.getexif())) == ((48, 64), {})


def test_posted_transparent_png_has_white_background(member_client):
    png = create_image("PNG", Image.new("RGBA", (16, 16), (0, 0, 0, 0)))

    assert post_and_download(member_client, png).getpixel((8, 8)) == (255, 255, 255)


def test_deleting_post_erases_its_photo(author, post):
    photo_directory = get_asset_directory(post.image_key)

    create_client(author).delete(f"/posts/{post.id}")

    assert not photo_directory.exists()


def test_photo_loads_without_a_header_and_is_privately_cacheable(anonymous_client, photo_url):
    response = anonymous_client.get(photo_url)

    assert response.data == PHOTO_BYTES
    assert response.cache_control.private
    assert response.cache_control.max_age > 0


def test_photo_url_is_the_same_in_every_response(member_client, photo_url):
    assert member_client.get("/posts").json["items"][0]["photo"]["url"] == photo_url


def test_hidden_posts_photo_returns_404(anonymous_client, post, photo_url):
    report_by_members(post, 3)

    assert anonymous_client.get(photo_url).status_code == 404


def test_deleted_posts_photo_returns_404(anonymous_client, author, post, photo_url):
    create_client(author).delete(f"/posts/{post.id}")

    assert anonymous_client.get(photo_url).status_code == 404


def test_former_members_photo_is_hidden(member_client, author, photo_url):
    author.deleted_at = get_current_time()
    db.session.commit()

    assert member_client.get("/posts").json["items"][0]["photo"] is None
    assert member_client.get(photo_url).status_code == 404


def test_signing_out_revokes_photo_url(anonymous_client, photo_url):
    db.session.execute(delete(RefreshToken))
    db.session.commit()

    assert anonymous_client.get(photo_url).status_code == 404


def test_altered_photo_url_returns_404(anonymous_client, photo_url):
    assert anonymous_client.get(photo_url.replace("photos/", "photos/0")).status_code == 404


def test_coach_sees_hidden_posts_photo(post, coach_client):
    report_by_members(post, 3)

    (item,) = coach_client.get("/moderation/queue").json["items"]

    assert coach_client.get(item["photo"]["url"]).data == PHOTO_BYTES


def test_member_cannot_attach_another_members_upload(member_client, author):
    body = build_item_body(imageKey=str(create_photo(author).key))

    response = member_client.post("/posts", json=body)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["imageKey"])


def test_hidden_posts_photo_cannot_be_attached_to_a_new_post(author, post):
    report_by_members(post, 3)

    body = build_item_body(imageKey=str(post.image_key))

    assert create_client(author).post("/posts", json=body).status_code == 409
