"""The API server and the worker run as processes, with a Redis port that starts out closed."""

import dataclasses
import uuid

import pytest
import requests
from sqlalchemy import select

from goodstead.accounts.tokens import register_device
from goodstead.clock import get_current_time
from goodstead.coaching.models import EmailDelivery
from goodstead.extensions import db
from tests.coaching.factories import get_thread_path
from tests.factories import ContentItemFactory
from tests.processes import (
    find_free_port,
    run_api_server,
    run_redis_server,
    run_server_module,
    wait_until,
)

APP_TIMEOUT_SECONDS = 15


@pytest.fixture(scope="module")
def redis_port():
    return find_free_port()


@pytest.fixture(scope="module")
def outage_config(migrated_app, config, redis_port):
    return dataclasses.replace(config, redis_url=f"redis://127.0.0.1:{redis_port}")


@pytest.fixture(scope="module")
def api_url(outage_config):
    with run_api_server(outage_config) as url:
        yield url


def post_json(user, url, body):
    """Send a write with the timeout that the app applies."""
    headers = {"Authorization": f"Bearer {register_device(user).access_token}"}
    db.session.commit()
    return requests.post(url, json=body, headers=headers, timeout=APP_TIMEOUT_SECONDS)


def raise_flag(member, api_url):
    body = {
        "id": str(uuid.uuid4()),
        "contentId": str(ContentItemFactory().id),
        "completedAt": get_current_time().isoformat(),
        "pain": 8,
    }
    post_json(member, f"{api_url}/session-logs", body).raise_for_status()


def list_emailed_user_ids():
    statement = select(EmailDelivery.recipient_id).where(EmailDelivery.sent_at.is_not(None))
    return db.session.scalars(statement).all()


def test_message_is_accepted_while_redis_is_down(member, api_url):
    url = f"{api_url}{get_thread_path(member)}/messages"

    assert post_json(member, url, {"id": str(uuid.uuid4()), "text": "Hello"}).status_code == 201


def test_flag_raised_while_redis_is_down_is_in_the_inbox(member, coach_client, api_url):
    raise_flag(member, api_url)

    assert [flag["pain"] for flag in coach_client.get("/inbox/flags").json["items"]] == [8]


def test_flag_raised_while_redis_is_down_is_emailed_when_it_returns(
    member, coach, api_url, outage_config, redis_port, tmp_path
):
    worker_arguments = ["celery", "--app=dev.wsgi:celery", "worker", "--beat", "--pool=threads"]
    raise_flag(member, api_url)

    with (
        run_redis_server(redis_port, tmp_path),
        run_server_module(outage_config, [*worker_arguments, f"--schedule={tmp_path}/beat"]),
    ):
        wait_until(list_emailed_user_ids)

    assert list_emailed_user_ids() == [coach.id]
