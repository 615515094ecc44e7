"""Index the editor's list and the searches"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

# Removes case, combining accents and apostrophes, as the app's normalizeSearchText does.
CREATE_NORMALIZE_SEARCH_TEXT = r"""
    CREATE FUNCTION normalize_search_text(value text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f\u0027\u2019]', '', 'g'))
"""
# The text of a row in the editor's list: title, minutes or kind, and discipline or space.
# A generated column cannot read `disciplines`, so it holds the names that differ from their id.
CREATE_GET_CONTENT_SEARCH_TEXT = """
    CREATE FUNCTION get_content_search_text(
        title text, kind varchar, duration_sec integer, discipline_id varchar, space_id varchar
    ) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN normalize_search_text(title)
        || ' ' || CASE kind
            WHEN 'video' THEN coalesce(((duration_sec + 59) / 60)::text || ' min', '')
            ELSE kind
        END
        || ' ' || CASE discipline_id
            WHEN 'beginner' THEN 'beginner special'
            WHEN 'shoulder' THEN 'shoulder health'
            WHEN 'knee' THEN 'knee health'
            WHEN 'hip' THEN 'hip health'
            WHEN 'back' THEN 'back care'
            WHEN 'joints' THEN 'joint care'
            ELSE replace(coalesce(discipline_id, space_id, ''), '-', ' ')
        END
"""
CONTENT_SEARCH_TEXT = "get_content_search_text(title, kind, duration_sec, discipline_id, space_id)"
USER_SEARCH_TEXT = r"normalize_search_text(display_name || E'\n' || email)"


def upgrade() -> None:
    op.execute(CREATE_NORMALIZE_SEARCH_TEXT)
    op.execute(CREATE_GET_CONTENT_SEARCH_TEXT)
    for column in ("kind", "status"):
        op.create_index(
            f"ix_content_items_{column}_updated_at_id",
            "content_items",
            [column, "updated_at", "id"],
        )
    search_text = sa.Computed(CONTENT_SEARCH_TEXT, persisted=True)
    op.add_column("content_items", sa.Column("search_text", sa.Text(), search_text, nullable=False))
    op.create_index(
        "ix_content_items_search",
        "content_items",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )

    search_text = sa.Computed(USER_SEARCH_TEXT, persisted=True)
    op.drop_index("ix_users_sort_name", table_name="users")
    op.drop_index("ix_users_search", table_name="users")
    op.add_column(
        "users", sa.Column("search_text", sa.Text(collation="C"), search_text, nullable=False)
    )
    op.create_index(
        "ix_users_search_text_id",
        "users",
        ["search_text", "id"],
        postgresql_include=["display_name", "email", "deleted_at"],
    )
    op.create_index(
        "ix_users_search",
        "users",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    # Autovacuum does not collect the statistics of a new column until rows change.
    op.execute("ANALYZE content_items, users")


def downgrade() -> None:
    op.drop_column("users", "search_text")
    op.create_index("ix_users_sort_name", "users", [sa.literal_column("lower(display_name)"), "id"])
    op.create_index(
        "ix_users_search",
        "users",
        ["display_name", "email"],
        postgresql_using="gin",
        postgresql_ops={"display_name": "gin_trgm_ops", "email": "gin_trgm_ops"},
    )
    op.drop_column("content_items", "search_text")
    op.drop_index("ix_content_items_status_updated_at_id", table_name="content_items")
    op.drop_index("ix_content_items_kind_updated_at_id", table_name="content_items")
    op.execute("DROP FUNCTION get_content_search_text, normalize_search_text")
