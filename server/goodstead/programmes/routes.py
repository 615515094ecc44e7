import uuid
from datetime import date, datetime
from typing import Any

from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.member_access import hide_deleted_member
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.content.models import Level
from goodstead.pagination import Page, SearchQuerySchema
from goodstead.programmes import (
    coach_edits,
    member_edits,
    pain_flags,
    safe_videos,
    schemas,
    service,
    session_logs,
)
from goodstead.programmes.models import FollowUpAnswer, PainFlag, SessionLog
from goodstead.programmes.safety import Video
from goodstead.programmes.service import ProgrammeView
from goodstead.programmes.session_logs import SessionReport

blueprint = Blueprint("programmes", __name__)


@blueprint.get("/programme")
@require_role(Role.MEMBER)
@blueprint.arguments(schemas.ProgrammeQuerySchema, location="query")
@blueprint.response(200, schemas.ProgrammeSchema)
def get_programme(week_start: date | None = None) -> ProgrammeView:
    return service.get_programme(get_principal().user_id, week_start)


@blueprint.post("/programme/level-decision")
@require_role(Role.MEMBER)
@blueprint.arguments(schemas.LevelDecisionSchema)
@blueprint.response(200, schemas.ProgrammeSchema)
def answer_level_offer(level: Level, accepted: bool) -> ProgrammeView:
    return service.answer_level_offer(get_principal().user_id, level, accepted)


@blueprint.put("/sessions/<uuid:session_id>/skip")
@require_role(Role.MEMBER)
@blueprint.response(200, schemas.ProgrammeSchema)
def skip_session(session_id: uuid.UUID) -> ProgrammeView:
    return member_edits.set_skipped(get_principal().user_id, session_id, is_skipped=True)


@blueprint.delete("/sessions/<uuid:session_id>/skip")
@require_role(Role.MEMBER)
@blueprint.response(200, schemas.ProgrammeSchema)
def restore_session(session_id: uuid.UUID) -> ProgrammeView:
    return member_edits.set_skipped(get_principal().user_id, session_id, is_skipped=False)


@blueprint.get("/content/<uuid:content_id>/gentler-alternative")
@require_role(Role.MEMBER)
@blueprint.arguments(schemas.GentlerAlternativeQuerySchema, location="query")
@blueprint.response(200, schemas.GentlerAlternativeSchema)
def get_gentler_alternative(
    content_id: uuid.UUID, planned_session_id: uuid.UUID | None = None
) -> dict[str, Any]:
    user_id = get_principal().user_id
    return {"content": member_edits.find_gentler_video(user_id, content_id, planned_session_id)}


@blueprint.post("/sessions/<uuid:session_id>/swap")
@require_role(Role.MEMBER)
@blueprint.arguments(schemas.SessionSwapSchema)
@blueprint.response(200, schemas.ProgrammeSchema)
def swap_session(session_id: uuid.UUID, content_id: uuid.UUID) -> ProgrammeView:
    return member_edits.swap_session(get_principal().user_id, session_id, content_id)


@blueprint.post("/sessions/<uuid:session_id>/complete")
@require_role(Role.MEMBER)
@blueprint.arguments(schemas.SessionCompletionSchema)
@blueprint.response(200, schemas.SessionLogSchema)
def complete_session(session_id: uuid.UUID, **fields: Any) -> SessionLog:
    report = SessionReport(planned_session_id=session_id, **fields)
    return session_logs.record_session(get_principal().user_id, report)


@blueprint.post("/session-logs")
@require_role(Role.MEMBER)
@blueprint.arguments(schemas.SessionLogInputSchema)
@blueprint.response(200, schemas.SessionLogSchema)
def record_session(**fields: Any) -> SessionLog:
    return session_logs.record_session(get_principal().user_id, SessionReport(**fields))


@blueprint.post("/unwell-reports")
@require_role(Role.MEMBER)
@blueprint.arguments(schemas.UnwellReportSchema)
@blueprint.response(200, schemas.FlagReceiptSchema)
def report_unwell(id: uuid.UUID, content_id: uuid.UUID | None, reported_at: datetime) -> PainFlag:
    return pain_flags.report_unwell(get_principal().user_id, id, content_id, reported_at)


@blueprint.put("/pain-flags/<uuid:flag_id>/follow-up")
@require_role(Role.MEMBER)
@blueprint.arguments(schemas.FollowUpInputSchema)
@blueprint.response(204)
def answer_follow_up(flag_id: uuid.UUID, answer: FollowUpAnswer) -> None:
    pain_flags.answer_follow_up(get_principal().user_id, flag_id, answer)


@blueprint.post("/pain-flags/resolutions-seen")
@require_role(Role.MEMBER)
@blueprint.response(204)
def mark_resolutions_seen() -> None:
    pain_flags.mark_resolutions_seen(get_principal().user_id)


@blueprint.post("/pain-flags/<uuid:flag_id>/resolve")
@require_role(Role.COACH)
@blueprint.arguments(schemas.FlagResolutionSchema)
@blueprint.response(200, schemas.FlagReceiptSchema)
def resolve_pain_flag(flag_id: uuid.UUID, note: str | None = None) -> PainFlag:
    return pain_flags.resolve_pain_flag(flag_id, get_principal().user_id, note)


@blueprint.get("/members/<uuid:member_id>/programme")
@require_role(Role.COACH)
@hide_deleted_member
@blueprint.response(200, schemas.ProgrammeSchema)
def get_member_programme(member_id: uuid.UUID) -> ProgrammeView:
    return service.get_programme(member_id)


@blueprint.patch("/members/<uuid:member_id>/programme")
@require_role(Role.COACH)
@hide_deleted_member
@blueprint.arguments(schemas.ProgrammeEditSchema)
@blueprint.response(200, schemas.ProgrammeSchema)
def edit_member_programme(member_id: uuid.UUID, **edits: Any) -> ProgrammeView:
    return coach_edits.edit_programme(member_id, **edits)


@blueprint.get("/members/<uuid:member_id>/safe-videos")
@require_role(Role.COACH)
@hide_deleted_member
@blueprint.arguments(SearchQuerySchema, location="query")
@blueprint.response(200, schemas.SafeVideoPageSchema)
def list_safe_videos(
    member_id: uuid.UUID, search: str, cursor: uuid.UUID | None, limit: int
) -> Page[Video]:
    return safe_videos.list_safe_videos(member_id, search, cursor, limit)
