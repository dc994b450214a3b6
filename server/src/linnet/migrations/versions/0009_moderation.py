"""Create reports and operators, and add suspension and deletion to users."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("users", sa.Column("suspended_at", sa.DateTime(timezone=True)))
    op.add_column("users", sa.Column("deleted_at", sa.DateTime(timezone=True)))
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("password_hash", sa.Text()),
        sa.Column("session_key", sa.Uuid(), nullable=False, unique=True),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("reporter_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("target_type", sa.String(32), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("is_notified", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "author_id",
            sa.Uuid(),
            sa.ForeignKey("users.id"),
            nullable=False,
            index=True,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("media_key", sa.Uuid(), sa.ForeignKey("media.key"), index=True),
    )
    op.create_index(None, "reports", ["status", "created_at"])
    op.create_index(None, "reports", ["target_id", "target_type"])
    op.create_index(
        None,
        "reports",
        ["reporter_id", "target_type", "target_id"],
        unique=True,
        postgresql_where="status = 'open'",
    )
    op.create_table(
        "report_actions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "report_id",
            sa.Uuid(),
            sa.ForeignKey("reports.id"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "operator_id", sa.Uuid(), sa.ForeignKey("operators.id"), nullable=False
        ),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("report_actions")
    op.drop_table("reports")
    op.drop_table("operators")
    op.drop_column("users", "deleted_at")
    op.drop_column("users", "suspended_at")
