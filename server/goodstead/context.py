"""Access to the settings and external services that were passed to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from goodstead.config import Config
from goodstead.mail import Mailer


@dataclass(frozen=True)
class Services:
    mailer: Mailer


def get_config() -> Config:
    return cast(Config, current_app.extensions["goodstead.config"])


def get_services() -> Services:
    return cast(Services, current_app.extensions["goodstead.services"])
