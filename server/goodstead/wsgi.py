"""The production entry point for gunicorn, Celery and the `flask` command."""

from goodstead.app import create_app
from goodstead.config import load_config
from goodstead.context import Services
from goodstead.logs import configure_json_logging
from goodstead.mail import SmtpMailer, load_smtp_settings

configure_json_logging()
app = create_app(load_config(), Services(mailer=SmtpMailer(load_smtp_settings())))
celery = app.extensions["celery"]
