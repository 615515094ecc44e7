"""Media URLs, relative to the API's address."""

import uuid
from datetime import timedelta

from itsdangerous import BadSignature, SignatureExpired, TimestampSigner

from goodstead.context import get_config
from goodstead.errors import ApiError
from goodstead.media.models import MediaKind
from goodstead.media.storage import ENTRY_FILE_NAMES

SIGNATURE_LIFETIME = timedelta(hours=2)


def create_signer() -> TimestampSigner:
    return TimestampSigner(get_config().secret_key, salt="media")


def sign_media_url(key: uuid.UUID, kind: MediaKind) -> str:
    """Sign the asset's directory, so that an HLS playlist's segments inherit the signature."""
    token = create_signer().sign(key.hex).decode()
    return f"/media/{token}/{ENTRY_FILE_NAMES[kind]}"


def verify_media_token(token: str) -> uuid.UUID:
    try:
        key = create_signer().unsign(token, max_age=int(SIGNATURE_LIFETIME.total_seconds()))
    except SignatureExpired as error:
        raise ApiError(410, "media_url_expired", "media URL signature has expired") from error
    except BadSignature as error:
        raise ApiError(404, "not_found", "media URL signature is invalid") from error
    return uuid.UUID(key.decode())


def get_poster_url(key: uuid.UUID) -> str:
    return f"/posters/{key}"
