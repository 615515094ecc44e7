"""The scores below which a fitness test favours strength or balance.

The chair-stand figures are the "below average scores" of the CDC's STEADI 30-Second Chair Stand
assessment (https://www.cdc.gov/steadi/), which come from Rikli and Jones, Journal of Aging and
Physical Activity 7 (1999), 162-181. The stances are the first three of its 4-Stage Balance Test.
"""

from goodstead.progress.models import STANCE_COUNT, FitnessTestKind, ReferenceTable

REFERENCE_AGES = range(60, 95)
AGE_BAND_YEARS = 5
# One figure for each age band: 60 to 64, 65 to 69, and so on to 90 to 94.
CHAIR_STAND_THRESHOLDS = {
    ReferenceTable.MEN: (14, 12, 12, 11, 10, 8, 7),
    ReferenceTable.WOMEN: (12, 11, 10, 10, 9, 8, 4),
}


def get_threshold(kind: FitnessTestKind, table: ReferenceTable | None, age: int) -> int | None:
    if kind is FitnessTestKind.BALANCE:
        return STANCE_COUNT
    if table is None or age not in REFERENCE_AGES:
        return None
    return CHAIR_STAND_THRESHOLDS[table][(age - REFERENCE_AGES.start) // AGE_BAND_YEARS]
