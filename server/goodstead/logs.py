"""Structured logs: one JSON object a line, with a request id and no personal data."""

import json
import logging
import re
import secrets
import time
import traceback

from flask import Response, g, has_request_context, request

access_logger = logging.getLogger("goodstead.access")

REQUEST_ID_HEADER = "X-Request-ID"
VALID_REQUEST_ID = re.compile(r"[\w-]{1,64}", re.ASCII)
# At INFO, these log rate limit keys (e-mail and IP addresses) and room names.
WARNING_LEVEL_LOGGERS = ("flask-limiter", "socketio.server", "engineio.server")


def format_message(record: logging.LogRecord) -> str:
    """Leave out the exception's text, which Celery passes as the `exc` argument."""
    if isinstance(record.args, dict) and "exc" in record.args:
        return str(record.msg) % {**record.args, "exc": "see exception"}
    return record.getMessage()


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": record.created,
            "level": record.levelname,
            "logger": record.name,
            "message": format_message(record),
            "requestId": g.get("request_id") if has_request_context() else None,
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            # An exception's message can quote a row or an e-mail address, so it is left out.
            entry["exception"] = type(error).__name__
            entry["traceback"] = traceback.format_tb(error.__traceback__)
        return json.dumps(entry)


def configure_json_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    for name in WARNING_LEVEL_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)


def start_request_log() -> None:
    request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = request_id if VALID_REQUEST_ID.fullmatch(request_id) else secrets.token_hex(8)
    g.request_start_time = time.perf_counter()


def finish_request_log(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    fields = {
        "method": request.method,
        # The rule, not the URL, which can hold a media signature or a search for a member's name.
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    access_logger.info("request", extra={"fields": fields})
    return response
