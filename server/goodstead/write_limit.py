"""The rate limit that messages, posts, comments and reports share."""

from goodstead.accounts.authentication import get_principal
from goodstead.extensions import limiter

# The key is the caller's id, so this decorator goes below `require_role`.
limit_writes = limiter.shared_limit(
    "60 per minute", scope="writes", key_func=lambda: str(get_principal().user_id)
)
