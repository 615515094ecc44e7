"""Writes of each kind that the app's outbox holds, sent to a server process."""

import uuid
from collections import Counter

import requests
from sqlalchemy import select

from goodstead.clock import get_current_time
from goodstead.coaching.models import Message
from goodstead.community.models import Post
from goodstead.extensions import db
from goodstead.programmes.models import PainFlag, SessionLog
from tests.coaching.factories import get_thread_path
from tests.factories import ContentItemFactory
from tests.resilience.routes import create_headers

APP_TIMEOUT_SECONDS = 15


class Outbox:
    """`count` messages, posts, and session logs that raise a pain flag."""

    def __init__(self, member, count=1):
        log = {
            "contentId": str(ContentItemFactory().id),
            "completedAt": get_current_time().isoformat(),
            "pain": 8,
        }
        bodies = {
            f"{get_thread_path(member)}/messages": {"text": "Hello"},
            "/posts": {"text": "Hello"},
            "/session-logs": log,
        }
        self.entries = [
            (path, {"id": str(uuid.uuid4()), **body})
            for _ in range(count)
            for path, body in bodies.items()
        ]
        self.headers = create_headers(member)
        self.acknowledged_ids = set()

    def send_entry(self, api_url, path, body):
        response = requests.post(
            api_url + path, json=body, headers=self.headers, timeout=APP_TIMEOUT_SECONDS
        )
        if response.ok:
            self.acknowledged_ids.add(body["id"])
        return response.status_code

    def flush(self, api_url):
        """Send every entry, as the app does when it has lost each response. Return the statuses."""
        return {self.send_entry(api_url, path, body) for path, body in self.entries}

    def count_expected_rows(self):
        log_ids = [body["id"] for path, body in self.entries if path == "/session-logs"]
        return Counter([*(body["id"] for _, body in self.entries), *log_ids])


def count_stored_rows():
    """Count rows by outbox entry id. A log's id counts twice: for the log and for its flag."""
    columns = (Message.id, Post.id, SessionLog.id, PainFlag.session_log_id)
    return Counter(str(id) for column in columns for id in db.session.scalars(select(column)))
