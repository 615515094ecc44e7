"""The published catalogue as one cacheable response."""

import gzip
import json
from functools import lru_cache

from flask import Response, request
from sqlalchemy import bindparam, func, select

from goodstead.clock import get_current_time
from goodstead.content.models import CatalogueRevision, ContentItem, ContentStatus
from goodstead.content.schemas import CatalogueSchema
from goodstead.extensions import db
from goodstead.statements import execute_statement

SELECT_VERSION = select(
    CatalogueRevision.id,
    # Within one revision this count only falls, so no version recurs.
    select(func.count())
    .where(
        ContentItem.status == ContentStatus.PUBLISHED, ContentItem.published_at > bindparam("now")
    )
    .scalar_subquery(),
)


def get_catalogue_version() -> str:
    """Return a value that changes with any published item, and when a scheduled one appears."""
    revision_id, scheduled_count = execute_statement(
        SELECT_VERSION, {"now": get_current_time()}
    ).one()
    return f"{revision_id}-{scheduled_count}"


@lru_cache(maxsize=1)
def compress_catalogue(version: str) -> bytes:
    """Return the catalogue as gzipped JSON. `version` is the cache key."""
    items = db.session.scalars(
        select(ContentItem)
        .where(ContentItem.is_visible_at(get_current_time()))
        .order_by(ContentItem.published_at.desc(), ContentItem.id)
    )
    body = json.dumps(CatalogueSchema().dump({"items": items}), separators=(",", ":"))
    return gzip.compress(body.encode())


def create_catalogue_response() -> Response:
    version = get_catalogue_version()
    response = Response(mimetype="application/json", headers={"Vary": "Accept-Encoding"})
    response.headers["Cache-Control"] = "private, no-cache"
    response.set_etag(version, weak=True)
    if request.if_none_match.contains_weak(version):
        response.status_code = 304
    elif request.accept_encodings["gzip"]:
        response.data = compress_catalogue(version)
        response.content_encoding = "gzip"
    else:
        response.data = gzip.decompress(compress_catalogue(version))
    return response
