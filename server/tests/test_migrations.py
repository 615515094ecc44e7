from flask_migrate import check
from sqlalchemy import select

from goodstead.content.models import Discipline, DisciplineId, Space, SpaceId
from goodstead.extensions import db


def test_migrations_match_models(app):
    assert check() is None


def test_migrations_insert_every_discipline(app):
    ids = db.session.scalars(select(Discipline.id).order_by(Discipline.order)).all()

    assert ids == list(DisciplineId)


def test_migrations_insert_every_space(app):
    assert db.session.scalars(select(Space.id).order_by(Space.order)).all() == list(SpaceId)
