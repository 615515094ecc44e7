import uuid

import pytest

from goodstead.clock import get_current_time
from tests.coaching.factories import post_message
from tests.community.factories import CommentFactory, create_photo, create_photo_post
from tests.factories import MediaAssetFactory
from tests.programmes.helpers import create_catalogue, get_sessions, record_session, report_unwell


@pytest.fixture
def member_ids(member, member_client):
    """Give `member` one record of each kind, and return the ids by path parameter name."""
    videos = create_catalogue()
    session, *_ = get_sessions(member_client)
    message = post_message(member, member)
    post = create_photo_post(member)
    result_body = {
        "id": uuid.uuid4(),
        "kind": "balance",
        "measuredAt": get_current_time().isoformat(),
        "score": 3,
    }
    ids = {
        "member_id": member.id,
        "thread_id": message["threadId"],
        "message_id": message["id"],
        "post_id": post.id,
        "comment_id": CommentFactory(post_id=post.id, author_id=member.id).id,
        "photo_key": create_photo(member).key,
        "key": MediaAssetFactory().key,
        "content_id": videos[0].id,
        "session_id": session["id"],
        "log_id": record_session(member_client, videos[-1].id, stoppedEarly=True).json["id"],
        "flag_id": report_unwell(member_client).json["id"],
        "result_id": member_client.post("/fitness-test-results", json=result_body).json["id"],
    }
    return {name: str(value) for name, value in ids.items()}
