import pytest

from goodstead.clock import get_current_time
from goodstead.extensions import db


@pytest.mark.parametrize("resource", ["programme", "safe-videos", "progress", "session-logs"])
def test_coach_cannot_read_member_who_awaits_purge(coach_client, member, resource):
    member.deleted_at = get_current_time()
    db.session.commit()

    assert coach_client.get(f"/members/{member.id}/{resource}").status_code == 404
