"""Add media processing state and content versions"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("content_items", sa.Column("pending_media_key", sa.Uuid(), nullable=True))
    op.add_column(
        "content_items", sa.Column("version", sa.Integer(), server_default="1", nullable=False)
    )
    op.add_column("content_items", sa.Column("import_key", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_content_items_pending_media_key"),
        "content_items",
        ["pending_media_key"],
        unique=False,
    )
    op.create_unique_constraint(
        op.f("uq_content_items_import_key"), "content_items", ["import_key"]
    )
    op.create_foreign_key(
        op.f("fk_content_items_pending_media_key"),
        "content_items",
        "media_assets",
        ["pending_media_key"],
        ["key"],
    )
    op.add_column("media_assets", sa.Column("file_name", sa.Text(), nullable=True))
    op.add_column("media_assets", sa.Column("error_code", sa.Text(), nullable=True))
    op.add_column(
        "media_assets", sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "media_assets", sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "media_assets", sa.Column("unreferenced_since", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_index(op.f("ix_media_assets_status"), "media_assets", ["status"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_media_assets_status"), table_name="media_assets")
    op.drop_column("media_assets", "unreferenced_since")
    op.drop_column("media_assets", "lease_expires_at")
    op.drop_column("media_assets", "attempt_count")
    op.drop_column("media_assets", "error_code")
    op.drop_column("media_assets", "file_name")
    op.drop_constraint(
        op.f("fk_content_items_pending_media_key"), "content_items", type_="foreignkey"
    )
    op.drop_constraint(op.f("uq_content_items_import_key"), "content_items", type_="unique")
    op.drop_index(op.f("ix_content_items_pending_media_key"), table_name="content_items")
    op.drop_column("content_items", "import_key")
    op.drop_column("content_items", "version")
    op.drop_column("content_items", "pending_media_key")
