from sqlalchemy import select

from linnet.extensions import db
from linnet.gateways import get_gateways
from linnet.purchases.models import Purchase, Store
from linnet.purchases.service import apply_refund_notice
from linnet.task_queue import celery
from linnet.transactions import commit_transaction, run_after_commit

CONSUMPTION_RETRY_INTERVAL_SECONDS = 300
REFUND_POLL_INTERVAL_SECONDS = 3600


@celery.task
def consume_google_play_purchase(transaction_id: str) -> None:
    """Google refunds a purchase that is not consumed within three days."""
    gateway = get_gateways().google_play
    purchase = db.session.get_one(Purchase, (Store.GOOGLE_PLAY, transaction_id))
    commit_transaction()
    if gateway and purchase.pack_id and purchase.needs_consumption:
        gateway.consume_purchase(
            pack_id=purchase.pack_id, transaction_id=transaction_id
        )
        purchase.needs_consumption = False


@celery.task
def retry_google_play_consumption() -> None:
    statement = select(Purchase.transaction_id).where(Purchase.needs_consumption)
    for transaction_id in db.session.scalars(statement):
        run_after_commit(consume_google_play_purchase.s(transaction_id).delay)


@celery.task
def poll_google_play_refunds() -> None:
    gateway = get_gateways().google_play
    if gateway is None:
        return
    for notice in gateway.list_refunds():
        apply_refund_notice(Store.GOOGLE_PLAY, notice)
        commit_transaction()


celery.add_periodic_task(
    CONSUMPTION_RETRY_INTERVAL_SECONDS, retry_google_play_consumption.s()
)
celery.add_periodic_task(REFUND_POLL_INTERVAL_SECONDS, poll_google_play_refunds.s())
