"""The development entry point for gunicorn, Celery and the `flask` command."""

from dev.config import load_dev_config
from dev.mailer import LoggingMailer
from dev.purchase_verifier import FakePurchaseVerifier
from goodstead.app import create_app
from goodstead.billing.models import Store
from goodstead.context import Services

services = Services(
    mailer=LoggingMailer(), purchase_verifiers=dict.fromkeys(Store, FakePurchaseVerifier())
)
app = create_app(load_dev_config(), services)
celery = app.extensions["celery"]
