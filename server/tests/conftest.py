import dataclasses
import uuid

import pytest
from flask_migrate import upgrade

from dev.config import load_dev_config
from dev.databases import create_database_if_missing, drop_database
from dev.purchase_verifier import FakePurchaseVerifier
from goodstead.app import create_app
from goodstead.billing.models import Store
from goodstead.context import Services, get_services
from goodstead.extensions import db, limiter
from tests.client import IsolatedClient, create_client, enable_response_validation
from tests.factories import create_coach, create_editor, create_member
from tests.fakes import InMemoryMailer

MIGRATION_DATA_TABLES = {"catalogue_revision", "disciplines", "spaces"}


@pytest.fixture(scope="session")
def config(tmp_path_factory):
    dev_config = load_dev_config(f"goodstead_test_{uuid.uuid4().hex[:8]}")
    return dataclasses.replace(dev_config, media_directory=tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def migrated_app(config):
    create_database_if_missing(config.database_url)
    purchase_verifiers = dict.fromkeys(Store, FakePurchaseVerifier())
    app = create_app(config, Services(InMemoryMailer(), purchase_verifiers))
    app.testing = True
    app.test_client_class = IsolatedClient
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    enable_response_validation(app)
    with app.app_context():
        upgrade()
    yield app
    drop_database(config.database_url)


@pytest.fixture
def app(migrated_app):
    """An application context on an empty database. Transactions really commit."""
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            if table.name not in MIGRATION_DATA_TABLES:
                db.session.execute(table.delete())
        db.session.commit()
        get_services().mailer.emails.clear()
        limiter.reset()


@pytest.fixture
def mailer(app):
    return get_services().mailer


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def member(app):
    return create_member()


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
def coach(app):
    return create_coach()


@pytest.fixture
def coach_client(coach):
    return create_client(coach)


@pytest.fixture
def editor(app):
    return create_editor()


@pytest.fixture
def editor_client(editor):
    return create_client(editor)
