from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from linnet.clock import get_current_time
from linnet.extensions import Base
from linnet.media.models import Media, build_media_url


class Channel(Base):
    __tablename__ = "channels"
    __table_args__ = (
        Index(
            "ix_channels_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    # The current one of this channel's ChannelSlug rows.
    slug: Mapped[str]
    description: Mapped[str]
    avatar_key: Mapped[UUID | None] = mapped_column(ForeignKey(Media.key), index=True)
    avatar_url: Mapped[str | None] = column_property(build_media_url(avatar_key))
    search_text: Mapped[str]
    follower_count: Mapped[int] = mapped_column(default=0)
    # No post is newer than this, and the next post will be strictly newer.
    last_activity_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ChannelSlug(Base):
    """Every slug that a channel has had, so that old links keep resolving."""

    __tablename__ = "channel_slugs"

    slug: Mapped[str] = mapped_column(primary_key=True)
    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("channels.id", ondelete="CASCADE"), index=True
    )


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (Index(None, "channel_id", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("channels.id", ondelete="CASCADE"), primary_key=True
    )
    is_muted: Mapped[bool] = mapped_column(default=False)
    # Posts that were created after this time are unread.
    last_read_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (Index(None, "channel_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("channels.id", ondelete="CASCADE")
    )
    # Empty only when the post has media.
    body: Mapped[str]
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey(Media.key), index=True)
    like_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]

    channel: Mapped[Channel] = relationship(lazy="joined", innerjoin=True)
    media: Mapped[Media | None] = relationship(lazy="joined")


class Like(Base):
    __tablename__ = "likes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class TrendingScore(Base):
    """The number of distinct users who recently engaged with a channel or a post."""

    __tablename__ = "trending_scores"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Exactly one is set. Neither is a foreign key, so a deletion cannot fail a refresh.
    channel_id: Mapped[UUID | None]
    post_id: Mapped[UUID | None]
    user_count: Mapped[int]
