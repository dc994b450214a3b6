from linnet.discovery import nearby
from linnet.task_queue import celery

ERASURE_INTERVAL_SECONDS = 600


@celery.task
def erase_expired_locations() -> None:
    nearby.erase_expired_locations()


celery.add_periodic_task(ERASURE_INTERVAL_SECONDS, erase_expired_locations.s())
