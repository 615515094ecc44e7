"""Sample data for development, end-to-end tests and screenshots."""

from dev.seed.accounts import seed_accounts
from dev.seed.videos import seed_videos


def seed_database() -> None:
    seed_accounts()
    seed_videos()
