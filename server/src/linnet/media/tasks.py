from datetime import timedelta

from linnet.clock import get_current_time
from linnet.media import cleanup
from linnet.media.storage import delete_staging_directories
from linnet.task_queue import celery
from linnet.transactions import run_after_commit

CLEANUP_INTERVAL_SECONDS = 3600
STAGING_LIFETIME = timedelta(hours=6)


@celery.task
def delete_unreferenced_media() -> None:
    if cleanup.delete_unreferenced_batch() >= cleanup.BATCH_SIZE:
        run_after_commit(delete_unreferenced_media.delay)


@celery.task
def delete_interrupted_uploads() -> None:
    """Removes the files of web processes that were killed during an upload."""
    expiry_time = get_current_time() - STAGING_LIFETIME
    delete_staging_directories(modified_before=expiry_time)
    cleanup.delete_uncommitted_directories(modified_before=expiry_time)


celery.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_unreferenced_media.s())
celery.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_interrupted_uploads.s())
