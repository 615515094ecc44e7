import uuid
from typing import Any

from goodstead.coaching.chat import SELECT_MESSAGES
from goodstead.coaching.email_preferences import get_email_preferences
from goodstead.coaching.models import Message, Thread
from goodstead.coaching.schemas import EmailPreferencesSchema, MessageSchema
from goodstead.extensions import db


def export_coaching_data(user_id: uuid.UUID) -> dict[str, Any]:
    messages = db.session.execute(
        SELECT_MESSAGES.join(Thread, Thread.id == Message.thread_id)
        .where(Thread.member_id == user_id)
        .order_by(Message.sent_at)
    ).all()
    return {
        "messages": MessageSchema(many=True).dump(messages),
        "emailPreferences": EmailPreferencesSchema().dump(get_email_preferences(user_id)),
    }
