"""Insert the disciplines and spaces"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

NAMES_BY_TABLE = {
    "disciplines": {
        "cardio": "Cardio",
        "beginner": "Beginner special",
        "core": "Core",
        "strength": "Strength",
        "balance": "Balance",
        "shoulder": "Shoulder health",
        "knee": "Knee health",
        "hip": "Hip health",
        "back": "Back care",
        "joints": "Joint care",
        "latin-dance": "Latin dance",
        "yoga": "Yoga",
        "pilates": "Pilates",
        "stretching": "Stretching",
        "breathing": "Breathing",
        "pelvic-floor": "Pelvic floor",
    },
    "spaces": {
        "nutrition": "Nutrition",
        "therapy": "Therapy",
        "personal-development": "Personal development",
        "meditation": "Meditation",
        "wellbeing": "Wellbeing",
        "health": "Health",
        "podcasts": "Podcasts",
        "programming": "Programming",
        "daily-routine": "Daily routine",
    },
}


def upgrade() -> None:
    for table_name, names in NAMES_BY_TABLE.items():
        table = sa.table(table_name, sa.column("id"), sa.column("name"), sa.column("order"))
        rows = [
            {"id": row_id, "name": name, "order": order}
            for order, (row_id, name) in enumerate(names.items(), start=1)
        ]
        op.bulk_insert(table, rows)


def downgrade() -> None:
    for table_name in NAMES_BY_TABLE:
        op.execute(sa.table(table_name).delete())
