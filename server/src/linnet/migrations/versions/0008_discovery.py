"""Add user locations and recommendation dismissals."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("users", sa.Column("last_location", sa.Text()))
    op.add_column("users", sa.Column("location_at", sa.DateTime(timezone=True)))
    op.create_index(
        None,
        "users",
        ["last_location", "location_at"],
        postgresql_where=sa.text("last_location IS NOT NULL"),
    )
    op.create_index(
        "ix_friendships_accepted",
        "friendships",
        ["user_id", "friend_id"],
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.create_table(
        "recommendation_dismissals",
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("dismissed_id", sa.Uuid(), primary_key=True, index=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["dismissed_id"], ["users.id"], ondelete="CASCADE"),
    )


def downgrade() -> None:
    op.drop_table("recommendation_dismissals")
    op.drop_index("ix_friendships_accepted")
    op.drop_column("users", "location_at")
    op.drop_column("users", "last_location")
