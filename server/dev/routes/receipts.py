"""Receipts for the app's fake Billing."""

from flask import Blueprint

from dev.fake_app_store_gateway import create_fake_receipt
from linnet.auth.authentication import get_current_user_id
from linnet.http import validate_route
from linnet.purchases.models import Store
from linnet.purchases.packs import get_credit_pack
from linnet.purchases.schemas import PurchaseRequest
from linnet.schemas import Schema

blueprint = Blueprint("dev_receipts", __name__)


class CreateReceiptRequest(Schema):
    pack_id: str


@blueprint.post("/dev/receipts")
@validate_route
def create_receipt(json: CreateReceiptRequest) -> PurchaseRequest:
    receipt = create_fake_receipt(
        user_id=get_current_user_id(), pack_id=get_credit_pack(json.pack_id).id
    )
    return PurchaseRequest(store=Store.APP_STORE, receipt=receipt)
