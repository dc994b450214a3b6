"""Dev entry of the Celery worker and beat."""

from dev.app import create_dev_app
from linnet.task_queue import celery

__all__ = ["celery"]

create_dev_app()
