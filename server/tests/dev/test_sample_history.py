from datetime import UTC, datetime

import pytest

from dev.seed.accounts import seed_accounts
from dev.seed.history import seed_history
from dev.seed.videos import seed_videos
from goodstead.programmes.service import get_programme


@pytest.mark.parametrize(
    "now",
    [datetime(2027, 1, 4, 0, 5, tzinfo=UTC), datetime(2027, 1, 10, 23, 55, tzinfo=UTC)],
    ids=["early Monday", "late Sunday"],
)
def test_subscriber_has_eight_past_weeks_and_a_part_done_week(app, time_machine, now):
    time_machine.move_to(now)
    subscriber = seed_accounts()["Margaret Ellis"]
    seed_videos()
    seed_history()

    programme = get_programme(subscriber.id)

    assert (programme.week_start - programme.earliest_week_start).days == 8 * 7
    assert {row.status for row in programme.rows} == {"done", "planned"}
    assert (programme.version, programme.level_offer) == (1, None)
