"""Jobs that every web process repeats, because they concern its own sockets."""

from collections.abc import Callable
from datetime import timedelta

import structlog
from flask import Flask

from linnet.extensions import socketio
from linnet.transactions import commit_transaction

logger = structlog.get_logger()

Job = Callable[[], None]

_intervals_by_job: dict[Job, timedelta] = {}


def register_periodic_job(job: Job, interval: timedelta) -> None:
    """Each run of `job` has its own app context, and commits when it returns."""
    _intervals_by_job[job] = interval


def start_periodic_jobs(app: Flask) -> None:
    for job, interval in _intervals_by_job.items():
        socketio.start_background_task(_repeat_job, app, job, interval)


def _repeat_job(app: Flask, job: Job, interval: timedelta) -> None:
    while True:
        socketio.sleep(interval.total_seconds())
        try:
            with app.app_context():
                job()
                commit_transaction()
        except Exception:
            logger.exception("periodic_job_failed", job_name=job.__name__)
