"""Create users, sign-in codes, device sessions, friendships and blocks."""

revision = "0001"
down_revision = None


def upgrade() -> None:
    pass


def downgrade() -> None:
    pass
