"""Sample data for development, end-to-end tests and screenshots."""

from dev.seed.accounts import seed_accounts


def seed_database() -> None:
    seed_accounts()
