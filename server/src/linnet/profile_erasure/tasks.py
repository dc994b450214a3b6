from uuid import UUID

from sqlalchemy import select

from linnet.extensions import db
from linnet.profile_erasure.models import ProfileErasureJob
from linnet.profile_erasure.service import update_conversation
from linnet.task_queue import celery
from linnet.transactions import commit_transaction, run_after_commit

RETRY_INTERVAL_SECONDS = 60


def enqueue_erasure_jobs(user_id: UUID) -> None:
    run_after_commit(run_erasure_jobs.s(user_id).delay)


@celery.task
def run_erasure_jobs(user_id: UUID) -> None:
    """Commits each job by itself, so that only one conversation is locked at a time."""
    lock_next_job = (
        select(ProfileErasureJob)
        .filter_by(user_id=user_id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while job := db.session.scalar(lock_next_job):
        update_conversation(job)
        db.session.delete(job)
        commit_transaction()


@celery.task
def retry_erasure_jobs() -> None:
    """Enqueues the jobs whose task was lost or has failed."""
    for user_id in db.session.scalars(select(ProfileErasureJob.user_id).distinct()):
        enqueue_erasure_jobs(user_id)


celery.add_periodic_task(RETRY_INTERVAL_SECONDS, retry_erasure_jobs.s())
