"""Export and purge of a member with rows in every table that holds personal data.

A new table that references users, directly or not, fails these tests until it is listed here,
filled by `create_rows_in_every_table`, exported and purged.
"""

from datetime import date, timedelta

import pytest
from sqlalchemy import func, select

from goodstead.accounts.models import PasswordReset
from goodstead.accounts.tasks import purge_deleted_accounts
from goodstead.billing.models import Purchase, Store
from goodstead.clock import get_current_time
from goodstead.coaching.models import EmailDelivery, EmailKind, EmailPreferences, Message, Thread
from goodstead.community.models import Block, Comment, Like, Post, Report, ReportReason, Suspension
from goodstead.extensions import db
from goodstead.media.models import MediaKind
from goodstead.media.storage import get_asset_directory
from goodstead.programmes.models import (
    PainFlag,
    PainFlagKind,
    PlannedSession,
    Programme,
    SessionLog,
)
from goodstead.progress.models import FitnessTestKind, FitnessTestResult
from tests.client import create_client
from tests.factories import ContentItemFactory, MediaAssetFactory, create_member

CATALOGUE_TABLES = {"catalogue_revision", "content_items", "disciplines", "spaces"}
# A row references no user, and is deleted once it is handled.
TRANSIENT_TABLES = {"reset_code_requests"}
EXPORT_KEYS_BY_TABLE = {
    "blocks": "blockedMembers",
    "comments": "comments",
    "email_preferences": "emailPreferences",
    "entitlements": "entitlement",
    "fitness_test_results": "fitnessTestResults",
    "likes": "likedPostIds",
    "media_assets": "photos",
    "messages": "messages",
    "pain_flags": "painFlags",
    "planned_sessions": "plannedSessions",
    "posts": "posts",
    "profiles": "profile",
    "programmes": "plannedSessions",
    "purchases": "purchases",
    "refresh_tokens": "devices",
    "reports": "reports",
    "session_logs": "sessionLogs",
    "suspensions": "postingSuspendedAt",
    "threads": "messages",
    "users": "account",
}
# A credential and a job queue: they are purged, and not exported.
UNEXPORTED_TABLES = {"password_resets", "email_deliveries"}


def add_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_exercise_rows(user_id):
    now, content_id = get_current_time(), ContentItemFactory().id
    programme = add_row(Programme(user_id=user_id, week_start=date(2027, 1, 4)))
    planned_session = add_row(
        PlannedSession(
            programme_id=programme.id,
            user_id=user_id,
            week_start=programme.week_start,
            content_id=content_id,
            order=0,
        )
    )
    log = add_row(
        SessionLog(
            user_id=user_id,
            content_id=content_id,
            planned_session_id=planned_session.id,
            completed_at=now,
            active_seconds=600,
            pain=8,
        )
    )
    add_row(PainFlag(user_id=user_id, kind=PainFlagKind.PAIN, session_log_id=log.id, pain=8))
    add_row(
        FitnessTestResult(user_id=user_id, kind=FitnessTestKind.BALANCE, measured_at=now, score=2)
    )


def create_coaching_rows(user_id):
    now = get_current_time()
    thread_id = db.session.scalar(select(Thread.id).filter_by(member_id=user_id))
    add_row(
        Message(thread_id=thread_id, sender_id=user_id, is_from_coach=False, text="Hi", sent_at=now)
    )
    add_row(EmailPreferences(user_id=user_id, inactivity_reminder=False))
    add_row(
        EmailDelivery(
            recipient_id=user_id, kind=EmailKind.INACTIVITY, source_id=user_id, occurred_at=now
        )
    )


def create_community_rows(user_id, other_user_id):
    photo = MediaAssetFactory(kind=MediaKind.IMAGE, uploader_id=user_id)
    get_asset_directory(photo.key).mkdir(parents=True)
    (get_asset_directory(photo.key) / "image.jpg").write_bytes(b"photo")
    add_row(Post(author_id=user_id, text="My walk", image_key=photo.key))
    other_post = add_row(Post(author_id=other_user_id, text="My garden"))
    add_row(Comment(post_id=other_post.id, author_id=user_id, text="Lovely"))
    add_row(Like(post_id=other_post.id, user_id=user_id))
    add_row(Report(post_id=other_post.id, reporter_id=user_id, reason=ReportReason.OTHER))
    add_row(Block(blocker_id=user_id, blocked_id=other_user_id))
    add_row(Suspension(member_id=user_id))


def create_billing_rows(user_id):
    add_row(
        Purchase(
            user_id=user_id,
            store=Store.APP_STORE,
            reference="Production:1000",
            product_id="com.goodstead.app.premium.monthly",
            active=False,
            will_renew=False,
        )
    )


def create_rows_in_every_table(user_id, other_user_id):
    add_row(PasswordReset(user_id=user_id, code_hash="hash", expires_at=get_current_time()))
    create_exercise_rows(user_id)
    create_billing_rows(user_id)
    create_coaching_rows(user_id)
    create_community_rows(user_id, other_user_id)


def count_rows_by_table():
    """Return the row count of each personal table that is not empty."""
    counts = {
        table.name: db.session.scalar(select(func.count()).select_from(table))
        for table in db.metadata.sorted_tables
        if table.name not in CATALOGUE_TABLES
    }
    return {name: count for name, count in counts.items() if count}


def dump_database():
    return str([db.session.execute(select(table)).all() for table in db.metadata.sorted_tables])


@pytest.fixture
def other_member(app):
    return create_member(display_name="Bob Stone")


@pytest.fixture
def member(other_member):
    member = create_member(is_subscriber=True, display_name="Margaret Ellis")
    create_rows_in_every_table(member.id, other_member.id)
    return member


@pytest.fixture
def purge_member(member_client, time_machine):
    def purge_member():
        member_client.delete("/account")
        time_machine.move_to(get_current_time() + timedelta(days=30))
        purge_deleted_accounts()

    return purge_member


def test_every_table_is_classified(app):
    personal_tables = set(db.metadata.tables) - CATALOGUE_TABLES - TRANSIENT_TABLES

    assert personal_tables == {*EXPORT_KEYS_BY_TABLE, *UNEXPORTED_TABLES}


def test_member_has_rows_in_every_table(member_client):
    assert set(count_rows_by_table()) == {*EXPORT_KEYS_BY_TABLE, *UNEXPORTED_TABLES}


def test_export_has_data_from_every_table(member_client):
    export = member_client.get("/account/export").json

    assert [table for table, key in EXPORT_KEYS_BY_TABLE.items() if not export.get(key)] == []


def test_export_omits_password_hash(member, member_client):
    assert member.password_hash not in member_client.get("/account/export").text


def test_export_omits_other_members_data(member, other_member):
    export = create_client(other_member).get("/account/export").json

    filled_keys = {key for key, value in export.items() if value}
    assert filled_keys == {
        "account",
        "devices",
        "emailPreferences",
        "exportedAt",
        "posts",
        "profile",
    }


def test_purge_leaves_no_identifier(member, purge_member):
    identifiers = [str(member.id), member.email, member.display_name]

    purge_member()

    assert [identifier for identifier in identifiers if identifier in dump_database()] == []


def test_purge_leaves_only_anonymous_contributions_and_unrelated_rows(purge_member):
    purge_member()

    other_member_counts = {"users": 1, "profiles": 1, "threads": 1}
    contribution_counts = {"posts": 2, "comments": 1, "reports": 1}
    video_counts = {"media_assets": 1}
    assert count_rows_by_table() == other_member_counts | contribution_counts | video_counts


def test_purge_deletes_photo_files(member, purge_member):
    image_key = db.session.scalar(select(Post.image_key).filter_by(author_id=member.id))

    purge_member()

    assert not get_asset_directory(image_key).exists()
