"""Plain values for the pure functions, and an independent statement of the hard rules."""

import itertools
import uuid
from dataclasses import dataclass, field
from datetime import UTC, date, datetime

from goodstead.content.models import DisciplineId, Level, Posture
from goodstead.programmes.models import PainArea, PainFlagKind
from goodstead.programmes.safety import Member

WEEK_START = date(2027, 1, 4)
FLAG_TIME = datetime(2027, 1, 1, tzinfo=UTC)
LEVEL_ORDER = ["beginner", "intermediate", "active"]

video_numbers = itertools.count()


@dataclass(frozen=True)
class FakeVideo:
    discipline_id: DisciplineId | None = DisciplineId.BALANCE
    id: uuid.UUID = field(default_factory=lambda: uuid.UUID(int=next(video_numbers)))
    title: str = "Video"
    is_published: bool = True
    level: Level = Level.BEGINNER
    duration_sec: int = 600
    posture: Posture | None = Posture.STANDING
    contraindications: list[str] = field(default_factory=list)
    floor_work: bool = False
    premium: bool = False


@dataclass(frozen=True)
class FakeFlag:
    kind: PainFlagKind = PainFlagKind.PAIN
    content_id: uuid.UUID | None = None
    pain_area: PainArea | None = None
    opened_at: datetime = FLAG_TIME
    resolved_at: datetime | None = None


def build_member(**fields):
    defaults = {
        "age": 60,
        "level": Level.BEGINNER,
        "conditions": [],
        "goals": [],
        "day_count": 3,
        "session_minutes": 20,
        "medical_clearance": False,
        "is_subscriber": True,
    }
    return Member(**defaults | fields)


def list_broken_rules(video, member):
    """Return the hard rules that `video` breaks, without using the code under test."""
    open_flags = [flag for flag in member.flags if flag.resolved_at is None]
    painful_areas = [flag.pain_area for flag in open_flags if flag.pain_area]
    needs_clearance = "heart" in member.conditions and not member.medical_clearance
    violations = {
        "published": not video.is_published,
        "floor work": video.floor_work,
        "level": LEVEL_ORDER.index(video.level) > LEVEL_ORDER.index(member.level),
        "beginner only": (open_flags or needs_clearance) and video.level != "beginner",
        "condition": set(video.contraindications) & set(member.conditions),
        "painful area": {video.discipline_id, *video.contraindications} & set(painful_areas),
        "discipline": video.discipline_id is None,
        "duration": video.duration_sec > member.session_minutes * 60,
        "entitlement": video.premium and not member.is_subscriber,
        "flagged video": any(flag.content_id == video.id for flag in member.flags),
    }
    return [rule for rule, is_broken in violations.items() if is_broken]


def get_disciplines(rows):
    return [row.video.discipline_id for row in rows]


def list_repeats(disciplines):
    """Return each discipline that equals the one before it."""
    return [second for first, second in itertools.pairwise(disciplines) if first == second]
