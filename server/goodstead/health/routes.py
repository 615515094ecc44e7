"""Health checks for a load balancer and for monitoring."""

from sqlalchemy import select

from goodstead.api import Blueprint
from goodstead.extensions import db

blueprint = Blueprint("health", __name__)


@blueprint.get("/health/live")
@blueprint.doc(security=[])
@blueprint.response(204)
def check_liveness() -> None:
    """Answer as long as the process serves requests."""


@blueprint.get("/health/ready")
@blueprint.doc(security=[])
@blueprint.response(204)
def check_readiness() -> None:
    """Answer 503 while PostgreSQL is unreachable. Requests succeed without Redis."""
    db.session.execute(select(1))
