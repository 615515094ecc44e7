import uuid

import factory

from goodstead.community.models import Comment, Post
from goodstead.media.models import MediaKind
from goodstead.media.storage import get_asset_directory
from tests.client import create_client
from tests.factories import MediaAssetFactory, ModelFactory, create_member

PHOTO_BYTES = b"photo bytes"


class PostFactory(ModelFactory):
    class Meta:
        model = Post

    author_id = factory.LazyFunction(lambda: create_member().id)
    text = factory.Sequence("Post {}".format)


class CommentFactory(ModelFactory):
    class Meta:
        model = Comment

    post_id = factory.LazyFunction(lambda: PostFactory().id)
    author_id = factory.LazyFunction(lambda: create_member().id)
    text = factory.Sequence("Comment {}".format)


def create_photo(uploader):
    asset = MediaAssetFactory(kind=MediaKind.IMAGE, uploader_id=uploader.id, width=80, height=60)
    get_asset_directory(asset.key).mkdir()
    (get_asset_directory(asset.key) / "image.jpg").write_bytes(PHOTO_BYTES)
    return asset


def create_photo_post(author):
    return PostFactory(author_id=author.id, image_key=create_photo(author).key)


def create_member_clients(count):
    return [create_client(create_member()) for _ in range(count)]


def build_item_body(**fields):
    return {"id": str(uuid.uuid4()), "text": "Hello", **fields}


def send_report(client, item, reason="unkind"):
    return client.post(f"/{item.__tablename__}/{item.id}/report", json={"reason": reason})


def report_by_members(item, member_count):
    for client in create_member_clients(member_count):
        assert send_report(client, item).status_code == 204


def list_feed_texts(client):
    return [post["text"] for post in client.get("/posts").json["items"]]


def list_comment_texts(client, post_id):
    return [comment["text"] for comment in client.get(f"/posts/{post_id}/comments").json["items"]]
