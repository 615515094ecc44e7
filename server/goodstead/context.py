"""Access to the settings and external services that were passed to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import cast

from flask import current_app

from goodstead.billing.models import Store
from goodstead.billing.verifier import PurchaseVerifier
from goodstead.config import Config
from goodstead.mail import Mailer


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    purchase_verifiers: Mapping[Store, PurchaseVerifier]


def get_config() -> Config:
    return cast(Config, current_app.extensions["goodstead.config"])


def get_services() -> Services:
    return cast(Services, current_app.extensions["goodstead.services"])
