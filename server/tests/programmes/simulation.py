"""Varied members living through weeks of the real selection and progression functions."""

from dataclasses import dataclass, field, replace
from datetime import UTC, datetime, time, timedelta

from goodstead.accounts.models import SESSION_MINUTES, Goal
from goodstead.content.models import Condition, Level
from goodstead.programmes.groups import Group
from goodstead.programmes.models import PainArea, PlannedSessionStatus
from goodstead.programmes.plan import PastPick
from goodstead.programmes.progression import (
    Direction,
    Rating,
    get_level_offer,
    is_step_up_cancelled,
)
from goodstead.programmes.selection import SelectionContext, select_week
from tests.programmes.builders import WEEK_START, FakeFlag, build_member

CONDITIONS = [condition for condition in Condition if condition is not Condition.NONE]
FLAG_PROBABILITY = 0.015
RESOLUTION_PROBABILITY = 0.2


@dataclass
class Trace:
    """What one member was given. Each entry holds the member as they were at the time."""

    first_weeks: list = field(default_factory=list)
    generations: list = field(default_factory=list)
    offers: list = field(default_factory=list)


def build_random_member(random):
    return build_member(
        age=random.randint(50, 92),
        level=random.choice(list(Level)),
        conditions=random.sample(CONDITIONS, random.choice([0, 1, 1, 2, 3, 8])),
        goals=random.sample(list(Goal), random.randint(0, 3)),
        day_count=random.randint(1, 7),
        session_minutes=random.choice(SESSION_MINUTES),
        medical_clearance=random.random() < 0.5,
        is_subscriber=random.random() < 0.75,
    )


class MemberSimulation:
    def __init__(self, videos, random):
        self.videos = videos
        self.random = random
        self.member = build_random_member(random)
        self.efforts = random.choice([[1, 2, 3], [2, 3, 3, 4], [4, 5, 5]])
        self.history = []
        self.ratings = []
        self.pending_step = None
        self.trace = Trace()

    def run(self, week_count):
        for week_index in range(week_count):
            self.run_week(WEEK_START + timedelta(weeks=week_index))
        return self.trace

    def run_week(self, week_start):
        self.apply_pending_step()
        favoured_groups = self.random.sample(
            [Group.STRENGTH, Group.BALANCE], self.random.choice([0, 0, 0, 1, 2])
        )
        context = SelectionContext(
            self.member, week_start, self.videos, self.history, favoured_groups
        )
        rows = self.generate_rows(context, [])
        self.trace.first_weeks.append((self.member, rows))
        for index in range(self.member.day_count):
            # A flag can leave too few videos for the rest of the week.
            if index >= len(rows):
                break
            member_before = self.member
            now = datetime.combine(week_start, time(10), UTC) + timedelta(days=index)
            self.complete_session(rows[index].video, now)
            rows[index] = replace(rows[index], status=PlannedSessionStatus.DONE)
            self.answer_offer(now)
            if self.member is not member_before:
                rows = self.generate_rows(replace(context, member=self.member), rows)
        self.history += [
            PastPick(week_start, row.video.id, row.video.discipline_id) for row in rows
        ]

    def generate_rows(self, context, current_rows):
        rows = select_week(context, current_rows)
        last_week_disciplines = [pick.discipline_id for pick in self.history[-1:]]
        self.trace.generations.append((self.member, last_week_disciplines, list(rows)))
        return rows

    def complete_session(self, video, now):
        flags = self.member.flags
        pain = self.random.randint(0, 3)
        if self.random.random() < FLAG_PROBABILITY:
            pain = 8
            area = self.random.choice(list(PainArea))
            flags = [*flags, FakeFlag(content_id=video.id, pain_area=area, opened_at=now)]
        elif self.member.open_flags and self.random.random() < RESOLUTION_PROBABILITY:
            flags = [replace(flag, resolved_at=flag.resolved_at or now) for flag in flags]
        if flags is not self.member.flags:
            self.member = replace(self.member, flags=flags)
        self.ratings.insert(0, Rating(now, video.level, self.random.choice(self.efforts), pain))

    def answer_offer(self, now):
        offer = get_level_offer(self.member, self.ratings)
        if offer is None:
            return
        self.trace.offers.append((self.member, offer))
        self.ratings = []
        is_accepted = self.random.random() < 0.7
        if is_accepted and offer.direction is Direction.UP:
            self.pending_step = (offer.level, now)
        elif is_accepted:
            self.member = replace(self.member, level=offer.level)

    def apply_pending_step(self):
        if self.pending_step:
            level, accepted_at = self.pending_step
            if not is_step_up_cancelled(self.member, accepted_at, level_changed_at=accepted_at):
                self.member = replace(self.member, level=level)
                self.ratings = []
            self.pending_step = None
