import uuid
from typing import Any

from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.member_access import hide_deleted_member
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.pagination import Cursor, Page, PageQuerySchema
from goodstead.progress import fitness_checks, schemas, service
from goodstead.progress.models import FitnessTestResult
from goodstead.progress.service import Progress

blueprint = Blueprint("progress", __name__)


@blueprint.get("/progress")
@require_role(Role.MEMBER)
@blueprint.response(200, schemas.ProgressSchema)
def get_progress() -> Progress:
    return service.get_progress(get_principal().user_id)


@blueprint.get("/session-logs")
@require_role(Role.MEMBER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.PastSessionPageSchema)
def list_past_sessions(cursor: Cursor | None, limit: int) -> Page[Any]:
    return service.list_past_sessions(get_principal().user_id, cursor, limit)


@blueprint.post("/fitness-test-results")
@require_role(Role.MEMBER)
@blueprint.arguments(schemas.FitnessTestResultInputSchema)
@blueprint.response(200, schemas.FitnessTestResultSchema)
def record_fitness_test_result(**fields: Any) -> FitnessTestResult:
    return fitness_checks.record_result(get_principal().user_id, **fields)


@blueprint.get("/members/<uuid:member_id>/progress")
@require_role(Role.COACH)
@hide_deleted_member
@blueprint.response(200, schemas.ProgressSchema)
def get_member_progress(member_id: uuid.UUID) -> Progress:
    return service.get_progress(member_id)


@blueprint.get("/members/<uuid:member_id>/session-logs")
@require_role(Role.COACH)
@hide_deleted_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.PastSessionPageSchema)
def list_member_past_sessions(member_id: uuid.UUID, cursor: Cursor | None, limit: int) -> Page[Any]:
    return service.list_past_sessions(member_id, cursor, limit)
