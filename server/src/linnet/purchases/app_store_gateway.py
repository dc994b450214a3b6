"""Verifies StoreKit 2 transactions and App Store Server Notifications V2, offline."""

from datetime import datetime
from typing import Literal, TypeVar
from uuid import UUID

from cryptography import x509
from pydantic import FilePath, PositiveInt, ValidationError

from linnet.config import EnvironmentSettings
from linnet.errors import ApiError, ErrorCode
from linnet.purchases.apple_jws import verify_apple_jws
from linnet.purchases.gateway import RefundNotice, StoreTransaction
from linnet.schemas import Schema

PayloadT = TypeVar("PayloadT", bound=Schema)


class AppStoreSettings(EnvironmentSettings):
    app_store_bundle_id: str
    # Apple Root CA - G3, in DER format.
    app_store_root_certificate_file: FilePath
    app_store_environment: Literal["Production", "Sandbox"] = "Production"


class TransactionPayload(Schema):
    transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    quantity: PositiveInt
    app_account_token: UUID
    revocation_date: datetime | None = None


class NotificationData(Schema):
    signed_transaction_info: str = ""


class NotificationPayload(Schema):
    notification_type: str
    signed_date: datetime
    data: NotificationData = NotificationData()


class StoreKitGateway:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._root_certificate = x509.load_der_x509_certificate(
            settings.app_store_root_certificate_file.read_bytes()
        )

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        payload = self._verify_payload(receipt, TransactionPayload)
        if payload.bundle_id != self._settings.app_store_bundle_id:
            raise ApiError(
                ErrorCode.INVALID_RECEIPT,
                f"bundleId={payload.bundle_id} is another app",
            )
        if payload.environment != self._settings.app_store_environment:
            raise ApiError(
                ErrorCode.INVALID_RECEIPT,
                f"environment={payload.environment} is not accepted",
            )
        return StoreTransaction(
            transaction_id=payload.transaction_id,
            pack_id=payload.product_id,
            quantity=payload.quantity,
            user_id=payload.app_account_token,
            is_refunded=payload.revocation_date is not None,
        )

    def verify_notification(self, signed_payload: str) -> RefundNotice | None:
        payload = self._verify_payload(signed_payload, NotificationPayload)
        if payload.notification_type not in ("REFUND", "REFUND_REVERSED"):
            return None
        transaction = self.verify_receipt(payload.data.signed_transaction_info)
        return RefundNotice(
            transaction_id=transaction.transaction_id,
            is_refunded=payload.notification_type == "REFUND",
            occurred_at=payload.signed_date,
        )

    def _verify_payload(self, token: str, schema: type[PayloadT]) -> PayloadT:
        try:
            return schema.model_validate(
                verify_apple_jws(token, self._root_certificate)
            )
        except ValidationError as error:
            raise ApiError(
                ErrorCode.INVALID_RECEIPT, f"JWS payload is not a {schema.__name__}"
            ) from error
