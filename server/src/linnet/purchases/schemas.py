from pydantic import Field

from linnet.purchases.models import Store
from linnet.schemas import Schema

MAX_RECEIPT_LENGTH = 32_000


class CreditPack(Schema):
    id: str
    price_cents: int
    credit_cents: int


class PurchaseRequest(Schema):
    store: Store
    receipt: str = Field(max_length=MAX_RECEIPT_LENGTH)


class AppStoreNotification(Schema):
    signed_payload: str = Field(max_length=4 * MAX_RECEIPT_LENGTH)
