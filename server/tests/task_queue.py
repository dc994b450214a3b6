from unittest.mock import patch

from celery import Task


def discard_tasks():
    """Within this context, an enqueued task is lost instead of running at once."""
    return patch.object(Task, "apply_async")
