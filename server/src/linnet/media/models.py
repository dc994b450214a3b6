from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    ForeignKey,
    SmallInteger,
    Text,
    cast,
)
from sqlalchemy.orm import Mapped, mapped_column

from linnet.clock import get_current_time
from linnet.extensions import Base


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    FILE = "file"
    VOICE = "voice"
    STICKER = "sticker"
    ANIMATION = "animation"


class Media(Base):
    """A stored file. Its content never changes, so clients cache it by `key`."""

    __tablename__ = "media"

    key: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # use_alter breaks the cycle with users.avatar_key.
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL", use_alter=True), index=True
    )
    # Every user may read and attach public media, such as a sticker.
    is_public: Mapped[bool] = mapped_column(default=False)
    was_attached: Mapped[bool] = mapped_column(default=False)
    kind: Mapped[MediaKind]
    mime_type: Mapped[str]
    file_name: Mapped[str]
    size_bytes: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None] = mapped_column(BigInteger)
    # Set exactly when a thumbnail exists.
    blurhash: Mapped[str | None]
    # A voice note's loudness over time, as levels from 0 to 100.
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


def build_media_url(key_column: Mapped[UUID | None]) -> ColumnElement[str]:
    """Returns an expression for the download path, which is NULL without a key."""
    return "/media/" + cast(key_column, Text)
