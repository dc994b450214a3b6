"""Create profile erasure jobs. Index reactions by user, and followers in id order."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "profile_erasure_jobs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True
        ),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("has_left", sa.Boolean(), nullable=False),
        sa.Column("reacted_message_ids", sa.ARRAY(sa.Uuid()), nullable=False),
    )
    op.create_index(None, "reactions", ["user_id"])
    op.create_index(None, "follows", ["channel_id", "user_id"])
    op.drop_index("ix_follows_channel_id")


def downgrade() -> None:
    op.create_index(None, "follows", ["channel_id"])
    op.drop_index("ix_follows_channel_id_user_id")
    op.drop_index("ix_reactions_user_id")
    op.drop_table("profile_erasure_jobs")
