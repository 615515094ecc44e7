"""One transaction per request, task or command, with side effects deferred until it commits."""

import logging
from collections.abc import Callable

from flask import Response
from sqlalchemy.exc import OperationalError

from goodstead.errors import render_database_error
from goodstead.extensions import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` if the current transaction commits. Its failure does not fail the write."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    callbacks = db.session.info.pop(CALLBACKS_KEY, [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("after-commit callback failed")


def commit_successful_request(response: Response) -> Response:
    """Commit before the response is sent. Teardown rolls back the transaction of an error."""
    if response.status_code < 400:
        try:
            commit_transaction()
        except OperationalError as error:
            # Flask's error handlers do not cover an after_request function.
            return render_database_error(error)
    return response
