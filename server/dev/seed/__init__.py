"""Sample data for development, end-to-end tests and screenshots."""

from dev.seed.accounts import seed_accounts
from dev.seed.conversations import seed_conversations
from dev.seed.feed import seed_feed
from dev.seed.fitness_tests import seed_fitness_test_results
from dev.seed.history import seed_history
from dev.seed.spaces import seed_spaces
from dev.seed.videos import seed_videos


def seed_database() -> None:
    seed_accounts()
    seed_fitness_test_results()
    seed_feed()
    seed_videos()
    seed_spaces()
    seed_history()
    seed_conversations()
