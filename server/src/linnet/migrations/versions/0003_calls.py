"""Create calls, participants, phone legs and bridges."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["caller_id"], ["users.id"]),
    )
    op.create_table(
        "participants",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid()),
        sa.Column("device_session_id", sa.Uuid(), index=True),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("is_held", sa.Boolean(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("is_camera_on", sa.Boolean(), nullable=False),
        sa.Column("is_reconnecting", sa.Boolean(), nullable=False),
        sa.Column("is_unseen", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True)),
        sa.Column("ended_at", sa.DateTime(timezone=True)),
        sa.Column("last_seen_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["call_id"], ["calls.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.ForeignKeyConstraint(
            ["device_session_id"], ["device_sessions.id"], ondelete="SET NULL"
        ),
        sa.UniqueConstraint("call_id", "position"),
    )
    op.create_index(None, "participants", ["user_id", "started_at", "id"])
    op.create_index(
        "ix_participants_live",
        "participants",
        ["user_id"],
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "ix_participants_unseen",
        "participants",
        ["user_id"],
        postgresql_where=sa.text("is_unseen"),
    )
    op.create_table(
        "bridges",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("gateway_state", sa.Text()),
        sa.ForeignKeyConstraint(["call_id"], ["calls.id"]),
    )
    op.create_table(
        "bridge_commands",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("bridge_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("participant_id", sa.Uuid(), nullable=False),
        sa.Column("signal", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["bridge_id"], ["bridges.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "phone_legs",
        sa.Column("participant_id", sa.Uuid(), primary_key=True),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("line_type", sa.String(32), nullable=False),
        sa.Column("payer_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("rate_cents", sa.Integer(), nullable=False),
        sa.Column("reserved_minute_count", sa.Integer(), nullable=False),
        sa.Column("bridge_id", sa.Uuid(), index=True),
        sa.Column("is_dialed", sa.Boolean(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True)),
        sa.Column("cutoff_code", sa.String(32)),
        sa.ForeignKeyConstraint(["participant_id"], ["participants.id"]),
        sa.ForeignKeyConstraint(["payer_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["bridge_id"], ["bridges.id"], ondelete="SET NULL"),
    )


def downgrade() -> None:
    op.drop_table("phone_legs")
    op.drop_table("bridge_commands")
    op.drop_table("bridges")
    op.drop_table("participants")
    op.drop_table("calls")
