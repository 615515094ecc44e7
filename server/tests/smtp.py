"""An SMTP server on loopback, and a production mailer that sends to it."""

from contextlib import contextmanager

from aiosmtpd.controller import Controller

from goodstead.mail import SmtpMailer


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@contextmanager
def run_smtp_server(port):
    """Yield the list that receives each envelope."""
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    try:
        yield controller.handler.envelopes
    finally:
        controller.stop()


def create_mailer(port):
    return SmtpMailer(
        {"MAIL_SERVER": "127.0.0.1", "MAIL_PORT": port, "MAIL_DEFAULT_SENDER": "team@example.com"}
    )
