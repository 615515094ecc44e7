"""The outgoing e-mail interface and its SMTP implementation."""

import os
import smtplib
import ssl
from dataclasses import dataclass
from typing import Any, Protocol

from flask import current_app
from flask_mail import Connection, Mail, Message

from goodstead.config import get_required_variable

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send(self, email: Email) -> None:
        """Deliver `email`, or raise `OSError`."""


class SmtpConnection(Connection):
    """Flask-Mail's connection, with the timeout and the certificate check that it lacks."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailer:
    def __init__(self, flask_mail_settings: dict[str, Any]) -> None:
        self._mail: Any = Mail().init_mail(flask_mail_settings)

    def send(self, email: Email) -> None:
        # Flask-Mail's Message reads its settings from the application.
        current_app.extensions["mail"] = self._mail
        with SmtpConnection(self._mail) as connection:
            connection.send(Message(email.subject, recipients=[email.recipient], body=email.body))


def load_smtp_settings() -> dict[str, Any]:
    return {
        "MAIL_SERVER": get_required_variable("MAIL_SERVER"),
        "MAIL_DEFAULT_SENDER": get_required_variable("MAIL_SENDER"),
        "MAIL_PORT": int(os.environ.get("MAIL_PORT", "587")),
        "MAIL_USE_TLS": os.environ.get("MAIL_USE_TLS") != "false",
        "MAIL_USERNAME": os.environ.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": os.environ.get("MAIL_PASSWORD"),
    }
