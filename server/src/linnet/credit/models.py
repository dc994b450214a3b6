from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from linnet.clock import get_current_time
from linnet.extensions import Base

SECONDS_PER_MINUTE = 60


class LedgerReason(StrEnum):
    PURCHASE = auto()
    CALL = auto()
    SMS = auto()
    REFUND = auto()


class LedgerEntry(Base):
    """Append-only. A user's balance is the sum of their entries."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        UniqueConstraint("reason", "ref_id"),
        Index(None, "user_id", "created_at", postgresql_include=["amount_cents"]),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    amount_cents: Mapped[int]
    reason: Mapped[LedgerReason]
    # Starts with its source: "sms:", "participant:", "app_store:" or "google_play:".
    ref_id: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # What a charge or its refund was for.
    phone: Mapped[str | None]
    rate_cents: Mapped[int | None]
    duration_seconds: Mapped[int | None]
    segments: Mapped[int | None]


class Reservation(Base):
    """The minutes that an unsettled phone participant of a call may use."""

    __tablename__ = "reservations"

    participant_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    phone: Mapped[str]
    # Zero for a free destination.
    rate_cents: Mapped[int]
    minute_count: Mapped[int]
