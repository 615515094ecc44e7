import email
import email.policy
import socket

import pytest

from goodstead import mail
from goodstead.mail import Email
from tests.processes import find_free_port
from tests.smtp import create_mailer, run_smtp_server

EMAIL = Email("ann@example.com", "You’re doing well", "Hello Zoë")


def test_smtp_mailer_delivers_to_smtp_server(app):
    port = find_free_port()

    with run_smtp_server(port) as envelopes:
        create_mailer(port).send(EMAIL)

    (envelope,) = envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("team@example.com", [EMAIL.recipient])
    assert (message["Subject"], message.get_content().strip()) == (EMAIL.subject, EMAIL.body)


def test_smtp_mailer_times_out_on_silent_server(app, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as listener:
        mailer = create_mailer(listener.getsockname()[1])
        with pytest.raises(OSError, match="timed out"):
            mailer.send(EMAIL)
