from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the time in UTC. Queries use this, not SQL `now()`, so that tests can set it."""
    return datetime.now(UTC)
