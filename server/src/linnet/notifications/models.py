from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from linnet.extensions import Base


class NotificationCategory(StrEnum):
    MESSAGES = "messages"
    GROUPS = "groups"
    CALLS = "calls"
    FRIEND_REQUESTS = "friend_requests"
    CHANNELS = "channels"


class PushRegistration(Base):
    """A device session's push token, and its notification preferences."""

    __tablename__ = "push_registrations"

    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    platform: Mapped[str]
    token: Mapped[str] = mapped_column(index=True)
    disabled_categories: Mapped[list[str]] = mapped_column(ARRAY(Text))
    shows_previews: Mapped[bool]
