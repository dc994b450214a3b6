"""Create conversations, members and messages."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("private_pair_key", sa.Text(), unique=True),
        sa.Column("title", sa.Text()),
        sa.Column("created_by", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
    )
    op.execute("CREATE SEQUENCE member_settings_revisions")
    op.create_table(
        "members",
        sa.Column(
            "conversation_id",
            sa.Uuid(),
            sa.ForeignKey("conversations.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("join_order", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("joined_sequence", sa.BigInteger(), nullable=False),
        sa.Column("first_visible_sequence", sa.BigInteger(), nullable=False),
        sa.Column("last_delivered_sequence", sa.BigInteger(), nullable=False),
        sa.Column("last_read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("settings_revision", sa.BigInteger(), nullable=False),
        sa.Column("pinned_at", sa.DateTime(timezone=True)),
        sa.Column("muted", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
    )
    op.create_index(None, "members", ["user_id", "conversation_id"])
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "conversation_id",
            sa.Uuid(),
            sa.ForeignKey("conversations.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("sender_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("body", sa.Text()),
        sa.Column("effect", sa.String(32), nullable=False, server_default="none"),
        sa.Column("reply_to", sa.Uuid(), sa.ForeignKey("messages.id")),
        sa.Column(
            "is_forwarded", sa.Boolean(), nullable=False, server_default=sa.false()
        ),
        sa.Column("system_event", JSONB()),
        sa.Column("call", JSONB()),
        sa.Column(
            "counts_as_unread", sa.Boolean(), nullable=False, server_default=sa.true()
        ),
        sa.Column(
            "deleted_for_all", sa.Boolean(), nullable=False, server_default=sa.false()
        ),
        sa.Column("edited_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("conversation_id", "sequence"),
    )
    op.create_index(None, "messages", ["conversation_id", "revision"])
    op.create_index(
        None, "messages", ["reply_to"], postgresql_where="reply_to IS NOT NULL"
    )
    op.create_table(
        "reactions",
        *_build_message_user_key(),
        sa.Column("emoji", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "hidden_messages",
        *_build_message_user_key(),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
    )
    op.create_index(None, "hidden_messages", ["user_id", "conversation_id", "revision"])


def downgrade() -> None:
    op.drop_table("hidden_messages")
    op.drop_table("reactions")
    op.drop_table("messages")
    op.drop_table("members")
    op.execute("DROP SEQUENCE member_settings_revisions")
    op.drop_table("conversations")


def _build_message_user_key() -> list[sa.Column[UUID]]:
    return [
        sa.Column(
            name, sa.Uuid(), sa.ForeignKey(target, ondelete="CASCADE"), primary_key=True
        )
        for name, target in [("message_id", "messages.id"), ("user_id", "users.id")]
    ]
