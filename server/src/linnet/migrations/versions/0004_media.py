"""Create media."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

REFERENCE_COLUMNS = [("users", "avatar_key"), ("conversations", "avatar_key")]


def upgrade() -> None:
    op.create_table(
        "media",
        sa.Column("key", sa.Uuid(), primary_key=True),
        sa.Column(
            "uploader_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("was_attached", sa.Boolean(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer()),
        sa.Column("height", sa.Integer()),
        sa.Column("duration_ms", sa.BigInteger()),
        sa.Column("blurhash", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    for table_name, column_name in REFERENCE_COLUMNS:
        op.add_column(
            table_name,
            sa.Column(column_name, sa.Uuid(), sa.ForeignKey("media.key"), index=True),
        )
    op.add_column(
        "messages", sa.Column("media_key", sa.Uuid(), sa.ForeignKey("media.key"))
    )
    # Partial indexes, which a text message does not write to.
    for columns in (["media_key"], ["conversation_id", "sequence"]):
        op.create_index(
            None, "messages", columns, postgresql_where="media_key IS NOT NULL"
        )


def downgrade() -> None:
    op.drop_column("messages", "media_key")
    for table_name, column_name in REFERENCE_COLUMNS:
        op.drop_column(table_name, column_name)
    op.drop_table("media")
