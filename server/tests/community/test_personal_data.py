import json

from sqlalchemy import delete

from goodstead.accounts.models import User
from goodstead.clock import get_current_time
from goodstead.community.export import export_community_data
from goodstead.extensions import db
from tests.community.factories import CommentFactory, PostFactory, send_report
from tests.factories import create_member


def purge_user(user):
    db.session.execute(delete(User).where(User.id == user.id))
    db.session.commit()


def test_deleted_author_is_anonymous_at_once(member, coach_client):
    CommentFactory(post_id=PostFactory(author_id=member.id).id, author_id=member.id)

    member.deleted_at = get_current_time()
    db.session.commit()

    (post,) = coach_client.get("/posts").json["items"]
    assert (post["author"], post["latestComment"]["author"]) == (None, None)


def test_text_survives_purge_of_author(member, coach_client):
    post = PostFactory(author_id=member.id, text="My post")
    CommentFactory(post_id=post.id, author_id=member.id, text="My comment")

    purge_user(member)

    (listed_post,) = coach_client.get("/posts").json["items"]
    assert (listed_post["author"], listed_post["text"]) == (None, "My post")
    assert listed_post["latestComment"] == {"author": None, "text": "My comment"}


def test_like_count_is_exact_after_purge(member, member_client, coach_client):
    post = PostFactory()
    member_client.put(f"/posts/{post.id}/like")
    coach_client.put(f"/posts/{post.id}/like")

    purge_user(member)

    assert coach_client.get(f"/posts/{post.id}").json["likeCount"] == 1


def test_export_holds_only_the_members_community_data(member, member_client):
    other_post = PostFactory()
    PostFactory(author_id=member.id, text="My post")
    CommentFactory(post_id=other_post.id, author_id=member.id, text="My comment")
    member_client.put(f"/posts/{other_post.id}/like")
    send_report(member_client, other_post, "advertising")
    member_client.put(f"/blocks/{create_member(display_name='Ray Turner').id}")

    data = json.loads(json.dumps(export_community_data(member.id)))

    assert [post["text"] for post in data["posts"]] == ["My post"]
    assert [comment["text"] for comment in data["comments"]] == ["My comment"]
    assert [report["reason"] for report in data["reports"]] == ["advertising"]
    assert [blocked["name"] for blocked in data["blockedMembers"]] == ["Ray T."]
    assert data["likedPostIds"] == [str(other_post.id)]
