"""The production mailer sends to a port that starts out closed."""

import dataclasses
from datetime import timedelta

import pytest

from goodstead.accounts.tasks import send_reset_codes
from goodstead.clock import get_current_time
from goodstead.coaching.tasks import send_flag_emails
from goodstead.context import get_services
from tests.accounts.api_calls import request_reset_code
from tests.coaching.factories import PainFlagFactory
from tests.processes import find_free_port
from tests.smtp import create_mailer, run_smtp_server


@pytest.fixture
def end_outage(app, time_machine):
    """Return a function that starts SMTP later, runs a task twice, and returns the recipients."""
    port = find_free_port()
    services = get_services()

    def end_outage(task, duration):
        time_machine.move_to(get_current_time() + duration)
        with run_smtp_server(port) as envelopes:
            task()
            task()
        return [recipient for envelope in envelopes for recipient in envelope.rcpt_tos]

    app.extensions["goodstead.services"] = dataclasses.replace(services, mailer=create_mailer(port))
    yield end_outage
    app.extensions["goodstead.services"] = services


def test_reset_code_is_sent_once_when_smtp_returns(member, end_outage):
    assert request_reset_code(member.email).status_code == 204

    assert end_outage(send_reset_codes, timedelta(hours=1)) == [member.email]


def test_reset_code_is_abandoned_after_six_hours(member, end_outage):
    request_reset_code(member.email)

    assert end_outage(send_reset_codes, timedelta(hours=6, minutes=1)) == []


def test_flag_is_emailed_once_when_smtp_returns(member, coach, end_outage):
    PainFlagFactory(user_id=member.id)
    send_flag_emails()

    assert end_outage(send_flag_emails, timedelta(hours=1)) == [coach.email]
