import uuid

from sqlalchemy.dialects.postgresql import insert

from goodstead.coaching.models import EmailPreferences
from goodstead.extensions import db


def get_email_preferences(user_id: uuid.UUID) -> EmailPreferences:
    return db.session.get(EmailPreferences, user_id) or EmailPreferences(inactivity_reminder=True)


def save_email_preferences(user_id: uuid.UUID, inactivity_reminder: bool) -> EmailPreferences:
    values = {"inactivity_reminder": inactivity_reminder}
    return db.session.scalars(
        insert(EmailPreferences)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[EmailPreferences.user_id], set_=values)
        .returning(EmailPreferences)
    ).one()
