"""Create, migrate and seed the development database: `python -m dev.prepare [--reset]`."""

import shutil
import sys

import click
import psycopg
import redis
from flask_migrate import upgrade
from sqlalchemy import func, make_url, select

from dev.config import load_dev_config
from dev.databases import connect_to_server, create_database_if_missing, drop_database
from dev.seed import seed_database
from dev.wsgi import app
from goodstead.accounts.models import User
from goodstead.config import Config
from goodstead.extensions import db


def check_prerequisites(config: Config) -> None:
    try:
        with connect_to_server(config.database_url):
            pass
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL={make_url(config.database_url)}: {cause}")
    try:
        redis.Redis.from_url(config.redis_url, socket_connect_timeout=2).ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot use Redis at REDIS_URL={config.redis_url}: {error}")


def delete_data(config: Config) -> None:
    drop_database(config.database_url)
    shutil.rmtree(config.media_directory.parent, ignore_errors=True)
    client = redis.Redis.from_url(config.redis_url)
    for key in client.scan_iter(f"*{config.redis_namespace}[:/]*"):
        client.delete(key)


@click.command()
@click.option("--reset", is_flag=True, help="Delete the database, its media and its Redis keys.")
def prepare_database(reset: bool) -> None:
    config = load_dev_config()
    check_prerequisites(config)
    if reset:
        delete_data(config)
    create_database_if_missing(config.database_url)
    config.media_directory.mkdir(parents=True, exist_ok=True)
    with app.app_context():
        upgrade()
        if not db.session.scalar(select(func.count(User.id))):
            seed_database()
            db.session.commit()


if __name__ == "__main__":
    prepare_database()
