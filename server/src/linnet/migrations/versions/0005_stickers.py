"""Create sticker packs and voice effect jobs."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "sticker_packs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "stickers",
        sa.Column(
            "pack_id",
            sa.Uuid(),
            sa.ForeignKey("sticker_packs.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column(
            "media_key",
            sa.Uuid(),
            sa.ForeignKey("media.key"),
            nullable=False,
            index=True,
        ),
    )
    op.create_table(
        "voice_effect_jobs",
        sa.Column(
            "message_id",
            sa.Uuid(),
            sa.ForeignKey("messages.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "source_key",
            sa.Uuid(),
            sa.ForeignKey("media.key"),
            nullable=False,
            index=True,
        ),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.add_column("media", sa.Column("waveform", sa.ARRAY(sa.SmallInteger())))


def downgrade() -> None:
    op.drop_column("media", "waveform")
    op.drop_table("voice_effect_jobs")
    op.drop_table("stickers")
    op.drop_table("sticker_packs")
