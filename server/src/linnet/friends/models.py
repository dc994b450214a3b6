from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from linnet.clock import get_current_time
from linnet.extensions import Base


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"


class Friendship(Base):
    """A request is one pending row. Friends have an accepted row in each direction."""

    __tablename__ = "friendships"
    # Lets the friends-of-friends query read only the index.
    __table_args__ = (
        Index(
            "ix_friendships_accepted",
            "user_id",
            "friend_id",
            postgresql_where=text("status = 'accepted'"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    friend_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    status: Mapped[FriendshipStatus]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
