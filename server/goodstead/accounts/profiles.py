"""Reading and saving a member's questionnaire answers."""

import uuid
from typing import Any

from goodstead.accounts.models import Profile, User
from goodstead.clock import get_current_time
from goodstead.content.models import Condition
from goodstead.errors import ApiError
from goodstead.extensions import db

SET_VALUED_ANSWERS = {"conditions", "goals", "available_days"}


def get_profile(user_id: uuid.UUID) -> Profile:
    profile = db.session.get(Profile, user_id)
    if profile is None:
        raise ApiError(404, "profile_missing", f"user {user_id} has not completed onboarding")
    return profile


def lock_user(user_id: uuid.UUID) -> User:
    """Return the user, and serialise this transaction with other writes to their account."""
    return db.session.get_one(User, user_id, with_for_update={"key_share": True})


def apply_answers(profile: Profile, answers: dict[str, Any]) -> None:
    if answers.get("level", profile.level) != profile.level:
        profile.level_changed_at = get_current_time()
    for name, value in answers.items():
        setattr(profile, name, sorted(set(value)) if name in SET_VALUED_ANSWERS else value)
    # A clearance applies to the heart condition that it was given for, not to a later one.
    if Condition.HEART not in profile.conditions:
        profile.medical_clearance = False


def save_profile(user_id: uuid.UUID, display_name: str | None, answers: dict[str, Any]) -> Profile:
    user = lock_user(user_id)
    profile = user.profile or Profile(user=user)
    if display_name:
        user.display_name = display_name
    apply_answers(profile, answers)
    db.session.add(profile)
    db.session.flush()
    return profile


def update_profile(user_id: uuid.UUID, changes: dict[str, Any]) -> Profile:
    lock_user(user_id)
    profile = get_profile(user_id)
    apply_answers(profile, changes)
    db.session.flush()
    return profile
