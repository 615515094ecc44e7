"""Add the catalogue revision"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "catalogue_revision",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalogue_revision")),
    )
    op.execute("INSERT INTO catalogue_revision VALUES (gen_random_uuid())")
    op.execute("""
        CREATE FUNCTION replace_catalogue_revision() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF 'published' IN (OLD.status, NEW.status) THEN
                UPDATE catalogue_revision SET id = gen_random_uuid();
            END IF;
            RETURN NULL;
        END $$
    """)
    # Deferred, so that the revision's row is a transaction's last lock and cannot deadlock.
    op.execute("""
        CREATE CONSTRAINT TRIGGER replace_catalogue_revision
        AFTER INSERT OR UPDATE OR DELETE ON content_items
        DEFERRABLE INITIALLY DEFERRED
        FOR EACH ROW EXECUTE FUNCTION replace_catalogue_revision()
    """)
    op.drop_index(op.f("ix_content_items_discipline_id_duration_sec"), table_name="content_items")


def downgrade() -> None:
    op.create_index(
        op.f("ix_content_items_discipline_id_duration_sec"),
        "content_items",
        ["discipline_id", "duration_sec"],
    )
    op.execute("DROP FUNCTION replace_catalogue_revision CASCADE")
    op.drop_table("catalogue_revision")
