from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from linnet.credit.ledger import credit_purchase, revoke_purchase
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.purchases.gateway import RefundNotice, StoreTransaction
from linnet.purchases.models import Purchase, Store
from linnet.purchases.packs import get_credit_pack


def redeem_transaction(
    store: Store, transaction: StoreTransaction, user_id: UUID
) -> Purchase:
    """Credits a verified transaction, unless it has been credited before."""
    pack = get_credit_pack(transaction.pack_id)
    if transaction.user_id != user_id:
        raise ApiError(
            ErrorCode.PURCHASE_USER_MISMATCH,
            f"receipt was not issued to user_id={user_id}",
        )
    purchase = _lock_or_create_purchase(store, transaction.transaction_id)
    if transaction.is_refunded or purchase.is_refunded:
        raise ApiError(
            ErrorCode.PURCHASE_REFUNDED, f"store={store} refunded the receipt"
        )
    if purchase.user_id is None:
        purchase.user_id = user_id
        purchase.pack_id = pack.id
        purchase.credit_cents = pack.credit_cents * transaction.quantity
        purchase.needs_consumption = store is Store.GOOGLE_PLAY
        credit_purchase(
            user_id=user_id, ref_id=purchase.ref_id, credit_cents=purchase.credit_cents
        )
    return purchase


def apply_refund_notice(store: Store, notice: RefundNotice) -> None:
    """Notices may be repeated, reordered, or earlier than the receipt."""
    purchase = _lock_or_create_purchase(store, notice.transaction_id)
    if purchase.refund_changed_at and purchase.refund_changed_at >= notice.occurred_at:
        return
    purchase.refund_changed_at = notice.occurred_at
    if purchase.is_refunded and not notice.is_refunded:
        purchase.reversal_count += 1
    purchase.is_refunded = notice.is_refunded
    if purchase.user_id is not None:
        write_entry = revoke_purchase if notice.is_refunded else credit_purchase
        write_entry(
            user_id=purchase.user_id,
            ref_id=purchase.ref_id,
            credit_cents=purchase.credit_cents,
        )


def _lock_or_create_purchase(store: Store, transaction_id: str) -> Purchase:
    """The no-op update locks an existing row."""
    return db.session.scalars(
        insert(Purchase)
        .values(store=store, transaction_id=transaction_id)
        .on_conflict_do_update(
            index_elements=[Purchase.store, Purchase.transaction_id],
            set_={"store": store},
        )
        .returning(Purchase)
        .execution_options(populate_existing=True)
    ).one()
