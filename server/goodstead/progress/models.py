import enum
from datetime import datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped

from goodstead.database import Base, OwnerId, UuidPrimaryKey

STANCE_COUNT = 3
MAX_STAND_COUNT = 60


class FitnessTestKind(enum.StrEnum):
    CHAIR_STAND = "chair-stand"
    BALANCE = "balance"


class ReferenceTable(enum.StrEnum):
    WOMEN = "women"
    MEN = "men"


class FitnessTestResult(Base):
    """One chair-stand or balance measurement. The app generates `id`."""

    __tablename__ = "fitness_test_results"
    __table_args__ = (
        Index(None, "user_id", "measured_at"),
        CheckConstraint(f"score BETWEEN 0 AND {MAX_STAND_COUNT}", name="score"),
        CheckConstraint(f"kind <> 'balance' OR score <= {STANCE_COUNT}", name="stance_count"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    kind: Mapped[FitnessTestKind]
    measured_at: Mapped[datetime]
    # Stands in 30 seconds, or stances held in the order feet together, semi-tandem, tandem.
    score: Mapped[int]
    reference_table: Mapped[ReferenceTable | None]
    # A lower score favours this kind of exercise. NULL if the member chose no table or none
    # covers their age.
    threshold: Mapped[int | None]
