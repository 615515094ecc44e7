"""The application factory."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from flask import Flask
from jwt import Key
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.middleware.proxy_fix import ProxyFix

from goodstead.accounts.commands import member_commands, staff_commands
from goodstead.accounts.routes.account import blueprint as account_blueprint
from goodstead.accounts.routes.auth import blueprint as auth_blueprint
from goodstead.accounts.routes.profile import blueprint as profile_blueprint
from goodstead.accounts.tokens import REFRESH_TOKEN_LIFETIME
from goodstead.api import OPENAPI_SETTINGS, Api
from goodstead.billing.routes import blueprint as billing_blueprint
from goodstead.coaching.routes import blueprint as coaching_blueprint
from goodstead.community.routes.blocks import blueprint as blocks_blueprint
from goodstead.community.routes.comments import blueprint as comments_blueprint
from goodstead.community.routes.moderation import blueprint as moderation_blueprint
from goodstead.community.routes.posts import blueprint as posts_blueprint
from goodstead.config import Config
from goodstead.content.commands import content_commands
from goodstead.content.editing.routes import blueprint as editing_blueprint
from goodstead.content.routes import blueprint as content_blueprint
from goodstead.context import Services
from goodstead.errors import ApiError, render_api_error, render_database_error
from goodstead.extensions import db, jwt, limiter, migrate
from goodstead.health.routes import blueprint as health_blueprint
from goodstead.jobs import create_celery
from goodstead.legal.routes import blueprint as legal_blueprint
from goodstead.logs import finish_request_log, start_request_log
from goodstead.media.routes import blueprint as media_blueprint
from goodstead.media.uploads import UploadRequest
from goodstead.programmes.routes import blueprint as programmes_blueprint
from goodstead.progress.routes import blueprint as progress_blueprint
from goodstead.sockets import init_sockets
from goodstead.transactions import commit_successful_request

MAX_JSON_BODY_BYTES = 1024 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

BLUEPRINTS = [
    account_blueprint,
    auth_blueprint,
    profile_blueprint,
    billing_blueprint,
    coaching_blueprint,
    blocks_blueprint,
    comments_blueprint,
    moderation_blueprint,
    posts_blueprint,
    content_blueprint,
    editing_blueprint,
    health_blueprint,
    media_blueprint,
    programmes_blueprint,
    progress_blueprint,
]


class Application(Flask):
    request_class = UploadRequest

    def log_exception(self, exc_info: Any) -> None:
        """Leave out the path that Flask logs, which can hold a media signature."""
        self.logger.error("request failed", exc_info=exc_info)


def create_app(config: Config, services: Services) -> Flask:
    app = Application("goodstead", static_folder=None)
    app.config.update(
        OPENAPI_SETTINGS,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=config.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
            # Parameters hold health answers and message text, which must not reach the logs.
            "hide_parameters": True,
        },
        JWT_SECRET_KEY=Key.load(config.secret_key, "HS256"),
        JWT_ACCESS_TOKEN_EXPIRES=timedelta(minutes=15),
        JWT_REFRESH_TOKEN_EXPIRES=REFRESH_TOKEN_LIFETIME,
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{config.redis_namespace}:limits",
            "socket_connect_timeout": 1,
            "socket_timeout": 1,
        },
    )
    app.extensions["goodstead.config"] = config
    app.extensions["goodstead.services"] = services

    app.before_request(start_request_log)
    app.after_request(finish_request_log)

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    init_sockets(app, config)
    app.extensions["celery"] = create_celery(app, config)

    api = Api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    app.cli.add_command(content_commands)
    app.register_blueprint(legal_blueprint)
    app.cli.add_command(member_commands)
    app.cli.add_command(staff_commands)
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(OperationalError, render_database_error)
    app.register_error_handler(PoolTimeoutError, render_database_error)
    app.after_request(commit_successful_request)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app
