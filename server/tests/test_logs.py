import json
import logging

import pytest

from goodstead.logs import JsonFormatter


@pytest.fixture
def read_log_entries(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_access_log_has_request_id_of_response(anonymous_client, read_log_entries):
    response = anonymous_client.get("/health/live")

    assert read_log_entries()[-1]["requestId"] == response.headers["X-Request-ID"]


def test_request_id_from_proxy_is_kept(anonymous_client):
    response = anonymous_client.get("/health/live", headers={"X-Request-ID": "abc-123"})

    assert response.headers["X-Request-ID"] == "abc-123"


def test_access_log_has_route_instead_of_url(anonymous_client, read_log_entries):
    anonymous_client.get("/media/signature/index.m3u8?search=Ann")

    assert read_log_entries()[-1]["route"] == "/media/<token>/<path:path>"


def test_exception_is_logged_without_its_message(read_log_entries):
    logging.getLogger("test").error("send failed", exc_info=ValueError("ann@example.com"))

    assert "ann@example.com" not in json.dumps(read_log_entries())


def test_failed_task_is_logged_without_its_message(app, read_log_entries):
    @app.extensions["celery"].task
    def raise_error(email):
        raise ValueError(email)

    raise_error.apply(["ann@example.com"], throw=False)

    assert read_log_entries()[-1]["exception"] == "ValueError"
    assert "ann@example.com" not in json.dumps(read_log_entries())
