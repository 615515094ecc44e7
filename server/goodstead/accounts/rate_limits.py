"""Limits on creating accounts, guessing passwords and sending reset codes."""

from flask import Response, request
from marshmallow import EXCLUDE, ValidationError
from werkzeug.exceptions import HTTPException

from goodstead.accounts.authentication import get_principal
from goodstead.accounts.schemas import ResetCodeRequestSchema
from goodstead.extensions import limiter

ACCOUNT_LIMIT = "10 per 15 minutes"
# Wider, because a household or a mobile network shares one IP address.
IP_ADDRESS_LIMIT = "100 per 15 minutes"
# Allows a care home or a class to register together on one Wi-Fi network.
REGISTRATION_LIMIT = "100 per hour"


def get_email_key() -> str:
    """Return the normalised e-mail address, so that its spellings share one counter."""
    try:
        body = ResetCodeRequestSchema().load(request.get_json(silent=True) or {}, unknown=EXCLUDE)
    except (ValidationError, RecursionError, HTTPException):
        # Flask-Limiter takes any exception for a Redis outage, and restarts its counts in memory.
        return f"invalid:{request.remote_addr}"
    return str(body["email"])


def is_failure(response: Response) -> bool:
    return 400 <= response.status_code < 500 and response.status_code != 429


# Without deduct_when, a request is counted before it runs, so concurrent ones cannot overshoot.
limit_registrations_per_ip_address = limiter.limit(
    REGISTRATION_LIMIT,
    error_message=f"registrations from one IP address exceed {REGISTRATION_LIMIT}",
)
limit_requests_per_email = limiter.limit(
    ACCOUNT_LIMIT,
    key_func=get_email_key,
    error_message=f"requests for one email exceed {ACCOUNT_LIMIT}",
)
limit_requests_per_ip_address = limiter.limit(
    IP_ADDRESS_LIMIT, error_message=f"requests from one IP address exceed {IP_ADDRESS_LIMIT}"
)
limit_failures_per_email = limiter.limit(
    ACCOUNT_LIMIT,
    key_func=get_email_key,
    deduct_when=is_failure,
    error_message=f"failures for one email exceed {ACCOUNT_LIMIT}",
)
limit_failures_per_ip_address = limiter.limit(
    IP_ADDRESS_LIMIT,
    deduct_when=is_failure,
    error_message=f"failures from one IP address exceed {IP_ADDRESS_LIMIT}",
)
limit_failures_per_user = limiter.limit(
    ACCOUNT_LIMIT,
    key_func=lambda: str(get_principal().user_id),
    deduct_when=is_failure,
    error_message=f"failures for one user exceed {ACCOUNT_LIMIT}",
)
