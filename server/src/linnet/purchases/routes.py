from typing import TypeVar

from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.credit.queries import get_balance_cents
from linnet.credit.schemas import Balance
from linnet.errors import ApiError, ErrorCode
from linnet.gateways import get_gateways
from linnet.http import allow_anonymous, validate_route
from linnet.purchases import service
from linnet.purchases.gateway import StoreTransaction
from linnet.purchases.models import Store
from linnet.purchases.packs import CREDIT_PACKS
from linnet.purchases.schemas import AppStoreNotification, CreditPack, PurchaseRequest
from linnet.purchases.tasks import consume_google_play_purchase
from linnet.rate_limits import PURCHASES_PER_USER, enforce_rate_limit
from linnet.schemas import EmptyResponse, Page
from linnet.transactions import commit_transaction, run_after_commit

GatewayT = TypeVar("GatewayT")

blueprint = Blueprint("purchases", __name__)


@blueprint.get("/credit/packs")
@validate_route
def list_credit_packs() -> Page[CreditPack]:
    return Page[CreditPack](items=CREDIT_PACKS)


@blueprint.post("/purchases")
@validate_route
def redeem_receipt(json: PurchaseRequest) -> Balance:
    """Verifies a store receipt and credits it once, however often it is sent."""
    user_id = get_current_user_id()
    enforce_rate_limit(PURCHASES_PER_USER, user_id)
    # Releases the connection of the token check before the request to the store.
    commit_transaction()
    purchase = service.redeem_transaction(json.store, _verify_receipt(json), user_id)
    if purchase.needs_consumption:
        run_after_commit(consume_google_play_purchase.s(purchase.transaction_id).delay)
    return Balance(balance_cents=get_balance_cents(user_id))


@blueprint.post("/purchases/app-store-notifications")
@allow_anonymous
@validate_route
def receive_app_store_notification(json: AppStoreNotification) -> EmptyResponse:
    """The endpoint for App Store Server Notifications V2, which Apple signs."""
    gateway = _require_gateway(get_gateways().app_store)
    if notice := gateway.verify_notification(json.signed_payload):
        service.apply_refund_notice(Store.APP_STORE, notice)
    return EmptyResponse()


def _verify_receipt(request: PurchaseRequest) -> StoreTransaction:
    if request.store is Store.APP_STORE:
        return _require_gateway(get_gateways().app_store).verify_receipt(
            request.receipt
        )
    return _require_gateway(get_gateways().google_play).verify_receipt(request.receipt)


def _require_gateway(gateway: GatewayT | None) -> GatewayT:
    if gateway is None:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, "The store is not configured")
    return gateway
