"""Production entry of the Celery worker and beat."""

from linnet.production import create_production_app
from linnet.task_queue import celery

__all__ = ["celery"]

create_production_app()
