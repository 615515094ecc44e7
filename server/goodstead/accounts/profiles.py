"""Reading and saving a member's questionnaire answers."""

import uuid
from typing import Any

from goodstead.accounts.models import Profile, User
from goodstead.clock import get_current_time
from goodstead.errors import ApiError
from goodstead.extensions import db

SET_VALUED_ANSWERS = {"conditions", "goals", "available_days"}


def get_profile(user_id: uuid.UUID) -> Profile:
    profile = db.session.get(Profile, user_id)
    if profile is None:
        raise ApiError(404, "profile_missing", f"user {user_id} has not completed onboarding")
    return profile


def save_profile(user_id: uuid.UUID, display_name: str | None, answers: dict[str, Any]) -> Profile:
    # Lock the user row so that concurrent first saves create one profile.
    user = db.session.get_one(User, user_id, with_for_update={"key_share": True})
    profile = user.profile or Profile(user=user)
    if display_name:
        user.display_name = display_name
    if profile.level != answers["level"]:
        profile.level_changed_at = get_current_time()
    for name, value in answers.items():
        setattr(profile, name, sorted(set(value)) if name in SET_VALUED_ANSWERS else value)
    db.session.add(profile)
    db.session.flush()
    return profile
