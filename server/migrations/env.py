"""Runs the migrations on the database of the current Flask application."""

from alembic import context

from goodstead.extensions import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
