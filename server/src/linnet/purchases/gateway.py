"""The interfaces of the two stores. Every method raises ApiError on failure."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class StoreTransaction:
    transaction_id: str
    pack_id: str
    quantity: int
    # The user id that the app passed to the store when the purchase started.
    user_id: UUID
    is_refunded: bool


@dataclass(frozen=True)
class RefundNotice:
    transaction_id: str
    # False when the store has reversed a refund.
    is_refunded: bool
    occurred_at: datetime


class AppStoreGateway(Protocol):
    def verify_receipt(self, receipt: str) -> StoreTransaction: ...

    def verify_notification(self, signed_payload: str) -> RefundNotice | None:
        """Returns None for a notification that does not concern a refund."""


class GooglePlayGateway(Protocol):
    def verify_receipt(self, receipt: str) -> StoreTransaction: ...

    def consume_purchase(self, *, pack_id: str, transaction_id: str) -> None:
        """Does nothing for a purchase that is already consumed or canceled."""

    def list_refunds(self) -> list[RefundNotice]:
        """Lists the refunds of the last 30 days."""
