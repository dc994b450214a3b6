from datetime import datetime
from uuid import UUID

from linnet.credit.models import LedgerReason
from linnet.schemas import Schema


class Balance(Schema):
    balance_cents: int


class Credit(Balance):
    usual_phone: str | None


class LedgerEntryResponse(Schema):
    id: UUID
    amount_cents: int
    reason: LedgerReason
    ref_id: str
    phone: str | None
    rate_cents: int | None
    duration_seconds: int | None
    segments: int | None
    created_at: datetime
