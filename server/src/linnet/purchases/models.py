from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from linnet.extensions import Base


class Store(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()


class Purchase(Base):
    """A store transaction. One that was refunded before its receipt came has no user."""

    __tablename__ = "purchases"
    __table_args__ = (
        Index(
            "ix_purchases_unconsumed",
            "store",
            postgresql_where=text("needs_consumption"),
        ),
    )

    store: Mapped[Store] = mapped_column(primary_key=True)
    # The App Store's transactionId, or Google Play's purchaseToken.
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    pack_id: Mapped[str | None]
    credit_cents: Mapped[int] = mapped_column(default=0)
    needs_consumption: Mapped[bool] = mapped_column(default=False)

    is_refunded: Mapped[bool] = mapped_column(default=False)
    # The store's time of the newest refund or reversal; older notices are ignored.
    refund_changed_at: Mapped[datetime | None]
    reversal_count: Mapped[int] = mapped_column(default=0)

    @property
    def ref_id(self) -> str:
        """Each reversed refund starts a new pair of purchase and refund entries."""
        suffix = f":{self.reversal_count}" if self.reversal_count else ""
        return f"{self.store}:{self.transaction_id}{suffix}"
