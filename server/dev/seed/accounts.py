"""The test logins and the other sample members."""

import json
from dataclasses import dataclass
from datetime import timedelta

from werkzeug.security import generate_password_hash

from dev.config import APP_DEV_DIRECTORY
from dev.purchase_verifier import FakePurchaseVerifier, create_fake_receipt
from goodstead.accounts.models import Goal, Profile, Role, User
from goodstead.billing.models import Store
from goodstead.billing.purchases import record_purchase
from goodstead.clock import get_current_time
from goodstead.coaching.models import Thread
from goodstead.content.models import Level
from goodstead.extensions import db

TEST_ACCOUNTS = json.loads((APP_DEV_DIRECTORY / "testAccounts.json").read_text())
MEMBERSHIP_AGE = timedelta(weeks=9)


@dataclass(frozen=True)
class SampleMember:
    display_name: str
    age: int
    level: Level
    conditions: list[str]
    goals: list[str]
    available_days: list[int]
    session_minutes: int
    is_subscriber: bool = True


def get_test_account_name(key: str) -> str:
    return str(TEST_ACCOUNTS["accounts"][key]["displayName"])


SAMPLE_MEMBERS = [
    SampleMember(get_test_account_name("subscriber"), 67, Level.BEGINNER, ["joints", "knee"], [Goal.BETTER_BALANCE, Goal.LESS_PAIN], [1, 2, 4, 6], 20),
    SampleMember(get_test_account_name("freeMember"), 71, Level.BEGINNER, ["hip"], [Goal.ENJOYMENT], [1, 3, 5], 20, is_subscriber=False),
    SampleMember("Alan Kerr", 74, Level.INTERMEDIATE, ["back"], [Goal.LESS_PAIN], [1, 3, 5], 30),
    SampleMember("Joyce Mensah", 63, Level.INTERMEDIATE, ["diabetes"], [Goal.DIABETES], [0, 2, 4, 6], 30),
    SampleMember("Sheila Boyd", 78, Level.BEGINNER, ["shoulder"], [Goal.BETTER_SLEEP], [2, 4], 10),
    SampleMember("Ray Turner", 59, Level.ACTIVE, ["none"], [Goal.WEIGHT_LOSS], [1, 2, 3, 4, 5], 45),
    SampleMember("Linda Park", 69, Level.BEGINNER, ["pelvic-floor"], [Goal.LESS_STRESS], [1, 4, 6], 20),
    SampleMember("Harjit Singh", 72, Level.BEGINNER, ["heart"], [Goal.BETTER_BALANCE], [1, 3, 6], 10),
]  # fmt: skip
SAMPLE_STAFF = [
    (get_test_account_name("coach"), Role.COACH),
    ("Tom Hughes", Role.COACH),
    (get_test_account_name("editor"), Role.EDITOR),
]


def add_user(display_name: str, role: Role, password_hash: str) -> User:
    user = User(
        display_name=display_name,
        email=f"{display_name.split()[0].lower()}@example.com",
        role=role,
        password_hash=password_hash,
        created_at=get_current_time() - MEMBERSHIP_AGE,
    )
    db.session.add(user)
    db.session.flush()
    return user


def add_subscription(user: User) -> None:
    expires_at = user.created_at + timedelta(days=365)
    receipt = create_fake_receipt("com.goodstead.app.premium.yearly", user.id, expires_at)
    record_purchase(user.id, Store.APP_STORE, FakePurchaseVerifier().verify_receipt(receipt))


def add_member(member: SampleMember, password_hash: str) -> User:
    user = add_user(member.display_name, Role.MEMBER, password_hash)
    user.terms_accepted_at = user.created_at
    profile = Profile(
        user=user,
        birth_year=get_current_time().year - member.age,
        level=member.level,
        conditions=member.conditions,
        goals=member.goals,
        available_days=member.available_days,
        session_minutes=member.session_minutes,
        time_zone="Europe/London",
        health_consent_at=user.created_at,
        level_changed_at=user.created_at,
    )
    db.session.add_all([profile, Thread(member_id=user.id)])
    if member.is_subscriber:
        add_subscription(user)
    return user


def seed_accounts() -> dict[str, User]:
    """Create the sample users, and return them by display name."""
    password_hash = generate_password_hash(TEST_ACCOUNTS["password"])
    users = [add_member(member, password_hash) for member in SAMPLE_MEMBERS]
    users += [add_user(name, role, password_hash) for name, role in SAMPLE_STAFF]
    return {user.display_name: user for user in users}
