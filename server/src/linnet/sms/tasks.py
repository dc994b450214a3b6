from datetime import timedelta
from uuid import UUID

import structlog

from linnet.clock import get_current_time
from linnet.gateways import get_gateways
from linnet.sms.delivery import QUEUE_TIMEOUT, claim_next_segment, release_segment
from linnet.sms.gateway import SmsGatewayError, SmsOutcomeUnknownError
from linnet.sms.queries import list_queued_ids
from linnet.sms.statuses import fail_queued_sms
from linnet.task_queue import celery
from linnet.transactions import commit_transaction, run_after_commit

logger = structlog.get_logger()

RETRY_INTERVAL = timedelta(seconds=30)
RECONCILIATION_BATCH_SIZE = 1000


@celery.task
def deliver_sms(sms_id: UUID) -> None:
    """Passes each unclaimed segment to the gateway. Only reports change the status."""
    while claim := claim_next_segment(sms_id):
        segment_index, segment = claim
        commit_transaction()
        try:
            get_gateways().sms.send_segment(segment)
        except SmsOutcomeUnknownError as error:
            # A report or QUEUE_TIMEOUT decides the status of this segment.
            logger.warning("sms_outcome_unknown", sms_id=str(sms_id), error=str(error))
        except SmsGatewayError as error:
            logger.warning("sms_not_accepted", sms_id=str(sms_id), error=str(error))
            release_segment(sms_id, segment_index)
            return


@celery.task
def reconcile_queued_sms() -> None:
    """Refunds each SMS queued for QUEUE_TIMEOUT, and retries the other queued ones."""
    current_time = get_current_time()
    for sms_id in list_queued_ids(
        created_before=current_time - QUEUE_TIMEOUT, limit=RECONCILIATION_BATCH_SIZE
    ):
        fail_queued_sms(sms_id)
        commit_transaction()
    for sms_id in list_queued_ids(
        created_before=current_time - RETRY_INTERVAL, limit=RECONCILIATION_BATCH_SIZE
    ):
        run_after_commit(deliver_sms.s(sms_id).delay)


celery.add_periodic_task(RETRY_INTERVAL.total_seconds(), reconcile_queued_sms.s())
