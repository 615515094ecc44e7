import uuid
from typing import Any

from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.coaching import chat, directory, email_preferences, inbox, members, schemas
from goodstead.coaching.models import EmailPreferences
from goodstead.pagination import Cursor, Page, PageQuerySchema, SearchQuerySchema
from goodstead.write_limit import limit_writes

blueprint = Blueprint("coaching", __name__)


@blueprint.get("/threads/<uuid:thread_id>")
@require_role(Role.MEMBER, Role.COACH)
@blueprint.response(200, schemas.ThreadSchema)
def get_thread(thread_id: uuid.UUID) -> Any:
    return chat.get_thread(get_principal(), thread_id)


@blueprint.get("/threads/<uuid:thread_id>/messages")
@require_role(Role.MEMBER, Role.COACH)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.MessagePageSchema)
def list_messages(thread_id: uuid.UUID, cursor: Cursor | None, limit: int) -> Page[Any]:
    return chat.list_messages(get_principal(), thread_id, cursor, limit)


@blueprint.post("/threads/<uuid:thread_id>/messages")
@require_role(Role.MEMBER, Role.COACH)
@limit_writes
@blueprint.arguments(schemas.MessageInputSchema)
@blueprint.response(201, schemas.MessageSchema)
def send_message(thread_id: uuid.UUID, id: uuid.UUID, text: str) -> Any:
    return chat.send_message(get_principal(), thread_id, id, text)


@blueprint.post("/threads/<uuid:thread_id>/read")
@require_role(Role.MEMBER, Role.COACH)
@blueprint.arguments(schemas.LastMessageSchema)
@blueprint.response(204)
def mark_messages_read(thread_id: uuid.UUID, last_message_id: uuid.UUID) -> None:
    chat.mark_messages_read(get_principal(), thread_id, last_message_id)


@blueprint.post("/threads/<uuid:thread_id>/dismiss")
@require_role(Role.COACH)
@blueprint.arguments(schemas.LastMessageSchema)
@blueprint.response(204)
def dismiss_messages(thread_id: uuid.UUID, last_message_id: uuid.UUID) -> None:
    chat.dismiss_messages(get_principal(), thread_id, last_message_id)


@blueprint.get("/inbox/counts")
@require_role(Role.COACH)
@blueprint.response(200, schemas.InboxCountsSchema)
def get_inbox_counts() -> Any:
    return inbox.get_inbox_counts()


@blueprint.get("/inbox/flags")
@require_role(Role.COACH)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.MemberFlagPageSchema)
def list_open_flags(cursor: Cursor | None, limit: int) -> Page[Any]:
    return inbox.list_open_flags(cursor, limit)


@blueprint.get("/inbox/threads")
@require_role(Role.COACH)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.WaitingThreadPageSchema)
def list_waiting_threads(cursor: Cursor | None, limit: int) -> Page[Any]:
    return inbox.list_waiting_threads(cursor, limit)


@blueprint.get("/members")
@require_role(Role.COACH)
@blueprint.arguments(SearchQuerySchema, location="query")
@blueprint.response(200, schemas.MemberPageSchema)
def search_members(search: str, cursor: uuid.UUID | None, limit: int) -> Page[Any]:
    return directory.search_members(search, cursor, limit)


@blueprint.get("/members/<uuid:member_id>")
@require_role(Role.COACH)
@blueprint.response(200, schemas.MemberDetailSchema)
def get_member(member_id: uuid.UUID) -> members.MemberDetail:
    return members.get_member(member_id)


@blueprint.get("/email-preferences")
@require_role(Role.MEMBER)
@blueprint.response(200, schemas.EmailPreferencesSchema)
def get_email_preferences() -> EmailPreferences:
    return email_preferences.get_email_preferences(get_principal().user_id)


@blueprint.put("/email-preferences")
@require_role(Role.MEMBER)
@blueprint.arguments(schemas.EmailPreferencesSchema)
@blueprint.response(200, schemas.EmailPreferencesSchema)
def save_email_preferences(inactivity_reminder: bool) -> EmailPreferences:
    return email_preferences.save_email_preferences(get_principal().user_id, inactivity_reminder)
