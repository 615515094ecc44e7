import enum
import uuid
from datetime import datetime, timedelta

from sqlalchemy import (
    CheckConstraint,
    Computed,
    DateTime,
    ForeignKey,
    Index,
    SmallInteger,
    Text,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from goodstead.content.models import Level
from goodstead.database import Base, CreationTime, OwnerId, UpdateTime, UuidPrimaryKey

SESSION_MINUTES = (10, 20, 30, 45)
# The time from `User.deleted_at` until the purge, during which the deletion can be cancelled.
DELETION_GRACE_PERIOD = timedelta(days=30)


class Role(enum.StrEnum):
    MEMBER = "member"
    COACH = "coach"
    EDITOR = "editor"


class Goal(enum.StrEnum):
    LESS_PAIN = "less-pain"
    BETTER_SLEEP = "better-sleep"
    LESS_STRESS = "less-stress"
    BETTER_BALANCE = "better-balance"
    WEIGHT_LOSS = "weight-loss"
    DIABETES = "diabetes"
    ENJOYMENT = "enjoyment"


class TextScale(enum.StrEnum):
    NORMAL = "normal"
    LARGE = "large"
    XL = "xl"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "role", "created_at"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        # The coaches' member directory: its order, and its search for any part of a word.
        Index(
            None, "search_text", "id", postgresql_include=["display_name", "email", "deleted_at"]
        ),
        Index(
            "ix_users_search",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # Stored in lower case, which makes the unique constraint case-insensitive.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # On the user rather than the profile, because staff have a name and no profile.
    display_name: Mapped[str]
    # Without case, accents and apostrophes. The "C" collation lets the index find a prefix.
    search_text: Mapped[str] = mapped_column(
        Text(collation="C"),
        Computed(r"normalize_search_text(display_name || E'\n' || email)"),
        deferred=True,
    )
    role: Mapped[Role]
    created_at: Mapped[CreationTime]
    terms_accepted_at: Mapped[datetime | None]
    deactivated_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    profile: Mapped["Profile | None"] = relationship(back_populates="user", passive_deletes="all")


class Profile(Base):
    """A member's questionnaire answers. It exists once onboarding is complete."""

    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint(f"session_minutes IN {SESSION_MINUTES}", name="session_minutes"),
        CheckConstraint("cardinality(available_days) BETWEEN 1 AND 7", name="available_days"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    birth_year: Mapped[int]
    level: Mapped[Level]
    conditions: Mapped[list[str]]
    goals: Mapped[list[str]]
    # Weekdays, with 0 for Sunday.
    available_days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    session_minutes: Mapped[int]
    text_scale: Mapped[TextScale] = mapped_column(default=TextScale.NORMAL)
    time_zone: Mapped[str]
    # Whether a doctor has said that exercise is safe. Read only with the heart condition.
    medical_clearance: Mapped[bool] = mapped_column(default=False)
    health_consent_at: Mapped[CreationTime]
    level_changed_at: Mapped[CreationTime]
    updated_at: Mapped[UpdateTime]

    user: Mapped[User] = relationship(back_populates="profile")

    @property
    def display_name(self) -> str:
        return self.user.display_name


class RefreshToken(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "refresh_tokens"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[CreationTime]


class PasswordReset(Base):
    """A user's latest reset code, and the times of their recent wrong codes."""

    __tablename__ = "password_resets"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failure_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )


class ResetCodeRequest(Base):
    """A reset code that is still to be e-mailed. `email` need not belong to a user."""

    __tablename__ = "reset_code_requests"

    email: Mapped[str] = mapped_column(primary_key=True)
    requested_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
