"""The outgoing e-mail interface and its SMTP implementation."""

import os
from dataclasses import dataclass
from typing import Any, Protocol

from flask_mail import Mail, Message

from goodstead.config import get_required_variable


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send(self, email: Email) -> None:
        """Deliver `email`, or raise `OSError`."""


class SmtpMailer:
    def __init__(self, flask_mail_settings: dict[str, Any]) -> None:
        self._mail = Mail().init_mail(flask_mail_settings)

    def send(self, email: Email) -> None:
        self._mail.send(
            Message(
                email.subject,
                sender=self._mail.default_sender,
                recipients=[email.recipient],
                body=email.body,
            )
        )


def load_smtp_settings() -> dict[str, Any]:
    return {
        "MAIL_SERVER": get_required_variable("MAIL_SERVER"),
        "MAIL_DEFAULT_SENDER": get_required_variable("MAIL_SENDER"),
        "MAIL_PORT": int(os.environ.get("MAIL_PORT", "587")),
        "MAIL_USE_TLS": os.environ.get("MAIL_USE_TLS") != "false",
        "MAIL_USERNAME": os.environ.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": os.environ.get("MAIL_PASSWORD"),
    }
