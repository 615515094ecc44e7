"""The API runs as a process, while it, PostgreSQL or Redis fails."""

import dataclasses
import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from unittest.mock import patch

import pytest
import requests
from psycopg import sql
from sqlalchemy import make_url

from dev.databases import connect_to_server
from goodstead.accounts.tasks import send_reset_codes
from tests.processes import (
    find_free_port,
    run_api_process,
    run_api_server,
    run_redis_server,
    wait_until,
)
from tests.resilience.outbox import APP_TIMEOUT_SECONDS, Outbox, count_stored_rows

SUCCESS_STATUSES = {200, 201}
APPLICATION_NAME = "api_under_test"


@pytest.fixture(scope="module")
def outage_config(migrated_app, config):
    return dataclasses.replace(config, redis_url=f"redis://127.0.0.1:{find_free_port()}")


@pytest.fixture(scope="module")
def redis_process(outage_config, tmp_path_factory):
    port = make_url(outage_config.redis_url).port
    with run_redis_server(port, tmp_path_factory.mktemp("redis")) as process:
        yield process


@pytest.fixture(scope="module")
def api_url(outage_config, redis_process):
    with ExitStack() as stack:
        with patch.dict(os.environ, PGAPPNAME=APPLICATION_NAME):
            url = stack.enter_context(run_api_server(outage_config))
        yield url


@contextmanager
def stop_database(config):
    """Close the API's connections and refuse new ones, as a PostgreSQL restart does."""
    name = make_url(config.database_url).database
    allow_connections = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server(config.database_url) as connection:
        connection.execute(allow_connections.format(sql.Identifier(name), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
                " WHERE datname = %s AND application_name = %s",
                [name, APPLICATION_NAME],
            )
            yield
        finally:
            connection.execute(allow_connections.format(sql.Identifier(name), True))


@contextmanager
def suspend_process(process):
    """Keep the process's connections open and unanswered."""
    process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        process.send_signal(signal.SIGCONT)


def post_reset_request(api_url, email):
    url = f"{api_url}/auth/reset-code"
    return requests.post(url, json={"email": email}, timeout=APP_TIMEOUT_SECONDS).status_code


def test_killed_api_loses_and_repeats_no_write(member, outage_config, api_url):
    outbox = Outbox(member, count=10)
    with run_api_process(outage_config) as (process, url), ThreadPoolExecutor(3) as executor:
        for path, body in outbox.entries:
            executor.submit(outbox.send_entry, url, path, body)
        wait_until(lambda: outbox.acknowledged_ids)
        os.killpg(process.pid, signal.SIGKILL)

    assert outbox.acknowledged_ids <= set(count_stored_rows())
    assert outbox.flush(api_url) == SUCCESS_STATUSES
    assert count_stored_rows() == outbox.count_expected_rows()


def test_writes_get_503_until_postgresql_returns(member, config, api_url):
    outbox = Outbox(member)
    requests.get(f"{api_url}/health/ready").raise_for_status()

    with stop_database(config):
        assert outbox.flush(api_url) == {503}
        assert requests.get(f"{api_url}/health/ready").status_code == 503

    assert outbox.flush(api_url) == SUCCESS_STATUSES
    assert count_stored_rows() == outbox.count_expected_rows()


def test_writes_succeed_while_redis_hangs(member, api_url, redis_process):
    outbox = Outbox(member)

    with suspend_process(redis_process):
        assert outbox.flush(api_url) == SUCCESS_STATUSES

    assert count_stored_rows() == outbox.count_expected_rows()


def test_reset_code_requested_while_redis_hangs_is_sent_by_the_periodic_task(
    app, member, mailer, api_url, redis_process
):
    with suspend_process(redis_process):
        assert post_reset_request(api_url, member.email) == 204

    send_reset_codes()

    assert send_reset_codes.name in app.extensions["celery"].conf.beat_schedule
    assert [email.recipient for email in mailer.emails] == [member.email]


def test_sign_ins_are_limited_while_redis_hangs(app, api_url, redis_process):
    with suspend_process(redis_process):
        statuses = [requests.post(f"{api_url}/auth/login", json={}).status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]
