from flask_migrate import check, downgrade, upgrade
from sqlalchemy import select

from goodstead.content.models import Discipline, DisciplineId, Space, SpaceId
from goodstead.extensions import db
from goodstead.programmes.models import PlannedSession
from tests.programmes.helpers import create_catalogue


def test_migrations_match_models(app):
    assert check() is None


def test_migrations_insert_every_discipline(app):
    ids = db.session.scalars(select(Discipline.id).order_by(Discipline.order)).all()

    assert ids == list(DisciplineId)


def test_migrations_insert_every_space(app):
    assert db.session.scalars(select(Space.id).order_by(Space.order)).all() == list(SpaceId)


def test_upgrade_gives_stored_sessions_their_member_and_week(member_client):
    create_catalogue()
    member_client.get("/programme")
    statement = select(PlannedSession.__table__).order_by(PlannedSession.order)
    expected_rows = db.session.execute(statement).all()
    db.session.rollback()
    downgrade(revision="0013")

    upgrade()

    assert db.session.execute(statement).all() == expected_rows != []
