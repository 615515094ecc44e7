from datetime import UTC, datetime

import pytest

from tests.client import create_client
from tests.factories import create_member
from tests.programmes.helpers import create_catalogue

WEDNESDAY = datetime(2027, 1, 6, 10, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _start_on_wednesday(time_machine):
    time_machine.move_to(WEDNESDAY)


@pytest.fixture
def member(app):
    """A beginner with a subscription, three days and 20 minutes."""
    return create_member(is_subscriber=True)


@pytest.fixture
def catalogue(app):
    return create_catalogue()


@pytest.fixture
def advance_time(time_machine, member):
    """Return a function that moves the clock and returns a client whose token is still valid."""

    def advance(duration):
        time_machine.shift(duration)
        return create_client(member)

    return advance
