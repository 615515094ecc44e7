import logging
from urllib.parse import quote

from goodstead.context import get_config
from goodstead.mail import Email

logger = logging.getLogger(__name__)


class LoggingMailer:
    """Logs each e-mail, and keeps each recipient's latest one in instance/<database>/mail."""

    def send(self, email: Email) -> None:
        logger.warning("e-mail to %s: %s\n%s", email.recipient, email.subject, email.body)
        mail_directory = get_config().media_directory.with_name("mail")
        mail_directory.mkdir(parents=True, exist_ok=True)
        file_path = mail_directory / f"{quote(email.recipient, safe='@')}.txt"
        file_path.write_text(f"{email.subject}\n\n{email.body}", encoding="utf-8")
