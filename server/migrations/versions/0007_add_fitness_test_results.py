"""Add fitness test results"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "fitness_test_results",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("chair-stand", "balance", name="fitnesstestkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("measured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column(
            "reference_table",
            sa.Enum("women", "men", name="referencetable", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("threshold", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "kind <> 'balance' OR score <= 3", name=op.f("ck_fitness_test_results_stance_count")
        ),
        sa.CheckConstraint("score BETWEEN 0 AND 60", name=op.f("ck_fitness_test_results_score")),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_fitness_test_results_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fitness_test_results")),
    )
    op.create_index(
        op.f("ix_fitness_test_results_user_id_measured_at"),
        "fitness_test_results",
        ["user_id", "measured_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_fitness_test_results_user_id_measured_at"), table_name="fitness_test_results"
    )
    op.drop_table("fitness_test_results")
