import email
import email.policy
import socket

import pytest
from aiosmtpd.controller import Controller

from goodstead import mail
from goodstead.mail import Email, SmtpMailer
from tests.processes import find_free_port

EMAIL = Email("ann@example.com", "You’re doing well", "Hello Zoë")


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(
        RecordingHandler(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=30
    )
    controller.start()
    yield controller
    controller.stop()


def create_mailer(port):
    return SmtpMailer(
        {"MAIL_SERVER": "127.0.0.1", "MAIL_PORT": port, "MAIL_DEFAULT_SENDER": "team@example.com"}
    )


def test_smtp_mailer_delivers_to_smtp_server(app, smtp_server):
    create_mailer(smtp_server.port).send(EMAIL)

    (envelope,) = smtp_server.handler.envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("team@example.com", [EMAIL.recipient])
    assert (message["Subject"], message.get_content().strip()) == (EMAIL.subject, EMAIL.body)


def test_smtp_mailer_times_out_on_silent_server(app, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as listener:
        mailer = create_mailer(listener.getsockname()[1])
        with pytest.raises(OSError, match="timed out"):
            mailer.send(EMAIL)
