"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "disciplines",
        sa.Column(
            "id",
            sa.Enum(
                "cardio",
                "beginner",
                "core",
                "strength",
                "balance",
                "shoulder",
                "knee",
                "hip",
                "back",
                "joints",
                "latin-dance",
                "yoga",
                "pilates",
                "stretching",
                "breathing",
                "pelvic-floor",
                name="disciplineid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_disciplines")),
    )
    op.create_table(
        "spaces",
        sa.Column(
            "id",
            sa.Enum(
                "nutrition",
                "therapy",
                "personal-development",
                "meditation",
                "wellbeing",
                "health",
                "podcasts",
                "programming",
                "daily-routine",
                name="spaceid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spaces")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("member", "coach", "editor", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlements")),
    )
    op.create_table(
        "media_assets",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "video", "audio", "pdf", "image", name="mediakind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "processing", "ready", "failed", name="mediastatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["users.id"],
            name=op.f("fk_media_assets_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media_assets")),
    )
    op.create_index(
        op.f("ix_media_assets_uploader_id"), "media_assets", ["uploader_id"], unique=False
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column(
            "level",
            sa.Enum(
                "beginner", "intermediate", "active", name="level", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("conditions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("goals", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("available_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("session_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "text_scale",
            sa.Enum("normal", "large", "xl", name="textscale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("medical_clearance", sa.Boolean(), nullable=False),
        sa.Column("health_consent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("level_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "cardinality(available_days) BETWEEN 1 AND 7", name=op.f("ck_profiles_available_days")
        ),
        sa.CheckConstraint(
            "session_minutes IN (10, 20, 30, 45)", name=op.f("ck_profiles_session_minutes")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "programmes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "generated_by",
            sa.Enum("auto", "coach", name="programmeauthor", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_programmes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_programmes")),
        sa.UniqueConstraint("user_id", "week_start", name=op.f("uq_programmes_user_id_week_start")),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_refresh_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(op.f("ix_refresh_tokens_user_id"), "refresh_tokens", ["user_id"], unique=False)
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("awaiting_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["users.id"], name=op.f("fk_threads_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("member_id", name=op.f("uq_threads_member_id")),
    )
    op.create_index(op.f("ix_threads_awaiting_since"), "threads", ["awaiting_since"], unique=False)
    op.create_table(
        "content_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "video",
                "audio",
                "article",
                "tool",
                name="contentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "published", "archived", name="contentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("captions", sa.Text(), nullable=True),
        sa.Column("transcript", sa.Text(), nullable=True),
        sa.Column("media_key", sa.Uuid(), nullable=True),
        sa.Column("poster_key", sa.Uuid(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column(
            "discipline_id",
            sa.Enum(
                "cardio",
                "beginner",
                "core",
                "strength",
                "balance",
                "shoulder",
                "knee",
                "hip",
                "back",
                "joints",
                "latin-dance",
                "yoga",
                "pilates",
                "stretching",
                "breathing",
                "pelvic-floor",
                name="disciplineid",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "space_id",
            sa.Enum(
                "nutrition",
                "therapy",
                "personal-development",
                "meditation",
                "wellbeing",
                "health",
                "podcasts",
                "programming",
                "daily-routine",
                name="spaceid",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "level",
            sa.Enum(
                "beginner", "intermediate", "active", name="level", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("contraindications", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("equipment", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "posture",
            sa.Enum("standing", "seated", "both", name="posture", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("floor_work", sa.Boolean(), nullable=False),
        sa.Column("premium", sa.Boolean(), nullable=False),
        sa.Column("is_new", sa.Boolean(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "NOT (premium AND discipline_id = 'beginner')",
            name=op.f("ck_content_items_beginner_is_free"),
        ),
        sa.CheckConstraint(
            "status <> 'published' OR published_at IS NOT NULL",
            name=op.f("ck_content_items_published_at"),
        ),
        sa.ForeignKeyConstraint(
            ["discipline_id"], ["disciplines.id"], name=op.f("fk_content_items_discipline_id")
        ),
        sa.ForeignKeyConstraint(
            ["media_key"], ["media_assets.key"], name=op.f("fk_content_items_media_key")
        ),
        sa.ForeignKeyConstraint(
            ["poster_key"], ["media_assets.key"], name=op.f("fk_content_items_poster_key")
        ),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("fk_content_items_space_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_items")),
    )
    op.create_index(
        op.f("ix_content_items_media_key"), "content_items", ["media_key"], unique=False
    )
    op.create_index(
        op.f("ix_content_items_poster_key"), "content_items", ["poster_key"], unique=False
    )
    op.create_index(
        op.f("ix_content_items_published_at"), "content_items", ["published_at"], unique=False
    )
    op.create_index(
        op.f("ix_content_items_updated_at"), "content_items", ["updated_at"], unique=False
    )
    op.create_table(
        "planned_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("programme_id", sa.Uuid(), nullable=False),
        sa.Column("content_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "done",
                "skipped",
                name="plannedsessionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["content_id"], ["content_items.id"], name=op.f("fk_planned_sessions_content_id")
        ),
        sa.ForeignKeyConstraint(
            ["programme_id"],
            ["programmes.id"],
            name=op.f("fk_planned_sessions_programme_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_planned_sessions")),
    )
    op.create_index(
        op.f("ix_planned_sessions_programme_id"), "planned_sessions", ["programme_id"], unique=False
    )
    op.create_table(
        "session_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content_id", sa.Uuid(), nullable=False),
        sa.Column("planned_session_id", sa.Uuid(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stopped_early", sa.Boolean(), nullable=False),
        sa.Column("active_seconds", sa.Integer(), nullable=False),
        sa.Column("effort", sa.Integer(), nullable=True),
        sa.Column("pain", sa.Integer(), nullable=True),
        sa.Column("pain_area", sa.Text(), nullable=True),
        sa.CheckConstraint("effort BETWEEN 1 AND 5", name=op.f("ck_session_logs_effort")),
        sa.CheckConstraint("pain BETWEEN 0 AND 10", name=op.f("ck_session_logs_pain")),
        sa.ForeignKeyConstraint(
            ["content_id"], ["content_items.id"], name=op.f("fk_session_logs_content_id")
        ),
        sa.ForeignKeyConstraint(
            ["planned_session_id"],
            ["planned_sessions.id"],
            name=op.f("fk_session_logs_planned_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_session_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_logs")),
    )
    op.create_index(
        op.f("ix_session_logs_planned_session_id"),
        "session_logs",
        ["planned_session_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_session_logs_user_id_completed_at_id"),
        "session_logs",
        ["user_id", "completed_at", "id"],
        unique=False,
    )
    op.create_table(
        "pain_flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("pain", "unwell", name="painflagkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("content_id", sa.Uuid(), nullable=True),
        sa.Column("session_log_id", sa.Uuid(), nullable=True),
        sa.Column("pain", sa.Integer(), nullable=True),
        sa.Column("pain_area", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("follow_up_answer", sa.Text(), nullable=True),
        sa.Column("follow_up_answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["content_id"], ["content_items.id"], name=op.f("fk_pain_flags_content_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by_id"],
            ["users.id"],
            name=op.f("fk_pain_flags_resolved_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["session_log_id"],
            ["session_logs.id"],
            name=op.f("fk_pain_flags_session_log_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pain_flags_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pain_flags")),
        sa.UniqueConstraint("session_log_id", name=op.f("uq_pain_flags_session_log_id")),
    )
    op.create_index(op.f("ix_pain_flags_resolved_at"), "pain_flags", ["resolved_at"], unique=False)
    op.create_index(op.f("ix_pain_flags_user_id"), "pain_flags", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_pain_flags_user_id"), table_name="pain_flags")
    op.drop_index(op.f("ix_pain_flags_resolved_at"), table_name="pain_flags")
    op.drop_table("pain_flags")
    op.drop_index(op.f("ix_session_logs_user_id_completed_at_id"), table_name="session_logs")
    op.drop_index(op.f("ix_session_logs_planned_session_id"), table_name="session_logs")
    op.drop_table("session_logs")
    op.drop_index(op.f("ix_planned_sessions_programme_id"), table_name="planned_sessions")
    op.drop_table("planned_sessions")
    op.drop_index(op.f("ix_content_items_updated_at"), table_name="content_items")
    op.drop_index(op.f("ix_content_items_published_at"), table_name="content_items")
    op.drop_index(op.f("ix_content_items_poster_key"), table_name="content_items")
    op.drop_index(op.f("ix_content_items_media_key"), table_name="content_items")
    op.drop_table("content_items")
    op.drop_index(op.f("ix_threads_awaiting_since"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("ix_refresh_tokens_user_id"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_table("programmes")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_media_assets_uploader_id"), table_name="media_assets")
    op.drop_table("media_assets")
    op.drop_table("entitlements")
    op.drop_table("users")
    op.drop_table("spaces")
    op.drop_table("disciplines")
