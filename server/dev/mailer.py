import logging

from goodstead.mail import Email

logger = logging.getLogger(__name__)


class LoggingMailer:
    def send(self, email: Email) -> None:
        logger.warning("e-mail to %s: %s\n%s", email.recipient, email.subject, email.body)
