"""Alembic environment. Flask-Migrate runs it inside an app context."""

from alembic import context

from linnet.extensions import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
