from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from linnet.clock import get_current_time
from linnet.extensions import Base


class SignInCode(Base):
    """The latest code of a phone number, and its lockout state."""

    __tablename__ = "sign_in_codes"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    issued_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class DeviceSession(Base):
    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    device_name: Mapped[str | None]
    system_name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_active_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]
