"""Store programme inputs, reasons and level decisions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "pain_flags", sa.Column("resolution_seen_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.alter_column(
        "pain_flags",
        "pain_area",
        existing_type=sa.TEXT(),
        type_=sa.Enum(
            "back",
            "knee",
            "hip",
            "shoulder",
            "joints",
            "pelvic-floor",
            "other",
            name="painarea",
            native_enum=False,
            length=32,
        ),
        existing_nullable=True,
    )
    op.alter_column(
        "pain_flags",
        "follow_up_answer",
        existing_type=sa.TEXT(),
        type_=sa.Enum(
            "better", "same", "worse", name="followupanswer", native_enum=False, length=32
        ),
        existing_nullable=True,
    )
    op.add_column(
        "planned_sessions",
        sa.Column(
            "source",
            sa.Enum(
                "auto", "coach", "swap", name="plannedsessionsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
    )
    op.add_column(
        "planned_sessions", sa.Column("reasons", postgresql.ARRAY(sa.Text()), nullable=False)
    )
    op.add_column(
        "programmes", sa.Column("inputs", postgresql.JSONB(astext_type=sa.Text()), nullable=False)
    )
    op.add_column("programmes", sa.Column("removed_count", sa.Integer(), nullable=False))
    op.add_column(
        "programmes",
        sa.Column(
            "next_level",
            sa.Enum(
                "beginner", "intermediate", "active", name="level", native_enum=False, length=32
            ),
            nullable=True,
        ),
    )
    op.add_column(
        "programmes", sa.Column("level_decided_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.alter_column(
        "session_logs",
        "pain_area",
        existing_type=sa.TEXT(),
        type_=sa.Enum(
            "back",
            "knee",
            "hip",
            "shoulder",
            "joints",
            "pelvic-floor",
            "other",
            name="painarea",
            native_enum=False,
            length=32,
        ),
        existing_nullable=True,
    )


def downgrade() -> None:
    op.alter_column(
        "session_logs",
        "pain_area",
        existing_type=sa.Enum(
            "back",
            "knee",
            "hip",
            "shoulder",
            "joints",
            "pelvic-floor",
            "other",
            name="painarea",
            native_enum=False,
            length=32,
        ),
        type_=sa.TEXT(),
        existing_nullable=True,
    )
    op.drop_column("programmes", "level_decided_at")
    op.drop_column("programmes", "next_level")
    op.drop_column("programmes", "removed_count")
    op.drop_column("programmes", "inputs")
    op.drop_column("planned_sessions", "reasons")
    op.drop_column("planned_sessions", "source")
    op.alter_column(
        "pain_flags",
        "follow_up_answer",
        existing_type=sa.Enum(
            "better", "same", "worse", name="followupanswer", native_enum=False, length=32
        ),
        type_=sa.TEXT(),
        existing_nullable=True,
    )
    op.alter_column(
        "pain_flags",
        "pain_area",
        existing_type=sa.Enum(
            "back",
            "knee",
            "hip",
            "shoulder",
            "joints",
            "pelvic-floor",
            "other",
            name="painarea",
            native_enum=False,
            length=32,
        ),
        type_=sa.TEXT(),
        existing_nullable=True,
    )
    op.drop_column("pain_flags", "resolution_seen_at")
