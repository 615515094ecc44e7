"""Sample data for development, end-to-end tests and screenshots."""

from dev.seed.accounts import seed_accounts
from dev.seed.conversations import seed_conversations
from dev.seed.feed import seed_feed
from dev.seed.spaces import seed_spaces
from dev.seed.videos import seed_videos


def seed_database() -> None:
    seed_accounts()
    seed_feed()
    seed_videos()
    seed_spaces()
    seed_conversations()
