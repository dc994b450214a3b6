"""Create push registrations."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "push_registrations",
        sa.Column("device_session_id", sa.Uuid(), primary_key=True),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False, index=True),
        sa.Column("disabled_categories", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("shows_previews", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_session_id"], ["device_sessions.id"], ondelete="CASCADE"
        ),
    )


def downgrade() -> None:
    op.drop_table("push_registrations")
