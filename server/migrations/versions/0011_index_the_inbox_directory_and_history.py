"""Index the inbox, directory and history"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        op.f("ix_content_items_discipline_id_duration_sec"),
        "content_items",
        ["discipline_id", "duration_sec"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pain_flags_opened_at_id"),
        "pain_flags",
        ["opened_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_session_logs_user_id_completed_at_id"), table_name="session_logs")
    op.create_index(
        "ix_session_logs_history",
        "session_logs",
        ["user_id", "completed_at", "id"],
        unique=False,
        postgresql_include=["content_id", "stopped_early", "active_seconds", "effort", "pain"],
    )
    op.create_index(
        op.f("ix_users_deleted_at"),
        "users",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_users_role_created_at"), "users", ["role", "created_at"], unique=False)
    op.create_index(
        "ix_users_search",
        "users",
        ["display_name", "email"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"display_name": "gin_trgm_ops", "email": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_users_sort_name",
        "users",
        [sa.literal_column("lower(display_name)"), "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index("ix_users_sort_name", table_name="users")
    op.drop_index(
        "ix_users_search",
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"display_name": "gin_trgm_ops", "email": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_users_role_created_at"), table_name="users")
    op.drop_index(
        op.f("ix_users_deleted_at"),
        table_name="users",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_session_logs_history",
        table_name="session_logs",
        postgresql_include=["content_id", "stopped_early", "active_seconds", "effort", "pain"],
    )
    op.create_index(
        op.f("ix_session_logs_user_id_completed_at_id"),
        "session_logs",
        ["user_id", "completed_at", "id"],
        unique=False,
    )
    op.drop_index(
        op.f("ix_pain_flags_opened_at_id"),
        table_name="pain_flags",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_content_items_discipline_id_duration_sec"), table_name="content_items")
