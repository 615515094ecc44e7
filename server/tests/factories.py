from datetime import timedelta

import factory
from factory.alchemy import SQLAlchemyModelFactory
from werkzeug.security import generate_password_hash

from goodstead.accounts.models import Profile, Role, User
from goodstead.billing.models import Entitlement
from goodstead.clock import get_current_time
from goodstead.coaching.models import Thread
from goodstead.content.models import (
    ContentItem,
    ContentKind,
    ContentStatus,
    DisciplineId,
    Level,
    Posture,
)
from goodstead.extensions import db
from goodstead.media.models import MediaAsset, MediaKind, MediaStatus

PASSWORD = "correct horse battery"


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence("user{}@example.com".format)
    display_name = factory.Sequence("User {}".format)
    password_hash = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")
    role = Role.MEMBER


class ProfileFactory(ModelFactory):
    class Meta:
        model = Profile

    birth_year = 1958
    level = Level.BEGINNER
    conditions = factory.LazyFunction(list)
    goals = factory.LazyFunction(list)
    available_days = factory.LazyFunction(lambda: [1, 3, 5])
    session_minutes = 20
    time_zone = "Europe/London"


class ThreadFactory(ModelFactory):
    class Meta:
        model = Thread


class EntitlementFactory(ModelFactory):
    class Meta:
        model = Entitlement

    active = True
    product_id = "com.goodstead.app.premium.monthly"
    expires_at = factory.LazyFunction(lambda: get_current_time() + timedelta(days=30))


class MediaAssetFactory(ModelFactory):
    class Meta:
        model = MediaAsset

    kind = MediaKind.VIDEO
    status = MediaStatus.READY


class ContentItemFactory(ModelFactory):
    """A free, published, ten-minute beginner video, unless overridden."""

    class Meta:
        model = ContentItem

    kind = ContentKind.VIDEO
    status = ContentStatus.PUBLISHED
    title = factory.Sequence("Video {}".format)
    discipline_id = DisciplineId.BALANCE
    duration_sec = 600
    posture = Posture.STANDING
    premium = False
    media_key = factory.LazyFunction(lambda: MediaAssetFactory().key)
    published_at = factory.LazyFunction(lambda: get_current_time() - timedelta(days=30))


def create_member(*, is_subscriber=False, display_name="Ann Lee", **profile_fields):
    """Create a member who has completed onboarding."""
    user = UserFactory(display_name=display_name)
    ProfileFactory(user=user, **profile_fields)
    ThreadFactory(member_id=user.id)
    if is_subscriber:
        EntitlementFactory(user_id=user.id)
    return user


def create_coach(**fields):
    return UserFactory(role=Role.COACH, **fields)


def create_editor(**fields):
    return UserFactory(role=Role.EDITOR, **fields)
