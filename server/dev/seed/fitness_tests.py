"""The subscriber's earlier checks. The next one is due."""

import uuid
from datetime import timedelta

from sqlalchemy import select

from dev.seed.accounts import get_test_account_name
from goodstead.accounts.models import User
from goodstead.clock import get_current_time
from goodstead.extensions import db
from goodstead.progress.fitness_checks import record_result
from goodstead.progress.models import FitnessTestKind, ReferenceTable

# Days ago, stands in 30 seconds, stances held.
SAMPLE_CHECKS = [(58, 9, 1), (29, 12, 2)]


def seed_fitness_test_results() -> None:
    user_id = db.session.scalars(
        select(User.id).where(User.display_name == get_test_account_name("subscriber"))
    ).one()
    for age_days, stand_count, stance_count in SAMPLE_CHECKS:
        measured_at = get_current_time() - timedelta(days=age_days)
        for kind, score, reference_table in [
            (FitnessTestKind.CHAIR_STAND, stand_count, ReferenceTable.WOMEN),
            (FitnessTestKind.BALANCE, stance_count, None),
        ]:
            record_result(user_id, uuid.uuid4(), kind, measured_at, score, reference_table)
