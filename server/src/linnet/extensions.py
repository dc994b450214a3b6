"""Flask extensions and the declarative base. create_app binds them to the app."""

import enum
from datetime import datetime
from pathlib import Path

import sqlalchemy as sa
from flask import current_app
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy
from redis import Redis
from sqlalchemy import orm

CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


class Base(orm.DeclarativeBase):
    registry = orm.registry(
        metadata=sa.MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={
            str: sa.Text(),
            datetime: sa.DateTime(timezone=True),
            # Enum values are stored as text, so a new member needs no migration.
            enum.StrEnum: sa.Enum(
                enum.StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


db = SQLAlchemy(
    model_class=Base,
    disable_autonaming=True,
    session_options={"expire_on_commit": False},
)
jwt = JWTManager()
limiter = Limiter(get_remote_address)
mail = Mail()
migrate = Migrate(directory=str(Path(__file__).with_name("migrations")))
socketio = SocketIO()


def get_redis() -> Redis:
    redis: Redis = current_app.extensions["redis"]
    return redis
