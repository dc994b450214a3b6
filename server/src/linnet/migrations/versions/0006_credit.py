"""Create the ledger, purchases, rates and SMS records."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("ref_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone", sa.Text()),
        sa.Column("rate_cents", sa.Integer()),
        sa.Column("duration_seconds", sa.Integer()),
        sa.Column("segments", sa.Integer()),
        sa.UniqueConstraint("reason", "ref_id"),
        sa.Index(None, "user_id", "created_at", postgresql_include=["amount_cents"]),
    )
    op.create_table(
        "reservations",
        sa.Column("participant_id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True
        ),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("rate_cents", sa.Integer(), nullable=False),
        sa.Column("minute_count", sa.Integer(), nullable=False),
    )
    op.create_table(
        "purchases",
        sa.Column("store", sa.String(32), primary_key=True),
        sa.Column("transaction_id", sa.Text(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), index=True),
        sa.Column("pack_id", sa.Text()),
        sa.Column("credit_cents", sa.Integer(), nullable=False),
        sa.Column("needs_consumption", sa.Boolean(), nullable=False),
        sa.Column("is_refunded", sa.Boolean(), nullable=False),
        sa.Column("refund_changed_at", sa.DateTime(timezone=True)),
        sa.Column("reversal_count", sa.Integer(), nullable=False),
        sa.Index(
            "ix_purchases_unconsumed",
            "store",
            postgresql_where=sa.text("needs_consumption"),
        ),
    )
    op.create_table(
        "rates",
        sa.Column("region", sa.Text(), primary_key=True),
        sa.Column("line_type", sa.String(32), primary_key=True),
        sa.Column("country_prefix", sa.Text(), primary_key=True),
        sa.Column("per_minute_cents", sa.Integer(), nullable=False),
        sa.Column("sms_cents", sa.Integer(), nullable=False),
        sa.Column("free", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "sms_records",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("to", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("segments", sa.Integer(), nullable=False),
        sa.Column("cost_cents", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index(None, "user_id", "to", "created_at"),
        sa.Index(
            "ix_sms_records_queued",
            "created_at",
            postgresql_where=sa.text("status = 'queued'"),
        ),
    )
    op.create_table(
        "segment_deliveries",
        sa.Column("sms_id", sa.Uuid(), primary_key=True),
        sa.Column("segment_index", sa.Integer(), primary_key=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("is_claimed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["sms_id"], ["sms_records.id"], ondelete="CASCADE"),
    )


def downgrade() -> None:
    op.drop_table("segment_deliveries")
    op.drop_table("sms_records")
    op.drop_table("rates")
    op.drop_table("purchases")
    op.drop_table("reservations")
    op.drop_table("ledger_entries")
