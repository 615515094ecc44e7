"""Development settings, with defaults for a local PostgreSQL and Redis."""

import os
from pathlib import Path

from sqlalchemy import make_url

from goodstead.config import Config

SERVER_DIRECTORY = Path(__file__).parent.parent
# The repository's dev/ directory, which holds the test logins and the sample content.
APP_DEV_DIRECTORY = SERVER_DIRECTORY.parent / "dev"


def load_dev_config(database_name: str | None = None) -> Config:
    """Return settings whose Redis keys and files are separate for each database name.

    `database_name`, or else DATABASE_NAME, replaces the name in DATABASE_URL.
    """
    url = make_url(os.environ.get("DATABASE_URL", "postgresql:///goodstead_dev"))
    name = database_name or os.environ.get("DATABASE_NAME") or url.database or "goodstead_dev"
    return Config(
        database_url=url.set(database=name).render_as_string(hide_password=False),
        redis_url=os.environ.get("REDIS_URL", "redis://localhost:6379"),
        secret_key="development-only-secret-key-of-sufficient-length",
        media_directory=SERVER_DIRECTORY / "instance" / name / "media",
        operator_name="Example Health Ltd",
        operator_email="support@example.com",
        redis_namespace=name,
        # The end-to-end tests register each member from its own X-Forwarded-For address.
        proxy_count=1,
    )
