"""A client of the Google Play Developer API (androidpublisher v3)."""

from datetime import datetime
from enum import IntEnum
from http import HTTPStatus
from uuid import UUID

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import Field, FilePath, PositiveInt, ValidationError

from linnet.config import EnvironmentSettings
from linnet.errors import ApiError, ErrorCode
from linnet.purchases.gateway import RefundNotice, StoreTransaction
from linnet.schemas import Schema

API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 10
INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
# Receipt values become URL path segments, so they must not be able to change the path.
PATH_SEGMENT_PATTERN = r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$"


class GooglePlaySettings(EnvironmentSettings):
    google_play_package_name: str
    google_play_service_account_file: FilePath
    google_play_accepts_test_purchases: bool = False
    google_play_api_url: str = "https://androidpublisher.googleapis.com"


class Receipt(Schema):
    product_id: str = Field(pattern=PATH_SEGMENT_PATTERN, max_length=200)
    purchase_token: str = Field(pattern=PATH_SEGMENT_PATTERN, max_length=2000)


class PurchaseState(IntEnum):
    PURCHASED = 0
    CANCELED = 1
    PENDING = 2


class ProductPurchase(Schema):
    purchase_state: PurchaseState
    is_consumed: bool = Field(alias="consumptionState", default=False)
    purchase_type: int | None = None
    product_id: str | None = None
    quantity: PositiveInt = 1
    obfuscated_external_account_id: UUID

    @property
    def is_test(self) -> bool:
        return self.purchase_type == 0


class VoidedPurchase(Schema):
    purchase_token: str
    voided_at: datetime = Field(alias="voidedTimeMillis")


class TokenPagination(Schema):
    next_page_token: str | None = None


class VoidedPurchasePage(Schema):
    voided_purchases: list[VoidedPurchase] = []
    token_pagination: TokenPagination = TokenPagination()


class AndroidPublisherGateway:
    def __init__(self, settings: GooglePlaySettings) -> None:
        self._settings = settings
        credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            settings.google_play_service_account_file, scopes=[API_SCOPE]
        )
        self._session: requests.Session = AuthorizedSession(credentials)  # type: ignore[no-untyped-call]

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        try:
            fields = Receipt.model_validate_json(receipt)
        except ValidationError:
            raise ApiError(
                ErrorCode.INVALID_RECEIPT,
                "receipt lacks a valid productId or purchaseToken",
            ) from None
        purchase = self._fetch_purchase(fields.product_id, fields.purchase_token)
        if purchase.is_test and not self._settings.google_play_accepts_test_purchases:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt is a test purchase")
        if purchase.purchase_state is PurchaseState.PENDING:
            raise ApiError(ErrorCode.PURCHASE_PENDING, "purchaseState is pending")
        return StoreTransaction(
            transaction_id=fields.purchase_token,
            pack_id=purchase.product_id or fields.product_id,
            quantity=purchase.quantity,
            user_id=purchase.obfuscated_external_account_id,
            is_refunded=purchase.purchase_state is PurchaseState.CANCELED,
        )

    def consume_purchase(self, *, pack_id: str, transaction_id: str) -> None:
        purchase = self._fetch_purchase(pack_id, transaction_id)
        if (
            purchase.purchase_state is PurchaseState.PURCHASED
            and not purchase.is_consumed
        ):
            self._send_request(
                "POST", f"products/{pack_id}/tokens/{transaction_id}:consume"
            )

    def list_refunds(self) -> list[RefundNotice]:
        notices: list[RefundNotice] = []
        page_token = None
        while True:
            page = VoidedPurchasePage.model_validate_json(
                self._send_request("GET", "voidedpurchases", page_token)
            )
            notices += [
                RefundNotice(
                    purchase.purchase_token,
                    is_refunded=True,
                    occurred_at=purchase.voided_at,
                )
                for purchase in page.voided_purchases
            ]
            page_token = page.token_pagination.next_page_token
            if not page_token:
                return notices

    def _fetch_purchase(self, product_id: str, purchase_token: str) -> ProductPurchase:
        body = self._send_request(
            "GET", f"products/{product_id}/tokens/{purchase_token}"
        )
        try:
            return ProductPurchase.model_validate_json(body)
        except ValidationError as error:
            raise ApiError(
                ErrorCode.INVALID_RECEIPT, "The purchase lacks a state or a user id"
            ) from error

    def _send_request(
        self, method: str, path: str, page_token: str | None = None
    ) -> bytes:
        url = (
            f"{self._settings.google_play_api_url}/androidpublisher/v3/applications"
            f"/{self._settings.google_play_package_name}/purchases/{path}"
        )
        try:
            response = self._session.request(
                method,
                url,
                params={"token": page_token},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except (requests.RequestException, GoogleAuthError) as error:
            raise ApiError(
                ErrorCode.STORE_UNAVAILABLE,
                f"Google Play request failed with {type(error).__name__}",
            ) from None
        if response.ok:
            return response.content
        is_token_invalid = response.status_code in INVALID_TOKEN_STATUSES
        raise ApiError(
            ErrorCode.INVALID_RECEIPT
            if is_token_invalid
            else ErrorCode.STORE_UNAVAILABLE,
            f"Google Play returned status={response.status_code}",
        )
