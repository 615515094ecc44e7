import uuid

from sqlalchemy import select

from goodstead.coaching.models import Thread
from goodstead.extensions import db
from goodstead.programmes.models import PainFlag, PainFlagKind
from tests.client import create_client
from tests.factories import ModelFactory


class PainFlagFactory(ModelFactory):
    class Meta:
        model = PainFlag

    kind = PainFlagKind.PAIN
    pain = 8


def get_thread_path(member):
    return f"/threads/{db.session.scalar(select(Thread.id).where(Thread.member_id == member.id))}"


def post_message(sender, member, text="Hello"):
    """Send a message to `member`'s thread through the API, and return it."""
    response = create_client(sender).post(
        f"{get_thread_path(member)}/messages", json={"id": uuid.uuid4(), "text": text}
    )
    assert response.status_code == 201
    return response.json
