"""An App Store gateway that accepts only the receipts that it created."""

from uuid import UUID, uuid4

from itsdangerous import BadData, URLSafeSerializer

from linnet.clock import get_current_time
from linnet.errors import ApiError, ErrorCode
from linnet.purchases.gateway import RefundNotice, StoreTransaction

_serializer = URLSafeSerializer("fake-store-signing-key")


def create_fake_receipt(*, user_id: UUID, pack_id: str) -> str:
    return _serializer.dumps([uuid4().hex, pack_id, str(user_id)])


class FakeAppStoreGateway:
    def verify_receipt(self, receipt: str) -> StoreTransaction:
        try:
            transaction_id, pack_id, user_id = _serializer.loads(receipt)
        except BadData:
            raise ApiError(
                ErrorCode.INVALID_RECEIPT, "receipt has no valid signature"
            ) from None
        return StoreTransaction(
            transaction_id,
            pack_id,
            quantity=1,
            user_id=UUID(user_id),
            is_refunded=False,
        )

    def verify_notification(self, signed_payload: str) -> RefundNotice | None:
        """Treats a receipt as the notification of its own refund."""
        transaction = self.verify_receipt(signed_payload)
        return RefundNotice(
            transaction.transaction_id, is_refunded=True, occurred_at=get_current_time()
        )
