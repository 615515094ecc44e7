"""The production entry point for gunicorn, Celery and the `flask` command."""

from goodstead.app import create_app
from goodstead.billing.settings import load_purchase_verifiers
from goodstead.config import load_config
from goodstead.context import Services
from goodstead.logs import configure_json_logging
from goodstead.mail import SmtpMailer, load_smtp_settings

configure_json_logging()
config = load_config()
services = Services(
    mailer=SmtpMailer(load_smtp_settings()), purchase_verifiers=load_purchase_verifiers()
)
app = create_app(config, services)
celery = app.extensions["celery"]
