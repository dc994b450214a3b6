from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Sequence
from sqlalchemy.orm import Mapped, column_property, mapped_column

from linnet.clock import get_current_time
from linnet.extensions import Base
from linnet.media.models import Media, build_media_url
from linnet.users.models import User

# One sequence for all rows, so that the revision also rises when a member rejoins.
SETTINGS_REVISIONS = Sequence("member_settings_revisions", metadata=Base.metadata)


class ConversationType(StrEnum):
    PRIVATE = "private"
    GROUP = "group"


class MemberRole(StrEnum):
    ADMIN = "admin"
    MEMBER = "member"


class Conversation(Base):
    """The row lock orders every change to the conversation.

    `last_sequence`, `revision` and `last_message_at` change with each message. They
    have no index, so that PostgreSQL updates the row without writing to any.
    """

    __tablename__ = "conversations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    type: Mapped[ConversationType]
    # The two sorted user ids of a private conversation.
    private_pair_key: Mapped[str | None] = mapped_column(unique=True)
    title: Mapped[str | None]
    avatar_key: Mapped[UUID | None] = mapped_column(ForeignKey(Media.key), index=True)
    avatar_url: Mapped[str | None] = column_property(build_media_url(avatar_key))
    created_by: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_message_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class Member(Base):
    __tablename__ = "members"
    __table_args__ = (Index(None, "user_id", "conversation_id"),)

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Conversation.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    role: Mapped[MemberRole] = mapped_column(default=MemberRole.MEMBER)
    # Orders members by seniority, also among those who were added together.
    join_order: Mapped[int] = mapped_column(BigInteger, Identity())
    joined_sequence: Mapped[int] = mapped_column(BigInteger, default=1)
    # The first sequence that the member may read. Clearing the history raises it.
    first_visible_sequence: Mapped[int] = mapped_column(BigInteger, default=1)
    last_delivered_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    last_read_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    settings_revision: Mapped[int] = mapped_column(BigInteger, SETTINGS_REVISIONS)
    pinned_at: Mapped[datetime | None]
    muted: Mapped[bool] = mapped_column(default=False)
    archived: Mapped[bool] = mapped_column(default=False)
