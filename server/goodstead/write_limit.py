"""The rate limit that messages, posts, comments and reports share."""

from goodstead.accounts.authentication import get_principal
from goodstead.extensions import limiter

WRITE_LIMIT = "60 per minute"

# The key is the caller's id, so this decorator goes below `require_role`.
limit_writes = limiter.shared_limit(
    WRITE_LIMIT,
    scope="writes",
    key_func=lambda: str(get_principal().user_id),
    error_message=f"messages, posts, comments and reports exceed {WRITE_LIMIT}",
)
