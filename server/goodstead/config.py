"""Server settings."""

import os
from dataclasses import dataclass
from pathlib import Path

# RFC 7518 requires an HS256 key of at least 256 bits.
MIN_SECRET_KEY_LENGTH = 32


class MissingSettingError(RuntimeError):
    def __init__(self, variable_name: str) -> None:
        super().__init__(f"environment variable {variable_name} is required and is not set")


@dataclass(frozen=True)
class Config:
    database_url: str
    redis_url: str
    secret_key: str
    media_directory: Path
    # The organisation that runs the service, as the public terms and privacy pages name it.
    operator_name: str
    operator_email: str
    # Prefix of the Celery keys, the Socket.IO channel and the rate limit keys in Redis.
    redis_namespace: str = "goodstead"
    # Internal nginx location of media_directory. If None, Flask sends the files itself.
    media_accel_location: str | None = None
    # Number of reverse proxies whose X-Forwarded-For header is trusted.
    proxy_count: int = 0

    def __post_init__(self) -> None:
        if len(self.secret_key) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")


def get_required_variable(name: str) -> str:
    value = os.environ.get(name)
    if not value:
        raise MissingSettingError(name)
    return value


def load_config() -> Config:
    """Read the production settings from the environment."""
    return Config(
        database_url=get_required_variable("DATABASE_URL"),
        redis_url=get_required_variable("REDIS_URL"),
        secret_key=get_required_variable("SECRET_KEY"),
        media_directory=Path(get_required_variable("MEDIA_DIRECTORY")).resolve(),
        operator_name=get_required_variable("OPERATOR_NAME"),
        operator_email=get_required_variable("OPERATOR_EMAIL"),
        redis_namespace=os.environ.get("REDIS_NAMESPACE", Config.redis_namespace),
        media_accel_location=os.environ.get("MEDIA_ACCEL_LOCATION"),
        proxy_count=int(os.environ.get("PROXY_COUNT", Config.proxy_count)),
    )
