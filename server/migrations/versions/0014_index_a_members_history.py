"""Index a member's history"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

LOG_COLUMNS = ["content_id", "stopped_early", "active_seconds", "effort", "pain"]


def replace_log_index(included_columns: list[str]) -> None:
    op.drop_index("ix_session_logs_history", table_name="session_logs")
    op.create_index(
        "ix_session_logs_history",
        "session_logs",
        ["user_id", "completed_at", "id"],
        postgresql_include=included_columns,
    )


def upgrade() -> None:
    op.add_column("planned_sessions", sa.Column("user_id", sa.Uuid()))
    op.add_column("planned_sessions", sa.Column("week_start", sa.Date()))
    op.execute("""
        UPDATE planned_sessions SET user_id = programmes.user_id, week_start = programmes.week_start
        FROM programmes WHERE programmes.id = programme_id
    """)
    op.alter_column("planned_sessions", "user_id", nullable=False)
    op.alter_column("planned_sessions", "week_start", nullable=False)
    op.create_index(
        "ix_planned_sessions_history",
        "planned_sessions",
        ["user_id", "week_start", "order"],
        postgresql_include=["id", "content_id", "status", "source", "reasons"],
    )
    replace_log_index([*LOG_COLUMNS, "pain_area", "planned_session_id"])
    op.drop_index(op.f("ix_likes_user_id"), table_name="likes")
    op.create_index(op.f("ix_likes_user_id_post_id"), "likes", ["user_id", "post_id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_likes_user_id_post_id"), table_name="likes")
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"])
    replace_log_index(LOG_COLUMNS)
    op.drop_index("ix_planned_sessions_history", table_name="planned_sessions")
    op.drop_column("planned_sessions", "week_start")
    op.drop_column("planned_sessions", "user_id")
