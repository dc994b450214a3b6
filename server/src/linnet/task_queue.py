"""The Celery app. A feature declares its tasks with @celery.task in its tasks module."""

from typing import TYPE_CHECKING, Any

from celery import Celery, Task
from flask import Flask

from linnet.config import Settings
from linnet.transactions import commit_transaction

# Task is generic only in its type stubs.
if TYPE_CHECKING:
    BaseTask = Task[Any, Any]
else:
    BaseTask = Task


class TransactionalTask(BaseTask):
    """Runs in an app context and commits when the task function returns."""

    def __call__(self, *args: object, **kwargs: object) -> None:
        with self.app.conf["flask_app"].app_context():
            self.run(*args, **kwargs)
            commit_transaction()


celery = Celery("linnet", task_cls=TransactionalTask)


def configure_celery(app: Flask, settings: Settings) -> None:
    celery.conf.update(
        flask_app=app,
        broker_url=settings.redis_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # With emulation, Celery 5.7 exits if Redis fails while it holds a task. Without
        # it, a killed worker's tasks are lost, and the periodic tasks repeat that work.
        broker_transport_options={"ack_emulation": False},
        task_ignore_result=True,
        # A killed pool process's task is delivered again, so every task is idempotent.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
    )
