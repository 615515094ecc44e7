"""The development entry point for gunicorn, Celery and the `flask` command."""

from dev.config import load_dev_config
from dev.mailer import LoggingMailer
from goodstead.app import create_app
from goodstead.context import Services

app = create_app(load_dev_config(), Services(mailer=LoggingMailer()))
celery = app.extensions["celery"]
